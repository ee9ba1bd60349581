// The server here is an emitter: catch-up answers with the household's records, and writes stay pending.
const mockServer = { changes: [] as object[], calls: [] as object[] };
jest.mock('../../src/services/api-client', () => ({
  createApiClient: () => (call: { path: string }) => {
    mockServer.calls.push(call);
    const body = {
      changes: mockServer.changes,
      cursor: mockServer.changes.length,
      more: false,
      now: Date.now(),
      generation: 'g',
      joinedAt: 0,
      head: 0,
      prunedUpTo: 0,
    };
    return call.path.includes('/changes') ? Promise.resolve({ kind: 'ok', body }) : new Promise(() => undefined);
  },
}));
export const server = mockServer;
