import { expect, test } from './support/fixtures.ts';

test('Clear bought leaves what the partner put back, and its Undo leaves what the partner cleared', async ({
  ana,
  ben,
  home,
}) => {
  for (const name of ['Tea', 'Milk'])
    await home.a.create('shopping-items', { listId: home.groceries, name, bought: true });
  for (const phone of [ana, ben]) await phone.tab('Shopping');
  await expect(ana.rows('item')).toHaveCount(2);
  await ana.goOffline();
  await ana.tap('Clear bought');
  await ben.checkbox('Tea').click();
  await ben.settled();
  await ana.goOnline();
  for (const phone of [ana, ben]) await expect(phone.rows('item')).toHaveText([/Tea/]);

  await ben.checkbox('Tea').click();
  await expect(ana.checkbox('Tea')).toBeChecked();
  await ana.goOffline();
  for (const phone of [ana, ben]) await phone.tap('Clear bought');
  await ana.tap('Undo');
  await ana.goOnline();
  for (const phone of [ana, ben]) await expect(phone.text('Nothing to buy')).toBeVisible();
  await expect(ana.button(/not saved/)).toBeHidden();
});

test('Delete from a menu left open keeps the partner’s new step, and offers Delete anyway', async ({
  ana,
  ben,
  home,
}) => {
  const task = await home.a.create('tasks', { listId: home.toDo, title: 'Trip' });
  await ana.tap('Move or delete Trip');
  await home.b.create('tasks', { parentTaskId: task, title: 'Tickets' });
  await expect(ana.text('0/1')).toBeVisible();
  await ana.choose('Delete');
  await expect(ana.dialog).toContainText('Ben Roy added to this task meanwhile, so it was kept');
  await expect(ben.checkbox('Trip')).toBeVisible();
  await ana.choose('Delete anyway');
  await expect(ben.rows('task')).toHaveCount(0);
});

test('a list deleted offline stays when the partner has added to it', async ({ ana, ben }) => {
  await ana.tap('Lists');
  await ana.tap(/^To do/);
  await ana.goOffline();
  await ana.tap('Delete list');
  await ana.choose('Delete list');
  await ben.add('Add a task', 'Bins');
  await ben.settled();
  await expect(ana.button('Undo')).toBeHidden();
  await ana.goOnline();
  await ana.tap(/1 edit not saved/);
  await expect(ana.text('Not saved: Ben Roy added to this list meanwhile, so it was kept')).toBeVisible();
  await ana.tap('Delete anyway');
  await ana.choose('Delete anyway');
  await expect(ben.text('No task list')).toBeVisible();
});

test('a reorder made offline leaves a task in the list that the partner moved it to', async ({ ana, ben, home }) => {
  await home.a.create('lists', { kind: 'task', name: 'Later' });
  for (const title of ['One', 'Two']) await home.a.create('tasks', { listId: home.toDo, title });
  await expect(ana.rows('task')).toHaveCount(2);
  await ana.goOffline();
  await ben.tap('Move or delete Two');
  await ben.choose('Move to another list');
  await ben.choose('Later');
  await ana.tap('Move or delete Two');
  await ana.choose('Move up');
  await ana.goOnline();
  for (const phone of [ana, ben]) await expect(phone.role('heading', 'Later (1)')).toBeVisible();
});

test('Undo of a stray tick keeps the partner’s, and Undo of Uncheck all keeps their credit', async ({
  ana,
  ben,
  home,
}) => {
  const parentTaskId = await home.a.create('tasks', { listId: home.toDo, title: 'Job' });
  for (const n of [1, 2, 3, 4, 5]) {
    await home.b.create('tasks', { parentTaskId, title: `Step ${n}`, status: n < 3 ? 'done' : 'open' });
  }
  for (const phone of [ana, ben]) {
    await phone.tap('Job');
    await expect(phone.text('2/5')).toBeVisible();
    await phone.goOffline();
  }
  await ben.checkbox('Step 3').click();
  await ana.checkbox('Done').click();
  await ana.tap('Undo');
  for (const phone of [ben, ana]) await phone.goOnline();
  for (const phone of [ana, ben]) await expect(phone.text('3/5')).toBeVisible();

  const credits = async () => (await home.a.all('task')).map(({ id, doneBy, doneAt }) => [id, doneBy, doneAt]).sort();
  const before = await credits();
  await ana.tap('Uncheck all');
  await expect(ben.text('0/5')).toBeVisible();
  await ana.tap('Undo');
  await expect.poll(credits).toEqual(before);
});

test('a claim made offline is refused when the points have changed', async ({ ben, home }) => {
  const wish = await home.a.create('wishes', { title: 'Massage', points: 50 });
  await ben.tab('Wishes');
  await ben.text("Partner's wishes").click();
  await ben.tap(/^Massage/);
  await ben.goOffline();
  await ben.tap('Claim this wish');
  await home.a.patch('wishes', wish, { points: 1 });
  await ben.goOnline();
  await expect(ben.button(/its points have changed to 1/)).toBeVisible();
  await expect(ben.button('Claim this wish')).toBeVisible();
});

test('two lists pasted offline each stay together', async ({ ana, ben }) => {
  for (const [name, phone] of Object.entries({ a: ana, b: ben })) {
    await expect(phone.field('Add a task')).toBeVisible();
    await phone.goOffline();
    await phone.field('Add a task').fill(`${name}1\n${name}2\n${name}3`);
  }
  for (const phone of [ana, ben]) await phone.goOnline();
  await expect.poll(async () => (await ana.titles('task')).join()).toMatch(/^(a1,a2,a3,b1,b2,b3|b1,b2,b3,a1,a2,a3)$/);
});
