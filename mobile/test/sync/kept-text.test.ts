import { KEPT_TEXT_COMMAND, rulesOf, type WritableEntity } from '@couples/domain';
import { expect, it } from 'vitest';
import { moveTask } from '../../src/screens/tasks/task-edits';
import { createRecord, patchRecords, runCommand } from '../../src/sync/edits';
import { twoPhones } from './support/two-phones';

async function withNote() {
  const phones = await twoPhones();
  const [id] = phones.a.add('Trip');
  await phones.wait();
  type Phone = typeof phones.a;
  return {
    ...phones,
    id,
    type: ({ workspace }: Phone, note: string) => patchRecords(workspace, 'task', [id], { note }),
    texts: ({ task }: Phone) => [task('Trip').note, ...task('Trip').keptTexts.map(({ value }) => value)],
  };
}

async function withCrossedNotes(first: 'a' | 'b' = 'a') {
  const phones = await withNote();
  const { a, b, wait, type } = phones;
  for (const phone of [a, b]) await phone.goOffline();
  for (const note of ['Pass', 'Passports']) type(a, note);
  await wait();
  for (const note of ['Tick', 'Tickets']) type(b, note);
  for (const phone of first === 'a' ? [a, b] : [b, a]) await phone.reconnect();
  return phones;
}

it.each(['a', 'b'] as const)(
  'lets the later note win and keeps the other once, when %s is back first',
  async (first) => {
    const { a, b, texts } = await withCrossedNotes(first);
    for (const phone of [a, b]) expect(texts(phone)).toEqual(['Tickets', 'Passports']);
    expect(b.task('Trip').keptTexts).toMatchObject([{ field: 'note', by: a.client.id }]);
  },
);

it('keeps nothing for an edit made after seeing the other, even if only an answer had brought it', async () => {
  const { a, b, wait, type, texts, network } = await withNote();
  type(a, 'One');
  await wait();
  type(b, 'Two');
  // The socket goes silent, so the news comes with the answer to her tick.
  a.cut();
  await wait(1000);
  network.conditions.clear();
  a.toggle('Trip');
  await wait(1000);
  expect(texts(a)).toEqual(['Two']);
  type(a, 'Three');
  await wait(1000);
  expect(texts(b)).toEqual(['Three']);
});

it('keeps a text that arrived while a draft was in its field', async () => {
  const { a, b, wait, id, type, texts } = await withNote();
  const glance = a.workspace.glance(id);
  type(b, 'Tickets');
  await wait();
  a.workspace.submitOrKeep({ op: 'patch', entity: 'task', id, fields: { note: 'Passports' } }, glance);
  await wait();
  expect(texts(b)).toEqual(['Passports', 'Tickets']);
});

it('keeps a text that arrived while an unsent edit showed in its place', async () => {
  const { a, b, wait, world, type, texts } = await withNote();
  await a.goOffline();
  type(a, 'Pass');
  await wait();
  type(b, 'Tickets');
  await wait();
  world.lag = 1000;
  await a.reconnect(0);
  while (!a.storedText().includes('Tickets')) await wait(100);
  expect(texts(a)).toEqual(['Pass']);
  type(a, 'Passports');
  await wait(10_000);
  expect(texts(b)).toEqual(['Passports', 'Tickets']);
});

it.each([
  ['keeps both', 'Tickets\n\nPassports', ['Tickets\n\nPassports']],
  ['uses it', 'Passports', ['Passports']],
  ['dismisses it', undefined, ['Tickets']],
])('is settled once when each partner %s', async (_choice, value, expected) => {
  const { a, b, wait, id, texts } = await withCrossedNotes();
  const [{ field, keptAt }] = a.task('Trip').keptTexts;
  const settle = ({ workspace }: typeof a) =>
    runCommand(workspace, 'task', [id], KEPT_TEXT_COMMAND, { field, keptAt, value });
  const { undo } = settle(a);
  await wait();
  undo();
  await wait();
  expect(texts(b)).toEqual(['Tickets', 'Passports']);
  for (const phone of [a, b]) settle(phone);
  await wait();
  expect([texts(a), texts(b), a.told(), b.told()]).toEqual([expected, expected, [], []]);
});

it('goes private with its record', async () => {
  const { a, b, wait, id } = await withCrossedNotes();
  const listId = createRecord(a.workspace, 'list', { kind: 'task', name: 'Mine', shared: false });
  moveTask(a.workspace, id, { listId, parentTaskId: null });
  await wait();
  expect([b.storedText().includes('Passports'), a.task('Trip').keptTexts.length]).toEqual([false, 1]);
});

it('holds for every typed field of every entity', async () => {
  const { a, secondPhone, wait, toDo, groceries } = await twoPhones();
  const samples: Record<WritableEntity, object> = {
    list: { kind: 'task', name: 'List' },
    task: { listId: toDo, title: 'Task' },
    shoppingItem: { listId: groceries, name: 'Item' },
    checkIn: { amount: 1, currency: 'EUR' },
    wish: { title: 'Wish', points: 1 },
    event: { title: 'Event', date: '2027-06-10' },
  };
  const tablet = await secondPhone(a);
  for (const [entity, fields] of Object.entries(samples) as [WritableEntity, object][]) {
    for (const [field, { kind }] of Object.entries(rulesOf(entity).typedFields)) {
      const [early, late] = kind === 'money' || kind === 'number' ? [12, 34] : ['Early', 'Late'];
      const id = createRecord(a.workspace, entity, fields);
      await wait();
      await tablet.goOffline();
      patchRecords(tablet.workspace, entity, [id], { [field]: early });
      await wait();
      patchRecords(a.workspace, entity, [id], { [field]: late });
      await tablet.reconnect();
      expect(a.workspace.view.get(entity, id)).toMatchObject({ [field]: late, keptTexts: [{ field, value: early }] });
    }
  }
});
