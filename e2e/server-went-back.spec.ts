import { cpSync, rmSync } from 'node:fs';
import { pairUp, signUp } from '../backend/test/support/client.ts';
import { runCommand, spawnServer } from '../backend/test/support/process.ts';
import { expect, startWebServer, test as base } from './support/fixtures.ts';
import { Phone } from './support/phone.ts';

async function ownHousehold() {
  const first = await startWebServer();
  let { stop } = first;
  return {
    ...first,
    ...(await pairUp(await signUp(first.apiUrl, 'Ana Lee'), await signUp(first.apiUrl, 'Ben Roy'))),
    /** Stops the server, does something to its files, and starts it again at the same address. */
    async whileStopped(work: () => unknown) {
      await stop();
      work();
      ({ stop } = await spawnServer({ ...first.env, PORT: first.port, LOG_LEVEL: 'error' }));
    },
    stop: () => stop(),
  };
}

const test = base.extend<{ own: Awaited<ReturnType<typeof ownHousehold>>; phone: Phone }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  own: async ({}, use) => {
    const own = await ownHousehold();
    await use(own);
    await own.stop().then(own.remove);
  },
  phone: async ({ browser, own }, use) => {
    const phone = await Phone.create(browser, own.url, own.a);
    await use(await phone.open());
    await phone.page.context().close();
    expect(phone.faults).toEqual([]);
  },
});

const NOTICING = { timeout: 30_000 };

for (const how of ['restored', 'copied back']) {
  test(`a phone puts back what is newer when an older database is ${how}`, async ({ own, phone }, info) => {
    const { a, b, toDo, env, folder } = own;
    const copy = `${folder}-backups/older`;
    const doomed = await a.create('tasks', { listId: toDo, title: 'Old chore' });
    await expect(phone.checkbox('Old chore')).toBeVisible();
    await own.whileStopped(() =>
      how === 'restored' ? runCommand(env, 'backup', copy) : cpSync(folder, copy, { recursive: true }),
    );
    await b.delete('tasks', doomed);
    await b.create('check-ins', { venueName: 'Bakery', amount: 4.2, currency: 'GBP' });
    await b.create('tasks', { listId: toDo, title: 'Book the van' });
    await expect(phone.checkbox('Book the van')).toBeVisible(NOTICING);

    await own.whileStopped(() => {
      if (how === 'restored') return runCommand(env, 'restore', copy);
      rmSync(folder, { recursive: true });
      return cpSync(copy, folder, { recursive: true });
    });
    await phone.button('The server went back to a backup. This phone has 2 newer changes.').click(NOTICING);
    await expect(phone.role('heading', 'Left for your partner’s phone (1)')).toBeVisible();
    await expect(phone.text(/^Deleted task/)).toBeVisible();
    await phone.page.screenshot({ path: info.outputPath('recovery.png') });
    await phone.tap('Put them back');
    await expect.poll(() => b.all('task')).toMatchObject([{ title: 'Book the van', createdBy: b.id }]);
    expect(await b.all('checkIn')).toEqual([]);
  });
}

test('a phone keeps its copy when the data folder is lost, and carries on once that is restored', async ({
  own,
  phone,
}) => {
  const backup = `${own.folder}-backups/newest`;
  await phone.add('Add a task', 'Sent');
  await phone.settled();
  await own.whileStopped(() => {
    runCommand(own.env, 'backup', backup);
    rmSync(own.folder, { recursive: true });
  });
  await phone.page.reload();
  await expect(phone.button(/^This server has a new database/)).toBeVisible();
  await phone.add('Add a task', 'Unsent');
  expect(await phone.titles('task')).toEqual(['Sent', 'Unsent']);

  await own.whileStopped(() => runCommand(own.env, 'restore', backup));
  await expect(phone.button(/^This server has a new database/)).toBeHidden(NOTICING);
  await expect.poll(async () => (await own.b.all('task')).length).toBe(2);
});

test('on a new database the same email can bring its copy over, and nobody else sees it', async ({
  own,
  phone,
}, info) => {
  await phone.add('Add a task', 'Book the van');
  await phone.settled();
  await own.whileStopped(() => rmSync(own.folder, { recursive: true }));
  await phone.button(/^This server has a new database/).click(NOTICING);
  await phone.page.screenshot({ path: info.outputPath('stranded.png') });

  await phone.signIn('someone.else@example.com', 'Cy');
  await phone.add('Household name', 'Cy’s place');
  await expect(phone.text(/^No tasks yet/)).toBeVisible();
  await phone.tap('Settings');
  await expect(phone.button(/old household/)).toBeHidden();
  await phone.tap('Sign out');
  await phone.choose('Sign out');

  await phone.signIn(own.a.email, 'Ana Lee');
  await phone.add('Household name', 'Our place');
  await phone.tap('This phone has 1 thing from your old household.');
  await phone.tap('Bring them over');
  await phone.tap('Back');
  await expect.poll(() => phone.titles('task')).toEqual(['Book the van']);
  await expect.poll(() => phone.stored()).toContain('wasOffered');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.choose('Sign out');
  await expect.poll(() => phone.stored()).not.toContain(own.household.id);
});
