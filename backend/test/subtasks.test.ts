import { describe, expect, it } from 'vitest';
import { useServer } from './support/use-server.ts';

const server = useServer();

async function withSteps(count = 2) {
  const couple = await server.couple();
  const parent = await couple.a.create('tasks', { listId: couple.toDo, title: 'Move house' });
  const steps: string[] = [];
  while (steps.length < count)
    steps.push(await couple.a.create('tasks', { parentTaskId: parent, title: `Step ${steps.length}` }));
  const tick = (id: string, status = 'done') => couple.a.patch('tasks', id, { status });
  const edit = (id: string, fields: object) => couple.a.patch('tasks', id, fields);
  return { ...couple, parent, steps, tick, edit, status: async (id = parent) => (await couple.b.see(id)).status };
}

describe('a parent', () => {
  it('is done exactly when its subtasks are, by whoever finished last', async () => {
    const { a, b, toDo } = await server.couple();
    const at = (offset: number) => ({ editedAt: 1_700_000_000_000 + offset });
    const parent = await a.create('tasks', { listId: toDo, title: 'Paint' }, at(0));
    const sand = await a.create('tasks', { parentTaskId: parent, title: 'Sand' }, at(1));
    const prime = await a.create('tasks', { parentTaskId: parent, title: 'Prime' }, at(2));
    const line = await a.listen();
    await b.patch('tasks', prime, { status: 'done' }, at(20));
    await a.patch('tasks', sand, { status: 'done' }, at(10));
    await expect
      .poll(() => line.of('change').at(-1))
      .toMatchObject({ id: parent, fields: { status: 'done', doneBy: b.id, doneAt: at(20).editedAt } });
    await b.patch('tasks', sand, { status: 'open' });
    expect(await a.see(parent)).toMatchObject({ status: 'open', doneBy: null, doneAt: null });
  });

  it('accepts a status and changes nothing', async () => {
    const { a, parent, tick } = await withSteps();
    const { cursor } = await a.page();
    expect((await tick(parent).expect(200)).body.changes).toMatchObject([{ fields: { status: 'open' } }]);
    expect(await a.changes(cursor)).toEqual([]);
  });

  it('follows deleting, restoring and moving the last open subtask', async () => {
    const { a, parent, steps, tick, edit, status } = await withSteps();
    await tick(steps[0]);
    await a.delete('tasks', steps[1]);
    expect(await status()).toBe('done');
    await edit(steps[1], { deleted: false });
    expect(await status()).toBe('open');
    await edit(steps[1], { parentTaskId: null });
    expect(await status()).toBe('done');
    await edit(steps[1], { parentTaskId: parent });
    expect(await status()).toBe('open');
  });

  it.each(['open', 'done'])('stays %s when its only subtask goes', async (was) => {
    const { a, steps, tick, status } = await withSteps(1);
    await tick(steps[0], was);
    await a.delete('tasks', steps[0]);
    expect(await status()).toBe(was);
  });

  it('takes its subtasks along to another list, deleted ones too', async () => {
    const { a, toDo, parent, steps, edit } = await withSteps();
    const listId = await a.create('lists', { kind: 'task', name: 'Later' });
    await a.delete('tasks', steps[1]);
    await edit(parent, { listId });
    await edit(steps[0], { listId: toDo }).expect(200);
    await a.create('tasks', { parentTaskId: parent, listId: toDo, title: 'New' });
    await a.delete('lists', toDo);
    await edit(steps[1], { deleted: false }).expect(200);
    expect((await a.all('task')).map((task) => task.listId)).toEqual([listId, listId, listId, listId]);
  });

  it('returns from deletion with the subtasks that went with it, and no others', async () => {
    const { a, b, parent, steps, edit } = await withSteps(3);
    await a.delete('tasks', steps[0]);
    await a.delete('tasks', parent);
    await b.delete('tasks', steps[1]).expect(200);
    await edit(parent, { deleted: false });
    expect((await b.all('task')).map(({ id }) => id)).toEqual([parent, steps[2]]);
  });

  it('holds 200 subtasks', async () => {
    const { a, toDo, parent, edit } = await withSteps(200);
    await expect(a.create('tasks', { parentTaskId: parent, title: 'More' })).rejects.toThrow(
      '409 A task can have at most 200',
    );
    await edit(await a.create('tasks', { listId: toDo, title: 'Loose' }), { parentTaskId: parent }).expect(409);
  });
});

describe('a move', () => {
  it('keeps the note, date and assignee', async () => {
    const { a, b, toDo, steps, edit } = await withSteps();
    const details = { note: 'Fragile', dueAt: 86_400_000, allDay: true, assigneeId: b.id };
    await edit(steps[0], details);
    const other = await a.create('tasks', { listId: toDo, title: 'Other' });
    await edit(steps[0], { parentTaskId: other });
    expect(await a.see(steps[0])).toMatchObject({ ...details, parentTaskId: other });
  });

  it('cannot make a second level or a loop', async () => {
    const { a, toDo, parent, steps, edit } = await withSteps();
    const loose = await a.create('tasks', { listId: toDo, title: 'Loose' });
    const moves = [
      [loose, steps[0]],
      [parent, loose],
      [parent, steps[0]],
      [loose, loose],
      [parent, parent],
    ];
    for (const [id, parentTaskId] of moves) expect((await edit(id, { parentTaskId })).status).toBe(409);
  });
});
