import { LIMITS, type ChangesPage, type LostStretch, type Standing } from '@couples/domain';
import type { SyncPorts } from './ports';
import type { Replica } from './replica';

const PAGE_TIMEOUT_MS = 45_000;
const MIN_PAGE = 50;

export type Ending = 'signedOut' | 'notMember';
/** Why a server does not know this phone, though nobody ended its session or membership. */
export type Stranding = 'otherServer' | 'sessionLost' | 'membershipLost';

export interface CatchUpEvents {
  /** The replica has changed. */
  onProgress(): void;
  onReachability(isReachable: boolean, problem?: string): void;
  /** The replica cannot be brought up to date, and has to be emptied. */
  startOver(lost: LostStretch | undefined): Promise<void>;
  onClockOffset(offset: number): void;
  onEnded(ending: Ending): void;
  onStranded(stranding: Stranding): void;
}

/** Reads the feed in pages: on a new phone what is current first, and then all the rest. */
export class CatchUp {
  private pageSize: number = LIMITS.changesPerPage;
  private currentCursor = 0;

  constructor(
    private readonly ports: SyncPorts,
    private readonly householdId: string,
    private readonly replica: Replica,
    private readonly events: CatchUpEvents,
  ) {}

  /** Says whether it got to the end. `onPage` is called for each page that fits what the phone holds. */
  async run(isWanted: () => boolean, onPage: () => void): Promise<boolean> {
    const { ports, events } = this;
    while (isWanted()) {
      const askedAt = ports.clock.now();
      const reply = await ports.api<ChangesPage>({ method: 'GET', path: this.nextPath(), timeoutMs: PAGE_TIMEOUT_MS });
      if (!isWanted()) break;
      if (reply.kind !== 'ok') {
        // A page too large for a weak signal would time out for ever.
        if (ports.clock.now() - askedAt >= PAGE_TIMEOUT_MS) this.pageSize = Math.max(MIN_PAGE, this.pageSize >> 2);
        if (reply.kind === 'unreachable') events.onReachability(false, reply.problem);
        else if (reply.status === 401 || reply.status === 403) await this.findStanding(reply.status, isWanted);
        else events.onReachability(false, reply.message);
        break;
      }
      const page = reply.body;
      events.onClockOffset(Math.round(page.now - (askedAt + ports.clock.now()) / 2));
      if (!this.follows(page)) {
        await events.startOver(page.lost);
        continue;
      }
      const isDone = this.apply(page);
      events.onProgress();
      onPage();
      events.onReachability(true);
      if (isDone) return true;
    }
    return false;
  }

  private nextPath(): string {
    const { history, hasCurrent, cursor, downloadStart, newestSeen } = this.replica.feed;
    if (history === undefined) this.currentCursor = 0;
    const start = hasCurrent
      ? `?since=${cursor}&removalsAfter=${downloadStart}`
      : `/current?since=${this.currentCursor}`;
    return `/households/${this.householdId}/changes${start}&newest=${newestSeen}&limit=${this.pageSize}`;
  }

  private follows(page: ChangesPage): boolean {
    const { history, cursor, downloadStart } = this.replica.feed;
    if (history === undefined) return true;
    return history === historyOf(page) && !page.lost && Math.max(cursor, downloadStart) >= page.prunedUpTo;
  }

  private apply(page: ChangesPage): boolean {
    const { replica } = this;
    const { changes, cursor, more, installation, head, total } = page;
    if (replica.feed.history === undefined) {
      replica.feed = { ...replica.feed, history: historyOf(page), installation, downloadStart: head };
    }
    for (const change of changes) replica.apply(change);
    if (!replica.feed.hasCurrent) {
      this.currentCursor = cursor;
      replica.feed.hasCurrent = !more;
      return false;
    }
    replica.feed.total ??= total;
    if (more) replica.feed.cursor = cursor;
    else replica.settleAt(cursor);
    return !more;
  }

  /** The phone may hold the only copy, so it gives that up only if the server remembers ending its access. */
  private async findStanding(status: 401 | 403, isWanted: () => boolean): Promise<void> {
    const { history, installation } = this.replica.feed;
    const ending = status === 401 ? 'signedOut' : 'notMember';
    if (history === undefined) return this.events.onEnded(ending);
    const path = `/auth/standing?householdId=${this.householdId}&joinedAt=${history.split('/')[1]}`;
    const reply = await this.ports.api<Standing>({ method: 'GET', path });
    if (!isWanted()) return;
    if (reply.kind !== 'ok') this.events.onReachability(false);
    else if (reply.body.wasEnded) this.events.onEnded(ending);
    else if (reply.body.installation !== installation) this.events.onStranded('otherServer');
    else this.events.onStranded(status === 401 ? 'sessionLost' : 'membershipLost');
  }
}

function historyOf({ generation, joinedAt }: ChangesPage): string {
  return `${generation}/${joinedAt}`;
}
