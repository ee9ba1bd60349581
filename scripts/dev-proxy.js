// The web app talks only to its own origin, and signs in only there. This gives Metro and the server one.
import { createProxyServer } from 'http-proxy-3';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import { basename } from 'node:path';
import { MAP_WORKER } from './workspace.js';

/** The page, and what Metro's client asks for by itself. */
const METRO_PATHS = /^\/(app|assets|_expo|hot|message|symbolicate|open-stack-frame)(\/|$)|\.(bundle|map|ico)$/;

export async function startDevProxy({ port, serverPort, metroPort }) {
  const proxy = createProxyServer();
  const pathOf = (request) => request.url.split('?')[0];
  const routeOf = (request) => ({
    target: METRO_PATHS.test(pathOf(request)) ? `http://localhost:${metroPort}` : `http://127.0.0.1:${serverPort}`,
  });

  const front = createServer((request, response) => {
    if (pathOf(request) === `/app/${basename(MAP_WORKER)}`) {
      response.setHeader('Content-Type', 'text/javascript');
      createReadStream(MAP_WORKER).pipe(response);
      return;
    }
    // The server's pages carry this, and the sign-in window keeps hold of the app only if the app's page does too.
    response.setHeader('Cross-Origin-Opener-Policy', 'same-origin');
    proxy.web(request, response, routeOf(request), () => {
      if (response.headersSent) response.destroy();
      else response.writeHead(503, { Refresh: '1' }).end('Starting. This page reloads by itself.');
    });
  });
  front.on('upgrade', (request, socket, head) => {
    proxy.ws(request, socket, head, routeOf(request), () => socket.destroy());
  });
  await once(front.listen(port, '127.0.0.1'), 'listening');
}
