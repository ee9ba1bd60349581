import type { NoticeKind } from '@couples/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type NotificationTopic = 'tasks' | 'shopping' | 'wishes' | 'reminders';

export const TOPIC_OF: Record<NoticeKind, NotificationTopic> = {
  taskAssigned: 'tasks',
  itemAdded: 'shopping',
  wishClaimed: 'wishes',
  wishFulfilled: 'wishes',
};

const REMEMBERED_EXPANSIONS = 200;

interface Preferences {
  /** Whose these are. */
  userId: string | null;
  expandedTaskIds: string[];
  showsDone: boolean;
  chosenLists: { task?: string; shopping?: string };
  muted: NotificationTopic[];
  /** Text that is typed but not yet submitted, by field. */
  drafts: Record<string, string>;
}

const DEFAULTS: Preferences = {
  userId: null,
  expandedTaskIds: [],
  showsDone: false,
  chosenLists: {},
  muted: [],
  drafts: {},
};

/** What this phone remembers for its user, and shares with nobody. */
export const usePreferences = create<Preferences>()(
  persist(() => DEFAULTS, {
    name: 'v1/preferences',
    skipHydration: true,
    storage: createJSONStorage(() => ({
      getItem: (name) => AsyncStorage.getItem(name),
      removeItem: (name) => AsyncStorage.removeItem(name),
      // With storage full they last until the app closes, and the sync banner says that it is full.
      setItem: (name, value) => AsyncStorage.setItem(name, value).catch(() => undefined),
    })),
  }),
);

export function resetPreferences(userId: string | null): void {
  usePreferences.setState({ ...DEFAULTS, userId });
}

export function toggleExpanded(id: string): void {
  usePreferences.setState(({ expandedTaskIds: ids }) => ({
    expandedTaskIds: ids.includes(id)
      ? ids.filter((other) => other !== id)
      : [...ids, id].slice(-REMEMBERED_EXPANSIONS),
  }));
}

export function chooseList(kind: 'task' | 'shopping', id: string): void {
  usePreferences.setState(({ chosenLists }) => ({ chosenLists: { ...chosenLists, [kind]: id } }));
}

export function setMuted(topic: NotificationTopic, isMuted: boolean): void {
  usePreferences.setState(({ muted }) => ({
    muted: [...muted.filter((other) => other !== topic), ...(isMuted ? [topic] : [])],
  }));
}

export function keepDraft(key: string, text: string | undefined): void {
  const { [key]: old, ...others } = usePreferences.getState().drafts;
  if (old !== (text || undefined)) usePreferences.setState({ drafts: text ? { ...others, [key]: text } : others });
}
