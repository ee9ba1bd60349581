import { asOneLine, isBlank, isListLine, readOutline } from '@couples/domain';

export interface Selection {
  start: number;
  end: number;
}

interface Insertion {
  head: string;
  inserted: string;
  tail: string;
}

export interface FieldChange {
  /** What the field is to hold. */
  text: string;
  /** Lines to add at once, apart from that text. */
  list?: string;
}

export function hasLineBreak(text: string): boolean {
  return asOneLine(text) !== text;
}

function sharedStartOf(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

function insertionAt({ start, end }: Selection, before: string, after: string): Insertion | undefined {
  const [head, tail] = [before.slice(0, start), before.slice(end)];
  const fits = end <= before.length && after.length > head.length + tail.length;
  if (!fits || !after.startsWith(head) || !after.endsWith(tail)) return undefined;
  return { head, inserted: after.slice(head.length, after.length - tail.length), tail };
}

/**
 * Tells a pasted list from typing, by the text alone, since phones report no paste. `selections` are the field's
 * latest: iOS reports the new one before the text, and Android after.
 */
export function readChange(before: string, after: string, selections: readonly Selection[] = []): FieldChange {
  // A list that was refused stays put while it is being corrected.
  if (hasLineBreak(before)) return { text: after };
  const guesses = [before.length, 0, sharedStartOf(before, after)].map((at) => ({ start: at, end: at }));
  const insertion = [...selections, ...guesses].map((selection) => insertionAt(selection, before, after)).find(Boolean);
  if (!insertion && !hasLineBreak(after)) return { text: after };

  const { head, inserted, tail } = insertion ?? { head: '', inserted: after, tail: '' };
  const typed = head + tail;
  const [first, second] = readOutline(inserted);
  if (!first) return { text: hasLineBreak(inserted) ? typed : after };
  // In "Call mum - urgent", the dash is part of the sentence.
  const goesOnFromTyping = !isBlank(head) && (/\s$/.test(head) || /^\s/.test(inserted));
  const isList = hasLineBreak(inserted) || (isListLine(inserted) && !goesOnFromTyping);
  if (!isList) return { text: after };
  if (!second && !first.isDone && isBlank(typed)) return { text: first.text };
  return { text: typed, list: inserted };
}
