export type ListKind = 'task' | 'shopping';
export type WishStatus = 'open' | 'claimed' | 'fulfilled' | 'confirmed';
export type Reminder = 'none' | 'atTime' | 'hour' | 'day';

/** The fields of each synced entity. Instants are milliseconds since 1970 and dates are `YYYY-MM-DD`. */
export interface EntityFields {
  household: { name: string; memberIds: string[]; inviteCode: string; inviteExpiresAt: number; createdAt: number };
  member: { displayName: string; active: boolean };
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
    status: 'open' | 'done';
    doneBy: string | null;
    doneAt: number | null;
    createdBy: string;
    createdAt: number;
  };
  shoppingItem: {
    listId: string;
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
  pointsEntry: { userId: string; wishId: string; points: number; createdAt: number };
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

export type EntityName = keyof EntityFields;
export type Fields<E extends EntityName> = EntityFields[E];

/** A record as people see it: its fields beside its id. */
export type WithId<E extends EntityName> = Fields<E> & { id: string };

/** A record as the write rules see it. Never changed in place. */
export interface Stored<E extends EntityName = EntityName> {
  entity: E;
  id: string;
  fields: Fields<E>;
  /** When each field was last written. A phone has none, so its own edits always show. */
  stamps: Readonly<Record<string, number>>;
  /** `cascaded` went with its list or parent and returns with it; `purged` has lost its fields for good. */
  state: 'live' | 'deleted' | 'cascaded' | 'purged';
  privateTo: string | null;
}

export function isEntity<E extends EntityName>(record: Stored | undefined, entity: E): record is Stored<E> {
  return record?.entity === entity;
}

/** What holds a record: its parent, else its list, else the household's pile named after its entity. */
export function containerOf({ entity, fields }: Pick<Stored, 'entity' | 'fields'>): string {
  const { parentTaskId, listId } = fields as Partial<Fields<'task'>>;
  return parentTaskId ?? listId ?? entity;
}
