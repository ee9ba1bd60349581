import { expect, test } from './support/fixtures.ts';
import type { Phone } from './support/phone.ts';

async function paste({ page }: Phone, text: string) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+v');
}

test('an outline makes tasks with their steps, beside what was typed, with one Undo', async ({ ana, ben, home }) => {
  await ana.field('Add a task').pressSequentially('Camp');
  await ana.page.keyboard.press('Home');
  await paste(ana, 'Camping\r\n\t- [x] Tent\r\n\t- [ ] Stove\r\n\t\t* Gas\r\n\r\n2. Bins\r\n[x] Rent\r\n');
  await expect(ana.toast).toContainText('Added 3 tasks and 3 subtasks');
  await expect(ana.field('Add a task')).toHaveValue('Camp');
  await ben.tap('Subtasks of Camping, 1 of 3 done');
  await expect.poll(() => ben.titles('subtask')).toEqual(['Tent', 'Stove', 'Gas']);
  expect(await ben.titles('task')).toEqual(['Camping', 'Bins']);
  await expect(ben.button('Done (1)')).toBeVisible();

  await ana.tap('Undo');
  await expect.poll(() => home.b.all('task')).toEqual([]);
  await expect(ana.field('Add a task')).toHaveValue('Camp');
});

test('a line that is too long is named, and nothing is lost while it is put right', async ({ ana }) => {
  await ana.field('Add a task').pressSequentially('Call mum');
  await paste(ana, `Camping\n  ${'tent '.repeat(50)}`);
  await expect(ana.page.getByRole('alert')).toContainText('Nothing was added: fix line 2 (“tent tent');
  await expect(ana.field('Add a task')).toHaveValue(/^Camping\n {2}tent.*tent\nCall mum$/);
  await expect(ana.rows('task')).toHaveCount(0);
  await ana.field('Add a task').fill('Camping\n  tent\nCall mum');
  await ana.page.keyboard.press('Enter');
  await expect.poll(() => ana.titles('task')).toEqual(['Camping', 'Call mum']);
});

test('one pasted line loses its bullet, and a typed one keeps its number', async ({ ana }) => {
  await ana.field('Add a task').click();
  await paste(ana, '- [ ] Bins');
  await expect(ana.field('Add a task')).toHaveValue('Bins');
  await ana.page.keyboard.type('\n3. floor keys\n');
  await expect.poll(() => ana.titles('task')).toEqual(['Bins', '3. floor keys']);
});

test('a shopping list pasted offline puts ticked lines in the cart, and its Undo sends nothing', async ({
  ana,
  home,
}) => {
  await ana.tab('Shopping');
  await ana.field('Add an item').click();
  const { cursor } = await home.b.page();
  await ana.goOffline();
  await paste(ana, '☐ Milk\n☑ Eggs');
  await expect(ana.checkbox(/^Eggs/)).toBeChecked();
  await expect(ana.toast).toContainText('Added 2 items');
  await ana.tap('Undo');
  await expect(ana.rows('item')).toHaveCount(0);
  await ana.goOnline();
  expect(await home.b.changes(cursor)).toEqual([]);
});
