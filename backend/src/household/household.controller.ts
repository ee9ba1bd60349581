import { householdNameSchema, inviteCodeSchema, type Viewer } from '@couples/domain';
import { Body, Controller, HttpCode, Ip, Param, Post } from '@nestjs/common';
import { z } from 'zod';
import { IdempotencyKey, Member, SignedIn, type Caller } from '../auth/caller.ts';
import { RateLimits } from '../http/rate-limits.ts';
import { HouseholdParam, Repeatable } from '../http/route-docs.ts';
import { MembershipService, type Household } from './membership.service.ts';

const createBody = z.strictObject({ name: householdNameSchema });
const joinBody = z.strictObject({ code: inviteCodeSchema });

@Controller('households')
export class HouseholdController {
  constructor(
    private readonly membership: MembershipService,
    private readonly rates: RateLimits,
  ) {}

  @Post()
  @Repeatable('Creates a household, with the lists "To do" and "Groceries"')
  create(
    @SignedIn() { userId }: Caller,
    @IdempotencyKey() key: string | undefined,
    @Body({ schema: createBody }) { name }: z.infer<typeof createBody>,
  ): Promise<Household> {
    return this.membership.create(userId, key, name);
  }

  @Post('join')
  @HttpCode(200)
  @Repeatable('Joins a household by its invite code')
  async join(
    @SignedIn() { userId }: Caller,
    @IdempotencyKey() key: string | undefined,
    @Ip() address: string,
    @Body({ schema: joinBody }) { code }: z.infer<typeof joinBody>,
  ): Promise<Household> {
    await this.rates.spend('codesPerUser', userId);
    await this.rates.spend('codesPerAddress', address);
    return this.membership.join(userId, key, code);
  }

  @Post(':h/invite')
  @HttpCode(200)
  @HouseholdParam
  @Repeatable('Replaces the invite code')
  renewInvite(@Member() viewer: Viewer, @IdempotencyKey() key: string | undefined): Promise<Household> {
    return this.membership.renewInvite(viewer, key);
  }

  @Post(':h/leave')
  @HttpCode(204)
  @Repeatable('Leaves the household; when the last member does, it is deleted')
  leave(
    @SignedIn() { userId }: Caller,
    @IdempotencyKey() key: string | undefined,
    @Param('h') householdId: string,
  ): Promise<void> {
    return this.membership.leave(userId, key, householdId);
  }
}
