import type { NoticeKind } from '@couples/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { upgradeDrafts, type StoredDraft } from './stored-drafts';

/** `reminders` are those of events. */
export type NotificationTopic = 'tasks' | 'shopping' | 'wishes' | 'reminders' | 'taskReminders';

export const TOPIC_OF: Record<NoticeKind, NotificationTopic> = {
  taskAssigned: 'tasks',
  itemAdded: 'shopping',
  wishClaimed: 'wishes',
  wishFulfilled: 'wishes',
};

export type TaskView = 'all' | 'mine' | 'today';

const REMEMBERED_TASKS = 200;

interface Preferences {
  /** Whose these are. */
  userId: string | null;
  expandedTaskIds: string[];
  /** Parents whose done subtasks are hidden. */
  hidingDoneIds: string[];
  showsDone: boolean;
  taskView: TaskView;
  chosenLists: { task?: string; shopping?: string };
  muted: NotificationTopic[];
  drafts: Record<string, StoredDraft>;
}

const DEFAULTS: Preferences = {
  userId: null,
  expandedTaskIds: [],
  hidingDoneIds: [],
  showsDone: false,
  taskView: 'all',
  chosenLists: {},
  muted: [],
  drafts: {},
};

/** Version 0 is release 0.1.0. */
function migrate(stored: unknown, version: number): Preferences {
  if (version > 0) return stored as Preferences;
  const old = stored as Partial<Omit<Preferences, 'drafts'>> & { drafts?: Record<string, string> };
  return { ...DEFAULTS, ...old, drafts: upgradeDrafts(old.drafts ?? {}, old.chosenLists ?? {}) };
}

/** What this phone remembers for its user, and shares with nobody. */
export const usePreferences = create<Preferences>()(
  persist(() => DEFAULTS, {
    name: 'v1/preferences',
    version: 1,
    migrate,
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

function toggled(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id].slice(-REMEMBERED_TASKS);
}

export function toggleExpanded(id: string): void {
  usePreferences.setState(({ expandedTaskIds }) => ({ expandedTaskIds: toggled(expandedTaskIds, id) }));
}

export function toggleHidingDone(id: string): void {
  usePreferences.setState(({ hidingDoneIds }) => ({ hidingDoneIds: toggled(hidingDoneIds, id) }));
}

export function chooseList(kind: 'task' | 'shopping', id: string): void {
  usePreferences.setState(({ chosenLists }) => ({ chosenLists: { ...chosenLists, [kind]: id } }));
}

export function setMuted(topic: NotificationTopic, isMuted: boolean): void {
  usePreferences.setState(({ muted }) => ({
    muted: [...muted.filter((other) => other !== topic), ...(isMuted ? [topic] : [])],
  }));
}
