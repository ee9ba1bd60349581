import { expect, test as base } from './support/fixtures.ts';
import { kill, pickTime } from './support/forms.ts';

/** Ben has the event open. */
const test = base.extend<{ dinner: string }>({
  dinner: async ({ ben, home }, use) => {
    const date = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/London' });
    const id = await home.a.create('events', { title: 'Dinner', date, startTime: '18:00', endTime: '21:00' });
    await ben.tab('Calendar');
    await ben.tap(/^Dinner/);
    await use(id);
  },
});

test('a form follows the record in untouched fields', async ({ ben, home, dinner }) => {
  await pickTime(ben, 'End time', '23:00');
  await home.a.patch('events', dinner, { startTime: '20:00', title: 'Supper' });
  await expect(ben.button('Start time 20:00')).toBeVisible();
  await expect(ben.field('Title')).toHaveValue('Supper');
  await ben.tap('Save event');
  await expect.poll(() => home.a.see(dinner)).toMatchObject({ title: 'Supper', startTime: '20:00', endTime: '23:00' });
});

test('offline too, it saves only what was changed', async ({ ben, home, dinner }) => {
  await ben.setOffline(true);
  await home.a.patch('events', dinner, { startTime: '20:00' });
  await pickTime(ben, 'End time', '23:00');
  await ben.tap('Save event');
  await ben.setOffline(false);
  await expect.poll(() => home.a.see(dinner)).toMatchObject({ startTime: '20:00', endTime: '23:00' });
});

test('an end time is left out once the partner has made the event all-day', async ({ ben, home, dinner }) => {
  await pickTime(ben, 'End time', '23:00');
  await ben.field('Title').fill('Feast');
  await home.a.patch('events', dinner, { startTime: null });
  await expect(ben.role('switch', 'All day')).toBeChecked();
  await ben.tap('Save event');
  await expect.poll(() => home.a.see(dinner)).toMatchObject({ title: 'Feast', startTime: null, endTime: null });
});

test('a touched field shows the partner’s change, and reverting it leaves nothing to ask about', async ({
  ben,
  home,
  dinner,
}) => {
  await ben.field('Title').fill('Feast');
  await home.a.patch('events', dinner, { title: 'Supper' });
  await expect(ben.text('Changed while you were editing, to “Supper”')).toBeVisible();
  await ben.tap('Revert');
  await expect(ben.field('Title')).toHaveValue('Supper');
  await ben.tap('Back');
  await expect(ben.button('Add event')).toBeVisible();
});

test('a form says when its record has gone, and what was typed is kept', async ({ ben, home, dinner }) => {
  await ben.field('Title').fill('Dinner at Luigi’s');
  await home.a.delete('events', dinner);
  await expect(ben.text('This event is gone')).toBeVisible();
  await expect(ben.button('Save event')).toBeHidden();
  await ben.tap('Go back');
  await expect(ben.button('Add event')).toBeVisible();
  await expect(ben.button(/not saved.*Dinner at Luigi’s/)).toBeVisible();
});

test('a form survives a kill, and Discard forgets it', async ({ ana }) => {
  await ana.tab('Wishes');
  await ana.tap('New wish');
  await ana.field('Title').fill('Breakfast in b');
  await kill(ana);
  await ana.tab('Wishes');
  await ana.tap('New wish');
  await expect(ana.field('Title')).toHaveValue('Breakfast in b');
  await ana.tap('Back');
  await ana.choose('Discard');
  await ana.tap('New wish');
  await expect(ana.field('Title')).toHaveValue('');
});

test('a wish refuses "0x10", keeps its points once claimed, and says when it has gone', async ({ ana, home }) => {
  const wish = await home.a.create('wishes', { title: 'Tea', points: 5 });
  await ana.tab('Wishes');
  await ana.tap(/^Tea/);
  await ana.tap('Edit wish');
  await ana.field('Title').fill('Tea in bed');
  await ana.field(/^Points/).fill('0x10');
  await ana.tap('Save wish');
  await expect(ana.text('Points must be a whole number from 1 to 100')).toBeVisible();
  await home.b.write('post', `wishes/${wish}/claim`);
  await expect(ana.text(/^Its 5 points cannot change/)).toBeVisible();
  await ana.tap('Save wish');
  await expect.poll(() => home.b.see(wish)).toMatchObject({ title: 'Tea in bed', points: 5 });

  await ana.tap('Edit wish');
  await home.a.delete('wishes', wish);
  await expect(ana.text('This wish is gone')).toBeVisible();
});

test('a check-in stays at its venue unless it is renamed', async ({ ana, home }) => {
  const id = await home.a.create('check-ins', { venueId: 'v1', venueName: 'Market', amount: 5, currency: 'GBP' });
  await ana.tab('Spending');
  await ana
    .button(/^Market/)
    .last()
    .click();
  await ana.tap(/^Today/);
  await ana.field(/^Amount/).fill('6');
  await home.a.patch('check-ins', id, { note: 'From her other phone' });
  await expect(ana.field(/^Note/)).toHaveValue('From her other phone');
  await ana.tap('Save check-in');
  await expect.poll(() => home.b.see(id)).toMatchObject({ amount: 6, venueId: 'v1', note: 'From her other phone' });
  await ana.tap(/^Today/);
  await ana.field('Place name').fill('Stall');
  await ana.tap('Save check-in');
  await expect.poll(() => home.b.see(id)).toMatchObject({ venueName: 'Stall', venueId: null });
});

test('Save scrolls to the message, up or down, each time', async ({ ana }) => {
  await ana.tab('Wishes');
  await ana.tap('New wish');
  await ana.field(/^Note/).fill('line\n'.repeat(80));
  for (let round = 0; round < 2; round++) {
    await ana.field(/^Points/).click();
    await expect(ana.field('Title')).not.toBeInViewport();
    await ana.tap('Save wish');
    await expect(ana.text('Title cannot be blank')).toBeInViewport();
  }
  await ana.field(/^Note/).fill('a long line\n'.repeat(170));
  await ana.field('Title').fill('Tea');
  await ana.tap('Save wish');
  await expect(ana.text('Note can be at most 2000 characters')).toBeInViewport();
});

test('the display name follows another phone, also after a save and past a draft', async ({ ana, home }) => {
  const rename = (displayName: string) => home.a.call('patch', '/me', { displayName });
  await ana.tap('Settings');
  await ana.field('Display name').fill('Annie');
  await ana.tap('Save name');
  await expect(ana.toast).toHaveText('Name saved');
  await rename('Ana Lee');
  await expect(ana.field('Display name')).toHaveValue('Ana Lee');

  await ana.field('Display name').fill('Anita');
  await ana.tap('Back');
  await rename('Ana L');
  await ana.tap('Settings');
  await expect(ana.field('Display name')).toHaveValue('Ana L');
  await expect(ana.button('Save name')).toBeHidden();
  await ana.tap('Put it back');
  await ana.setOffline(true);
  await ana.tap('Save name');
  await expect(ana.text(/^Cannot reach the server. Check/)).toBeVisible();
  await expect(ana.field('Display name')).toHaveValue('Anita');
});
