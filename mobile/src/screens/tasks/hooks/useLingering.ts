import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useWorkspace } from '../../../hooks/useWorkspace';

const LINGER_MS = 1800;

/** The parents that completed a moment ago, on either phone. A store, so that it renders with the change itself. */
export function useLingering(): string[] {
  const { view } = useWorkspace();
  const [store] = useState(() => createStore<{ ids: string[] }>(() => ({ ids: [] })));
  useEffect(
    () =>
      view.onChange((before, after) => {
        if (before.entity !== 'task' || after.entity !== 'task') return;
        if (before.status === 'done' || after.status === 'open' || after.total === 0) return;
        store.setState(({ ids }) => ({ ids: [...ids, after.id] }));
        setTimeout(() => store.setState(({ ids }) => ({ ids: ids.slice(1) })), LINGER_MS);
      }),
    [view, store],
  );
  return useStore(store, ({ ids }) => ids);
}
