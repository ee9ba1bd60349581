import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { UsersModule } from '../users/users.module.ts';
import { AccountsService } from './accounts.service.ts';
import { AuthController } from './auth.controller.ts';
import { OAuthService } from './oauth.service.ts';
import { SessionGuard } from './session.guard.ts';
import { StandingController } from './standing.controller.ts';

@Module({
  imports: [UsersModule],
  controllers: [AuthController, StandingController],
  providers: [AccountsService, OAuthService, { provide: APP_GUARD, useClass: SessionGuard }],
})
export class AuthModule {}
