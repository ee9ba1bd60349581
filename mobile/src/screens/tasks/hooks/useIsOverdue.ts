import { isOverdue } from '@couples/domain';
import { useNow } from '../../../hooks/useNow';
import type { Shown } from '../../../sync/view';

export function useIsOverdue(task: Shown<'task'>): boolean {
  return useNow((now) => isOverdue(task, now));
}
