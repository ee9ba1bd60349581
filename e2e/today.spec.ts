import type { Client } from '../backend/test/support/client.ts';
import type { Phone } from './support/phone.ts';
import { dueOnThe, expect, test } from './support/thursday.ts';

const show = (phone: Phone, view: string) => phone.role('radio', view).click();
const rowOf = (phone: Phone, title: string) =>
  phone.page.getByTestId('overview').filter({ has: phone.checkbox(title) });
const tasksTab = (phone: Phone) => phone.role('tab', /Tasks/);

/** The headings, and the title of each row. */
function expectOutline({ page }: Phone, lines: string[]) {
  const read = () =>
    page
      .getByRole('heading', { name: /\(\d+\)$/ })
      .or(page.getByTestId('overview'))
      .evaluateAll((rows) =>
        rows.map((row) => (row.querySelector('[dir=auto]:not([aria-hidden])') ?? row).textContent),
      );
  return expect.poll(read).toEqual(lines);
}

async function fillWeek({ a, b, toDo, groceries }: { a: Client; b: Client; toDo: string; groceries: string }) {
  const task = (title: string, fields: object = {}) => a.create('tasks', { listId: toDo, title, ...fields });
  const parentTaskId = await task('Move house', { assigneeId: b.id });
  await task('Book van', { parentTaskId, assigneeId: a.id, ...dueOnThe(5) });
  await task('Buy boxes', { parentTaskId, ...dueOnThe(7) });
  await task('Call the plumber', dueOnThe(7, '15:00'));
  await task('Tax return', { assigneeId: b.id, ...dueOnThe(6) });
  await task('Paid already', { assigneeId: a.id, status: 'done', ...dueOnThe(7) });
  await task('Car service', { assigneeId: a.id, ...dueOnThe(14) });
  await task('Too far off', dueOnThe(15));
  const listId = await a.create('lists', { kind: 'task', name: 'Gifts', shared: false });
  await task('Order scarf', { listId, ...dueOnThe(7, '12:00') });
  await a.create('events', { title: 'Dentist', date: '2027-01-07', startTime: '16:00' });
  await a.create('events', { title: 'Mum’s birthday', date: '1960-01-09', repeatYearly: true });
  await a.create('events', { title: 'Last year', date: '2026-01-07' });
  const item = (name: string, couponExpires: string, bought = false) =>
    a.create('shopping-items', { listId: groceries, name, couponExpires, couponSaving: 2, bought });
  await item('Coffee', '2027-01-08');
  await item('Tea', '2027-01-08', true);
  await item('Rice', '2027-01-06');
}

test('Today and Mine hold what each partner should see, and the tab counts what is not the other’s', async ({
  ana,
  ben,
  home,
}) => {
  await expect(ana.role('radio', 'All')).toBeChecked();
  await expect(tasksTab(ana)).toHaveAccessibleName('Tasks');
  await show(ana, 'Today');
  await show(ben, 'Mine');
  await expect(ana.text('Nothing due today')).toBeVisible();
  await expect(ben.text('Nothing is assigned to you')).toBeVisible();

  await fillWeek(home);
  await expectOutline(ana, [
    ...['Overdue (2)', 'Book van', 'Tax return'],
    ...['Due today (3)', 'Buy boxes', 'Order scarf', 'Call the plumber'],
    ...['Events today (1)', 'Dentist', 'Coupons expiring (1)', 'Coffee'],
    ...['Next 7 days (2)', 'Mum’s birthday', 'Car service'],
  ]);
  await expect(rowOf(ana, 'Book van')).toContainText('Move house');
  await expect(rowOf(ana, 'Buy boxes')).toContainText('Move house · Ben Roy');
  await expect(tasksTab(ana)).toHaveAccessibleName('Tasks, 3 due');
  await expect(tasksTab(ben)).toHaveAccessibleName('Tasks, 3 due');
  await expect(tasksTab(ben)).toContainText('3');

  await expectOutline(ben, ['To do (2)', 'Move house', 'Tax return']);
  await show(ana, 'Mine');
  await ana.page.reload();
  await expectOutline(ana, ['To do (2)', 'Book van', 'Car service', 'Gifts (1)', 'Order scarf']);
});

test('a task, a step and a coupon are ticked in Today, offline, and each can be undone', async ({ ana, home }) => {
  await fillWeek(home);
  await show(ana, 'Today');
  await expect(ana.checkbox('Coffee')).toBeAttached();
  await ana.goOffline();
  for (const title of ['Book van', 'Call the plumber', 'Coffee', 'Car service']) {
    await ana.checkbox(title).dblclick();
    // It stays under the finger, and then goes.
    await expect(ana.checkbox(title)).toBeChecked();
    await expect(ana.checkbox(title)).toBeHidden();
    await ana.tap('Undo');
    await expect(ana.checkbox(title)).not.toBeChecked();
    await ana.checkbox(title).click();
    await expect(ana.checkbox(title)).toBeHidden();
  }
  await expect(tasksTab(ana)).toHaveAccessibleName('Tasks, 1 due');
  await ana.checkbox('Buy boxes').click();
  await expect(ana.toast).toContainText('“Move house” is complete');

  await ana.goOnline();
  const open = (await home.b.all('task')).filter(({ status }) => status === 'open').map(({ title }) => title);
  expect(open).toEqual(['Tax return', 'Too far off']);
  expect(await home.b.all('shoppingItem')).toContainEqual(expect.objectContaining({ name: 'Coffee', bought: true }));
});

test('Today follows the partner’s edits and the clock, and forgets a list that goes private', async ({ ben, home }) => {
  const listId = await home.a.create('lists', { kind: 'task', name: 'Party' });
  const cake = await home.a.create('tasks', { listId, title: 'Cake', ...dueOnThe(7) });
  await home.a.create('tasks', { listId, title: 'Candles', ...dueOnThe(8) });
  await show(ben, 'Today');
  await expectOutline(ben, ['Due today (1)', 'Cake', 'Next 7 days (1)', 'Candles']);

  await ben.page.clock.fastForward('14:01:00');
  await expectOutline(ben, ['Overdue (1)', 'Cake', 'Due today (1)', 'Candles']);
  await expect(tasksTab(ben)).toHaveAccessibleName('Tasks, 2 due');

  await ben.tap(/^Set the date of Candles/);
  await ben.choose(/^Tomorrow/);
  await home.a.patch('tasks', cake, dueOnThe(8));
  await expectOutline(ben, ['Due today (1)', 'Cake', 'Next 7 days (1)', 'Candles']);

  await home.a.patch('lists', listId, { shared: false });
  await expect(ben.text('Nothing due today')).toBeVisible();
  await expect(tasksTab(ben)).toHaveAccessibleName('Tasks');
});

test('a task added in Today or Mine lands there, or says where it went', async ({ ana }) => {
  await show(ana, 'Today');
  await ana.add('Add a task', 'Hoover', 'Passport in 3 months');
  await expect(ana.toast).toContainText('Added to “To do”');
  await expectOutline(ana, ['Due today (1)', 'Hoover']);
  await show(ana, 'Mine');
  await ana.add('Add a task', 'Iron', 'Mow @ben');
  await expectOutline(ana, ['To do (1)', 'Iron']);
  await show(ana, 'All');
  await expect.poll(() => ana.titles('task')).toEqual(['Hoover', 'Passport', 'Iron', 'Mow']);
});

test('a chore that both tick in Today moves on once, with its reminder', async ({ ana, ben, home }) => {
  for (const phone of [ana, ben]) await show(phone, 'Today');
  await ana.add('Add a task', 'Feed the cat every day at 6pm');
  await expect(rowOf(ben, 'Feed the cat')).toContainText('18:00 · Every day');
  await home.a.patch('tasks', (await home.a.all('task'))[0].id, { reminder: 'hour' });
  await ben.goOffline();
  for (const phone of [ana, ben]) await phone.checkbox('Feed the cat').click();
  await ben.goOnline();
  for (const phone of [ana, ben]) {
    await expectOutline(phone, ['Next 7 days (1)', 'Feed the cat']);
    await expect(tasksTab(phone)).toHaveAccessibleName('Tasks');
  }
  await ben.page.clock.fastForward('30:00:00');
  await ben.page.clock.runFor(1000);
  await expect(ben.page.getByRole('alert')).toBeHidden();
  await ben.page.clock.fastForward('01:00:00');
  await expect(ben.page.getByRole('alert')).toContainText('Feed the catDue Fri 8 Jan, 18:00');
});

test('a reminder reaches the assignee, or everyone, and opens its task', async ({ ana, ben, home }) => {
  await home.a.create('tasks', { listId: home.toDo, title: 'Bins', assigneeId: home.b.id, ...dueOnThe(7, '12:00') });
  await home.a.create('tasks', { listId: home.toDo, title: 'Vote', ...dueOnThe(7, '11:30') });
  for (const [title, heading, choice] of [
    ['Bins', 'Remind Ben Roy', '1 hour before Today, 11:00'],
    ['Vote', 'Remind everyone', 'At time Today, 11:30'],
  ]) {
    await ana.tap(new RegExp(`^${title}`));
    await ana.tap('Reminder None');
    await expect(ana.dialog).toContainText(heading);
    await expect(ana.button(/^1 day before/)).toContainText('already past');
    await ana.choose(choice);
    await ana.tap('Back');
  }
  await expect.poll(() => ben.stored()).toContain('atTime');
  for (const { page } of [ana, ben]) {
    await page.clock.runFor(1000);
    await page.clock.fastForward('01:01:00');
  }
  await expect(ben.page.getByRole('alert')).toContainText('BinsDue Thu 7 Jan, 12:00');
  await expect(ana.page.getByRole('alert')).toBeHidden();
  await ben.tap('Dismiss notification');

  for (const phone of [ana, ben]) {
    await phone.page.clock.fastForward('30:00');
    await phone.page.getByRole('alert').getByText('Vote').click();
    await expect(phone.field('Title')).toHaveValue('Vote');
  }
});
