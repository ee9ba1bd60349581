import { latitudeSchema, longitudeSchema, TEXT_LIMITS, type Coordinates, type Venue } from '@couples/domain';
import { hash } from 'node:crypto';
import { z } from 'zod';
import { OperatorError } from '../operator-error.ts';

const collectionSchema = z.object({ type: z.literal('FeatureCollection'), features: z.array(z.unknown()) });

const featureSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  geometry: z.object({ coordinates: z.array(z.unknown()).optional() }).nullable(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});

const positionsSchema = z.array(z.tuple([longitudeSchema, latitudeSchema], z.number()));

function positionsIn(coordinates: unknown[]): unknown[] {
  return Array.isArray(coordinates[0]) ? (coordinates as unknown[][]).flatMap(positionsIn) : [coordinates];
}

/** A point, or the middle of an outline's bounds. */
function centreOf(positions: z.infer<typeof positionsSchema>): Coordinates {
  const middle = (values: number[]): number =>
    (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
  return { lon: middle(positions.map(([lon]) => lon)), lat: middle(positions.map(([, lat]) => lat)) };
}

function tidy(value: unknown): string {
  if (typeof value !== 'string' && typeof value !== 'number') return '';
  const text = String(value)
    .normalize()
    .replace(/[\s\0]+/g, ' ')
    .trim();
  return [...text].slice(0, TEXT_LIMITS.venueName).join('');
}

function venueOf(raw: unknown, index: number): Venue | undefined {
  const feature = featureSchema.safeParse(raw).data;
  if (!feature) throw new OperatorError(`Feature ${index + 1} is not a GeoJSON feature with a geometry.`);
  const tags = feature.properties ?? {};
  const name = tidy(tags.name);
  const coordinates = feature.geometry?.coordinates;
  if (!name || !coordinates?.length) return undefined;

  const positions = positionsSchema.safeParse(positionsIn(coordinates)).data;
  if (!positions) {
    throw new OperatorError(
      `Feature ${index + 1} (${name}) is not placed by [longitude, latitude] as numbers of degrees.`,
    );
  }
  const place = centreOf(positions);
  const osmId =
    tidy(tags['@type']) && tidy(tags['@id']) ? `${tidy(tags['@type'])}/${tidy(tags['@id'])}` : tidy(tags['@id']);
  // Without OpenStreetMap's id, the name and place keep a second import from adding it again.
  const venueId =
    osmId || (typeof feature.id === 'string' && tidy(feature.id)) || hash('sha1', [name, place.lat, place.lon].join());
  const street = [tidy(tags['addr:housenumber']), tidy(tags['addr:street'])].join(' ').trim();
  return { venueId, name, ...place, address: [street, tidy(tags['addr:city'])].filter(Boolean).join(', ') };
}

/** The venues in an OpenStreetMap GeoJSON export. Features with no name or no place are skipped. */
export function readOsmGeoJson(bytes: Uint8Array): { venues: Venue[]; skipped: number } {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new OperatorError(`The file is not JSON in UTF-8: ${(error as Error).message}`);
  }
  const collection = collectionSchema.safeParse(json).data;
  if (!collection) throw new OperatorError('The file is not a GeoJSON FeatureCollection. Export it as GeoJSON.');

  const found = collection.features.flatMap((feature, index) => venueOf(feature, index) ?? []);
  const venues = [...new Map(found.map((venue) => [venue.venueId, venue])).values()];
  if (venues.length === 0) throw new OperatorError('The file has no feature with both a "name" property and a place.');
  return { venues, skipped: collection.features.length - venues.length };
}
