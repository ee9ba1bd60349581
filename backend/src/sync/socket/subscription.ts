import { changesFor, CLOSE_CODES, LIMITS, type Viewer } from '@couples/domain';
import type { Caller } from '../../auth/caller.ts';
import type { ChangeFeed } from '../feed/change-feed.ts';
import type { Commit } from '../write/locked-household.ts';
import type { Peer } from './peer.ts';

const SERVER_FAULT = 1011;

interface Sources {
  feed: ChangeFeed;
  callerOf(sessionId: string): Promise<Caller | undefined>;
  onStarted(): void;
  onError(error: unknown): void;
}

/** Sends one socket its household's changes in rising order, with no gaps. */
export class Subscription {
  private viewer: Viewer | undefined;
  /** How far along the household's feed this socket has been served. */
  private position = 0;
  private reading: Promise<void> | undefined;
  private isStale = false;

  constructor(
    readonly peer: Peer,
    readonly householdId: string,
    private readonly sources: Sources,
  ) {}

  get isStarted(): boolean {
    return this.viewer !== undefined;
  }

  /** The usual case: a commit that follows on from the last one is sent without a query. */
  offer({ from, to, edits }: Commit): void {
    // A change of members may end this viewer's access, which only the database can say.
    const changesMembers = edits.some(({ after }) => after.entity === 'member');
    if (!this.viewer || this.reading || from !== this.position || changesMembers) return this.reach(to);
    this.position = to;
    const records = edits.map(({ after }) => after);
    for (const change of changesFor(records, this.viewer)) this.peer.send(change);
  }

  reach(cursor: number): void {
    if (cursor > this.position) void this.refresh();
  }

  /** Keeps a message behind the changes that are being read, since it may speak of them. */
  afterChanges(send: () => void): void {
    void Promise.resolve(this.reading).then(() => {
      if (this.peer.isOpen) send();
    });
  }

  /** Checks the session and membership, and sends what the database has that this socket has not. */
  refresh(): Promise<void> {
    this.isStale = true;
    this.reading ??= this.readUntilCurrent();
    return this.reading;
  }

  private async readUntilCurrent(): Promise<void> {
    try {
      do {
        this.isStale = false;
        await this.read();
      } while (this.isStale && this.peer.isOpen);
    } catch (error) {
      this.sources.onError(error);
      this.peer.socket.close(SERVER_FAULT);
    }
    this.reading = undefined;
  }

  private async read(): Promise<void> {
    const { peer, householdId, sources } = this;
    // The head is read before access is checked, so that it never runs past the moment that access ended.
    const head = (await sources.feed.heads([householdId])).get(householdId) ?? 0;
    const caller = await sources.callerOf(peer.caller.sessionId);
    if (!caller) return peer.socket.close(CLOSE_CODES.signedOut);
    const hasRejoined = this.viewer && this.viewer.joinedAt !== caller.joinedAt;
    if (caller.householdId !== householdId || hasRejoined) return peer.socket.close(CLOSE_CODES.notMember);

    if (!this.viewer) {
      this.viewer = { userId: caller.userId, householdId, joinedAt: caller.joinedAt };
      this.position = head;
      peer.send({ type: 'subscribed' });
      return sources.onStarted();
    }
    for (let more = head > this.position; more && peer.isOpen;) {
      const page = await sources.feed.changes(this.viewer, this.position, LIMITS.changesPerPage);
      const last = page.more ? undefined : page.changes.at(-1);
      for (const change of page.changes) peer.send(change === last ? change : { ...change, more: true });
      this.position = page.cursor;
      more = page.more;
    }
    this.position = Math.max(this.position, head);
  }
}
