import { SKIP_COMMAND, STOP_COMMAND, type Edits, type Fields } from '@couples/domain';
import { patchRecords } from '../../../sync/edits';
import type { Glance } from '../../../sync/glance';
import type { Applied, Workspace } from '../../../sync/workspace';

/** The round that makes the next one when it is finished. */
export function isCurrentRound(task: Fields<'task'>): boolean {
  return task.repeat !== null && task.status === 'open' && task.nextRound === null;
}

/** Turns have to begin with someone, so an unassigned chore goes to whoever asks for them. */
export function editChore(workspace: Workspace, id: string, edits: Edits<'task'>, glance?: Glance): Applied {
  const round = workspace.view.get('task', id);
  const needsFirstTurn = edits.takeTurns && round?.status === 'open' && round.assigneeId === null;
  const fields = needsFirstTurn ? { ...edits, assigneeId: workspace.identity.userId } : edits;
  return patchRecords(workspace, 'task', [id], fields, glance);
}

export function skipRound(workspace: Workspace, id: string): Applied {
  return workspace.submit({ op: 'command', entity: 'task', ids: [id], name: SKIP_COMMAND });
}

export function stopChore(workspace: Workspace, id: string, glance?: Glance): Applied {
  return workspace.submit({ op: 'command', entity: 'task', ids: [id], name: STOP_COMMAND }, { glance });
}
