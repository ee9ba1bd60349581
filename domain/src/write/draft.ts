import { isWritable } from '../entities.ts';
import { changedFields, isEntity, type EntityName, type Fields, type Stored } from '../records.ts';
import { withHistory } from './history.ts';
import { RecordLayer, type RecordSource } from './record-layer.ts';
import type { Base } from './write.ts';

export interface WriteContext {
  userId: string;
  /** The write's one stamp. */
  stamp: number;
  /** Its Idempotency-Key, by which it can be taken back. */
  key?: string;
  base?: Base;
  /** The phone that it came from, when there is no base to say so. */
  phone?: string;
  /** The first place in the feed that it can get. */
  position?: number;
  /** The server's time. */
  now?: number;
  /** For putting back: the last place in the feed that was lost. */
  lostUntil?: number;
  /** For an Undo: the place of the write that it takes back. */
  undid?: number;
}

export interface RecordEdit {
  before: Stored | undefined;
  after: Stored;
}

/** One write in progress. It leaves its source alone, so a refusal undoes everything. */
export class Draft implements RecordSource {
  readonly context: WriteContext;
  readonly source: RecordSource;
  private readonly layer: RecordLayer;
  /** Records as `include` or `putUnlogged` left them, with their history written. */
  private readonly included = new Map<string, Stored>();
  private readonly asked = new Map<string, object>();
  private readonly lastSteps = new Map<string, () => void>();

  constructor(source: RecordSource, context: WriteContext) {
    this.source = source;
    this.context = context;
    this.layer = new RecordLayer(source);
  }

  get(id: string): Stored | undefined {
    return this.layer.get(id);
  }

  find<E extends EntityName>(entity: E, id: string): Stored<E> | undefined {
    const record = this.layer.get(id);
    return isEntity(record, entity) ? record : undefined;
  }

  childrenOf(containerId: string): Stored[] {
    return this.layer.childrenOf(containerId);
  }

  /** The live records in a list or parent, or with no container named, in the entity's own pile. */
  live<E extends EntityName>(entity: E, containerId: string = entity): Stored<E>[] {
    return this.childrenOf(containerId).filter(
      (record): record is Stored<E> => record.entity === entity && record.state === 'live',
    );
  }

  put<E extends EntityName>(record: Stored<E>): Stored<E> {
    this.layer.put(record);
    return record;
  }

  /** Adds nothing to the record's history, so it is nobody's work and an Undo leaves it to the rules. */
  putUnlogged(record: Stored): void {
    this.included.set(record.id, record);
    this.put(record);
  }

  insert<E extends EntityName>(entity: E, id: string, fields: Fields<E>): Stored<E> {
    return this.put({ entity, id, fields, stamps: {}, history: [], state: 'live', privateTo: null });
  }

  /** A change made by a rule always applies, and keeps the later of the field's stamp and the write's. */
  derive<E extends EntityName>(record: Stored<E>, values: Partial<Fields<E>>): Stored<E> {
    const changed = changedFields(record.fields, values);
    if (changed.length === 0) return record;
    const stamps = { ...record.stamps };
    for (const name of changed) stamps[name] = Math.max(stamps[name] ?? 0, this.context.stamp);
    return this.put({ ...record, fields: { ...record.fields, ...values }, stamps });
  }

  /** Runs a step once, after all of the write's records have changed. */
  finally(key: string, step: () => void): void {
    this.lastSteps.set(key, step);
  }

  /** Notes what the write says to set. If that has no effect now, it may once the write in its way is undone. */
  ask(record: Stored, values: object): void {
    this.put(record);
    this.asked.set(record.id, { ...this.asked.get(record.id), ...values });
  }

  /** Runs another write as a part of this one. If it is refused, it leaves nothing behind. */
  include(context: WriteContext, work: (draft: Draft) => void): void {
    const part = new Draft(this, context);
    work(part);
    for (const { after } of part.finish()) this.included.set(after.id, this.put(after));
  }

  /** What has changed so far. */
  edits(): RecordEdit[] {
    return Array.from(this.layer.own(), (after) => ({ before: this.source.get(after.id), after }));
  }

  runLastSteps(): void {
    for (const step of this.lastSteps.values()) step();
  }

  /** An edit as it is stored, once the last steps have run. */
  withHistory({ before, after }: RecordEdit): RecordEdit {
    if (!isWritable(after)) return { before, after };
    const start = this.included.get(after.id) ?? before;
    return { before, after: withHistory(start, after, this.asked.get(after.id) ?? {}, this.context) };
  }

  finish(): RecordEdit[] {
    this.runLastSteps();
    return this.edits().map((edit) => this.withHistory(edit));
  }
}

/** Whether an edit needs a new `updatedAt`. A new stamp does: phones stay above stamps by staying above `updatedAt`. */
export function isNews({ before, after }: RecordEdit): boolean {
  if (before?.state !== 'live') return after.state === 'live';
  return (
    after.state !== 'live' ||
    after.privateTo !== before.privateTo ||
    after.stamps !== before.stamps ||
    after.fields !== before.fields
  );
}
