import type { Edits } from '../records.ts';
import { dueOn, localDateOf, localTimeOf } from '../time/dates.ts';
import { daysAfter, firstRepeatDate, type Cadence, type Repeat } from '../time/repeat.ts';
import { deviceZone } from '../time/zones.ts';
import { findPhrases, type Phrase, type PhraseContext } from './find-phrases.ts';
import { timeWithin } from './time-phrases.ts';

export interface LineContext extends Omit<PhraseContext, 'today'> {
  now: number;
  /** 1 to 7, from Monday. */
  weekStart: number;
  isSubtask: boolean;
  isPrivate: boolean;
  /** The `words` of the phrases that the typist wants left in the title. */
  keptAsText: readonly string[];
}

/** Why a phrase cannot set its field. */
export type Obstacle = 'severalMembers' | 'privateList' | 'subtaskRepeat';

export type ReadPhrase = Phrase & { typed: string; isUsed: boolean; obstacle?: Obstacle };

export interface ReadLine {
  /** The title, and whatever the phrases set. */
  fields: Edits<'task'> & { title: string };
  phrases: ReadPhrase[];
}

function ofKind<Kind extends Phrase['kind']>(
  phrases: readonly Phrase[],
  kind: Kind,
): Extract<Phrase, { kind: Kind }> | undefined {
  return phrases.find((phrase): phrase is Extract<Phrase, { kind: Kind }> => phrase.kind === kind);
}

function obstacleTo(phrase: Phrase, { isSubtask, isPrivate, userId }: LineContext): Obstacle | undefined {
  if (phrase.kind === 'repeat' && isSubtask) return 'subtaskRepeat';
  if (phrase.kind !== 'name') return undefined;
  if (isPrivate && phrase.members.every(({ id }) => id !== userId)) return 'privateList';
  return phrase.members.length > 1 ? 'severalMembers' : undefined;
}

function titleWithout(line: string, phrases: readonly ReadPhrase[]): string {
  const firstUsed = phrases.find(({ isUsed }) => isUsed);
  if (!firstUsed) return line;
  // A comma or a dash that only led up to the phrase goes with it.
  const opening = line
    .slice(0, firstUsed.start)
    .trimEnd()
    .replace(/(\S)(?:[,;:]| [,–—-])$/, '$1');
  const kept = phrases.filter(({ isUsed, start }) => !isUsed && start > firstUsed.start);
  return [opening, ...kept.map(({ typed }) => typed)].join(' ');
}

/** What is left open, such as the day of "9am" or the half of the day of "at 9", is the nearest that is still to come. */
function momentOf(phrases: readonly Phrase[], now: number): { date: string; time: string | null } | undefined {
  const [day, clock, repeat] = [ofKind(phrases, 'day'), ofKind(phrases, 'time'), ofKind(phrases, 'repeat')];
  if (!day && !clock && !repeat) return undefined;
  const today = localDateOf(now);
  const firstFrom = (earliest: string): string => (repeat ? firstRepeatDate(repeat.cadence, earliest) : earliest);
  const date = firstFrom(day?.date ?? today);
  const dayPart = day?.dayPart ?? repeat?.dayPart;
  const readings = clock?.times ?? [];
  const [time, otherTime] = dayPart ? [timeWithin(dayPart, readings)] : readings;
  const isAhead = (each: string): boolean => date > today || each >= localTimeOf(now);

  if (time === undefined) return { date, time: null };
  if (isAhead(time)) return { date, time };
  // A chore's time must not depend on the hour at which it was typed.
  if (!repeat && otherTime && isAhead(otherTime)) return { date, time: otherTime };
  if (!day) return { date: firstFrom(daysAfter(today, 1)), time };
  // "Tonight", typed late, is not overdue at once.
  return { date, time: clock || repeat ? time : null };
}

function repeatOf(cadence: Cadence, weekStart: number): Repeat {
  const repeat: Repeat = { ...cadence, from: 'due', zone: deviceZone() };
  return cadence.weekdays ? { ...repeat, weekStart } : repeat;
}

/** Reads a new task from a line such as "Call the plumber tomorrow 9am @Sam". */
export function readLine(line: string, context: LineContext): ReadLine {
  const { now, keptAsText, weekStart } = context;
  const found = findPhrases(line, { ...context, today: localDateOf(now) });
  const phrases = found.map((phrase): ReadPhrase => {
    const obstacle = obstacleTo(phrase, context);
    const typed = line.slice(phrase.start, phrase.end);
    return { ...phrase, typed, obstacle, isUsed: !obstacle && !keptAsText.includes(phrase.words) };
  });
  const used = phrases.filter(({ isUsed }) => isUsed);
  const moment = momentOf(used, now);
  const assignee = ofKind(used, 'name')?.members[0];
  const cadence = ofKind(used, 'repeat')?.cadence;

  const fields = {
    title: titleWithout(line, phrases),
    ...(moment && dueOn(moment.date, moment.time)),
    ...(assignee && { assigneeId: assignee.id }),
    ...(cadence && { repeat: repeatOf(cadence, weekStart) }),
  };
  return { fields, phrases };
}
