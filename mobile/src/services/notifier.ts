import * as Notifications from 'expo-notifications';
import type { Destination, LocalNotification, Notifier } from './local-notification';

const CHANNEL = 'household';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

function contentOf({ title, body, destination }: LocalNotification): Notifications.NotificationContentInput {
  return { title, body, data: destination, sound: true };
}

let turn: Promise<unknown> = Promise.resolve();

/** Two reschedulings that overlapped would leave both sets behind. */
function inTurn(work: () => Promise<void>): Promise<void> {
  const result = turn.then(work);
  turn = result.catch(() => undefined);
  return result;
}

export const notifier: Notifier = {
  async isAllowed(ask) {
    // Android asks for permission only once a channel exists. On iOS this does nothing.
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Household', importance });
    const { granted, status } = await Notifications.getPermissionsAsync();
    const isUndecided = status === Notifications.PermissionStatus.UNDETERMINED;
    return granted || (ask && isUndecided && (await Notifications.requestPermissionsAsync()).granted);
  },

  async show(notification) {
    await Notifications.scheduleNotificationAsync({
      content: contentOf(notification),
      trigger: { channelId: CHANNEL },
    });
  },

  schedule: (notifications) =>
    inTurn(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const notification of notifications) {
        // iOS refuses a date that has passed, and this one may have while it waited its turn.
        if (notification.at <= Date.now()) continue;
        await Notifications.scheduleNotificationAsync({
          content: contentOf(notification),
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: notification.at, channelId: CHANNEL },
        });
      }
    }),

  async clear() {
    await notifier.schedule([]);
    await Notifications.dismissAllNotificationsAsync();
  },

  onTap(listener) {
    const hear = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data as Destination);
    };
    // The tap that started the app came before anyone was listening.
    hear(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },
};
