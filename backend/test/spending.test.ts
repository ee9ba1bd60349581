import { metresBetween } from '@couples/domain';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { Database } from '../src/database/database.ts';
import { importVenues } from '../src/operator/import-venues.ts';
import { scratchStore } from './support/storage.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();
const { folder, remove } = await scratchStore(null);
afterAll(remove);

const point = (name: string, lat: number, lon: number, tags = {}) => ({
  type: 'Feature',
  id: `node/${name}`,
  geometry: { type: 'Point', coordinates: [lon, lat] },
  properties: { name, ...tags },
});
const collection = (features: unknown[]) => JSON.stringify({ type: 'FeatureCollection', features });

async function load(text: string) {
  const lines: string[] = [];
  writeFileSync(join(folder, 'venues.geojson'), text);
  await importVenues(server.app.get(Database), join(folder, 'venues.geojson'), (line) => lines.push(line));
  return lines;
}

async function nearby(lat: number, lon: number) {
  return (await (await server.user()).call('get', `/venues/nearby?lat=${lat}&lon=${lon}`).expect(200)).body;
}

describe('nearby venues', () => {
  it('are the 20 nearest within a kilometre', async () => {
    const grid = Array.from({ length: 900 }, (_, n) => ({
      name: `Shop ${n}`,
      lat: 60 + (n % 30) * 0.0011,
      lon: 10 + Math.floor(n / 30) * 0.0017,
    }));
    await load(collection(grid.map(({ name, lat, lon }) => point(name, lat, lon))));
    for (const here of [
      { lat: 60.01503, lon: 10.02011 },
      { lat: 59.9921, lon: 10.0003 },
      { lat: 59.9, lon: 10 },
    ]) {
      const inReach = grid.filter((venue) => metresBetween(here, venue) <= 1000);
      const expected = inReach.sort((x, y) => metresBetween(here, x) - metresBetween(here, y)).slice(0, 20);
      expect(await nearby(here.lat, here.lon)).toMatchObject(expected);
    }
  });

  it('reach across the antimeridian and the pole', async () => {
    await load(collection([point('East', -16.8, 179.999), point('West', -16.8, -179.998), point('Pole', 89.999, 100)]));
    expect(await nearby(-16.8, 179.9995)).toMatchObject([{ name: 'East' }, { name: 'West' }]);
    expect(await nearby(-16.8, -179.9985)).toMatchObject([{ name: 'West' }, { name: 'East' }]);
    expect(await nearby(89.999, -80)).toMatchObject([{ name: 'Pole' }]);
  });

  it.each(['lat=91&lon=0', 'lat=&lon=0', 'lat=a&lon=0', 'lat=1'])('refuse %s', async (query) => {
    expect((await (await server.user()).call('get', `/venues/nearby?${query}`)).status).toBe(400);
  });
});

describe('the importer', () => {
  it('reads points and outlines, and adds nothing twice', async () => {
    const outline = {
      type: 'Feature',
      geometry: {
        type: 'Polygon',
        coordinates: [
          [
            [20, 20],
            [20.002, 20],
            [20.002, 20.002],
            [20, 20],
          ],
        ],
      },
      properties: { name: 'Hall' },
    };
    const address = { 'addr:housenumber': '1', 'addr:street': 'High St', 'addr:city': 'Town' };
    const text = collection([
      point('Café', 20, 20, address),
      outline,
      point('', 20, 20),
      { ...outline, geometry: null },
    ]);
    await load(text);
    expect((await load(`\uFEFF${text}\r\n`)).at(-1)).toMatch(/^Imported 2 venues. Skipped 2/);
    expect(await nearby(20, 20)).toMatchObject([
      { venueId: 'node/Café', name: 'Café', lat: 20, lon: 20, address: '1 High St, Town' },
      { name: 'Hall', lat: expect.closeTo(20.001, 6), address: '' },
    ]);
  });

  it.each([
    ['<osm/>', 'not JSON'],
    ['{"elements":[]}', 'not a GeoJSON FeatureCollection'],
    [collection([]), 'no feature with'],
    [collection([point('Fine', 30, 30), point('Metres', 5_000_000, 800_000)]), 'Feature 2 (Metres) is not placed'],
  ])('names what is wrong with a file, and stores none of it (%#)', async (text, cause) => {
    await expect(load(text)).rejects.toThrow(cause);
    expect(await nearby(30, 30)).toEqual([]);
  });
});

describe('a check-in', () => {
  it('keeps its amount exactly, and is its author’s to change', async () => {
    const { a, b } = await server.couple();
    const id = await a.create('check-ins', { amount: 1.15, currency: 'eur' });
    expect(await b.see(id)).toMatchObject({
      amount: 1.15,
      currency: 'EUR',
      venueName: 'Unnamed place',
      lat: null,
      userId: a.id,
    });
    expect(await server.dump()).toContain('\\"amount\\":115');
    await b.patch('check-ins', id, { amount: 1 }).expect(403);
    await b.delete('check-ins', id).expect(403);
    for (const fields of [{ amount: 0 }, { amount: 100_000.01 }, { amount: 1.001 }, { lat: 5 }])
      await a.patch('check-ins', id, fields).expect(400);
    await a.patch('check-ins', id, { venueName: 'Market', amount: 100_000, lat: 1, lon: 2 }).expect(200);
    expect((await (await server.user()).call('get', '/venues/nearby?lat=1&lon=2')).body).toEqual([]);
  });
});
