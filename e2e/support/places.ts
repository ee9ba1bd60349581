import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { runCommand } from '../../backend/test/support/process.ts';

export const at = (latitude: number, longitude: number) => ({
  geolocation: { latitude, longitude },
  permissions: ['geolocation'],
});
export const IN_TOWN = at(51.5, -0.12);

/** Two made-up shops near `IN_TOWN`, through the operator's command. */
export function importTown({ env, folder }: { env: Record<string, string>; folder: string }) {
  const features = Object.entries({ 'Far Bakery': 51.504, 'Corner Market': 51.5002 }).map(([name, lat]) => ({
    type: 'Feature',
    id: `node/${lat}`,
    geometry: { type: 'Point', coordinates: [-0.12, lat] },
    properties: { name },
  }));
  writeFileSync(join(folder, 'town.geojson'), JSON.stringify({ type: 'FeatureCollection', features }));
  runCommand(env, 'import-venues', join(folder, 'town.geojson'));
}
