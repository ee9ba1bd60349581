import { nextReminders } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import * as Device from 'expo-device';
import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { useToday } from '../hooks/useNow';
import { useRecords, useSyncState, useWorkspace } from '../hooks/useWorkspace';
import { DETAIL_SCREENS } from '../navigation/routes';
import { notifier } from '../services/notifier';
import { usePreferences } from '../services/preferences';
import { askServer } from '../session/session-store';
import { wordMessage, wordReminder } from './notice-wording';

/** A first download changes the events many times in a row. */
const SETTLE_MS = 300;

/** `checks` rises each time the app opens, which is also when reminders are topped up. */
export const usePermission = create<{ isAllowed?: boolean; checks: number }>(() => ({ checks: 0 }));

async function checkPermission(ask: boolean): Promise<void> {
  const isAllowed = await notifier.isAllowed(ask).catch(() => false);
  usePermission.setState(({ checks }) => ({ isAllowed, checks: checks + 1 }));
}

function useReminders(): void {
  const events = useRecords('event');
  const isWhole = useSyncState((state) => state.isWhole);
  const isMuted = usePreferences(({ muted }) => muted.includes('reminders'));
  const { isAllowed, checks } = usePermission();
  const [{ timeZone }] = useCalendars();
  const today = useToday();

  useEffect(() => {
    if (!isAllowed || !(isWhole || isMuted)) return;
    const reschedule = (): Promise<void> =>
      notifier.schedule(isMuted ? [] : nextReminders(events, Date.now()).map(wordReminder));
    const timer = setTimeout(() => void reschedule(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [events, isWhole, isMuted, isAllowed, checks, timeZone, today]);
}

function useRegistration(): void {
  const { userId } = useWorkspace().identity;
  const canRegister = useSyncState(({ canReceive }) => canReceive);
  const isAllowed = usePermission((permission) => permission.isAllowed);

  useEffect(() => {
    if (!isAllowed || !canRegister) return;
    const device = Device.deviceName || Device.modelName || Device.osName || 'Unknown device';
    // With no vendor there is no vendor's token, so it only says that this session takes them over its socket.
    askServer({ method: 'PUT', path: '/me/push-token', body: { token: `local:${device}`, device } }).catch(
      () => undefined,
    );
  }, [userId, isAllowed, canRegister]);
}

/** Raises the server's notifications, schedules reminders, and opens the record of one that is tapped. */
export function useNotifications(): void {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  useReminders();
  useRegistration();

  useEffect(() => {
    void checkPermission(true);
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkPermission(false);
    });
    return () => appState.remove();
  }, []);

  useEffect(
    () =>
      workspace.onNotification((message) => {
        const notification = wordMessage(workspace, message, usePreferences.getState().muted);
        if (notification && usePermission.getState().isAllowed !== false) void notifier.show(notification);
      }),
    [workspace],
  );

  useEffect(
    () => notifier.onTap(({ entity, id }) => navigation.navigate(DETAIL_SCREENS[entity], { id })),
    [navigation],
  );
}
