import {
  changedFields,
  containerOf,
  findRules,
  holderOf,
  isPrivate,
  isWritable,
  rulesOf,
  withHolders,
  type Derived,
  type EntityName,
  type Stored,
  type WithId,
  type WritableEntity,
} from '@couples/domain';
import type { Overlay } from './overlay';
import { SortedGroup } from './sorted-group';
import { Stacks, type Stacked } from './stacks';

/** A record as screens see it. It stays the same object until it changes, so rows can be memoised. */
export type Shown<E extends EntityName> = WithId<E> & { entity: E; pending: boolean } & Derived<E>;
export type AnyShown = { [E in EntityName]: Shown<E> }[EntityName];
export type WritableShown = Extract<AnyShown, { entity: WritableEntity }>;

const WITH_KEPT_TEXTS = 'withKeptTexts';
const NOTHING: readonly never[] = [];

function holderOfShown(record: AnyShown | undefined): string | undefined {
  return record && holderOf({ entity: record.entity, fields: record });
}

function stackOf(record: AnyShown | undefined): Stacked | undefined {
  if (!record || !('keptTexts' in record)) return undefined;
  const place = findRules(record.entity)?.stackOf?.(record);
  return place && { ...place, id: record.id };
}

function groupsOf(record: AnyShown, isBuried: boolean): string[] {
  const containers = isBuried ? [] : [containerOf({ entity: record.entity, fields: record })];
  const rules = findRules(record.entity);
  if (!rules || !('keptTexts' in record)) return containers;
  const own = rules.groupsOf?.(record, isBuried) ?? [];
  return [...containers, ...own, ...(record.keptTexts.length > 0 ? [WITH_KEPT_TEXTS] : [])];
}

/** What the screens read. Its work follows the number of changed records, not the size of the household. */
export class View {
  private readonly listeners = new Set<(before: AnyShown, after: AnyShown) => void>();
  private readonly shown = new Map<string, AnyShown>();
  private readonly groups = new Map<string, SortedGroup<AnyShown>>();
  private readonly stacks = new Stacks();

  constructor(private overlay: Overlay) {}

  get<E extends EntityName>(entity: E, id: string | null | undefined): Shown<E> | undefined {
    const record = id ? this.shown.get(id) : undefined;
    return record?.entity === entity && this.isInPlace(record) ? (record as unknown as Shown<E>) : undefined;
  }

  /** The records in a container or another group, in order. With none named: the entity's own pile. */
  within<E extends EntityName>(entity: E, containerId: string = entity): readonly Shown<E>[] {
    return (this.groups.get(containerId)?.items() ?? NOTHING) as unknown as readonly Shown<E>[];
  }

  /** How many records of a stack lie under this one. All of them do, if it is in none. */
  countBelow(stack: string, id: string): number {
    return this.stacks.countBelow(stack, stackOf(this.shown.get(id)));
  }

  /** The nearest of those, nearest first. */
  below<E extends EntityName>(entity: E, stack: string, id: string, count: number): Shown<E>[] {
    const ids = this.stacks.idsBelow(stack, stackOf(this.shown.get(id)), count);
    return ids.flatMap((each) => this.get(entity, each) ?? []);
  }

  withKeptTexts(): WritableShown[] {
    const records = this.groups.get(WITH_KEPT_TEXTS)?.items() ?? NOTHING;
    return records.filter((record) => this.isInPlace(record)) as WritableShown[];
  }

  isPrivate(id: string): boolean {
    return isPrivate(this.overlay.records, id);
  }

  /** Private on this phone, by a write that the server has yet to answer. */
  isPrivateOnceSent(id: string): boolean {
    const { records, hidingIds } = this.overlay;
    return this.isPrivate(id) && withHolders(records, id).some((record) => hidingIds.has(record.id));
  }

  /** Tells of a record as it changes, before the screens read it. Returns a function that stops. */
  onChange(listener: (before: AnyShown, after: AnyShown) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  refresh(overlay: Overlay, ids: Iterable<string>): void {
    this.overlay = overlay;
    // What a record shows can come from the one that holds it, and from those inside it.
    const relatives = new Set<string | undefined>();
    for (const id of ids) {
      const oldHolder = holderOfShown(this.shown.get(id));
      const holder = holderOfShown(this.update(id));
      relatives.add(oldHolder).add(holder);
      if (holder && holder !== oldHolder) for (const child of overlay.records.childrenOf(id)) relatives.add(child.id);
    }
    for (const id of relatives) if (id) this.update(id);
  }

  /** A record whose holder has not arrived is kept, but hidden. */
  private isInPlace(record: AnyShown): boolean {
    const chain = withHolders(this.overlay.records, record.id);
    const outermost = chain.at(-1);
    return outermost !== undefined && holderOf(outermost) === undefined && chain.every(({ id }) => this.shown.has(id));
  }

  private update(id: string): AnyShown | undefined {
    const old = this.shown.get(id);
    const record = this.overlay.records.get(id);
    const fresh = record?.state === 'live' ? this.present(record) : undefined;
    if (old && fresh && changedFields(old, fresh).length === 0) return old;

    if (old && fresh) for (const listener of this.listeners) listener(old, fresh);
    if (fresh) this.shown.set(id, fresh);
    else this.shown.delete(id);
    if (old) this.unfile(old);
    this.restack(stackOf(old), stackOf(fresh));
    if (fresh) this.file(fresh);
    return fresh;
  }

  private unfile(record: AnyShown): void {
    for (const name of groupsOf(record, false)) this.groups.get(name)?.set(record.id, undefined);
  }

  private file(record: AnyShown): void {
    const stack = stackOf(record);
    const isBuried = stack !== undefined && this.stacks.topId(stack.name) !== record.id;
    for (const name of groupsOf(record, isBuried)) {
      if (!this.groups.has(name)) this.groups.set(name, new SortedGroup());
      this.groups.get(name)?.set(record.id, record);
    }
  }

  /** Moves a record from one place in a stack to another, and files anew those that it buries or uncovers. */
  private restack(from: Stacked | undefined, to: Stacked | undefined): void {
    if (!from && !to) return;
    const topIds = (): string[] => [from, to].flatMap((place) => (place && this.stacks.topId(place.name)) ?? []);
    const oldTopIds = topIds();
    if (from) this.stacks.remove(from);
    if (to) this.stacks.add(to);
    for (const id of new Set([...oldTopIds, ...topIds()])) {
      const record = this.shown.get(id);
      if (!record) continue;
      this.unfile(record);
      this.file(record);
    }
  }

  private present(record: Stored): AnyShown {
    const { id, entity, fields } = record;
    const derived = isWritable(record) ? rulesOf(record.entity).present?.(this.overlay.records, record) : undefined;
    return { ...fields, ...derived, id, entity, pending: this.overlay.pendingIds.has(id) } as AnyShown;
  }
}
