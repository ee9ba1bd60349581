import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';

const groundOf = (part: Locator) => part.evaluate((element) => getComputedStyle(element).backgroundColor);

test('the way to the lists is beside the chips, with no list, one or many', async ({ ana, home }) => {
  const header = ana.page.getByTestId('header').filter({ visible: true });
  for (const tab of ['Tasks', 'Shopping']) {
    await ana.tab(tab);
    await expect(header.getByRole('button')).toHaveCount(1);
    await expect(ana.button('Lists')).toBeInViewport({ ratio: 1 });
  }
  await home.a.delete('lists', home.groceries);
  await expect(ana.text('No shopping list')).toBeVisible();
  await expect(ana.button('Lists')).toBeInViewport({ ratio: 1 });
  for (let n = 0; n < 6; n++) await home.a.create('lists', { kind: 'shopping', name: `Another shop ${n}` });
  await expect(ana.role('radio', 'Another shop 5')).toBeAttached();
  await expect(ana.button('Lists')).toBeInViewport({ ratio: 1 });
});

test('Sam and Sue differ in initials and colour, alike on both phones', async ({ ana, ben, home }) => {
  for (const [member, displayName] of [
    [home.a, 'Sam'],
    [home.b, 'Sue'],
  ] as const) {
    await member.call('patch', '/me', { displayName });
    await member.create('tasks', { listId: home.toDo, title: 'Job', assigneeId: member.id });
  }
  const colours = [];
  for (const phone of [ana, ben]) {
    const [sam, sue] = [phone.role('img', 'Sam'), phone.role('img', 'Sue')];
    await expect(sam.or(sue)).toHaveText(['Sa', 'Su']);
    colours.push([await groundOf(sam), await groundOf(sue)]);
  }
  expect(colours[0]).toEqual(colours[1]);
  expect(new Set(colours[0]).size).toBe(2);
});

test('an off switch is hollow, the overdue stripe is straight, and the active tab has a pill', async ({
  ana,
  home,
}) => {
  await home.a.create('tasks', { listId: home.toDo, title: 'Late', dueAt: 1e12 });
  const row = ana.row('task', 'Late');
  const [card, stripe] = [(await row.boundingBox())!, (await row.getByTestId('overdue-stripe').boundingBox())!];
  const corner = 12;
  expect(stripe.y).toBeGreaterThanOrEqual(card.y + corner);
  expect(stripe.y + stripe.height).toBeLessThanOrEqual(card.y + card.height - corner);

  await ana.tab('Wishes');
  const pills = ana.page.getByTestId('tab-pill');
  const shown = await pills.evaluateAll((all) => all.map((pill) => pill.checkVisibility({ opacityProperty: true })));
  expect(shown).toEqual([false, false, false, true, false]);

  await ana.tap('Settings');
  const toggle = ana.page.getByRole('switch').first();
  const hollow = 'rgba(0, 0, 0, 0)';
  await expect(toggle.getByTestId('track')).not.toHaveCSS('background-color', hollow);
  await toggle.click();
  await expect(toggle.getByTestId('track')).toHaveCSS('background-color', hollow);
});

/** Text that reaches past any box around it, other than a row that scrolls sideways. */
function overflowingText() {
  const overflows = (label: HTMLElement) => {
    const { left, right } = label.getBoundingClientRect();
    for (let box = label.parentElement; box && box.role !== 'radiogroup'; box = box.parentElement) {
      const edges = box.getBoundingClientRect();
      if (edges.width > 0 && (right > edges.right + 1 || left < edges.left - 1)) return true;
    }
    return false;
  };
  return [...document.querySelectorAll<HTMLElement>('div[dir=auto], h1')]
    .filter((label) => label.offsetParent && label.textContent.includes('WWW') && overflows(label))
    .map((label) => label.textContent);
}

test('long unbroken text wraps, and no header has more than three icons', async ({ phoneOf, home }, info) => {
  const { a, toDo, groceries } = home;
  const long = (start: string, length: number) => start.padEnd(length, 'W');
  const date = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/London' });
  const note = long('Note', 200);
  await a.call('patch', '/me', { displayName: long('Ana', 40) });
  await a.patch('lists', toDo, { name: long('Chores', 40) });
  const parentTaskId = await a.create('tasks', { listId: toDo, title: long('Job', 200), note, assigneeId: a.id });
  await a.create('tasks', { parentTaskId, title: long('Step', 200), dueAt: Date.now() });
  await a.create('shopping-items', { listId: groceries, name: long('Tea', 100), quantity: long('2', 30), note });
  await a.create('check-ins', { venueName: long('Shop', 60), amount: 1, currency: 'GBP', note });
  await a.create('wishes', { title: long('Wish', 80), note, points: 5 });
  await a.create('events', { title: long('Event', 120), date });

  const ana = await phoneOf(a, { viewport: { width: 360, height: 740 } });
  let count = 10;
  async function visit(tab: string, ...buttons: (string | RegExp)[]) {
    await ana.tab(tab);
    for (const button of buttons) await ana.button(button).last().click();
    await expect(ana.text(/WWW/).first()).toBeVisible();
    const name = `${tab} ${buttons.join(' ')}`;
    await ana.page.screenshot({ path: info.outputPath(`${count++} ${tab}.png`) });
    expect.soft(await ana.page.evaluate(overflowingText), name).toEqual([]);
    expect.soft(await ana.page.getByTestId('header').getByRole('button').count(), name).toBeLessThanOrEqual(3);
    for (let depth = 0; depth < buttons.length; depth++) await ana.tap('Back');
  }
  for (const tab of ['Tasks', 'Shopping', 'Spending', 'Wishes', 'Calendar']) await visit(tab);
  await visit('Tasks', /^Job/);
  await visit('Tasks', 'Lists');
  await visit('Tasks', 'Settings');
  await visit('Spending', /^Shop/);
  await visit('Wishes', /^WishW/);
  await visit('Calendar', /^Step/);
});
