// Writes what this release stores into fixtures/<version>/, for every later release to prove that it still reads.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sampleWrites } from '../../../../backend/src/operator/sample-data.ts';
import { pairUp, signUp } from '../../../../backend/test/support/client.ts';
import { spawnServer } from '../../../../backend/test/support/process.ts';
import { scratchStore } from '../../../../backend/test/support/storage.ts';
import { startPostgres } from '../../../../scripts/postgres.js';
import { addTasks } from '../../../src/screens/tasks/task-edits';
import { createApiClient } from '../../../src/services/api-client';
import { deleteRecords } from '../../../src/sync/edits';
import { callFor } from '../../../src/sync/queue/calls';
import { Workspace } from '../../../src/sync/workspace';
import { contentsOf, tasksOf } from './contents';
import { MemoryStorage } from './memory-storage';
import { offlinePorts } from './offline-ports';
import { download, onlineWorkspace } from './online-workspace';

async function record(target: string, postgresUrl: string | null) {
  const { env, folder, remove } = await scratchStore(postgresUrl);
  const server = await spawnServer(env);
  const { a, b, toDo, groceries } = await pairUp(
    await signUp(server.url, 'Sample A', 'a@example.com'),
    await signUp(server.url, 'Sample B', 'b@example.com'),
  );
  const writes = sampleWrites({ first: a.id, second: b.id, toDo, groceries }).map((entry) => ({
    ...entry,
    key: randomUUID(),
  }));
  for (const entry of writes)
    await createApiClient(server.url, (entry.userId === a.id ? a : b).token)(callFor(a.householdId, entry));
  await a.create('tasks', {
    listId: await a.create('lists', { kind: 'task', name: 'Private', shared: false }),
    title: 'Secret',
  });
  await a.delete('tasks', await a.create('tasks', { listId: toDo, title: 'Deleted' }));

  const storage = new MemoryStorage();
  const online = onlineWorkspace(a, storage);
  await download(online);
  await online.close();
  const phone = new Workspace(online.identity, offlinePorts(storage));
  await phone.open();
  addTasks(phone, { listId: toDo, parentTaskId: null }, ['Unsent']);
  deleteRecords(phone, 'task', [tasksOf(phone.view)[0].id]).undo();
  phone.submitOrKeep({ op: 'patch', entity: 'task', id: randomUUID(), fields: { note: 'Refused' } });
  await phone.close();

  const members = await Promise.all(
    [a, b].map(async (member) => ({ id: member.id, token: member.token, changes: await member.changes() })),
  );
  await server.stop();
  const database = postgresUrl
    ? execFileSync('pg_dump', ['--inserts', '--no-owner', env.DATABASE_URL], { encoding: 'utf8' }).replace(
        /^(\\|--).*\n/gm,
        '',
      )
    : readFileSync(join(folder, 'household.sqlite'));
  const engine = postgresUrl ? 'postgres' : 'sqlite';
  const state = {
    householdId: a.householdId,
    members,
    sent: writes[0],
    storage: [...storage.items],
    shown: contentsOf(phone.view),
  };
  writeFileSync(join(target, `${engine}.database.gz`), gzipSync(database));
  writeFileSync(join(target, `${engine}.json.gz`), gzipSync(JSON.stringify(state)));
  await remove();
}

async function main() {
  const target = join('mobile/test/sync/fixtures', process.env.npm_package_version!);
  if (existsSync(target)) throw new Error(`${target} is recorded already, and must not change.`);
  mkdirSync(target, { recursive: true });
  await record(target, null);
  await record(target, await startPostgres());
}

void main();
