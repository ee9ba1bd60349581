import { Refusal } from '@couples/domain';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { minutes, ThrottlerStorageService } from '@nestjs/throttler';
import { Settings } from '../settings.ts';

const RATES = {
  requestsPerUser: { limit: 3000, window: minutes(1), subject: 'requests' },
  anonymousPerAddress: { limit: 600, window: minutes(1), subject: 'requests' },
  passwordsPerAccount: { limit: 10, window: minutes(10), subject: 'sign-in attempts' },
  passwordsPerAddress: { limit: 60, window: minutes(10), subject: 'sign-in attempts' },
  codesPerUser: { limit: 10, window: minutes(10), subject: 'invite codes tried' },
  codesPerAddress: { limit: 30, window: minutes(10), subject: 'invite codes tried' },
} as const;

export class TooManyRequests extends Refusal {
  constructor(
    subject: string,
    readonly retryAfterSeconds: number,
  ) {
    const wait = Math.ceil(retryAfterSeconds / 60);
    super(429, `Too many ${subject}. Try again in ${wait > 1 ? `${wait} minutes` : 'a minute'}.`);
  }
}

@Injectable()
export class RateLimits implements OnApplicationShutdown {
  private readonly hits = new ThrottlerStorageService();

  constructor(private readonly settings: Settings) {}

  async spend(rate: keyof typeof RATES, spender = 'unknown'): Promise<void> {
    if (!this.settings.rateLimits) return;
    const { limit, window, subject } = RATES[rate];
    const { isBlocked, timeToBlockExpire } = await this.hits.increment(`${rate}:${spender}`, window, limit, 0, rate);
    if (isBlocked) throw new TooManyRequests(subject, timeToBlockExpire);
  }

  onApplicationShutdown(): void {
    this.hits.onApplicationShutdown();
  }
}
