import { buildServer, buildWeb, install, run } from './workspace.js';

install();
buildServer();
run('prettier --check .');
run('eslint .');
run('tsc -p mobile');
run('vitest run');
run('jest', 'mobile');
buildWeb();
const { ensureChromium } = await import('./chromium.js');
ensureChromium();
run('playwright test');
