import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import type { Client } from '../../../../backend/test/support/client.ts';
import { createApiClient, type ApiCall } from '../../../src/services/api-client';
import { adaptSocket, socketUrl } from '../../../src/services/socket';
import { systemClock } from '../../../src/sync/ports';
import { Workspace } from '../../../src/sync/workspace';
import { MemoryStorage } from './memory-storage';

type AnyReply = Promise<ReturnType<typeof JSON.parse>>;
type Around = (send: () => AnyReply, call: ApiCall) => AnyReply;

/** The app's own sync code in Node, on a real network and clock. */
export function onlineWorkspace(
  { id, householdId, url, token }: Client,
  storage = new MemoryStorage(),
  around: Around = (send) => send(),
) {
  const api = createApiClient(url, token);
  const headers = { Authorization: `Bearer ${token}` };
  return new Workspace(
    { userId: id, householdId },
    {
      storage,
      api: (call) => around(() => api(call), call),
      openSocket: (events) => adaptSocket(new WebSocket(socketUrl(url), { headers }) as never, events),
      clock: systemClock,
      newId: randomUUID,
    },
  );
}

export function until({ store }: Workspace, isDone: () => boolean) {
  return new Promise<void>((resolve) => {
    const stop = store.subscribe(() => isDone() && (stop(), resolve()));
  });
}

export function download(workspace: Workspace) {
  return Promise.all([until(workspace, () => workspace.store.getState().isWhole), workspace.open()]);
}
