import { DAY_MS } from '@couples/domain';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { passDays, useServer } from './support/use-server.ts';

const server = useServer();

async function withTask() {
  const couple = await server.couple();
  const start = Date.now() - 60_000;
  const task = await couple.a.create('tasks', { listId: couple.toDo, title: 'Paint' }, { editedAt: start });
  return { ...couple, task, start };
}

describe('last write wins', () => {
  it('per field, by when the edit was made', async () => {
    const { a, b, task, start } = await withTask();
    await a.patch('tasks', task, { title: 'Newer', note: 'From A' }, { editedAt: start + 20 });
    const { body } = await b.patch(
      'tasks',
      task,
      { title: 'Older', dueAt: DAY_MS, allDay: true },
      { editedAt: start + 10 },
    );
    expect(body.changes).toMatchObject([{ id: task, fields: { title: 'Newer', note: 'From A', dueAt: DAY_MS } }]);
  });

  it('for the later arrival on a tie', async () => {
    const { a, b, task, start } = await withTask();
    await a.patch('tasks', task, { title: 'First' }, { editedAt: start + 1 });
    await b.patch('tasks', task, { title: 'Second' }, { editedAt: start + 1 });
    expect((await a.see(task)).title).toBe('Second');
  });

  it('counting a clock in the future as now', async () => {
    const { a, b, task } = await withTask();
    const { body } = await a.patch('tasks', task, { title: 'Future' }, { editedAt: Date.now() + 365 * DAY_MS });
    await b.patch('tasks', task, { title: 'Present' }, { editedAt: body.changes[0].updatedAt + 1 });
    expect((await a.see(task)).title).toBe('Present');
  });

  it('keeping who ticked first, and the time of an offline edit', async () => {
    const { a, b, task, start } = await withTask();
    await a.patch('tasks', task, { status: 'done' }, { editedAt: start + 5 });
    await b.patch('tasks', task, { status: 'done' });
    expect(await b.see(task)).toMatchObject({ doneBy: a.id, doneAt: start + 5, createdAt: start });
  });
});

describe('a repeat', () => {
  it('changes nothing, and answers with the record as it now stands', async () => {
    const { a, b, toDo } = await server.couple();
    const write = { id: randomUUID(), fields: { listId: toDo, title: 'Once' } };
    const answers = await Promise.all([1, 2, 3].map(() => a.write('post', 'tasks', write, 'key')));
    expect(answers.map(({ status }) => status)).toEqual([201, 201, 201]);
    await b.patch('tasks', write.id, { title: 'Renamed' });
    expect((await a.write('post', 'tasks', write, 'key')).body.changes).toMatchObject([
      { fields: { title: 'Renamed' } },
    ]);
    expect(await a.all('task')).toHaveLength(1);
  });

  it('gets the original refusal, and does not use up another user’s key', async () => {
    const { a, b, task } = await withTask();
    await b.delete('tasks', task);
    const edit = { fields: { title: 'Late' } };
    await a.write('patch', `tasks/${task}`, edit, 'key').expect(409);
    await b.write('patch', `tasks/${task}`, { fields: { deleted: false } }, 'key').expect(200);
    await a.write('patch', `tasks/${task}`, edit, 'key').expect(409, { message: 'This task was deleted' });
    expect((await a.see(task)).title).toBe('Paint');
  });
});

describe('deleted stays deleted', () => {
  it('until Undo, which brings back only what the deletion took', async () => {
    const { a, b, toDo, task } = await withTask();
    const earlier = await a.create('tasks', { listId: toDo, title: 'Earlier' });
    await a.delete('tasks', earlier);
    for (let time = 0; time < 2; time++) await a.delete('lists', toDo).expect(200);
    await b.patch('tasks', task, { title: 'No' }).expect(409);
    await b.patch('tasks', task, { deleted: false }).expect(409, { message: 'The list was deleted' });
    await b.write('post', 'tasks', { id: randomUUID(), fields: { listId: toDo, title: 'No' } }).expect(409);
    await b.patch('lists', toDo, { deleted: false }, { editedAt: 1 }).expect(200);
    expect((await a.all('task')).map(({ id }) => id)).toEqual([task]);
  });

  it('in a write on many, which skips what it cannot reach', async () => {
    const { a, b, groceries } = await server.couple();
    const hiddenList = await b.create('lists', { kind: 'shopping', name: 'Gifts', shared: false });
    const [milk, eggs] = [
      await a.create('shopping-items', { listId: groceries, name: 'Milk' }),
      await a.create('shopping-items', { listId: groceries, name: 'Eggs' }),
    ];
    const ids = [milk, eggs, randomUUID(), await b.create('shopping-items', { listId: hiddenList, name: 'Ring' })];
    await a.delete('shopping-items', eggs);
    const { body } = await a.write('patch', 'shopping-items', { ids, fields: { bought: true } }).expect(200);
    expect(body.changes).toMatchObject([
      { id: eggs, fields: { deleted: true } },
      { id: milk, fields: { boughtBy: a.id } },
    ]);
    await a.write('patch', 'shopping-items', { ids, fields: { deleted: false } }).expect(200);
    expect(
      (await b.all('shoppingItem'))
        .filter(({ bought }) => !bought)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Eggs', 'Ring']);
  });

  it('and loses its text after 30 days', async () => {
    const { a, b, toDo } = await server.couple();
    const task = await a.create('tasks', { listId: toDo, title: 'Regrettable' });
    await a.create('tasks', { parentTaskId: task, title: 'Regrettable step' });
    const { cursor } = await b.page();
    await a.delete('tasks', task);
    await passDays(server, 29);
    expect(await server.dump()).toContain('Regrettable');
    await passDays(server, 2);
    expect(await server.dump()).not.toContain('Regrettable');
    expect((await b.changes(cursor)).map(({ fields }) => fields)).toEqual([{ deleted: true }, { deleted: true }]);
    await a.patch('tasks', task, { deleted: false }).expect(409);
  });
});

describe('text', () => {
  it.each([
    '🧑‍🍳 Dinner 🍝',
    'قائمة التسوق ‏abc',
    '<b>bold</b>',
    `"it's" \\ '); DROP TABLE records; -- $1 ?`,
    '😀'.repeat(200),
  ])('is stored as typed: %s', async (title) => {
    const { a, b, toDo } = await server.couple();
    expect(await b.see(await a.create('tasks', { listId: toDo, title, note: title }))).toMatchObject({
      title,
      note: title,
    });
  });
});

describe('bad input', () => {
  it.each([
    [{ title: '   ' }, 400, 'Title cannot be blank'],
    [{ title: 'x'.repeat(201) }, 400, 'at most 200 characters'],
    [{ note: 'x'.repeat(2001) }, 400, 'at most 2000 characters'],
    [{ title: 'a\0b' }, 400, 'NUL'],
    [{ title: 7 }, 400, 'title'],
    [{ status: 'maybe' }, 400, 'status'],
    [{ dueAt: 1.5 }, 400, 'dueAt'],
    [{ dueAt: 5, allDay: true }, 400, 'midnight UTC'],
    [{ order: 1e308 }, 400, 'order'],
    [{ colour: 'red' }, 400, '"colour"'],
    [{ doneBy: randomUUID() }, 400, '"doneBy"'],
    [{ listId: 'not-an-id' }, 400, 'listId'],
    [{ listId: randomUUID() }, 404, 'list'],
  ])('%j is refused and changes nothing', async (fields, status, cause) => {
    const { a, toDo, task } = await withTask();
    const { cursor } = await a.page();
    const patched = await a.patch('tasks', task, fields);
    const created = await a.write('post', 'tasks', {
      id: randomUUID(),
      fields: { listId: toDo, title: 'New', ...fields },
    });
    for (const answer of [patched, created]) {
      expect(answer).toMatchObject({
        status,
        body: { message: expect.stringContaining(cause) },
        headers: { 'household-api': '1' },
      });
    }
    expect(await a.changes(cursor)).toEqual([]);
  });

  it('refuses another household’s ids, and ids of the wrong kind', async () => {
    const [{ a, toDo, groceries, task }, other] = [await withTask(), await withTask()];
    const { cursor } = await a.page();
    await a.patch('tasks', other.task, { title: 'Mine' }).expect(404);
    await a.patch('tasks', task, { listId: other.toDo }).expect(404);
    await a.patch('tasks', task, { parentTaskId: other.task }).expect(404);
    await a.patch('tasks', task, { assigneeId: other.a.id }).expect(409);
    await a.patch('tasks', task, { listId: groceries }).expect(400);
    await a.patch('events', task, { title: 'Event' }).expect(404);
    for (const id of [other.task, task, toDo, a.id, a.householdId]) {
      await a.write('post', 'tasks', { id, fields: { listId: toDo, title: 'Mine' } }).expect(409);
    }
    expect(await a.changes(cursor)).toEqual([]);
    expect((await other.a.see(other.task)).title).toBe('Paint');
  });

  it.each(['{"id":', '[]', '"text"', '', `${'['.repeat(30_000)}${']'.repeat(30_000)}`])(
    'refuses a body that is not a write (%#)',
    async (text) => {
      const { a } = await server.couple();
      const { status } = await supertest(server.url)
        .post(`/households/${a.householdId}/tasks`)
        .auth(a.token, { type: 'bearer' })
        .type('json')
        .send(text);
      expect(status).toBe(400);
    },
  );

  it.each(['changes?since=-1', 'changes?since=x', 'changes?limit=0', 'changes?since=1e30', 'tasks/%E0%A4%A'])(
    'refuses GET %s',
    async (path) => {
      const { a } = await server.couple();
      expect((await a.call('get', `/households/${a.householdId}/${path}`)).status).toBe(400);
    },
  );
});
