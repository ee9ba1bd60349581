import type { KeyValueStorage } from './key-value-storage';

/** A phone's AsyncStorage has room for everything. */
export function openBulkStorage(): KeyValueStorage | undefined {
  return undefined;
}
