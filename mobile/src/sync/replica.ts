import {
  ownAudienceOf,
  RecordLayer,
  withDefaults,
  type Change,
  type EntityName,
  type Fields,
  type Stored,
} from '@couples/domain';

const REMEMBERED_DELETIONS = 3000;

export interface Held extends Stored {
  updatedAt: number;
}

/** How far a phone has got with a household's feed. */
export interface FeedState {
  /** Which history the records belong to: the server's generation, and when this member joined. */
  history?: string;
  installation?: string;
  /** Where the next catch-up starts. */
  cursor: number;
  /** The phone has been shown all that happened up to here. Halfway through a catch-up, it trails the cursor. */
  settledCursor: number;
  newestSeen: number;
  /** Where the feed ended when the first download began. Nothing removed before that was ever held. */
  downloadStart: number;
  /** Whether the first download has brought what the first screens need. */
  hasCurrent: boolean;
  /** Whether it has finished, and how many records it was to bring. */
  isWhole: boolean;
  total?: number;
}

export const NOT_STARTED: FeedState = {
  cursor: 0,
  settledCursor: 0,
  newestSeen: 0,
  downloadStart: 0,
  hasCurrent: false,
  isWhole: false,
};

const AS_SENT = { stamps: {}, history: [], state: 'live', privateTo: null } as const;

export function held(entity: EntityName, id: string, updatedAt: number, fields: Fields<EntityName>): Held {
  const record: Held = { ...AS_SENT, entity, id, updatedAt, fields: withDefaults(entity, fields) };
  record.privateTo = ownAudienceOf(record);
  return record;
}

/** The server's records as far as this phone knows them. */
export class Replica {
  readonly records = new RecordLayer();
  feed = { ...NOT_STARTED };
  /** The `updatedAt` of each record held that is newer than the settled cursor. */
  readonly ahead = new Map<string, number>();
  /** The latest deletions, by id, in case the server forgets them. */
  readonly deletions = new Map<string, number>();
  /** The server's clock minus the phone's. */
  clockOffset = 0;
  /** While the cache is being read: the records shown meanwhile, which neither it nor the server has confirmed. */
  private previewIds: Set<string> | undefined;
  /** The cursor as of the last finished catch-up or live change. Nothing older can be news. */
  private floor = 0;
  private readonly removedAt = new Map<string, number>();

  constructor(private readonly onChange: (id: string, isNews: boolean) => void) {}

  get isLoading(): boolean {
    return this.previewIds !== undefined;
  }

  get hasCaughtUp(): boolean {
    return this.floor > 0;
  }

  get(id: string): Held | undefined {
    return this.records.get(id) as Held | undefined;
  }

  beginLoading(feed: FeedState, preview: readonly Held[]): void {
    this.feed = feed;
    this.previewIds = new Set(preview.map(({ id }) => id));
    for (const record of preview) this.hold(record, false);
  }

  /** Takes a record from the cache, unless the server has spoken of it meanwhile. */
  load(record: Held): void {
    const isPreview = this.previewIds?.has(record.id) ?? false;
    if (!this.isLoading || this.removedAt.has(record.id) || (this.get(record.id) && !isPreview)) return;
    this.previewIds?.delete(record.id);
    this.hold(record, false);
  }

  /** `cursor` is how far the cache turned out to be complete, if that is less than it had said. */
  finishLoading(cursor = Infinity): void {
    for (const id of this.previewIds ?? []) this.forget(id);
    this.previewIds = undefined;
    this.feed.cursor = Math.min(this.feed.cursor, cursor);
    this.feed.settledCursor = Math.min(this.feed.settledCursor, cursor);
    this.feed.downloadStart = Math.min(this.feed.downloadStart, cursor);
    this.floor = Math.min(this.floor, cursor);
  }

  apply({ entity, id, fields, updatedAt, wasDeleted }: Change): void {
    const known = this.previewIds?.has(id) ? 0 : (this.get(id)?.updatedAt ?? this.removedAt.get(id) ?? 0);
    if (updatedAt <= Math.max(known, this.floor)) return;
    this.previewIds?.delete(id);
    if ('deleted' in fields) {
      this.removedAt.set(id, updatedAt);
      this.feed.newestSeen = Math.max(this.feed.newestSeen, updatedAt);
      if (wasDeleted) this.noteDeletion(id, updatedAt);
      this.forget(id);
    } else {
      // These three say again what the change and the workspace say.
      const { id: _id, householdId: _householdId, updatedAt: _updatedAt, ...own } = fields as Record<string, unknown>;
      this.hold(held(entity, id, updatedAt, own as Fields<EntityName>), true);
    }
  }

  /** Everything up to this cursor has been applied. */
  settleAt(cursor: number): void {
    this.floor = Math.max(this.feed.cursor, cursor);
    this.feed = { ...this.feed, cursor: this.floor, settledCursor: this.floor, isWhole: true };
    for (const newer of this.isLoading ? [this.ahead] : [this.ahead, this.removedAt]) {
      for (const [id, updatedAt] of newer) if (updatedAt <= this.floor) newer.delete(id);
    }
  }

  startOver(): void {
    for (const { id } of [...this.records.own()]) this.forget(id);
    for (const memory of [this.removedAt, this.deletions]) memory.clear();
    this.feed = { ...NOT_STARTED };
    this.previewIds = undefined;
    this.floor = 0;
  }

  private hold(record: Held, isNews: boolean): void {
    this.records.put(record);
    if (record.updatedAt > this.feed.settledCursor) this.ahead.set(record.id, record.updatedAt);
    this.feed.newestSeen = Math.max(this.feed.newestSeen, record.updatedAt);
    this.onChange(record.id, isNews);
  }

  private forget(id: string): void {
    this.records.forget(id);
    this.ahead.delete(id);
    this.onChange(id, true);
  }

  private noteDeletion(id: string, updatedAt: number): void {
    this.deletions.set(id, updatedAt);
    const [oldest] = this.deletions.keys();
    if (oldest && this.deletions.size > REMEMBERED_DELETIONS) this.deletions.delete(oldest);
  }
}
