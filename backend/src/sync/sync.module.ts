import { WRITABLE_ENTITIES } from '@couples/domain';
import { Global, Module } from '@nestjs/common';
import { SessionsService } from '../auth/sessions.service.ts';
import { ChangeFeed } from './feed/change-feed.ts';
import { ChangesController } from './feed/changes.controller.ts';
import { DeletedController } from './feed/deleted.controller.ts';
import { Housekeeping } from './housekeeping.ts';
import { LiveFeed } from './socket/live-feed.ts';
import { Signals } from './socket/signals.ts';
import { SocketServer } from './socket/socket-server.ts';
import { BatchController } from './write/batch.controller.ts';
import { collectionController } from './write/collection.controller.ts';
import { commandControllers } from './write/command.controller.ts';
import { WritePath } from './write/write-path.ts';

@Global()
@Module({
  controllers: [
    ChangesController,
    DeletedController,
    BatchController,
    ...WRITABLE_ENTITIES.map(collectionController),
    ...WRITABLE_ENTITIES.flatMap(commandControllers),
  ],
  providers: [WritePath, ChangeFeed, LiveFeed, Signals, SocketServer, SessionsService, Housekeeping],
  exports: [WritePath, LiveFeed, Signals, SessionsService],
})
export class SyncModule {}
