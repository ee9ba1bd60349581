import { holderOf, isPrivate, isWritable, rulesOf, withContents } from '../entities.ts';
import { memberName } from '../household/members.ts';
import { valueOf, type HistoryEntry, type WritableEntity } from '../records.ts';
import { Refusal } from '../refusal.ts';
import { isSeenByAll } from '../visibility.ts';
import type { Editable } from './access.ts';
import type { Draft, WriteContext } from './draft.ts';
import { AUDIENCE, DELETED, isFromSamePhone, isUnseen, seenUpTo, unseenChangesOf } from './history.ts';
import type { RecordSource } from './record-layer.ts';
import { idsNamedBy, type Write } from './write.ts';

/** Something that someone did to a record, and that this writer had not seen. */
interface Work {
  by: string;
  did: 'added to' | 'typed in' | 'reopened' | 'changed';
}

export function isEmptyValue(value: unknown): boolean {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

/** The unseen writes that made, restored, showed or moved a record, and so put it where it is. */
function arrivals(context: WriteContext, record: Editable): HistoryEntry[] {
  const { placeFields = [] } = rulesOf(record.entity);
  const isHere = (values: HistoryEntry['replaced']): boolean => {
    const fields = Object.fromEntries(Object.entries(values).map(([name, { value }]) => [name, value]));
    return holderOf({ ...record, fields: { ...record.fields, ...fields } }) === holderOf(record);
  };
  // A move to where it was already changed nothing, but may have beaten this writer's move away.
  const keptItHere = (entry: HistoryEntry): boolean =>
    placeFields.some((name) => entry.wanted?.[name] && isHere(entry.wanted) && isUnseen(context, record, name, entry));
  return [
    ...unseenChangesOf(context, record, DELETED),
    ...(record.privateTo === null ? unseenChangesOf(context, record, AUDIENCE) : []),
    ...placeFields
      .flatMap((name) => unseenChangesOf(context, record, name))
      .filter(({ replaced }) => !isHere(replaced)),
    ...record.history.filter(keptItHere),
  ];
}

function workOn(context: WriteContext, record: Editable, name: string): Work[] {
  const { typedFields, placeFields = [], isSlight } = rulesOf(record.entity);
  const value = valueOf(record, name);
  if (name === 'keptTexts' || placeFields.includes(name) || isEmptyValue(value) || isSlight?.(name, value)) return [];
  return unseenChangesOf(context, record, name).map(({ by, replaced }) => {
    if (name in typedFields) return { by, did: 'typed in' };
    return { by, did: isSlight?.(name, replaced[name]?.value) ? 'reopened' : 'changed' };
  });
}

/** `isNamed` is for the record that the write names, which its writer knows of wherever it is by now. */
function unseenWork({ context }: Draft, record: Editable, isNamed: boolean): Work[] {
  const keptTexts = record.fields.keptTexts.filter(
    (kept) => kept.keptAt > seenUpTo(context, record.id, kept.field) && !isFromSamePhone(context, kept),
  );
  return [
    ...Object.keys(record.fields).flatMap((name) => workOn(context, record, name)),
    ...keptTexts.map(({ by }): Work => ({ by, did: 'typed in' })),
    ...(isNamed ? [] : arrivals(context, record)).map(({ by }): Work => ({ by, did: 'added to' })),
  ];
}

/** A deletion takes only what its writer had seen. */
export function staleDeletionRefusal(draft: Draft, record: Editable): Refusal | undefined {
  if (!draft.context.base) return undefined;
  const all = withContents(draft, record).flatMap((each) => unseenWork(draft, each, each === record));
  const work = all.find(({ did }) => did === 'added to') ?? all[0];
  if (!work) return undefined;
  const who = work.by === draft.context.userId ? 'You' : memberName(draft, work.by);
  const isInside = work.did === 'reopened' && unseenWork(draft, record, true).length === 0;
  const what = `${isInside ? 'something in ' : ''}this ${rulesOf(record.entity).label}`;
  return new Refusal(409, `${who} ${work.did} ${what} meanwhile, so it was kept`, 'changed');
}

/** A write shares only what its writer had seen, and had seen to be private. */
export function staleSharingRefusal(draft: Draft, entity: WritableEntity, ids: readonly string[]): Refusal | undefined {
  if (!draft.context.base) return undefined;
  const { label } = rulesOf(entity);
  const refusal = (deed: string): Refusal => new Refusal(409, `You ${deed} meanwhile, so it was not shared`, 'changed');
  for (const { before, after } of draft.edits()) {
    if (!isWritable(before) || before.privateTo === null || !isSeenByAll(after)) continue;
    const isNamed = ids.includes(before.id);
    const wasHidden = unseenChangesOf(draft.context, before, AUDIENCE).length > 0;
    const work = unseenWork(draft, before, isNamed);
    if (isNamed && wasHidden) return refusal(`made this ${label} private`);
    if (wasHidden || work.some(({ did }) => did === 'added to' || did === 'typed in')) {
      return refusal(`added private text to this ${label}`);
    }
    if (work.length > 0) return refusal(`changed this ${label}`);
  }
  return undefined;
}

/** A user may have deleted or shared what holds a record only because an earlier write, since refused, had dealt with it. */
export function refusalAfterRefused(
  write: Write,
  refusedIds: readonly string[],
  before: RecordSource,
  after: RecordSource,
): Refusal | undefined {
  const named = idsNamedBy(write);
  const live = refusedIds.filter((id) => before.get(id)?.state === 'live');
  const isShared = live.some((id) => isPrivate(before, id) && !isPrivate(after, id));
  const isDeleted = live.some((id) => !named.includes(id) && after.get(id)?.state !== 'live');
  if (!isShared && !isDeleted) return undefined;
  return new Refusal(
    409,
    `An earlier edit in it was not saved, so it was ${isShared ? 'not shared' : 'kept'}`,
    'changed',
  );
}
