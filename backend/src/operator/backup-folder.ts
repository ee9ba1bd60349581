import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

const NAME = /^household-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z-([\w-]+)\.sqlite$/;

export interface DailyBackup {
  file: string;
  installationId: string;
  madeAt: Date;
}

/** The name holds the date, since copying a file loses its own, and says whose it is. */
export function dailyBackupFile(folder: string, installationId: string, madeAt: Date): string {
  const stamp = madeAt.toISOString().replace(/:|\.\d+/g, '');
  return join(folder, `household-${stamp}-${installationId}.sqlite`);
}

function namesIn(folder: string): string[] {
  try {
    return readdirSync(folder);
  } catch {
    // Writing the next backup reports what is wrong with the folder.
    return [];
  }
}

/** Every installation's, newest first. One dated in the future was made by a wrong clock, and goes last. */
export function dailyBackupsIn(folder: string): DailyBackup[] {
  const backups: DailyBackup[] = [];
  for (const name of namesIn(folder).sort().reverse()) {
    const [, day, hours, minutes, seconds, installationId] = NAME.exec(name) ?? [];
    if (!installationId) continue;
    const madeAt = new Date(`${day}T${hours}:${minutes}:${seconds}Z`);
    backups.push({ file: join(folder, name), installationId, madeAt });
  }
  const now = new Date();
  return [...backups.filter(({ madeAt }) => madeAt <= now), ...backups.filter(({ madeAt }) => madeAt > now)];
}

export function dailyBackupsOf(folder: string, installationId: string): DailyBackup[] {
  return dailyBackupsIn(folder).filter((backup) => backup.installationId === installationId);
}

/** Also removes the halves that a power cut left. */
export function removeOldBackups(folder: string, installationId: string, kept: number): void {
  for (const { file } of dailyBackupsOf(folder, installationId).slice(kept)) rmSync(file);
  for (const name of namesIn(folder)) {
    if (name.includes(`${installationId}.sqlite.partial`)) rmSync(join(folder, name), { force: true });
  }
}
