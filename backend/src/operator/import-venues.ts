import { readFileSync, statSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import type { Database } from '../database/database.ts';
import { OperatorError } from '../operator-error.ts';
import { readOsmGeoJson } from '../spending/osm-geojson.ts';
import { saveVenues } from '../spending/venue-table.ts';

const MAX_FILE_MB = 250;
const BATCH = 5000;
const PAUSE_MS = 25;

/** The whole file is checked before any of it is stored. */
export async function importVenues(database: Database, file: string, report: (line: string) => void): Promise<void> {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new OperatorError(`There is no file at ${file}.`);
  if (stats.size > MAX_FILE_MB * 1e6)
    throw new OperatorError(`The file is over ${MAX_FILE_MB} MB. Export it in parts.`);

  const { venues, skipped } = readOsmGeoJson(readFileSync(file));
  for (let start = 0; start < venues.length; start += BATCH) {
    await database.transaction((sql) => saveVenues(sql, venues.slice(start, start + BATCH)));
    report(`${Math.min(start + BATCH, venues.length)} of ${venues.length}`);
    // Lets a running server's writes in between batches.
    await pause(PAUSE_MS);
  }
  report(`Imported ${venues.length} venues. Skipped ${skipped} features that were unnamed, unplaced or repeated.`);
}
