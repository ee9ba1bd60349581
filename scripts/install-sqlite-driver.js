// The tarball bundles the server's dependencies, and npm leaves their install scripts to the package that bundles them.
// Only the SQLite driver needs its own, which downloads or compiles the binary for this machine.
import { execSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';

const requireAsServer = createRequire(new URL('../backend/', import.meta.url));

function driverWorks() {
  try {
    const Sqlite = requireAsServer('better-sqlite3');
    new Sqlite(':memory:').close();
    return true;
  } catch {
    return false;
  }
}

if (!driverWorks()) {
  const folder = dirname(requireAsServer.resolve('better-sqlite3/package.json'));
  execSync('npm run install', { cwd: folder, env: { ...process.env, npm_config_global: 'false' }, stdio: 'inherit' });
}
