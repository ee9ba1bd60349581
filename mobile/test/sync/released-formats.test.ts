import type { Change } from '@couples/domain';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { sampleWrites } from '../../../backend/src/operator/sample-data.ts';
import { Client, signIn } from '../../../backend/test/support/client.ts';
import { startTestServer } from '../../../backend/test/support/server.ts';
import { POSTGRES_URL, queryPostgres, scratchStore } from '../../../backend/test/support/storage.ts';
import { createApiClient } from '../../src/services/api-client';
import { callFor } from '../../src/sync/queue/calls';
import { describeWrites } from '../../src/utils/write-wording';
import { contentsOf } from './support/contents';
import { MemoryStorage } from './support/memory-storage';
import { onlineWorkspace } from './support/online-workspace';

const FIXTURES = join(__dirname, 'fixtures');

/** What a record gains when it is older than a field. Records are compared whole, so each new field goes here. */
const ADDED_FIELDS: Record<string, object> = {
  list: { keptTexts: [] },
  task: { keptTexts: [], reminder: 'none', repeat: null, takeTurns: false, choreId: null, plan: null, nextRound: null },
  shoppingItem: { keptTexts: [], order: 0 },
  checkIn: { keptTexts: [] },
  wish: { keptTexts: [] },
  event: { keptTexts: [] },
};

const upgraded = (record: { entity: string }, fields: object = record) =>
  'deleted' in fields ? fields : { ...ADDED_FIELDS[record.entity], ...fields };
const fieldNames = (changes: Change[]) =>
  new Set(
    changes.flatMap(({ entity, fields }) => ('deleted' in fields ? [] : `${entity}: ${Object.keys(fields).sort()}`)),
  );

it.each(readdirSync(FIXTURES))('opens the database, cache and queue that release %s wrote', async (release) => {
  const read = (name: string) =>
    gunzipSync(readFileSync(join(FIXTURES, release, `${POSTGRES_URL ? 'postgres' : 'sqlite'}.${name}.gz`)));
  const { householdId, members, sent, storage, shown } = JSON.parse(read('json').toString());
  const { env, folder, remove } = await scratchStore();
  if (POSTGRES_URL) await queryPostgres(env.DATABASE_URL, read('database').toString());
  else writeFileSync(join(folder, 'household.sqlite'), read('database'));
  const server = await startTestServer(env);
  onTestFinished(() => server.stop().then(remove));

  const [a, b] = members.map(({ token, id }: Client) =>
    Object.assign(new Client(server.url, token, id), { householdId }),
  );
  for (const [index, member] of [a, b].entries()) {
    const recorded: Change[] = members[index].changes.filter(({ fields }: Change) => !('deleted' in fields));
    expect(await member.changes()).toEqual(recorded.map((each) => ({ ...each, fields: upgraded(each, each.fields) })));
  }
  const fresh = await server.couple();
  for (const { userId, write } of sampleWrites({ ...fresh, first: fresh.a.id, second: fresh.b.id })) {
    const { token } = userId === fresh.a.id ? fresh.a : fresh.b;
    await createApiClient(server.url, token)(callFor(fresh.household.id, { key: randomUUID(), write }));
  }
  expect(fieldNames(await a.changes()), 'old records have the fields of new ones').toEqual(
    fieldNames(await fresh.a.changes()),
  );
  expect((await signIn(server.url, { email: 'a@example.com' })).id).toBe(a.id);
  expect(await createApiClient(server.url, a.token)(callFor(householdId, sent))).toMatchObject({ kind: 'ok' });

  const phone = onlineWorkspace(a, new MemoryStorage(new Map(storage)));
  await phone.open();
  expect(contentsOf(phone.view)).toEqual(shown.map((record: Change) => upgraded(record)));
  expect(phone.outbox.refusals().map((entry) => describeWrites([entry]))).toMatchObject([{ text: 'Refused' }]);
  await expect.poll(() => phone.store.getState()).toMatchObject({ waiting: 0, refused: 1 });
  await phone.close();
  expect((await b.all('task')).map(({ title }: { title: string }) => title)).toEqual(
    expect.arrayContaining(['Unsent', 'Move house', 'Book the van']),
  );
});
