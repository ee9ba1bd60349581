import type { EntityName, Fields, WritableEntity } from './records.ts';
import type { RefusalReason, RefusalStatus } from './refusal.ts';

/** Marks an answer as this server's own, and not a proxy's or a Wi-Fi login page's. */
export const API_HEADER = { name: 'household-api', value: '1' } as const;
/** Rises whenever the app comes to need something that earlier servers lack. */
export const API_LEVEL = 2;
/** On every answer: the level of the oldest app that this server suits, and its own. */
export const LEVELS_HEADER = { name: 'household-api-levels', value: `1-${API_LEVEL}` } as const;
export const OAUTH_CLIENT_ID = 'app';
export const NATIVE_REDIRECT_URI = 'coupleshousehold://auth';
export const SOCKET_PROTOCOL = 'household.v1';
export const SOCKET_TOKEN_PREFIX = 'bearer.';
export const CLOSE_CODES = { signedOut: 4401, notMember: 4403 } as const;

export interface User {
  id: string;
  displayName: string;
  email: string;
  householdId: string | null;
  pushTokens: string[];
  createdAt: number;
}

export interface Venue {
  venueId: string;
  name: string;
  lat: number;
  lon: number;
  address: string;
}

export interface Change {
  type: 'change';
  entity: EntityName;
  id: string;
  fields: Fields<EntityName> | { deleted: true };
  updatedAt: number;
  /** On the socket: records that changed before this one may still follow, since they have changed again. */
  more?: true;
}

export interface ChangesPage {
  changes: Change[];
  cursor: number;
  more: boolean;
  now: number;
  generation: string;
  /** Where in the feed this member joined. It changes if they leave and come back, which also needs a fresh start. */
  joinedAt: number;
}

/** One record that a write on many had to leave alone. */
export interface RefusedPart {
  id: string;
  status: RefusalStatus;
  message: string;
  reason?: RefusalReason;
}

export interface WriteAnswer {
  changes: Change[];
  refused?: RefusedPart[];
}

export interface DeletedRecord {
  entity: WritableEntity;
  id: string;
  fields: Fields<WritableEntity>;
  /** Null for a deletion from before the server recorded who made it. */
  deletedBy: string | null;
  deletedAt: number;
  wasPrivate: boolean;
  /** What it was inside, nearest first. */
  holders: { entity: EntityName; id: string; name: string }[];
  mayRestore: boolean;
  mayErase: boolean;
}

export interface DeletedPage {
  records: DeletedRecord[];
  /** Where the next page starts, if there is one. */
  before: number | null;
}

export type NoticeKind = 'taskAssigned' | 'itemAdded' | 'wishClaimed' | 'wishFulfilled';

export interface NoticePayload {
  /** The record that a tap opens. */
  id: string;
  actorId: string;
  listId?: string;
}

export interface Notice {
  kind: NoticeKind;
  payload: NoticePayload;
}

export type NotificationMessage =
  ({ type: 'notification' } & Notice) | { type: 'notification'; kind: 'summary'; payload: { missed: Notice[] } };

export type ServerMessage = Change | NotificationMessage | { type: 'subscribed' } | { type: 'pong' };
export type ClientMessage = { type: 'subscribe'; householdId: string } | { type: 'ping' };
