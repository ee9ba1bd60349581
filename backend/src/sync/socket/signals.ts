import type { Notice } from '@couples/domain';
import { Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { Subject } from 'rxjs';
import { Log } from '../../log.ts';
import { Settings } from '../../settings.ts';
import { PostgresChannel } from './postgres-channel.ts';

export type Signal =
  | { type: 'changed'; householdId: string; cursor: number }
  | { type: 'accessChanged'; userId: string }
  | { type: 'notice'; userId: string; id: string; notice: Notice }
  | { type: 'noticesSeen'; userId: string; ids: string[] }
  /** Signals from other processes may have been lost. */
  | { type: 'gap' };

/** Tells every server process, this one first. A signal is only a nudge: the database stays the truth. */
@Injectable()
export class Signals implements OnModuleInit, OnApplicationShutdown {
  readonly received = new Subject<Signal>();
  private channel: PostgresChannel<Signal> | undefined;

  constructor(
    private readonly settings: Settings,
    private readonly log: Log,
  ) {}

  async onModuleInit(): Promise<void> {
    const { storage } = this.settings;
    if (storage.kind !== 'postgres') return;
    this.channel = new PostgresChannel<Signal>(storage.url, {
      onMessage: (signal) => this.received.next(signal),
      onReconnect: () => this.emit({ type: 'gap' }),
      onError: this.log.failure,
    });
    await this.channel.connect();
  }

  emit(signal: Signal): void {
    this.received.next(signal);
    this.channel?.send(signal);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.channel?.close();
  }
}
