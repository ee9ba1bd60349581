/** A record's place in a stack. */
export interface Stacked {
  id: string;
  name: string;
  rank: number;
}

function isBelow(one: Stacked, other: Stacked): boolean {
  return one.rank === other.rank ? one.id < other.id : one.rank < other.rank;
}

/** Where an entry is in a stack, or would go. */
function indexIn(stack: readonly Stacked[], entry: Stacked): number {
  let low = 0;
  let high = stack.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBelow(stack[middle] ?? entry, entry)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Runs of records in order of rank. Reading the top of one costs the same however high it has grown. */
export class Stacks {
  private readonly byName = new Map<string, Stacked[]>();

  add(entry: Stacked): void {
    const stack = this.byName.get(entry.name) ?? [];
    stack.splice(indexIn(stack, entry), 0, entry);
    this.byName.set(entry.name, stack);
  }

  remove(entry: Stacked): void {
    const stack = this.byName.get(entry.name) ?? [];
    stack.splice(indexIn(stack, entry), 1);
  }

  topId(name: string): string | undefined {
    return this.byName.get(name)?.at(-1)?.id;
  }

  /** With no entry, the whole stack counts. */
  countBelow(name: string, entry: Stacked | undefined): number {
    const stack = this.byName.get(name) ?? [];
    return entry ? indexIn(stack, entry) : stack.length;
  }

  /** Nearest first. */
  idsBelow(name: string, entry: Stacked | undefined, count: number): string[] {
    const end = this.countBelow(name, entry);
    const nearest = this.byName.get(name)?.slice(Math.max(0, end - count), end) ?? [];
    return nearest.map(({ id }) => id).reverse();
  }
}
