import { doubleTap } from './support/fingers.ts';
import { expect } from './support/fixtures.ts';
import { pickDate } from './support/forms.ts';
import { allDay, numbered, test } from './support/jobs.ts';
import { centreOf } from './support/phone.ts';

test('Task detail shows nine steps of thirty, with every chip set, and a step’s date is two taps', async ({
  ana,
  home,
  job,
}) => {
  const set = { assigneeId: home.b.id, dueAt: Date.UTC(2099, 0, 15, 9) };
  const repeat = { every: 1, unit: 'week', from: 'due', zone: 'Europe/London' };
  await job(
    numbered(30).map((step) => ({ ...step, ...set })),
    { ...set, repeat, reminder: 'hour', note: 'Keys are with the agent' },
  );
  await ana.tap(/^Move house/);
  await expect(ana.row('subtask', 'Step 9')).toBeInViewport({ ratio: 1 });
  await ana.tap(/^Set the date of Step 2,/);
  await ana.choose(/^Tomorrow/);
  await expect(ana.button('Set the date of Step 2, now Tomorrow')).toBeVisible();
  await expect(ana.row('subtask', 'Step 2')).toContainText('09:00');
});

test('a folded parent names the next step, the overdue and whose are left, and a done row its finisher', async ({
  ana,
  home,
  job,
}) => {
  const { steps } = await job([
    { title: 'Give notice', assigneeId: home.a.id, ...allDay('2020-01-01') },
    { title: 'Book the van', assigneeId: home.b.id },
    { title: 'Pack', assigneeId: home.b.id, ...allDay('2020-01-01') },
  ]);
  await home.b.patch('tasks', steps[0], { status: 'done' });
  const parent = ana.row('task', 'Move house');
  await expect(parent).toContainText('1 overdue · Next: Book the van');
  await expect(parent.getByLabel(/ left for /)).toHaveAttribute('aria-label', '2 left for Ben Roy');
  await ana.tap(/^Subtasks of/);
  await expect(ana.row('subtask', 'Give notice')).toContainText(/Done by Ben Roy · Today, \d\d:\d\d/);
  await expect(ana.row('subtask', 'Give notice')).not.toContainText('AL');
});

test('done steps can be hidden, which is remembered, and a ticked one waits for the finger', async ({ ana, job }) => {
  await job([
    { title: 'Give notice', status: 'done' },
    { title: 'Pack the books in the hall and those in the loft too' },
    { title: 'Clean' },
  ]);
  await ana.tap('Move house');
  await ana.tap('Hide done');
  await expect(ana.checkbox('Give notice')).toBeHidden();
  await ana.page.clock.install();
  await ana.page.reload();
  await ana.tap(/^Subtasks of/);
  await expect(ana.rows('subtask')).toHaveCount(2);

  await ana.page.clock.pauseAt(Date.now() + 5000);
  const place = await centreOf(ana.checkbox('Clean'));
  await ana.checkbox(/^Pack/).click();
  await expect(ana.checkbox(/^Pack/)).toBeChecked();
  expect(await centreOf(ana.checkbox('Clean'))).toEqual(place);
  await ana.page.clock.resume();
  await expect.poll(() => ana.titles('subtask')).toEqual(['Clean']);
  await ana.tap('Show done');
  await expect(ana.rows('subtask')).toHaveCount(3);
});

test('a parent’s new date offers to move its open steps, and one Undo takes back both', async ({ ana, home, job }) => {
  const { parent, steps } = await job(
    [
      { title: 'Pack', ...allDay('2030-01-10') },
      { title: 'Notice', status: 'done', ...allDay('2030-01-02') },
      { title: 'Clean' },
    ],
    allDay('2030-01-15'),
  );
  const days = () =>
    Promise.all(
      [parent, ...steps].map(async (id) => {
        const { dueAt } = await home.b.see(id);
        return dueAt && new Date(dueAt).getUTCDate();
      }),
    );
  await ana.tap(/^Move house/);
  await pickDate(ana, 'Due date', '2030-01-22');
  await ana.choose('Move it 7 days later');
  await expect(ana.toast).toContainText('Moved “Move house” and 1 subtask 7 days later');
  await expect.poll(days).toEqual([22, 17, 2, null]);
  await ana.tap('Undo');
  await expect.poll(days).toEqual([15, 10, 2, null]);

  await pickDate(ana, 'Due date', '2030-01-14');
  await expect(ana.button('Move it 1 day earlier')).toBeVisible();
  await ana.choose('Keep its date');
  await expect.poll(days).toEqual([14, 10, 2, null]);
});

test('Duplicate opens one unticked copy, also on a double tap, and Undo returns to the original', async ({
  ana,
  ben,
  job,
}) => {
  await job([
    { title: 'Tent', status: 'done' },
    { title: 'Stove', status: 'done' },
  ]);
  await ana.tap('Done (1)');
  await ana.tap(/^Move house/);
  await ana.tap('More actions');
  await doubleTap(ana.button('Duplicate'));
  await expect(ana.checkbox('Tent')).not.toBeChecked();
  await expect(ben.button('Subtasks of Move house, 0 of 2 done')).toHaveCount(1);
  await ana.tap('Undo');
  await expect(ana.checkbox('Tent')).toBeChecked();
  await expect(ben.rows('task')).toHaveCount(0);
});

test('a step dropped among tasks becomes a task, and a task dropped among steps a step', async ({
  ana,
  ben,
  home,
  job,
}) => {
  await job([{ title: 'Pack' }, { title: 'Clean' }]);
  for (const title of ['Van', 'Rent']) await home.a.create('tasks', { listId: home.toDo, title });
  await expect(ana.rows('task')).toHaveCount(3);
  for (const phone of [ana, ben]) await phone.tap(/^Subtasks of/);
  await ana.drag('Pack', ana.row('task', 'Van'));
  await expect(ana.toast).toContainText('“Pack” is now a task in “To do”');
  await expect.poll(() => ben.titles('task')).toEqual(['Move house', 'Van', 'Pack', 'Rent']);

  await ana.drag('Rent', ana.row('subtask', 'Clean'));
  await expect(ana.toast).toContainText('“Rent” is now a subtask of “Move house”');
  await expect.poll(() => ben.titles('subtask')).toEqual(['Rent', 'Clean']);
  await ana.tap('Undo');
  await expect.poll(() => ben.titles('task')).toEqual(['Move house', 'Van', 'Pack', 'Rent']);
});

test('a note’s web address, mail address and phone number can be tapped, and nothing else', async ({ ana, job }) => {
  await job([], { note: 'example.com/vans, jo@example.com, 020 7946 0123, javascript:alert(1), ftp://example.com' });
  await ana.tap(/^Move house/);
  await expect(ana.page.getByRole('link').filter({ visible: true })).toHaveCount(3);
  await expect(ana.role('link', 'Call 020 7946 0123')).toBeVisible();
  await ana.page.evaluate('window.opened = []; window.open = (url) => void opened.push(url); 0');
  await ana.role('link', 'Open example.com/vans').click();
  await ana.role('link', 'Write to jo@example.com').click();
  expect(await ana.page.evaluate('opened')).toEqual(['https://example.com/vans', 'mailto:jo@example.com']);
});
