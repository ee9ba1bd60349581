/** How many records are read or stored before other requests get a turn. */
export const SLICE = 500;

export function slicesOf<Item>(items: readonly Item[], size = SLICE): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
