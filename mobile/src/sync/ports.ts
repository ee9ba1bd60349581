import type { ApiClient } from '../services/api-client';
import type { Socket, SocketEvents } from '../services/socket';

/** The part of AsyncStorage that sync uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Returns a function that cancels. */
  after(ms: number, callback: () => void): () => void;
}

/** Everything outside that sync touches. The app plugs in the phone, and tests plug in faults. */
export interface SyncPorts {
  storage: KeyValueStorage;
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
