import { holderOf, isCurrent } from '@couples/domain';
import type { KeyValueStorage, SyncPorts } from '../ports';
import { NOT_STARTED, type FeedState, type Held, type Replica } from '../replica';
import { moveUnder, removeUnder } from '../storage-keys';
import { Buckets, fromRow, type Row } from './buckets';

/** Up to this many records, all of them are read before the first screen. */
const SMALL_HOUSEHOLD = 1000;
/** Time for the first screen to be drawn before the history is read. */
const FIRST_SCREEN_MS = 600;
const ROWS_BETWEEN_PAUSES = 500;

interface Bucket {
  version: string;
  history: string;
  /** The bucket is complete up to here, whatever happened to the index. */
  cursor: number;
  rows: Row[];
}

interface Index extends Partial<FeedState> {
  history: string;
  cursor: number;
  isWhole: boolean;
  clockOffset: number;
  count?: number;
  /** The buckets that `cursor` speaks for. */
  versions: Record<string, string>;
}

interface CacheEvents {
  /** Some more of the history has been read. */
  onProgress(): void;
  /** All of it has. `isBehind` says that the replica's cursor has moved back. */
  onLoaded(isBehind: boolean): void;
}

/** An index from release 0.1.0 has only the cursor, which then speaks for the rest. */
function feedOf({ clockOffset: _offset, count: _count, versions: _versions, ...stored }: Index): FeedState {
  const { history, cursor, isWhole } = stored;
  const implied = { installation: history.split('/')[0], settledCursor: isWhole ? cursor : 0, hasCurrent: isWhole };
  return { ...NOT_STARTED, ...implied, newestSeen: cursor, ...stored };
}

/**
 * The replica in storage. A bucket that is not the version the index names, after a kill between two writes
 * or a write by another tab, only sets the cursor back to its own, so the next catch-up fills it in.
 * The current records are stored a second time, as a preview to show while the rest is read.
 */
export class Cache {
  /** How many records it held at start. */
  count = 0;
  private readonly prefix: string;
  private readonly storage: KeyValueStorage;
  private readonly all = new Buckets('', 128);
  private readonly preview = new Buckets('now-', 32);
  private readonly changedIds = new Set<string>();
  private versions: Record<string, string> = {};
  private mustClear = true;
  private isOff = false;
  private isHurried = false;
  private skipPause: (() => void) | undefined;
  private turn: Promise<void> = Promise.resolve();

  constructor(
    private readonly ports: SyncPorts,
    prefix: string,
    private readonly replica: Replica,
    private readonly events: CacheEvents,
  ) {
    this.prefix = `${prefix}cache/`;
    this.storage = ports.bulkStorage ?? ports.storage;
  }

  /** Resolves once the replica has what the first screens need. A damaged cache loads as an empty one. */
  async load(): Promise<void> {
    const index = await this.loadPreview().catch(() => this.startOver());
    if (!index) return;
    const rest = this.inTurn(() => this.loadAll(index));
    if (this.count <= SMALL_HOUSEHOLD) await rest;
  }

  /** Reads the rest without pausing. */
  finishLoading(): Promise<void> {
    this.isHurried = true;
    this.skipPause?.();
    return this.turn;
  }

  noteChange(id: string): void {
    this.changedIds.add(id);
  }

  startOver(): undefined {
    this.replica.startOver();
    this.mustClear = true;
  }

  /** Resolves when storage holds what the replica held at the call, or holds no cache at all. */
  save(): Promise<void> {
    return this.inTurn(() => this.write().catch(() => this.turnOff()));
  }

  /** Frees the room that the cache takes, and saves no more until the next start. */
  drop(): Promise<void> {
    return this.inTurn(() => this.turnOff());
  }

  private async read<Value>(names: string[]): Promise<Value[]> {
    const pairs = await this.storage.multiGet(names.map((name) => this.prefix + name));
    return pairs.flatMap(([, text]) => (text === null ? [] : [JSON.parse(text) as Value]));
  }

  private async loadPreview(): Promise<Index | undefined> {
    // Release 0.1.0 kept a browser's cache beside its queue.
    if (this.ports.bulkStorage) await moveUnder(this.ports.storage, this.storage, this.prefix);
    const [index] = await this.read<Index>(['index']);
    if (!index) return undefined;
    if (!Number.isSafeInteger(index.cursor + index.clockOffset)) throw new Error('The index is damaged');
    const preview = (await this.read<Row[]>(this.preview.names())).flat().map(fromRow);
    for (const { id } of preview) this.preview.noteStored(id);
    this.replica.beginLoading(feedOf(index), preview);
    this.replica.clockOffset = index.clockOffset;
    this.count = index.count ?? 0;
    this.mustClear = false;
    return index;
  }

  private async loadAll(index: Index): Promise<void> {
    let cursor = Infinity;
    try {
      await this.pause(FIRST_SCREEN_MS);
      for (const names of this.readingOrder()) {
        cursor = Math.min(cursor, ...(await Promise.all(names.map((name) => this.loadBucket(name, index)))));
        this.events.onProgress();
        await this.pause(0);
      }
      const [deletions = []] = await this.read<[string, number][]>(['deletions']);
      if (this.replica.isLoading) for (const [id, updatedAt] of deletions) this.replica.deletions.set(id, updatedAt);
      this.replica.finishLoading(cursor);
    } catch {
      cursor = 0;
      this.startOver();
    }
    this.events.onLoaded(cursor !== Infinity);
  }

  /** The buckets, in groups of about as many rows as are read between two pauses. */
  private readingOrder(): string[][] {
    const names = this.all.names();
    const size = Math.ceil((names.length * ROWS_BETWEEN_PAUSES) / Math.max(this.count, ROWS_BETWEEN_PAUSES));
    return Array.from({ length: Math.ceil(names.length / size) }, (_, at) => names.slice(at * size, (at + 1) * size));
  }

  /** Returns how far it is complete, if it is not the version that the index names. */
  private async loadBucket(name: string, index: Index): Promise<number> {
    const [bucket] = await this.read<Bucket>([name]);
    if (!bucket && !index.versions[name]) return Infinity;
    if (bucket?.history !== index.history) throw new Error('A bucket is missing, or is from another history');
    this.versions[name] = bucket.version;
    for (const record of bucket.rows.map(fromRow)) {
      this.all.noteStored(record.id);
      // So that the next save mends a preview that is missing or out of step.
      const isInStep = this.preview.has(record.id)
        ? this.replica.get(record.id)?.updatedAt === record.updatedAt
        : !isCurrent(this.replica.records, record);
      if (!isInStep) this.changedIds.add(record.id);
      this.replica.load(record);
    }
    return bucket.version === index.versions[name] ? Infinity : Math.min(bucket.cursor, index.cursor);
  }

  private pause(ms: number): Promise<void> {
    if (this.isHurried || this.count <= SMALL_HOUSEHOLD) return Promise.resolve();
    return new Promise((resolve) => {
      this.skipPause = resolve;
      this.ports.clock.after(ms, resolve);
    });
  }

  private async write(): Promise<void> {
    if (this.isOff) return;
    while (this.mustClear) {
      this.mustClear = false;
      this.versions = {};
      await removeUnder(this.storage, this.prefix);
    }
    const { feed, clockOffset, records, deletions } = this.replica;
    const { history, cursor } = feed;
    if (history === undefined) return;

    const hasDeletions = [...this.changedIds].some((id) => deletions.has(id));
    this.fileChanges();
    const version = this.ports.newId().slice(0, 8);
    const values: [string, unknown][] = this.preview.takeChanged((id) => this.findCurrent(id));
    for (const [name, rows] of this.all.takeChanged((id) => this.replica.get(id))) {
      this.versions[name] = version;
      values.push([name, { version, history, cursor, rows } satisfies Bucket]);
    }
    if (hasDeletions) values.push(['deletions', [...deletions]]);
    values.push([
      'index',
      { ...feed, history, clockOffset, count: records.size, versions: this.versions } satisfies Index,
    ]);
    await this.storage.multiSet(values.map(([name, value]) => [this.prefix + name, JSON.stringify(value)]));
  }

  private fileChanges(): void {
    const { records } = this.replica;
    for (const id of this.changedIds) {
      this.all.noteChange(id);
      if (this.findCurrent(id) || this.preview.has(id)) this.preview.noteChange(id);
      const record = records.get(id);
      if (!record || holderOf(record) === undefined) continue;
      for (const child of records.childrenOf(id)) {
        if (isCurrent(records, child) !== this.preview.has(child.id)) this.preview.noteChange(child.id);
      }
    }
    this.changedIds.clear();
  }

  private findCurrent(id: string): Held | undefined {
    const record = this.replica.get(id);
    return record && isCurrent(this.replica.records, record) ? record : undefined;
  }

  private async turnOff(): Promise<void> {
    this.isOff = true;
    await removeUnder(this.storage, this.prefix).catch(() => undefined);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    this.turn = this.turn.then(work);
    return this.turn;
  }
}
