import type { Stored, Write } from '@couples/domain';
import type { KeyValueStorage } from './ports';
import { keysUnder } from './storage-keys';

export interface QueuedWrite {
  /** Its Idempotency-Key. */
  key: string;
  write: Write;
  /** The name of the record that it edits, for telling the user about it. */
  subject?: string;
  /** An Undo's own copy of what it brings back. */
  restores?: Stored[];
  /** Once refused, it is no longer sent, and is kept until the user has seen it. */
  refusal?: string;
}

interface OutboxEvents {
  /** Storage is full. Frees what can be fetched again. */
  makeRoom(): Promise<void>;
  onSaved(isEverythingSaved: boolean): void;
}

/** The queue. Each write has its own key in storage, so saving one costs the same however many there are. */
export class Outbox {
  private readonly prefix: string;
  private waiting = new Map<string, QueuedWrite>();
  private readonly refused = new Map<string, QueuedWrite>();
  /** Answered, but kept in storage until the cache holds the answer. */
  private readonly answered = new Set<string>();
  /** What storage has yet to be told. Null removes. */
  private readonly unsaved = new Map<string, QueuedWrite | null>();
  private lastAdded: QueuedWrite | undefined;
  private turn: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    prefix: string,
    private readonly events: OutboxEvents,
  ) {
    this.prefix = `${prefix}queue/`;
  }

  get size(): number {
    return this.waiting.size;
  }

  get refusedCount(): number {
    return this.refused.size;
  }

  get head(): QueuedWrite | undefined {
    return this.waiting.values().next().value;
  }

  get latestEditedAt(): number {
    return this.waiting.size > 0 ? (this.lastAdded?.write.editedAt ?? 0) : 0;
  }

  pending(): QueuedWrite[] {
    return [...this.waiting.values()];
  }

  refusals(): QueuedWrite[] {
    return [...this.refused.values()];
  }

  /** Takes up the stored writes that it does not know: at start, and those that another tab has left. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      const isKnown = (key: string): boolean =>
        [this.waiting, this.refused, this.answered, this.unsaved].some((place) => place.has(key));
      const keys = (await keysUnder(this.storage, this.prefix)).filter(
        (key) => !isKnown(key.slice(this.prefix.length)),
      );
      if (keys.length === 0) return;
      const found = (await this.storage.multiGet(keys)).flatMap(([, text]) => parseEntry(text));
      const all = [...this.waiting.values(), ...found].sort((a, b) => a.write.editedAt - b.write.editedAt);
      this.waiting = new Map();
      for (const entry of all) (entry.refusal ? this.refused : this.waiting).set(entry.key, entry);
      this.lastAdded = this.pending().at(-1);
    });
  }

  add(entry: QueuedWrite): void {
    this.waiting.set(entry.key, entry);
    this.lastAdded = entry;
    this.store(entry.key, entry);
  }

  markAnswered(key: string): void {
    this.waiting.delete(key);
    this.answered.add(key);
  }

  /** Dequeues the answered writes in storage too, once `saveAnswers` has made that safe. */
  async releaseAnswered(saveAnswers: () => Promise<void>): Promise<void> {
    const keys = [...this.answered];
    await saveAnswers();
    for (const key of keys) this.discard(key);
    await this.inTurn(() => this.write());
  }

  markRefused(entry: QueuedWrite): void {
    this.waiting.delete(entry.key);
    this.refused.set(entry.key, entry);
    this.store(entry.key, entry);
  }

  discard(key: string): void {
    for (const place of [this.waiting, this.refused, this.answered]) place.delete(key);
    this.store(key, null);
  }

  private store(key: string, entry: QueuedWrite | null): void {
    this.unsaved.set(key, entry);
    void this.inTurn(() => this.write());
  }

  private async write(): Promise<void> {
    if (this.unsaved.size === 0) return;
    const batch = [...this.unsaved];
    const removed = batch.flatMap(([key, entry]) => (entry ? [] : [this.prefix + key]));
    const pairs = batch.flatMap(([key, entry]): [string, string][] =>
      entry ? [[this.prefix + key, JSON.stringify(entry)]] : [],
    );
    const attempt = async (): Promise<void> => {
      if (removed.length > 0) await this.storage.multiRemove(removed);
      if (pairs.length > 0) await this.storage.multiSet(pairs);
    };
    try {
      await attempt().catch(() => this.events.makeRoom().then(attempt));
    } catch {
      return this.events.onSaved(false);
    }
    for (const [key, entry] of batch) if (this.unsaved.get(key) === entry) this.unsaved.delete(key);
    this.events.onSaved(true);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    return (this.turn = this.turn.then(work).catch(() => this.events.onSaved(false)));
  }
}

/** One unreadable entry must not cost the others. */
function parseEntry(text: string | null): QueuedWrite[] {
  try {
    const entry = JSON.parse(text ?? '') as QueuedWrite;
    return Number.isFinite(entry.write.editedAt) ? [entry] : [];
  } catch {
    return [];
  }
}
