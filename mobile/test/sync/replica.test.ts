import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { addTasks } from '../../src/screens/tasks/task-edits';
import { patchRecords } from '../../src/sync/edits';
import { change, IDENTITY, replayed } from './support/emitter';
import { MemoryStorage } from './support/memory-storage';

const [LIST, TASK, STEP] = [randomUUID(), randomUUID(), randomUUID()];
const list = change('list', LIST, 1, { kind: 'task', name: 'To do', shared: true, ownerId: IDENTITY.userId });
const task = (id: string, at: number, fields = {}) =>
  change('task', id, at, {
    listId: LIST,
    parentTaskId: null,
    order: 0,
    title: 'Task',
    note: '',
    status: 'open',
    dueAt: null,
    ...fields,
  });

async function live(changes = [list], storage = new MemoryStorage()) {
  const phone = await replayed(storage);
  onTestFinished(() => phone.workspace.close());
  phone.subscribed();
  if (changes.length > 0) await phone.page(changes);
  const add = (title: string) => addTasks(phone.workspace, { listId: LIST, parentTaskId: null }, [title]);
  return { ...phone, storage, add, view: phone.workspace.view };
}

describe('changes', () => {
  it('wait for the catch-up when they come live', async () => {
    const { view, emit, page, calls } = await live([]);
    emit(task(TASK, 9, { title: 'Live' }));
    await page([list], true);
    expect(calls.at(-1)!.path).toContain('since=1&');
    await page([task(STEP, 5)]);
    expect([view.get('task', TASK)?.title, view.get('task', STEP)?.title]).toEqual(['Live', 'Task']);
  });

  it('do not bring back a removed record when an older answer is late', async () => {
    const { view, workspace, emit, answer } = await live([list, task(TASK, 2)]);
    patchRecords(workspace, 'task', [TASK], { title: 'Mine' });
    emit(change('task', TASK, 4, { deleted: true }));
    await answer('/tasks', { changes: [task(TASK, 3, { title: 'Mine' })] });
    expect(view.within('task', LIST)).toEqual([]);
  });

  it('leave a pending edit on top, and an answer leaves the cursor alone', async () => {
    const { view, workspace, emit, answer } = await live([list, task(TASK, 2)]);
    patchRecords(workspace, 'task', [TASK], { title: 'Mine' });
    emit(task(TASK, 3, { title: 'Theirs', note: 'Their note' }));
    expect(view.get('task', TASK)).toMatchObject({ title: 'Mine', note: 'Their note', pending: true });
    await answer('/tasks', { changes: [task(TASK, 9, { title: 'Mine' })] });
    emit(task(STEP, 5));
    expect(view.within('task', LIST)).toHaveLength(2);
  });

  it('that arrive in pieces hide an orphan and derive the parent', async () => {
    const { view, emit } = await live();
    emit(task(STEP, 2, { parentTaskId: TASK, status: 'done', doneAt: 2, doneBy: 'Ben' }));
    expect(view.get('task', STEP)).toBeUndefined();
    emit(task(TASK, 3));
    expect(view.get('task', TASK)).toMatchObject({ status: 'done', doneBy: 'Ben', done: 1, total: 1 });
  });
});

it('shows a flood of changes before the notification that follows it', async () => {
  const { view, workspace, emit } = await live();
  const counts: number[] = [];
  workspace.onNotification(() => counts.push(view.within('task', LIST).length));
  emit(...Array.from({ length: 50 }, (_, n) => task(randomUUID(), n + 2)));
  emit({ type: 'notification', kind: 'taskAssigned', payload: { id: TASK, actorId: 'Ben' } });
  expect(counts).toEqual([50]);
});

describe('storage', () => {
  const many = (count: number) => [list, ...Array.from({ length: count }, (_, n) => task(randomUUID(), n + 2))];

  it('takes the same bytes to save an edit with 5,000 tasks as with 50', async () => {
    const written = [];
    for (const count of [50, 5000]) {
      const { storage, workspace, add } = await live(many(count));
      await workspace.save();
      let bytes = 0;
      storage.beforeWrite = (_key, value) => void (bytes += value?.length ?? 0);
      add('One more');
      await new Promise(setImmediate);
      written.push(bytes);
    }
    // The cursor in its base has two more digits.
    expect(written[1] - written[0]).toBeLessThan(10);
    expect(written[0]).toBeGreaterThan(0);
  });

  it.each([
    ['cut short', '{"rows":['],
    ['of the wrong shape', '7'],
    ['missing', undefined],
  ])('fetches again a cache with a part %s, and keeps the queue', async (_how, text) => {
    const first = await live(many(20));
    first.add('Unsent');
    await first.workspace.close();
    const key = [...first.storage.items.keys()].find((name) => /cache\/\d+$/.test(name))!;
    if (text) first.storage.items.set(key, text);
    else first.storage.items.delete(key);

    const { calls, page, view } = await live([], first.storage);
    expect(calls.at(-1)!.path).toContain('since=0&');
    await page([list]);
    expect(view.within('task', LIST)).toMatchObject([{ title: 'Unsent', pending: true }]);
  });

  it('gives up the cache for the queue when full, and warns when even that is not enough', async () => {
    const { storage, workspace, add } = await live(many(50));
    await workspace.save();
    let room = storage.text().length;
    storage.beforeWrite = (_key, value) => {
      if (value && storage.text().length + value.length > room) throw new Error('Quota exceeded');
    };
    add('Precious');
    await workspace.save();
    expect([storage.text().includes('Precious'), storage.text().includes('/cache/')]).toEqual([true, false]);

    room = 0;
    add('Squeezed');
    await workspace.save();
    expect(workspace.store.getState()).toMatchObject({ canSave: false, waiting: 2 });
    room = Infinity;
    await workspace.save();
    expect([workspace.store.getState().canSave, storage.text().includes('Squeezed')]).toEqual([true, true]);
  });

  it('holds nothing of a household that is forgotten', async () => {
    const { storage, workspace, add } = await live(many(5));
    add('Unsent');
    await workspace.forget();
    expect(storage.items.size).toBe(0);
  });
});
