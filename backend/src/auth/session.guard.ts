import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { RateLimits } from '../http/rate-limits.ts';
import { IS_PUBLIC, signedOut, type SignedInRequest } from './caller.ts';
import { bearerTokenOf, SessionsService } from './sessions.service.ts';

@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly rates: RateLimits,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<SignedInRequest>();
    const isPublic = this.reflector.getAllAndOverride<boolean>(IS_PUBLIC, [context.getHandler(), context.getClass()]);
    const caller = isPublic ? undefined : await this.sessions.byToken(bearerTokenOf(request));
    if (caller) {
      await this.rates.spend('requestsPerUser', caller.userId);
      request.caller = caller;
      return true;
    }
    await this.rates.spend('anonymousPerAddress', request.ip);
    if (!isPublic) throw signedOut();
    return true;
  }
}
