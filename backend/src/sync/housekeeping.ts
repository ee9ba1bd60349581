import { DAY_MS } from '@couples/domain';
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { LessThan } from 'typeorm';
import { AuthorizationCodeEntity } from '../auth/authorization-code.entity.ts';
import { Database } from '../database/database.ts';
import { Log } from '../log.ts';
import { advanceAge, pruneOldReceipts, pruneOldRemovals, purgeOldDeletions } from './expiry.ts';
import { WritePath } from './write/write-path.ts';

const HOUR_MS = DAY_MS / 24;

/** Erases what has outlived its use, at start and every hour. */
@Injectable()
export class Housekeeping implements OnApplicationBootstrap, OnModuleDestroy {
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly database: Database,
    private readonly path: WritePath,
    private readonly log: Log,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    // On a full disk it fails, and the server must still start.
    await this.tidy().catch(this.log.failure);
    this.timer = setInterval(() => void this.tidy().catch(this.log.failure), HOUR_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  async tidy(): Promise<void> {
    const now = Date.now();
    await this.path.finishInterrupted();
    await this.database.transaction(async (sql) => {
      const age = await advanceAge(sql, now);
      await purgeOldDeletions(sql, age);
      await pruneOldRemovals(sql, age);
      await pruneOldReceipts(sql, age);
      await sql.manager.delete(AuthorizationCodeEntity, { expiresAt: LessThan(now) });
    });
    await this.database.scrub();
  }
}
