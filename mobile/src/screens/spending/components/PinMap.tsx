import { Camera, Map, Marker, type StyleSpecification } from '@maplibre/maplibre-react-native';
import { useMemo, type ReactNode } from 'react';
import { layout } from '../../../theme/layout';
import { useColors } from '../../../theme/theme';
import { SPACE } from '../../../theme/tokens';
import { boundsOf, FIT_PADDING, mapStyle, MAX_ZOOM, type PinMapProps } from './map-view';
import { Pin } from './Pin';

const SCALE_POSITION = { bottom: SPACE.sm, left: SPACE.sm };

export default function PinMap({ venues, tilesUrl, onOpen }: PinMapProps): ReactNode {
  const colors = useColors();
  const style = useMemo(() => mapStyle(tilesUrl, colors) as StyleSpecification, [tilesUrl, colors]);
  const bounds = boundsOf(venues);
  return (
    // A new set of places starts a new map, which fits them from its first frame.
    <Map
      key={bounds.join()}
      style={layout.fill}
      mapStyle={style}
      androidView="texture"
      attribution={false}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      scaleBar
      scaleBarPosition={SCALE_POSITION}
    >
      <Camera initialViewState={{ bounds, padding: FIT_PADDING }} maxZoom={MAX_ZOOM} />
      {venues.map((venue) => (
        <Marker
          key={venue.key}
          lngLat={[venue.place.lon, venue.place.lat]}
          anchor="bottom"
          onPress={() => onOpen(venue)}
        >
          <Pin venue={venue} />
        </Marker>
      ))}
    </Map>
  );
}
