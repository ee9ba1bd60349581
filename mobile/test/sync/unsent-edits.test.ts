import { expect, it } from 'vitest';
import { deleteRecords, patchRecords } from '../../src/sync/edits';
import { describeWrites, groupByRecord } from '../../src/utils/write-wording';
import { twoPhones } from './support/two-phones';

it('shows a note typed with pauses as one card, with its list and its last text', async () => {
  const { a, wait } = await twoPhones();
  const ids = a.add('Trip');
  await wait();
  await a.goOffline();
  for (const note of ['Pa', 'Passp', 'Passports']) patchRecords(a.workspace, 'task', ids, { note });
  a.toggle('Trip');
  expect(groupByRecord(a.workspace.outbox.pending()).map(describeWrites)).toEqual([
    { action: 'Edit and tick “Trip”', place: 'To do', text: 'Passports' },
  ]);
});

it('puts eight refused steps back in one go, in order and with their ticks, once the deletion is undone', async () => {
  const { a, b, wait } = await twoPhones();
  const ids = a.add('Job');
  const steps = ['1', '2', '3', '4', '5', '6', '7', '8'];
  await wait();
  await a.goOffline();
  a.addSteps('Job', ...steps);
  a.toggle('3');
  const { undo } = deleteRecords(b.workspace, 'task', ids);
  await wait();
  await a.reconnect();
  await a.phone.relaunch();
  const { refusals, outbox } = a.workspace;
  const refused = outbox.refusals();
  expect([refusals.retry(refused).length, a.told().length]).toEqual([9, 8]);

  undo();
  await wait();
  expect([refusals.retry(refused), refusals.retry(refused)]).toEqual([[], []]);
  await wait();
  expect([b.titles('Job'), b.task('3').status, a.told()]).toEqual([steps, 'done', []]);
});

it('keeps a retried text beside what the same phone has typed since', async () => {
  const { a, b, wait } = await twoPhones();
  const ids = a.add('Trip');
  await wait();
  await a.goOffline();
  patchRecords(a.workspace, 'task', ids, { note: 'Early' });
  const { undo } = deleteRecords(b.workspace, 'task', ids);
  await wait();
  await a.reconnect();
  undo();
  await wait();
  patchRecords(a.workspace, 'task', ids, { note: 'Late' });
  a.workspace.refusals.retry(a.workspace.outbox.refusals());
  await wait();
  expect(b.task('Trip')).toMatchObject({ note: 'Late', keptTexts: [{ value: 'Early' }] });
});

it('brings back a dismissed card', async () => {
  const { a } = await twoPhones();
  a.workspace.submitOrKeep({ op: 'patch', entity: 'task', id: a.workspace.newId(), fields: { note: 'Words' } });
  const undo = a.workspace.refusals.dismiss(a.workspace.outbox.refusals());
  expect(a.state().refused).toBe(0);
  undo();
  await a.phone.relaunch();
  expect(a.told()).toMatchObject([{ text: 'Words' }]);
});

it('knows which waiting edits depend on one, and whether it may have been sent', async () => {
  const { a, wait } = await twoPhones();
  a.cut('hanging');
  a.add('Job');
  await wait(100);
  a.add('Other');
  a.addSteps('Job', 'Step');
  await wait(100);
  const [job, other] = a.workspace.outbox.pending();
  expect([job.unsent, other.unsent]).toEqual([undefined, true]);
  expect(a.workspace.dependentsOf([job.key])).toMatchObject([{ subject: 'Step' }]);
});

it('reports trouble after 5 seconds with no answer', async () => {
  const { a, wait } = await twoPhones();
  a.cut('hanging');
  a.add('Slow');
  await wait(4900);
  expect(a.state().canSend).toBe(true);
  await wait(200);
  expect(a.state().canSend).toBe(false);
  await a.reconnect();
  expect(a.state()).toMatchObject({ canSend: true, waiting: 0 });
});

it.each([
  [429, '1-2', 'Too many requests. Try again in a minute.'],
  [400, undefined, 'The server is too old for this app. Update the server.'],
  [400, '98-99', 'This app is too old for the server. Update the app.'],
])('waits and says why when the server answers %i at levels %s', async (status, levels, problem) => {
  const { a, b, wait } = await twoPhones();
  const data = JSON.stringify({ message: 'Too many requests. Try again in a minute.' });
  a.cut({ status, data, headers: { 'household-api': '1', ...(levels && { 'household-api-levels': levels }) } });
  a.add('Patient');
  await wait(120_000);
  expect(a.state()).toMatchObject({ canSend: false, sendProblem: problem, waiting: 1, refused: 0 });
  await a.reconnect();
  expect([b.titles(), a.state().sendProblem]).toEqual([['Patient'], undefined]);
});
