import { isBlank } from '../field-schemas.ts';
import type { Cadence } from '../time/repeat.ts';
import { readDay } from './day-phrases.ts';
import { membersNamed, type NamedMember } from './name-phrases.ts';
import { readRepeat } from './repeat-phrases.ts';
import { readTime, splitDayPart, type DayPart, type TimeReading } from './time-phrases.ts';
import { isEverydayWord, leadsOnTo, mentionsAmount, mentionsDay } from './title-words.ts';

type Meaning =
  | { kind: 'day'; date: string; dayPart?: DayPart }
  | ({ kind: 'time' } & TimeReading)
  | { kind: 'repeat'; cadence: Cadence; dayPart?: DayPart }
  | { kind: 'name'; members: NamedMember[] };

export type Phrase = Meaning & {
  /** Its words in lower case, without the punctuation around them. */
  words: string;
  /** Where it lies in the line. */
  start: number;
  end: number;
};

export interface PhraseContext {
  today: string;
  members: readonly NamedMember[];
  userId: string;
}

interface Word {
  plain: string;
  start: number;
  end: number;
}

const LONGEST_PHRASE = 12;

function wordsOf(line: string): Word[] {
  const matches = [...line.matchAll(/[^\s,]+/g)].filter(([typed]) => !/^[–—-]$/.test(typed));
  return matches.map(({ 0: typed, index }) => ({
    plain: typed.toLowerCase().replace(/[.;!]{1,3}$/, ''),
    start: index,
    end: index + typed.length,
  }));
}

function meaningOf(words: string, { today, members, userId }: PhraseContext): Meaning | undefined {
  const named = words.startsWith('@') ? membersNamed(words.slice(1), members, userId) : [];
  if (named.length > 0) return { kind: 'name', members: named };
  const time = readTime(words);
  if (time) return { kind: 'time', ...time };
  const { rest, dayPart } = splitDayPart(words);
  const cadence = readRepeat(rest);
  if (cadence) return { kind: 'repeat', cadence, dayPart };
  const date = readDay(rest, today);
  return date ? { kind: 'day', date, dayPart } : undefined;
}

/** The longest phrase that these words end with. */
function lastPhraseOf(all: readonly Word[], context: PhraseContext): Phrase | undefined {
  const tail = all.slice(-LONGEST_PHRASE);
  const plain = tail.map((word) => word.plain);
  for (const [index, { start }] of tail.entries()) {
    const words = plain.slice(index).join(' ');
    const meaning = meaningOf(words, context);
    if (meaning) return { ...meaning, words, start, end: tail.at(-1)?.end ?? start };
  }
  return undefined;
}

function belongsToTitle(line: string, { start, end }: Phrase): boolean {
  const title = line.slice(0, start);
  return isBlank(title) || leadsOnTo(title, line.slice(start, end));
}

/** At most one of each kind, in the order of the line. */
function closingPhrases(line: string, context: PhraseContext): Phrase[] {
  const phrases: Phrase[] = [];
  let words = wordsOf(line);
  for (;;) {
    const phrase = lastPhraseOf(words, context);
    if (!phrase) return phrases;
    const rival = phrases.findIndex(({ kind }) => kind === phrase.kind);
    if (rival >= 0) {
      if (belongsToTitle(line, phrase) || isEverydayWord(phrase.words)) return phrases;
      // Of two, as in "Gym Monday Friday 6pm", neither is the answer, and the time goes with them.
      return phrases.slice(rival + 1).filter(({ kind }) => kind === 'name' || phrase.kind === 'name');
    }
    phrases.unshift(phrase);
    words = words.filter(({ start }) => start < phrase.start);
  }
}

/** Some words count only beside others: "sat" with a time, "9.30" with a day, "from Monday" with a repeat. */
function isDoubtful(phrase: Phrase, all: readonly Phrase[], title: string): boolean {
  const has = (...kinds: Phrase['kind'][]): boolean => all.some(({ kind }) => kinds.includes(kind));
  if (phrase.kind === 'time') {
    if (/\d$/.test(phrase.words) && !phrase.words.includes(':') && mentionsAmount(title, phrase.words)) return true;
    return (phrase.mayBeNumber || mentionsDay(title)) && !has('day', 'repeat');
  }
  if (phrase.kind !== 'day') return false;
  if (phrase.words.startsWith('from ')) return !has('repeat');
  return isEverydayWord(phrase.words) && !has('time');
}

/** The phrases that end a line. Some of the line is always left for a title. */
export function findPhrases(line: string, context: PhraseContext): Phrase[] {
  let phrases = closingPhrases(line, context);
  for (;;) {
    const [first] = phrases;
    if (!first) return [];
    const title = line.slice(0, first.start);
    const doubtful = phrases.findIndex((phrase, _, all) => isDoubtful(phrase, all, title));
    if (doubtful >= 0) {
      phrases = phrases.slice(doubtful + 1);
    } else if (belongsToTitle(line, first)) {
      // In "Book a table for Friday 7pm @Sam" the time goes with the day, and only the name is left.
      const name = phrases.findIndex(({ kind }) => kind === 'name');
      phrases = name < 0 ? [] : phrases.slice(Math.max(name, 1));
    } else {
      return phrases;
    }
  }
}
