import { CLOSE_CODES } from '@couples/domain';
import { Injectable } from '@nestjs/common';
import { Subject } from 'rxjs';
import { SessionsService } from '../../auth/sessions.service.ts';
import { Log } from '../../log.ts';
import { ChangeFeed } from '../feed/change-feed.ts';
import { WritePath } from '../write/write-path.ts';
import type { Peer } from './peer.ts';
import { SetMap } from './set-map.ts';
import { Signals, type Signal } from './signals.ts';
import { Subscription } from './subscription.ts';

/** This process's sockets, and what each is owed. */
@Injectable()
export class LiveFeed {
  readonly peers = new SetMap<Peer>();
  readonly started = new Subject<Subscription>();
  private readonly byHousehold = new SetMap<Subscription>();
  private readonly byPeer = new Map<Peer, Subscription>();

  constructor(
    path: WritePath,
    signals: Signals,
    private readonly feed: ChangeFeed,
    private readonly sessions: SessionsService,
    private readonly log: Log,
  ) {
    path.commits.subscribe((commit) => {
      for (const subscription of this.byHousehold.get(commit.householdId)) subscription.offer(commit);
      signals.emit({ type: 'changed', householdId: commit.householdId, cursor: commit.to });
    });
    signals.received.subscribe((signal) => this.react(signal));
  }

  admit(peer: Peer): void {
    this.peers.add(peer.caller.userId, peer);
    peer.socket.on('close', () => {
      this.peers.delete(peer.caller.userId, peer);
      const subscription = this.byPeer.get(peer);
      if (subscription) this.byHousehold.delete(subscription.householdId, subscription);
      this.byPeer.delete(peer);
    });
  }

  subscribe(peer: Peer, householdId: string): void {
    const earlier = this.byPeer.get(peer);
    if (earlier) {
      if (earlier.householdId !== householdId) peer.socket.close(CLOSE_CODES.notMember);
      else if (earlier.isStarted) peer.send({ type: 'subscribed' });
      return;
    }
    const subscription: Subscription = new Subscription(peer, householdId, {
      feed: this.feed,
      callerOf: (sessionId) => this.sessions.byId(sessionId),
      onStarted: () => this.started.next(subscription),
      onError: this.log.failure,
    });
    this.byPeer.set(peer, subscription);
    this.byHousehold.add(householdId, subscription);
    void subscription.refresh();
  }

  subscriptionsOf(userId: string): Subscription[] {
    return this.peers.get(userId).flatMap((peer) => this.byPeer.get(peer) ?? []);
  }

  /** Makes up for signals that never came: a lost one, or one from an operator's command. */
  async sweep(): Promise<void> {
    if (this.peers.keys().length === 0) return;
    await this.checkAccess(this.peers.values());
    for (const [householdId, head] of await this.feed.heads(this.byHousehold.keys())) this.reach(householdId, head);
  }

  private react(signal: Signal): void {
    if (signal.type === 'changed') this.reach(signal.householdId, signal.cursor);
    if (signal.type === 'accessChanged') this.checkAccess(this.peers.get(signal.userId)).catch(this.log.failure);
    if (signal.type === 'gap') this.sweep().catch(this.log.failure);
  }

  private reach(householdId: string, cursor: number): void {
    for (const subscription of this.byHousehold.get(householdId)) subscription.reach(cursor);
  }

  private async checkAccess(peers: Peer[]): Promise<void> {
    if (peers.length === 0) return;
    const callers = await this.sessions.byIds(peers.map(({ caller }) => caller.sessionId));
    const householdOf = new Map(callers.map(({ sessionId, householdId }) => [sessionId, householdId]));
    for (const peer of peers) {
      const subscription = this.byPeer.get(peer);
      if (!householdOf.has(peer.caller.sessionId)) peer.socket.close(CLOSE_CODES.signedOut);
      else if (subscription?.householdId !== householdOf.get(peer.caller.sessionId)) void subscription?.refresh();
    }
  }
}
