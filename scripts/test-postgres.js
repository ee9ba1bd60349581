import { buildServer, install, run } from './workspace.js';

install();
buildServer();
const { startPostgres } = await import('./postgres.js');
process.env.TEST_DATABASE_URL ??= await startPostgres();
run('vitest run backend released-formats');
