import { Mutex } from 'async-mutex';
import { setImmediate } from 'node:timers/promises';
import { Subject } from 'rxjs';
import type { DataSource } from 'typeorm';
import { postgresSql, sqliteSql, type Sql } from './sql.ts';
import { storageFaultOf, type StorageFault } from './storage-fault.ts';

export interface Transaction extends Sql {
  /** Runs once the transaction is durable, and never if it rolls back. */
  afterCommit(callback: () => void): void;
  /**
   * Lets other requests have their turn, and waits for `until`. SQLite has one writer, so there this commits what has
   * been done so far.
   */
  pause(until?: Promise<void>): Promise<void>;
}

export interface Installation {
  id: string;
  generation: string;
  isNew: boolean;
}

/**
 * The gate that every query goes through. SQLite has one connection, on which overlapping transactions
 * would commit and undo each other's work, so there the gate gives one turn at a time.
 */
export class Database {
  /** Stays the same for life, through restores too. */
  readonly installationId: string;
  /** Changes at every restore. */
  readonly generation: string;
  /** There was no database, and opening made this one. */
  readonly isNew: boolean;
  readonly faults = new Subject<StorageFault>();
  private readonly turns = new Mutex();
  private readonly isSqlite: boolean;
  /** Once the file is gone or damaged, whatever is written to it will be lost, so the gate stays shut. */
  private lastingFault: StorageFault | undefined;

  constructor(
    private readonly source: DataSource,
    installation: Installation,
    private readonly findFileFault?: () => StorageFault | undefined,
  ) {
    this.installationId = installation.id;
    this.generation = installation.generation;
    this.isNew = installation.isNew;
    this.isSqlite = source.options.type !== 'postgres';
  }

  /** For reads, and for a write that is a single statement. */
  async run<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    try {
      return await (this.isSqlite ? this.runOnSqlite(work) : this.runOnPostgres(work));
    } catch (error) {
      const fault = storageFaultOf(error);
      if (!fault) throw error;
      this.report(fault);
      throw fault;
    }
  }

  transaction<T>(work: (transaction: Transaction) => Promise<T>): Promise<T> {
    return this.run(async (sql) => {
      const callbacks: (() => void)[] = [];
      // IMMEDIATE waits for an operator's command that is writing, where a later upgrade of the lock would fail.
      const begin = (): Promise<void> => sql.send(this.isSqlite ? 'BEGIN IMMEDIATE' : 'BEGIN');
      const earlierParts: (() => void)[][] = [];
      const pause = async (until?: Promise<void>): Promise<void> => {
        if (!this.isSqlite) {
          if (callbacks.length > 0) earlierParts.push(callbacks.splice(0));
          await sql.settle();
          await setImmediate();
          return until;
        }
        await sql.send('COMMIT');
        for (const callback of callbacks.splice(0)) callback();
        await this.stepAside(until);
        await begin();
      };
      let result: T;
      await begin();
      try {
        result = await work({ ...sql, pause, afterCommit: (callback) => callbacks.push(callback) });
        await sql.send('COMMIT');
        await sql.settle();
      } catch (error) {
        // A full disk or a lost connection has rolled back already, and the first error is the one to report.
        await sql.query('ROLLBACK').catch(() => undefined);
        throw error;
      }
      // PostgreSQL commits all parts at once, and telling of them in one go would hold up everyone else.
      for (const part of earlierParts) {
        for (const callback of part) callback();
        await setImmediate();
      }
      for (const callback of callbacks) callback();
      return result;
    });
  }

  /** Erased rows linger in SQLite's write-ahead log until it is emptied. */
  async scrub(): Promise<void> {
    if (!this.isSqlite) return;
    try {
      await this.run((sql) => sql.query('PRAGMA wal_checkpoint(TRUNCATE)'));
    } catch (error) {
      // The erasing itself is done, and housekeeping empties the log once there is room.
      if (storageFaultOf(error)?.kind !== 'full') throw error;
    }
  }

  /** Lets other processes back into a SQLite database that was opened on a full disk. */
  async shareAgain(): Promise<void> {
    if (!this.isSqlite) return;
    await this.run(async (sql) => {
      const [row] = await sql.query<{ locking_mode: string }>('PRAGMA locking_mode');
      if (row?.locking_mode === 'exclusive') {
        // SQLite cannot leave exclusive mode while it has a write-ahead log.
        await sql.query('PRAGMA journal_mode = DELETE');
        await sql.query('PRAGMA locking_mode = NORMAL');
      }
      await sql.query('PRAGMA journal_mode = WAL');
    });
  }

  /** Copies SQLite's open file, even when it has been deleted and the gate is shut. */
  async copyInto(file: string): Promise<void> {
    await this.turns.runExclusive(() => this.source.query('VACUUM INTO ?', [file]));
  }

  checkFile(): void {
    const fault = this.findFileFault?.();
    if (fault) this.report(fault);
  }

  report(fault: StorageFault): void {
    if (this.lastingFault) return;
    if (fault.kind !== 'full') this.lastingFault = fault;
    this.faults.next(fault);
  }

  close(): Promise<void> {
    return this.turns.runExclusive(() => this.source.destroy());
  }

  private async stepAside(until: Promise<void> | undefined): Promise<void> {
    this.turns.release();
    await setImmediate();
    await until;
    await this.turns.acquire();
  }

  private runOnSqlite<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return this.turns.runExclusive(() => {
      this.checkFile();
      if (this.lastingFault) throw this.lastingFault;
      return work(sqliteSql(this.source.createQueryRunner()));
    });
  }

  private async runOnPostgres<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const runner = this.source.createQueryRunner();
    try {
      const sql = await postgresSql(runner);
      return await work(sql).finally(() => sql.settle());
    } finally {
      await runner.release();
    }
  }
}
