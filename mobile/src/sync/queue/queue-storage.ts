import { changedFields } from '@couples/domain';
import type { KeyValueStorage } from '../ports';
import { keysUnder, readJson } from '../storage-keys';
import { parseEntry, type QueuedWrite } from './queued-write';

/** Texts by their write's key. Null removes. */
type Batch = [key: string, text: string | null][];

export interface StorageEvents {
  /** Storage is full. Frees what can be fetched again. */
  makeRoom(): Promise<void>;
  onSaved(isEverythingSaved: boolean): void;
}

/** The queue in storage. Each write has its own key, so saving one costs the same however many there are. */
export class QueueStorage {
  private readonly prefix: string;
  private readonly journalKey: string;
  /** What storage has yet to be told. Null removes. */
  private readonly unsaved = new Map<string, QueuedWrite | null>();
  private mustSaveAsOne = false;
  private turn: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    prefix: string,
    private readonly events: StorageEvents,
  ) {
    this.prefix = `${prefix}queue/`;
    this.journalKey = `${prefix}rewrite`;
  }

  /** Hands over all that is stored or about to be, and how many entries could not be read. */
  load(take: (entries: QueuedWrite[], unreadable: number) => void): Promise<void> {
    return this.inTurn(async () => {
      const journal = await readJson<Batch>(this.storage, this.journalKey);
      if (journal) await this.finishJournal(journal);
      const pairs = await this.storage.multiGet(await keysUnder(this.storage, this.prefix));
      const parsed = pairs.flatMap(([, text]) => (text === null ? [] : [parseEntry(text)]));
      const readable = parsed.filter((entry) => entry !== undefined);
      const entries = [...readable.filter(({ key }) => !this.unsaved.has(key)), ...this.unsaved.values()];
      take(
        entries.filter((entry) => entry !== null),
        parsed.length - readable.length,
      );
    });
  }

  /** Whether another tab has changed or removed any of these since this one read or wrote them. */
  async hasChanged(entries: readonly QueuedWrite[]): Promise<boolean> {
    const saved = entries.filter(({ key }) => !this.unsaved.has(key));
    if (saved.length === 0) return false;
    const texts = new Map(await this.storage.multiGet(saved.map(({ key }) => this.prefix + key)).catch(() => []));
    return saved.some((entry) => {
      const stored = parseEntry(texts.get(this.prefix + entry.key) ?? '');
      return !stored || changedFields(stored, JSON.parse(JSON.stringify(entry)) as object).length > 0;
    });
  }

  set(key: string, entry: QueuedWrite | null): void {
    this.unsaved.set(key, entry);
    void this.flush();
  }

  /** If the app is killed while these are being saved, it finds all of them or none. */
  setTogether(changes: ReadonlyMap<string, QueuedWrite | null>): void {
    if (changes.size > 1) this.mustSaveAsOne = true;
    for (const [key, entry] of changes) this.unsaved.set(key, entry);
    void this.flush();
  }

  flush(): Promise<void> {
    return this.inTurn(() => this.write());
  }

  private async write(): Promise<void> {
    if (this.unsaved.size === 0) return;
    const entries = [...this.unsaved];
    const batch: Batch = entries.map(([key, entry]) => [key, entry && JSON.stringify(entry)]);
    const asOne = this.mustSaveAsOne;
    try {
      await this.save(batch, asOne);
    } catch {
      await this.events.makeRoom();
      if (!asOne) await this.apply(batch.filter(([, text]) => text === null));
      await this.save(batch, asOne);
    }
    for (const [key, entry] of entries) if (this.unsaved.get(key) === entry) this.unsaved.delete(key);
    if (this.unsaved.size === 0) this.mustSaveAsOne = false;
    this.events.onSaved(true);
  }

  private async save(batch: Batch, asOne: boolean): Promise<void> {
    if (!asOne) return this.apply(batch);
    await this.storage.multiSet([[this.journalKey, JSON.stringify(batch)]]);
    await this.finishJournal(batch);
  }

  private async finishJournal(batch: Batch): Promise<void> {
    await this.apply(batch);
    await this.storage.multiRemove([this.journalKey]);
  }

  /** Removals go last, so that a kill cannot lose a write that is moving to a new key. */
  private async apply(batch: Batch): Promise<void> {
    const pairs = batch.flatMap(([key, text]): [string, string][] => (text ? [[this.prefix + key, text]] : []));
    const removed = batch.flatMap(([key, text]) => (text ? [] : [this.prefix + key]));
    if (pairs.length > 0) await this.storage.multiSet(pairs);
    if (removed.length > 0) await this.storage.multiRemove(removed);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    this.turn = this.turn.then(work).catch(() => this.events.onSaved(false));
    return this.turn;
  }
}
