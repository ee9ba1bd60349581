import { DAY_MS } from '@couples/domain';
import assert from 'node:assert/strict';
import type { Client } from '../../../../backend/test/support/client.ts';
import type { TestServer } from '../../../../backend/test/support/server.ts';
import { Workspace } from '../../../src/sync/workspace';
import { backUp } from '../support/backups';
import { assertChoreRules } from '../support/chore-rules';
import { contentsOf, tasksOf } from '../support/contents';
import { MemoryStorage } from '../support/memory-storage';
import { offlinePorts } from '../support/offline-ports';
import { textsIn } from './intent-referee';
import { Person } from './person';
import { setStage, type Sabotage, type Stage } from './stage';
import { trace } from './trace';

const STEPS = 200;

/** Runs one seed, and throws if a promise of sync is broken. Returns the keys of the writes that took effect. */
export async function simulate(server: TestServer, seed: number, sabotage?: Sabotage) {
  const stage = setStage(server, seed, sabotage);
  try {
    await play(server, stage);
    await judge(stage);
    return [...stage.referee.committedKeys];
  } finally {
    stage.strike();
  }
}

async function play(server: TestServer, stage: Stage) {
  const { world, network, addPhone } = stage;
  const { a, b, household } = await server.couple();
  const people: Person[] = [];
  let texts = 0;
  const hold = async (client: Client) =>
    people.push(new Person(await addPhone(client), stage, () => `text-${++texts}`));
  await hold(a);
  await hold(b);
  await hold(Object.assign(await server.session(a.id), { householdId: household.id }));

  const [leaver, stayer] = world.random() < 0.5 ? [a, b] : [b, a];
  // In one run of four the server goes back to a backup, made once the members have stopped changing.
  const backingUp = world.random() < 0.25 ? 70 + world.below(40) : STEPS;
  const goingBack = backingUp + 1 + world.below(60);
  let goBack = async () => {};
  const [lateJoin, leaving] = [world.below(backingUp), world.below(backingUp - 30)];
  const rejoining = leaving + 1 + world.below(25);
  async function join(client: Client) {
    assert.ok((await client.join((await stayer.see(household.id)).inviteCode)).ok);
    await network.drainSockets();
    return client;
  }

  let person = people[0];
  for (let step = 0; step < STEPS; step++) {
    if (step === lateJoin) await hold(await join(await server.user('Cy')));
    if (step === leaving) await leave(leaver, stage);
    if (step === rejoining) await join(leaver);
    if (step >= rejoining) await reopenEnded(stage);
    if (step === backingUp) goBack = await takeBackup(server, stage);
    if (step === goingBack) await goBack();
    // People make a few edits in a row.
    if (world.random() < 0.5) person = world.pick(people)!;
    const { phone } = person;
    if (world.fault(0.04)) phone.killAfter(world.below(8));
    if (world.fault(0.03)) phone.clockError = world.pick([0, 3000, -3000, DAY_MS, -400 * DAY_MS])!;
    if (world.fault(0.12)) toggleSignal(person, stage);
    if (world.fault(0.05)) await lookAtDeleted(person, stage);
    await new Promise(setImmediate);
    await person.act();
    await world.runFor(world.below(world.fault(0.1) ? 20_000 : 600));
  }

  world.isFaulty = false;
  network.conditions.clear();
  await world.runFor(60_000);
  await reopenEnded(stage);
  await world.runFor(120_000);
}

async function takeBackup(server: TestServer, { world, network, referee, intent }: Stage) {
  const [restoreServer, restoreReferee] = [await backUp(server), referee.backUp()];
  return async () => {
    trace('the server goes back');
    await restoreServer(world.pick(['restore', 'snapshot'] as const));
    await network.drainSockets();
    restoreReferee();
    intent.noteWentBack();
  };
}

/** The phone notices only some of the changes in its signal. */
function toggleSignal({ phone }: Person, { world, network }: Stage) {
  if (network.conditions.has(phone.client)) network.conditions.delete(phone.client);
  else network.conditions.set(phone.client, 'offline');
  if (world.random() < 0.7) void phone.workspace?.wake();
}

async function lookAtDeleted(person: Person, { referee, intent }: Stage) {
  const { client } = person.phone;
  const { body, text } = await client.call('get', `/households/${client.householdId}/deleted`);
  for (const each of [referee, intent]) each.noteSent(client.id, text);
  person.deleted = body.records ?? [];
}

async function leave(client: Client, { network, intent }: Stage) {
  trace('leaves', client.id);
  // A member's open wishes go with them.
  intent.noteGivenUp(textsIn((await client.all('wish')).filter(({ wisherId }) => wisherId === client.id)));
  assert.ok((await client.leave()).ok);
  await network.drainSockets();
}

/** A phone that has learnt that its user left shows its unsent edits, and then forgets the household. */
async function reopenEnded({ phones, intent }: Stage) {
  for (const phone of phones) {
    const { workspace } = phone;
    if (!workspace?.store.getState().ended) continue;
    intent.noteGivenUp(
      textsIn([...workspace.outbox.pending(), ...workspace.outbox.refusals()].map(({ write }) => write)),
    );
    phone.killAfter(Infinity);
    await workspace.forget();
    await phone.relaunch();
  }
}

async function judge({ phones, referee, intent }: Stage) {
  const surviving: unknown[] = [];
  for (const phone of phones) {
    const { view, store, outbox } = phone.workspace!;
    assert.equal(store.getState().waiting, 0, 'the queue drains');

    const download = (await phone.client.changes()).filter(({ fields }) => !fields.deleted);
    surviving.push(
      download,
      outbox.refusals().map(({ write }) => write),
    );
    const onServer = download.map(({ id, entity, fields: { householdId: _h, updatedAt: _u, ...fields } }) => ({
      ...fields,
      id,
      entity,
    }));
    const onPhone = contentsOf(view).map(
      ({ pending: _p, done: _d, total: _t, ...record }: Record<string, unknown>) => record,
    );
    const byId = (records: Record<string, unknown>[]) =>
      Object.fromEntries(records.map((record) => [record.id, record]));
    assert.deepEqual(byId(onPhone), byId(onServer), 'the phone equals a fresh download');
    assertChoreRules(onServer.filter(({ entity }) => entity === 'task'));
    assertChoreRules(tasksOf(view));
    const confirmed = onServer.filter(({ status }) => status === 'confirmed').map(({ id }) => id);
    assert.deepEqual(
      onServer.flatMap(({ wishId }) => wishId ?? []).sort(),
      confirmed.sort(),
      'one ledger entry a confirmed wish',
    );

    const restarted = new Workspace(phone.identity, offlinePorts(new MemoryStorage(new Map(phone.stored))));
    await restarted.open();
    await restarted.close();
    assert.deepEqual(contentsOf(restarted.view), contentsOf(view), 'the cache holds what the phone shows');
  }
  intent.checkNothingLost(surviving);
  assert.deepEqual([...new Set([...referee.faults, ...intent.faults])], []);
}
