import type { z } from 'zod';
import { describeIssue, isBlank } from '../field-schemas.ts';
import { LIMITS } from '../limits.ts';
import type { Edits } from '../records.ts';
import { Refusal } from '../refusal.ts';

/** One thing to add, typed or pasted. */
export interface OutlineLine {
  /** Without its indent, bullet or checkbox. */
  text: string;
  /** From 1, counting blank lines too. */
  number: number;
  isDone: boolean;
  /** It belongs to the last line before it that is not nested. Deeper levels count as this one. */
  isNested: boolean;
  /** What a task made from it starts with, such as a date that was typed after its title. */
  taskFields?: Edits<'task'>;
}

interface RawLine {
  text: string;
  number: number;
  indent: number;
  bullet: string;
  box: string;
}

const LINE_END = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const TAB_WIDTH = 4;
/** Chat apps and editors put these at the start of a line, where they take no room. */
const INVISIBLE = /[\u200b\u200e\u200f\u2060\ufeff]/g;
const INDENT = /^[\s\u200b\u200e\u200f\u2060]*/;
// A number is a bullet only with its dot or bracket and a space, so "2 coats" and "1.5 litres" keep theirs.
// Word writes its second level as an "o" and a tab, and two of its bullets as private characters.
const BULLET =
  /^(?:(?:[-*+–—]|#{1,6}|\d{1,3}(?:\.\d{1,2})*[.)]|\(\d{1,3}\)|(?:[a-z]|[ivx]{2,4})[.)])(?=\s|$)|o(?=\t)|[•●◦○▪■‣⁃·\uf0a7\uf0b7]\ufe0f?)/;
const SOLID_BULLET = /^[•●·\uf0b7]/;
const INNER_BULLET = /^(?:o$|[◦○▪■\uf0a7])/;
const BOX = /^(?:\[\s*[xX✓✔]?\s*\](?!\()|[☐⬜☑☒✓✔✅]\ufe0f?)/;
const TICK = /[xX✓✔☑☒✅]/;
const RULER = /^[-*_=\s]{3,}$/;
const QUOTED_CHARACTERS = 24;
const NAMED_LINES = 3;

function widthOf(indent: string): number {
  let width = 0;
  for (const space of indent.replace(INVISIBLE, '')) width += space === '\t' ? TAB_WIDTH - (width % TAB_WIDTH) : 1;
  return width;
}

function splitOff(pattern: RegExp, text: string): [start: string, rest: string] {
  const start = pattern.exec(text)?.[0] ?? '';
  return [start, text.slice(start.length).replace(INDENT, '')];
}

function readRawLine(line: string, index: number): RawLine {
  const [indent, afterIndent] = splitOff(INDENT, line);
  const [bullet, afterBullet] = splitOff(BULLET, afterIndent);
  const [box, words] = splitOff(BOX, afterBullet);
  const text = RULER.test(line) ? '' : words.replace(/\t+/g, ' ').trim();
  return { text, number: index + 1, indent: widthOf(indent), bullet, box };
}

function isHeading({ bullet }: RawLine): boolean {
  return bullet.startsWith('#');
}

function isMarked({ bullet, box }: RawLine): boolean {
  return bullet !== '' || box !== '';
}

/** Besides by indent, people put lines under a heading, under a line with a colon, or under a bolder bullet. */
function belongsTo(head: RawLine, line: RawLine): boolean {
  if (isHeading(line)) return false;
  if (line.indent !== head.indent) return line.indent > head.indent;
  if (isHeading(head)) return true;
  if (!isMarked(head)) return head.text.endsWith(':') && isMarked(line);
  return SOLID_BULLET.test(head.bullet) && INNER_BULLET.test(line.bullet);
}

/** The lines of pasted text. One with no checkbox of its own is done if the line that it belongs to is. */
export function readOutline(text: string): OutlineLine[] {
  const rawLines = text.split(LINE_END).map(readRawLine);
  const filled = rawLines.filter((line) => !isBlank(line.text));
  const lines: OutlineLine[] = [];
  let head: RawLine | undefined;
  for (const [index, line] of filled.entries()) {
    const isNested = head !== undefined && belongsTo(head, line);
    if (!head || !isNested) head = line;
    const next = filled[index + 1];
    const hasSteps = !isNested && next !== undefined && belongsTo(line, next);
    lines.push({
      text: hasSteps ? line.text.replace(/(\S)\s?:$/, '$1') : line.text,
      number: line.number,
      isDone: TICK.test(line.box || head.box),
      isNested,
    });
  }
  return lines;
}

/** Whether a line begins with a bullet, a number or a checkbox, and goes on. */
export function isListLine(text: string): boolean {
  const line = readRawLine(text, 0);
  return isMarked(line) && !isBlank(line.text);
}

/** Lines that are meant just as they stand. */
export function plainLines(texts: readonly string[]): OutlineLine[] {
  return texts.map((text, index) => ({ text, number: index + 1, isDone: false, isNested: false }));
}

function nameOfLine({ number, text }: OutlineLine): string {
  const start = [...text].slice(0, QUOTED_CHARACTERS).join('');
  return `line ${number} (“${start === text ? text : `${start.trimEnd()}…`}”)`;
}

/** Refuses unless every line fits the schema. Among several lines, it names those that do not. */
export function checkLines(lines: readonly OutlineLine[], schema: z.ZodType<string>): void {
  const unfit = lines.flatMap((line) => {
    const issue = schema.safeParse(line.text).error?.issues[0];
    return issue ? [{ name: nameOfLine(line), reason: describeIssue(issue) }] : [];
  });
  const reason = unfit[0]?.reason;
  if (reason === undefined) return;
  if (lines.length === 1) throw new Refusal(400, reason);
  const names = unfit.slice(0, NAMED_LINES).map(({ name }) => name);
  const rest = unfit.length > NAMED_LINES ? ` and ${unfit.length - NAMED_LINES} more` : '';
  throw new Refusal(400, `${reason}. Nothing was added: fix ${names.join(', ')}${rest}.`);
}

export function checkPasteLength(lines: readonly OutlineLine[]): void {
  if (lines.length <= LIMITS.linesPerPaste) return;
  throw new Refusal(400, `A paste can have at most ${LIMITS.linesPerPaste} lines, and this has ${lines.length}.`);
}
