import { buildServer, install, run } from './workspace.js';

install();
buildServer();
process.env.TEST_DATABASE_URL ??= await (await import('./postgres.js')).startPostgres();
run('vitest run backend released-formats');
