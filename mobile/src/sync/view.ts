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

/** A record as screens see it. It stays the same object until it changes, so rows can be memoised. */
export type Shown<E extends EntityName> = WithId<E> & { entity: E; pending: boolean } & Derived<E>;
export type AnyShown = { [E in EntityName]: Shown<E> }[EntityName];
export type WritableShown = Extract<AnyShown, { entity: WritableEntity }>;

const WITH_KEPT_TEXTS = 'withKeptTexts';
const NOTHING: readonly never[] = [];

function holderOfShown(record: AnyShown | undefined): string | undefined {
  return record && holderOf({ entity: record.entity, fields: record });
}

function groupsOf(record: AnyShown | undefined): string[] {
  if (!record) return [];
  const container = containerOf({ entity: record.entity, fields: record });
  const rules = findRules(record.entity);
  if (!rules || !('keptTexts' in record)) return [container];
  return [container, ...(rules.groupsOf?.(record) ?? []), ...(record.keptTexts.length > 0 ? [WITH_KEPT_TEXTS] : [])];
}

/** What the screens read. Its work follows the number of changed records, not the size of the household. */
export class View {
  private readonly listeners = new Set<(before: AnyShown, after: AnyShown) => void>();
  private readonly shown = new Map<string, AnyShown>();
  private readonly groups = new Map<string, SortedGroup<AnyShown>>();

  constructor(private overlay: Overlay) {}

  get<E extends EntityName>(entity: E, id: string | null | undefined): Shown<E> | undefined {
    const record = id ? this.shown.get(id) : undefined;
    return record?.entity === entity && this.isInPlace(record) ? (record as unknown as Shown<E>) : undefined;
  }

  /** The records in a container or another group, in order. With none named: the entity's own pile. */
  within<E extends EntityName>(entity: E, containerId: string = entity): readonly Shown<E>[] {
    return (this.groups.get(containerId)?.items() ?? NOTHING) as unknown as readonly Shown<E>[];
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
    for (const name of groupsOf(old)) this.groups.get(name)?.set(id, undefined);
    for (const name of groupsOf(fresh)) {
      if (!this.groups.has(name)) this.groups.set(name, new SortedGroup());
      this.groups.get(name)?.set(id, fresh);
    }
    return fresh;
  }

  private present(record: Stored): AnyShown {
    const { id, entity, fields } = record;
    const derived = isWritable(record) ? rulesOf(record.entity).present?.(this.overlay.records, record) : undefined;
    return { ...fields, ...derived, id, entity, pending: this.overlay.pendingIds.has(id) } as AnyShown;
  }
}
