import type { KeyValueStorage } from '../../../src/sync/ports';

/** Writes key by key, as a phone's storage may, so that a test can cut in between any two. */
export class MemoryStorage implements KeyValueStorage {
  beforeWrite: (key: string, value: string | null) => void | Promise<void> = () => undefined;

  constructor(readonly items = new Map<string, string>()) {}

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.items.get(key) ?? null] as const);
  }

  async multiSet(pairs: [string, string][]) {
    for (const [key, value] of pairs) {
      await this.beforeWrite(key, value);
      this.items.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      await this.beforeWrite(key, null);
      this.items.delete(key);
    }
  }

  text() {
    return JSON.stringify([...this.items]);
  }
}
