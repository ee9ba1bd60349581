import type { EntityName } from '@couples/domain';
import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Offer } from '../sync/recovery/recovery';
import type { Shown, View } from '../sync/view';
import type { SyncState, Workspace } from '../sync/workspace';

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('This screen needs a household');
  return workspace;
}

export function useSyncState<T>(select: (state: SyncState) => T): T {
  return useStore(useWorkspace().store, select);
}

export function useRecoveryOffer(): Offer | undefined {
  return useStore(useWorkspace().recovery.store, ({ offer }) => offer);
}

/** Renders again only when the result is another value, so `select` must not build a new object. */
export function useView<T>(select: (view: View) => T): T {
  const { store, view } = useWorkspace();
  return useStore(store, () => select(view));
}

export function useRecord<E extends EntityName>(entity: E, id: string | null | undefined): Shown<E> | undefined {
  return useView((view) => view.get(entity, id));
}

export function useRecords<E extends EntityName>(entity: E, containerId?: string): readonly Shown<E>[] {
  return useView((view) => view.within(entity, containerId));
}

function listReader<T>(view: View, build: (view: View) => T[]): (state: SyncState) => T[] {
  let builtAt = -1;
  let list: T[] = [];
  return ({ revision }) => {
    if (revision === builtAt) return list;
    const fresh = build(view);
    if (fresh.length !== list.length || fresh.some((item, index) => item !== list[index])) list = fresh;
    builtAt = revision;
    return list;
  };
}

/** A list built from the view, which stays the same array while its items do. `build` must be memoised. */
export function useViewList<T>(build: (view: View) => T[]): T[] {
  const { store, view } = useWorkspace();
  const read = useMemo(() => listReader(view, build), [view, build]);
  return useStore(store, read);
}

export function useHousehold(): Shown<'household'> | undefined {
  return useRecord('household', useWorkspace().identity.householdId);
}

export function useMemberName(id: string | null | undefined): string {
  return useRecord('member', id)?.displayName ?? 'Someone';
}
