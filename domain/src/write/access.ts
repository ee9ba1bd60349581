import { holderOf, rulesOf } from '../entities.ts';
import type { Stored, WritableEntity } from '../records.ts';
import { Refusal } from '../refusal.ts';
import { isPrivateToOther } from '../visibility.ts';
import type { Draft } from './draft.ts';

export type Editable = Stored<WritableEntity>;

export function isHidden(draft: Draft, record: Stored | undefined): boolean {
  if (!record) return false;
  if (isPrivateToOther(record, draft.context.userId)) return true;
  // Deleted records are left alone when their list moves out of sight, so ask what holds them.
  const holderId = record.state === 'live' ? undefined : holderOf(record);
  return holderId !== undefined && isHidden(draft, draft.get(holderId));
}

export function requireVisible(draft: Draft, entity: WritableEntity, id: string): Editable {
  const record = draft.find(entity, id);
  if (!record || isHidden(draft, record))
    throw new Refusal(404, `This ${rulesOf(entity).label} is no longer available`);
  return record;
}

export function wasDeleted({ entity, state }: Editable): Refusal {
  return new Refusal(409, `This ${rulesOf(entity).label} was deleted${state === 'purged' ? ' for good' : ''}`);
}

export function requireLive(record: Editable): Editable {
  if (record.state !== 'live') throw wasDeleted(record);
  return record;
}

/** A record as the draft has it by now. */
export function latest(draft: Draft, record: Editable): Editable {
  return draft.find(record.entity, record.id) ?? record;
}
