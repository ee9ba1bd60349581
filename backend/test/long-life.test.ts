import { DAY_MS } from '@couples/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { Housekeeping } from '../src/sync/housekeeping.ts';
import { WritePath } from '../src/sync/write/write-path.ts';
import type { Client } from './support/client.ts';
import { POSTGRES_URL } from './support/storage.ts';
import { passDays, skipAhead, useServer } from './support/use-server.ts';

const server = useServer();
const get = async (client: Client, path: string) =>
  (await client.call('get', `/households/${client.householdId}/${path}`).expect(200)).body;
const names = (changes: { fields: Record<string, string> }[]) =>
  changes.flatMap(({ fields }) => fields.title ?? []).sort();

describe('a first download', () => {
  it('has no removals but those made while it runs', async () => {
    const { a, b, toDo } = await server.couple();
    const [early, late] = await a.createMany(
      'task',
      [1, 2].map((n) => ({ listId: toDo, title: `${n}` })),
    );
    await a.delete('tasks', early);
    const first = await get(b, 'changes?since=0&limit=2');
    await a.delete('tasks', late);
    const rest = await get(b, `changes?since=${first.cursor}&removalsAfter=${first.head}`);
    expect(rest.changes.filter(({ fields }: { fields: object }) => 'deleted' in fields)).toMatchObject([{ id: late }]);
    expect([first.total, JSON.stringify(await b.changes()).includes('deleted')]).toEqual([6, false]);
  });

  it('can start with what is current: open tasks with all their steps, and nothing private', async () => {
    const { a, b, toDo } = await server.couple();
    const open = await a.create('tasks', { listId: toDo, title: 'Open' });
    const done = await a.create('tasks', { listId: toDo, title: 'Old' });
    await a.createMany('task', [
      { parentTaskId: open, title: 'Open step' },
      { parentTaskId: open, title: 'Done step', status: 'done' },
      { parentTaskId: done, title: 'Old step', status: 'done' },
      { listId: await a.create('lists', { kind: 'task', name: 'Mine', shared: false }), title: 'Secret' },
    ]);
    expect(names((await get(b, 'changes/current')).changes)).toEqual(['Done step', 'Open', 'Open step']);
  });
});

describe('a batch', () => {
  it('applies each write once and in order, each with its own refusal', async () => {
    const { a, toDo } = await server.couple();
    const id = randomUUID();
    const writes = [
      { op: 'create', id, fields: { listId: toDo, title: 'One' } },
      { op: 'patch', id, fields: { title: '' } },
      { op: 'patch', id: randomUUID(), fields: { title: 'Nowhere' } },
      { op: 'patch', id, fields: { title: 'Two' } },
    ].map((write) => ({ key: randomUUID(), write: { ...write, entity: 'task', editedAt: a.now() } }));
    const results = [{}, { status: 400, message: 'Title cannot be blank' }, { status: 404 }, {}];
    expect(await a.batch(writes)).toMatchObject({ results, changes: [{ fields: { title: 'Two' } }] });
    await a.patch('tasks', id, { title: 'Three' });
    expect(await a.batch(writes)).toMatchObject({ results, changes: [{ fields: { title: 'Three' } }] });
  });

  it('is refused past its limit, and from someone who is not a member', async () => {
    const { a, household } = await server.couple();
    const path = `/households/${household.id}/writes`;
    await a.call('post', path, { writes: Array(501).fill({ key: 'k', write: {} }) }).expect(400);
    expect((await (await server.user()).call('post', path, { writes: [] })).status).toBe(403);
  });
});

describe('a very large list', () => {
  async function withLargeList() {
    const couple = await server.couple();
    const listId = await couple.a.create('lists', { kind: 'shopping', name: 'Large' });
    await couple.a.createMany('shoppingItem', Array(2200).fill({ listId, name: 'Thing' }));
    return { ...couple, listId };
  }

  it('goes private while another household writes, and before its own next write', async () => {
    const [{ a, b, listId }, other] = [await withLargeList(), await server.couple()];
    const order: string[] = [];
    let meanwhile: Promise<unknown[]> | undefined;
    const watching = server.app.get(WritePath).commits.subscribe(({ actorId }) => {
      order.push(actorId);
      meanwhile ??= Promise.all(
        [
          { member: other.a, fields: { listId: other.groceries, name: 'Tea' } },
          { member: b, fields: { listId, name: 'Late' } },
        ].map(({ member, fields }) =>
          server.app
            .get(WritePath)
            .submit({ ...member, userId: member.id }, undefined, {
              op: 'create',
              entity: 'shoppingItem',
              id: randomUUID(),
              fields,
              editedAt: 1,
            })
            .catch(({ status }) => status),
        ),
      );
    });
    const { body } = await a.patch('lists', listId, { shared: false }).expect(200);
    expect([body.changes.length, (await meanwhile)![1], await b.all('shoppingItem')]).toEqual([2201, 404, []]);
    watching.unsubscribe();
    if (!POSTGRES_URL) expect(order.indexOf(other.a.id)).toBeLessThan(order.lastIndexOf(a.id));
  });

  it.skipIf(POSTGRES_URL)('is finished by housekeeping if the server fails halfway', async () => {
    const { a, b, listId } = await withLargeList();
    const { commits } = server.app.get(WritePath);
    vi.spyOn(commits, 'next').mockImplementationOnce(() => {
      throw Object.assign(new Error('Cut off'), { status: 400 });
    });
    await a.patch('lists', listId, { shared: false });
    expect(await b.all('shoppingItem')).toHaveLength(1700);
    await server.app.get(Housekeeping).tidy();
    expect([await b.all('shoppingItem'), (await a.see(listId)).shared]).toEqual([[], false]);
  });
});

describe('a clock that was a year ahead', () => {
  it('leaves new dates and conflicts right once it is corrected', async () => {
    const { a, b, toDo } = await server.couple();
    const task = await a.create('tasks', { listId: toDo, title: 'Now' });
    skipAhead(365 * DAY_MS);
    await a.call('patch', `/households/${a.householdId}/tasks/${task}`, {
      fields: { title: 'Future' },
      editedAt: Date.now(),
    });
    const nextYear = Date.now();
    vi.useRealTimers();

    const now = Date.now();
    const checkIn = await a.create('check-ins', { amount: 42.5, currency: 'EUR' }, { editedAt: nextYear });
    expect((await b.see(checkIn)).createdAt - now).toBeLessThan(DAY_MS);
    await a.patch('tasks', task, { title: 'Later' }, { editedAt: now });
    await b.patch('tasks', task, { title: 'Earlier' }, { editedAt: now - 1000 });
    expect((await b.see(task)).title).toBe('Later');
  });

  it('purges nothing early', async () => {
    const { a, toDo } = await server.couple();
    await a.delete('tasks', await a.create('tasks', { listId: toDo, title: 'Recent' }));
    await server.app.get(Housekeeping).tidy();
    skipAhead(365 * DAY_MS);
    await passDays(server, 2);
    expect((await get(a, 'deleted')).records).toHaveLength(1);
  });
});

it('prunes old removals and acknowledged receipts, and a late retry still revives nothing', async () => {
  const { a, b, toDo } = await server.couple();
  const id = randomUUID();
  const create = (key: string) => a.write('post', 'tasks', { id, fields: { listId: toDo, title: 'Gone' } }, key);
  await create('answered-key');
  const { cursor } = await b.page();
  await a.write('patch', `tasks/${id}`, { fields: { deleted: true } }, 'unanswered-key');
  await a.call('post', `/households/${a.householdId}/writes/acknowledge`, { keys: ['answered-key'] }).expect(204);
  await passDays(server, 91);

  const page = await b.page(cursor);
  expect([page.changes, page.prunedUpTo > cursor, page.cursor]).toEqual([[], true, page.prunedUpTo]);
  expect((await server.dump()).match(/\w*answered-key/g)).toEqual(['unanswered-key']);
  vi.useRealTimers();
  await create('answered-key').expect(409);
});
