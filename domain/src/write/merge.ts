import { contentsOf, rulesOf, withDefaults } from '../entities.ts';
import type { Edits, Fields, WritableEntity } from '../records.ts';
import { Refusal } from '../refusal.ts';
import { latest, requireLive, wasDeleted, type Editable } from './access.ts';
import type { Draft } from './draft.ts';
import { believableStamp, isLater } from './history.ts';
import { keptTextsAfter } from './kept-text.ts';
import { staleDeletionRefusal } from './unseen-work.ts';
import type { Patch } from './write.ts';

export const ID_IN_USE = 'This id is already in use';

export function create(draft: Draft, entity: WritableEntity, id: string, sent: Edits<WritableEntity>): void {
  if (draft.get(id)) throw new Refusal(409, ID_IN_USE);
  const fields = withDefaults(entity, { ...rulesOf(entity).origin(draft.context), ...sent }) as Fields<WritableEntity>;
  merge(draft, { entity, id, fields, stamps: {}, history: [], state: 'live', privateTo: null }, sent, undefined);
}

export function patch(draft: Draft, target: Editable, { deleted, ...edits }: Patch): void {
  if (target.state === 'purged') {
    if (deleted !== true) throw wasDeleted(target);
    return;
  }
  rulesOf(target.entity).permit?.(draft, target);
  const refusal = deleted ? staleDeletionRefusal(draft, target) : undefined;
  if (refusal && target.state === 'live') throw refusal;
  // It is gone already. This writer just must not be the one who keeps it so.
  if (refusal) return;

  if (deleted !== undefined) draft.ask(target, { deleted });
  if (deleted === false && target.state !== 'live') restore(draft, target);
  if (Object.keys(edits).length > 0) merge(draft, requireLive(latest(draft, target)), edits, latest(draft, target));
  if (deleted === true) remove(draft, latest(draft, target), 'deleted');
}

/** Last write wins, per field. */
function merge(draft: Draft, record: Editable, sent: Edits<WritableEntity>, before: Editable | undefined): void {
  const rules = rulesOf(record.entity);
  const { stamp } = draft.context;
  const newer = Object.entries(sent).filter(([name]) => isLater(draft.context, record, name));
  const ignored = rules.review?.(draft, record, Object.fromEntries(newer), sent) ?? [];
  const applied = newer.filter(([name]) => !ignored.includes(name));
  const written: Edits<WritableEntity> = Object.fromEntries(applied);
  if (before) {
    draft.ask(record, sent);
    draft.derive(record, { keptTexts: keptTextsAfter(draft.context, record, sent, written) });
    if (applied.length === 0) return;
  }

  const current = latest(draft, record);
  const stamps = { ...current.stamps };
  for (const [name] of applied) stamps[name] = Math.max(stamp, believableStamp(draft.context, record, name));
  const fields = { ...current.fields, ...written } as Fields<WritableEntity>;
  const merged = draft.put({ ...current, fields, stamps });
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
