import type { Phone } from './support/phone.ts';
import { dueOnThe, expect, test } from './support/thursday.ts';

const chips = ({ page }: Phone) => page.getByTestId('phrase').filter({ visible: true });

test('the end of a line shows as chips, and sets the task’s fields on both phones', async ({ ana, ben, home }) => {
  await ana.field('Add a task').pressSequentially('Call the plumber tomorrow 9am @Ben');
  await expect(chips(ana)).toContainText(['Tomorrow', '09:00', 'Ben Roy']);
  await ana.page.keyboard.press('Enter');
  await expect(chips(ana)).toHaveCount(0);
  await expect(ben.row('task', 'Call the plumber')).toContainText('Tomorrow, 09:00');

  await ana.goOffline();
  await ana.field('Add a task').fill('Bins every Tuesday');
  await expect(chips(ana)).toContainText(['Every Tuesday']);
  await ana.button('Add').dblclick();
  await ana.add('Add a task', 'Buy sun cream', 'Fix the sat nav', 'Pay rent 1/2');
  await ana.goOnline();
  expect(await home.b.all('task')).toMatchObject([
    { title: 'Call the plumber', assigneeId: home.b.id, ...dueOnThe(8, '09:00') },
    { title: 'Bins', repeat: { every: 1, unit: 'week', weekdays: [2], zone: 'Europe/London' }, ...dueOnThe(12) },
    ...['Buy sun cream', 'Fix the sat nav', 'Pay rent 1/2'].map((title) => ({ title, dueAt: null })),
  ]);
});

test('a tapped chip keeps its words as text, across a restart and for that line only', async ({ ana, home }) => {
  await ana.field('Add a task').fill('Watch Friday @me');
  await ana.button('Due Tomorrow. Keep as text').dblclick();
  await expect(ana.field('Add a task')).toBeFocused();
  await ana.tap('For Ana Lee. Keep as text');
  await ana.tap('“@me” stays as text. Use it');
  await ana.page.reload();
  await expect(chips(ana)).toContainText(['“Friday”', 'Ana Lee']);
  await ana.tap('Add');
  await ana.add('Add a task', 'Swim Friday');
  await ana.settled();
  expect(await home.b.all('task')).toMatchObject([
    { title: 'Watch Friday', assigneeId: home.a.id, dueAt: null },
    { title: 'Swim', ...dueOnThe(8) },
  ]);
});

test('a step takes a date and a name, but no repeat', async ({ ana, home }) => {
  const parentTaskId = await home.a.create('tasks', { listId: home.toDo, title: 'Move house' });
  await ana.tap('Move house');
  await ana.add('Add a subtask', 'Book van @ben sat 9.30');
  await ana.field('Add a subtask').fill('Pack a box every day');
  await expect(ana.text('A subtask cannot repeat, so that stays in its title.')).toBeVisible();
  await ana.page.keyboard.press('Enter');
  await ana.settled();
  expect((await home.b.all('task')).filter((task) => task.parentTaskId === parentTaskId)).toMatchObject([
    { title: 'Book van', assigneeId: home.b.id, ...dueOnThe(9, '09:30') },
    { title: 'Pack a box every day', repeat: null, dueAt: null },
  ]);
});

test('a name stays as text if it fits two members, the list is private, or its member has left', async ({
  ana,
  home,
}) => {
  await home.b.call('patch', '/me', { displayName: 'André' });
  await home.a.create('lists', { kind: 'task', name: 'Gifts', shared: false });
  await ana.field('Add a task').fill('Scarf @an');
  await expect(ana.text('That could be Ana Lee or André. Type more of the name.')).toBeVisible();
  await ana.page.keyboard.type('dre');
  await expect(chips(ana)).toContainText(['André']);

  await ana.role('radio', /Gifts/).click();
  await expect(ana.text('A private task cannot be assigned to someone else.')).toBeVisible();
  await ana.tap('Add');

  await ana.role('radio', 'To do').click();
  await ana.field('Add a task').fill('Keys @andre');
  await expect(chips(ana)).toHaveCount(1);
  await ana.settled();
  expect(await home.b.all('task')).toEqual([]);
  await home.b.leave();
  await expect(chips(ana)).toHaveCount(0);
  await ana.tap('Add');
  await ana.settled();
  expect(await home.a.all('task')).toMatchObject([
    { title: 'Scarf @andre', assigneeId: null },
    { title: 'Keys @andre', assigneeId: null },
  ]);
});

test('nothing is read where no chip could show: in pasted lines, and in shopping', async ({ ana, home }) => {
  await ana.field('Add a task').fill('Swim Friday\nRun tomorrow');
  await expect.poll(() => ana.titles('task')).toEqual(['Swim Friday', 'Run tomorrow']);
  await ana.tab('Shopping');
  await ana.add('Add an item', 'Fish Friday');
  await ana.settled();
  expect(await home.b.all('shoppingItem')).toMatchObject([{ name: 'Fish Friday' }]);
});
