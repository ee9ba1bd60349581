import {
  ownAudienceOf,
  RecordLayer,
  withDefaults,
  type Change,
  type EntityName,
  type Fields,
  type Stored,
} from '@couples/domain';

export interface Held extends Stored {
  updatedAt: number;
}

const AS_SENT = { stamps: {}, history: [], state: 'live', privateTo: null } as const;

export function held(entity: EntityName, id: string, updatedAt: number, fields: Fields<EntityName>): Held {
  const record: Held = { ...AS_SENT, entity, id, updatedAt, fields: withDefaults(entity, fields) };
  record.privateTo = ownAudienceOf(record);
  return record;
}

/** The server's records as far as this phone knows them. */
export class Replica {
  readonly records = new RecordLayer();
  /** Which history these records belong to. It changes when a backup is restored. */
  history: string | undefined;
  /** Where the next catch-up starts. */
  cursor = 0;
  /** The phone has been shown all that happened up to here. Halfway through a catch-up, it trails the cursor. */
  settledCursor = 0;
  /** The `updatedAt` of each record held that is newer than that. */
  readonly ahead = new Map<string, number>();
  /** Whether the first download has finished. */
  isWhole = false;
  /** The server's clock minus the phone's. */
  clockOffset = 0;
  newestSeen = 0;
  /** The cursor as of the last finished catch-up or live change. Nothing older can be news. */
  private floor = 0;
  private readonly removedAt = new Map<string, number>();

  constructor(private readonly onChange: (id: string) => void) {}

  get(id: string): Held | undefined {
    return this.records.get(id) as Held | undefined;
  }

  hold(record: Held): void {
    this.records.put(record);
    if (record.updatedAt > this.settledCursor) this.ahead.set(record.id, record.updatedAt);
    this.newestSeen = Math.max(this.newestSeen, record.updatedAt);
  }

  apply({ entity, id, fields, updatedAt }: Change): void {
    const known = this.get(id)?.updatedAt ?? this.removedAt.get(id) ?? 0;
    if (updatedAt <= Math.max(known, this.floor)) return;
    if ('deleted' in fields) {
      this.records.forget(id);
      this.removedAt.set(id, updatedAt);
      this.newestSeen = Math.max(this.newestSeen, updatedAt);
    } else {
      // These three say again what the change and the workspace say.
      const { id: _id, householdId: _householdId, updatedAt: _updatedAt, ...own } = fields as Record<string, unknown>;
      this.hold(held(entity, id, updatedAt, own as Fields<EntityName>));
    }
    this.onChange(id);
  }

  /** Everything up to this cursor has been applied. */
  settleAt(cursor: number): void {
    this.moveTo(Math.max(this.cursor, cursor));
    this.isWhole = true;
    for (const newer of [this.removedAt, this.ahead]) {
      for (const [id, updatedAt] of newer) if (updatedAt <= this.floor) newer.delete(id);
    }
  }

  startOver(history: string | undefined): void {
    for (const { id } of [...this.records.own()]) {
      this.records.forget(id);
      this.onChange(id);
    }
    this.removedAt.clear();
    this.history = history;
    this.ahead.clear();
    this.moveTo(0);
    this.newestSeen = 0;
    this.isWhole = false;
  }

  private moveTo(cursor: number): void {
    this.cursor = cursor;
    this.settledCursor = cursor;
    this.floor = cursor;
  }
}
