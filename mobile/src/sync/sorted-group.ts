import { compareOrder, type Ordered } from '@couples/domain';

/** Records in display order. Reading after a few changes merges them in, and does not sort the rest again. */
export class SortedGroup<Item extends Ordered> {
  private sorted: readonly Item[] = [];
  private readonly changes = new Map<string, Item | undefined>();

  set(id: string, item: Item | undefined): void {
    this.changes.set(id, item);
  }

  /** The same array until something in it changes. */
  items(): readonly Item[] {
    if (this.changes.size === 0) return this.sorted;
    const fresh = [...this.changes.values()].filter((item) => item !== undefined);
    const lastFirst = fresh.sort(compareOrder).reverse();
    const merged: Item[] = [];
    for (const item of this.sorted) {
      if (this.changes.has(item.id)) continue;
      for (let early = lastFirst.at(-1); early && compareOrder(early, item) < 0; early = lastFirst.at(-1)) {
        merged.push(early);
        lastFirst.pop();
      }
      merged.push(item);
    }
    this.changes.clear();
    this.sorted = merged.concat(lastFirst.reverse());
    return this.sorted;
  }
}
