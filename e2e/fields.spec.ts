import { expect, test as base } from './support/fixtures.ts';
import { kill, leaveApp } from './support/forms.ts';

/** Ana has the item's details open, on a clock that the test can move. */
const test = base.extend<{ item: string }>({
  item: async ({ ana, home }, use) => {
    const id = await home.a.create('shopping-items', { listId: home.groceries, name: 'Zucchini', couponSaving: 12.5 });
    await ana.page.clock.install();
    await ana.tab('Shopping');
    await ana.tap('Details of Zucchini');
    await use(id);
  },
});

test('a field that has the cursor but no unsaved typing follows the record', async ({ ana, home, item }) => {
  await ana.field('Note').pressSequentially('Small ones');
  await expect.poll(async () => (await home.b.see(item)).note).toBe('Small ones');
  await home.b.patch('shopping-items', item, { note: 'Small ones\nOrganic' });
  await expect(ana.field('Note')).toHaveValue('Small ones\nOrganic');
  await ana.page.keyboard.type(', please');
  await expect.poll(async () => (await home.b.see(item)).note).toBe('Small ones\nOrganic, please');
  expect((await home.b.see(item)).keptTexts).toEqual([]);

  await ana.field('Name').press('s');
  await ana.page.keyboard.press('Backspace');
  await home.b.patch('shopping-items', item, { name: 'Courgette' });
  await expect(ana.field('Name')).toHaveValue('Courgette');
});

test('a step being renamed follows the record, and its draft survives a kill', async ({ ana, home }) => {
  const parentTaskId = await home.a.create('tasks', { listId: home.toDo, title: 'Move' });
  const step = await home.a.create('tasks', { parentTaskId, title: 'Pack' });
  await ana.tap('Move');
  await ana.tap('Rename Pack');
  await home.b.patch('tasks', step, { title: 'Pack books' });
  await expect(ana.field('Subtask title')).toHaveValue('Pack books');
  await ana.page.keyboard.type(' first');
  await kill(ana);
  await ana.tap('Move');
  await expect(ana.field('Subtask title')).toHaveValue('Pack books first');
  await ana.field('Subtask title').press('Enter');
  await expect(ana.button('Rename Pack books first')).toBeVisible();
});

test('a pause saves no half of a line, and the old value stays', async ({ ana, home, item }) => {
  for (const [field, ...stages] of [
    ['Name', 'Zuc', ''],
    ['Saving', '1', '0'],
  ]) {
    for (const text of stages) {
      await ana.field(field).fill(text);
      await ana.page.clock.runFor(5000);
    }
    await ana.tap('Back');
    await expect(ana.toast).toContainText(`Not saved: ${field}`);
    await ana.tap('Details of Zucchini');
  }
  await expect(ana.field('Name')).toHaveValue('Zucchini');
  await ana.tap('Revert');
  await expect(ana.field('Saving')).toHaveValue('12.50');
  expect(await home.b.see(item)).toMatchObject({ name: 'Zucchini', couponSaving: 12.5 });
});

test('a line saves on Return, and on leaving the field, the screen or the app', async ({ ana, home, item }) => {
  const ways = {
    return: () => ana.page.keyboard.press('Enter'),
    field: () => ana.field('Note').click(),
    app: () => leaveApp(ana),
    screen: () => ana.button('Back').dispatchEvent('click'),
  };
  for (const [quantity, leave] of Object.entries(ways)) {
    await ana.field('Quantity').fill(quantity);
    await leave();
    await expect.poll(() => home.b.see(item)).toMatchObject({ quantity });
  }
});

test('until then it is a draft that survives a kill', async ({ ana, home, item }) => {
  await ana.field('Name').fill('Zuc');
  await kill(ana);
  await ana.tab('Shopping');
  await ana.tap('Details of Zucchini');
  await expect(ana.field('Name')).toHaveValue('Zuc');
  expect((await home.b.see(item)).name).toBe('Zucchini');
});

test('a draft that was left gives way to the partner’s value, and can be put back', async ({ ana, home, item }) => {
  await ana.field('Saving').fill('1,2,3');
  await ana.tap('Back');
  await home.b.patch('shopping-items', item, { couponSaving: 4 });
  await expect(ana.rows('item')).toContainText('£4.00');
  await ana.tap('Details of Zucchini');
  await expect(ana.field('Saving')).toHaveValue('4.00');
  await expect(ana.text('1,2,3')).toBeVisible();

  await ana.tap('Put it back');
  await expect(ana.field('Saving')).toHaveValue('1,2,3');
  await expect(ana.field('Saving')).toBeFocused();
  await ana.field('Saving').fill('1,23');
  await ana.page.keyboard.press('Enter');
  await expect.poll(() => home.b.see(item)).toMatchObject({ couponSaving: 1.23 });
  await expect(ana.button('Put it back')).toBeHidden();
});

test('a draft from before a kill never overwrites what the partner wrote since', async ({ ana, home, item }) => {
  await ana.field('Name').fill('Zuc');
  await kill(ana);
  await home.b.patch('shopping-items', item, { name: 'Courgette' });
  await ana.tab('Shopping');
  await ana.tap('Details of Courgette');
  await ana.tap('Back');
  await ana.tap('Details of Courgette');
  await ana.tap('Discard');
  await expect(ana.text('Zuc')).toBeHidden();
  expect((await home.b.see(item)).name).toBe('Courgette');
});

test('unsaved typing keeps its text and cursor, and says what the partner wrote', async ({ ana, home, item }) => {
  await ana.field('Quantity').pressSequentially('2 kg');
  await ana.page.keyboard.press('Home');
  await home.b.patch('shopping-items', item, { quantity: 'three' });
  await expect(ana.text('Changed while you were editing, to “three”')).toBeVisible();
  await ana.page.keyboard.type('1-');
  await expect(ana.field('Quantity')).toHaveValue('1-2 kg');
  await ana.page.keyboard.press('Enter');
  await expect.poll(() => home.b.see(item)).toMatchObject({ quantity: '1-2 kg', keptTexts: [{ value: 'three' }] });
});

test('deleting with an invalid field offers Undo, which brings the typing back too', async ({ ana, home, item }) => {
  await ana.field('Quantity').fill('far '.repeat(9));
  await ana.tap('Delete item');
  await expect.poll(() => home.b.all('shoppingItem')).toEqual([]);
  await expect(ana.text(/not saved/i)).toBeHidden();
  await ana.tap('Undo');
  await ana.tap('Details of Zucchini');
  await expect(ana.field('Quantity')).toHaveValue('far '.repeat(9));
  await expect.poll(() => home.b.see(item)).toMatchObject({ quantity: '' });
});

test('a zero-width name is blank, and a pasted line break is a space', async ({ ana, home, item }) => {
  await ana.field('Name').fill('\u200b');
  await expect(ana.text('Name cannot be blank')).toBeVisible();
  await ana.field('Name').fill('Green\nzucchini');
  await expect(ana.field('Name')).toHaveValue('Green zucchini');
  await ana.tap('Back');
  await expect.poll(() => home.b.see(item)).toMatchObject({ name: 'Green zucchini' });
  await ana.add('Add an item', '\u200b');
  await expect(ana.text('Name cannot be blank')).toBeVisible();
  await expect(ana.rows('item')).toHaveCount(1);
});

test('of a record that went private, the phone keeps only what its user typed', async ({ ana, home }) => {
  const listId = await home.b.create('lists', { kind: 'task', name: 'Surprise' });
  await home.b.create('tasks', { listId, title: 'Book Venice' });
  await ana.tap('Book Venice');
  await ana.field('Add a subtask').fill('My own step');
  await ana.field('Title').fill('Half a title');
  await home.b.patch('lists', listId, { shared: false });

  await expect(ana.text('This task is gone')).toBeVisible();
  await ana.tap(/not saved/);
  for (const text of [/Half a title/, /My own step/]) await expect(ana.text(text).first()).toBeVisible();
  await expect.poll(() => ana.stored()).not.toMatch(/Venice|Surprise/);
});

test('the drafts that release 0.1.0 stored open whole', async ({ newPhone, home }) => {
  const secret = await home.a.create('lists', { kind: 'task', name: 'Secret', shared: false });
  const task = await home.a.create('tasks', { listId: home.toDo, title: 'Move' });
  const item = await home.a.create('shopping-items', { listId: home.groceries, name: 'Tea' });
  const long = 'long '.repeat(401);
  const drafts = {
    task: 'Buy a ring',
    shopping: 'Oat mi',
    displayName: 'Annie',
    [`${task}/subtask`]: 'Pack the',
    [`${task}/note`]: long,
    [`${item}/note`]: long,
    [`${item}/couponSaving`]: '1,2,3',
  };
  const state = {
    userId: home.a.id,
    expandedTaskIds: [],
    showsDone: false,
    chosenLists: { task: secret },
    muted: [],
    drafts,
  };
  const ana = await newPhone(home.a);
  await ana.page.addInitScript(
    (stored) => localStorage.setItem('v1/preferences', stored),
    JSON.stringify({ state, version: 0 }),
  );
  await ana.open();

  await expect(ana.role('radio', /Secret/)).toBeChecked();
  await ana.field('Add a task').press('Enter');
  await expect
    .poll(() => home.a.all('task'))
    .toContainEqual(expect.objectContaining({ title: 'Buy a ring', listId: secret }));
  await ana.tap('Move');
  await expect(ana.field('Note')).toHaveValue(long);
  await expect(ana.field('Add a subtask')).toHaveValue('Pack the');
  await ana.tap('Back');
  await ana.tab('Shopping');
  await expect(ana.field('Add an item')).toHaveValue('Oat mi');
  await ana.tap('Details of Tea');
  await expect(ana.field('Saving')).toHaveValue('1,2,3');
  await expect(ana.field('Note')).toHaveValue(long);
  await ana.field('Note').fill('Shorter');
  await expect.poll(() => home.b.see(item)).toMatchObject({ note: 'Shorter' });
  await ana.tap('Back');
  await ana.tap('Settings');
  await expect(ana.field('Display name')).toHaveValue('Annie');
});
