import type { Stored } from '../../records.ts';
import { Refusal } from '../../refusal.ts';
import type { Draft } from '../../write/draft.ts';
import type { Command } from '../../write/entity-rules.ts';
import { rollUpLater } from '../roll-up.ts';

export const SKIP_COMMAND = 'skip';
export const STOP_COMMAND = 'stop';

const NOT_A_CHORE = 'This task does not repeat';

/** It leaves no stamp, so that a tick which was made earlier and arrives later still counts. */
export function closeAsSkipped(draft: Draft, task: Stored<'task'>, doneAt: number): void {
  if (task.fields.status === 'done') return;
  draft.put({ ...task, fields: { ...task.fields, status: 'done', doneBy: null, doneAt } });
}

const skip: Command<'task'> = {
  summary: 'Closes this round of a chore and its open subtasks, credited to nobody, and makes the next',
  actsOn: 'one',
  isSlight: () => true,
  run(draft, round) {
    if (!round.fields.repeat) throw new Refusal(409, NOT_A_CHORE);
    if (round.fields.status === 'done') return;
    const steps = draft.live('task', round.id);
    // After every tick, since a parent takes its credit from the step that was finished last.
    const doneAt = Math.max(draft.context.stamp, ...steps.map(({ fields }) => (fields.doneAt ?? 0) + 1));
    for (const task of steps.length > 0 ? steps : [round]) closeAsSkipped(draft, task, doneAt);
    rollUpLater(draft, round.id);
  },
};

const stop: Command<'task'> = {
  summary: 'Ends a chore by deleting whichever round of it is open. Finished rounds stay',
  actsOn: 'one',
  isSlight: () => true,
  run(_draft, { fields }) {
    // A task whose repeat has just been removed still has its plan, and its deletion was still meant.
    if (!fields.plan || fields.parentTaskId) throw new Refusal(409, NOT_A_CHORE);
    return fields.status === 'open' ? { deleted: true } : undefined;
  },
};

export const choreCommands = { [SKIP_COMMAND]: skip, [STOP_COMMAND]: stop };
