import { signUp } from '../backend/test/support/client.ts';
import { expect, test } from './support/fixtures.ts';

test('someone alone can copy the code, and regenerate it', async ({ phoneOf, server }) => {
  const account = await signUp(server.apiUrl);
  const { inviteCode } = await account.startHousehold();
  const phone = await phoneOf(account, { permissions: ['clipboard-read', 'clipboard-write'] });
  const clipboard = () => phone.page.evaluate(() => navigator.clipboard.readText());
  await phone.tap('Copy');
  await expect.poll(async () => (await clipboard()).replace('-', '')).toBe(inviteCode);
  const shown = await clipboard();
  await phone.tap('Share');
  await expect.poll(clipboard).toContain(`with the code ${shown}`);

  await phone.tap('Settings');
  await phone.tap('Regenerate code');
  await phone.choose('Make a new code');
  await expect(phone.text(shown)).toBeHidden();
  await phone.tap('Leave household');
  await expect(phone.dialog).toContainText('You are the last member');
  await phone.choose('Leave household');
  await expect(phone.button('Create household')).toBeVisible();
});

test('a new name reaches the partner, and the support link opens help', async ({ ana, ben }) => {
  for (const phone of [ana, ben]) await phone.tap('Settings');
  await ana.field('Display name').fill('Annie');
  await ana.tap('Save name');
  await expect(ben.text('Annie')).toBeVisible();
  const [help] = await Promise.all([ana.page.context().waitForEvent('page'), ana.tap('Support community')]);
  await expect(help.getByRole('heading', { name: 'Help' })).toBeVisible();
});

test('leaving makes the phone forget the household', async ({ ana, ben }) => {
  await ben.add('Add a task', 'Left behind');
  await expect.poll(() => ben.stored()).toContain('cache/');
  await ben.tap('Settings');
  await ben.tap('Leave household');
  await ben.choose('Leave household');
  await expect(ben.button('Create household')).toBeVisible();
  expect(await ben.stored()).not.toMatch(/Left behind|Our place/);
  await ana.tap('Left behind');
  await expect(ana.text(/^Created by Ben Roy/)).toBeVisible();
});

test('someone who left on another phone is shown their unsent edits', async ({ ben, home }) => {
  await expect(ben.field('Add a task')).toBeVisible();
  await ben.setOffline(true);
  await ben.add('Add a task', 'Never sent');
  await home.b.leave();
  await ben.setOffline(false);
  await expect(ben.role('heading', 'You left this household')).toBeVisible();
  await expect(ben.text('Add “Never sent”')).toBeVisible();
  await ben.tap('Discard and continue');
  await expect(ben.button('Create household')).toBeVisible();
});

test('a deleted account becomes Former member', async ({ ana, ben }) => {
  await ben.add('Add a task', 'Left behind');
  await ana.tap('Left behind');
  await ben.tap('Settings');
  await ben.tap('Delete account');
  await ben.choose('Delete account');
  await expect(ben.button('Sign in')).toBeVisible();
  await expect(ana.text(/^Created by Former member/)).toBeVisible();
  await expect.poll(() => ben.stored()).not.toMatch(/Left behind|token/);
});

test('signing out counts unsent edits, asks, and clears the phone', async ({ ana }) => {
  await expect(ana.field('Add a task')).toBeVisible();
  await ana.setOffline(true);
  await ana.add('Add a task', 'One', 'Two');
  await ana.tap('Settings');
  await ana.tap('Sign out');
  await expect(ana.dialog).toContainText('2 unsent edits will be lost.');
  await ana.choose('Sign out');
  await expect(ana.button('Sign in')).toBeVisible();
  await expect.poll(() => ana.stored()).not.toMatch(/queue|cache|token/);
});

test('an ended session keeps its edits for the same user, and from another', async ({ ana, home }) => {
  await expect(ana.field('Add a task')).toBeVisible();
  await ana.setOffline(true);
  await ana.add('Add a task', 'One', 'Two', 'Three');
  await home.a.call('delete', '/auth/session');
  await ana.setOffline(false);
  await expect(ana.text(/^You were signed out. Sign in again/)).toBeVisible();

  await ana.signIn(home.b.email);
  await expect(ana.text('No tasks yet — add the first one')).toBeVisible();
  await ana.tap('Settings');
  await ana.tap('Sign out');
  await ana.choose('Sign out');
  await ana.signIn(home.a.email);
  await expect.poll(async () => (await home.b.all('task')).map(({ title }) => title)).toEqual(['One', 'Two', 'Three']);
});
