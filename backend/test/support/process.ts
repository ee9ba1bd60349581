import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { freePort } from '../../../scripts/free-port.js';

const CLI = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));
const KEPT_OUTPUT = 100_000;

/** None of the developer's own settings reach the command. */
function environment(env: Record<string, string>) {
  return { PATH: process.env.PATH, ...env };
}

export function runCommand(env: Record<string, string>, ...args: string[]) {
  return spawnSync(process.execPath, [CLI, ...args], { env: environment(env), encoding: 'utf8', timeout: 50_000 });
}

/** Starts a program and waits until it has printed `ready`. */
export async function startProgram(script: string, args: string[], env: Record<string, string>, ready: string) {
  const port = env.PORT ?? String(await freePort());
  const child = spawn(process.execPath, [script, ...args], { env: environment({ ...env, PORT: port }) });
  const exited = once(child, 'exit');
  let output = '';
  await new Promise<void>((resolve, reject) => {
    let isReady = false;
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (data) => {
        if (output.length < KEPT_OUTPUT) output += data;
        if ((isReady ||= output.includes(ready))) resolve();
      });
    }
    void exited.then(() => reject(new Error(output)));
  });
  return {
    port,
    pid: child.pid!,
    url: `http://127.0.0.1:${port}`,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** The built server in a process of its own. */
export function spawnServer(env: Record<string, string>, command = 'serve', ready = 'Data:') {
  return startProgram(CLI, [command], { RATE_LIMITS: 'off', ...env }, ready);
}
