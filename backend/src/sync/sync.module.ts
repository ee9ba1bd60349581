import { Global, Module } from '@nestjs/common';
import { SessionsService } from '../auth/sessions.service.ts';
import { ChangeFeed } from './change-feed.ts';
import { ChangesController } from './changes.controller.ts';
import { Housekeeping } from './housekeeping.ts';
import { LiveFeed } from './live-feed.ts';
import { Signals } from './signals.ts';
import { SocketServer } from './socket-server.ts';
import { WritePath } from './write-path.ts';

@Global()
@Module({
  controllers: [ChangesController],
  providers: [WritePath, ChangeFeed, LiveFeed, Signals, SocketServer, SessionsService, Housekeeping],
  exports: [WritePath, LiveFeed, Signals, SessionsService],
})
export class SyncModule {}
