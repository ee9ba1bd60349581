import type { Edits, Stored } from '../../records.ts';
import { Refusal } from '../../refusal.ts';
import { firstRepeatDate, type Repeat } from '../../time/repeat.ts';
import { wallClockIn } from '../../time/zones.ts';
import type { Draft } from '../../write/draft.ts';
import { CHORE_CANNOT_NEST } from '../subtasks.ts';
import { dueInZone, duePartsInZone } from './schedule.ts';

type Task = Stored<'task'>;

/** Checks the chore fields of a task or step that has just changed, and returns the values that follow. */
export function choreFieldsOf(
  draft: Draft,
  task: Task,
  before: Task | undefined,
  written: Edits<'task'>,
): Edits<'task'> {
  const { parentTaskId, repeat } = task.fields;
  // These two say what became of other records, which an Undo of this one does not change.
  const { nextRound, choreId, parentTaskId: oldParentId } = (before ?? task).fields;
  const hasNewParent = parentTaskId !== oldParentId;
  const links = { nextRound, choreId: hasNewParent ? null : choreId };

  if (parentTaskId && (repeat || nextRound)) {
    throw new Refusal(409, hasNewParent ? CHORE_CANNOT_NEST : 'A subtask cannot repeat');
  }
  if (repeat) return { ...links, ...scheduleOf(draft, task, repeat, before, written) };
  const isRedated = 'dueAt' in written || 'allDay' in written;
  return hasNewParent || isRedated ? { ...links, plan: planOfStep(draft, task) } : links;
}

function scheduleOf(
  draft: Draft,
  { fields }: Task,
  repeat: Repeat,
  before: Task | undefined,
  written: Edits<'task'>,
): Edits<'task'> {
  if (written.dueAt === null && !written.repeat) throw new Refusal(409, 'A repeating task needs a date');
  if (!written.repeat && fields.dueAt !== null) return {};

  const from = repeat.start ?? wallClockIn(repeat.zone, draft.context.stamp).date;
  const due = duePartsInZone(repeat.zone, fields) ?? { date: firstRepeatDate(repeat, from), time: repeat.time ?? null };
  const { start = due.date, time = due.time } = repeat;
  const keepsSchedule = repeat.start !== undefined && repeat.start === before?.fields.repeat?.start;
  return {
    ...(fields.dueAt === null && dueInZone(repeat.zone, due)),
    repeat: { ...repeat, start, time },
    plan: keepsSchedule ? fields.plan : due,
  };
}

function planOfStep(draft: Draft, { fields }: Task): Edits<'task'>['plan'] {
  if (!fields.parentTaskId || fields.dueAt === null) return null;
  const round = draft.find('task', fields.parentTaskId)?.fields;
  if (!round?.repeat) return null;
  const roundDue = duePartsInZone(round.repeat.zone, round);
  const ownDue = duePartsInZone(round.repeat.zone, fields);
  return roundDue && ownDue ? { date: roundDue.date, time: ownDue.time } : null;
}
