import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../../backend/test/support/server.ts';
import { simulate } from './simulation/simulate';
import type { Sabotage } from './simulation/stage';

// SEEDS=1-1000 runs a range, and SEEDS=37 replays one.
const [first, last = first] = (process.env.SEEDS ?? '1-12').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

// Always in memory: the simulation relies on the server having finished when it answers a ping.
const freshServer = () => startTestServer({}, null);

it.each(seeds)('keeps every promise through faults (replay with SEEDS=%i npm run simulate)', async (seed) => {
  const server = await freshServer();
  onTestFinished(server.stop);
  expect((await simulate(server, seed)).length).toBeGreaterThan(0);
});

it('replays a seed exactly', async () => {
  const servers = [await freshServer(), await freshServer()];
  onTestFinished(async () => void (await Promise.all(servers.map(({ stop }) => stop()))));
  expect(await simulate(servers[0], 7)).toEqual(await simulate(servers[1], 7));
});

/** The server then treats a write as release 0.1.0 did. */
const dropBase: Sabotage = (request) => {
  const withoutBase = (name: string, value: unknown) => (name === 'base' ? undefined : value);
  if (request.data) request.data = JSON.stringify(JSON.parse(request.data), withoutBase);
};

it.each([
  ['idempotency keys', /once/, (request) => request.headers.delete('Idempotency-Key')],
  [
    'the private mark',
    /meant to be private/,
    (request) => (request.data = request.data?.replace(',"private":true', '')),
  ],
  ['a base, by losing text', /is lost/, dropBase],
  ['a base, by leaking text', /meant to be private/, dropBase],
] as [string, RegExp, Sabotage][])(
  'fails without %s',
  async (_name, fault, sabotage) => {
    const own = await freshServer();
    onTestFinished(own.stop);
    let failure = '';
    for (let seed = 1; seed <= 200 && !fault.test(failure); seed++) {
      failure = await simulate(own, seed, sabotage).then(String, String);
    }
    expect(failure).toMatch(fault);
  },
  300_000,
);
