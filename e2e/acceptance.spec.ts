import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { expect, test } from './support/fixtures.ts';
import { pickDate } from './support/forms.ts';
import { importTown, IN_TOWN } from './support/places.ts';

const DAY_MS = 86_400_000;
const newEmail = () => `${randomUUID()}@example.com`;

test('1. Sync: Milk reaches the partner within 3 seconds', async ({ phoneOf, home }) => {
  const [a, b] = [await phoneOf(), await phoneOf()];
  await a.signIn(` ${home.a.email.toUpperCase()} `);
  await b.signIn(home.b.email);
  for (const phone of [a, b]) await phone.tab('Shopping');
  await expect(b.text('Nothing to buy')).toBeVisible();
  await a.add('Add an item', 'Milk');
  await expect(b.checkbox('Milk')).toBeVisible({ timeout: 3000 });
});

test('2. Invite: a new user joins by code and sees the shared lists', async ({ phoneOf }) => {
  const [a, b] = [await phoneOf(), await phoneOf()];
  await a.signIn(newEmail(), 'Ana');
  await a.field('Household name').fill('The nest');
  await a.tap('Create household');
  await expect(a.text('No tasks yet — add the first one')).toBeVisible();
  const code = await a.page.getByTestId('invite-code').innerText();
  await a.add('Add a task', 'Water the plants');

  await b.signIn(newEmail(), 'Ben');
  await b.role('radio', 'Join').click();
  await b.field('Invite code').fill(` ${code.toLowerCase()} `);
  await b.tap('Join household');
  await expect(b.role('heading', 'The nest')).toBeVisible();
  await expect(b.role('heading', 'To do (1)')).toBeVisible();
  await expect(b.checkbox('Water the plants')).toBeVisible();
  await expect(a.page.getByTestId('invite-code')).toBeHidden();
});

test('3. Expired invite: a code 8 days old is refused', async ({ phoneOf, home, server }) => {
  const database = new Sqlite(join(server.folder, 'household.sqlite'));
  const age = `json_set(fields, '$.inviteExpiresAt', (fields ->> 'inviteExpiresAt') - ${8 * DAY_MS})`;
  database.prepare(`UPDATE records SET fields = ${age} WHERE id = ?`).run(home.household.id);
  database.close();

  const late = await phoneOf();
  await late.signIn(newEmail(), 'Cy');
  await late.role('radio', 'Join').click();
  await late.add('Invite code', home.household.inviteCode);
  await expect(late.text('Invite expired')).toBeVisible();
  await expect(late.field('Invite code')).toHaveValue(home.household.inviteCode);
});

test('4. Task note: it persists on both phones', async ({ ana, ben }) => {
  await ana.add('Add a task', 'Plumber');
  await ana.tap(/^Plumber/);
  await ana.field('Note').fill('Ask for receipt');
  await ana.tap('Back');
  for (const phone of [ana, ben]) {
    await phone.tap(/^Plumber/);
    await expect(phone.field('Note')).toHaveValue('Ask for receipt');
  }
});

test('5. Subtasks: both checked completes the parent, and unchecking one reopens it', async ({ ana, ben }) => {
  await ana.add('Add a task', 'Paint');
  for (const phone of [ana, ben]) await phone.tap('Paint');
  await ana.add('Add a subtask', 'Sand', 'Prime');
  await ana.checkbox('Sand').click();
  await ben.checkbox('Prime').click();
  for (const phone of [ana, ben]) await expect(phone.checkbox('Done')).toBeChecked();
  await expect(ana.text(/^Finished by Ben Roy/)).toBeVisible();
  await ana.checkbox('Prime').click();
  for (const phone of [ana, ben]) await expect(phone.checkbox('Done')).not.toBeChecked();
});

test('6. Check-in: the pin shows 42.50 and the month rises by it', async ({ phoneOf, home, server }) => {
  importTown(server);
  await home.b.create('check-ins', { venueName: 'Kiosk', amount: 0.1, currency: 'GBP' });
  const ana = await phoneOf(home.a, IN_TOWN);
  await ana.tab('Spending');
  await expect(ana.page.getByTestId('month-summary')).toContainText('£0.10');
  await ana.tap('Check in');
  await expect(ana.text(/OpenStreetMap/)).toBeVisible();
  await ana.role('radiogroup', 'Nearby places').getByRole('radio').first().click();
  await ana.page.keyboard.type('42.50');
  const tiles = ana.page.waitForResponse(
    (response) => response.url().endsWith('.pmtiles') && response.status() === 206,
  );
  await ana.tap('Save check-in');

  await tiles;
  const map = ana.page.getByTestId('map');
  await expect(map).toHaveAttribute('aria-busy', 'false');
  await expect(map.getByTestId('pin')).toHaveText('Corner Market£42.50');
  await expect(map.getByTestId('pin')).toBeInViewport({ ratio: 1 });
  await expect(map.getByText(/^\d+\sm$/)).toBeVisible();
  await expect(ana.page.getByTestId('month-summary')).toContainText('£42.60');
  await map.getByTestId('pin').click();
  await expect(ana.role('heading', '1 visit · £42.50 in all')).toBeVisible();
});

test('7. Location denied: the check-in counts and has no pin', async ({ phoneOf, home }) => {
  const ana = await phoneOf(home.a, { permissions: [] });
  await ana.tab('Spending');
  await ana.tap('Check in');
  await expect(ana.text(/^Location is off/)).toBeVisible();
  await ana.field('Place name').fill('Market');
  await ana.field('Amount (GBP)').fill('10');
  await ana.tap('Save check-in');
  await expect(ana.button('Market 1 visit · no pin £10.00')).toBeVisible();
  await expect(ana.page.getByTestId('month-summary')).toContainText('£10.00');
  await expect(ana.page.getByTestId('pin')).toHaveCount(0);
});

test('8. Offline: the pending marker clears and the task reaches the partner', async ({ phoneOf, home }) => {
  const [a, b] = [await phoneOf(), await phoneOf()];
  await a.signIn(home.a.email);
  await b.signIn(home.b.email);
  await expect(a.field('Add a task')).toBeVisible();
  await a.setOffline(true);
  await a.add('Add a task', 'Post the letter');
  await expect(a.pendingMarks).toHaveCount(1);
  await expect(a.text('Offline · 1 edit waiting')).toBeVisible();
  await expect(b.rows('task')).toHaveCount(0);
  await a.setOffline(false);
  await expect(b.checkbox('Post the letter')).toBeVisible();
  await expect(a.pendingMarks).toHaveCount(0);
  await expect(a.text(/^Offline|^Cannot reach/)).toBeHidden();
});

test('9. Wish claim: the fulfiller’s balance rises by 20', async ({ ana, ben }) => {
  for (const phone of [ana, ben]) await phone.tab('Wishes');
  await ana.tap('New wish');
  await ana.field('Title').fill('Breakfast in bed');
  await ana.field(/^Points/).fill('20');
  await ana.tap('Save wish');
  await ana.tap(/^Breakfast in bed/);

  await ben.role('radio', "Partner's wishes").click();
  await ben.tap(/^Breakfast in bed/);
  await ben.button('Claim this wish').dblclick();
  await ben.tap('Mark as fulfilled');
  await ben.tap('Back');
  await ana.tap('Confirm and award points');
  await expect(ben.page.getByTestId('balance')).toHaveText(['Ana Lee0 points', 'Ben Roy20 points']);
});

test('10. Own wish: there is no claim button', async ({ ana, home }) => {
  await home.a.create('wishes', { title: 'A long bath', points: 5 });
  await ana.tab('Wishes');
  await ana.tap(/^A long bath/);
  await expect(ana.button('Edit wish')).toBeVisible();
  await expect(ana.button(/claim/i)).toHaveCount(0);
});

test('11. Coupon expiry: amber two days before, and grey after', async ({ newPhone, home, ben }) => {
  const ana = await newPhone(home.a);
  await ana.page.clock.install({ time: new Date('2027-03-10T12:00Z') });
  await ana.open();
  await ana.tab('Shopping');
  await ana.add('Add an item', 'Coffee');
  await ana.tap('Details of Coffee');
  await ana.field('Saving').fill('£1,50');
  await pickDate(ana, 'Expiry date', '2027-03-12');
  await ana.tap('Back');

  const badge = ana.rows('item').getByTestId('coupon');
  await expect(badge).toContainText('£1.50 off · expires in 2 days');
  await expect(badge).toHaveCSS('background-color', 'rgb(255, 217, 138)');
  await ana.page.clock.fastForward(3 * DAY_MS);
  await expect(badge).toContainText('Coupon expired');
  await expect(badge).toHaveCSS('background-color', 'rgb(228, 226, 223)');

  await ben.tab('Shopping');
  await ben.page.getByTestId('coupon').click();
  await expect(ben.field('Saving')).toHaveValue('1.50');
});

test('12. Birthday: it shows on 10 June of next year', async ({ phoneOf, home }) => {
  const year = new Date().getFullYear();
  const ana = await phoneOf(home.a, { timezoneId: 'Pacific/Auckland' });
  await ana.tab('Calendar');
  await ana.tap('Add event');
  await ana.field('Title').fill('Ben’s birthday');
  await pickDate(ana, 'Date', `${year}-06-10`);
  await ana.role('switch', 'Repeat every year').click();
  await ana.tap('Save event');

  const ben = await phoneOf(home.b, { timezoneId: 'America/Los_Angeles' });
  await ben.tab('Calendar');
  await expect(ben.button('Next month')).toBeVisible();
  for (let turn = 0; turn < 24 && !(await ben.text(`June ${year + 1}`).isVisible()); turn++)
    await ben.tap('Next month');
  await ben.role('radio', new RegExp(`10 June ${year + 1}, 1 item`)).click();
  await expect(ben.button(/^Ben’s birthday/)).toBeVisible();
});
