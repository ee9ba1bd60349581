import { describe, expect, it } from 'vitest';
import { PushService } from '../src/notifications/push.service.ts';
import { skipAhead, useServer } from './support/use-server.ts';

const server = useServer();

async function listening() {
  const couple = await server.couple();
  const lines = { a: await couple.a.listen(), b: await couple.b.listen() };
  async function heard(who: 'a' | 'b') {
    await lines[who].drain();
    return lines[who].of('notification');
  }
  return { ...couple, lines, heard };
}

describe('the others are told', () => {
  it('of an assigned task or subtask, after its change and once for a retried write', async () => {
    const { a, b, toDo, lines, heard } = await listening();
    const sends: string[] = [];
    const stop = server.app.get(PushService).onReceive((userId) => sends.push(userId));
    const task = await a.create('tasks', { listId: toDo, title: 'Paint' });
    for (let time = 0; time < 2; time++)
      await a.write('patch', `tasks/${task}`, { fields: { assigneeId: b.id } }, 'key');
    await a.patch('tasks', task, { note: 'Blue' });
    const step = await a.create('tasks', { parentTaskId: task, title: 'Sand', assigneeId: b.id });

    expect(await heard('b')).toMatchObject(
      [task, step].map((id) => ({ kind: 'taskAssigned', payload: { id, actorId: a.id } })),
    );
    expect(lines.b.messages.slice(-2).map(({ type }) => type)).toEqual(['change', 'notification']);
    expect([await heard('a'), sends]).toEqual([[], [b.id, b.id]]);
    stop();
  });

  it('once of twenty items in a row, and again after a pause', async () => {
    const { a, groceries, heard } = await listening();
    const add = () => a.create('shopping-items', { listId: groceries, name: 'Milk' });
    for (let count = 0; count < 20; count++) await add();
    expect(await heard('b')).toHaveLength(1);
    skipAhead(61_000);
    await add();
    expect(await heard('b')).toHaveLength(2);
  });

  it('of a claimed and a fulfilled wish', async () => {
    const { a, b, heard } = await listening();
    const wish = await a.create('wishes', { title: 'Tea', points: 5 });
    for (const step of ['claim', 'fulfil']) await b.write('post', `wishes/${wish}/${step}`);
    expect((await heard('a')).map(({ kind }) => kind)).toEqual(['wishClaimed', 'wishFulfilled']);
  });

  it('nothing of a private list', async () => {
    const { a, heard } = await listening();
    await a.create('shopping-items', {
      listId: await a.create('lists', { kind: 'shopping', name: 'Gifts', shared: false }),
      name: 'Ring',
    });
    await a.create('tasks', {
      listId: await a.create('lists', { kind: 'task', name: 'Mine', shared: false }),
      title: 'Wrap',
      assigneeId: a.id,
    });
    expect(await heard('b')).toEqual([]);
  });

  it('in one bounded summary of what a dead socket missed, and only once', async () => {
    const { a, b, toDo } = await server.couple();
    const dead = await b.listen({ autoPong: false });
    for (let count = 0; count < 25; count++)
      await a.create('tasks', { listId: toDo, title: 'Chore', assigneeId: b.id });
    await dead.drain();
    dead.socket.terminate();

    const back = await b.listen();
    await back.drain();
    expect(back.of('notification').map(({ kind, payload }) => [kind, payload.missed.length])).toEqual([
      ['summary', 20],
    ]);
    const again = await b.listen();
    await again.drain();
    expect(again.of('notification')).toEqual([]);
  });
});
