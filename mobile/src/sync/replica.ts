import {
  audienceOf,
  isEntity,
  RecordLayer,
  type Change,
  type EntityName,
  type Fields,
  type Stored,
} from '@couples/domain';

export interface Held extends Stored {
  updatedAt: number;
}

const NO_STAMPS = {};

export function held(entity: EntityName, id: string, updatedAt: number, fields: Fields<EntityName>): Held {
  const record: Held = { entity, id, updatedAt, fields, stamps: NO_STAMPS, state: 'live', privateTo: null };
  return isEntity(record, 'list') ? { ...record, privateTo: audienceOf(record) } : record;
}

/** The server's records as far as this phone knows them. */
export class Replica {
  readonly records = new RecordLayer();
  /** Which history these records belong to. It changes when a backup is restored. */
  history: string | undefined;
  /** Where the next catch-up starts. */
  cursor = 0;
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
    this.cursor = this.floor = Math.max(this.cursor, cursor);
    this.isWhole = true;
    for (const [id, updatedAt] of this.removedAt) if (updatedAt <= this.floor) this.removedAt.delete(id);
  }

  startOver(history: string | undefined): void {
    for (const { id } of [...this.records.own()]) {
      this.records.forget(id);
      this.onChange(id);
    }
    this.removedAt.clear();
    this.history = history;
    this.cursor = this.floor = this.newestSeen = 0;
    this.isWhole = false;
  }
}
