import { execFileSync } from 'node:child_process';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import which from 'which';
import { freePort } from './free-port.js';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

function findPostgres() {
  const debian = existsSync(DEBIAN_FOLDER)
    ? readdirSync(DEBIAN_FOLDER).map((version) => join(DEBIAN_FOLDER, version, 'bin/initdb'))
    : [];
  const initdb = [...debian.reverse(), which.sync('initdb', { nothrow: true })].find(
    (path) => path && existsSync(path),
  );
  return initdb && dirname(initdb);
}

/** A throwaway PostgreSQL on loopback, with its default durability. */
export async function startPostgres() {
  const programs = findPostgres();
  if (!programs)
    throw new Error('No PostgreSQL. Install it, or set TEST_DATABASE_URL to a server where databases may be created.');
  const folder = mkdtempSync(join(tmpdir(), 'couples-postgres-'));
  const port = await freePort();

  // PostgreSQL refuses to run as root.
  const asUser = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (asUser.length > 0) chmodSync(folder, 0o777);
  function call(program, ...args) {
    const [command, ...rest] = [...asUser, join(programs, program), '-D', join(folder, 'data'), ...args];
    execFileSync(command, rest, { cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });
  }
  call('initdb', '--auth=trust', '--username=couples', '--encoding=UTF8', '--no-locale', '--no-sync');
  call('pg_ctl', 'start', '--wait', '-l', join(folder, 'log'), '-o', `-h 127.0.0.1 -p ${port} -k ${folder} -N 300`);
  process.on('exit', () => {
    call('pg_ctl', 'stop', '-m', 'immediate');
    rmSync(folder, { recursive: true, force: true });
  });
  return `postgres://couples@127.0.0.1:${port}/postgres`;
}
