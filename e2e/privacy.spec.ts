import { expect, test } from './support/fixtures.ts';
import type { Phone } from './support/phone.ts';

async function switchSharing(phone: Phone, action: 'Make private' | 'Share list') {
  await phone.role('switch', /^Shared with/).click();
  await phone.choose(action);
}

test('Move up on a second phone does not share a task that went private', async ({ ana, phoneOf, home }) => {
  await home.a.create('lists', { kind: 'task', name: 'Mine', shared: false });
  for (const title of ['First', 'Party']) await home.a.create('tasks', { listId: home.toDo, title });
  const [tablet, bensLine] = [await phoneOf(home.a), await home.b.listen()];
  await expect(tablet.rows('task')).toHaveCount(2);
  await tablet.goOffline();

  await ana.tap('Party');
  await ana.tap(/^List/);
  await ana.choose('Mine');
  await ana.choose('Move');
  await ana.field('Note').fill('A kitten');
  await ana.tap('Back');
  await ana.settled();
  await tablet.tap('Move or delete Party');
  await tablet.choose('Move up');
  await tablet.goOnline();

  await expect(tablet.role('heading', /^Mine \(1\)/)).toBeVisible();
  await bensLine.drain();
  expect(JSON.stringify([bensLine.messages, await home.b.changes()])).not.toMatch(/Party|kitten/);
});

test('a list made private offline, or shared by mistake, reaches nobody', async ({ ana, home }) => {
  const bensLine = await home.b.listen();
  await ana.tab('Shopping');
  await expect(ana.field('Add an item')).toBeVisible();
  await ana.goOffline();
  await ana.tap('Lists');
  await ana.tap('New list');
  await ana.field('List name').fill('Gifts');
  await ana.tap('Create list');
  await ana.tap('Back');
  await ana.add('Add an item', 'Watch');
  await ana.tap('Lists');
  await ana.tap(/^Gifts/);
  await switchSharing(ana, 'Make private');
  await expect(ana.text('It will be private once sent')).toBeVisible();
  await ana.goOnline();
  await expect(ana.text('Only you can see it')).toBeVisible();
  await expect.poll(() => home.a.all('shoppingItem')).toMatchObject([{ name: 'Watch' }]);

  await ana.goOffline();
  await switchSharing(ana, 'Share list');
  await switchSharing(ana, 'Make private');
  await ana.goOnline();
  await expect(ana.text('Only you can see it')).toBeVisible();
  await bensLine.drain();
  expect(bensLine.messages).toEqual([{ type: 'subscribed' }]);
});
