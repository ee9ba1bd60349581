import fc from 'fast-check';
import { expect, it } from 'vitest';
import { compareOrder, positionsForMove, type Position } from '../src/index.ts';

function drag(list: Position[], id: string, afterId: string | null) {
  const orders = new Map(positionsForMove(list, id, afterId).map((position) => [position.id, position.order]));
  const wanted = list.map((each) => each.id).filter((each) => each !== id);
  wanted.splice(wanted.indexOf(afterId ?? '') + 1, 0, id);
  const result = list.map((each) => ({ ...each, order: orders.get(each.id) ?? each.order })).sort(compareOrder);
  expect(result.map((each) => each.id)).toEqual(wanted);
  return { result, writes: orders.size };
}

it.each([0, 1.8e12])('keeps 200 drags into one gap in order, mostly with one write each (from %d)', (start) => {
  let list = Array.from({ length: 200 }, (_, n) => ({ id: `t${n}`, order: start + (n + 1) * 1024 }));
  let total = 0;
  for (let time = 0; time < 200; time++) {
    const { result, writes } = drag(list, list.at(-1)!.id, 't0');
    [list, total] = [result, total + writes];
  }
  expect(total).toBeLessThan(700);
});

it('puts a task where it was dropped, among ties too', () => {
  const orders = fc.array(fc.integer({ min: -2, max: 2 }), { minLength: 1, maxLength: 12 });
  const dropsThere = fc.property(orders, fc.nat(), fc.nat(), (values, from, to) => {
    const list = values.map((order, n) => ({ id: `t${n}`, order })).sort(compareOrder);
    const { id } = list[from % list.length];
    drag(list, id, list.filter((each) => each.id !== id)[to % list.length]?.id ?? null);
  });
  fc.assert(dropsThere, { seed: 1, numRuns: 500 });
});
