import { applyWrite, Draft, RecordLayer, type Gesture } from '@couples/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { App } from '../../src/App';
import { resetPreferences } from '../../src/services/preferences';
import { useSession, writeAccount } from '../../src/session/session-store';
import { server } from './fake-server';

export const [ANA, BEN, HOME, TO_DO, GROCERIES] = Array.from({ length: 5 }, () => randomUUID());

export class FakeSocket {
  static latest: FakeSocket;
  readonly args: unknown[];
  onmessage = (_event: { data: string }) => {};

  constructor(...args: unknown[]) {
    this.args = args;
    FakeSocket.latest = this;
  }

  emit(message: object) {
    return act(async () => this.onmessage({ data: JSON.stringify(message) }));
  }

  close() {}
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 5, 10, 8) });
  Object.assign(globalThis, { WebSocket: FakeSocket });
  await useSession.getState().workspace?.close();
  await Promise.all([AsyncStorage.clear(), writeAccount(undefined)]);
  useSession.setState({ isLoading: true }, true);
  resetPreferences(null);
});

export const settle = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByText(name));
  await settle();
}

/** Starts the app as Ana, in a household that `fill` has added to. */
export async function launch(fill: (add: (entity: Gesture['entity'], fields: object) => string) => void = () => {}) {
  const draft = new Draft(new RecordLayer(), { userId: ANA, stamp: Date.now() });
  let count = 0;
  function add(entity: Gesture['entity'], fields: object, id = randomUUID()) {
    const order = entity === 'task' ? { order: ++count } : {};
    applyWrite(draft, { op: 'create', entity, id, fields: { ...order, ...fields }, editedAt: 0 });
    return id;
  }
  draft.insert('household', HOME, {
    name: 'Our place',
    memberIds: [ANA, BEN],
    inviteCode: 'AB3K9X',
    inviteExpiresAt: Date.now() + 1e8,
    createdAt: 0,
  });
  draft.insert('member', ANA, { displayName: 'Ana', active: true });
  draft.insert('member', BEN, { displayName: 'Ben', active: true });
  add('list', { kind: 'task', name: 'To do' }, TO_DO);
  add('list', { kind: 'shopping', name: 'Groceries' }, GROCERIES);
  fill(add);
  server.calls = [];
  server.changes = draft
    .finish()
    .map(({ after: { entity, id, fields } }, index) => ({ type: 'change', entity, id, fields, updatedAt: index + 1 }));

  await writeAccount({ token: 'secret', userId: ANA, email: 'ana@example.com', householdId: HOME });
  render(<App />);
  await settle();
  await FakeSocket.latest.emit({ type: 'subscribed' });
  await settle();
}
