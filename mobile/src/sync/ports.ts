import type { ApiClient } from '../services/api-client';
import type { KeyValueStorage } from '../services/key-value-storage';
import type { Socket, SocketEvents } from '../services/socket';

export type { KeyValueStorage };

export interface Clock {
  now(): number;
  /** Returns a function that cancels. */
  after(ms: number, callback: () => void): () => void;
}

/** Everything outside that sync touches. The app plugs in the phone, and tests plug in faults. */
export interface SyncPorts {
  storage: KeyValueStorage;
  /** For the records, where `storage` is too small to hold a household's years. */
  bulkStorage?: KeyValueStorage;
  api: ApiClient;
  openSocket(events: SocketEvents): Socket;
  clock: Clock;
  newId(): string;
}

export interface Identity {
  userId: string;
  householdId: string;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
