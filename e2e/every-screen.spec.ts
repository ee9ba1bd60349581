import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { authorization } from '../backend/test/support/client.ts';
import { expect, test } from './support/fixtures.ts';
import type { Phone } from './support/phone.ts';
import { IN_TOWN } from './support/places.ts';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const LONG = 'Wolfeschlegelsteinhausen-Bergerdorff Sr.';

const SETTINGS = [
  { width: 360, colorScheme: 'dark', textScale: 1.5 },
  { width: 360, colorScheme: 'light', textScale: 1 },
  { width: 430, colorScheme: 'light', textScale: 1.5 },
  { width: 1280, colorScheme: 'dark', textScale: 1 },
] as const;

/** A phone's large-text setting grows the text and nothing else. Icons, the tab bar and pins opt out of it. */
function enlargeText(scale: number) {
  for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-large]), input, textarea')) {
    const { fontSize, fontFamily } = getComputedStyle(element);
    if (
      element.dataset.large ||
      fontFamily === 'feather' ||
      element.closest('[role=tab], [aria-hidden], [data-testid=pin]')
    )
      continue;
    element.dataset.large = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  }
}

function cutOffControls() {
  const controls = document.querySelectorAll<HTMLElement>(
    'button, input, textarea, [role=checkbox], [role=switch], [role=heading]',
  );
  return [...controls]
    .filter((control) => control.offsetParent && !control.closest('[data-testid=map]'))
    .filter(
      (control) => control.getBoundingClientRect().right > innerWidth + 1 || control.getBoundingClientRect().left < -1,
    )
    .map((control) => control.ariaLabel ?? control.textContent);
}

for (const { width, colorScheme, textScale } of SETTINGS) {
  test(`every screen fits and passes axe at ${width} wide, ${colorScheme}, text × ${textScale}`, async ({
    phoneOf,
    home,
    server,
  }, info) => {
    test.slow();
    const { a, b, toDo, groceries } = home;
    const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/London' });
    await b.call('patch', '/me', { displayName: LONG });
    await a.create('lists', { kind: 'task', name: LONG, shared: false });
    const parentTaskId = await a.create('tasks', {
      listId: toDo,
      title: `Job ${LONG} ${LONG}`,
      note: LONG,
      assigneeId: b.id,
      dueAt: 1e12,
    });
    await a.create('tasks', { parentTaskId, title: `Step ${LONG}`, assigneeId: b.id, status: 'done' });
    await a.create('tasks', { parentTaskId, title: 'Second step' });
    const repeat = { every: 2, unit: 'week', weekdays: [1, 3, 5], from: 'due', zone: 'America/Los_Angeles' };
    const chore = { listId: toDo, title: 'Bins', dueAt: 1e12, repeat, takeTurns: true, status: 'done' };
    await a.create('tasks', chore);
    await a.create('shopping-items', {
      listId: groceries,
      name: LONG,
      quantity: '12 large tins, or 24 small',
      couponSaving: 12.5,
      couponExpires: today,
    });
    await a.create('shopping-items', { listId: groceries, name: 'Tea', bought: true, couponExpires: '2020-01-01' });
    for (const [currency, lat, lon] of [
      ['GBP', 51.5, -0.12],
      ['EUR', 48.85, 2.35],
    ])
      await a.create('check-ins', { venueName: `${currency} ${LONG}`, amount: 99_999.99, currency, lat, lon });
    await b.write(
      'post',
      `wishes/${await a.create('wishes', { title: `Wish ${LONG}`, note: LONG, points: 100 })}/claim`,
    );
    await a.create('events', {
      title: `Event ${LONG}`,
      date: today,
      startTime: '22:00',
      endTime: '01:00',
      repeatYearly: true,
    });

    const options = { ...IN_TOWN, viewport: { width, height: 740 }, colorScheme };
    let count = 10;
    async function inspect({ page }: Phone, name: string) {
      await page.waitForTimeout(400);
      await page.evaluate(enlargeText, textScale);
      await page.screenshot({ path: info.outputPath(`${count++} ${name}.png`) });
      await page.evaluate(AXE);
      const violations = await page.evaluate(`axe.run().then(({ violations }) => violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => id + ': ' + nodes[0].html.slice(0, 200)))`);
      expect.soft(violations, name).toEqual([]);
      expect.soft(await page.evaluate(cutOffControls), name).toEqual([]);
    }

    const visitor = await phoneOf(undefined, options);
    await inspect(visitor, 'sign-in');
    await visitor.signIn(`${width}${colorScheme}${info.retry}${Date.now()}@example.com`, 'Cy');
    await visitor.tap('Create household');
    await inspect(visitor, 'setup');
    await visitor.add('Household name', LONG);
    await expect(visitor.button('Copy')).toBeVisible();
    await inspect(visitor, 'alone');
    await visitor.page.goto(`${server.url}/auth/authorize?${new URLSearchParams(authorization().query)}`);
    await visitor.page.getByLabel('I’m new here').check();
    await inspect(visitor, 'sign-in page');

    const phone = await phoneOf(a, options);
    async function visit(name: string, ...buttons: (string | RegExp)[]) {
      for (const button of buttons) await phone.button(button).last().click();
      await inspect(phone, name);
      for (let depth = 0; depth < buttons.length; depth++) await phone.tap('Back');
    }
    await phone.tap('Dismiss notification');
    await visit('folded tasks');
    await phone.tap(/^Subtasks of/);
    await visit('tasks');
    for (const view of ['Today', 'Mine']) {
      await phone.role('radio', view).click();
      await visit(view.toLowerCase());
    }
    await phone.field('Add a task').fill('Bins every 2 weeks on mon and thu from 1 Feb 7pm @wolf');
    await visit('phrases');
    await phone.field('Add a task').fill('');
    await phone.role('radio', 'All').click();
    await phone.tap(/^Job/);
    await phone.tap('Reminder None');
    await visit('reminder menu');
    await phone.choose('Cancel');
    await phone.tap('Back');
    await visit('task', /^Job/);
    await visit('subtask', /^Step/);
    await visit('chore', /^Bins/);
    await phone.tap(/^Bins/);
    await phone.tap(/^Repeat/);
    await visit('repeat menu');
    await phone.choose('Custom…');
    await visit('repeat editor');
    for (let depth = 0; depth < 2; depth++) await phone.tap('Back');
    await phone.tap('Move or delete Bins');
    await phone.choose('Delete');
    await visit('skip or stop');
    await phone.choose('Cancel');
    const crossing = { editedAt: Date.now() - 60_000, base: { phone: 'tablet', cursor: 0 } };
    await a.patch('tasks', parentTaskId, { note: 'Ask about the deposit first' }, crossing);
    await visit('kept text', /crossed with another edit/);
    await phone.tap('Move or delete Second step');
    await visit('menu');
    await phone.choose('Cancel');
    await phone.tap('Select tasks');
    await phone.tap('Select all');
    await visit('selection');
    await phone.tap('Move');
    await visit('move several');
    await phone.choose('Cancel');
    await phone.tap('Stop selecting');
    await a.patch('tasks', parentTaskId, { note: `020 7946 0123, https://example.com/${'long/'.repeat(20)}` });
    await phone.tap(/^Job/);
    await phone.tap('Set the date of Second step');
    await phone.choose(/^Next week/);
    await phone.tap(/^Due date/);
    await phone.choose(/^Tomorrow/);
    await visit('offer to move dates');
    await phone.choose('Keep its date');
    await visit('note with links');
    await phone.tap('Back');
    await visit('lists', 'Lists');
    await visit('list', 'Lists', /^Wolfe/);
    await visit('new list', 'Lists', 'New list');
    await visit('settings', 'Settings');
    await b.delete('tasks', await a.create('tasks', { parentTaskId, title: `Deleted ${LONG}`, note: LONG }));
    await a.delete(
      'shopping-items',
      await a.create('shopping-items', { listId: groceries, name: 'Oat milk', bought: true }),
    );
    await visit('recently deleted', 'Settings', /^Recently deleted/);
    await phone.tab('Shopping');
    await visit('shopping');
    await visit('item', /^Details of Wolfe/);
    await phone.tab('Spending');
    await expect(phone.page.getByTestId('map')).toHaveAttribute('aria-busy', 'false');
    await visit('spending');
    await visit('check-in', 'Check in');
    await visit('venue', /^GBP/);
    await visit('check-in editor', /^GBP/, /^Today/);
    await phone.tab('Wishes');
    await visit('wishes');
    await visit('wish', /^Wish/);
    await visit('wish editor', 'New wish');
    await phone.tab('Calendar');
    await visit('calendar');
    await visit('event', /^Event/);
    await phone.tap(/^Event/);
    for (const row of ['Date', 'End time']) {
      await phone.tap(new RegExp(`^${row}`));
      await visit(`${row.toLowerCase()} chooser`);
      await phone.choose('Cancel');
    }
    await phone.tap('Back');
    await phone.tab('Shopping');
    await phone.setOffline(true);
    await phone.add('Add an item', LONG);
    await phone.tap('Clear bought');
    await visit('offline');
    await visit('unsent edits', /^Offline/);
  });
}
