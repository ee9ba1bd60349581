import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { Database } from '../src/database/database.ts';
import { resetPassword } from '../src/operator/reset-password.ts';
import { SocketServer } from '../src/sync/socket/socket-server.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();

describe('the change feed', () => {
  it('gives the socket and every page size the same rising changes, under concurrent writes', async () => {
    const { a, b, groceries } = await server.couple();
    const [{ cursor }, line] = [await b.page(), await b.listen()];
    await Promise.all(
      Array.from({ length: 60 }, (_, n) =>
        (n % 2 ? a : b).create('shopping-items', { listId: groceries, name: `Item ${n}` }),
      ),
    );

    const changes = await b.changes(cursor);
    const times = changes.map(({ updatedAt }) => updatedAt);
    expect(times).toEqual([...new Set(times)].sort((x, y) => x - y));
    expect(times).toHaveLength(60);
    expect(await b.changes(cursor, 7)).toEqual(changes);
    await expect.poll(() => line.of('change')).toEqual(changes);
  });

  it('sends under 1 KB for an edit', async () => {
    const { a, b, toDo } = await server.couple();
    const line = await b.listen();
    await a.create('tasks', { listId: toDo, title: 'Book the van', assigneeId: a.id, status: 'done' });
    await expect.poll(() => line.of('change')).toHaveLength(1);
    expect(JSON.stringify(line.of('change')).length).toBeLessThan(1000);
  });
});

describe('the socket', () => {
  it('takes a browser’s token as a subprotocol, and answers a ping', async () => {
    const { a } = await server.couple();
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`, ['household.v1', `bearer.${a.token}`]);
    await once(socket, 'open');
    socket.send('{"type":"ping"}');
    expect([socket.protocol, String((await once(socket, 'message'))[0])]).toEqual(['household.v1', '{"type":"pong"}']);
  });

  it('drops a silent peer and keeps one that answers', async () => {
    const { a, b } = await server.couple();
    const [silent, lively] = [await a.listen({ autoPong: false }), await b.listen()];
    for (let beat = 0; beat < 2; beat++) {
      server.app.get(SocketServer).beat();
      await lively.drain();
    }
    expect([await silent.closed, lively.socket.readyState]).toEqual([1006, WebSocket.OPEN]);
  });

  it('closes at the next beat when an operator’s command has ended its session', async () => {
    const { a } = await server.couple();
    const line = await a.listen();
    await resetPassword(server.app.get(Database), `${a.id}@example.com`);
    server.app.get(SocketServer).beat();
    expect(await line.closed).toBe(4401);
  });

  it.each([
    ['not json', 1008],
    ['{"type":"subscribe","householdId":7}', 1008],
    ['x'.repeat(2000), 1009],
  ])('closes on a bad message (%#)', async (text, code) => {
    const line = await (await server.user()).connect();
    line.socket.send(text);
    expect(await line.closed).toBe(code);
  });
});
