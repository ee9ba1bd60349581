import { DAY_MS } from '@couples/domain';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { Housekeeping } from '../../src/sync/housekeeping.ts';
import { startTestServer, type TestServer } from './server.ts';

/** One server for the file's tests. */
export function useServer(env: Record<string, string> = {}) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(env)));
  afterEach(() => void vi.useRealTimers());
  afterAll(() => server.stop());
  return server;
}

export function skipAhead(ms: number) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms, shouldAdvanceTime: true });
}

/** Lets days go by as they do for a server that is running. */
export async function passDays(server: TestServer, days: number) {
  await server.app.get(Housekeeping).tidy();
  for (let day = 0; day < days; day++) {
    skipAhead(DAY_MS);
    await server.app.get(Housekeeping).tidy();
  }
}
