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
      view.onParentCompleted((id) => {
        store.setState(({ ids }) => ({ ids: [...ids, id] }));
        setTimeout(() => store.setState(({ ids }) => ({ ids: ids.slice(1) })), LINGER_MS);
      }),
    [view, store],
  );
  return useStore(store, ({ ids }) => ids);
}
