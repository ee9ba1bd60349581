export interface Group<Key, Item> {
  key: Key;
  items: Item[];
}

/** Keys are compared as JSON. */
export function groupedBy<Key, Item>(items: readonly Item[], keyOf: (item: Item) => Key): Group<Key, Item>[] {
  const groups = new Map<string, Group<Key, Item>>();
  for (const item of items) {
    const key = keyOf(item);
    const name = JSON.stringify(key);
    const group = groups.get(name) ?? { key, items: [] };
    group.items.push(item);
    groups.set(name, group);
  }
  return [...groups.values()];
}
