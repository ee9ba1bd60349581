import { DONE_TASK_GROUPS, dueOn, dueParts, readOutline } from '@couples/domain';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { setDates, shiftsFor, shiftSteps } from '../../src/screens/tasks/date-edits';
import { assignAll, deleteAll, moveAll, tickAll } from '../../src/screens/tasks/selection/bulk-edits';
import { addLines, addLinesToList, duplicateTask } from '../../src/screens/tasks/task-adds';
import { moveTask, placeOf, under } from '../../src/screens/tasks/task-edits';
import { buildTaskRows, countDoneTasks, landingOf } from '../../src/screens/tasks/task-rows';
import { deleteRecords, patchRecords } from '../../src/sync/edits';
import { twoPhones } from './support/two-phones';

type Phone = Awaited<ReturnType<typeof twoPhones>>['a'];

const WEEKLY = { every: 1, unit: 'week', from: 'due', zone: 'UTC' } as const;
const choose = (phone: Phone, ...titles: string[]) =>
  new Map(titles.map((title) => phone.task(title).id).map((id) => [id, phone.workspace.glance(id)]));
const edit = (phone: Phone, title: string, fields: object) =>
  patchRecords(phone.workspace, 'task', [phone.task(title).id], fields);
const dueOf = (phone: Phone, title: string) =>
  Object.values(dueParts(phone.task(title)) ?? {})
    .join(' ')
    .trim();

async function household(outline = 'Job\n  One\n  Two\n  [x] Three\nOther') {
  const home = await twoPhones();
  addLinesToList(home.a.workspace, home.toDo, readOutline(outline));
  const mine = await home.a.client.create('lists', { kind: 'task', name: 'Mine', shared: false });
  await home.wait(60_000);
  return { ...home, mine, top: { listId: home.toDo, parentTaskId: null } };
}

describe('a bulk edit', () => {
  it('ticks a parent with its steps, and its Undo leaves what the partner ticked', async () => {
    const { a, b, wait } = await household();
    const { undo } = tickAll(a.workspace, choose(a, 'Job', 'One', 'Other'), 'done');
    b.toggle('Two');
    await wait();
    expect(['Job', 'Other'].map((title) => b.task(title).status)).toEqual(['done', 'done']);
    undo();
    await wait();
    expect(['One', 'Two', 'Three', 'Other'].map((title) => b.task(title).status)).toEqual([
      'open',
      'done',
      'done',
      'open',
    ]);
  });

  it('passes over a task that the partner deleted after it was chosen', async () => {
    const { a, b, wait } = await household();
    const chosen = choose(a, 'One', 'Two');
    deleteRecords(b.workspace, 'task', [b.task('One').id]);
    await wait();
    assignAll(a.workspace, chosen, b.client.id);
    await wait();
    expect([b.task('Two').assigneeId, a.told()]).toEqual([b.client.id, []]);
  });

  it('deletes only what was seen when each was chosen', async () => {
    const { a, b, wait } = await household();
    const early = choose(a, 'One');
    for (const title of ['One', 'Two']) edit(b, title, { note: 'Fragile' });
    await wait();
    deleteAll(a.workspace, new Map([...early, ...choose(a, 'Two')]), 'stop');
    await wait();
    expect(b.titles('Job')).toEqual(['One', 'Three']);
    expect(a.told()).toMatchObject([{ reason: expect.stringContaining('typed in this task meanwhile') }]);
  });

  it('moves in order, leaves an emptied parent open, and goes back with one Undo', async () => {
    const { a, b, wait } = await household();
    const { undo } = moveAll(a.workspace, choose(a, 'One', 'Two', 'Three'), under(a.task('Other')));
    await wait();
    expect([b.titles('Other'), b.task('Job').status]).toEqual([['One', 'Two', 'Three'], 'open']);
    undo();
    await wait();
    expect([b.titles('Job'), b.task('Other').status]).toEqual([['One', 'Two', 'Three'], 'open']);
  });

  it('sends nothing if one of the tasks cannot go there', async () => {
    const { a } = await household('Plain\nJob\n  One\nBins\nOther');
    edit(a, 'Bins', { repeat: WEEKLY });
    const { waiting } = a.state();
    const nest = (title: string) => () => moveAll(a.workspace, choose(a, 'Plain', title), under(a.task('Other')));
    expect(nest('Job')).toThrow('A task with subtasks cannot become a subtask: “Job”');
    expect(nest('Bins')).toThrow('A repeating task cannot become a subtask: “Bins”');
    expect([a.titles('Other'), a.state().waiting]).toEqual([[], waiting]);
  });

  it('keeps private what was pasted offline and moved to a private list before it was sent', async () => {
    const { a, b, toDo, mine } = await household();
    await a.goOffline();
    addLinesToList(a.workspace, toDo, readOutline('Party\n  Kitten\nRing'));
    moveAll(a.workspace, choose(a, 'One', 'Party', 'Kitten', 'Ring'), { listId: mine, parentTaskId: null });
    await a.reconnect(30_000);
    expect(b.heard()).not.toMatch(/Party|Kitten|Ring/);
    expect([a.titles('Party'), a.task('Ring').listId, a.told()]).toEqual([['Kitten'], mine, []]);
    expect(b.titles('Job')).toEqual(['Two', 'Three']);
  });

  it.each([
    ['skip', ['done', 'open']],
    ['stop', []],
  ] as const)('can %s a chore while it deletes the rest', async (answer, statuses) => {
    const { a, b, wait, toDo } = await household('Bins\nOther');
    edit(a, 'Bins', { repeat: WEEKLY });
    const { undo } = deleteAll(a.workspace, choose(a, 'Bins', 'Other'), answer);
    await wait();
    expect(b.workspace.view.within('task', toDo).map(({ status }) => status)).toEqual(statuses);
    undo();
    await wait();
    expect(b.titles()).toEqual(['Bins', 'Other']);
  });
});

describe('moving a parent’s date', () => {
  async function datedJob() {
    vi.stubEnv('TZ', 'Europe/Berlin');
    onTestFinished(() => void vi.unstubAllEnvs());
    const home = await household();
    edit(home.a, 'Job', dueOn('2027-03-27', null));
    edit(home.a, 'One', dueOn('2027-03-26', '07:00'));
    for (const title of ['Two', 'Three']) edit(home.a, title, dueOn('2027-03-25', null));
    await home.wait();
    return home;
  }

  function postpone({ workspace, task }: Phone) {
    const shifts = shiftsFor(workspace.view, [task('Job')], '2027-04-03');
    setDates(workspace, [task('Job')], '2027-04-03');
    return () => shiftSteps(workspace, shifts);
  }

  it('moves its open steps once when both do it offline, keeping their hour across a clock change', async () => {
    const { a, b } = await datedJob();
    for (const phone of [a, b]) {
      await phone.goOffline();
      postpone(phone)();
    }
    for (const phone of [a, b]) await phone.reconnect();
    expect(['One', 'Two', 'Three'].map((title) => dueOf(a, title))).toEqual([
      '2027-04-02 07:00',
      '2027-04-01',
      '2027-03-25',
    ]);
  });

  it('leaves a step that the partner dated while the question was open', async () => {
    const { a, b, wait } = await datedJob();
    const agree = postpone(a);
    edit(b, 'Two', dueOn('2027-05-01', null));
    await wait();
    agree();
    await wait();
    expect(['One', 'Two'].map((title) => dueOf(b, title))).toEqual(['2027-04-02 07:00', '2027-05-01']);
  });
});

describe('Duplicate', () => {
  it('puts an unticked copy below, without passed dates or the repeat', async () => {
    const { a, b, wait } = await household();
    edit(a, 'Job', { note: 'Loft', repeat: WEEKLY, ...dueOn('2099-01-01', null) });
    edit(a, 'Three', { assigneeId: b.client.id, ...dueOn('2020-01-01', null) });
    const { ids, undo } = duplicateTask(a.workspace, a.task('Job'));
    await wait();
    const { view } = b.workspace;
    expect(b.titles()).toEqual(['Job', 'Job', 'Other']);
    expect(view.get('task', ids[0])).toMatchObject({
      note: 'Loft',
      repeat: null,
      done: 0,
      ...dueOn('2099-01-01', null),
    });
    expect(view.within('task', ids[0])).toMatchObject([
      { title: 'One' },
      { title: 'Two' },
      { title: 'Three', assigneeId: b.client.id, dueAt: null },
    ]);
    undo();
    await wait();
    expect([b.titles(), b.task('Job').done]).toEqual([['Job', 'Other'], 1]);
  });

  it('of a private task stays private if its list is shared meanwhile', async () => {
    const { a, b, mine, wait } = await household();
    addLinesToList(a.workspace, mine, readOutline('Party\n  Cake'));
    await wait();
    await a.goOffline();
    edit(a, 'Cake', { note: 'Kitten' });
    duplicateTask(a.workspace, a.task('Party'));
    await a.client.patch('lists', mine, { shared: true });
    await a.reconnect();
    expect(b.heard()).not.toContain('Kitten');
  });
});

describe('a paste', () => {
  it('under a chore does not finish the round on its first ticked line', async () => {
    const { a, b, wait } = await household('Bins');
    edit(a, 'Bins', { repeat: WEEKLY });
    const { edits } = addLines(a.workspace, under(a.task('Bins')), readOutline('[x] Glass\n  [ ] Paper'));
    await wait();
    expect(new Set(edits.map(({ after }) => after.id)).size).toBe(2);
    expect([b.titles(), b.titles('Bins')]).toEqual([['Bins'], ['Glass', 'Paper']]);
  });

  it.each(['sent', 'unsent'])('of many lines goes whole with its Undo, %s', async (state) => {
    const { a, b, toDo, wait } = await household('Other');
    if (state === 'unsent') await a.goOffline();
    const { undo } = addLinesToList(a.workspace, toDo, readOutline('Room\n  Pack\n'.repeat(30)));
    await wait(60_000);
    expect(b.titles()).toHaveLength(state === 'sent' ? 31 : 1);
    undo();
    await a.reconnect();
    expect([a.titles(), b.titles(), a.told()]).toEqual([['Other'], ['Other'], []]);
  });

  it('adds nothing if one task would have too many steps', async () => {
    const { a, toDo } = await household('Other');
    const lines = readOutline(`Small\nHuge\n${'  step\n'.repeat(201)}`);
    expect(() => addLinesToList(a.workspace, toDo, lines)).toThrow('and “Huge” has 201');
    expect(a.state().waiting).toBe(0);
  });
});

it('drops a parent or a chore past a card, and a plain task into it', async () => {
  const { a, toDo, top } = await household('Job\n  One\nBig\n  Step\nBins\nPlain');
  edit(a, 'Bins', { repeat: WEEKLY });
  const [job, one] = [a.task('Job').id, a.task('One').id];
  const drop = (title: string) =>
    landingOf(a.workspace.view, a.task(title), [a.workspace.newId(), one, job, toDo], [job]);
  expect(drop('Plain')).toEqual({ place: under(a.task('Job')), afterId: one });
  for (const title of ['Big', 'Bins']) expect(drop(title)).toEqual({ place: top, afterId: job });
});

it('reads no list whole, and rewrites one group of done tasks, for a tick, an addition and a drag', async () => {
  const { a, toDo } = await household(`First\nSecond\n${'[x] Old\n'.repeat(20)}`);
  const { view } = a.workspace;
  const [first, second] = [a.task('First'), a.task('Second')];
  const before = DONE_TASK_GROUPS.map((group) => view.within('task', group));
  const within = vi.spyOn(view, 'within');
  patchRecords(a.workspace, 'task', [first.id], { status: 'done' });
  const [third] = a.add('Third');
  moveTask(a.workspace, second.id, placeOf(second), third);
  const rows = buildTaskRows(view, { expandedIds: [], hidingDoneIds: [], typedInIds: [], showsDone: false });

  expect([rows.slice(1, 3), countDoneTasks(view)]).toEqual([[third, second.id], 21]);
  expect(within).not.toHaveBeenCalledWith('task', toDo);
  expect(DONE_TASK_GROUPS.filter((group, at) => view.within('task', group) !== before[at])).toHaveLength(1);
});
