// Runs the server and the web app behind one address, and reloads whichever a change touches.
import { join } from 'node:path';
import { freePort } from './free-port.js';
import { buildServer, ENVIRONMENT, forgetServerBuild, install, ROOT } from './workspace.js';

install();
buildServer();
const { default: concurrently } = await import('concurrently');
const { startDevProxy } = await import('./dev-proxy.js');

// Not the port of `npm start`, so that a browser keeps the two sessions and caches apart.
const port = Number(process.env.DEV_PORT ?? 3001);
const serverPort = await freePort();
const metroPort = await freePort();
await startDevProxy({ port, serverPort, metroPort }).catch((error) => {
  console.error(`Cannot listen on port ${port}: ${error.code}. Set another DEV_PORT.`);
  process.exit(1);
});

const serverSettings = {
  HOST: '127.0.0.1',
  PORT: String(serverPort),
  PUBLIC_URL: `http://localhost:${port}`,
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  // The server takes an empty setting for none, so real data that the shell names is left alone.
  DATA_DIR: join(ROOT, '.dev/data'),
  DATABASE_URL: '',
  BACKUP_DIR: '',
};

forgetServerBuild();
const { result } = concurrently(
  [
    { name: 'types', command: 'tsc -b backend --watch --preserveWatchOutput', env: ENVIRONMENT },
    { name: 'server', command: 'node --watch --watch-preserve-output backend/dist/cli.js', env: serverSettings },
    {
      name: 'app',
      command: `expo start --localhost --port ${metroPort}`,
      cwd: join(ROOT, 'mobile'),
      // Metro watches no files where CI is set.
      env: { ...ENVIRONMENT, CI: 'false' },
    },
  ],
  { cwd: ROOT, killOthersOn: ['success', 'failure'], prefixColors: 'auto' },
);
await result.then(
  () => process.exit(0),
  () => process.exit(1),
);
