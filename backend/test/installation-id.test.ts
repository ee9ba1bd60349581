import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { openDatabase } from '../src/database/open-database.ts';
import { readSettings } from '../src/settings.ts';
import { runCommand } from './support/process.ts';
import { POSTGRES_URL, queryPostgres, scratchStore } from './support/storage.ts';

const RELEASED = `../../mobile/test/sync/fixtures/0.1.0/${POSTGRES_URL ? 'postgres' : 'sqlite'}.database.gz`;

async function emptyStore() {
  const store = await scratchStore();
  onTestFinished(store.remove);
  return store;
}

async function identityOf({ env }: { env: Record<string, string> }) {
  const database = await openDatabase(readSettings(env).storage);
  await database.close();
  return { id: database.installationId, generation: database.generation };
}

it('gives a released database and its restored backup one id, and another installation another', async () => {
  const released = gunzipSync(readFileSync(new URL(RELEASED, import.meta.url)));
  const original = await emptyStore();
  const restored = await emptyStore();
  if (POSTGRES_URL) {
    await queryPostgres(original.env.DATABASE_URL, released.toString());
    await queryPostgres(restored.env.DATABASE_URL, released.toString());
    expect(runCommand(restored.env, 'new-generation').status).toBe(0);
  } else {
    const file = join(original.folder, 'household.sqlite');
    writeFileSync(file, released);
    expect(runCommand(restored.env, 'restore', file).status).toBe(0);
  }

  const before = await identityOf(original);
  const after = await identityOf(restored);
  expect(after.id).toBe(before.id);
  expect(after.generation).not.toBe(before.generation);
  expect((await identityOf(await emptyStore())).id).not.toBe(before.id);
});
