import { LIMITS } from '@couples/domain';
import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { takeOverBackButton } from '../../../services/back-button';
import { showToast } from '../../../stores/toasts';
import type { Workspace } from '../../../sync/workspace';
import type { Chosen } from './bulk-edits';

interface SelectionState {
  isOn: boolean;
  chosen: Chosen;
}

const OFF: SelectionState = { isOn: false, chosen: new Map() };

/** The rows that are chosen on one screen. Each row follows only its own part, so choosing renders one. */
export class Selection {
  readonly store = createStore<SelectionState>(() => OFF);

  constructor(private readonly workspace: Workspace) {}

  /** Begins selecting, if that has not begun. */
  add(ids: readonly string[] = []): void {
    const chosen = new Map(this.store.getState().chosen);
    const fresh = ids.filter((id) => !chosen.has(id));
    const room = LIMITS.tasksPerSelection - chosen.size;
    for (const id of fresh.slice(0, room)) chosen.set(id, this.workspace.glance(id));
    if (fresh.length > room) showToast(`At most ${LIMITS.tasksPerSelection} can be selected at once`);
    Keyboard.dismiss();
    this.store.setState({ isOn: true, chosen });
  }

  toggle(id: string): void {
    const chosen = new Map(this.store.getState().chosen);
    if (!chosen.has(id)) return this.add([id]);
    chosen.delete(id);
    this.store.setState({ chosen });
  }

  clear(): void {
    this.store.setState({ chosen: OFF.chosen });
  }

  end(): void {
    this.store.setState(OFF);
  }
}

export const SelectionContext = createContext<Selection | undefined>(undefined);

/** For the screen that provides the context. Leaving the screen ends the selection, and so does Android's Back. */
export function useNewSelection(): { selection: Selection; isSelecting: boolean } {
  const workspace = useWorkspace();
  const selection = useMemo(() => new Selection(workspace), [workspace]);
  const isSelecting = useStore(selection.store, ({ isOn }) => isOn);
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const giveBack = takeOverBackButton(() => selection.end());
      return () => {
        giveBack();
        selection.end();
      };
    }, [selection, isSelecting]),
  );
  return { selection, isSelecting };
}

export function useSelection(): Selection {
  const selection = use(SelectionContext);
  if (!selection) throw new Error('This part needs a screen with a selection');
  return selection;
}

export function useSelectionState<T>(select: (state: SelectionState) => T): T {
  return useStore(useSelection().store, select);
}
