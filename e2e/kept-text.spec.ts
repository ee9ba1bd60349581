import { expect, test } from './support/fixtures.ts';

test('the note that loses stays with its task, on both phones, until someone deals with it', async ({
  ana,
  ben,
  home,
}) => {
  await home.a.create('tasks', { listId: home.toDo, title: 'Trip' });
  for (const [note, phone] of Object.entries({ Passports: ana, Tickets: ben })) {
    await phone.tap('Trip');
    await phone.goOffline();
    await phone.field('Note').fill(note);
    await phone.tap('Back');
  }
  for (const phone of [ana, ben]) await phone.goOnline();

  for (const phone of [ana, ben]) await expect(phone.role('img', 'Has another version')).toBeVisible();
  await ana.tap(/Your note crossed with another edit.*“Trip”/);
  await expect(ana.page.getByTestId('kept-text')).toHaveText(/Your version of the note.*Passports/);
  await ben.tap(/^Trip/);
  await expect(ben.page.getByTestId('kept-text')).toHaveText(/Ana Lee’s version of the note.*Passports/);

  await ben.tap('Use it');
  await expect(ana.field('Note')).toHaveValue('Passports');
  await ben.tap('Undo');
  await ben.tap('Dismiss');
  await expect(ana.page.getByTestId('kept-text')).toBeHidden();
  await ben.tap('Undo');
  await ben.settled();
  await ana.tap('Keep both');
  await expect(ben.field('Note')).toHaveValue('Tickets\n\nPassports');
  await expect(ana.button(/crossed with/)).toBeHidden();
});

test('every kind of record shows a kept text on the screen that its author is sent to', async ({ ana, home }) => {
  const records: [string, object, object][] = [
    ['lists', { kind: 'task', name: 'Won' }, { name: 'Lost' }],
    ['shopping-items', { listId: home.groceries, name: 'Won' }, { name: 'Lost' }],
    ['check-ins', { amount: 1, currency: 'EUR', venueName: 'Won' }, { venueName: 'Lost' }],
    ['wishes', { title: 'Won', points: 1 }, { title: 'Lost' }],
    ['events', { title: 'Won', date: '2027-06-10' }, { title: 'Lost' }],
  ];
  for (const [collection, fields, loser] of records) {
    const id = await home.a.create(collection, fields);
    await home.a.patch(collection, id, loser, { editedAt: Date.now() - 60_000, base: { phone: 'tablet', cursor: 0 } });
    await ana.tap(/crossed with another edit.*“Won”/);
    await ana.tap('Use it');
    await expect.poll(() => home.b.see(id)).toMatchObject({ ...loser, keptTexts: [] });
    await ana.tap('Back');
  }
});
