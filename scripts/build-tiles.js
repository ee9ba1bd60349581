// Builds mobile/assets/world.pmtiles from Natural Earth's 1:50m countries (public domain, packaged as world-atlas).
import GeoJSONVT from 'geojson-vt';
import { readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { zxyToTileId } from 'pmtiles';
import { feature, mesh } from 'topojson-client';
import varint from 'varint';
import vtpbf from 'vt-pbf';

const MAX_ZOOM = 4;
const HEADER_BYTES = 127;
const [GZIP, VECTOR_TILE] = [2, 1];

/** Makes a line that crosses the antimeridian continuous, where it would otherwise be drawn round the globe. */
function unwrap(line) {
  const points = [];
  for (const [lon, lat] of line) {
    const previous = points.at(-1)?.[0] ?? lon;
    points.push([lon + 360 * Math.round((previous - lon) / 360), lat]);
  }
  const [first] = points[0];
  const [last, lat] = points.at(-1);
  // Antarctica's coast does go round the globe, and closes over the pole.
  return Math.abs(last - first) > 180 && lat < -60 ? [...points, [last, -90], [first, -90], points[0]] : points;
}

function buildTiles() {
  const atlas = JSON.parse(readFileSync(new URL(import.meta.resolve('world-atlas/countries-50m.json'))));
  const [land] = feature(atlas, atlas.objects.land).features;
  const borders = mesh(atlas, atlas.objects.countries, (a, b) => a !== b);
  const layers = Object.entries({
    land: { type: 'MultiPolygon', coordinates: land.geometry.coordinates.map((rings) => rings.map(unwrap)) },
    borders: { type: 'MultiLineString', coordinates: borders.coordinates.map(unwrap) },
  }).map(([name, geometry]) => [name, new GeoJSONVT({ type: 'Feature', geometry }, { maxZoom: MAX_ZOOM })]);

  const tiles = [];
  for (let z = 0; z <= MAX_ZOOM; z++) {
    for (let cell = 0; cell < 4 ** z; cell++) {
      const [x, y] = [cell % 2 ** z, cell >> z];
      const content = layers.map(([name, index]) => [name, index.getTile(z, x, y)]).filter(([, tile]) => tile);
      if (content.length === 0) continue;
      tiles.push({
        id: zxyToTileId(z, x, y),
        data: gzipSync(vtpbf.fromGeojsonVt(Object.fromEntries(content), { version: 2 })),
      });
    }
  }
  return tiles.sort((a, b) => a.id - b.id);
}

/** PMTiles version 3 with a single directory. The pmtiles package reads the format but does not write it. */
function archive(tiles) {
  const columns = [
    [tiles.length],
    tiles.map(({ id }, index) => id - (tiles[index - 1]?.id ?? 0)),
    tiles.map(() => 1),
    tiles.map(({ data }) => data.length),
    tiles.map((_, index) => (index === 0 ? 1 : 0)),
  ];
  const directory = gzipSync(Buffer.from(columns.flat().flatMap((value) => varint.encode(value))));
  const vectorLayers = ['land', 'borders'].map((id) => ({ id, fields: {} }));
  const metadata = gzipSync(JSON.stringify({ attribution: 'Natural Earth', vector_layers: vectorLayers }));
  const sections = [directory, metadata, Buffer.alloc(0), Buffer.concat(tiles.map(({ data }) => data))];

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let offset = HEADER_BYTES;
  const spans = [];
  for (const { length } of sections) {
    spans.push(offset, length);
    offset += length;
  }
  [...spans, tiles.length, tiles.length, tiles.length].forEach((value, index) =>
    header.writeBigUInt64LE(BigInt(value), 8 + index * 8),
  );
  header.set([1, GZIP, GZIP, VECTOR_TILE, 0, MAX_ZOOM], 96);
  [-180, -85, 180, 85].forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + index * 4));
  return Buffer.concat([header, ...sections]);
}

const bytes = archive(buildTiles());
writeFileSync(new URL('../mobile/assets/world.pmtiles', import.meta.url), bytes);
console.log(`Wrote ${Math.round(bytes.length / 1000)} KB of tiles`);
