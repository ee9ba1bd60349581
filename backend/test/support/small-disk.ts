import { execFileSync, spawnSync } from 'node:child_process';
import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, type TestContext } from 'vitest';

const MEGABYTES = 24;

/** A small file system in memory, for one test to fill. The test is skipped where it may not mount one. */
export function smallDisk({ skip }: TestContext) {
  const folder = mkdtempSync(join(tmpdir(), 'couples-disk-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const { status } = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${MEGABYTES}m,mode=1777`, 'tmpfs', folder]);
  if (status !== 0) skip('Mounting a tmpfs needs root on Linux');
  onTestFinished(() => {
    execFileSync('umount', ['--lazy', folder]);
  });

  const filler = join(folder, 'filler');
  return {
    folder,
    fill() {
      try {
        appendFileSync(filler, Buffer.alloc(MEGABYTES * 2 ** 20));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ENOSPC') throw error;
      }
    },
    free: () => rmSync(filler),
  };
}
