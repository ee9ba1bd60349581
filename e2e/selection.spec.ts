import { doubleTap } from './support/fingers.ts';
import { expect } from './support/fixtures.ts';
import { allDay, numbered, test } from './support/jobs.ts';
import type { Phone } from './support/phone.ts';

async function select(phone: Phone, ...titles: string[]) {
  for (const title of titles) await phone.checkbox(`Select ${title}`).click();
}

test('giving ten steps to Ben for the weekend takes 16 taps, closing included', async ({ ana, home, job }) => {
  await job(numbered(30));
  await ana.tap('Move house');
  await ana.page.evaluate('window.taps = 0; addEventListener("pointerdown", () => taps++, true)');
  await ana.tap('Select');
  await select(ana, ...numbered(10).map(({ title }) => title));
  await ana.tap('Assign');
  await ana.choose('Ben Roy');
  await expect(ana.toast).toContainText('Assigned 10 subtasks to Ben Roy');
  await ana.tap('Date');
  await ana.choose(/^This weekend/);
  await ana.tap('Stop selecting');
  expect(await ana.page.evaluate('taps')).toBe(16);

  const bens = async () => (await home.b.all('task')).filter(({ assigneeId }) => assigneeId === home.b.id);
  await expect.poll(async () => (await bens()).filter(({ dueAt }) => dueAt)).toHaveLength(10);
  await ana.tap('Undo');
  await expect.poll(async () => (await bens()).map(({ dueAt }) => dueAt)).toEqual(Array(10).fill(null));
});

test('a long press begins selecting, and ticking all completes the parent once', async ({ ana, job }) => {
  await job(numbered(3));
  await ana.tap('Move house');
  await ana.field('Add a subtask').fill('Half a st');
  await ana.button('Rename Step 2').click({ delay: 700 });
  await expect(ana.text('1 selected')).toBeVisible();
  await ana.tap('Select all');
  await doubleTap(ana.button('Tick'));
  await expect(ana.toast).toContainText('Done: 3 subtasks. All subtasks done: “Move house” is complete');
  await expect(ana.field('Add a subtask')).toHaveValue('Half a st');
  await ana.tap('Undo');
  await expect(ana.role('progressbar', '0 of 3 done')).toBeVisible();
});

test('the count and the message leave out what the partner took away meanwhile', async ({ ana, home, job }) => {
  const { steps } = await job(numbered(4));
  await ana.tap('Move house');
  await ana.tap('Select');
  await select(ana, 'Step 1', 'Step 2', 'Step 3', 'Step 4');
  await home.b.patch('tasks', steps[0], { parentTaskId: null });
  await expect(ana.text('3 selected')).toBeVisible();
  await ana.tap('Assign');
  await home.b.delete('tasks', steps[1]);
  await expect(ana.text('2 selected')).toBeVisible();
  await ana.choose('Ben Roy');
  await expect(ana.toast).toContainText('Assigned 2 subtasks to Ben Roy');
  await ana.settled();
  expect((await home.b.see(steps[0])).assigneeId).toBeNull();
});

test('tasks and steps move to a private list together after one question, offline too', async ({ ana, home, job }) => {
  await job(numbered(2));
  await home.a.create('tasks', { listId: home.toDo, title: 'Ring' });
  await home.a.create('lists', { kind: 'task', name: 'Gifts', shared: false });
  await expect(ana.role('radio', /Gifts/)).toBeVisible();
  await ana.tap(/^Subtasks of/);
  await ana.goOffline();
  await ana.tap('Select tasks');
  await select(ana, 'Step 2', 'Ring');
  await ana.tap('Move');
  await ana.choose(/^Gifts/);
  await expect(ana.dialog).toContainText('Ben Roy will lose sight of 1 task and 1 subtask');
  await ana.choose('Move');
  await expect(ana.toast).toContainText('Moved 1 task and 1 subtask to “Gifts”. They will be private once sent');
  await ana.goOnline();
  expect((await home.b.all('task')).map(({ title }) => title).sort()).toEqual(['Move house', 'Step 1']);

  await ana.tap('Select tasks');
  await ana.tap('Select all');
  await ana.tap('Assign');
  await expect(ana.dialog).toContainText('Ana Lee');
  await expect(ana.dialog).not.toContainText('Ben Roy');
});

test('deleting several asks once about subtasks, or about a chore, and one Undo brings all back', async ({
  ana,
  ben,
  home,
  job,
}) => {
  await job(numbered(2));
  const repeat = { every: 1, unit: 'week', from: 'due', zone: 'Europe/London' };
  await home.a.create('tasks', { listId: home.toDo, title: 'Rent' });
  await home.a.create('tasks', { listId: home.toDo, title: 'Bins', repeat });
  await ana.tap('Move or delete Rent');
  await ana.choose('Select');
  await select(ana, 'Move house');
  await ana.tap('Delete');
  await expect(ana.dialog).toContainText('Delete 2 tasks?2 subtasks inside will be deleted too.');
  await ana.choose('Cancel');
  await select(ana, 'Bins');
  await ana.tap('Delete');
  await ana.choose('Skip this time And delete 2 tasks, with 2 subtasks');
  await expect(ana.toast).toContainText('Deleted 2 tasks. Skipped “Bins”. Next:');
  await expect.poll(() => ben.titles('task')).toEqual(['Bins']);
  await ana.tap('Undo');
  await expect.poll(() => ben.titles('task')).toEqual(['Move house', 'Rent', 'Bins']);
  await expect.poll(() => home.b.all('task')).toHaveLength(5);
});

test('all that is overdue can be put off from Today', async ({ ana, home, job }) => {
  await job(numbered(2).map((step) => ({ ...step, ...allDay('2020-01-01') })));
  await home.a.create('tasks', { listId: home.toDo, title: 'Rent', ...allDay('2020-01-01') });
  await ana.role('radio', /^Today/).click();
  await expect(ana.checkbox('Rent')).toBeVisible();
  await ana.tap('Select tasks');
  await ana.tap('Select all');
  await ana.tap('Date');
  await ana.choose(/^Tomorrow/);
  await expect(ana.toast).toContainText('Set 1 task and 2 subtasks for Tomorrow');
  await expect(ana.text(/^Overdue/)).toHaveCount(0);
});
