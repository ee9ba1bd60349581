import { expect, test } from './support/fixtures.ts';

test('Recently deleted restores either partner’s deletions, and an author can delete for good', async ({
  ana,
  ben,
  home,
}) => {
  await home.a.delete('tasks', await home.a.create('tasks', { listId: home.toDo, title: 'Rash words' }));
  await home.a.create('shopping-items', { listId: home.groceries, name: 'Tea' });
  await home.b.delete(
    'shopping-items',
    await home.a.create('shopping-items', { listId: home.groceries, name: 'Milk', bought: true }),
  );
  await ben.tap('Lists');
  for (const isUndone of [true, false]) {
    await ben.tap(/^Groceries/);
    await ben.tap('Delete list');
    await ben.choose('Delete list');
    await expect.poll(() => home.a.all('shoppingItem')).toEqual([]);
    if (isUndone) await ben.tap('Undo');
  }
  await ben.tap(/^Recently deleted/);
  await ana.tap('Settings');
  await ana.tap(/^Recently deleted/);

  const [anas, bens] = [ana, ben].map(({ page }) => page.getByTestId('deleted'));
  await expect(anas).toHaveText([
    /Groceries.*Deleted by Ben Roy · Today/,
    /Milk.*Cleared by Ben Roy.*Restore “Groceries” first/,
    /Rash words.*Deleted by you/,
  ]);
  await anas.first().getByRole('button', { name: 'Restore' }).click();
  await expect(bens).toHaveCount(2);
  await anas.first().getByRole('button', { name: 'Restore' }).click();
  await expect.poll(async () => (await home.b.all('shoppingItem')).length).toBe(2);

  await expect(ben.button('Delete Rash words for good')).toBeHidden();
  await ana.tap('Delete Rash words for good');
  await ana.choose('Delete for good');
  await expect(ana.text('Nothing to restore')).toBeVisible();
});

test('eight refused steps go back in one tap, and Dismiss can be undone', async ({ ana, ben, home }) => {
  await home.a.create('tasks', { listId: home.toDo, title: 'Job' });
  await ana.tap('Job');
  await ana.goOffline();
  await ana.field('Add a subtask').fill('a\nb\nc\nd\ne\nf\ng\nh');
  await ben.tap('Move or delete Job');
  await ben.choose('Delete');
  await expect.poll(() => home.b.all('task')).toEqual([]);
  await ana.goOnline();
  await ana.tap(/8 edits not saved/);
  await ben.tap('Undo');

  const first = ana.page.getByTestId('unsent-edit').first();
  await expect(first).toContainText('Add “a”In To do › Job');
  await first.getByRole('button', { name: 'Dismiss' }).click();
  await expect(first).toContainText('Add “b”');
  await ana.tap('Undo');
  await ana.tap('Try all again');
  await expect(ben.text('0/8')).toBeVisible();
});

test('a 429 shows the banner, and Discard says what may have happened and what depends on it', async ({ ana }) => {
  await expect(ana.field('Add a task')).toBeVisible();
  const { headers } = await fetch(`${ana.url}/health`);
  const ours = Object.fromEntries([...headers].filter(([name]) => name.startsWith('household')));
  await ana.page.route('**/households/**', (route) =>
    route.request().method() === 'GET'
      ? route.continue()
      : route.fulfill({ status: 429, headers: ours, json: { message: 'Too many requests. Try again in a minute.' } }),
  );
  await ana.add('Add a task', 'Job');
  await ana.tap('Job');
  await ana.add('Add a subtask', 'Step');
  await ana.tap(/Too many requests/);
  await ana.button('Discard').first().click();
  await expect(ana.dialog).toContainText('It may have reached the server already');
  await expect(ana.dialog).toContainText('1 other edit cannot be saved without it: Add “Step”');
});
