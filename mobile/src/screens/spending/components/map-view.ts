import type { Coordinates, Palette, VenueSpend } from '@couples/domain';
import type { StyleSpecification } from 'maplibre-gl';

export type PinnedVenue = VenueSpend & { place: Coordinates };

export interface PinMapProps {
  venues: PinnedVenue[];
  /** The `pmtiles://` address of the bundled tiles. */
  tilesUrl: string;
  onOpen: (venue: VenueSpend) => void;
}

/** Room for the pins, which stand above their points. */
export const FIT_PADDING = { top: 64, right: 72, bottom: 36, left: 72 };
export const MAX_ZOOM = 19;
/** About 100 m, so that a single pin does not zoom in for ever. */
const MARGIN_DEGREES = 0.0005;

export function mapStyle(tilesUrl: string, colors: Palette): StyleSpecification {
  const source = 'world';
  return {
    version: 8,
    sources: { [source]: { type: 'vector', url: tilesUrl } },
    layers: [
      // Coasts are kilometres off at this level of detail, so close up the sea fades out before it can drown a shop.
      {
        id: 'sea',
        type: 'background',
        paint: { 'background-color': ['interpolate', ['linear'], ['zoom'], 7, colors.water, 9, colors.line] },
      },
      { id: 'land', type: 'fill', source, 'source-layer': 'land', paint: { 'fill-color': colors.line } },
      {
        id: 'borders',
        type: 'line',
        source,
        'source-layer': 'borders',
        maxzoom: 9,
        paint: { 'line-color': colors.outline, 'line-width': 0.5 },
      },
    ],
  };
}

/** West, south, east and north. The short way round may cross the antimeridian, and then east is past 180. */
export function boundsOf(venues: readonly PinnedVenue[]): [number, number, number, number] {
  const lats = venues.map(({ place }) => place.lat);
  const lons = venues.map(({ place }) => place.lon);
  const shifted = lons.map((lon) => (lon < 0 ? lon + 360 : lon));
  const width = (values: number[]): number => Math.max(...values) - Math.min(...values);
  const across = width(shifted) < width(lons) - 1 ? shifted : lons;
  return [
    Math.min(...across) - MARGIN_DEGREES,
    Math.max(-85, Math.min(84.9, ...lats) - MARGIN_DEGREES),
    Math.max(...across) + MARGIN_DEGREES,
    Math.min(85, Math.max(-84.9, ...lats) + MARGIN_DEGREES),
  ];
}
