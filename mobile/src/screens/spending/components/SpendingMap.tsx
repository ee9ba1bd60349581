import type { VenueSpend } from '@couples/domain';
import { useAssets } from 'expo-asset';
import { Component, lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import tiles from '../../../../assets/world.pmtiles';
import { Label } from '../../../components/basics/Label';
import { Card } from '../../../components/layout/Card';
import { SIZE, SPACE } from '../../../theme/tokens';
import type { PinnedVenue } from './map-view';

// MapLibre is large, and importing it throws where its native module is missing.
const PinMap = lazy(() => import('./PinMap'));

const styles = StyleSheet.create({
  frame: { height: SIZE.field * 5, overflow: 'hidden' },
  excuse: { margin: 'auto', padding: SPACE.lg },
});

/** Without MapLibre or WebGL, the list of venues still works. */
class MapGuard extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Label tone="muted" style={styles.excuse}>
        The map cannot be shown here. Its places are listed below.
      </Label>
    );
  }
}

export function SpendingMap({
  venues,
  onOpen,
}: {
  venues: VenueSpend[];
  onOpen: (venue: VenueSpend) => void;
}): ReactNode {
  const [assets] = useAssets(tiles);
  const uri = assets?.[0]?.localUri;
  const pinned = venues.filter((venue): venue is PinnedVenue => venue.place !== undefined);
  if (pinned.length === 0) return null;
  return (
    <Card style={styles.frame}>
      <MapGuard>
        <Suspense>{uri ? <PinMap venues={pinned} tilesUrl={`pmtiles://${uri}`} onOpen={onOpen} /> : null}</Suspense>
      </MapGuard>
    </Card>
  );
}
