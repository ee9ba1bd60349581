import { LIMITS } from '@couples/domain';
import type { QueueStorage } from './queue-storage';
import type { QueuedWrite } from './queued-write';

/** The least that a turn can safely differ from the next, at the size of today's instants. */
const TURN_STEP = 1 / 1024;
/** Well under the server's limit, even if every character takes three bytes. */
const BATCH_CHARACTERS = (LIMITS.batchKilobytes * 1024) / 4;

function byTurn(a: QueuedWrite, b: QueuedWrite): number {
  return a.turn - b.turn;
}

/** The writes that this phone has made and is not done with: waiting, refused, or just answered. */
export class Outbox {
  /** Entries that this app cannot read. They stay in storage for one that can. */
  setAsideCount = 0;
  private waiting = new Map<string, QueuedWrite>();
  private readonly refused = new Map<string, QueuedWrite>();
  /** Answered, but kept in storage until the cache holds the answer. */
  private readonly answered = new Set<string>();
  private highest = { turn: 0, editedAt: 0 };

  constructor(private readonly storage: QueueStorage) {}

  get size(): number {
    return this.waiting.size;
  }

  get refusedCount(): number {
    return this.refused.size;
  }

  get head(): QueuedWrite | undefined {
    return this.waiting.values().next().value;
  }

  /** No stored write has a later turn than this, and no waiting write a later time. */
  get latest(): { turn: number; editedAt: number } {
    const { turn, editedAt } = this.highest;
    return { turn: this.size + this.answered.size > 0 ? turn : 0, editedAt: this.size > 0 ? editedAt : 0 };
  }

  has(key: string): boolean {
    return this.waiting.has(key);
  }

  pending(): QueuedWrite[] {
    return [...this.waiting.values()];
  }

  refusals(): QueuedWrite[] {
    return [...this.refused.values()].sort(byTurn);
  }

  /** Takes up what storage holds: at start, and whenever another tab may have changed it. */
  load(): Promise<void> {
    return this.storage.load((entries, unreadable) => {
      this.setAsideCount = unreadable;
      this.waiting.clear();
      this.refused.clear();
      for (const entry of entries.filter(({ key }) => !this.answered.has(key)).sort(byTurn)) {
        if (entry.refusal) this.refused.set(entry.key, entry);
        else this.append(entry);
      }
    });
  }

  add(entry: QueuedWrite): void {
    this.append(entry);
    this.storage.set(entry.key, entry);
  }

  /** Replaces the waiting writes with these, in this order. */
  rewrite(entries: readonly QueuedWrite[]): void {
    const old = this.waiting;
    const changes = new Map<string, QueuedWrite | null>();
    this.waiting = new Map();
    for (const entry of withRisingTurns(entries)) {
      this.append(entry);
      if (old.get(entry.key) !== entry) changes.set(entry.key, entry);
    }
    for (const key of old.keys()) if (!this.waiting.has(key)) changes.set(key, null);
    this.storage.setTogether(changes);
  }

  /** The writes to send next. From now on they may have been sent, and storage says so before they are. */
  async takeBatch(): Promise<QueuedWrite[]> {
    if (this.head?.unsent && (await this.storage.hasChanged(this.nextBatch()))) await this.load();
    if (!this.head?.unsent) return this.nextBatch();
    const batch = this.nextBatch().map(({ unsent: _unsent, ...entry }) => entry);
    for (const entry of batch) {
      this.waiting.set(entry.key, entry);
      this.storage.set(entry.key, entry);
    }
    await this.storage.flush();
    return batch;
  }

  markAnswered(key: string): void {
    this.waiting.delete(key);
    this.answered.add(key);
  }

  /** Dequeues the answered writes in storage too, once `saveAnswers` has made that safe. Returns their keys. */
  async releaseAnswered(saveAnswers: () => Promise<void>): Promise<string[]> {
    const keys = [...this.answered];
    await saveAnswers();
    for (const key of keys) this.discard(key);
    await this.storage.flush();
    return keys;
  }

  markRefused(entry: QueuedWrite): void {
    this.waiting.delete(entry.key);
    this.refused.set(entry.key, entry);
    this.storage.set(entry.key, entry);
  }

  discard(key: string): void {
    for (const place of [this.waiting, this.refused, this.answered]) place.delete(key);
    this.storage.set(key, null);
  }

  private append(entry: QueuedWrite): void {
    const { turn, editedAt } = this.latest;
    this.highest = { turn: Math.max(turn, entry.turn), editedAt: Math.max(editedAt, entry.write.editedAt) };
    this.waiting.set(entry.key, entry);
  }

  /** Writes that are being sent again take no new ones along. */
  private nextBatch(): QueuedWrite[] {
    const batch: QueuedWrite[] = [];
    let characters = 0;
    for (const entry of this.waiting.values()) {
      characters += JSON.stringify(entry.write).length;
      const isFull = batch.length === LIMITS.writesPerBatch || (batch.length > 0 && characters > BATCH_CHARACTERS);
      if (isFull || entry.unsent !== this.head?.unsent) break;
      batch.push(entry);
    }
    return batch;
  }
}

/** Gives a new turn only to the writes that have moved forward. */
function withRisingTurns(entries: readonly QueuedWrite[]): QueuedWrite[] {
  const backwards: QueuedWrite[] = [];
  for (const entry of [...entries].reverse()) {
    const nextTurn = backwards.at(-1)?.turn ?? Infinity;
    backwards.push(entry.turn < nextTurn ? entry : { ...entry, turn: nextTurn - TURN_STEP });
  }
  return backwards.reverse();
}
