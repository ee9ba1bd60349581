import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { createRecord } from '../../src/sync/edits';
import { workspacePrefix } from '../../src/sync/storage-keys';
import { change, IDENTITY, replayed } from './support/emitter';
import { MemoryStorage } from './support/memory-storage';
import { twoPhones } from './support/two-phones';

it('keeps an entity that it does not know, and shows it nowhere', async () => {
  const [list, recipe] = [randomUUID(), randomUUID()];
  const storage = new MemoryStorage();
  const first = await replayed(storage);
  first.subscribed();
  await first.page([
    change('list', list, 1, { kind: 'task', name: 'To do', ownerId: IDENTITY.userId, colours: ['red'] }),
    change('recipe' as never, recipe, 2, { listId: list, title: 'Soup' }),
  ]);
  await first.workspace.close();

  const { workspace } = await replayed(storage);
  onTestFinished(() => workspace.close());
  expect(workspace.view.within('task', list)).toEqual([]);
  expect(workspace.view.get('list', list)).toMatchObject({ shared: true, colours: ['red'] });
  expect(storage.text()).toContain('Soup');
});

it('sets aside queue entries that it cannot read, keeps them, and sends the rest', async () => {
  const { a, b, wait } = await twoPhones();
  const [id, editedAt] = [randomUUID(), 1];
  const strange = [
    { op: 'create', entity: 'recipe', id, fields: { title: 'Soup' }, editedAt },
    { op: 'command', entity: 'task', ids: [id], name: 'snooze', editedAt },
    { op: 'teleport', entity: 'task', id, editedAt },
  ].map((write, key) => [`${workspacePrefix(a.phone.identity)}queue/${key}`, JSON.stringify({ key: `${key}`, write })]);
  for (const [key, text] of strange) a.phone.stored.set(key, text);
  await a.phone.relaunch();
  a.add('Plain');
  await wait();
  expect([b.titles(), a.state().waiting, a.workspace.outbox.setAsideCount]).toEqual([['Plain'], 0, 3]);
  expect([...a.phone.stored]).toEqual(expect.arrayContaining(strange));
});

it('sends a wish step that release 0.1.0 had queued', async () => {
  const { a, b, wait } = await twoPhones();
  const id = createRecord(a.workspace, 'wish', { title: 'Tea', points: 5 });
  await wait();
  const write = { op: 'step', entity: 'wish', id, step: 'claim', editedAt: 1 };
  b.phone.stored.set(`${workspacePrefix(b.phone.identity)}queue/old`, JSON.stringify({ key: 'old', write }));
  await b.phone.relaunch();
  await wait();
  expect(a.workspace.view.get('wish', id)?.claimedBy).toBe(b.client.id);
});
