import { expect, test as base } from './support/fixtures.ts';
import { kill } from './support/forms.ts';

const test = base.extend<{ gifts: string; job: { parent: string; step: string } }>({
  /** Ana is halfway through an item in her private list. */
  gifts: async ({ ana, home }, use) => {
    const id = await home.a.create('lists', { kind: 'shopping', name: 'Gifts', shared: false });
    await ana.tab('Shopping');
    await ana.role('radio', /Gifts/).click();
    await ana.field('Add an item').fill('Watch for Ben');
    await use(id);
  },
  /** Ana is halfway through a new step, on the Tasks tab. */
  job: async ({ ana, home }, use) => {
    const parent = await home.a.create('tasks', { listId: home.toDo, title: 'Move house' });
    const step = await home.a.create('tasks', { parentTaskId: parent, title: 'Pack' });
    await ana.page.clock.install();
    await ana.tap(/^Subtasks of/);
    await ana.field('Add a subtask').fill('Book the');
    await use({ parent, step });
  },
});

test('a list that is shared again takes neither the tab nor the text, across a kill too', async ({ ana, home }) => {
  const gifts = await home.a.create('lists', { kind: 'shopping', name: 'Gifts', shared: false, order: -1 });
  const party = await home.b.create('lists', { kind: 'shopping', name: 'Party', order: -2 });
  await ana.tab('Shopping');
  await ana.role('radio', 'Party').click();
  await home.b.patch('lists', party, { shared: false });
  await expect(ana.role('radio', /Gifts/)).toBeChecked();
  await ana.field('Add an item').fill('Watch for Ben');
  await home.b.patch('lists', party, { shared: true });
  await expect(ana.role('radio', 'Party')).not.toBeChecked();

  await kill(ana);
  await ana.tab('Shopping');
  await expect(ana.role('radio', 'Party')).not.toBeChecked();
  await ana.field('Add an item').press('Enter');
  await expect.poll(() => home.a.all('shoppingItem')).toMatchObject([{ name: 'Watch for Ben', listId: gifts }]);
  await expect(ana.role('radio', /Gifts/)).toBeChecked();
  expect(await home.b.all('shoppingItem')).toEqual([]);
});

test('her own pick of another list takes the text along', async ({ ana, home, gifts: _gifts }) => {
  await ana.role('radio', 'Groceries').click();
  await ana.tap('Add');
  await expect
    .poll(() => home.b.all('shoppingItem'))
    .toMatchObject([{ name: 'Watch for Ben', listId: home.groceries }]);
});

test('when the list has gone she is told, and the text waits for her choice', async ({ ana, home, gifts }) => {
  await home.a.delete('lists', gifts);
  await expect(ana.role('radio', /Gifts/)).toBeHidden();
  await ana.page.keyboard.press('Enter');
  await kill(ana);
  await ana.tab('Shopping');
  await expect(ana.page.getByRole('alert')).toContainText('The list you were adding to was deleted');
  await ana.tap('Add');
  await expect(ana.field('Add an item')).toHaveValue('Watch for Ben');
  expect(await home.a.all('shoppingItem')).toEqual([]);

  await ana.tap('Add to “Groceries” (shared)');
  await expect.poll(() => home.b.all('shoppingItem')).toMatchObject([{ name: 'Watch for Ben' }]);
});

test('with no list left the text stays, and goes to its own list when that returns', async ({ ana, home, gifts }) => {
  for (const id of [gifts, home.groceries]) await home.a.delete('lists', id);
  await expect(ana.text('No shopping list')).toBeVisible();
  await expect(ana.field('Add an item')).toHaveValue('Watch for Ben');
  for (const id of [home.groceries, gifts]) await home.a.patch('lists', id, { deleted: false });
  await expect(ana.role('radio', /Gifts/)).toBeChecked();
  await ana.page.keyboard.press('Enter');
  await expect.poll(() => home.a.all('shoppingItem')).toMatchObject([{ listId: gifts }]);
});

test('text begun in private waits when its list becomes shared', async ({ ana, home, gifts }) => {
  await home.a.patch('lists', gifts, { shared: true });
  await expect(ana.page.getByRole('alert')).toHaveText('You typed this in private, and “Gifts” is shared now.');
  await ana.page.keyboard.press('Enter');
  await expect(ana.field('Add an item')).toHaveValue('Watch for Ben');
  expect(await home.b.all('shoppingItem')).toEqual([]);
  await ana.tap('Add to “Gifts” (shared)');
  await expect.poll(() => home.b.all('shoppingItem')).toHaveLength(1);
});

test('so does text that was begun in a shared list and went on while it was private', async ({ ana, home }) => {
  const party = await home.a.create('lists', { kind: 'task', name: 'Party' });
  await ana.role('radio', 'Party').click();
  await ana.field('Add a task').fill('Cake');
  await home.a.patch('lists', party, { shared: false });
  await expect(ana.role('radio', 'Private Party')).toBeVisible();
  await ana.page.keyboard.type(' for Ben');
  await home.a.patch('lists', party, { shared: true });
  await expect(ana.page.getByRole('alert')).toHaveText('You typed this in private, and “Party” is shared now.');
});

test('half a step is kept when the partner deletes the task', async ({ ana, home, job }) => {
  await home.b.delete('tasks', job.parent);
  await expect(ana.button(/not saved.*parent task.*Book the/)).toBeVisible();
});

test('deleting the task herself reports nothing unsaved, and Undo brings half a step back', async ({
  ana,
  job: _job,
}) => {
  await ana.tap('Move or delete Move house');
  await ana.choose('Delete');
  await ana.choose('Delete');
  await expect(ana.checkbox('Move house')).toBeHidden();
  await expect(ana.text(/not saved/i)).toBeHidden();
  await ana.tap('Undo');
  await expect(ana.field('Add a subtask')).toHaveValue('Book the');
});

test('half a step is kept when the partner nests the task', async ({ ana, home, job }) => {
  await home.b.delete('tasks', job.step);
  await expect(ana.checkbox('Pack')).toBeHidden();
  await ana.page.keyboard.type(' van');
  const parentTaskId = await home.b.create('tasks', { listId: home.toDo, title: 'This year' });
  await home.b.patch('tasks', job.parent, { parentTaskId });
  await expect(ana.button(/not saved.*A subtask cannot have subtasks.*Book the van/)).toBeVisible();
});

test('a parent that the partner completes stays open while she types, and retypes', async ({ ana, home, job }) => {
  await home.b.patch('tasks', job.step, { status: 'done' });
  await expect(ana.text('This task is done. Adding a subtask reopens it.')).toBeVisible();
  await ana.page.clock.runFor(5000);
  await ana.field('Add a subtask').fill('');
  await ana.page.keyboard.type('Hire a van\n');
  await expect(ana.button('Subtasks of Move house, 1 of 2 done')).toBeVisible();
  await expect(ana.field('Add a subtask')).toBeFocused();
  await expect.poll(() => home.b.see(job.parent)).toMatchObject({ status: 'open' });
});

test('it joins the done tasks once she has emptied the field and left it', async ({ ana, home, job }) => {
  await home.b.patch('tasks', job.step, { status: 'done' });
  await expect(ana.checkbox('Move house')).toBeChecked();
  await ana.field('Add a subtask').fill('');
  await ana.field('Add a task').click();
  await expect(ana.checkbox('Move house')).toBeHidden();
});
