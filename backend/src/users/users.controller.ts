import { displayNameSchema, type User } from '@couples/domain';
import { Body, Controller, Delete, Get, HttpCode, Patch } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { SignedIn, type Caller } from '../auth/caller.ts';
import { UsersService } from './users.service.ts';

const profileBody = z.strictObject({ displayName: displayNameSchema });

@Controller('me')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  @ApiOperation({ summary: 'The signed-in user' })
  profile(@SignedIn() { userId }: Caller): Promise<User> {
    return this.users.profile(userId);
  }

  @Patch()
  @ApiOperation({ summary: 'Changes the display name' })
  rename(
    @SignedIn() { userId }: Caller,
    @Body({ schema: profileBody }) body: z.infer<typeof profileBody>,
  ): Promise<User> {
    return this.users.rename(userId, body.displayName);
  }

  @Delete()
  @HttpCode(204)
  @ApiOperation({ summary: 'Leaves the household and erases the account' })
  erase(@SignedIn() { userId }: Caller): Promise<void> {
    return this.users.erase(userId);
  }
}
