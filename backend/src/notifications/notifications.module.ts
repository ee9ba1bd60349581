import { Module } from '@nestjs/common';
import { LocalPushService } from './local-push.service.ts';
import { NotificationsController } from './notifications.controller.ts';
import { Notifier } from './notifier.ts';
import { PushService } from './push.service.ts';

@Module({
  controllers: [NotificationsController],
  providers: [Notifier, { provide: PushService, useClass: LocalPushService }],
})
export class NotificationsModule {}
