import { buildServer, buildWeb, install, noteInstalled } from './workspace.js';

// A global install from git runs this in a clone whose dependencies npm has not installed.
if (['ci', 'install'].includes(process.env.npm_command) && process.env.npm_config_global !== 'true') noteInstalled();
else install();
buildServer();
buildWeb();
