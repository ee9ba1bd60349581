import { buildServer, buildWeb, install, noteInstalled } from './workspace.js';

const { npm_command, npm_config_global, npm_config_install_links, _PACOTE_NO_PREPARE_: fromGit } = process.env;

// Otherwise npm links the package to its temporary clone, deletes that, and reports success.
if (fromGit && npm_config_global === 'true' && npm_config_install_links !== 'true') {
  console.error('To install globally from git, add --install-links.');
  process.exit(1);
}

// A global install runs this in a clone whose dependencies npm has not installed.
if (['ci', 'install'].includes(npm_command) && npm_config_global !== 'true') noteInstalled();
else install();
buildServer();
buildWeb();
