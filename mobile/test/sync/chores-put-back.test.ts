import { dueOn, orRefusal } from '@couples/domain';
import { expect, it } from 'vitest';
import { editChore, skipRound, stopChore } from '../../src/screens/tasks/chores/chore-edits';
import { addTasks, toggleTask, under } from '../../src/screens/tasks/task-edits';
import { createRecord, deleteRecords, patchRecords } from '../../src/sync/edits';
import { backUp } from './support/backups';
import { assertChoreRules } from './support/chore-rules';
import { tasksOf } from './support/contents';
import { server, twoPhones } from './support/two-phones';

type Phone = Awaited<ReturnType<typeof twoPhones>>['a'];

const NOTICING_MS = 60_000;
const MONTHLY = { every: 1, unit: 'month', from: 'due', zone: 'Europe/Berlin', time: null } as const;

const tasksOn = ({ workspace }: Phone) => tasksOf(workspace.view);
const openRounds = (phone: Phone) => tasksOn(phone).filter((task) => task.status === 'open' && !task.parentTaskId);
const round = (phone: Phone) => openRounds(phone)[0];
const steps = (phone: Phone) => phone.workspace.view.within('task', round(phone).id);
const finish = (phone: Phone) => toggleTask(phone.workspace, round(phone));

async function withChore() {
  const phones = await twoPhones();
  const { a, b, toDo, wait } = phones;
  const fields = { listId: toDo, title: 'Rent', repeat: MONTHLY, takeTurns: true, ...dueOn('2027-01-31', null) };
  createRecord(a.workspace, 'task', fields);
  a.addSteps('Rent', 'One', 'Two');
  await wait();
  async function putBack() {
    for (const { workspace } of [a, b]) workspace.recovery.accept();
    await wait(NOTICING_MS);
    assertChoreRules(tasksOn(a));
    expect([a, b].map((phone) => [phone.workspace.recovery.store.getState().offer, ...phone.told()])).toEqual([
      [undefined],
      [undefined],
    ]);
  }
  return { ...phones, putBack };
}

const DEEDS: ((phone: Phone) => unknown)[] = [
  finish,
  finish,
  (phone) => skipRound(phone.workspace, round(phone).id),
  (phone) => addTasks(phone.workspace, under(round(phone)), ['More']),
  (phone) => steps(phone)[0] && toggleTask(phone.workspace, steps(phone)[0]),
  (phone) => steps(phone)[0] && deleteRecords(phone.workspace, 'task', [steps(phone)[0].id]),
  (phone) =>
    steps(phone)[0] && patchRecords(phone.workspace, 'task', [steps(phone)[0].id], dueOn('2027-01-20', '08:00')),
  (phone) => editChore(phone.workspace, round(phone).id, dueOn('2027-01-25', null)),
  (phone) => editChore(phone.workspace, round(phone).id, { repeat: { ...MONTHLY, every: 2 }, note: 'Less often' }),
];

const SEEDS = Array.from({ length: 8 }, (_, index) => index);

it.each(SEEDS)('brings a chore back as it was, from both phones and in any order (%i)', async (index) => {
  const { a, b, wait, world, network, putBack } = await withChore();
  async function live(count: number) {
    for (let deed = 0; deed < count; deed++) {
      orRefusal(() => world.pick(DEEDS)!(world.pick([a, b])!));
      await wait();
    }
  }
  await live(3);
  const goBack = await backUp(server);
  await live(10);
  const asItWas = tasksOn(a);
  await goBack();
  await wait(NOTICING_MS);

  if (index % 4 === 0) await putBack();
  else {
    const calls = [a, b].flatMap(({ client, workspace }) =>
      workspace.recovery.store
        .getState()
        .offer!.ready.map(({ write }) => ({ client, write, turn: write.op === 'putBack' ? world.random() : 1 })),
    );
    // Deletions go last, as on a phone. A step is refused until its round is back, so all go twice.
    for (const { client, write } of [...calls.sort((x, y) => x.turn - y.turn), ...calls]) {
      await client
        .call('post', `/households/${client.householdId}/writes`, { writes: [{ key: crypto.randomUUID(), write }] })
        .expect(200);
    }
    await network.drainSockets();
    await wait();
  }
  expect(tasksOn(b)).toEqual(asItWas);
});

it('leaves one open round when the old one was finished again before the copies came', async () => {
  const { a, b, wait, putBack } = await withChore();
  const goBack = await backUp(server);
  deleteRecords(a.workspace, 'task', [a.task('One').id]);
  for (let time = 0; time < 2; time++) finish(a);
  await wait();
  const asItWas = round(a);
  await goBack();
  await wait(NOTICING_MS);
  finish(b);
  await wait();
  await putBack();
  expect(openRounds(b)).toEqual([asItWas]);
  finish(b);
  expect(openRounds(b)).toMatchObject([dueOn('2027-04-30', null)]);
});

it.each(['Rent', 'Two'])('gives a lost rule to the next round when %s has been ticked since', async (title) => {
  const { a, b, wait, putBack } = await withChore();
  const goBack = await backUp(server);
  editChore(a.workspace, round(a).id, { repeat: { ...MONTHLY, every: 2 } });
  a.toggle('One');
  await wait();
  await goBack();
  await wait(NOTICING_MS);
  b.toggle(title);
  await wait();
  await putBack();
  expect(openRounds(b)).toMatchObject([{ done: 0, total: 2, repeat: { every: 2 } }]);
});

it('puts an Undo back without stopping the chore', async () => {
  const { a, b, wait, putBack } = await withChore();
  const tick = finish(a);
  await wait();
  const goBack = await backUp(server);
  tick.undo();
  await wait();
  const asItWas = tasksOn(a);
  await goBack();
  await wait(NOTICING_MS);
  await putBack();
  expect(tasksOn(b)).toEqual(asItWas);
  finish(b);
  await wait();
  expect(openRounds(a)).toMatchObject([dueOn('2027-02-28', null)]);
});

it('does not revive a chore that was finished and then stopped', async () => {
  const { a, b, wait, putBack } = await withChore();
  const goBack = await backUp(server);
  finish(a);
  stopChore(a.workspace, round(a).id);
  await wait();
  const asItWas = tasksOn(a);
  await goBack();
  await wait(NOTICING_MS);
  await putBack();
  expect([tasksOn(b), openRounds(b)]).toEqual([asItWas, []]);
});
