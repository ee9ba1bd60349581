import { DAY_MS, Refusal } from '@couples/domain';
import assert from 'node:assert/strict';
import type { TestServer } from '../../../../backend/test/support/server.ts';
import { Workspace, type Applied } from '../../../src/sync/workspace';
import { contentsOf, tasksOf } from '../support/contents';
import { MemoryStorage } from '../support/memory-storage';
import { offlinePorts } from '../support/offline-ports';
import { assertSubtaskRules } from '../support/subtask-rules';
import { randomGesture } from './gestures';
import type { SimulatedPhone } from './phone';
import type { Referee } from './referee';
import { setStage, type Sabotage, type Stage } from './stage';

const STEPS = 150;

/** Runs one seed, and throws if a promise of sync is broken. Returns what happened. */
export async function simulate(server: TestServer, seed: number, sabotage?: Sabotage) {
  const stage = setStage(server, seed, sabotage);
  try {
    return await judge(await play(server, stage), stage.referee);
  } finally {
    stage.strike();
  }
}

async function play(server: TestServer, { world, network, referee, addPhone, phones }: Stage) {
  const { a, b, household } = await server.couple();
  const undoable = new WeakMap<Workspace, Applied[]>();
  let texts = 0;
  await addPhone(a);
  await addPhone(b);

  const lateJoin = world.below(STEPS);
  for (let step = 0; step < STEPS; step++) {
    if (step === lateJoin) {
      const late = await server.user('Cy');
      await late.join(household.inviteCode);
      await network.drainSockets();
      await addPhone(late);
    }
    const phone = world.pick(phones)!;
    const { workspace, client } = phone;
    if (world.fault(0.06)) phone.killAfter(world.below(8));
    if (world.fault(0.03)) phone.clockError = world.pick([0, 3000, -3000, DAY_MS, -400 * DAY_MS])!;
    if (world.fault(0.1) && !network.conditions.delete(client)) network.conditions.set(client, 'offline');
    else if (world.fault(0.15)) void workspace?.wake();
    if (workspace) {
      if (!undoable.has(workspace)) undoable.set(workspace, []);
      const wasPrivate = new Set(
        contentsOf(workspace.view).flatMap(({ id }) => (workspace.view.isPrivate(id) ? [id] : [])),
      );
      try {
        randomGesture(world, workspace, () => `text-${++texts}`, undoable.get(workspace)!);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      referee.noteGesture(workspace, wasPrivate);
      await new Promise(setImmediate);
    }
    await world.runFor(world.below(world.fault(0.1) ? 20_000 : 600));
  }

  world.isFaulty = false;
  network.conditions.clear();
  await world.runFor(120_000);
  return phones;
}

async function judge(phones: SimulatedPhone[], referee: Referee) {
  assert.deepEqual(referee.faults, []);
  for (const phone of phones) {
    const { view, store } = phone.workspace!;
    assert.equal(store.getState().waiting, 0, 'the queue drains');
    referee.checkWritesOf(phone);

    const download = (await phone.client.changes()).filter(({ fields }) => !fields.deleted);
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
    assertSubtaskRules(onServer.filter(({ entity }) => entity === 'task'));
    assertSubtaskRules(tasksOf(view));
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
  return phones.map(({ saved, workspace }) => ({ writes: [...saved.keys()], refused: workspace!.outbox.refusedCount }));
}
