import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { pairUp, signUp, type Client } from '../../backend/test/support/client.ts';
import { spawnServer } from '../../backend/test/support/process.ts';
import { scratchStore } from '../../backend/test/support/storage.ts';
import { Phone } from './phone.ts';

export { expect };

export async function startWebServer() {
  const store = await scratchStore(null);
  const server = await spawnServer({ ...store.env, LOG_LEVEL: 'error' });
  return { ...server, ...store, url: `http://localhost:${server.port}`, apiUrl: server.url };
}

type Account = Awaited<ReturnType<typeof signUp>>;

interface Fixtures {
  /** A phone that has not opened the app yet. The test fails if its page ever throws or calls an outside host. */
  newPhone(account?: Client, options?: BrowserContextOptions): Promise<Phone>;
  phoneOf(account?: Client, options?: BrowserContextOptions): Promise<Phone>;
  /** Ana and Ben's household, through the API. */
  home: Awaited<ReturnType<typeof pairUp<Account>>>;
  ana: Phone;
  ben: Phone;
}

export const test = base.extend<Fixtures, { server: Awaited<ReturnType<typeof startWebServer>> }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, use) => {
      const server = await startWebServer();
      await use(server);
      await server.stop();
      await server.remove();
    },
    { scope: 'worker' },
  ],
  newPhone: async ({ browser, server }, use) => {
    const phones: Phone[] = [];
    await use(
      async (account, options) => phones[phones.push(await Phone.create(browser, server.url, account, options)) - 1],
    );
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ faults }) => faults)).toEqual([]);
  },
  phoneOf: ({ newPhone }, use) => use(async (account, options) => (await newPhone(account, options)).open()),
  home: async ({ server }, use) =>
    use(await pairUp(await signUp(server.apiUrl, 'Ana Lee'), await signUp(server.apiUrl, 'Ben Roy'))),
  ana: async ({ phoneOf, home }, use) => use(await phoneOf(home.a)),
  ben: async ({ phoneOf, home }, use) => use(await phoneOf(home.b)),
});
