import { afterEach, expect, it, vi } from 'vitest';
import {
  DAY_MS,
  monthSummary,
  mostVisitedVenues,
  placesNear,
  recentVenues,
  totalsOf,
  type WithId,
} from '../src/index.ts';

const NOW = Date.UTC(2027, 5, 15);
let count = 0;
const visit = (
  venueName: string,
  amount: number,
  daysAgo = 0,
  rest: Partial<WithId<'checkIn'>> = {},
): WithId<'checkIn'> => ({
  id: String(count++),
  userId: '',
  venueId: null,
  venueName,
  lat: null,
  lon: null,
  amount,
  currency: 'EUR',
  note: '',
  createdAt: NOW - daysAgo * DAY_MS,
  ...rest,
});

afterEach(() => void vi.unstubAllEnvs());

it('sums exactly, and never across currencies', () => {
  const visits = [visit('A', 5, 0, { currency: 'USD' }), visit('A', 0.1), visit('A', 0.2)];
  expect(totalsOf(visits)).toEqual([
    { currency: 'EUR', amount: 0.3 },
    { currency: 'USD', amount: 5 },
  ]);
});

it('groups 30 days by venue id or typed name, and keeps unnamed spots apart', () => {
  const venues = recentVenues(
    [
      visit('Market', 1),
      visit(' MARKET ', 2, 1, { lat: 1, lon: 2 }),
      visit('market', 50, 31),
      visit('Market', 4, 2, { venueId: 'v1' }),
      visit('Unnamed place', 5, 3, { lat: 1, lon: 1 }),
      visit('Unnamed place', 6, 4, { lat: 1.01, lon: 1 }),
    ],
    NOW,
  );
  expect(venues.map(({ name, totals }) => [name, totals[0].amount])).toEqual([
    ['Market', 3],
    ['Market', 4],
    ['Unnamed place', 5],
    ['Unnamed place', 6],
  ]);
  expect(venues.slice(0, 2).map(({ place }) => place)).toEqual([{ lat: 1, lon: 2 }, undefined]);
});

it('ranks the ten most visited over 90 days', () => {
  const once = Array.from({ length: 12 }, (_, n) => visit(`Shop ${n}`, 100));
  const ranked = mostVisitedVenues([...once, visit('Baker', 1, 89), visit('Baker', 1, 80), visit('Baker', 1, 91)], NOW);
  expect([ranked.length, ranked[0].name, ranked[0].visits]).toEqual([10, 'Baker', 2]);
});

it.each([
  ['Pacific/Auckland', 30, 'Late'],
  ['America/Los_Angeles', 10, 'Mid'],
])('takes the month as it is in %s', (zone, amount, top) => {
  vi.stubEnv('TZ', zone);
  const { totals, topVenue } = monthSummary(
    [visit('Mid', 10), visit('Late', 20, 0, { createdAt: Date.UTC(2027, 4, 31, 20) })],
    NOW,
  );
  expect([totals, topVenue?.name]).toEqual([[{ currency: 'EUR', amount }], top]);
});

it('offers the household’s own places among the server’s, each once', () => {
  const venue = { venueId: 'v1', name: 'Grocer', lat: 0.002, lon: 0, address: '1 High St' };
  const at = (lat: number) => ({ lat, lon: 0 });
  const visits = [
    visit('Stall', 1, 2, at(0.001)),
    visit('stall', 1, 1, at(0.001)),
    visit('Stall', 1, 0, at(5)),
    visit('Unnamed place', 1, 0, at(0)),
    visit('Grocer', 1, 0, { ...at(0.002), venueId: 'v1' }),
  ];
  expect(placesNear(at(0), [venue], visits)).toMatchObject([{ name: 'stall', venueId: null }, venue]);
});
