import { totalsOf, venueKeyOf } from '@couples/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { SyncMarks } from '../../components/feedback/SyncMarks';
import { ListCard } from '../../components/layout/Card';
import { StackScreen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useSteadyRecords } from '../../hooks/useSteadyRows';
import { useMemberName, useWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { formatInstant, formatMoney, formatTotals } from '../../services/region';
import { HOLD_ON_SCROLL } from '../../stores/hold';
import type { Shown } from '../../sync/view';
import { layout, VIRTUALISED } from '../../theme/layout';
import { counted } from '../../utils/wording';
import { OsmCredit } from './components/OsmCredit';

function VisitRow({ visit }: { visit: Shown<'checkIn'> }): ReactNode {
  const navigation = useNavigation();
  const isOwn = useWorkspace().identity.userId === visit.userId;
  return (
    <ListCard
      title={formatInstant(visit.createdAt)}
      detail={[useMemberName(visit.userId), visit.note.trim()].filter(Boolean).join(' · ')}
      value={formatMoney(visit)}
      onPress={isOwn ? () => navigation.navigate('CheckInEditor', { id: visit.id }) : undefined}
    >
      <SyncMarks of={visit} />
    </ListCard>
  );
}

export function VenueHistoryScreen({ route: { params }, navigation }: ScreenProps<'VenueHistory'>): ReactNode {
  const checkIns = useSteadyRecords('checkIn');
  const visits = useMemo(
    () => checkIns.filter((checkIn) => venueKeyOf(checkIn) === params.venueKey).reverse(),
    [checkIns, params],
  );
  const [latest] = visits;
  // Its last check-in was renamed or deleted.
  const isEmpty = useIsFocused() && !latest;
  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  return (
    <StackScreen title={latest?.venueName ?? 'Venue'}>
      <FlatList
        {...VIRTUALISED}
        {...HOLD_ON_SCROLL}
        data={visits}
        renderItem={({ item }) => <VisitRow visit={item} />}
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          <SectionHeading title={`${counted(visits.length, 'visit')} · ${formatTotals(totalsOf(visits))} in all`} />
        }
        ListFooterComponent={latest?.venueId ? <OsmCredit /> : null}
      />
    </StackScreen>
  );
}
