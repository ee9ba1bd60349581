import type { Change, ChangesPage, ServerMessage } from '@couples/domain';
import { randomUUID } from 'node:crypto';
import type { Reply } from '../../../src/services/api-client';
import type { SocketEvents } from '../../../src/services/socket';
import type { KeyValueStorage } from '../../../src/sync/ports';
import { Workspace } from '../../../src/sync/workspace';
import { offlinePorts } from './offline-ports';

export const IDENTITY = { userId: randomUUID(), householdId: randomUUID() };

export function change(entity: Change['entity'], id: string, updatedAt: number, fields: object) {
  return { type: 'change', entity, id, updatedAt, fields } as Change;
}

/** A workspace whose socket replays the messages that a test gives it, and whose requests the test answers. */
export async function replayed(storage: KeyValueStorage) {
  let socket: SocketEvents;
  const calls: { path: string; answer(body: object): void }[] = [];
  const settle = () => new Promise(setImmediate);
  const workspace = new Workspace(IDENTITY, {
    ...offlinePorts(storage),
    api: ({ path }) =>
      new Promise<Reply<never>>((resolve) =>
        calls.push({ path, answer: (body) => resolve({ kind: 'ok', body } as Reply<never>) }),
      ),
    openSocket: (events) => ((socket = events), { send() {}, close() {} }),
  });
  await workspace.open();

  async function answer(part: string, body: object) {
    await settle();
    calls.findLast(({ path }) => path.includes(part))!.answer(body);
    await settle();
  }
  return {
    workspace,
    calls,
    answer,
    emit: (...messages: ServerMessage[]) => messages.forEach((each) => socket.onMessage(each)),
    subscribed: () => socket.onMessage({ type: 'subscribed' }),
    async page(changes: Change[], more = false) {
      if (calls.at(-1)!.path.includes('/current')) await answer('/current', pageOf([], false));
      await answer('/changes', pageOf(changes, more));
    },
  };
}

export function pageOf(changes: Change[], more: boolean): ChangesPage {
  const facts = { now: Date.now(), generation: 'g', installation: 'i', joinedAt: 0, head: 0, prunedUpTo: 0 };
  return { ...facts, changes, more, cursor: changes.at(-1)?.updatedAt ?? 0 };
}
