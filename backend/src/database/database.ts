import { Mutex } from 'async-mutex';
import type { DataSource } from 'typeorm';
import { postgresSql, sqliteSql, type Sql } from './sql.ts';

export interface Transaction extends Sql {
  /** Runs once the transaction is durable, and never if it rolls back. */
  afterCommit(callback: () => void): void;
}

/**
 * The gate that every query goes through. SQLite has one connection, on which overlapping transactions
 * would commit and undo each other's work, so there the gate gives one turn at a time.
 */
export class Database {
  private readonly turns = new Mutex();
  private readonly isSqlite: boolean;

  constructor(
    private readonly source: DataSource,
    /** Stays the same for life, through restores too. */
    readonly installationId: string,
    /** Changes at every restore. */
    readonly generation: string,
  ) {
    this.isSqlite = source.options.type !== 'postgres';
  }

  /** For reads, and for a write that is a single statement. */
  async run<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const runner = this.source.createQueryRunner();
    if (this.isSqlite) return this.turns.runExclusive(() => work(sqliteSql(runner)));
    try {
      const sql = await postgresSql(runner);
      return await work(sql).finally(() => sql.settle());
    } finally {
      await runner.release();
    }
  }

  transaction<T>(work: (transaction: Transaction) => Promise<T>): Promise<T> {
    return this.run(async (sql) => {
      const callbacks: (() => void)[] = [];
      let result: T;
      // IMMEDIATE waits for an operator's command that is writing, where a later upgrade of the lock would fail.
      await sql.send(this.isSqlite ? 'BEGIN IMMEDIATE' : 'BEGIN');
      try {
        result = await work({ ...sql, afterCommit: (callback) => callbacks.push(callback) });
        await sql.send('COMMIT');
        await sql.settle();
      } catch (error) {
        // A full disk or a lost connection has rolled back already, and the first error is the one to report.
        await sql.query('ROLLBACK').catch(() => undefined);
        throw error;
      }
      for (const callback of callbacks) callback();
      return result;
    });
  }

  /** Erased rows linger in SQLite's write-ahead log until it is emptied. */
  async scrub(): Promise<void> {
    if (this.isSqlite) await this.run((sql) => sql.query('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  close(): Promise<void> {
    return this.turns.runExclusive(() => this.source.destroy());
  }
}
