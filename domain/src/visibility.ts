import type { Stored } from './records.ts';
import type { Change } from './wire.ts';
import { placedAt } from './write/history.ts';

/** A record with its places in the household's change feed. */
export interface Published extends Stored {
  updatedAt: number;
  /** The last change that everyone could see: for a record now private, the moment it left their sight. */
  sharedAt: number | null;
}

export interface Viewer {
  userId: string;
  householdId: string;
  /** The household's cursor when they joined. */
  joinedAt: number;
}

export function isPrivateToOther(record: Stored, userId: string): boolean {
  return record.privateTo !== null && record.privateTo !== userId;
}

/** The one rule for who sees a record, in catch-up, on the socket, in answers and in notifications. */
export function canSee(record: Stored, userId: string): boolean {
  return record.state === 'live' && !isPrivateToOther(record, userId);
}

export function isSeenByAll(record: Stored | undefined): boolean {
  return record?.state === 'live' && record.privateTo === null;
}

export function publish(after: Stored, before: Published | undefined, updatedAt: number): Published {
  const sharedAt = isSeenByAll(before) || isSeenByAll(after) ? updatedAt : (before?.sharedAt ?? null);
  return { ...after, history: placedAt(after.history, updatedAt), updatedAt, sharedAt };
}

/** For a change that no phone needs to hear of. */
export function keepPlace(after: Stored, before: Published): Published {
  return { ...before, ...after, privateTo: before.privateTo, history: placedAt(after.history, before.updatedAt) };
}

/** What a member is sent of a record: all of it, its removal, or nothing. */
export function changeFor(record: Published, viewer: Viewer): Change | undefined {
  const { entity, id } = record;
  const updatedAt = record.privateTo === viewer.userId ? record.updatedAt : record.sharedAt;
  if (updatedAt === null) return undefined;
  if (canSee(record, viewer.userId)) {
    const identity = entity === 'member' ? {} : { id, householdId: viewer.householdId, updatedAt };
    return { type: 'change', entity, id, fields: { ...record.fields, ...identity }, updatedAt };
  }
  // Someone who joined later never saw the record, so even its id is kept from them.
  if (updatedAt <= viewer.joinedAt) return undefined;
  const removal: Change = { type: 'change', entity, id, fields: { deleted: true }, updatedAt };
  return record.state === 'cascaded' || isPrivateToOther(record, viewer.userId)
    ? removal
    : { ...removal, wasDeleted: true };
}

export function changesFor(records: readonly Published[], viewer: Viewer): Change[] {
  return records.flatMap((record) => changeFor(record, viewer) ?? []).sort((a, b) => a.updatedAt - b.updatedAt);
}
