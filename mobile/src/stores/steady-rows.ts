import { compareOrder, containerOf, findRules, type EntityName } from '@couples/domain';
import { createStore, type StoreApi } from 'zustand';
import { useMotion } from '../services/motion';
import { usePreferences } from '../services/preferences';
import type { AnyShown, Shown, View, WritableShown } from '../sync/view';
import type { Workspace } from '../sync/workspace';
import { extendHold, useHold } from './hold';

/** What rows are built from: the view, except that `within` lists a record that was just ticked as it was. */
export type RowSource = Pick<View, 'get' | 'within'>;

export interface SteadyState<Row> {
  rows: readonly Row[];
  /** Rows that someone else has removed, and whose space is being kept. */
  gone: ReadonlySet<Row>;
  /** The rows, or their ids, that are sliding away. */
  leaving: ReadonlySet<Row | string>;
}

const NONE: ReadonlySet<never> = new Set();

function isFiledIn(record: AnyShown, group: string): boolean {
  if (containerOf({ entity: record.entity, fields: record }) === group) return true;
  const groups = findRules(record.entity)?.groupsOf?.(record as WritableShown) ?? [];
  return groups.includes(group);
}

function startsWith<Row>(rows: readonly Row[], start: readonly Row[]): boolean {
  return start.every((row, index) => row === rows[index]);
}

/** A list's rows. While the screen is held, neither a tick nor anyone else's edit moves them. */
export class SteadyRows<Row> {
  readonly store: StoreApi<SteadyState<Row>>;
  private latest: readonly Row[];
  private slideTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly workspace: Workspace,
    private readonly build: (source: RowSource) => readonly Row[],
    /** Records as they were before a tick, by id. */
    private readonly beforeTick: Map<string, AnyShown>,
    private readonly pinnedIds: readonly string[],
    private readonly hidesDoneSteps: boolean,
  ) {
    const rows = this.buildRows();
    this.latest = rows;
    this.store = createStore<SteadyState<Row>>(() => ({ rows, gone: NONE, leaving: NONE }));
  }

  /** Returns a function that stops. */
  follow(): () => void {
    const stops = [
      this.workspace.view.onChange((before, after) => this.noteTick(before, after)),
      this.workspace.store.subscribe((now, before) => {
        // Only an edit made on this phone lengthens the queue.
        if (now.revision !== before.revision) this.refresh(now.ownEdits > before.ownEdits);
      }),
      useHold.subscribe(() => this.settle()),
    ];
    this.refresh(true);
    this.settle();
    return () => {
      clearTimeout(this.slideTimer);
      for (const stop of stops) stop();
    };
  }

  private buildRows(): readonly Row[] {
    const { view } = this.workspace;
    if (this.beforeTick.size === 0) return this.build(view);
    return this.build({
      get: (entity, id) => view.get(entity, id),
      within: (entity, group = entity) => this.withinBeforeTicks(entity, group),
    });
  }

  /** A tick can move a record to another group, so each is put back into those that it was in. */
  private withinBeforeTicks<E extends EntityName>(entity: E, group: string): readonly Shown<E>[] {
    const { view } = this.workspace;
    const others = view.within(entity, group).filter(({ id }) => !this.beforeTick.has(id));
    const ticked = [...this.beforeTick.values()].filter((was) => isFiledIn(was, group) && view.get(entity, was.id));
    return ticked.length === 0 ? others : [...others, ...(ticked as unknown as Shown<E>[])].sort(compareOrder);
  }

  /** A subtask stays where it is when ticked, so it counts only where done ones are hidden. */
  private isTicked(record: AnyShown | undefined): boolean {
    if (record?.entity !== 'task') return record?.entity === 'shoppingItem' && record.bought;
    if (record.status === 'open') return false;
    if (record.parentTaskId === null || this.hidesDoneSteps) return true;
    return usePreferences.getState().hidingDoneIds.includes(record.parentTaskId);
  }

  private noteTick(before: AnyShown, after: AnyShown): void {
    if (this.isTicked(before) === this.isTicked(after)) return;
    if (!this.store.getState().rows.some((row) => row === before.id)) return;
    if (!this.beforeTick.has(before.id)) this.beforeTick.set(before.id, before);
    // A partner's tick comes with no touch, and should be seen too.
    extendHold();
  }

  private refresh(isOwnEdit: boolean): void {
    const fresh = this.buildRows();
    if (fresh.length === this.latest.length && startsWith(fresh, this.latest)) return;
    this.latest = fresh;

    const { rows } = this.store.getState();
    const movesNothing = startsWith(fresh, rows);
    if (isOwnEdit || movesNothing || !useHold.getState().isHeld) {
      this.store.setState({ rows: fresh, gone: NONE });
    } else {
      const remaining = new Set(fresh);
      this.store.setState({ gone: new Set(rows.filter((row) => !remaining.has(row))) });
    }
  }

  /** Once the screen is let go, slides away what has no place left, and then catches up. */
  private settle(): void {
    const { rows, gone } = this.store.getState();
    const isBehind = this.beforeTick.size > 0 || rows !== this.latest;
    if (useHold.getState().isHeld || !isBehind) return;

    const ticked = [...this.beforeTick.values()].filter(({ id }) => !this.pinnedIds.includes(id));
    const moved = ticked.filter(
      (was) =>
        this.isTicked(was) !== this.isTicked(this.workspace.view.get(was.entity, was.id) as AnyShown | undefined),
    );
    this.store.setState({ leaving: new Set([...gone, ...moved.map(({ id }) => id)]) });
    this.slideTimer = setTimeout(() => {
      for (const { id } of ticked) this.beforeTick.delete(id);
      this.latest = this.buildRows();
      this.store.setState({ rows: this.latest, gone: NONE, leaving: NONE });
    }, useMotion.getState().duration);
  }
}
