import type { ReactNode } from 'react';
import { useSyncState } from '../../hooks/useWorkspace';
import { Label } from '../basics/Label';

/** Goes beside a total or a count, which is too low until the history has loaded. */
export function UnfinishedNote(): ReactNode {
  return !useSyncState(({ isWhole }) => isWhole) && <Label kind="meta">So far: history is still loading</Label>;
}
