import { afterAll, afterEach, beforeAll, vi } from 'vitest';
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
