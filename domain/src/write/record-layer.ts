import { containerOf } from '../entities.ts';
import type { Stored } from '../records.ts';

export interface RecordSource {
  get(id: string): Stored | undefined;
  /** The records in a container: the live ones, and those that would return with it. */
  childrenOf(containerId: string): Stored[];
}

export function isContained(record: Stored): boolean {
  return record.state === 'live' || record.state === 'cascaded';
}

/** Records indexed by id and container, laid over those of another source without changing it. */
export class RecordLayer implements RecordSource {
  private readonly base: RecordSource | undefined;
  private readonly records = new Map<string, Stored>();
  private readonly contents = new Map<string, Set<Stored>>();

  constructor(base?: RecordSource) {
    this.base = base;
  }

  /** How many records have been put into this layer. */
  get size(): number {
    return this.records.size;
  }

  get(id: string): Stored | undefined {
    return this.records.get(id) ?? this.base?.get(id);
  }

  childrenOf(containerId: string): Stored[] {
    const inherited = this.base?.childrenOf(containerId).filter(({ id }) => !this.records.has(id)) ?? [];
    return [...inherited, ...(this.contents.get(containerId) ?? [])];
  }

  /** The records put into this layer, in the order they were first put. */
  own(): IterableIterator<Stored> {
    return this.records.values();
  }

  put(record: Stored): void {
    this.unfile(record.id);
    this.records.set(record.id, record);
    if (!isContained(record)) return;
    const containerId = containerOf(record);
    this.contents.set(containerId, (this.contents.get(containerId) ?? new Set<Stored>()).add(record));
  }

  forget(id: string): void {
    this.unfile(id);
    this.records.delete(id);
  }

  private unfile(id: string): void {
    const old = this.records.get(id);
    if (old) this.contents.get(containerOf(old))?.delete(old);
  }
}
