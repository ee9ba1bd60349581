import { DAY_MS, dueOn, RecordLayer, withDefaults, type EntityName } from '@couples/domain';
import { expect, it } from 'vitest';
import { buildMineRows, buildTodayRows, idsDueFor } from '../../src/screens/tasks/views/view-rows';
import { Overlay } from '../../src/sync/overlay';
import { View } from '../../src/sync/view';

const TODAY = '2027-01-07';

/** Thirty open tasks of Ana's, and a past of this many done tasks and a tenth as many events. */
function householdWith(doneCount: number): View {
  const records = new RecordLayer();
  function put(entity: EntityName, id: string, fields: object) {
    records.put({
      entity,
      id,
      fields: withDefaults(entity, fields),
      stamps: {},
      history: [],
      state: 'live',
      privateTo: null,
    });
  }
  put('list', 'toDo', { kind: 'task', name: 'To do', shared: true });
  const task = { listId: 'toDo', title: 'Task', assigneeId: 'ana', reminder: 'day' };
  for (let n = 0; n < 30; n++) put('task', `open${n}`, { ...task, order: n, ...dueOn(TODAY, null) });
  for (let n = 0; n < doneCount; n++) {
    const date = new Date(Date.parse('2026-12-31') - (n % 1800) * DAY_MS).toISOString().slice(0, 10);
    put('task', `done${n}`, { ...task, createdAt: n, status: 'done', ...dueOn(date, null) });
    if (n % 10 === 0) put('event', `event${n}`, { title: 'Event', date, reminder: 'day' });
  }
  const overlay = new Overlay(records, 'ana');
  const view = new View(overlay);
  view.refresh(
    overlay,
    [...records.own()].map(({ id }) => id),
  );
  return view;
}

function readViews(view: View) {
  let recordsRead = 0;
  const source: Pick<View, 'get' | 'within'> = {
    get: (entity, id) => view.get(entity, id),
    within(entity, group) {
      const records = view.within(entity, group);
      recordsRead += records.length;
      return records;
    },
  };
  const rows = [buildTodayRows(source, TODAY), buildMineRows(source, 'ana'), idsDueFor(source, 'ana', TODAY)];
  return { lengths: rows.map(({ length }) => length), recordsRead };
}

it('reads no more for Today, Mine and the count in a household with years of done tasks and events', () => {
  const fresh = readViews(householdWith(0));
  expect(fresh.lengths).toEqual([31, 31, 30]);
  expect(readViews(householdWith(5000))).toEqual(fresh);
});
