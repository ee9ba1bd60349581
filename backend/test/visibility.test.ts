import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { Client } from './support/client.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();
const removals = (...ids: string[]) => ids.map((id) => expect.objectContaining({ id, fields: { deleted: true } }));

describe('a stranger', () => {
  it('can neither read, write nor subscribe', async () => {
    const { a, toDo } = await server.couple();
    for (const stranger of [await server.user(), (await server.couple()).a]) {
      stranger.householdId = a.householdId;
      for (const path of ['changes', 'points'])
        await stranger.call('get', `/households/${a.householdId}/${path}`).expect(403);
      for (const path of ['invite', 'leave'])
        await stranger.call('post', `/households/${a.householdId}/${path}`).expect(403);
      await stranger.write('post', 'tasks', { id: randomUUID(), fields: { listId: toDo, title: 'Hi' } }).expect(403);
      await stranger.delete('lists', toDo).expect(403);
      const line = await stranger.connect();
      line.send({ type: 'subscribe', householdId: a.householdId });
      expect([await line.closed, line.messages]).toEqual([4403, []]);
    }
  });

  it('gets nowhere without a session', async () => {
    const { a } = await server.couple();
    await supertest(server.url).get(`/households/${a.householdId}/changes`).expect(401);
    await expect(new Client(server.url, 'made-up', '').connect()).rejects.toThrow('401');
  });
});

describe('a private list', () => {
  it('sends nothing to the partner, not even ids', async () => {
    const { a, b } = await server.couple();
    const [{ cursor }, line] = [await b.page(), await b.listen()];
    const list = await a.create('lists', { kind: 'shopping', name: 'Gifts', shared: false });
    const item = await a.create('shopping-items', { listId: list, name: 'Ring' });
    await b.patch('shopping-items', item, { bought: true }).expect(404);
    await b.patch('lists', list, { shared: true }).expect(404);
    await a.delete('lists', list);
    await line.drain();
    expect(line.messages).toEqual([{ type: 'subscribed' }]);
    expect(await b.page(cursor)).toMatchObject({ changes: [], cursor });
  });

  it('leaves as removals, stamped when it left, and comes back whole', async () => {
    const { a, b, toDo, household } = await server.couple();
    const task = await b.create('tasks', { listId: toDo, title: 'Plan', assigneeId: b.id });
    const step = await b.create('tasks', { parentTaskId: task, title: 'Step', assigneeId: a.id });
    await b.patch('lists', toDo, { shared: false }).expect(403);
    const [{ cursor }, line] = [await b.page(), await b.listen()];

    await a.patch('lists', toDo, { shared: false }).expect(200);
    const gone = await b.changes(cursor);
    expect(gone).toEqual(removals(toDo, task, step));
    await expect.poll(() => line.of('change')).toEqual(gone);
    expect([(await a.see(task)).assigneeId, (await a.see(step)).assigneeId]).toEqual([null, a.id]);
    await a.patch('tasks', task, { assigneeId: b.id }).expect(409);
    await a.patch('tasks', task, { note: 'Secret' });
    const dropped = await a.create('tasks', { listId: toDo, title: 'Second thoughts' });
    await a.delete('tasks', dropped);
    expect(await b.changes(cursor)).toEqual(gone);

    const newcomer = await server.user();
    await newcomer.join(household.inviteCode);
    expect(JSON.stringify(await newcomer.changes(0, 1))).not.toMatch(new RegExp([toDo, task, step].join('|')));

    await a.patch('lists', toDo, { shared: true });
    expect((await b.all('task')).map(({ id }) => id)).toEqual([task, step]);
    expect(JSON.stringify(await b.changes())).not.toContain(dropped);
    await b.patch('tasks', dropped, { deleted: false }).expect(404);
  });

  it('answers a repeat with a removal once the record is out of sight', async () => {
    const { a, b, toDo } = await server.couple();
    const write = { id: randomUUID(), fields: { listId: toDo, title: 'Plan' } };
    await b.write('post', 'tasks', write, 'key');
    await a.patch('lists', toDo, { shared: false });
    expect((await b.write('post', 'tasks', write, 'key')).body.changes).toEqual(removals(write.id));
  });

  it('refuses private text for a task whose move there lost', async () => {
    const { a, b, toDo } = await server.couple();
    const start = Date.now() - 60_000;
    const task = await a.create('tasks', { listId: toDo, title: 'Plan' }, { editedAt: start });
    const mine = await a.create('lists', { kind: 'task', name: 'Mine', shared: false });
    const ours = await b.create('lists', { kind: 'task', name: 'Ours' });
    await b.patch('tasks', task, { listId: ours, parentTaskId: null, order: 1 }, { editedAt: start + 30 });

    await a.patch('tasks', task, { listId: mine, parentTaskId: null, order: 1 }, { editedAt: start + 10 }).expect(200);
    await a.patch('tasks', task, { note: 'Hidden words' }, { private: true }).expect(409);
    await a
      .write('post', 'tasks', {
        id: randomUUID(),
        fields: { parentTaskId: task, title: 'Hidden words' },
        private: true,
      })
      .expect(409);
    expect(await server.dump()).not.toContain('Hidden words');
  });
});
