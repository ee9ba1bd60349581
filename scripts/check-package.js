// Installs the packed tarball outside the checkout, and checks that its command serves the API and the web app.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './free-port.js';
import { ROOT } from './workspace.js';

const folder = mkdtempSync(join(tmpdir(), 'couples-package-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
const npm = (cwd, ...args) => execFileSync('npm', [...args, '--loglevel=warn'], { cwd, stdio: 'inherit' });
npm(ROOT, 'pack', '--pack-destination', folder);
npm(folder, 'install', '--global', '--no-audit', '--prefix', folder, join(folder, readdirSync(folder)[0]));

const command = join(folder, 'bin/couples-household');
assert.match(
  execFileSync(command, ['--help'], { encoding: 'utf8' }),
  /backup.*restore.*reset-password.*import-venues/s,
);

const port = await freePort();
const env = { PATH: process.env.PATH, PORT: port, DATA_DIR: join(folder, 'data') };
const server = spawn(command, {
  cwd: folder,
  env,
  stdio: ['ignore', 'pipe', 'inherit'],
});
const exited = once(server, 'exit');
try {
  await Promise.race([once(server.stdout, 'data'), exited]);
  const get = (path) => fetch(`http://127.0.0.1:${port}${path}`);
  const [, script] = /<script src="([^"]+)"/.exec(await (await get('/app/')).text());
  const [tiles] = /\/app\/assets\/[^"]+\.pmtiles/.exec(await (await get(script)).text());
  const [font] = /\/app\/assets\/[^"]+\.ttf/.exec(await (await get(script)).text());
  for (const path of ['/health', '/docs', '/app/maplibre-gl-worker.mjs', tiles, font])
    assert.equal((await get(path)).status, 200, path);
  assert.equal((await get('/me')).status, 401);
  assert.match(execFileSync(command, ['backup', join(folder, 'backup')], { env, encoding: 'utf8' }), /Backed up/);
} finally {
  server.kill();
}
assert.deepEqual(await exited, [0, null]);
console.log('The installed command serves the API and the web app.');
