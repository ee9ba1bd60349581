import { LIMITS } from '../limits.ts';
import { Refusal } from '../refusal.ts';
import type { Draft } from '../write/draft.ts';
import { releaseLeaver } from './assignees.ts';
import { followRound } from './chores/rounds.ts';
import { statusFromSubtasks } from './subtasks.ts';

export const TOO_MANY_SUBTASKS = `A task can have at most ${LIMITS.subtasksPerTask} subtasks`;

/** Once the write's records have all changed, a task's status follows its subtasks, and its next round its status. */
export function rollUpLater(draft: Draft, parentId: string | null | undefined): void {
  if (!parentId) return;
  draft.finally(parentId, () => {
    const parent = draft.find('task', parentId);
    const subtasks = draft.live('task', parentId).map(({ fields }) => fields);
    if (subtasks.length > LIMITS.subtasksPerTask) throw new Refusal(409, TOO_MANY_SUBTASKS);
    if (parent?.state !== 'live') return;
    const rolledUp = draft.derive(parent, statusFromSubtasks(subtasks) ?? {});
    const released = releaseLeaver(draft, rolledUp);
    followRound(draft, released);
  });
}
