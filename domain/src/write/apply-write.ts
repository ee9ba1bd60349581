import { containerOf, type Fields, type Stored } from '../records.ts';
import { Refusal } from '../refusal.ts';
import { isPrivateToOther, isSeenByAll } from '../visibility.ts';
import { takeWishStep } from '../wishes/wish-rules.ts';
import type { Draft } from './draft.ts';
import type { Edits, EntityRules } from './entity-rules.ts';
import { ENTITY_RULES, idsNamedBy, type Patch, type WritableEntity, type Write } from './write.ts';

export const ID_IN_USE = 'This id is already in use';

type Editable = Stored<WritableEntity>;

function rulesOf(entity: WritableEntity): EntityRules<WritableEntity> {
  return ENTITY_RULES[entity];
}

/** The one write path. The server runs it in a transaction, and the phone to show a write before it is sent. */
export function applyWrite(draft: Draft, write: Write): void {
  if (write.op === 'create') create(draft, write.entity, write.id, write.fields);
  else if (write.op === 'patch') patch(draft, requireVisible(draft, write.entity, write.id), write.fields);
  else if (write.op === 'patchMany') patchMany(draft, write.entity, write.ids, write.fields);
  else takeWishStep(draft, requireLive(requireVisible(draft, 'wish', write.id)), write.step);

  if (write.private && idsNamedBy(write).some((id) => isSeenByAll(draft.get(id)))) {
    throw new Refusal(409, `This ${rulesOf(write.entity).label} is shared now, so your private edit was not saved`);
  }
}

function isHidden(draft: Draft, record: Stored | undefined): boolean {
  if (!record) return false;
  if (isPrivateToOther(record, draft.context.userId)) return true;
  // Deleted records are left alone when their list moves out of sight, so ask what holds them.
  return record.state !== 'live' && 'listId' in record.fields && isHidden(draft, draft.get(containerOf(record)));
}

function findVisible<E extends WritableEntity>(draft: Draft, entity: E, id: string): Stored<E> | undefined {
  const record = draft.find(entity, id);
  return isHidden(draft, record) ? undefined : record;
}

function requireVisible<E extends WritableEntity>(draft: Draft, entity: E, id: string): Stored<E> {
  const record = findVisible(draft, entity, id);
  if (!record) throw new Refusal(404, `This ${rulesOf(entity).label} is no longer available`);
  return record;
}

function requireLive<E extends WritableEntity>(record: Stored<E>): Stored<E> {
  if (record.state !== 'live') throw new Refusal(409, `This ${rulesOf(record.entity).label} was deleted`);
  return record;
}

function create(draft: Draft, entity: WritableEntity, id: string, sent: Edits<WritableEntity>): void {
  if (draft.get(id)) throw new Refusal(409, ID_IN_USE);
  const fields = { ...rulesOf(entity).defaults(draft.context), ...sent } as Fields<WritableEntity>;
  merge(draft, { entity, id, fields, stamps: {}, state: 'live', privateTo: null }, sent, undefined);
}

function patchMany(draft: Draft, entity: WritableEntity, ids: string[], fields: Patch): void {
  const isUndo = fields.deleted === false;
  const isUnder = (id: string): boolean => Boolean(draft.find('task', id)?.fields.parentTaskId);
  // Parents go first, so that an Undo can name one together with its subtasks.
  for (const id of [...ids.filter((each) => !isUnder(each)), ...ids.filter(isUnder)]) {
    const record = findVisible(draft, entity, id);
    if (record && (record.state === 'live' || (isUndo && record.state !== 'purged'))) patch(draft, record, fields);
  }
}

function patch(draft: Draft, target: Editable, { deleted, ...edits }: Patch): void {
  const current = (): Editable => draft.find(target.entity, target.id) ?? target;
  if (target.state === 'purged') {
    if (deleted !== true) throw new Refusal(409, `This ${rulesOf(target.entity).label} was deleted for good`);
    return;
  }
  rulesOf(target.entity).permit?.(draft, target);
  if (deleted === false && target.state !== 'live') restore(draft, target);
  if (Object.keys(edits).length > 0) merge(draft, requireLive(current()), edits, current());
  if (deleted === true) remove(draft, current(), 'deleted');
}

/** Last write wins, per field. */
function merge(draft: Draft, record: Editable, sent: Edits<WritableEntity>, before: Editable | undefined): void {
  const rules = rulesOf(record.entity);
  const { stamp } = draft.context;
  const newer = Object.entries(sent).filter(([name]) => stamp >= (record.stamps[name] ?? 0));
  const ignored = rules.review?.(draft, record, Object.fromEntries(newer), sent) ?? [];
  const applied = newer.filter(([name]) => !ignored.includes(name));
  if (before && applied.length === 0) return;

  const written: Edits<WritableEntity> = Object.fromEntries(applied);
  const stamps = { ...record.stamps, ...Object.fromEntries(applied.map(([name]) => [name, stamp])) };
  const fields = { ...record.fields, ...written } as Fields<WritableEntity>;
  const merged = draft.put({ ...record, fields, stamps });
  rules.settle?.(draft, merged, before, written);
}

function remove(draft: Draft, record: Editable, state: 'deleted' | 'cascaded'): void {
  if (record.state === state) return;
  draft.put({ ...record, state });
  if (record.state !== 'live') return;
  for (const child of contentsOf(draft, record)) remove(draft, child, 'cascaded');
  if (state === 'deleted') rulesOf(record.entity).afterDelete?.(draft, record);
}

function restore(draft: Draft, record: Editable): void {
  const restored = draft.put({ ...record, state: 'live' });
  rulesOf(record.entity).settle?.(draft, restored, undefined, {});
  for (const child of contentsOf(draft, record)) if (child.state === 'cascaded') restore(draft, child);
}

function contentsOf(draft: Draft, record: Editable): Editable[] {
  return rulesOf(record.entity).holdsRecords?.(record) ? (draft.childrenOf(record.id) as Editable[]) : [];
}
