import { Module, type DynamicModule } from '@nestjs/common';
import { AuthModule } from './auth/auth.module.ts';
import { Database } from './database/database.ts';
import { DiskRoom } from './database/disk-room.ts';
import { HouseholdModule } from './household/household.module.ts';
import { RateLimits } from './http/rate-limits.ts';
import { RootController } from './http/root.controller.ts';
import { Log } from './log.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { DailyBackups } from './operator/daily-backups.ts';
import { LostDatabase } from './operator/lost-database.ts';
import { Settings } from './settings.ts';
import { SpendingModule } from './spending/spending.module.ts';
import { SupportController } from './support/support.controller.ts';
import { SyncModule } from './sync/sync.module.ts';
import { UsersModule } from './users/users.module.ts';
import { WishesModule } from './wishes/wishes.module.ts';

@Module({
  imports: [SyncModule, AuthModule, UsersModule, HouseholdModule, SpendingModule, WishesModule, NotificationsModule],
  controllers: [RootController, SupportController],
  providers: [DiskRoom, DailyBackups, LostDatabase],
})
export class AppModule {
  static on(settings: Settings, database: Database): DynamicModule {
    const providers = [
      { provide: Settings, useValue: settings },
      { provide: Database, useValue: database },
      Log,
      RateLimits,
    ];
    return { module: AppModule, global: true, providers, exports: providers };
  }
}
