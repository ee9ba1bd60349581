import { expect, test } from './support/fixtures.ts';
import { at, IN_TOWN } from './support/places.ts';

test('offline, a check-in keeps its amount and place, and can be renamed, corrected and deleted', async ({
  phoneOf,
  home,
}) => {
  const ana = await phoneOf(home.a, { ...at(48.1, 11.5), locale: 'de-DE' });
  await ana.tab('Spending');
  await expect(ana.text('No check-ins yet')).toBeVisible();
  await ana.page.route(/\/(households|venues)\//, (route) => route.abort());
  await ana.tap('Check in');
  await expect(ana.text(/^Could not load venues/)).toBeVisible();
  await ana.tap('Save check-in');
  await expect(ana.text('Enter the amount')).toBeVisible();
  await ana.field('Amount (EUR)').fill('1.234');
  await ana.tap('Save check-in');
  await ana.page.unrouteAll();
  await expect
    .poll(() => home.b.all('checkIn'), { timeout: 20_000 })
    .toMatchObject([{ venueName: 'Unnamed place', amount: 1234, currency: 'EUR', lat: 48.1, lon: 11.5 }]);

  await ana.tap(/^Unnamed place 1 visit/);
  await ana.tap(/^Today/);
  await ana.field('Place name').fill('Möbelhaus');
  await ana.field('Amount (EUR)').fill('12,34');
  await ana.tap('Save check-in');
  await ana.tap(/^Möbelhaus 1 visit 12,34\s€/);
  await ana.tap(/^Today/);
  await ana.tap('Delete check-in');
  await expect(ana.text('No check-ins yet')).toBeVisible();
});

test('with nothing nearby it goes to the name, and offers that place to the partner next time', async ({
  phoneOf,
  home,
}) => {
  const [ana, ben] = [await phoneOf(home.a, at(10, 10)), await phoneOf(home.b, at(10.001, 10))];
  await ana.tab('Spending');
  await ana.tap('Check in');
  await expect(ana.text(/^No known places nearby/)).toBeVisible();
  await expect(ana.field('Place name')).toBeFocused();
  await ana.page.keyboard.type('Farm stall');
  await ana.field('Amount (GBP)').fill('3');
  await ana.tap('Back');
  await ana.choose('Keep editing');
  await ana.tap('Save check-in');

  await ben.tab('Spending');
  await ben.tap('Check in');
  await ben.role('radio', 'Farm stall 111 m').click();
  await ben.field('Amount (GBP)').fill('4,5');
  await ben.tap('Save check-in');
  await ana.role('radio', 'Most visited').click();
  await expect(ana.button('Farm stall 2 visits £7.50')).toBeVisible();
});

test('a venue call that hangs does not hold up a check-in', async ({ phoneOf, home }) => {
  const ana = await phoneOf(home.a, IN_TOWN);
  await ana.page.route('**/venues/**', () => undefined);
  await ana.tab('Spending');
  await ana.tap('Check in');
  await ana.field('Amount (GBP)').fill('5');
  await expect(ana.text(/^Could not load venues/)).toBeVisible();
  await expect(ana.field('Amount (GBP)')).toBeFocused();
  await ana.tap('Save check-in');
  await expect.poll(() => home.b.all('checkIn')).toMatchObject([{ amount: 5, lat: 51.5 }]);
});

test('a check-in saved before the fix gets its pin when the fix comes', async ({ newPhone, home }) => {
  const ana = await newPhone(home.a, IN_TOWN);
  await ana.page.addInitScript(() => {
    const locate = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    navigator.geolocation.getCurrentPosition = (found) => addEventListener('fix', () => locate(found));
  });
  await ana.open();
  await ana.tab('Spending');
  await ana.tap('Check in');
  await ana.field('Amount (GBP)').fill('5');
  await ana.tap('Save check-in');
  await expect.poll(() => home.b.all('checkIn')).toMatchObject([{ amount: 5, lat: null }]);
  await ana.page.evaluate(() => dispatchEvent(new Event('fix')));
  await expect.poll(() => home.b.all('checkIn')).toMatchObject([{ lat: 51.5 }]);
});

test('the map fits pins on both sides of the antimeridian', async ({ phoneOf, home }) => {
  for (const lon of [179.9, -179.9])
    await home.a.create('check-ins', { venueName: `Shop ${lon}`, amount: 1, currency: 'FJD', lat: -16.8, lon });
  await home.a.create('check-ins', { venueName: 'Airport', amount: 5, currency: 'GBP' });
  const ana = await phoneOf(home.a);
  await ana.tab('Spending');
  await expect(ana.page.getByTestId('month-summary')).toContainText(/FJD\s2.00 \+ £5.00/);
  await expect(ana.page.getByTestId('map').getByText(/^\d{1,2}\skm$/)).toBeVisible();
  for (const index of [0, 1]) await expect(ana.page.getByTestId('pin').nth(index)).toBeInViewport({ ratio: 1 });
});
