import { DAY_MS, LIMITS } from '@couples/domain';
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { LessThan } from 'typeorm';
import { AuthorizationCodeEntity } from '../auth/authorization-code.entity.ts';
import { Database } from '../database/database.ts';
import { Log } from '../log.ts';
import { purgeDeletedBefore } from './record-table.ts';

const HOUR_MS = DAY_MS / 24;

/** Erases what has outlived its use, at start and every hour. */
@Injectable()
export class Housekeeping implements OnApplicationBootstrap, OnModuleDestroy {
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly database: Database,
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
    await this.database.run(async (sql) => {
      await purgeDeletedBefore(sql, now - LIMITS.undoDays * DAY_MS);
      await sql.manager.delete(AuthorizationCodeEntity, { expiresAt: LessThan(now) });
    });
    await this.database.scrub();
  }
}
