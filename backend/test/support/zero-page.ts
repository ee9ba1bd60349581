import Sqlite from 'better-sqlite3';
import { closeSync, openSync, writeSync } from 'node:fs';

/** Overwrites the first page that matches a condition on SQLite's `dbstat` table, as a failing disk might. */
export function zeroPage(file: string, condition: string) {
  const database = new Sqlite(file);
  const page = database.prepare(`SELECT pageno, pgsize FROM dbstat WHERE ${condition}`).get();
  database.close();
  const { pageno, pgsize } = page as { pageno: number; pgsize: number };
  const descriptor = openSync(file, 'r+');
  writeSync(descriptor, Buffer.alloc(pgsize), 0, pgsize, (pageno - 1) * pgsize);
  closeSync(descriptor);
}
