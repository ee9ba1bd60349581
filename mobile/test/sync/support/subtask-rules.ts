import type { WithId } from '@couples/domain';
import assert from 'node:assert/strict';

/** Rules 1 to 3, stated apart from the code that keeps them. */
export function assertSubtaskRules(tasks: readonly WithId<'task'>[], { withSkips = false } = {}) {
  for (const task of tasks) {
    const steps = tasks.filter(({ parentTaskId }) => parentTaskId === task.id);
    assert.equal(task.status === 'done', task.doneAt !== null, 'a done task says when');
    // A skipped step can be moved anywhere, so nothing on a task rules a skip out.
    if (task.status === 'open' || !withSkips) assert.equal(task.status === 'done', task.doneBy !== null, 'and who');
    if (task.parentTaskId) {
      const parent = tasks.find(({ id }) => id === task.parentTaskId);
      assert.deepEqual(
        [parent?.parentTaskId, parent?.listId],
        [null, task.listId],
        'a subtask is one level down, in its parent’s list',
      );
    }
    if (steps.length === 0) continue;
    assert.equal(
      task.status === 'done',
      steps.every(({ status }) => status === 'done'),
      'a parent is done when its subtasks are',
    );
    if (task.status === 'open') continue;
    assert.equal(task.doneAt, Math.max(...steps.map(({ doneAt }) => doneAt!)));
    assert.ok(steps.some(({ doneAt, doneBy }) => doneAt === task.doneAt && doneBy === task.doneBy));
  }
}
