import { isWritable, rulesOf, withHolders } from '../entities.ts';
import type { HistoryEntry } from '../records.ts';
import { orRefusal } from '../refusal.ts';
import { isHidden, latest, requireVisible, type Editable } from './access.ts';
import type { Draft } from './draft.ts';
import { AUDIENCE, DELETED, namesIn } from './history.ts';
import { patch } from './merge.ts';

/** What a write still has to answer for in one record. */
interface Effect {
  record: Editable;
  entry: HistoryEntry;
  /** What it set or asked for, and nobody has changed since. */
  names: string[];
  /** Later writes that had no effect on those fields, perhaps because of it. */
  blocked: HistoryEntry[];
}

/** Leaves the records as if the write with this key had never come, except where someone has changed them since. */
export function takeBack(draft: Draft, ids: readonly string[], key: string): void {
  const records = [...new Set(ids)].map((id) => draft.get(id)).filter(isWritable);
  const effects = records.flatMap((record) => effectOn(draft, record, key));
  if (effects.length === 0) return;

  const changes = effects.map(({ entry }) => entry).filter(({ replaced }) => Object.keys(replaced).length > 0);
  const undid = changes.reduce((first, { at = 0 }) => Math.min(first, at), Number.MAX_SAFE_INTEGER);
  draft.include({ ...draft.context, key: undefined, undid }, (undo) => revert(undo, effects));
  for (const effect of effects) applyBlocked(draft, effect);
}

function effectOn(draft: Draft, record: Editable, key: string): Effect[] {
  const index = record.history.findIndex((entry) => entry.key === key && entry.by === draft.context.userId);
  const entry = record.history[index];
  if (!entry) return [];
  const later = record.history.slice(index + 1).filter(({ undid }) => undid === undefined);
  const names = untouchedNames(record, entry, later);
  // Only the Undo of a deletion has anything to say about a record that is gone.
  if (names.includes(DELETED)) requireVisible(draft, record.entity, record.id);
  else if (record.state !== 'live' || isHidden(draft, record)) return [];
  const blocked = later.filter(({ wanted = {} }) => names.some((name) => name in wanted));
  return [{ record, entry, names, blocked }];
}

function untouchedNames(record: Editable, entry: HistoryEntry, later: readonly HistoryEntry[]): string[] {
  const { linkedFields = [], typedFields } = rulesOf(record.entity);
  const names = namesIn(entry).filter((name) => name !== AUDIENCE);
  // A text that was set aside must not leave the kept ones without returning to its field.
  const texts = names.includes('keptTexts') ? names.filter((name) => name === 'keptTexts' || name in typedFields) : [];
  const isTouched = (name: string): boolean => later.some(({ replaced }) => name in replaced);
  const groupOf = (name: string): string[] => [...linkedFields, texts].find((group) => group.includes(name)) ?? [name];
  return names.filter((name) => !groupOf(name).some(isTouched));
}

/** The old values all go back before any rule runs, since one record's may hold only beside another's. */
function revert(draft: Draft, effects: readonly Effect[]): void {
  for (const effect of effects) {
    rulesOf(effect.record.entity).permit?.(draft, effect.record);
    draft.put(withOldValues(effect));
  }
  const depthOf = ({ record }: Effect): number => withHolders(draft, record.id).length;
  for (const { record, entry, names } of [...effects].sort((a, b) => depthOf(a) - depthOf(b))) {
    const current = latest(draft, record);
    const old = names.includes(DELETED) ? entry.replaced[DELETED] : undefined;
    if (old) patch(draft, current, { deleted: old.value === true });
    else if (current.state === 'live') rulesOf(record.entity).settle?.(draft, current, record, {});
  }
}

function withOldValues({ record, entry, names, blocked }: Effect): Editable {
  let { fields, stamps } = record;
  for (const name of names.filter((each) => each !== DELETED)) {
    const replaced = entry.replaced[name];
    if (replaced) fields = { ...fields, [name]: replaced.value };
    stamps = { ...stamps, [name]: (replaced ?? entry.wanted?.[name])?.stamp ?? 0 };
  }
  // The blocked writes get new entries when they are applied again.
  const isSpent = (other: HistoryEntry): boolean =>
    blocked.includes(other) && namesIn(other).every((name) => names.includes(name));
  return { ...record, fields, stamps, history: record.history.filter((other) => other !== entry && !isSpent(other)) };
}

/** So a partner's tick or deletion stands, in their name, when the same one that came first is undone. */
function applyBlocked(draft: Draft, { record, names, blocked }: Effect): void {
  for (const { by, phone, key, stamp, wanted = {} } of blocked) {
    const values = Object.entries(wanted).filter(([name]) => names.includes(name));
    const fields = Object.fromEntries(values.map(([name, { value }]) => [name, value]));
    // It gets no base, since what it had seen was checked when it came.
    const context = { userId: by, phone, stamp, key, now: draft.context.now };
    orRefusal(() =>
      draft.include(context, (part) => patch(part, requireVisible(part, record.entity, record.id), fields)),
    );
  }
}
