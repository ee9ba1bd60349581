import {
  changedFields,
  containerOf,
  isEntity,
  progressOf,
  statusFromSubtasks,
  type EntityName,
  type Progress,
  type Stored,
  type WithId,
} from '@couples/domain';
import { isPrivate, type Overlay } from './overlay';
import { SortedGroup } from './sorted-group';

/** A record as screens see it. It stays the same object until it changes, so rows can be memoised. */
export type Shown<E extends EntityName> = WithId<E> & { entity: E; pending: boolean } & (E extends 'task'
    ? Progress
    : unknown);

export type AnyShown = { [E in EntityName]: Shown<E> }[EntityName];

/** A group of every task and subtask that belongs on the calendar. */
export const CALENDAR_TASKS = 'calendarTasks';
const NOTHING: readonly never[] = [];

function containerOfShown(record: AnyShown): string {
  return containerOf({ entity: record.entity, fields: record });
}

function groupsOf(record: AnyShown | undefined): string[] {
  if (!record) return [];
  const isOnCalendar = record.entity === 'task' && record.dueAt !== null && record.showOnCalendar;
  return isOnCalendar ? [containerOfShown(record), CALENDAR_TASKS] : [containerOfShown(record)];
}

/** What the screens read. Its work follows the number of changed records, not the size of the household. */
export class View {
  private readonly listeners = new Set<(before: AnyShown, after: AnyShown) => void>();
  private readonly shown = new Map<string, AnyShown>();
  private readonly groups = new Map<string, SortedGroup<AnyShown>>();

  constructor(private overlay: Overlay) {}

  /** A record whose list or parent has not arrived is kept, but hidden. */
  get<E extends EntityName>(entity: E, id: string | null | undefined): Shown<E> | undefined {
    const record = id ? this.shown.get(id) : undefined;
    if (record?.entity !== entity) return undefined;
    if (record.entity === 'task' && record.parentTaskId) {
      const parent = this.shown.get(record.parentTaskId);
      if (parent?.entity !== 'task' || !this.shown.has(parent.listId)) return undefined;
    } else if ('listId' in record && !this.shown.has(record.listId)) return undefined;
    return record as unknown as Shown<E>;
  }

  /** The records in a list or parent, in order. With no container: all lists, members, wishes and so on. */
  within<E extends EntityName>(entity: E, containerId: string = entity): readonly Shown<E>[] {
    return (this.groups.get(containerId)?.items() ?? NOTHING) as unknown as readonly Shown<E>[];
  }

  isPrivate(id: string): boolean {
    return isPrivate(this.overlay.records, id);
  }

  /** Tells of a record as it changes, before the screens read it. Returns a function that stops. */
  onChange(listener: (before: AnyShown, after: AnyShown) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  refresh(overlay: Overlay, ids: Iterable<string>): void {
    this.overlay = overlay;
    const relatives = new Set<string>();
    for (const id of ids) {
      const [old, fresh] = [this.shown.get(id), this.update(id)].map((each) =>
        each?.entity === 'task' ? each : undefined,
      );
      for (const task of [old, fresh]) if (task?.parentTaskId) relatives.add(task.parentTaskId);
      if (fresh?.total && fresh.listId !== old?.listId) {
        for (const subtask of overlay.records.childrenOf(id)) relatives.add(subtask.id);
      }
    }
    for (const id of relatives) this.update(id);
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
    const pending = this.overlay.pendingIds.has(id);
    if (!isEntity(record, 'task')) return { ...fields, id, entity, pending } as AnyShown;
    // A transaction can arrive in pieces, so a parent's status and a subtask's list come from what is here.
    const parent = this.overlay.records.get(record.fields.parentTaskId ?? '');
    const { listId } = isEntity(parent, 'task') ? parent.fields : record.fields;
    const children = this.overlay.records.childrenOf(id) as Stored<'task'>[];
    const subtasks = children.filter(({ state }) => state === 'live').map((subtask) => subtask.fields);
    return {
      ...record.fields,
      ...statusFromSubtasks(subtasks),
      ...progressOf(subtasks),
      listId,
      id,
      entity: 'task',
      pending,
    };
  }
}
