import { LIMITS } from '../../limits.ts';
import { changedFields, type Edits, type Stored } from '../../records.ts';
import { orRefusal, Refusal } from '../../refusal.ts';
import { firstRepeatDate } from '../../time/repeat.ts';
import { isPrivateToOther } from '../../visibility.ts';
import type { Draft } from '../../write/draft.ts';
import { idsNamedBy, type Gesture, type Patch } from '../../write/write.ts';
import { choreCommands, STOP_COMMAND } from './chore-commands.ts';
import { nextRoundId, RULE_FIELDS } from './next-round.ts';
import { bringBack } from './rounds.ts';
import { dueInZone, duePartsInZone } from './schedule.ts';

type Task = Stored<'task'>;

/** A write can name a round that has been withdrawn or finished since. Returns the gestures that do what it meant. */
export function redirectLateWrite(draft: Draft, gesture: Gesture<'task'>): Gesture<'task'>[] {
  if (gesture.op === 'putBack') return [gesture, ...passOnCopy(draft, gesture.id, gesture.fields)];
  const isPatch = gesture.op === 'patch' || gesture.op === 'patchMany';
  if (isPatch || gesture.op === 'create') {
    if (gesture.fields.parentTaskId) bringBack(draft, gesture.fields.parentTaskId);
  }
  if (isPatch || (gesture.op === 'command' && gesture.name in choreCommands)) {
    for (const id of idsNamedBy(gesture)) bringBackRoundOf(draft, id);
  }

  if (gesture.op === 'command' && gesture.name === STOP_COMMAND) return gesture.ids.map((id) => stopOf(draft, id));
  if (!isPatch || !RULE_FIELDS.some((name) => name in gesture.fields)) return [gesture];
  const followedIds = idsNamedBy(gesture).filter((id) => isFollowed(draft, id));
  const passedOn = followedIds.flatMap((id) => ruleChangeOf(draft, id, gesture.fields));
  if (gesture.op === 'patch') return followedIds.length > 0 ? passedOn : [gesture];
  return [{ ...gesture, ids: gesture.ids.filter((id) => !followedIds.includes(id)) }, ...passedOn];
}

function bringBackRoundOf(draft: Draft, id: string): void {
  const task = draft.find('task', id);
  if (task && task.state !== 'live') bringBack(draft, task.fields.parentTaskId ?? id);
}

function isFollowed(draft: Draft, id: string): boolean {
  const round = draft.find('task', id);
  return Boolean(round?.fields.nextRound && !isPrivateToOther(round, draft.context.userId));
}

/** The last round of a chore, reached from an earlier one past any that were deleted. */
function requireLastRound(draft: Draft, earlierId: string): Task {
  let id = earlierId;
  for (let count = 0; count < LIMITS.roundsBehind; count++) {
    id = nextRoundId(id);
    const round = draft.find('task', id);
    if (round?.state === 'purged' || round?.fields.nextRound) continue;
    if (round && !isPrivateToOther(round, draft.context.userId)) return round;
    throw new Refusal(404, 'This chore is no longer available');
  }
  throw new Refusal(400, `This round is more than ${LIMITS.roundsBehind} rounds old. Change the open one instead`);
}

function stopOf(draft: Draft, namedId: string): Gesture<'task'> {
  const id = isFollowed(draft, namedId) ? requireLastRound(draft, namedId).id : namedId;
  // A second stop goes on record as a deletion, so that it stands if the first is undone.
  if (draft.get(id)?.state === 'deleted') return { op: 'patch', entity: 'task', id, fields: { deleted: true } };
  return { op: 'command', entity: 'task', ids: [id], name: STOP_COMMAND };
}

/** The rule goes to the last round, and the rest of the patch stays with the round that it names. */
function ruleChangeOf(draft: Draft, id: string, patch: Patch<'task'>): Gesture<'task'>[] {
  const last = requireLastRound(draft, id);
  const { repeat } = patch;
  const passedNames = repeat ? [...RULE_FIELDS, 'dueAt', 'allDay'] : RULE_FIELDS;
  const entries = Object.entries(patch);
  const own = Object.fromEntries(entries.filter(([name]) => !passedNames.includes(name)));
  let rule: Patch<'task'> = Object.fromEntries(entries.filter(([name]) => RULE_FIELDS.includes(name)));

  // A date sent with a rule put the named round on the new schedule. The last round has a date of its own to start from.
  const due = repeat && 'dueAt' in patch ? duePartsInZone(repeat.zone, last.fields) : undefined;
  if (repeat && due) {
    const { time = due.time } = repeat;
    rule = { ...rule, ...dueInZone(repeat.zone, { date: firstRepeatDate(repeat, due.date), time }) };
  }
  return [
    { op: 'patch', entity: 'task', id, fields: own },
    { op: 'patch', entity: 'task', id: last.id, fields: rule },
  ];
}

/** A copy that is put back is a late write too, as far as it differs from what the server has. */
function passOnCopy(draft: Draft, id: string, copy: Edits<'task'>): Gesture<'task'>[] {
  const news = changedFields(draft.find('task', id)?.fields ?? {}, copy);
  if (news.some((name) => name !== 'order')) bringBack(draft, copy.parentTaskId ?? id);
  const rule = Object.entries(copy).filter(([name]) => RULE_FIELDS.includes(name) && news.includes(name));
  if (rule.length === 0 || copy.nextRound || !isFollowed(draft, id)) return [];
  const last = orRefusal(() => requireLastRound(draft, id));
  if (last instanceof Refusal || last.state !== 'live' || last.fields.parentTaskId) return [];
  return [{ op: 'patch', entity: 'task', id: last.id, fields: Object.fromEntries(rule) }];
}
