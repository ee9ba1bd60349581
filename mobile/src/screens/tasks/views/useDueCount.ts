import { useCallback } from 'react';
import { useToday } from '../../../hooks/useNow';
import { useViewList, useWorkspace } from '../../../hooks/useWorkspace';
import type { View } from '../../../sync/view';
import { idsDueFor } from './view-rows';

/** The number on the Tasks tab. */
export function useDueCount(): number {
  const { userId } = useWorkspace().identity;
  const today = useToday();
  return useViewList(useCallback((view: View) => idsDueFor(view, userId, today), [userId, today])).length;
}
