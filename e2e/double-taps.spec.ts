import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../backend/test/support/client.ts';
import { doubleTap, tapQuickly } from './support/fingers.ts';
import { expect, test } from './support/fixtures.ts';
import { centreOf } from './support/phone.ts';

test('a double tap or click ticks one row, and quick taps on different rows all count', async ({ ana, ben }) => {
  await ana.add('Add a task', 'One', 'Two', 'Three', 'Four');
  await doubleTap(ana.checkbox('One'));
  await ana.checkbox('Three').dblclick();
  await expect.poll(() => ben.titles('task')).toEqual(['Two', 'Four']);

  await ana.tap('Two');
  await ana.add('Add a subtask', 'Sand', 'Prime', 'Paint', 'Tidy');
  await ben.tap('Subtasks of Two, 0 of 4 done');
  const [sand, prime, paint] = await Promise.all(
    ['Sand', 'Prime', 'Paint'].map((name) => centreOf(ben.checkbox(name))),
  );
  await tapQuickly(ben.page, sand, prime, paint, paint);
  await expect(ana.role('progressbar', '3 of 4 done')).toBeVisible();
  await expect(ben.checkbox('Paint')).toBeChecked();
});

test('a double tap on Save or Delete acts once, and not on the screen behind', async ({ ana, home }) => {
  await ana.tab('Wishes');
  await doubleTap(ana.button('New wish'));
  await expect(ana.page.getByRole('alert')).toBeHidden();
  await ana.field('Title').fill('Tea in bed');
  await ana.field(/^Points/).fill('5');
  await doubleTap(ana.button('Save wish'));
  await expect(ana.role('tab', 'Wishes')).toHaveAttribute('aria-selected', 'true');
  await expect.poll(() => home.b.all('wish')).toHaveLength(1);

  await ana.tap(/^Tea in bed/);
  await doubleTap(ana.button('Delete wish'));
  await expect(ana.text('No wishes yet')).toBeVisible();
});

test('a double tap takes one step of a wish', async ({ ben, home }) => {
  await home.a.create('wishes', { title: 'Tea in bed', points: 5 });
  await ben.tab('Wishes');
  await ben.role('radio', "Partner's wishes").click();
  await ben.tap(/^Tea in bed/);
  await doubleTap(ben.button('Claim this wish'));
  await expect(ben.button('Mark as fulfilled')).toBeEnabled();
});

test('a double tap leaves a menu open, and does not reach the field under it', async ({ ana }) => {
  await ana.add('Add a task', 'One');
  const field = await centreOf(ana.field('Add a task'));
  await doubleTap(ana.button('Move or delete One'));
  await expect(ana.dialog).toBeVisible();
  await tapQuickly(ana.page, field, field);
  await expect(ana.toast).toContainText('Deleted “One”');
  await expect(ana.field('Add a task')).not.toBeFocused();
});

test('a double tap dismisses one card', async ({ ana, home }) => {
  const listId = await home.b.create('lists', { kind: 'task', name: 'Garden' });
  await ana.role('radio', 'Garden').click();
  await ana.setOffline(true);
  await ana.add('Add a task', 'One', 'Two');
  await home.b.patch('lists', listId, { shared: false });
  await ana.setOffline(false);
  await ana.tap(/^2 edits not saved/);
  await doubleTap(ana.button('Dismiss').first());
  await expect(ana.button('Dismiss')).toHaveCount(1);
});

test('every quick tap on a stepper counts, and so does every key press', async ({ ana }) => {
  await ana.add('Add a task', 'One');
  await ana.tap('One');
  for (const isTicked of [true, false]) {
    await ana.checkbox('Done').press('Space');
    await expect(ana.checkbox('Done')).toBeChecked({ checked: isTicked });
  }
  await ana.button('Back').press('Enter');

  await ana.tab('Calendar');
  const next = await centreOf(ana.button('Next month'));
  await tapQuickly(ana.page, next, next, next);
  const now = new Date();
  const later = new Date(now.getFullYear(), now.getMonth() + 3, 15);
  await expect(ana.text(later.toLocaleDateString('en-GB', { month: 'long', year: 'numeric' }))).toBeVisible();
});

test('a double tap zooms the map', async ({ ana, home }) => {
  for (const lat of [48, 52])
    await home.a.create('check-ins', { venueName: `Shop ${lat}`, amount: 1, currency: 'GBP', lat, lon: 0 });
  await ana.tab('Spending');
  const map = ana.page.getByTestId('map');
  await expect(map).toHaveAttribute('aria-busy', 'false');
  const scale = map.getByText(/km$/);
  const before = await scale.innerText();
  const { x, y } = await centreOf(map);
  await tapQuickly(ana.page, { x: x + 100, y }, { x: x + 100, y });
  await expect(scale).not.toHaveText(before);
});

test('Create account works when its form is sent twice', async ({ phoneOf }) => {
  const phone = await phoneOf();
  const [popup] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap('Sign in')]);
  await popup.getByLabel('I’m new here').check();
  await popup.getByLabel('Your name').fill('Cy');
  await popup.getByLabel('Email').fill(`${randomUUID()}@example.com`);
  await popup.getByLabel('Password').fill(PASSWORD);
  // At a second tap, a browser drops the answer to the first and sends the form again.
  await popup.route('**/auth/authorize?*', async (route) => {
    await route.fetch({ maxRedirects: 0 });
    await route.continue();
  });
  await popup.getByRole('button').click();
  await expect(phone.button('Create household')).toBeVisible();
});
