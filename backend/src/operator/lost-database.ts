import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Database } from '../database/database.ts';
import type { FaultKind } from '../database/storage-fault.ts';
import { Log } from '../log.ts';
import { Settings } from '../settings.ts';
import { adviceFor } from './advice.ts';
import { dailyBackupFile } from './backup-folder.ts';
import { writeBackup } from './backup.ts';

/** When the database is deleted or damaged under a running server, saves what it can and says what to do. */
@Injectable()
export class LostDatabase implements OnModuleDestroy {
  private responding: Promise<void> | undefined;

  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
    private readonly log: Log,
  ) {
    database.faults.subscribe(({ kind }) => {
      if (kind !== 'full') this.responding = this.respond(kind);
    });
  }

  /** Closing a deleted file ends the last chance to copy it. */
  async onModuleDestroy(): Promise<void> {
    this.database.checkFile();
    await this.responding;
  }

  private async respond(kind: FaultKind): Promise<void> {
    const lines = ['The server refuses every request for data until it is restarted.'];
    if (kind === 'gone' && this.settings.backups.kept > 0) lines.unshift(await this.saveOpenFile());
    this.log.tell([adviceFor(kind, this.settings), ...lines].join('\n'));
  }

  private async saveOpenFile(): Promise<string> {
    const target = dailyBackupFile(this.settings.backups.folder, this.database.installationId, new Date());
    try {
      await writeBackup(target, (file) => this.database.copyInto(file));
      return 'That backup was made just now, from the file that the server still had open, so it lacks nothing.';
    } catch (error) {
      return `The server still has the file open, but could not save it. ${(error as Error).message}`;
    }
  }
}
