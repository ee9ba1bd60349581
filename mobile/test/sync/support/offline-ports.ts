import { randomUUID } from 'node:crypto';
import { systemClock, type KeyValueStorage, type SyncPorts } from '../../../src/sync/ports';

/** A phone whose every request hangs. */
export function offlinePorts(storage: KeyValueStorage): SyncPorts {
  return {
    storage,
    api: () => new Promise(() => undefined),
    openSocket: () => ({ send() {}, close() {} }),
    clock: systemClock,
    newId: randomUUID,
  };
}
