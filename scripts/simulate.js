import { install, run } from './workspace.js';

process.env.SEEDS ??= '1-1000';
install();
run('vitest run mobile/test/sync/simulation.test.ts --reporter=dot --bail=1 -t "keeps every promise"');
