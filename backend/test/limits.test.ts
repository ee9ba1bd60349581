import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { RateLimits } from '../src/http/rate-limits.ts';
import { LiveFeed } from '../src/sync/socket/live-feed.ts';
import { submitSignInPage } from './support/client.ts';
import { startTestServer } from './support/server.ts';
import { skipAhead, useServer } from './support/use-server.ts';

const server = useServer({ RATE_LIMITS: 'on' });

describe('sizes', () => {
  it('refuses a large body and too many ids', async () => {
    const { a, toDo } = await server.couple();
    await a
      .patch('lists', toDo, { name: 'x'.repeat(70_000) })
      .expect(413, { message: 'A request can be at most 64 KB, and a batch 1024 KB' });
    const tick = (count: number) =>
      a.write('patch', 'tasks', { ids: Array.from({ length: count }, () => randomUUID()), fields: { status: 'done' } });
    await tick(500).expect(200);
    expect((await tick(501)).body.message).toContain('at most 500');
  });

  it('holds 200 lists, also against an Undo', async () => {
    const { a, toDo } = await server.couple();
    await a.delete('lists', toDo);
    for (let count = 1; count < 200; count++) await a.create('lists', { kind: 'task', name: `List ${count}` });
    await expect(a.create('lists', { kind: 'task', name: 'One more' })).rejects.toThrow(
      '409 A household can have at most 200 lists',
    );
    await a.patch('lists', toDo, { deleted: false }).expect(409);
  });

  it('holds 20 sockets a person', async () => {
    const a = await server.user();
    const attempts = await Promise.allSettled(Array.from({ length: 23 }, () => a.connect()));
    expect(attempts.filter(({ status }) => status === 'fulfilled')).toHaveLength(20);
    await expect(a.connect()).rejects.toThrow('429');
  });

  it('drops a socket that stops reading', async () => {
    const { a, b, toDo } = await server.couple();
    const ids = [];
    for (let count = 0; count < 100; count++) ids.push(await a.create('tasks', { listId: toDo, title: 'Task' }));
    const line = await b.listen();
    line.socket.pause();
    const isConnected = () => server.app.get(LiveFeed).peers.get(b.id).length > 0;
    for (let round = 0; round < 60 && isConnected(); round++) {
      await a.write('patch', 'tasks', { ids, fields: { note: `${round}${'😀'.repeat(1990)}` } }).expect(200);
    }
    expect(isConnected()).toBe(false);
    line.socket.terminate();
  });
});

describe('rates', () => {
  it('let 1,000 queued writes through, and refuse a flood until it has passed', async () => {
    const { a, b, groceries } = await server.couple();
    for (let count = 0; count < 1000; count++)
      await a.create('shopping-items', { listId: groceries, name: `Item ${count}` });
    expect(await b.all('shoppingItem')).toHaveLength(1000);

    await Promise.allSettled(
      Array.from({ length: 3000 }, () => server.app.get(RateLimits).spend('requestsPerUser', a.id)),
    );
    await a.call('get', '/me').expect(429).expect('Retry-After', /^\d+$/);
    await b.call('get', '/me').expect(200);
    skipAhead(61_000);
    await a.call('get', '/me').expect(200);
  });

  it('limit password attempts and code guesses', async () => {
    const guesser = await server.user();
    const guess = () => submitSignInPage(server.url, { intent: 'signin', email: 'a@example.com', password: 'guess' });
    for (let attempt = 0; attempt < 10; attempt++) {
      await guess().expect(401);
      expect((await guesser.join('AAAAAA')).status).toBe(404);
    }
    expect((await guess().expect(429)).text).toContain('Too many sign-in attempts');
    expect((await guesser.join('AAAAAA')).status).toBe(429);
  });

  it.each([
    ['0', 429],
    ['1', 200],
  ])('with %s trusted proxies, answer another forwarded address with %i', async (TRUSTED_PROXIES, status) => {
    const own = await startTestServer({ RATE_LIMITS: 'on', TRUSTED_PROXIES });
    onTestFinished(own.stop);
    const from = (address: string) => supertest(own.url).get('/health').set('X-Forwarded-For', address);
    for (let count = 0; count < 600; count++) await from('127.0.0.2');
    await from('127.0.0.3, 127.0.0.2').expect(429);
    expect((await from('127.0.0.3')).status).toBe(status);
  });
});
