import type { Locator } from '@playwright/test';
import { restFingerOn, tapQuickly } from './support/fingers.ts';
import { expect, test } from './support/fixtures.ts';
import { centreOf, type Phone } from './support/phone.ts';

const placesOf = (rows: Locator) => rows.evaluateAll((all) => all.map((row) => row.getBoundingClientRect().top));

/** From here on, the app's time passes only when the test says so. */
async function stopTime({ page }: Phone) {
  await page.clock.install();
  await page.waitForTimeout(1200);
  await page.clock.pauseAt(Date.now() + 5000);
}

test('ticked items stay, struck through, until a second after the last touch', async ({ ana }) => {
  await ana.tab('Shopping');
  await ana.add('Add an item', 'Milk', 'Eggs', 'Tea', 'Jam');
  await stopTime(ana);
  const places = await placesOf(ana.rows('item'));
  await tapQuickly(ana.page, await centreOf(ana.checkbox(/^Milk/)), await centreOf(ana.checkbox(/^Eggs/)));
  await ana.page.clock.runFor(800);
  await ana.checkbox(/^Tea/).click();
  await ana.page.clock.runFor(800);
  await expect(ana.rows('item')).toHaveText([/Milk/, /Eggs/, /Tea/, /Jam/]);
  await expect(ana.text('Milk')).toHaveCSS('text-decoration-line', 'line-through');
  expect(await placesOf(ana.rows('item'))).toEqual(places);

  await ana.page.clock.runFor(600);
  await expect(ana.rows('item')).toHaveText([/Jam/, /Milk/, /Eggs/, /Tea/]);
  await ana.checkbox(/^Tea/).click();
  await expect(ana.checkbox(/^Tea/)).not.toBeChecked();
  await expect(ana.rows('item')).toHaveText([/Jam/, /Milk/, /Eggs/, /Tea/]);
  await ana.page.clock.resume();
  await expect(ana.rows('item')).toHaveText([/Tea/, /Jam/, /Milk/, /Eggs/]);
});

test('a partner’s tick, deletion and addition move nothing under a finger', async ({ ana, home }) => {
  const ids = [];
  for (const title of ['One', 'Two', 'Three']) ids.push(await home.b.create('tasks', { listId: home.toDo, title }));
  await expect(ana.rows('task')).toHaveCount(3);
  const place = await centreOf(ana.checkbox('Three'));
  const lift = await restFingerOn(ana.checkbox('Three'));
  await home.b.create('tasks', { listId: home.toDo, title: 'First', order: -1 });
  await home.b.delete('tasks', ids[1]);
  await home.b.patch('tasks', ids[0], { status: 'done' });
  await expect(ana.checkbox('One')).toBeChecked();
  await ana.page.waitForTimeout(1500);
  expect(await ana.titles('task')).toEqual(['One', 'Three']);
  expect(await centreOf(ana.checkbox('Three'))).toEqual(place);
  await lift();
  await expect.poll(() => ana.titles('task')).toEqual(['First', 'Three']);
});

test('one’s own addition, expansion and deletion show at once, and leave a ticked row in place', async ({
  ana,
  home,
}) => {
  await home.a.create('tasks', { listId: home.toDo, title: 'One' });
  const parentTaskId = await home.a.create('tasks', { listId: home.toDo, title: 'Job' });
  await home.a.create('tasks', { parentTaskId, title: 'Step' });
  await stopTime(ana);
  await ana.checkbox('One').click();
  await ana.add('Add a task', 'Two');
  await ana.tap(/^Subtasks of Job/);
  await expect(ana.checkbox('Step')).toBeVisible();
  expect(await ana.titles('task')).toEqual(['One', 'Job', 'Two']);
  const place = await centreOf(ana.checkbox('Job'));
  await ana.button('Move or delete Job').press('Enter');
  await ana.choose('Delete');
  await ana.choose('Delete');
  await expect.poll(() => centreOf(ana.checkbox('Two'))).toEqual(place);
});

test('a parent that a partner completes stays open while a step is being typed in it', async ({ ana, home }) => {
  const parentTaskId = await home.a.create('tasks', { listId: home.toDo, title: 'Job' });
  const step = await home.a.create('tasks', { parentTaskId, title: 'Step' });
  await ana.tap(/^Subtasks of Job/);
  await ana.field('Add a subtask').fill('Half a st');
  await ana.page.clock.install();
  await home.b.patch('tasks', step, { status: 'done' });
  await expect(ana.checkbox('Job')).toBeChecked();
  await ana.page.clock.runFor(3000);
  await expect(ana.field('Add a subtask')).toBeFocused();
  await ana.field('Add a subtask').clear();
  await ana.field('Add a subtask').blur();
  await expect(ana.checkbox('Job')).toBeHidden();
});

test('the last tick in Task detail does not move the subtasks', async ({ ana, home }) => {
  const parentTaskId = await home.a.create('tasks', { listId: home.toDo, title: 'Job' });
  await home.a.create('tasks', { parentTaskId, title: 'Step' });
  await ana.tap('Job');
  const place = await centreOf(ana.checkbox('Step'));
  await ana.checkbox('Step').click();
  await expect(ana.text(/^Finished by/)).toBeVisible();
  expect(await centreOf(ana.checkbox('Step'))).toEqual(place);
});

test('going offline and a refusal move no row or control, and hide none', async ({ ana, home }) => {
  for (let n = 0; n < 12; n++) await home.b.create('tasks', { listId: home.toDo, title: `Task ${n}` });
  const listId = await home.b.create('lists', { kind: 'task', name: 'Garden' });
  await ana.role('radio', 'Garden').click();
  await expect(ana.rows('task')).toHaveCount(12);
  const everything = ana.rows('task').or(ana.field('Add a task')).or(ana.button('Settings'));
  const places = await placesOf(everything);
  await ana.setOffline(true);
  await expect(ana.button('Offline')).toBeVisible();
  expect(await placesOf(everything)).toEqual(places);

  await ana.add('Add a task', 'Mow');
  await expect(ana.checkbox('Mow')).toBeInViewport({ ratio: 1 });
  await ana.checkbox('Mow').hover();
  await ana.page.mouse.wheel(0, -1000);
  await home.b.patch('lists', listId, { shared: false });
  await ana.setOffline(false);
  await expect(ana.button(/^1 edit not saved/)).toBeVisible();
  await expect.poll(() => placesOf(everything)).toEqual(places);
  await expect(async () => {
    await ana.page.mouse.move(195, 400);
    await ana.page.mouse.wheel(0, 1000);
    await expect(ana.row('task', 'Task 11')).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
  await ana.checkbox('Task 11').click({ trial: true });
});

test('a drop that changes nothing snaps back, as does one that is cancelled', async ({ ana, home }) => {
  const parentTaskId = await home.a.create('tasks', { listId: home.toDo, title: 'Job' });
  await home.a.create('tasks', { parentTaskId, title: 'Step' });
  await home.a.create('tasks', { listId: home.toDo, title: 'Other' });
  const listId = await home.a.create('lists', { kind: 'task', name: 'Mine', shared: false });
  await home.a.create('tasks', { listId, title: 'Secret' });
  await expect(ana.rows('task')).toHaveCount(3);
  await ana.tap(/^Subtasks of Job/);
  const rows = ana.rows('task').or(ana.rows('subtask'));
  const places = await placesOf(rows);

  await ana.drag('Step', ana.row('task', 'Secret'));
  await ana.choose('Cancel');
  await expect.poll(() => placesOf(rows)).toEqual(places);
  await ana.drag('Job', ana.field('Add a subtask'));
  await expect.poll(() => placesOf(rows)).toEqual(places);
  await ana.drag('Other', ana.row('task', 'Secret'));
  await ana.choose('Cancel');
  await expect.poll(() => placesOf(rows)).toEqual(places);
});

test('a row lands wherever around its new place it is let go, also exactly on it', async ({ ana }) => {
  await ana.add('Add a task', 'One', 'Two');
  const { mouse } = ana.page;
  const [first, second] = await placesOf(ana.rows('task'));
  // The first few points of a drag only start it.
  for (let extra = 0; extra <= 6; extra++) {
    const titles = await ana.titles('task');
    const { x, y } = await centreOf(ana.button(`Move or delete ${titles[0]}`));
    const distance = second - first + extra;
    await mouse.move(x, y);
    await mouse.down();
    await ana.page.waitForTimeout(150);
    await mouse.move(x, y + distance, { steps: distance });
    await mouse.up();
    await expect.poll(() => ana.titles('task')).toEqual(titles.reverse());
    await expect.poll(() => placesOf(ana.rows('task'))).toEqual([first, second]);
  }
});

test('ticks and drags give a light pulse', async ({ ana }) => {
  await ana.add('Add a task', 'One', 'Two', 'Three');
  const pulses: number[] = [];
  await ana.page.exposeFunction('pulse', (ms: number) => pulses.push(ms));
  await ana.page.evaluate('void (navigator.vibrate = pulse)');
  await ana.checkbox('Three').click();
  await expect.poll(() => pulses).toEqual([10]);
  await ana.drag('One', ana.row('task', 'Two'));
  await expect.poll(() => pulses).toEqual([10, 10, 10]);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`a ticked row slides away only if motion is not reduced: ${reducedMotion}`, async ({ ana }) => {
    await ana.add('Add a task', 'One', 'Two');
    await ana.page.emulateMedia({ reducedMotion });
    await stopTime(ana);
    await ana.checkbox('One').click();
    const lefts = new Set<number>();
    for (let elapsed = 0; elapsed < 1500; elapsed += 50) {
      await ana.page.clock.runFor(50);
      const seen = await ana.row('task', 'One').evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().x));
      for (const left of seen) lefts.add(left);
    }
    expect(await ana.titles('task')).toEqual(['Two']);
    expect(lefts.size > 1).toBe(reducedMotion === 'no-preference');
  });
}
