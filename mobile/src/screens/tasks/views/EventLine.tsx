import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/basics/Icon';
import { Label } from '../../../components/basics/Label';
import { Touchable } from '../../../components/basics/Touchable';
import { SyncMarks } from '../../../components/feedback/SyncMarks';
import { useToday } from '../../../hooks/useNow';
import { formatDay } from '../../../services/region';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { eventHours } from '../../../utils/event-wording';
import { lineStyles } from './line-styles';

export function EventLine({ event, date }: { event: Shown<'event'>; date: string }): ReactNode {
  const navigation = useNavigation();
  const day = date === useToday() ? '' : `${formatDay(date)} · `;
  return (
    <Touchable
      onPress={() => navigation.navigate('EventEditor', { id: event.id })}
      style={[layout.grow, lineStyles.across]}
    >
      <View style={lineStyles.icon}>
        <Icon name="calendar" />
      </View>
      <View style={lineStyles.text}>
        <Label numberOfLines={3}>{event.title}</Label>
        <Label kind="meta">{day + eventHours(event)}</Label>
      </View>
      <View style={layout.syncMark}>
        <SyncMarks of={event} />
      </View>
    </Touchable>
  );
}
