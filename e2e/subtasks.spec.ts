import { expect, test as base } from './support/fixtures.ts';
import { pickDate, pickTime } from './support/forms.ts';

const test = base.extend<{ job: (...steps: string[]) => Promise<{ parent: string; steps: string[] }> }>({
  job: ({ home }, use) =>
    use(async (...titles) => {
      const parent = await home.a.create('tasks', { listId: home.toDo, title: 'Move house' });
      const steps = [];
      for (const title of titles) steps.push(await home.a.create('tasks', { parentTaskId: parent, title }));
      return { parent, steps };
    }),
});

test('a row expands in place, remembers that, and lingers with an Undo when it completes', async ({
  ana,
  ben,
  job,
}) => {
  await job('Pack');
  await ana.tap('Subtasks of Move house, 0 of 1 done');
  await ana.add('Add a subtask', 'Clean');
  await ana.checkbox('Pack').click();
  await expect(ana.page.locator('[aria-live]').getByText('1 of 2 done')).toBeAttached();
  await expect(ben.row('task', 'Move house')).toContainText('1/2');
  await ana.page.clock.install();
  await ana.page.reload();
  await expect(ana.checkbox('Clean')).toBeVisible();

  await ana.page.clock.pauseAt(Date.now() + 5000);
  await ana.checkbox('Clean').click();
  await expect(ana.toast).toContainText('All subtasks done: “Move house” is complete');
  await expect(ana.checkbox('Move house')).toBeChecked();
  await ana.page.clock.runFor(2000);
  await ana.page.clock.resume();
  await expect(ana.checkbox('Move house')).toBeHidden();
  await expect(ana.button('Done (1)')).toBeVisible();
  await ana.tap('Undo');
  await expect(ben.button('Subtasks of Move house, 1 of 2 done')).toBeVisible();
});

test('unticking a step of a done parent brings it back among the open tasks on both', async ({
  ana,
  ben,
  job,
  home,
}) => {
  const { steps } = await job('Pack', 'Clean');
  await ana.tap('Move house');
  await home.a.write('patch', 'tasks', { ids: steps, fields: { status: 'done' } });
  await expect(ben.button('Done (1)')).toHaveAttribute('aria-expanded', 'false');
  await ana.checkbox('Pack').click();
  await ana.tap('Back');
  for (const phone of [ana, ben]) await expect(phone.checkbox('Move house')).not.toBeChecked();
});

test('the editor pastes, renames, assigns, drags and swipes', async ({ ana, ben, job }) => {
  await job();
  for (const phone of [ana, ben]) await phone.tap('Move house');
  await ana.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await ana.page.evaluate(() => navigator.clipboard.writeText('- sand\r\n\r\n* prime\n1. paint\n[ ] tidy\n2 coats'));
  await ana.field('Add a subtask').press('ControlOrMeta+v');
  await expect.poll(() => ben.titles('subtask')).toEqual(['sand', 'prime', 'paint', 'tidy', '2 coats']);

  await ana.tap('Rename prime');
  await ana.field('Subtask title').fill('undercoat');
  await ana.page.keyboard.press('Enter');
  await expect(ana.field('Subtask title')).toBeHidden();
  await ana.tap('Assign paint');
  await ana.choose('Ben Roy');
  await expect(ben.row('subtask', 'paint')).toContainText('BR');

  await ana.drag('tidy', ana.row('subtask', 'undercoat'));
  await expect.poll(() => ben.titles('subtask')).toEqual(['sand', 'tidy', 'undercoat', 'paint', '2 coats']);
  await ana.swipe(ana.row('subtask', 'sand'));
  await expect(ben.rows('subtask')).toHaveCount(4);
  await ana.drag('tidy', ana.row('subtask', 'paint'));
  await ana.tap('Undo');
  await expect.poll(() => ben.titles('subtask')).toEqual(['sand', 'undercoat', 'paint', 'tidy', '2 coats']);
});

test('rows under an expanded parent still drag to the right place', async ({ ana, ben, job, home }) => {
  await job('Pack', 'Clean');
  for (const title of ['Second', 'Third']) await home.a.create('tasks', { listId: home.toDo, title });
  await expect(ana.rows('task')).toHaveCount(3);
  for (const phone of [ana, ben]) await phone.tap(/^Subtasks of/);
  await ana.drag('Third', ana.row('task', 'Second'));
  await ana.drag('Pack', ana.row('subtask', 'Clean'));
  await expect
    .poll(async () => [await ben.titles('task'), await ben.titles('subtask')])
    .toEqual([
      ['Move house', 'Third', 'Second'],
      ['Clean', 'Pack'],
    ]);
});

test('a subtask links to its parent, and moves out and back with its note', async ({ ana, ben, job }) => {
  await job('Pack', 'Clean');
  await ana.tap(/^Subtasks of/);
  await ana.tap('Pack');
  await ana.field('Note').fill('Fragile');
  await ana.tap('More actions');
  await ana.choose('Make it a task of its own');
  await expect(ben.row('task', 'Pack')).toContainText('Fragile');
  await ana.tap('More actions');
  await ana.choose('Make it a subtask');
  await ana.choose(/^Move house/);
  await ana.tap('Move house Parent task');
  await expect.poll(() => ana.titles('subtask')).toEqual(['Clean', 'Pack']);
});

test('a task takes a date, a time and another list, and shows on the calendar', async ({ ana, ben, job, home }) => {
  const { parent, steps } = await job('Pack');
  const later = await home.a.create('lists', { kind: 'task', name: 'Later' });
  await ana.tap('Move house');
  await pickDate(ana, 'Due date', '2020-07-01');
  await pickTime(ana, 'Time', '14:30');
  await ana.tap('List To do');
  await ana.choose('Later');
  await expect(ben.row('task', 'Move house')).toContainText('Overdue · 1 Jul 2020, 14:30');
  await expect
    .poll(() => home.b.see(parent))
    .toMatchObject({ dueAt: Date.UTC(2020, 6, 1, 13, 30), allDay: false, listId: later });
  expect((await home.b.see(steps[0])).listId).toBe(later);

  await ana.tap('Move or delete Pack');
  await ana.choose('Open details');
  await ana.tap('Due date None');
  await ana.choose(/^Today/);
  await ben.tab('Calendar');
  await expect(ben.button('Pack All day · subtask of Move house')).toBeVisible();
  await ana.role('switch', 'Show on calendar').click();
  await expect(ben.text(/^Nothing on this day/)).toBeVisible();
});

test('deleting a parent asks first, and a partner who has it open is told and keeps their words', async ({
  ana,
  ben,
  job,
}) => {
  await job('Pack', 'Clean');
  await ben.page.clock.install();
  await ben.tap('Move house');
  await ben.page.clock.pauseAt(Date.now() + 5000);
  await ben.field('Note').fill('Keys are with the agent');

  await ana.swipe(ana.row('task', 'Move house'));
  await expect(ana.dialog).toContainText('Its 2 subtasks will be deleted with it.');
  await ana.choose('Delete');
  await expect(ben.text('This task is gone')).toBeVisible();
  await expect(ben.button(/not saved.*Keys are with the agent/)).toBeVisible();
  await ben.page.clock.resume();
  await ana.tap('Undo');
  await expect.poll(() => ben.titles('subtask')).toEqual(['Pack', 'Clean']);
});

test('the cursor stays through a save and a partner’s edit, and merely opening writes nothing', async ({
  ana,
  job,
  home,
}) => {
  const { parent } = await job();
  const { cursor } = await home.b.page();
  await ana.tap('Move house');
  for (const name of ['Title', 'Note']) await ana.field(name).click();
  await ana.tap('Back');
  await ana.tap('Move house');
  expect([await ana.pendingMarks.count(), await home.b.changes(cursor)]).toEqual([0, []]);

  await ana.field('Note').pressSequentially('Call agent');
  for (let left = 0; left < 5; left++) await ana.page.keyboard.press('ArrowLeft');
  await expect.poll(async () => (await home.b.see(parent)).note).toBe('Call agent');
  await home.b.patch('tasks', parent, { title: 'Move flat' });
  await expect(ana.field('Title')).toHaveValue('Move flat');
  await ana.page.keyboard.type('the ');
  await expect(ana.field('Note')).toHaveValue('Call the agent');
  await expect.poll(async () => (await home.b.see(parent)).note).toBe('Call the agent');
});

test('a note is saved when the app goes to the background, and one that is too long is kept', async ({
  ana,
  job,
  home,
}) => {
  const { parent } = await job();
  await ana.page.clock.install();
  await ana.tap('Move house');
  await ana.page.clock.pauseAt(Date.now() + 5000);
  await ana.field('Note').fill('In a hurry');
  await ana.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(async () => (await home.b.see(parent)).note).toBe('In a hurry');
  await ana.page.clock.resume();

  await ana.field('Note').fill('long '.repeat(401));
  await ana.tap('Back');
  await expect(ana.toast).toContainText('Not saved: Note can be at most 2000 characters');
  await ana.tap(/^Move house/);
  await expect(ana.field('Note')).toHaveValue('long '.repeat(401));
});

test('a tick survives closing the app at once, and is pending offline', async ({ ana, job }) => {
  await job('Pack', 'Clean');
  await ana.tap(/^Subtasks of/);
  await expect.poll(() => ana.stored()).toContain('Clean');
  await ana.cutServer();
  await ana.checkbox('Pack').click();
  await ana.page.reload();
  await expect(ana.checkbox('Pack')).toBeChecked();
  await expect(ana.row('subtask', 'Pack').getByRole('img', { name: 'Waiting to sync' })).toBeVisible();
});
