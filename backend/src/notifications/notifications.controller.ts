import { requiredText } from '@couples/domain';
import { Body, Controller, HttpCode, Put } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { SignedIn, type Caller } from '../auth/caller.ts';
import { PushService } from './push.service.ts';

const registration = z.strictObject({ token: requiredText('Token', 500), device: requiredText('Device', 200) });

@Controller('me/push-token')
export class NotificationsController {
  constructor(private readonly push: PushService) {}

  @Put()
  @HttpCode(204)
  @ApiOperation({ summary: 'Registers this session’s device for notifications' })
  register(
    @SignedIn() { sessionId }: Caller,
    @Body({ schema: registration }) body: z.infer<typeof registration>,
  ): Promise<void> {
    return this.push.register({ sessionId, ...body });
  }
}
