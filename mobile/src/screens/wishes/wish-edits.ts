import type { WishStep } from '@couples/domain';
import { runCommand } from '../../sync/edits';
import type { Workspace } from '../../sync/workspace';

/** A step has no Undo: the way back is to reopen the wish. */
export function stepWish(workspace: Workspace, id: string, step: WishStep): void {
  runCommand(workspace, 'wish', [id], step);
}
