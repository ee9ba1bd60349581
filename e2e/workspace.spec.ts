import { expect, test } from './support/fixtures.ts';
import { centreOf, Phone } from './support/phone.ts';

test('a refused sign-in says so', async ({ phoneOf, home }) => {
  const phone = await phoneOf();
  await phone.page.route('**/auth/session', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), code: 'wrong' } }),
  );
  await phone.signIn(home.a.email);
  await expect(phone.text('Sign-in failed, try again')).toBeVisible();
  await phone.page.unrouteAll();
  await phone.signIn(home.a.email);
  await expect(phone.role('heading', 'Our place')).toBeVisible();
});

test('offline edits survive a reload and arrive once', async ({ ana, ben, home }) => {
  await ana.add('Add a task', 'Cached');
  await expect.poll(() => ana.stored()).toMatch(/cache\/\d+":"[^}]*Cached/);
  const restore = await ana.cutServer();
  await ana.page.reload();
  await ana.add('Add a task', 'Typed offline');
  await ana.field('Add a task').fill('Half a thou');
  await ana.page.reload();

  await expect.poll(() => ana.titles('task')).toEqual(['Cached', 'Typed offline']);
  await expect(ana.field('Add a task')).toHaveValue('Half a thou');
  await ana.tap('Cannot reach the server · 1 edit waiting');
  restore();
  await ana.page
    .getByRole('button', { name: /^(Try now|Back)$/ })
    .last()
    .click();
  await expect.poll(() => ben.titles('task')).toEqual(['Cached', 'Typed offline']);
  expect(await home.b.all('task')).toHaveLength(2);
});

test('two tabs of one user edit offline, and neither loses the other’s writes', async ({ ana, ben, server }) => {
  const tab = await new Phone(await ana.page.context().newPage(), server.url).open();
  for (const each of [ana, tab]) await expect(each.field('Add a task')).toBeVisible();
  await ana.setOffline(true);
  await ana.add('Add a task', 'From one');
  await tab.add('Add a task', 'From two');
  await tab.page.close();
  await ana.setOffline(false);
  await expect.poll(() => ben.titles('task')).toEqual(['From one', 'From two']);
});

test('text is shown as typed, and text that is too long stays with its message', async ({ ana, ben }) => {
  const titles = ['🧑‍🍳 Dinner', 'قائمة التسوق', '<b>bold</b> & "quotes" \'too\'', '😀'.repeat(200)];
  await ana.add('Add a task', ...titles, 'x'.repeat(201));
  await expect(ana.text('Title can be at most 200 characters')).toBeVisible();
  await expect(ana.field('Add a task')).toHaveValue('x'.repeat(201));
  for (const title of titles) await expect(ben.text(title)).toBeVisible();
});

test('shopping: quick add keeps the cursor, a tap toggles, and Clear bought has an Undo', async ({ ana, ben }) => {
  for (const phone of [ana, ben]) await phone.tab('Shopping');
  await ana.field('Add an item').click();
  await ana.page.keyboard.type('Milk\nEggs\nBread');
  await ana.tap('Add');
  await expect(ana.field('Add an item')).toBeFocused();
  await ben.checkbox('Eggs').tap();
  await expect(ana.role('heading', 'In cart (1)')).toBeVisible();
  await ana.tap('Clear bought');
  await expect(ben.rows('item')).toHaveText([/Milk/, /Bread/]);
  await ana.tap('Undo');
  await expect(ben.checkbox('Eggs')).toBeChecked();

  await ana.tap('Details of Bread');
  await ana.field('Saving').fill('1,2,3');
  await expect(ana.text(/^Saving is unclear/)).toBeVisible();
  await ana.tap('Delete item');
  await expect(ben.rows('item')).toHaveCount(2);
});

test('tasks: drag, swipe and their menu, by finger, mouse and keyboard', async ({ ana, ben }) => {
  await ana.add('Add a task', 'One', 'Two', 'Three', 'Four');
  await ana.drag('One', ana.row('task', 'Three'));
  await expect.poll(() => ben.titles('task')).toEqual(['Two', 'Three', 'One', 'Four']);

  await ana.swipe(ana.row('task', 'Two'));
  await expect.poll(() => ben.titles('task')).toEqual(['Three', 'One', 'Four']);
  await ana.tap('Undo');
  await expect.poll(() => ben.titles('task')).toEqual(['Two', 'Three', 'One', 'Four']);

  const [from, to] = [await centreOf(ben.button('Move or delete Four')), await centreOf(ben.row('task', 'Two'))];
  await ben.page.mouse.move(from.x, from.y);
  await ben.page.mouse.down();
  for (let step = 1; step <= 12; step++) {
    await ben.page.mouse.move(from.x, from.y + ((to.y - from.y) * step) / 12);
    await ben.page.waitForTimeout(30);
  }
  await ben.page.mouse.up();
  await expect.poll(() => ana.titles('task')).toEqual(['Four', 'Two', 'Three', 'One']);
  await expect(ben.dialog).toBeHidden();

  await ana.button('Move or delete One').press('Enter');
  await ana.button('Move up').press('Enter');
  await ana.checkbox('Four').press('Space');
  await expect.poll(() => ben.titles('task')).toEqual(['Two', 'One', 'Three']);
  await expect(ben.button('Done (1)')).toBeVisible();
  await ana.button('Move or delete Two').tap();
  await ana.choose('Delete');
  await expect.poll(() => ben.titles('task')).toEqual(['One', 'Three']);
});

test('a long list scrolls by finger, and a new task comes into view', async ({ phoneOf, home }) => {
  for (let n = 0; n < 70; n++) await home.a.create('tasks', { listId: home.toDo, title: `Task ${n}` });
  const ana = await phoneOf(home.a);
  await expect(ana.checkbox('Task 0')).toBeInViewport();
  await ana.touch({ x: 180, y: 650 }, { x: 180, y: 150 });
  await expect(ana.checkbox('Task 0')).not.toBeInViewport();
  await ana.add('Add a task', 'Newest');
  await expect(ana.checkbox('Newest')).toBeInViewport();
});

test('lists: create, rename, make private, and delete', async ({ ana, ben, home }) => {
  await ana.tap('Lists');
  await ana.tap('New list');
  await ana.tap('Create list');
  await expect(ana.text('List name cannot be blank')).toBeVisible();
  await ana.field('List name').fill('Garden');
  await ana.tap('Create list');
  await ana.tap('Back');
  await ana.add('Add a task', 'Mow');
  await expect(ben.role('heading', 'Garden (1)')).toBeVisible();
  await home.b.patch('tasks', (await home.b.all('task'))[0].id, { assigneeId: home.b.id });

  await ben.tap('Lists');
  await ben.tap(/^Garden/);
  await expect(ben.text('Only Ana Lee, who made it, can make it private')).toBeVisible();
  await ana.tap('Lists');
  await ana.tap('Garden Shared');
  await ana.add('List name', ' plans');
  await ana.role('switch', /^Shared with/).click();
  await expect(ana.dialog).toContainText('Ben Roy will lose sight of “Garden plans” and its 1 task');
  await ana.choose('Make private');
  await expect(ben.text('This list is gone')).toBeVisible();
  await expect.poll(() => ben.stored()).not.toMatch(/Mow|Garden/);
  expect(await home.a.all('task')).toMatchObject([{ assigneeId: null }]);

  await ana.tap('Delete list');
  await ana.choose('Delete list');
  await expect(ana.role('heading', 'Task lists (1)')).toBeVisible();
});

test('with several lists, a drag moves a task between them and shopping shows the chosen one', async ({
  ana,
  ben,
  home,
}) => {
  await home.a.create('tasks', { listId: home.toDo, title: 'Wander' });
  await home.a.create('tasks', {
    listId: await home.a.create('lists', { kind: 'task', name: 'Later' }),
    title: 'Stay',
  });
  await home.a.create('shopping-items', {
    listId: await home.a.create('lists', { kind: 'shopping', name: 'Hardware' }),
    name: 'Nails',
  });
  await expect(ana.role('radio', 'Later')).toBeVisible();
  await ana.drag('Wander', ana.row('task', 'Stay'));
  await expect(ben.role('heading', 'Later (2)')).toBeVisible();
  expect(await ben.titles('task')).toEqual(['Stay', 'Wander']);

  await ana.tab('Shopping');
  await expect(ana.text('Nothing to buy')).toBeVisible();
  await ana.role('radio', 'Hardware').click();
  await expect(ana.checkbox('Nails')).toBeVisible();
});
