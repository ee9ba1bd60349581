import { expect, test } from './support/fixtures.ts';
import { pickDate, pickTime } from './support/forms.ts';

test('a notification opens its record, and its toggle silences it', async ({ ben, home }) => {
  const alert = ben.page.getByRole('alert');
  const assign = (title: string) => home.a.create('tasks', { listId: home.toDo, title, assigneeId: home.b.id });
  await expect.poll(async () => (await home.b.call('get', '/me')).body.pushTokens).toHaveLength(1);
  await assign('Bins');
  await alert.getByText('Ana Lee assigned a task to you').click();
  await expect(ben.field('Title')).toHaveValue('Bins');
  await ben.tap('Back');

  await ben.tap('Settings');
  await ben.role('switch', 'Assigned tasks').click();
  await ben.tap('Back');
  await assign('Dishes');
  await home.a.create('shopping-items', { listId: home.groceries, name: 'Milk' });
  await expect(alert).toContainText('Ana Lee added to Groceries');
  await ben.tap('Dismiss notification');
  expect(await alert.count()).toBe(0);
});

test('what was missed comes as one summary', async ({ phoneOf, home }) => {
  for (let n = 0; n < 20; n++) await home.a.create('shopping-items', { listId: home.groceries, name: `Item ${n}` });
  await home.a.write('post', `wishes/${await home.b.create('wishes', { title: 'Tea', points: 1 })}/claim`);
  const ben = await phoneOf(home.b);
  await ben.text('2 updates while you were away').click();
  await expect(ben.text('Claimed by Ana Lee')).toBeVisible();
});

test('a reminder that Ana set shows for Ben at the right minute, following her edit', async ({
  ana,
  newPhone,
  home,
}) => {
  const ben = await newPhone(home.b, { timezoneId: 'Asia/Tokyo' });
  await ben.page.clock.install({ time: new Date('2027-05-01T08:00+09:00') });
  await ben.open();
  await ben.tab('Calendar');

  await ana.tab('Calendar');
  await ana.tap('Add event');
  await ana.field('Title').fill('Dentist');
  await pickDate(ana, 'Date', '2027-05-01');
  await ana.role('switch', 'All day').click();
  await pickTime(ana, 'Start time', '10:00');
  await ana.tap('Reminder None');
  await ana.choose('1 hour before');
  await ana.tap('Save event');
  await expect(ben.button('Dentist 10:00')).toBeVisible();
  await ben.page.clock.runFor(1000);
  await home.a.patch('events', (await home.a.all('event'))[0].id, { startTime: '11:30' });
  await expect(ben.button('Dentist 11:30')).toBeVisible();
  await ben.page.clock.runFor(1000);

  await ben.page.clock.pauseAt(new Date('2027-05-01T10:29:58+09:00'));
  await expect(ben.page.getByRole('alert')).toBeHidden();
  await ben.page.clock.runFor(3000);
  await expect(ben.page.getByRole('alert')).toContainText('DentistSat 1 May, 11:30');
});
