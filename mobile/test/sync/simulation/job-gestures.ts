import { readOutline } from '@couples/domain';
import { setDates, shiftsFor, shiftSteps } from '../../../src/screens/tasks/date-edits';
import { assignAll, chosenTasks, deleteAll, moveAll, tickAll } from '../../../src/screens/tasks/selection/bulk-edits';
import { addLines, duplicateTask } from '../../../src/screens/tasks/task-adds';
import { under } from '../../../src/screens/tasks/task-places';
import { patchRecords, together } from '../../../src/sync/edits';
import type { Workspace } from '../../../src/sync/workspace';
import { tasksOf } from '../support/contents';
import type { Choices } from './gestures';
import type { World } from './world';

/** The gestures that make many writes at once: pastes, copies, bulk edits and moving a whole job's dates. */
export function jobChoices(world: World, workspace: Workspace, text: () => string): Choices {
  const { view } = workspace;
  const tasks = tasksOf(view).sort((a, b) => a.createdAt - b.createdAt || a.id.localeCompare(b.id));
  const [task, other, ...picked] = Array.from({ length: 5 }, () => world.pick(tasks));
  const chosen = new Map(picked.flatMap((each) => (each ? [[each.id, workspace.glance(each.id)] as const] : [])));
  const oldestShared = tasks.find(({ id }) => !view.isPrivate(id));
  const job = world.pick(tasks.filter(({ total }) => total > 0));
  const list = world.pick(view.within('list').filter(({ kind }) => kind === 'task'));
  const top = list && { listId: list.id, parentTaskId: null };
  const place = other && world.random() < 0.3 ? under(other) : top;
  const day = () => `2027-03-${20 + world.below(10)}`;
  const outline = () => readOutline(`- ${text()}\r\n\t[x] ${text()}\r\n\t${text()}\r\n\r\n[x] ${text()}`);

  function moveJob() {
    if (!job) return undefined;
    const date = day();
    const shifts = shiftsFor(view, [job], date);
    return together([setDates(workspace, [job], date), shiftSteps(workspace, shifts)]);
  }

  return [
    // These gestures make many tasks. People's typing must still meet, so they all come back to one of them.
    [6, () => oldestShared && patchRecords(workspace, 'task', [oldestShared.id], { note: text() })],
    [2, () => place && addLines(workspace, place, outline())],
    [2, () => task && duplicateTask(workspace, task, workspace.glance(task.id))],
    [1, () => assignAll(workspace, chosen, world.pick(view.within('member'))?.id ?? null)],
    [2, () => setDates(workspace, chosenTasks(view, chosen), day())],
    [2, moveJob],
    [2, () => tickAll(workspace, chosen, world.random() < 0.7 ? 'done' : 'open')],
    [3, () => place && moveAll(workspace, chosen, place)],
    [1, () => deleteAll(workspace, chosen, world.random() < 0.5 ? 'skip' : 'stop')],
  ];
}
