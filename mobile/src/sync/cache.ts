import { convertAmount, fromHundredths, toHundredths, type EntityName, type Fields } from '@couples/domain';
import type { SyncPorts } from './ports';
import { held, type Replica } from './replica';
import { keysUnder, removeUnder } from './storage-keys';

/** Few enough keys for a quick start, and small enough that an edit rewrites little. */
const BUCKETS = 128;

interface Bucket {
  version: string;
  history: string;
  /** The bucket is complete up to here, whatever happened to the index. */
  cursor: number;
  rows: [entity: EntityName, id: string, updatedAt: number, fields: Fields<EntityName>][];
}

interface Index {
  history: string;
  cursor: number;
  settledCursor?: number;
  isWhole: boolean;
  clockOffset: number;
  /** The buckets that `cursor` speaks for. */
  versions: Record<string, string>;
}

function bucketOf(id: string): string {
  return String(parseInt(id.slice(-2), 16) % BUCKETS);
}

/**
 * The replica in storage. A bucket that is not the version the index names, after a kill between two writes
 * or a write by another tab, only sets the cursor back to its own, so the next catch-up fills it in.
 */
export class Cache {
  private readonly prefix: string;
  private readonly members = new Map<string, Set<string>>();
  private readonly dirty = new Set<string>();
  private versions: Record<string, string> = {};
  private savedHistory: string | undefined;
  private isOff = false;
  private turn: Promise<void> = Promise.resolve();

  constructor(
    private readonly ports: SyncPorts,
    prefix: string,
    private readonly replica: Replica,
  ) {
    this.prefix = `${prefix}cache/`;
  }

  /** A damaged cache loads as an empty one. */
  async load(): Promise<void> {
    const { storage } = this.ports;
    try {
      const pairs = await storage.multiGet(await keysUnder(storage, this.prefix));
      const stored = pairs.map(([key, text]) => [key.slice(this.prefix.length), JSON.parse(text ?? '') as unknown]);
      const { index, ...buckets } = Object.fromEntries(stored) as Record<string, unknown>;
      if (index) this.restore(index as Index, buckets as Record<string, Bucket>);
    } catch {
      this.replica.startOver(undefined);
    }
  }

  noteChange(id: string): void {
    const name = bucketOf(id);
    this.members.set(name, (this.members.get(name) ?? new Set<string>()).add(id));
    this.dirty.add(name);
  }

  /** Resolves when storage holds what the replica held at the call, or holds no cache at all. */
  save(): Promise<void> {
    return this.inTurn(() => this.write().catch(() => this.turnOff()));
  }

  /** Frees the room that the cache takes, and saves no more until the next start. */
  drop(): Promise<void> {
    return this.inTurn(() => this.turnOff());
  }

  private restore(index: Index, buckets: Record<string, Bucket>): void {
    const { replica } = this;
    let { cursor } = index;
    for (const [name, bucket] of Object.entries(buckets)) {
      if (bucket.version !== index.versions[name]) cursor = Math.min(cursor, bucket.cursor);
    }
    replica.settledCursor = Math.min(cursor, index.settledCursor ?? (index.isWhole ? cursor : 0));
    if (Object.keys(index.versions).some((name) => !buckets[name])) throw new Error('A bucket is missing');
    for (const [name, bucket] of Object.entries(buckets)) {
      if (bucket.history !== index.history) throw new Error('A bucket is from another history');
      this.versions[name] = bucket.version;
      this.members.set(name, new Set(bucket.rows.map(([, id]) => id)));
      for (const [entity, id, updatedAt, fields] of bucket.rows) {
        replica.hold(held(entity, id, updatedAt, convertAmount(entity, fields, fromHundredths)));
      }
    }
    if (!Number.isSafeInteger(cursor + index.clockOffset)) throw new Error('The index is damaged');
    this.savedHistory = index.history;
    replica.history = index.history;
    replica.cursor = cursor;
    replica.isWhole = index.isWhole;
    replica.clockOffset = index.clockOffset;
  }

  private async write(): Promise<void> {
    if (this.isOff) return;
    while (this.savedHistory !== this.replica.history) {
      this.savedHistory = this.replica.history;
      this.versions = {};
      await removeUnder(this.ports.storage, this.prefix);
    }
    const { history, cursor, settledCursor, isWhole, clockOffset } = this.replica;
    if (history === undefined) return;

    const version = this.ports.newId().slice(0, 8);
    const pairs = Array.from(this.dirty, (name): [string, string] => {
      this.versions[name] = version;
      return [
        this.prefix + name,
        JSON.stringify({ version, history, cursor, rows: this.rowsOf(name) } satisfies Bucket),
      ];
    });
    this.dirty.clear();
    const index: Index = { history, cursor, settledCursor, isWhole, clockOffset, versions: this.versions };
    await this.ports.storage.multiSet([...pairs, [`${this.prefix}index`, JSON.stringify(index)]]);
  }

  private rowsOf(name: string): Bucket['rows'] {
    const ids = this.members.get(name) ?? new Set<string>();
    const rows: Bucket['rows'] = [];
    for (const id of ids) {
      const record = this.replica.get(id);
      if (!record) ids.delete(id);
      else rows.push([record.entity, id, record.updatedAt, convertAmount(record.entity, record.fields, toHundredths)]);
    }
    return rows;
  }

  private async turnOff(): Promise<void> {
    this.isOff = true;
    await removeUnder(this.ports.storage, this.prefix).catch(() => undefined);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    this.turn = this.turn.then(work);
    return this.turn;
  }
}
