import { tapQuickly } from './support/fingers.ts';
import { expect, test as base } from './support/fixtures.ts';
import { pickDate, pickTime } from './support/forms.ts';
import { centreOf, type Phone } from './support/phone.ts';

const test = base.extend<{ paint: string }>({
  paint: [
    async ({ home }, use) => use(await home.a.create('tasks', { listId: home.toDo, title: 'Paint' })),
    { auto: true },
  ],
});

async function tapTimes(phone: Phone, name: string, times: number) {
  await phone.button(name).click({ trial: true });
  await tapQuickly(phone.page, ...Array(times).fill(await centreOf(phone.button(name))));
}

test('opening the chooser saves nothing, and its shortcuts and None do', async ({ newPhone, home }) => {
  const id = await home.a.create('shopping-items', { listId: home.groceries, name: 'Tea' });
  const { cursor } = await home.b.page();
  const ana = await newPhone(home.a);
  await ana.page.clock.install({ time: new Date('2027-03-10T12:00Z') });
  await ana.open();
  await ana.tab('Shopping');
  await ana.tap('Details of Tea');
  await ana.tap('Expiry date None');
  await ana.choose('Next month');
  await ana.choose('Cancel');
  await expect(ana.button('Expiry date None')).toBeVisible();
  expect(await home.b.changes(cursor)).toEqual([]);

  const choices = {
    Today: '2027-03-10',
    Tomorrow: '2027-03-11',
    'This weekend': '2027-03-13',
    'Next week': '2027-03-15',
    None: null,
  };
  for (const [name, date] of Object.entries(choices)) {
    await ana.tap(/^Expiry date/);
    await ana.choose(new RegExp(`^${name}`));
    await expect.poll(async () => (await home.b.see(id)).couponExpires).toBe(date);
  }
});

test('a leap day and an hour in Istanbul save as picked, and 1969 gets a plain message', async ({
  phoneOf,
  home,
  paint,
}) => {
  const ana = await phoneOf(home.a, { timezoneId: 'Europe/Istanbul' });
  await ana.tap('Paint');
  await pickDate(ana, 'Due date', '2028-02-29');
  await pickTime(ana, 'Time', '14:30');
  await expect.poll(async () => (await home.b.see(paint)).dueAt).toBe(Date.parse('2028-02-29T14:30+03:00'));
  await pickDate(ana, 'Due date', '1969-07-20');
  await expect(ana.toast).toHaveText('The date must be between 1970 and 9999');
  await expect(ana.button('Due date 29 Feb 2028')).toBeVisible();
});

test('a birthday can be in 1969, and its end is offered an hour after its start', async ({ ana, home }) => {
  await ana.tab('Calendar');
  await ana.tap('Add event');
  await ana.field('Title').fill('Mum');
  await pickDate(ana, 'Date', '1969-07-20');
  await ana.role('switch', 'All day').click();
  await ana.tap('End time None');
  await ana.choose('Set time');
  await ana.tap('Save event');
  await expect
    .poll(() => home.b.all('event'))
    .toMatchObject([{ date: '1969-07-20', startTime: '18:00', endTime: '19:00' }]);
});

test('a new day keeps a time that the partner set while the chooser was open', async ({ ana, home, paint }) => {
  await home.a.patch('tasks', paint, { dueAt: Date.UTC(2030, 0, 15), allDay: true });
  await ana.tap(/^Paint/);
  await ana.tap('Due date 15 Jan 2030');
  await home.b.patch('tasks', paint, { dueAt: Date.UTC(2030, 0, 15, 16), allDay: false });
  await expect(ana.text('16:00')).toBeVisible();
  await ana.role('radio', /20 January 2030/).click();
  await expect.poll(async () => (await home.b.see(paint)).dueAt).toBe(Date.UTC(2030, 0, 20, 16));
});

test('every quick tap on an arrow or a stepper counts', async ({ newPhone, home }) => {
  const ana = await newPhone(home.a);
  await ana.page.clock.install({ time: new Date('2027-01-10T12:00Z') });
  await ana.open();
  await ana.tab('Calendar');
  await tapTimes(ana, 'Next month', 5);
  await expect(ana.text('June 2027')).toBeVisible();

  await ana.tab('Tasks');
  await ana.tap('Paint');
  await ana.tap('Due date None');
  // These months have four, five and six weeks.
  await tapTimes(ana, 'Next month', 5);
  await ana.role('radio', / 10 June 2027/).click();
  await ana.tap('Time None');
  await tapTimes(ana, 'A minute earlier', 3);
  await ana.choose('Set time');
  await expect(ana.button('Time 08:57')).toBeVisible();
});

for (const [locale, firstDay] of [
  ['en-GB', /^Monday/],
  ['en-US', /^Sunday/],
  ['ar-EG', /^السبت/],
] as const) {
  test(`the week starts on the region’s day in ${locale}`, async ({ phoneOf, home }) => {
    const ana = await phoneOf(home.a, { locale });
    await ana.tap('Paint');
    await ana.tap('Due date None');
    await expect(ana.dialog.getByRole('radio').first()).toHaveAccessibleName(firstDay);
  });
}

test('a 12-hour region gets AM and PM', async ({ phoneOf, home, paint }) => {
  await home.a.patch('tasks', paint, { dueAt: Date.UTC(2030, 0, 15), allDay: true });
  const ana = await phoneOf(home.a, { locale: 'en-US' });
  await ana.tap(/^Paint/);
  await ana.tap('Time None');
  await ana.role('radio', '12').click();
  await expect(ana.dialog).toContainText(/12:00\sAM/);
  await ana.role('radio', 'PM').click();
  await ana.role('radio', '7').click();
  await ana.choose('Set time');
  await expect.poll(async () => (await home.b.see(paint)).dueAt).toBe(Date.UTC(2030, 0, 15, 19));
});
