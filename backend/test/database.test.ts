import { expect, it } from 'vitest';
import { Database } from '../src/database/database.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();

it('rolls back all of a transaction that fails, and nothing of those beside it', async () => {
  const database = server.app.get(Database);
  const announced: string[] = [];
  const insert = (name: string, ids: string[]) =>
    database.transaction(async (transaction) => {
      transaction.afterCommit(() => announced.push(name));
      for (const id of ids) await transaction.send('INSERT INTO households VALUES (?, ?, 0)', [id, id]);
    });

  const results = await Promise.allSettled([
    insert('good', ['a', 'b']),
    insert('bad', ['c', 'c', 'd']),
    insert('also good', ['e']),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(announced.sort()).toEqual(['also good', 'good']);
  expect(await database.run((sql) => sql.query('SELECT id FROM households ORDER BY id'))).toEqual([
    { id: 'a' },
    { id: 'b' },
    { id: 'e' },
  ]);
});
