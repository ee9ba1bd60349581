import { changedFields, valueOf, type HistoryEntry, type Stored } from '../records.ts';
import { CLOCK_TOLERANCE_MS } from '../time/dates.ts';
import type { WriteContext } from './draft.ts';
import type { Base } from './write.ts';

/** How many of the latest writes to one field can be taken back. */
const UNDO_DEPTH = 3;

/** Besides fields, a history speaks of whether a record exists and of who sees it. */
export const DELETED = 'deleted';
export const AUDIENCE = 'privateTo';

export function namesIn({ replaced, wanted }: HistoryEntry): string[] {
  return Object.keys({ ...replaced, ...wanted });
}

/** Adds what one write did to a record's history. `asked` is what the write said to set on it. */
export function withHistory(before: Stored | undefined, after: Stored, asked: object, context: WriteContext): Stored {
  const replaced = replacedValues(before, after);
  const { userId: by, base, phone = base?.phone, key, stamp, undid, lostUntil } = context;
  const entry: HistoryEntry = { by, phone, key, stamp, undid, lostUntil, replaced };
  for (const [name, value] of Object.entries<unknown>({ ...asked })) {
    if (!(name in replaced)) entry.wanted = { ...entry.wanted, [name]: { value, stamp: before?.stamps[name] } };
  }
  if (namesIn(entry).length === 0 || after.state === 'purged') return after;
  return { ...after, history: trimmed([...after.history, entry]) };
}

function replacedValues(before: Stored | undefined, after: Stored): HistoryEntry['replaced'] {
  if (!before) return { [DELETED]: { value: true } };
  const replaced: HistoryEntry['replaced'] = {};
  for (const name of changedFields(before.fields, after.fields)) {
    replaced[name] = { value: valueOf(before, name), stamp: before.stamps[name] };
  }
  const wasDeleted = before.state === 'deleted';
  if (wasDeleted !== (after.state === 'deleted')) replaced[DELETED] = { value: wasDeleted };
  if (before.privateTo !== after.privateTo) replaced[AUDIENCE] = { value: before.privateTo };
  return replaced;
}

/** Keeps the latest few writes of each sort to each field, so a history's size is bounded by its record's. */
function trimmed(history: readonly HistoryEntry[]): HistoryEntry[] {
  const laterCounts = new Map<string, number>();
  const kept: HistoryEntry[] = [];
  for (const entry of [...history].reverse()) {
    const sorts = namesIn(entry).map((name) => [name, name in entry.replaced, entry.undid === undefined].join());
    if (sorts.some((sort) => (laterCounts.get(sort) ?? 0) < UNDO_DEPTH)) kept.unshift(entry);
    for (const sort of sorts) laterCounts.set(sort, (laterCounts.get(sort) ?? 0) + 1);
  }
  return kept;
}

/** Gives the entries that this write added their place in the feed. */
export function placedAt(history: readonly HistoryEntry[], at: number): HistoryEntry[] {
  return history.map((entry) => (entry.at === undefined ? { ...entry, at } : entry));
}

/** How far along the feed a writer had followed one field of a record. With no base, they count as having seen all. */
export function seenUpTo({ base }: { base?: Base }, id: string, name: string): number {
  if (!base) return Infinity;
  const masked = base.masked?.[id] ?? {};
  return Math.min(Math.max(base.cursor, base.ahead?.[id] ?? 0), masked[name] ?? Infinity, masked[DELETED] ?? Infinity);
}

export function isFromSamePhone(
  { userId, base }: WriteContext,
  { by, phone }: { by: string; phone?: string },
): boolean {
  return by === userId && phone !== undefined && phone === base?.phone;
}

/** The writes that changed a field, without any that came and were undone while this writer was away. */
function changesOf(context: WriteContext, record: Stored, name: string): HistoryEntry[] {
  const seen = seenUpTo(context, record.id, name);
  return record.history.filter(({ replaced, undid = 0 }) => name in replaced && undid <= seen);
}

export function isUnseen(context: WriteContext, record: Stored, name: string, entry: HistoryEntry): boolean {
  const seen = seenUpTo(context, record.id, name);
  const { at = 0, stamp, lostUntil = -1 } = entry;
  const sawItBeforeItWasLost = stamp <= seen && seen <= lostUntil;
  return at > seen && !sawItBeforeItWasLost && !isFromSamePhone(context, entry);
}

export function unseenChangesOf(context: WriteContext, record: Stored, name: string): HistoryEntry[] {
  return changesOf(context, record, name).filter((entry) => isUnseen(context, record, name, entry));
}

/** The write that gave a field its value, if this writer had not seen it. */
export function unseenChangeOf(context: WriteContext, record: Stored, name: string): HistoryEntry | undefined {
  const last = changesOf(context, record, name).at(-1);
  return last && isUnseen(context, record, name, last) ? last : undefined;
}

/** A field's stamp, unless a clock that has since been put right had set it in the future. */
export function believableStamp({ now = Infinity }: WriteContext, record: Stored, name: string): number {
  const stamp = record.stamps[name] ?? 0;
  return stamp > now + CLOCK_TOLERANCE_MS ? 0 : stamp;
}

/** The later write wins. One made after seeing all the others is the later, whatever its phone's clock says. */
export function isLater(context: WriteContext, record: Stored, name: string): boolean {
  const stamp = believableStamp(context, record, name);
  if (context.stamp >= stamp) return true;
  if (!context.base || context.lostUntil !== undefined) return false;
  const seen = seenUpTo(context, record.id, name);
  return stamp <= seen && record.history.every((entry) => (entry.at ?? 0) <= seen || !namesIn(entry).includes(name));
}
