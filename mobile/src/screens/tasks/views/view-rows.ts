import {
  agendaBetween,
  assignedTasksGroup,
  compareOrder,
  DATED_COUPONS,
  DAYS_IN_GLANCE,
  daysAfter,
  dueThrough,
  eventGroupsBetween,
  expiringCoupons,
  leftOver,
  OPEN_DATED_TASKS,
  openTasksGroup,
  responsibleFor,
} from '@couples/domain';
import type { Shown, View } from '../../../sync/view';
import { listsOf } from '../../../utils/lists';

type Task = Shown<'task'>;
type Source = Pick<View, 'get' | 'within'>;

// Today and Mine are flat lists of keys: a task's or an item's id, `EVENT_ROW` with a date and an id, or `HEADING_ROW`
// with a topic or a list's id.
export const HEADING_ROW = 'heading:';
const EVENT_ROW = 'event:';

export type Topic = 'overdue' | 'due' | 'events' | 'coupons' | 'ahead';

export function eventOfRow(row: string): { date: string; id: string } | undefined {
  if (!row.startsWith(EVENT_ROW)) return undefined;
  const [, date = '', id = ''] = row.split(':');
  return { date, id };
}

function section(heading: string, rows: readonly string[]): string[] {
  return rows.length === 0 ? [] : [HEADING_ROW + heading, ...rows];
}

function idsOf(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

export function buildTodayRows(view: Source, today: string): string[] {
  const lastDay = daysAfter(today, DAYS_IN_GLANCE);
  const tasks = dueThrough(view.within('task', OPEN_DATED_TASKS), lastDay).filter(({ id }) => view.get('task', id));
  const items = view.within('shoppingItem', DATED_COUPONS).filter(({ id }) => view.get('shoppingItem', id));
  const events = eventGroupsBetween(today, lastDay).flatMap((group) => view.within('event', group));
  const days = agendaBetween(events, tasks, today, lastDay);

  const topics: Record<Topic, string[]> = {
    overdue: idsOf(leftOver(tasks, today)),
    due: [],
    events: [],
    coupons: idsOf(expiringCoupons(items, today)),
    ahead: [],
  };
  for (const date of [...days.keys()].sort()) {
    for (const entry of days.get(date) ?? []) {
      if ('task' in entry) topics[date === today ? 'due' : 'ahead'].push(entry.task.id);
      else topics[date === today ? 'events' : 'ahead'].push(`${EVENT_ROW}${date}:${entry.event.id}`);
    }
  }
  return Object.entries(topics).flatMap(([topic, rows]) => section(topic, rows));
}

/** As in All: by parent, with a parent ahead of its subtasks. */
function inListOrder(view: Source, tasks: readonly Task[]): Task[] {
  return tasks
    .map((task) => ({ task, top: view.get('task', task.parentTaskId) ?? task, depth: task.parentTaskId ? 1 : 0 }))
    .sort((a, b) => compareOrder(a.top, b.top) || a.depth - b.depth || compareOrder(a.task, b.task))
    .map(({ task }) => task);
}

/** What is assigned to a member, and the tasks in their private lists, which can be nobody else's. */
export function buildMineRows(view: Source, userId: string): string[] {
  const assigned = view.within('task', assignedTasksGroup(userId)).filter(({ id }) => view.get('task', id));
  return listsOf(view, 'task').flatMap((list) => {
    const privateTasks = list.shared ? [] : view.within('task', openTasksGroup(list.id));
    const mine = [
      ...assigned.filter(({ listId }) => listId === list.id),
      ...privateTasks.filter(({ assigneeId }) => assigneeId === null),
    ];
    return section(list.id, idsOf(inListOrder(view, mine)));
  });
}

/** The tasks and subtasks that are due today or overdue, and not someone else's. */
export function idsDueFor(view: Source, userId: string, today: string): string[] {
  return dueThrough(view.within('task', OPEN_DATED_TASKS), today)
    .filter(({ id }) => view.get('task', id))
    .filter((task) => (responsibleFor(task, view.get('task', task.parentTaskId)) ?? userId) === userId)
    .map(({ id }) => id);
}
