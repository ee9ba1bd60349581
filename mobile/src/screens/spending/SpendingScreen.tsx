import { monthSummary, mostVisitedVenues, recentVenues, SPENDING_WINDOWS, type VenueSpend } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Label } from '../../components/basics/Label';
import { EmptyState } from '../../components/feedback/EmptyState';
import { UnfinishedNote } from '../../components/feedback/UnfinishedNote';
import { Segments } from '../../components/forms/Segments';
import { Card, ListCard } from '../../components/layout/Card';
import { TabScreen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useNow } from '../../hooks/useNow';
import { useSteadyRecords } from '../../hooks/useSteadyRows';
import { formatTotals } from '../../services/region';
import { HOLD_ON_SCROLL } from '../../stores/hold';
import { layout, VIRTUALISED } from '../../theme/layout';
import { counted } from '../../utils/wording';
import { OsmCredit } from './components/OsmCredit';
import { SpendingMap } from './components/SpendingMap';

const RANGES = {
  recent: { select: recentVenues, days: SPENDING_WINDOWS.recentDays },
  mostVisited: { select: mostVisitedVenues, days: SPENDING_WINDOWS.mostVisitedDays },
};

export function SpendingScreen(): ReactNode {
  const navigation = useNavigation();
  const checkIns = useSteadyRecords('checkIn');
  const now = useNow();
  const [range, setRange] = useState<keyof typeof RANGES>('recent');
  const { select, days } = RANGES[range];
  const venues = useMemo(() => select(checkIns, now), [select, checkIns, now]);
  const { totals, topVenue } = useMemo(() => monthSummary(checkIns, now), [checkIns, now]);
  const open = ({ key }: VenueSpend): void => navigation.navigate('VenueHistory', { venueKey: key });

  const header = (
    <View style={layout.stack}>
      <Card isPadded>
        <View accessible testID="month-summary">
          <Label kind="meta">Spent this month</Label>
          <Label kind="display">{formatTotals(totals)}</Label>
          <UnfinishedNote />
          {topVenue && <Label kind="meta">{`Top venue: ${topVenue.name}, ${formatTotals(topVenue.totals)}`}</Label>}
        </View>
      </Card>
      <Segments
        label="Places"
        options={{ recent: 'Recent', mostVisited: 'Most visited' }}
        value={range}
        onChange={setRange}
      />
      <View>
        <SpendingMap venues={venues} onOpen={open} />
        <SectionHeading title={`Last ${days} days`} />
      </View>
    </View>
  );

  return (
    <TabScreen footer={<Button icon="map-pin" label="Check in" onPress={() => navigation.navigate('CheckIn')} />}>
      <FlatList
        {...VIRTUALISED}
        {...HOLD_ON_SCROLL}
        data={venues}
        contentContainerStyle={layout.list}
        renderItem={({ item }) => (
          <ListCard
            title={item.name}
            detail={`${counted(item.visits, 'visit')}${item.place ? '' : ' · no pin'}`}
            value={formatTotals(item.totals)}
            onPress={() => open(item)}
          />
        )}
        ListHeaderComponent={checkIns.length > 0 ? header : null}
        ListFooterComponent={venues.some(({ isListed }) => isListed) ? <OsmCredit /> : null}
        ListEmptyComponent={
          <EmptyState
            needsHistory
            icon="map-pin"
            title={checkIns.length > 0 ? 'No check-ins lately' : 'No check-ins yet'}
            hint="At the till, tap Check in, pick the shop and enter what you spent. It will show on a map here."
          />
        }
      />
    </TabScreen>
  );
}
