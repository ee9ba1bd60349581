import { z } from 'zod';
import { dateSchema, idSchema, timeSchema } from '../../field-schemas.ts';
import { changedFields, type Edits, type Stored } from '../../records.ts';
import type { Draft } from '../../write/draft.ts';
import { rollUpLater } from '../roll-up.ts';
import { closeAsSkipped } from './chore-commands.ts';

type Task = Stored<'task'>;

export const copiedChoreFields = {
  choreId: idSchema.nullable(),
  plan: z.strictObject({ date: dateSchema, time: timeSchema.nullable() }).nullable(),
  nextRound: z.hex().length(32).nullable(),
};

/** Gives a task that is being put back the place in its chore that its copy has. A link made since then stays. */
export function putBackInChore(draft: Draft, task: Task, copy: Edits<'task'>): void {
  const { parentTaskId = null, repeat = null, dueAt = null, choreId = null, nextRound = null, plan, doneAt } = copy;
  if (parentTaskId !== task.fields.parentTaskId) return;
  const hasCopysDates = changedFields(task.fields, { repeat, dueAt }).length === 0;
  draft.derive(task, {
    choreId: task.fields.choreId ?? choreId,
    nextRound: parentTaskId ? null : (task.fields.nextRound ?? nextRound),
    ...(hasCopysDates && (plan || parentTaskId) && { plan: plan ?? null }),
  });
  if (!parentTaskId && nextRound && doneAt) closeCopiedSteps(draft, task, doneAt);
}

/**
 * The server may have made this finished round anew, with steps that the lost one never had. Those must not hold it
 * open beside the next. A step that it did have gets its credit from its own copy.
 */
function closeCopiedSteps(draft: Draft, round: Task, doneAt: number): void {
  for (const step of draft.live('task', round.id)) {
    const isAsCopied = step.fields.choreId !== null && step.stamps.status === undefined;
    if (isAsCopied) closeAsSkipped(draft, step, doneAt - 1);
  }
  rollUpLater(draft, round.id);
}
