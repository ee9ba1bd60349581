import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Card, CardRow } from '../../../components/layout/Card';
import { usePermission } from '../../../notifications/permission';
import { setMuted, usePreferences, type NotificationTopic } from '../../../services/preferences';

const TOPICS: [NotificationTopic, string][] = [
  ['tasks', 'Assigned tasks'],
  ['shopping', 'New shopping items'],
  ['wishes', 'Claimed and fulfilled wishes'],
  ['taskReminders', 'Task reminders'],
  ['reminders', 'Event reminders'],
];

export function NotificationsCard(): ReactNode {
  const muted = usePreferences((preferences) => preferences.muted);
  const isDenied = usePermission(({ isAllowed }) => isAllowed === false);
  return (
    <Card>
      {isDenied && (
        <CardRow
          icon="bell-off"
          title="Notifications are off on this phone"
          detail="Tap to open the phone’s settings, choose Notifications and allow them."
          onPress={() => void Linking.openSettings()}
        />
      )}
      {TOPICS.map(([topic, title]) => (
        <SwitchRow
          key={topic}
          title={title}
          isOn={!muted.includes(topic)}
          onChange={(isOn) => setMuted(topic, !isOn)}
        />
      ))}
    </Card>
  );
}
