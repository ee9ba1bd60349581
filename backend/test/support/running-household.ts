import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { pairUp, signUp, type Client } from './client.ts';
import { spawnServer } from './process.ts';
import { scratchStore } from './storage.ts';

export const STACK_FRAME = /^\s+at /m;

/** The built server, ended with the test. */
export async function startForTest(env: Record<string, string>) {
  const server = await spawnServer({ LOG_LEVEL: 'warn', ...env });
  onTestFinished(async () => {
    await server.stop();
  });
  return server;
}

export async function sqliteStore() {
  const { env, folder, remove } = await scratchStore(null);
  onTestFinished(remove);
  return { env, folder, file: join(folder, 'household.sqlite'), backups: `${folder}-backups` };
}

/** A server with a couple and one task. The settings that it returns start the next server on the same port. */
export async function runningHousehold(env: Record<string, string>) {
  const server = await startForTest(env);
  const home = await pairUp(await signUp(server.url, 'Ana'), await signUp(server.url, 'Ben'));
  await home.a.create('tasks', { listId: home.toDo, title: 'Water the plants' });
  return { ...home, server, env: { ...env, PORT: server.port } };
}

export async function taskTitles(member: Client) {
  const tasks = await member.all('task');
  return tasks.map(({ title }) => title);
}

/** The file that a message tells the operator to restore. */
export function advisedBackup(message: string) {
  return /couples-household restore "(.+)"/.exec(message)?.[1] ?? '';
}
