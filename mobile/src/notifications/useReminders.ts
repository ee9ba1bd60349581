import { eventReminders, nearestReminders, REMINDING_TASKS, taskReminders } from '@couples/domain';
import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useToday } from '../hooks/useNow';
import { useWorkspace } from '../hooks/useWorkspace';
import type { ScheduledNotification } from '../services/local-notification';
import { notifier } from '../services/notifier';
import { usePreferences, type NotificationTopic } from '../services/preferences';
import type { Shown } from '../sync/view';
import type { Workspace } from '../sync/workspace';
import { wordReminder } from './notice-wording';
import { usePermission } from './permission';

/** A catch-up changes the records many times in a row. */
const SETTLE_MS = 300;

/** Keeps the phone's scheduled notifications in line with the events and tasks. Returns a function that stops. */
function keepScheduled({ view, store, identity }: Workspace, muted: readonly NotificationTopic[]): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let scheduled: ScheduledNotification[] | undefined;
  let known: { events: readonly Shown<'event'>[]; notifications: ScheduledNotification[] } | undefined;

  /** There can be years of events, so they are read again only when one has changed. */
  function forEvents(now: number): ScheduledNotification[] {
    if (muted.includes('reminders')) return [];
    const events = view.within('event');
    if (known?.events !== events) {
      known = { events, notifications: eventReminders(events, now).map((due) => wordReminder(view, due)) };
    }
    return known.notifications;
  }

  function forTasks(now: number): ScheduledNotification[] {
    if (muted.includes('taskReminders')) return [];
    const tasks = view.within('task', REMINDING_TASKS).filter(({ id }) => view.get('task', id));
    return taskReminders(tasks, identity.userId, now).map((due) => wordReminder(view, due));
  }

  function reschedule(): void {
    timer = undefined;
    // Half a download would cancel reminders that still stand.
    const isAllMuted = muted.includes('reminders') && muted.includes('taskReminders');
    if (!store.getState().isWhole && !isAllMuted) return;
    const now = Date.now();
    const wanted = nearestReminders([...forEvents(now), ...forTasks(now)], now);
    if (JSON.stringify(wanted) === JSON.stringify(scheduled)) return;
    scheduled = wanted;
    void notifier.schedule(wanted);
  }

  function rescheduleSoon(): void {
    timer ??= setTimeout(reschedule, SETTLE_MS);
  }

  rescheduleSoon();
  const unsubscribe = store.subscribe(rescheduleSoon);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export function useReminders(): void {
  const workspace = useWorkspace();
  const muted = usePreferences((preferences) => preferences.muted);
  const { isAllowed, checks } = usePermission();
  const [{ timeZone }] = useCalendars();
  const today = useToday();

  useEffect(
    () => (isAllowed ? keepScheduled(workspace, muted) : undefined),
    [workspace, muted, isAllowed, checks, timeZone, today],
  );
}
