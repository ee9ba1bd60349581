import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { statfs } from 'node:fs/promises';
import { Log } from '../log.ts';
import { adviceFor } from '../operator/advice.ts';
import { Settings } from '../settings.ts';
import { Database } from './database.ts';
import { storageFaultOf } from './storage-fault.ts';

/** Room for a few writes of the largest size. */
const NEEDED_BYTES = 256 * 1024;
const RETRY_MS = 10_000;

const TRIAL_WRITES = {
  sqlite: `CREATE TABLE room_check AS SELECT randomblob(${NEEDED_BYTES})`,
  postgres: `CREATE UNLOGGED TABLE room_check AS SELECT repeat('x', 1024) FROM generate_series(1, ${NEEDED_BYTES / 1024})`,
};

/** Knows whether the disk is full. It holds no write back, so the first one that fits is taken. */
@Injectable()
export class DiskRoom implements OnModuleInit, OnModuleDestroy {
  private wasFull = false;
  private retry: NodeJS.Timeout | undefined;

  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
    private readonly log: Log,
  ) {
    database.faults.subscribe(({ kind }) => {
      if (kind === 'full') this.note(true);
    });
  }

  async onModuleInit(): Promise<void> {
    this.note(!(await this.hasRoom()));
  }

  onModuleDestroy(): void {
    clearInterval(this.retry);
  }

  /** Writes nothing while all is well. */
  async isFull(): Promise<boolean> {
    const hasRoom = this.wasFull ? await this.hasRoom() : await this.showsFreeSpace();
    this.note(!hasRoom);
    return !hasRoom;
  }

  private async showsFreeSpace(): Promise<boolean> {
    const { storage } = this.settings;
    if (storage.kind !== 'sqlite') return true;
    const { blocks, bavail, bsize } = await statfs(storage.folder);
    // Some file systems report no size at all.
    return blocks === 0 || bavail * bsize >= NEEDED_BYTES;
  }

  /** Only a write can tell of a quota, or of a disk on PostgreSQL's own machine. */
  private async hasRoom(): Promise<boolean> {
    if (!(await this.showsFreeSpace())) return false;
    try {
      await this.database.transaction(async (sql) => {
        await sql.query(this.settings.storage.kind === 'postgres' ? TRIAL_WRITES.postgres : TRIAL_WRITES.sqlite);
        await sql.query('DROP TABLE room_check');
      });
      await this.database.shareAgain();
      return true;
    } catch (error) {
      if (storageFaultOf(error)?.kind === 'full') return false;
      throw error;
    }
  }

  private note(isFull: boolean): void {
    if (isFull === this.wasFull) return;
    this.wasFull = isFull;
    if (isFull) {
      this.log.tell(`${adviceFor('full', this.settings)} Until then the server can be read but takes no changes.`);
      this.retry = setInterval(() => void this.isFull().catch(this.log.failure), RETRY_MS).unref();
    } else {
      this.log.tell('The disk has room again, and the server takes changes.');
      clearInterval(this.retry);
    }
  }
}
