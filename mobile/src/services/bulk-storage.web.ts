import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from './key-value-storage';

const store = createStore('couples-household', 'cache');

/** A browser's AsyncStorage is its local storage, which holds only about 5 MB. */
export function openBulkStorage(): KeyValueStorage | undefined {
  // The browser may then not evict it to make room. It offers this only on a secure origin.
  void navigator.storage?.persist();
  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(wanted) {
      const texts = await getMany<string | undefined>([...wanted], store);
      return wanted.map((key, index) => [key, texts[index] ?? null]);
    },
    multiSet: (pairs) => setMany(pairs, store),
    multiRemove: (unwanted) => delMany([...unwanted], store),
  };
}
