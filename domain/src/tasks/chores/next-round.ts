import { derivedId, type Fields, type HistoryEntry, type Stored } from '../../records.ts';
import type { Repeat } from '../../time/repeat.ts';
import type { Draft } from '../../write/draft.ts';
import { AUDIENCE, DELETED } from '../../write/history.ts';
import { dueInZone, nextStepMoment } from './schedule.ts';

type Task = Stored<'task'>;

export interface RoundWithSteps {
  round: Task;
  steps: Task[];
}

/** The fields that belong to the chore, and not to one of its rounds. */
export const RULE_FIELDS = ['repeat', 'takeTurns'];

const TEXTS = ['title', 'note'];
const ARRIVALS = [DELETED, AUDIENCE, 'listId', 'parentTaskId'];

export function nextRoundId(id: string): string {
  return derivedId(id, 'next round');
}

export function isSkipped({ status, doneBy }: Pick<Fields<'task'>, 'status' | 'doneBy'>): boolean {
  return status === 'done' && doneBy === null;
}

function withSortedKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Changes with anything in a round but its place in the list. A phone has no history to tell that by. */
export function fingerprintOf({ round, steps }: RoundWithSteps): string {
  const stepsById = Object.fromEntries(steps.map(({ id, fields }) => [id, fields]));
  const content = JSON.stringify([{ ...round.fields, order: 0 }, stepsById], withSortedKeys);
  return derivedId(round.id, content).replaceAll('-', '');
}

/**
 * Who typed a record's text and put it where it is. A copy inherits that, so it too is safe from being overwritten,
 * deleted or shared by someone who has not seen it. Without their keys, the entries cannot be undone on the copy.
 */
export function inheritedHistory(history: readonly HistoryEntry[]): HistoryEntry[] {
  return history.flatMap(({ key: _key, wanted: _wanted, replaced: all, ...origin }) => {
    const replaced: HistoryEntry['replaced'] = {};
    for (const [name, old] of Object.entries(all)) {
      if (TEXTS.includes(name)) replaced[name] = { value: null };
      else if (ARRIVALS.includes(name)) replaced[name] = old;
    }
    return Object.keys(replaced).length > 0 ? [{ ...origin, replaced }] : [];
  });
}

function freshCopy(task: Task, id: string, changes: Partial<Fields<'task'>>): Task {
  const unticked = { status: 'open', doneBy: null, doneAt: null, nextRound: null, keptTexts: [] } as const;
  // Another phone may have made this round first, so any edit of it wins. Only the rule has a past to compete with.
  const stamps = Object.fromEntries(Object.entries(task.stamps).filter(([name]) => RULE_FIELDS.includes(name)));
  const history = inheritedHistory(task.history);
  return { ...task, id, fields: { ...task.fields, ...unticked, ...changes }, stamps, history };
}

function ifMember(memberIds: readonly string[], id: string | null): string | null {
  return id !== null && memberIds.includes(id) ? id : null;
}

function nextAssignee(draft: Draft, { fields }: Task, memberIds: readonly string[]): string | null {
  const current = ifMember(memberIds, fields.assigneeId);
  const isShared = draft.find('list', fields.listId)?.fields.shared;
  if (!fields.takeTurns || !isShared || isSkipped(fields)) return current;
  const turn = memberIds.indexOf(current ?? fields.doneBy ?? '');
  return memberIds[(turn + 1) % memberIds.length] ?? null;
}

/** What follows a finished round on this date. Every phone and the server arrive at the same records. */
export function roundAfter(draft: Draft, finished: Task, repeat: Repeat, date: string): RoundWithSteps {
  const memberIds = draft.live('household')[0]?.fields.memberIds ?? [];
  // Not the first round's own id, since that round may stay private when a later one is shared.
  const choreId = finished.fields.choreId ?? derivedId(finished.id, 'chore');
  const plan = { date, time: repeat.time ?? null };
  const round = freshCopy(finished, nextRoundId(finished.id), {
    ...dueInZone(repeat.zone, plan),
    assigneeId: nextAssignee(draft, finished, memberIds),
    choreId,
    plan,
    // It has the same order, and this puts it just below the row that was ticked.
    createdAt: finished.fields.createdAt + 1,
  });
  const steps = draft.live('task', finished.id).map((step) => {
    const moment = nextStepMoment(step.fields, finished.fields, repeat.zone, date);
    return freshCopy(step, derivedId(step.id, round.id), {
      ...(moment && dueInZone(repeat.zone, moment)),
      parentTaskId: round.id,
      assigneeId: ifMember(memberIds, step.fields.assigneeId),
      choreId,
      plan: moment ? { date, time: moment.time } : null,
    });
  });
  return { round, steps };
}
