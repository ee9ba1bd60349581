import { expect, it } from 'vitest';
import type { Client } from './support/client.ts';
import { passDays, useServer } from './support/use-server.ts';

const server = useServer();

async function page(client: Client, query = '') {
  return (await client.call('get', `/households/${client.householdId}/deleted${query}`).expect(200)).body;
}

async function names(client: Client) {
  return (await page(client)).records.map(
    ({ fields }: { fields: Record<string, string> }) => fields.title ?? fields.name,
  );
}

it('lists what either partner deleted or cleared, newest first, with who and when, for 30 days', async () => {
  const { a, b, toDo, groceries } = await server.couple();
  const task = await a.create('tasks', { listId: toDo, title: 'Job' });
  await a.create('tasks', { parentTaskId: task, title: 'Step' });
  const item = await a.create('shopping-items', { listId: groceries, name: 'Tea', bought: true });
  await b.patch('tasks', task, { deleted: true }, { editedAt: 1000 });
  await a.write('post', 'shopping-items/clear-bought', { ids: [item] }).expect(200);
  expect((await page(b)).records).toMatchObject([
    { id: item, deletedBy: a.id, holders: [{ name: 'Groceries' }], mayRestore: true, mayErase: false },
    { id: task, deletedBy: b.id, deletedAt: 1000 },
  ]);

  await b.patch('tasks', task, { deleted: false }).expect(200);
  expect([await names(a), (await a.all('task')).length]).toEqual([['Tea'], 2]);
  await passDays(server, 31);
  expect(await names(a)).toEqual([]);
});

it('shows only what the viewer could see both when it was deleted and now', async () => {
  const { a, b, household } = await server.couple();
  const [mine, ours] = [
    await a.create('lists', { kind: 'task', name: 'Mine', shared: false }),
    await a.create('lists', { kind: 'task', name: 'Ours' }),
  ];
  await a.delete('tasks', await a.create('tasks', { listId: mine, title: 'Tidied away' }));
  const parent = await a.create('tasks', { listId: ours, title: 'Parent' });
  await a.delete('tasks', await a.create('tasks', { parentTaskId: parent, title: 'Once shared' }));
  const late = await server.user('Cy');
  await late.join(household.inviteCode);
  expect([await names(b), await names(late)]).toEqual([['Once shared'], []]);

  await a.patch('lists', mine, { shared: true });
  await a.patch('lists', ours, { shared: false });
  expect([await names(a), await page(b)]).toEqual([['Once shared', 'Tidied away'], { records: [], before: null }]);
  await (await server.user()).call('get', `/households/${household.id}/deleted`).expect(403);
});

it('lets only its author delete something for good, and never with what others put in it', async () => {
  const { a, b, toDo } = await server.couple();
  const own = await a.create('tasks', { listId: toDo, title: 'Regret one' });
  await a.patch('tasks', own, { title: 'Regret two' });
  await a.create('tasks', { parentTaskId: own, title: 'Regret three' });
  const joint = await a.create('tasks', { listId: toDo, title: 'Joint' });
  await b.create('tasks', { parentTaskId: joint, title: 'Ben’s step' });
  await a.write('post', 'tasks/erase', { ids: [own] }).expect(200);
  expect(await a.see(own)).toMatchObject({ title: 'Regret two' });

  for (const id of [own, joint]) await a.delete('tasks', id);
  await b.write('post', 'tasks/erase', { ids: [own] }).expect(403);
  await a.write('post', 'tasks/erase', { ids: [joint] }).expect(403);
  await a.write('post', 'tasks/erase', { ids: [own] }).expect(200);
  expect(await names(b)).toEqual(['Joint']);
  expect(await server.dump()).not.toContain('Regret');
  await b.patch('tasks', own, { deleted: false }).expect(409);
});

it('says who may not restore something, and comes in pages', async () => {
  const { a, b, groceries } = await server.couple();
  await a.delete('check-ins', await a.create('check-ins', { amount: 4, currency: 'EUR' }));
  const ids = [];
  for (let n = 0; n < 100; n++) ids.push(await a.create('shopping-items', { listId: groceries, name: `Item ${n}` }));
  await a.write('patch', 'shopping-items', { ids, fields: { deleted: true } });
  const first = await page(b);
  expect(first.records).toHaveLength(100);
  expect(await page(b, `?before=${first.before}`)).toMatchObject({
    records: [{ entity: 'checkIn', mayRestore: false }],
    before: null,
  });
});
