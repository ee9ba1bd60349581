import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { LIMITS } from '../limits.ts';
import { fromHundredths, toHundredths } from '../money/amounts.ts';
import type { WithId } from '../records.ts';
import { DAY_MS } from '../time/dates.ts';
import type { Venue } from '../wire.ts';
import { UNNAMED_PLACE } from './check-in-rules.ts';
import { metresBetween, nearest, type Coordinates } from './geography.ts';

type CheckIn = WithId<'checkIn'>;

export const SPENDING_WINDOWS = { recentDays: 30, mostVisitedDays: 90, mostVisitedCount: 10 } as const;

export interface Total {
  currency: string;
  amount: number;
}

export interface VenueSpend {
  key: string;
  name: string;
  /** From the server's venue table, and not named by the household. */
  isListed: boolean;
  /** Absent when none of its check-ins has coordinates. */
  place: Coordinates | undefined;
  visits: number;
  lastVisitAt: number;
  totals: Total[];
}

/** A place to pick at check-in. One that the household named itself has no `venueId`. */
export type Place = Omit<Venue, 'venueId'> & { venueId: string | null };

/** Check-ins with the same key are visits to one venue. */
export function venueKeyOf(checkIn: Pick<CheckIn, 'id' | 'venueId' | 'venueName' | 'lat' | 'lon'>): string {
  if (checkIn.venueId !== null) return `venue:${checkIn.venueId}`;
  const name = checkIn.venueName.trim().replace(/\s+/g, ' ').normalize().toLowerCase();
  if (name !== UNNAMED_PLACE.toLowerCase()) return `name:${name}`;
  // Four decimals are about ten metres.
  return checkIn.lat === null ? `unnamed:${checkIn.id}` : `spot:${checkIn.lat.toFixed(4)},${checkIn.lon?.toFixed(4)}`;
}

/** One exact sum for each currency, the most used first. */
export function totalsOf(checkIns: readonly CheckIn[]): Total[] {
  const sums = new Map<string, { hundredths: number; count: number }>();
  for (const { currency, amount } of checkIns) {
    const { hundredths, count } = sums.get(currency) ?? { hundredths: 0, count: 0 };
    sums.set(currency, { hundredths: hundredths + toHundredths(amount), count: count + 1 });
  }
  return [...sums]
    .sort(([, a], [, b]) => b.count - a.count)
    .map(([currency, { hundredths }]) => ({ currency, amount: fromHundredths(hundredths) }));
}

function placeOf({ lat, lon }: CheckIn): Coordinates | undefined {
  return lat === null || lon === null ? undefined : { lat, lon };
}

/** Most recently visited first. A venue takes its name and place from its latest visit that has them. */
function byVenue(checkIns: readonly CheckIn[]): VenueSpend[] {
  const groups = new Map<string, [CheckIn, ...CheckIn[]]>();
  for (const checkIn of [...checkIns].sort((a, b) => b.createdAt - a.createdAt)) {
    const key = venueKeyOf(checkIn);
    const visits = groups.get(key);
    if (visits) visits.push(checkIn);
    else groups.set(key, [checkIn]);
  }
  return Array.from(groups, ([key, visits]) => ({
    key,
    name: visits[0].venueName,
    isListed: visits[0].venueId !== null,
    place: visits.map(placeOf).find(Boolean),
    visits: visits.length,
    lastVisitAt: visits[0].createdAt,
    totals: totalsOf(visits),
  }));
}

function inLastDays(checkIns: readonly CheckIn[], days: number, now: number): CheckIn[] {
  return checkIns.filter(({ createdAt }) => createdAt >= now - days * DAY_MS);
}

export function recentVenues(checkIns: readonly CheckIn[], now: number): VenueSpend[] {
  return byVenue(inLastDays(checkIns, SPENDING_WINDOWS.recentDays, now));
}

export function mostVisitedVenues(checkIns: readonly CheckIn[], now: number): VenueSpend[] {
  return byVenue(inLastDays(checkIns, SPENDING_WINDOWS.mostVisitedDays, now))
    .sort((a, b) => b.visits - a.visits)
    .slice(0, SPENDING_WINDOWS.mostVisitedCount);
}

/** The device's local month. The top venue took the most in the month's most used currency. */
export function monthSummary(checkIns: readonly CheckIn[], now: number): { totals: Total[]; topVenue?: VenueSpend } {
  const start = startOfMonth(now);
  const [from, until] = [start.getTime(), addMonths(start, 1).getTime()];
  const month = checkIns.filter(({ createdAt }) => createdAt >= from && createdAt < until);
  const totals = totalsOf(month);
  const spent = (venue: VenueSpend): number =>
    venue.totals.find(({ currency }) => currency === totals[0]?.currency)?.amount ?? 0;
  return { totals, topVenue: byVenue(month).sort((a, b) => spent(b) - spent(a))[0] };
}

/** The server's venues and the household's own places, nearest first. `checkIns` are oldest first. */
export function placesNear(here: Coordinates, venues: readonly Venue[], checkIns: readonly CheckIn[]): Place[] {
  const places = new Map<string, Place>();
  for (const checkIn of checkIns) {
    const { venueId, venueName: name } = checkIn;
    const place = placeOf(checkIn);
    const isNear = place && metresBetween(here, place) <= LIMITS.nearbyMetres;
    if (isNear && name !== UNNAMED_PLACE) places.set(venueKeyOf(checkIn), { venueId, name, address: '', ...place });
  }
  for (const venue of venues) places.set(venueKeyOf({ ...venue, id: '', venueName: venue.name }), venue);
  return nearest([...places.values()], here, Infinity, LIMITS.nearbyVenues);
}
