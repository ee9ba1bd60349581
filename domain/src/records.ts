import isEqual from 'fast-deep-equal';
import { v5 } from 'uuid';
import type { Repeat } from './time/repeat.ts';

export type ListKind = 'task' | 'shopping';
export type WishStatus = 'open' | 'claimed' | 'fulfilled' | 'confirmed';
export type Reminder = 'none' | 'atTime' | 'hour' | 'day';

/** What someone typed, and lost to an edit made without seeing it. It stays until someone deals with it. */
export interface KeptText {
  field: string;
  value: string | number;
  by: string;
  phone?: string;
  typedAt: number;
  /** Its place in the feed. With `field`, it tells one kept text from another. */
  keptAt: number;
}

/** A date with a time on the clock, or with null for all day. */
export interface Plan {
  date: string;
  time: string | null;
}

/** The entities that only the server writes. */
interface ServerFields {
  household: { name: string; memberIds: string[]; inviteCode: string; inviteExpiresAt: number; createdAt: number };
  member: { displayName: string; active: boolean };
  pointsEntry: { userId: string; wishId: string; points: number; createdAt: number };
}

/** The entities that people edit. Instants are milliseconds since 1970 and dates are `YYYY-MM-DD`. */
interface WritableFields {
  list: { kind: ListKind; name: string; shared: boolean; ownerId: string; order: number; createdAt: number };
  task: {
    listId: string;
    parentTaskId: string | null;
    order: number;
    title: string;
    note: string;
    assigneeId: string | null;
    dueAt: number | null;
    allDay: boolean;
    showOnCalendar: boolean;
    reminder: Reminder;
    repeat: Repeat | null;
    takeTurns: boolean;
    /** What the rounds of one chore, and the steps copied into them, have in common. No record has this id. */
    choreId: string | null;
    /**
     * For a round, its place in the schedule, wherever it has been moved. For a dated step of one, the date that the
     * round had when the step got its own, and the step's time, even on a day whose clocks skip it.
     */
    plan: Plan | null;
    /** Set while a round has a next one: that one's fingerprint as it was made. */
    nextRound: string | null;
    /** The round before a withdrawn one. No live record has this field. */
    withdrawnFrom?: string;
    status: 'open' | 'done';
    doneBy: string | null;
    doneAt: number | null;
    createdBy: string;
    createdAt: number;
  };
  shoppingItem: {
    listId: string;
    order: number;
    name: string;
    quantity: string;
    note: string;
    bought: boolean;
    boughtBy: string | null;
    boughtAt: number | null;
    couponText: string | null;
    couponSaving: number | null;
    couponExpires: string | null;
    createdBy: string;
    createdAt: number;
  };
  checkIn: {
    userId: string;
    venueId: string | null;
    venueName: string;
    lat: number | null;
    lon: number | null;
    amount: number;
    currency: string;
    note: string;
    createdAt: number;
  };
  wish: {
    wisherId: string;
    title: string;
    note: string;
    points: number;
    status: WishStatus;
    claimedBy: string | null;
    fulfilledAt: number | null;
    confirmedAt: number | null;
    createdAt: number;
  };
  event: {
    title: string;
    date: string;
    startTime: string | null;
    endTime: string | null;
    repeatYearly: boolean;
    reminder: Reminder;
    createdBy: string;
    createdAt: number;
  };
}

export type WritableEntity = keyof WritableFields;
type EntityFields = ServerFields & { [E in WritableEntity]: WritableFields[E] & { keptTexts: readonly KeptText[] } };

export type EntityName = keyof EntityFields;
export type Fields<E extends EntityName> = EntityFields[E];
export type Edits<E extends EntityName> = Partial<Fields<E>>;

/** What a phone works out for a record, beyond its fields. */
export type Derived<E extends EntityName> = E extends 'task' ? { done: number; total: number } : unknown;

/** A record as people see it: its fields beside its id. */
export type WithId<E extends EntityName> = Fields<E> & { id: string };

/** One write's part in a record's past. It tells later writes what they had not seen, and lets Undo be exact. */
export interface HistoryEntry {
  by: string;
  phone?: string;
  key?: string;
  stamp: number;
  /** Its place in the feed, once it has one. */
  at?: number;
  /** For an Undo: the place of the write that it took back. */
  undid?: number;
  /** For a change that was put back: whoever had followed the feed from its stamp up to here saw it the first time. */
  lostUntil?: number;
  /** What it changed: the values and stamps from before. */
  replaced: Record<string, { value: unknown; stamp?: number }>;
  /** What it asked for in vain, since that was so already or a later write had won; with the stamps from before. */
  wanted?: Record<string, { value: unknown; stamp?: number }>;
}

/** A record as the write rules see it. Never changed in place. */
export interface Stored<E extends EntityName = EntityName> {
  entity: E;
  id: string;
  fields: Fields<E>;
  /** When each field was last written. A phone has none, so its own edits always show. */
  stamps: Readonly<Record<string, number>>;
  /** In order of arrival. It never leaves the server, so a phone has only that of its own queue. */
  history: readonly HistoryEntry[];
  /**
   * `cascaded` went with its list or parent and returns with it. `withdrawn` was made by a rule and taken away by it,
   * so nobody deleted it. `purged` has lost its fields for good.
   */
  state: 'live' | 'deleted' | 'cascaded' | 'withdrawn' | 'purged';
  privateTo: string | null;
}

export function isEntity<E extends EntityName>(record: Stored | undefined, entity: E): record is Stored<E> {
  return record?.entity === entity;
}

export function valueOf({ fields }: Stored, name: string): unknown {
  return Reflect.get(fields, name);
}

/** The names of the values that differ from the current ones. */
export function changedFields(current: object, values: object): string[] {
  return Object.keys(values).filter((name) => !isEqual(Reflect.get(current, name), Reflect.get(values, name)));
}

/** The id of a record that a rule makes from another. Phone and server arrive at the same one. */
export function derivedId(sourceId: string, purpose: string): string {
  return v5(purpose, sourceId);
}
