import { expect, test as base } from './support/fixtures.ts';
import { pickDate, pickTime } from './support/forms.ts';
import type { Phone } from './support/phone.ts';

// Far enough ahead that no round is finished late. This year has the calendar of 2027.
const YEAR = 2038;
const WEEKLY = { every: 1, unit: 'week', from: 'due', zone: 'Europe/London' };
const day = (date: string) => ({ dueAt: Date.parse(`${YEAR}-${date}`), allDay: true });

const test = base.extend<{ addBins: (fields?: object) => Promise<string> }>({
  addBins: ({ home }, use) =>
    use((fields) =>
      home.a.create('tasks', { listId: home.toDo, title: 'Bins', repeat: WEEKLY, ...day('01-12'), ...fields }),
    ),
});

/** Waits until the chore has one row, which says this. */
const expectRow = (phone: Phone, text: string) => expect(phone.rows('task')).toHaveText([new RegExp(text)]);

async function finishEach(phone: Phone, ...nextRows: string[]) {
  for (const text of nextRows) {
    await phone.checkbox('Bins').click();
    await expectRow(phone, text);
  }
}

async function openEditor(phone: Phone) {
  await phone.tap(/^Bins/);
  await phone.tap(/^Repeat/);
  await phone.choose('Custom…');
}

async function deleteBins(phone: Phone, answer: RegExp) {
  await phone.tap('Move or delete Bins');
  await phone.choose('Delete');
  await phone.choose(answer);
}

test('a task becomes a chore taken in turns, and a tick gives the next round and can be undone', async ({
  addBins,
  ana,
  ben,
}) => {
  await addBins({ repeat: null });
  await ana.tap(/^Bins/);
  await ana.tap('Repeat None');
  await ana.choose('Every Tuesday');
  await ana.tap('Repeat Every Tuesday');
  await ana.choose(/^Take turns/);
  await ana.tap('Back');
  await expectRow(ben, 'Every Tuesday · Ana Lee’s turn');

  await ana.checkbox('Bins').click();
  await expect(ana.toast).toContainText(`Done: “Bins”. Next: 19 Jan ${YEAR} · Ben Roy’s turn`);
  await expectRow(ben, `19 Jan ${YEAR} · Every Tuesday · Ben Roy’s turn`);
  await ana.tap('Undo');
  for (const phone of [ana, ben]) await expectRow(phone, `12 Jan ${YEAR}`);
  await ana.tap('Settings');
  await ana.tap(/^Recently deleted/);
  await expect(ana.text(/^Nothing/)).toBeVisible();
});

test('steps ticked offline on two phones make one next round, with its steps moved along', async ({
  addBins,
  home,
  ana,
  ben,
}) => {
  const parentTaskId = await addBins(day('01-11'));
  await home.a.create('tasks', { parentTaskId, title: 'Sort', ...day('01-09') });
  await home.a.create('tasks', { parentTaskId, title: 'Carry' });
  for (const [phone, step] of [[ana, 'Sort'] as const, [ben, 'Carry'] as const]) {
    await phone.tap(/^Bins/);
    await expect(phone.rows('subtask')).toHaveCount(2);
    await phone.goOffline();
    await phone.checkbox(step).click();
  }
  for (const phone of [ana, ben]) await phone.goOnline();
  await ana.tap(`Repeat Next: 18 Jan ${YEAR}`);
  await expect(ana.row('subtask', 'Sort')).toContainText('16 Jan');
  await ben.tap('Back');
  await expectRow(ben, `18 Jan ${YEAR}.*0/2`);
});

test('every 2 weeks on Sunday and Tuesday keeps the weeks of the phone that set it', async ({
  addBins,
  phoneOf,
  home,
  ben,
}) => {
  await addBins({ repeat: null, ...day('01-03') });
  const ana = await phoneOf(home.a, { locale: 'en-US', timezoneId: 'America/Los_Angeles' });
  await openEditor(ana);
  await ana.tap('Less often');
  await ana.checkbox('Tuesday').click();
  await expect(ana.text(/^Jan\s3,.*Jan\s5,.*Jan\s17,.*Jan\s19,/)).toBeVisible();
  await ana.tap('Save repeat');
  await ana.tap('Back');
  await expectRow(ben, 'Every 2 weeks on Sun and Tue');
  await finishEach(ben, '5 Jan', '17 Jan');
  await expectRow(ana, 'Jan 17');
  await finishEach(ana, 'Jan 19');
});

test('the 31st returns after February, though a round was moved and the time changed', async ({ addBins, ana }) => {
  await addBins({ repeat: { ...WEEKLY, unit: 'month' }, ...day('01-31') });
  await finishEach(ana, '28 Feb');
  await openEditor(ana);
  await pickTime(ana, 'Time', '19:00');
  await ana.tap('Save repeat');
  await pickDate(ana, 'Due date', `${YEAR}-02-20`);
  await ana.tap('Back');
  await finishEach(ana, `31 Mar ${YEAR}, 19:00`, `30 Apr ${YEAR}, 19:00`);

  await ana.tap(/^Done \(1\)/);
  await expect(ana.rows('task')).toHaveCount(2);
  await ana.button(/^Bins/).first().click();
  await expect(ana.button(/Done by Ana Lee/)).toHaveText([/31 Mar/, /20 Feb/, /31 Jan/]);
});

test('a chore at 02:30 in Berlin is at 03:30 only on the day that the clocks change', async ({
  addBins,
  phoneOf,
  home,
}) => {
  const repeat = { ...WEEKLY, unit: 'day', zone: 'Europe/Berlin' };
  await addBins({ repeat, dueAt: Date.parse(`${YEAR}-03-27T01:30Z`), allDay: false });
  const ana = await phoneOf(home.a, { timezoneId: 'Europe/Berlin' });
  await expectRow(ana, '02:30');
  await ana.goOffline();
  await finishEach(ana, `28 Mar ${YEAR}, 03:30`, `29 Mar ${YEAR}, 02:30`);
});

test('a late chore that counts from when it is done comes back that long after today', async ({ addBins, ana }) => {
  await addBins({ dueAt: Date.parse('2020-01-06') });
  await openEditor(ana);
  await ana.checkbox('Monday').click();
  await expect(ana.role('alert', /.*/).filter({ hasText: 'Choose at least one weekday' })).toBeVisible();
  await ana.tap('week');
  await ana.choose('day');
  await ana.field('Number of days').fill('30');
  await ana.role('radio', 'After it’s done').click();
  await ana.tap('Back');
  await ana.choose('Keep editing');
  await ana.tap('Save repeat');
  await ana.tap('Back');
  await expectRow(ana, 'Overdue.*Every 30 days after it’s done');
  const today = Date.parse(new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/London' }));
  const format = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', timeZone: 'UTC' });
  await finishEach(ana, format.format(today + 30 * 86_400_000));
});

test('deleting asks whether to skip or stop, two skips skip once, and a late stop reaches the open round', async ({
  addBins,
  home,
  ana,
  ben,
}) => {
  await addBins({ takeTurns: true, assigneeId: home.a.id });
  await ben.tap('Dismiss notification');
  await expectRow(ben, '12 Jan');
  await ben.goOffline();
  for (const phone of [ben, ana]) await deleteBins(phone, /^Skip this time/);
  await expect(ana.toast).toContainText(`Skipped “Bins”. Next: 19 Jan ${YEAR} · Ana Lee’s turn`);
  for (const phone of [ben, ana]) await expectRow(phone, '19 Jan');

  await deleteBins(ben, /^Stop repeating/);
  await finishEach(ana, '26 Jan');
  await ben.goOnline();
  await expect(ana.rows('task')).toHaveCount(0);
  await ben.tap(/^Done \(1\)/);
  await expectRow(ben, 'Done by Ana Lee');
  await ben.tap(/^Bins/);
  await expect(ben.button(/^12 Jan.*Skipped/)).toBeVisible();
});
