import { buildServer, buildWeb, install, noteInstalled } from './workspace.js';

if (['ci', 'install'].includes(process.env.npm_command)) noteInstalled();
else install();
buildServer();
buildWeb();
