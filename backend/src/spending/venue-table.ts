import { LIMITS, METRES_PER_DEGREE, nearest, radians, type Coordinates, type Venue } from '@couples/domain';
import { upsert, type Sql } from '../database/sql.ts';

/** Venues are indexed by a band of latitude about 220 m tall, then by longitude. */
const BANDS_PER_DEGREE = 500;
/** A dense street fills the answer within the first, so the query reads few rows wherever it is asked. */
const SEARCH_METRES = [60, 250, LIMITS.nearbyMetres];

function bandOf(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

/** One range, or two where the circle crosses the antimeridian. */
function longitudeRanges({ lat, lon }: Coordinates, degrees: number): [number, number][] {
  const reach = degrees / Math.cos(radians(Math.min(90, Math.abs(lat) + degrees)));
  if (reach >= 180) return [[-180, 180]];
  return [-360, 0, 360]
    .map((turn): [number, number] => [lon + turn - reach, lon + turn + reach])
    .filter(([west, east]) => west <= 180 && east >= -180);
}

async function venuesAround(sql: Sql, here: Coordinates, metres: number): Promise<Venue[]> {
  const degrees = metres / METRES_PER_DEGREE;
  const [south, north] = [bandOf(here.lat - degrees), bandOf(here.lat + degrees)];
  const bands = Array.from({ length: north - south + 1 }, (_, index) => south + index);
  const ranges = longitudeRanges(here, degrees).flatMap((range) => bands.map((band) => [band, ...range]));
  const select = 'SELECT "venueId", name, lat, lon, address FROM venues WHERE band = ? AND lon BETWEEN ? AND ?';
  return sql.query<Venue>(ranges.map(() => select).join(' UNION ALL '), ranges.flat());
}

export async function venuesNear(sql: Sql, here: Coordinates): Promise<Venue[]> {
  let found: Venue[] = [];
  for (const metres of SEARCH_METRES) {
    found = nearest(await venuesAround(sql, here, metres), here, metres, LIMITS.nearbyVenues);
    if (found.length === LIMITS.nearbyVenues) break;
  }
  return found;
}

export function saveVenues(sql: Sql, venues: readonly Venue[]): Promise<void> {
  const rows = venues.map((venue) => ({ ...venue, band: bandOf(venue.lat) }));
  return upsert(sql, 'venues', ['venueId'], rows);
}
