import { useNavigation } from '@react-navigation/native';
import * as Device from 'expo-device';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSyncState, useWorkspace } from '../hooks/useWorkspace';
import { DETAIL_SCREENS } from '../navigation/routes';
import { notifier } from '../services/notifier';
import { usePreferences } from '../services/preferences';
import { askServer } from '../session/session-store';
import { wordMessage } from './notice-wording';
import { checkPermission, usePermission } from './permission';
import { useReminders } from './useReminders';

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
