import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../../backend/test/support/server.ts';
import { simulate } from './simulation/simulate';

// SEEDS=1-1000 runs a range, and SEEDS=37 replays one.
const [first, last = first] = (process.env.SEEDS ?? '1-12').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

// Always in memory: the simulation relies on the server having finished when it answers a ping.
const freshServer = () => startTestServer({}, null);
const server = await freshServer();
afterAll(server.stop);

it.each(seeds)('keeps every promise through faults (replay with SEEDS=%i npm run simulate)', async (seed) => {
  const phones = await simulate(server, seed);
  expect(phones.flatMap(({ writes }) => writes).length).toBeGreaterThan(10);
});

it('replays a seed exactly', async () => {
  const servers = [await freshServer(), await freshServer()];
  onTestFinished(async () => void (await Promise.all(servers.map(({ stop }) => stop()))));
  expect(await simulate(servers[0], 7)).toEqual(await simulate(servers[1], 7));
});

it.each([
  ['idempotency keys', /once/, (request) => request.headers.delete('Idempotency-Key')],
  ['the private mark', /typed in private/, (request) => (request.data = request.data?.replace(',"private":true', ''))],
] as [string, RegExp, Parameters<typeof simulate>[2]][])('fails without %s', async (_name, fault, sabotage) => {
  const own = await freshServer();
  onTestFinished(own.stop);
  const run = async () => {
    for (let seed = 1; seed <= 200; seed++) await simulate(own, seed, sabotage);
  };
  await expect(run()).rejects.toThrow(fault);
});
