import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module.ts';
import { lockFolder } from './database/folder-lock.ts';
import { openDatabase } from './database/open-database.ts';
import { configureHttp } from './http/configure-http.ts';
import { OperatorError } from './operator-error.ts';
import type { Settings } from './settings.ts';

/** Longer than a phone's or a proxy's idle time, so that an edit rarely waits for a new connection. */
const KEEP_ALIVE_MS = 130_000;
const SHUTDOWN_GRACE_MS = 8000;

export interface RunningServer {
  app: NestExpressApplication;
  /** Takes no more requests, finishes those under way, and closes the database. */
  stop(): Promise<void>;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const unlock = settings.storage.kind === 'sqlite' ? lockFolder(settings.storage.folder) : undefined;
  const database = await openDatabase(settings.storage).catch((error: unknown) => {
    unlock?.();
    throw error;
  });
  const options = { bodyParser: false, logger: false as const, abortOnError: false };
  const app = await NestFactory.create<NestExpressApplication>(AppModule.on(settings, database), options);
  configureHttp(app);
  const http = app.getHttpServer();
  http.keepAliveTimeout = KEEP_ALIVE_MS;

  async function stop(): Promise<void> {
    // A kept-alive connection would otherwise outstay the request that it is finishing.
    const sweeper = setInterval(() => http.closeIdleConnections(), 50);
    const deadline = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close();
    clearInterval(sweeper);
    clearTimeout(deadline);
    await database.close();
    unlock?.();
  }

  await app.listen(settings.port, settings.host).catch(async (error: NodeJS.ErrnoException) => {
    await stop();
    if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo') throw error;
    const cause = error.code === 'EADDRINUSE' ? 'the port is in use' : error.message;
    throw new OperatorError(`Cannot listen on ${settings.host}:${settings.port}: ${cause}. Set another PORT or HOST.`);
  });
  return { app, stop };
}
