import { dueParts, isEntity, nextRoundId } from '@couples/domain';
import { formatDay } from '../../../services/region';
import type { Shown, View } from '../../../sync/view';
import type { Applied } from '../../../sync/workspace';
import { repeatWording } from '../../../utils/repeat-wording';

type Task = Shown<'task'>;

/** There are turns to take only among several people. */
export function canTakeTurns(view: View, task: Task): boolean {
  const memberCount = view.within('household')[0]?.memberIds.length ?? 0;
  return memberCount > 1 && !view.isPrivate(task.id);
}

function turnPhrase(view: View, round: Task): string | undefined {
  const name = view.get('member', round.assigneeId)?.displayName;
  return name && round.takeTurns && canTakeTurns(view, round) ? `${name}’s turn` : undefined;
}

/** "Every Tuesday · Sam’s turn". A round that was reopened behind a later one makes no other, so it has none. */
export function chorePhrase(view: View, task: Task): string | undefined {
  if (!task.repeat || (task.nextRound && task.status === 'open')) return undefined;
  return [repeatWording(task.repeat), turnPhrase(view, task)].filter(Boolean).join(' · ');
}

export function roundDay(round: Task): string {
  const due = dueParts(round);
  return due ? formatDay(due.date, due.time) : 'No date';
}

/** What to say of the next round, if an edit made just one. */
export function nextRoundSentence(view: View, { edits }: Applied): string | undefined {
  const [next, ...others] = edits.flatMap(({ before, after }) => {
    const hadNext = isEntity(before, 'task') && before.fields.nextRound !== null;
    if (hadNext || !isEntity(after, 'task') || !after.fields.nextRound) return [];
    return view.get('task', nextRoundId(after.id)) ?? [];
  });
  if (!next || others.length > 0) return undefined;
  return [`Next: ${roundDay(next)}`, turnPhrase(view, next)].filter(Boolean).join(' · ');
}
