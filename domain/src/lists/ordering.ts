export interface Ordered {
  id: string;
  order?: number;
  createdAt?: number;
}

export interface Position {
  id: string;
  order: number;
}

export const MAX_ORDER = 1e15;

const GAP = 1024;
/** Renumbering leaves at least this much room, so that the next drags fit again. */
const MIN_GAP = 1 / 4;
const PASTE_GAP = 1 / 256;

export function compareOrder(a: Ordered, b: Ordered): number {
  const byId = Number(a.id > b.id) - Number(a.id < b.id);
  return (a.order ?? 0) - (b.order ?? 0) || (a.createdAt ?? 0) - (b.createdAt ?? 0) || byId;
}

/** At the limit, rows tie, and so sort by when they were made. */
export function orderAtEnd(sorted: readonly Position[]): number {
  return Math.min((sorted.at(-1)?.order ?? 0) + GAP, MAX_ORDER);
}

/**
 * The orders for new rows at the end. Several lie close together, at a spot that `chance` (0 to 1) picks,
 * so that they do not mingle with those that another phone adds to the same end.
 */
export function ordersAtEnd(sorted: readonly Position[], count: number, chance: number): number[] {
  const start = orderAtEnd(sorted) + (count > 1 ? Math.ceil((chance * GAP) / PASTE_GAP) * PASTE_GAP : 0);
  return Array.from({ length: count }, (_, index) => Math.min(start + index * PASTE_GAP, MAX_ORDER));
}

/**
 * The orders to write so that `id` comes right after `afterId`, or first when that is null:
 * the midpoint alone if it fits, and otherwise new orders for the nearest neighbours too.
 */
export function positionsForMove(sorted: readonly Position[], id: string, afterId: string | null): Position[] {
  const others = sorted.filter((sibling) => sibling.id !== id);
  const index = others.findIndex((sibling) => sibling.id === afterId) + 1;

  for (let reach = 0; ; reach = reach * 2 || 1) {
    const start = Math.max(0, index - reach);
    const end = Math.min(others.length, index + reach);
    const ids = [...others.slice(start, index), { id }, ...others.slice(index, end)].map((each) => each.id);
    const room = GAP * (ids.length + 1);
    const low = others[start - 1]?.order ?? (others[end]?.order ?? room) - room;
    const high = others[end]?.order ?? low + room;
    const gap = (high - low) / (ids.length + 1);
    const fits = reach === 0 ? low < low + gap && low + gap < high : gap >= MIN_GAP;
    const isInRange = low + gap >= -MAX_ORDER && high - gap <= MAX_ORDER;
    if (fits && isInRange) return ids.map((each, at) => ({ id: each, order: low + gap * (at + 1) }));
  }
}
