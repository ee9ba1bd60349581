import type { EntityName, Fields } from './records.ts';

/** Marks an answer as this server's own, and not a proxy's or a Wi-Fi login page's. */
export const API_HEADER = { name: 'household-api', value: '1' } as const;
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

export interface WriteAnswer {
  changes: Change[];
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
