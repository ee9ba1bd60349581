import { isPrivate, LIMITS, withHolders, type RecordSource } from '@couples/domain';
import type { Glance } from './glance';
import { Overlay, type Trial } from './overlay';
import type { Outbox } from './queue/outbox';
import type { QueuedWrite } from './queue/queued-write';
import type { Replica } from './replica';
import { View } from './view';

/** What this phone shows: the server's records with its queue on top, kept in step with both. */
export class LocalCopy {
  readonly view: View;
  private current: Overlay;
  private mustReplay = false;
  /** Records that the replica has news of, and the view has not. */
  private readonly staleIds = new Set<string>();
  private shownCursor = 0;
  private isGathering = false;

  constructor(
    readonly replica: Replica,
    private readonly outbox: Outbox,
    private readonly userId: string,
    private readonly onShown: () => void,
  ) {
    this.current = this.overlayOf([]);
    this.view = new View(this.overlay);
  }

  get overlay(): Overlay {
    if (this.mustReplay) this.replay();
    return this.current;
  }

  get isStale(): boolean {
    return this.staleIds.size > 0;
  }

  noteChange(id: string): void {
    this.staleIds.add(id);
  }

  /** What the user can have seen by now of these records, and of all inside them. */
  glance(ids: readonly string[]): Glance {
    const { records } = this.overlay;
    const named = new Set(ids);
    const ahead = this.aheadWithin(named);
    return {
      cursor: this.shownCursor,
      ahead: ahead.length > 0 ? Object.fromEntries(ahead) : undefined,
      masked: this.overlay.masks.around(named, records),
      wasPrivate: ids.some((id) => isPrivate(records, id)),
    };
  }

  overlayOf(entries: readonly QueuedWrite[]): Overlay {
    const overlay = new Overlay(this.replica.records, this.userId);
    for (const entry of entries) overlay.replay(entry);
    return overlay;
  }

  /** The waiting writes that apply now, and would not without these. */
  dependentsOf(keys: readonly string[]): QueuedWrite[] {
    const [whole, without] = [this.overlayOf([]), this.overlayOf([])];
    const dependents: QueuedWrite[] = [];
    for (const entry of this.outbox.pending()) {
      const applies = whole.replay(entry) !== undefined;
      if (keys.includes(entry.key)) continue;
      const wouldApply = without.replay(entry) !== undefined;
      if (applies && !wouldApply) dependents.push(entry);
    }
    return dependents;
  }

  /** For a write at the end of the queue, which costs only its own records. */
  commit(trial: Trial): void {
    this.overlay.commit(trial);
    this.show(trial.edits.map(({ after }) => after.id));
  }

  /** For any other change, in the queue or under it. */
  replay(): void {
    const old = this.current;
    this.mustReplay = false;
    this.current = this.overlayOf(this.outbox.pending());
    this.shownCursor = this.replica.feed.settledCursor;
    for (const { records, pendingIds } of [old, this.overlay]) {
      for (const { id } of records.own()) this.staleIds.add(id);
      for (const id of pendingIds) this.staleIds.add(id);
    }
    const ids = [...this.staleIds];
    this.staleIds.clear();
    this.show(ids);
  }

  /** Within `gather`, many writes can leave the queue for the cost of one replay. */
  replaySoon(): void {
    if (this.isGathering) this.mustReplay = true;
    else this.replay();
  }

  /** Tells the screens once of all that the work changes. */
  gather<T>(work: () => T): T {
    const wasGathering = this.isGathering;
    this.isGathering = true;
    try {
      return work();
    } finally {
      this.isGathering = wasGathering;
      this.show([]);
    }
  }

  private aheadWithin(named: ReadonlySet<string>): [id: string, updatedAt: number][] {
    const { records } = this.overlay;
    const { ahead } = this.replica;
    // During a download nearly everything is ahead, so it is quicker to look from the named records inwards.
    const ids =
      ahead.size > LIMITS.idsPerWrite
        ? outermostWithin(records, named)
        : [...ahead.keys()].filter((id) => withHolders(records, id).some((record) => named.has(record.id)));
    return ids.flatMap((id): [string, number][] => {
      const updatedAt = ahead.get(id);
      return updatedAt && !this.staleIds.has(id) ? [[id, updatedAt]] : [];
    });
  }

  private show(ids: string[]): void {
    this.view.refresh(this.overlay, ids);
    if (!this.isGathering) this.onShown();
  }
}

/** These records and what is inside them, as many as one write can name. */
function outermostWithin(records: RecordSource, named: ReadonlySet<string>): string[] {
  const ids = [...named];
  for (const id of ids) {
    if (ids.length >= LIMITS.idsPerWrite) break;
    for (const child of records.childrenOf(id).slice(0, LIMITS.idsPerWrite - ids.length)) ids.push(child.id);
  }
  return ids;
}
