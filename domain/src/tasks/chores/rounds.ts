import { audienceOf, followList } from '../../lists/placement.ts';
import { isEntity, type Fields, type Stored } from '../../records.ts';
import { canSee } from '../../visibility.ts';
import type { Draft } from '../../write/draft.ts';
import { releaseLeaver } from '../assignees.ts';
import { fingerprintOf, inheritedHistory, isSkipped, nextRoundId, roundAfter } from './next-round.ts';
import { nextRoundDate } from './schedule.ts';

// Rounds come and go outside the history of the write that causes it. An Undo therefore only reopens or closes
// the round that it names, and these rules follow as they would after any other write.

type Task = Stored<'task'>;

/** Gives a finished round its next one, and takes an untouched one away from a round that is no longer finished. */
export function followRound(draft: Draft, task: Task): void {
  const { status, repeat, nextRound } = task.fields;
  const isFinished = status === 'done' && repeat !== null;
  const before = draft.source.get(task.id);
  // Whose turn is next depends on this, so the next round is then made afresh.
  const isRecredited = isEntity(before, 'task') && isSkipped(before.fields) !== isSkipped(task.fields);
  const round = nextRound && (!isFinished || isRecredited) ? withdrawNext(draft, task) : task;
  if (isFinished && !round.fields.nextRound && !awaitsItsCopy(draft, round)) makeNext(draft, round);
}

/** A round that is finished only by putting lost work back had a next one, which is on its way back too. */
function awaitsItsCopy(draft: Draft, round: Task): boolean {
  const { lostUntil } = draft.context;
  if (lostUntil === undefined) return false;
  const writes = [round, ...draft.live('task', round.id)].flatMap(({ history }) => history);
  return writes.every((write) => write.lostUntil !== undefined || (write.at ?? 0) <= lostUntil);
}

function isVacant(record: Stored | undefined): boolean {
  return !record || record.state === 'withdrawn' || record.state === 'purged';
}

function makeNext(draft: Draft, finished: Task): void {
  const { repeat, doneAt } = finished.fields;
  const date = repeat && nextRoundDate(finished.fields, repeat, doneAt ?? draft.context.stamp);
  if (!date) return;
  const { round, steps } = roundAfter(draft, finished, repeat, date);
  draft.derive(finished, { choreId: round.fields.choreId, nextRound: fingerprintOf({ round, steps }) });
  if (!isVacant(draft.get(round.id))) return;

  for (const old of draft.childrenOf(round.id)) {
    draft.putUnlogged({ ...old, fields: {} as Fields<'task'>, stamps: {}, history: [], state: 'purged' });
  }
  for (const record of [round, ...steps]) if (isVacant(draft.get(record.id))) draft.putUnlogged(record);
}

/** Returns the round as that leaves it. */
function withdrawNext(draft: Draft, previous: Task): Task {
  const round = draft.find('task', nextRoundId(previous.id));
  if (!round || !canSee(round, draft.context.userId)) return previous;
  const steps = draft.live('task', round.id);
  if (fingerprintOf({ round, steps }) !== previous.fields.nextRound) return previous;

  const fields = { ...round.fields, withdrawnFrom: previous.id };
  draft.putUnlogged({ ...round, fields, history: inheritedHistory(round.history), state: 'withdrawn' });
  for (const step of steps) draft.putUnlogged({ ...step, history: inheritedHistory(step.history), state: 'cascaded' });
  return draft.derive(previous, { nextRound: null });
}

/** For a late write to a withdrawn round. It stays away if its chore has stopped, or if it would now be shared. */
export function bringBack(draft: Draft, id: string): void {
  const withdrawn = draft.find('task', id);
  if (withdrawn?.state !== 'withdrawn') return;
  const { withdrawnFrom = '', ...ownFields } = withdrawn.fields;
  const list = draft.find('list', ownFields.listId);
  if (!list || !canSee(list, draft.context.userId)) return;
  if (withdrawn.privateTo !== null && audienceOf(list) === null) return;
  bringBack(draft, withdrawnFrom);
  const previous = draft.find('task', withdrawnFrom);
  if (!previous?.fields.repeat || !canSee(previous, draft.context.userId)) return;

  const { repeat, takeTurns } = previous.fields;
  const round: Task = { ...withdrawn, fields: { ...ownFields, repeat, takeTurns }, state: 'live' };
  for (const record of [round, ...draft.childrenOf(id)]) draft.putUnlogged({ ...record, state: 'live' });
  draft.derive(previous, { nextRound: fingerprintOf({ round, steps: draft.live('task', id) }) });
  followList(draft, round, list);
  for (const task of [draft.find('task', id) ?? round, ...draft.live('task', id)]) releaseLeaver(draft, task);
}
