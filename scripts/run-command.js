// Runs the `couples-household` command from a checkout, building it first.
import { buildServer, buildWeb, install } from './workspace.js';

install();
buildServer();
if (['serve', 'demo'].includes(process.argv[2])) buildWeb();
// npm starts scripts in the root, but a file's name is relative to where the user typed it.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../backend/dist/cli.js');
