import { DAY_MS, type Notice, type NoticeKind, type NoticePayload, type NotificationMessage } from '@couples/domain';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { randomUUID } from 'node:crypto';
import { Subject } from 'rxjs';
import { SessionEntity } from '../auth/session.entity.ts';
import { Database } from '../database/database.ts';
import { LiveFeed } from '../sync/socket/live-feed.ts';
import { Signals, type Signal } from '../sync/socket/signals.ts';
import type { Subscription } from '../sync/socket/subscription.ts';
import { PushService, type PushRegistration } from './push.service.ts';

const PUSH_LIMITS = { users: 5000, unseenPerUser: 20, keptMs: 7 * DAY_MS, runGapMs: 60_000 } as const;

type Sent = Extract<Signal, { type: 'notice' }>;

/** Sends over the socket, with no vendor. Every process hears every send, so a user may return to any of them. */
@Injectable()
export class LocalPushService implements PushService {
  private readonly unseen = new LRUCache<string, Sent[]>({ max: PUSH_LIMITS.users, ttl: PUSH_LIMITS.keptMs });
  private readonly lastItemAt = new LRUCache<string, number>({ max: PUSH_LIMITS.users });
  private readonly outgoing = new Subject<Sent>();

  constructor(
    private readonly database: Database,
    private readonly signals: Signals,
    private readonly live: LiveFeed,
  ) {
    signals.received.subscribe((signal) => {
      if (signal.type === 'notice' && !this.continuesRun(signal)) this.deliver(signal);
      if (signal.type === 'noticesSeen') this.forget(signal.userId, signal.ids);
    });
    live.started.subscribe((subscription) => this.summarize(subscription));
  }

  async register({ sessionId, token, device }: PushRegistration): Promise<void> {
    await this.database.run(({ manager }) =>
      manager.update(SessionEntity, { id: sessionId }, { pushToken: token, device }),
    );
  }

  send(userId: string, kind: NoticeKind, payload: NoticePayload): void {
    this.signals.emit({ type: 'notice', userId, id: randomUUID(), notice: { kind, payload } });
  }

  onReceive(listener: (userId: string, notice: Notice) => void): () => void {
    const listening = this.outgoing.subscribe(({ userId, notice }) => listener(userId, notice));
    return () => listening.unsubscribe();
  }

  /** Items that one person adds to one list in a row are announced by the first. */
  private continuesRun({ userId, notice: { kind, payload } }: Sent): boolean {
    if (kind !== 'itemAdded') return false;
    const run = [userId, payload.actorId, payload.listId].join();
    const gap = Date.now() - (this.lastItemAt.get(run) ?? 0);
    this.lastItemAt.set(run, Date.now());
    return gap < PUSH_LIMITS.runGapMs;
  }

  private deliver(sent: Sent): void {
    this.unseen.set(sent.userId, [...(this.unseen.get(sent.userId) ?? []), sent].slice(-PUSH_LIMITS.unseenPerUser));
    this.outgoing.next(sent);
    for (const subscription of this.live.subscriptionsOf(sent.userId)) {
      if (subscription.isStarted) this.transmit(subscription, { type: 'notification', ...sent.notice }, [sent]);
    }
  }

  private summarize(subscription: Subscription): void {
    const missed = this.unseen.get(subscription.peer.caller.userId);
    if (!missed) return;
    const payload = { missed: missed.map(({ notice }) => notice) };
    this.transmit(subscription, { type: 'notification', kind: 'summary', payload }, missed);
  }

  /** A socket can be dead without saying so, so a notice counts as seen only once the phone has answered. */
  private transmit(subscription: Subscription, message: NotificationMessage, covers: Sent[]): void {
    const { peer } = subscription;
    const seen: Signal = { type: 'noticesSeen', userId: peer.caller.userId, ids: covers.map(({ id }) => id) };
    subscription.afterChanges(() => {
      peer.send(message);
      peer.whenReceived(() => this.signals.emit(seen));
    });
  }

  private forget(userId: string, ids: string[]): void {
    const rest = this.unseen.get(userId)?.filter(({ id }) => !ids.includes(id)) ?? [];
    if (rest.length > 0) this.unseen.set(userId, rest);
    else this.unseen.delete(userId);
  }
}
