import type { WithId } from '@couples/domain';
import assert from 'node:assert/strict';

/** Rules 1 to 3, stated apart from the code that keeps them. */
export function assertSubtaskRules(tasks: readonly WithId<'task'>[]) {
  for (const task of tasks) {
    const steps = tasks.filter(({ parentTaskId }) => parentTaskId === task.id);
    assert.equal(task.status === 'done', task.doneAt !== null && task.doneBy !== null, 'a done task says who and when');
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
