import { addProtocol, Map, Marker, ScaleControl, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { Protocol } from 'pmtiles';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Touchable } from '../../../components/basics/Touchable';
import { useColors } from '../../../theme/theme';
import { boundsOf, FIT_PADDING, mapStyle, MAX_ZOOM, type PinMapProps, type PinnedVenue } from './map-view';
import { Pin } from './Pin';

setWorkerUrl('/app/maplibre-gl-worker.mjs');
addProtocol('pmtiles', new Protocol().tile);

function PinMarker({ map, venue, onPress }: { map: Map; venue: PinnedVenue; onPress: () => void }): ReactNode {
  const [element] = useState(() => Object.assign(document.createElement('div'), { role: 'group', ariaLabel: 'Pin' }));
  const { lat, lon } = venue.place;
  useEffect(() => {
    const marker = new Marker({ element, anchor: 'bottom' }).setLngLat([lon, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, element, lat, lon]);
  return createPortal(
    <Touchable onPress={onPress}>
      <Pin venue={venue} />
    </Touchable>,
    element,
  );
}

export default function PinMap({ venues, tilesUrl, onOpen }: PinMapProps): ReactNode {
  const colors = useColors();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const [west, south, east, north] = boundsOf(venues);

  useEffect(() => {
    if (!container.current) return;
    const options = {
      style: mapStyle(tilesUrl, colors),
      attributionControl: false,
      dragRotate: false,
      maxZoom: MAX_ZOOM,
    } as const;
    const created = new Map({ container: container.current, ...options }).addControl(new ScaleControl());
    created.on('idle', () => created.getContainer().setAttribute('aria-busy', 'false'));
    setMap(created);
    return () => created.remove();
  }, [tilesUrl, colors]);

  useEffect(() => {
    // A hidden screen has no size to fit into, so it fits again when it has one.
    function fit(): void {
      if (!container.current?.offsetWidth) return;
      map?.fitBounds([west, south, east, north], { padding: FIT_PADDING, animate: false });
    }
    fit();
    return map?.on('resize', fit).unsubscribe;
  }, [map, west, south, east, north]);

  return (
    <div ref={container} data-testid="map" aria-busy style={{ flex: 1 }}>
      {map &&
        venues.map((venue) => <PinMarker key={venue.key} map={map} venue={venue} onPress={() => onOpen(venue)} />)}
    </div>
  );
}
