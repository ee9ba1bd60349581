import { DAY_MS } from '@couples/domain';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { execFile, type ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { Database } from '../database/database.ts';
import { StorageFault } from '../database/storage-fault.ts';
import { Log } from '../log.ts';
import { DAMAGED_EXIT_CODE } from '../operator-error.ts';
import { Settings } from '../settings.ts';
import { UserEntity } from '../users/user.entity.ts';
import { dailyBackupFile, dailyBackupsOf, removeOldBackups } from './backup-folder.ts';

const COMMAND = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));
const HOUR_MS = DAY_MS / 24;

function isToday(date: Date): boolean {
  return Math.floor(date.getTime() / DAY_MS) === Math.floor(Date.now() / DAY_MS);
}

/** Backs up SQLite once a day. It looks every hour, so a failed backup is tried again, and sleep skips no day. */
@Injectable()
export class DailyBackups implements OnModuleDestroy {
  private timer: NodeJS.Timeout | undefined;
  private readonly stopping = new AbortController();

  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
    private readonly log: Log,
  ) {}

  start(): void {
    void this.backUpIfDue();
    this.timer = setInterval(() => void this.backUpIfDue(), HOUR_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
    this.stopping.abort();
  }

  async backUpIfDue(): Promise<void> {
    const { storage, backups } = this.settings;
    const { installationId } = this.database;
    if (storage.kind !== 'sqlite' || backups.kept === 0) return;
    if (dailyBackupsOf(backups.folder, installationId).some(({ madeAt }) => isToday(madeAt))) return;
    try {
      // After a lost data folder, a backup of the empty database would pass for the newest.
      const hasAccounts = await this.database.run(({ manager }) => manager.exists(UserEntity));
      if (!hasAccounts) return;
      await this.runCommand(storage.folder, dailyBackupFile(backups.folder, installationId, new Date()));
      removeOldBackups(backups.folder, installationId, backups.kept);
    } catch (error) {
      this.report(error);
    }
  }

  /** In a process of its own, copying and checking hold up no request and leave the server no larger. */
  private async runCommand(dataFolder: string, file: string): Promise<void> {
    const env = { ...process.env, DATA_DIR: dataFolder, DATABASE_URL: '' };
    await promisify(execFile)(process.execPath, [COMMAND, 'backup', file], { env, signal: this.stopping.signal });
  }

  private report(error: unknown): void {
    if (this.stopping.signal.aborted || error instanceof StorageFault) return;
    const { code, stderr, message } = error as ExecFileException;
    if (code === DAMAGED_EXIT_CODE) {
      this.database.report(new StorageFault('damaged'));
      return;
    }
    this.log.tell(
      `The daily backup failed. ${stderr?.trim() || message}\n` +
        'The server carries on, and tries again in an hour. BACKUP_DIR moves the backups.',
    );
  }
}
