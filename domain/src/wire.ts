import type { EntityName, Fields, WritableEntity } from './records.ts';
import type { RefusalReason, RefusalStatus } from './refusal.ts';

/** Marks an answer as this server's own, and not a proxy's or a Wi-Fi login page's. */
export const API_HEADER = { name: 'household-api', value: '1' } as const;
/** Rises whenever the app comes to need something that earlier servers lack. */
export const API_LEVEL = 2;
/** On every answer: the level of the oldest app that this server suits, and its own. */
export const LEVELS_HEADER = { name: 'household-api-levels', value: `1-${API_LEVEL}` } as const;
export const NOT_A_MEMBER = 'You are not a member of this household';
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
  /** On a removal: someone deleted this very record. Otherwise it went with what held it, or out of sight. */
  wasDeleted?: true;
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
  installation: string;
  /** The newest place in this member's feed, as of just before this page. */
  head: number;
  /** Removals up to here are no longer sent, so a phone that is further behind has to start afresh. */
  prunedUpTo: number;
  /** Set when the phone has seen a change that this server has lost. */
  lost?: LostStretch;
  /** On the first page of a download: how many records it will bring. */
  total?: number;
}

/** Places in the feed that the server had given out before it went back to an earlier state. */
export interface LostStretch {
  after: number;
  until: number;
}

/** Why a token or a membership no longer works. */
export interface Standing {
  installation: string;
  /** False when the server has no memory of it: it has gone back to before then, or is another installation. */
  wasEnded: boolean;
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

export type BatchResult = { refused?: RefusedPart[] } | Omit<RefusedPart, 'id'>;

export interface BatchAnswer {
  /** One for each write, in order. */
  results: BatchResult[];
  changes: Change[];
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
