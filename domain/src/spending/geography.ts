export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_METRES = 6_371_000;
export const METRES_PER_DEGREE = (EARTH_RADIUS_METRES * Math.PI) / 180;

export function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function metresBetween(a: Coordinates, b: Coordinates): number {
  const northward = Math.sin(radians(b.lat - a.lat) / 2) ** 2;
  const eastward = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(northward + eastward)));
}

/** The `count` places nearest to `here` within `metres`, nearest first. */
export function nearest<T extends Coordinates>(
  places: readonly T[],
  here: Coordinates,
  metres: number,
  count: number,
): T[] {
  return places
    .map((place) => ({ place, distance: metresBetween(here, place) }))
    .filter(({ distance }) => distance <= metres)
    .sort((a, b) => a.distance - b.distance)
    .slice(0, count)
    .map(({ place }) => place);
}
