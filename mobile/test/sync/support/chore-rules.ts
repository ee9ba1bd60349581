import { nextRoundId, type WithId } from '@couples/domain';
import assert from 'node:assert/strict';
import { assertSubtaskRules } from './subtask-rules';

/** What holds of chores whatever has happened, besides every rule of subtasks. */
export function assertChoreRules(tasks: readonly WithId<'task'>[]) {
  assertSubtaskRules(tasks, { withSkips: true });
  for (const task of tasks) {
    assert.ok(!('withdrawnFrom' in task), 'a round names no other');
    const next = tasks.find(({ id }) => id === nextRoundId(task.id));
    if (next) assert.ok(task.nextRound, 'a round knows that it has a next one');
    if (!task.repeat) continue;
    assert.equal(task.parentTaskId, null, 'a repeating task is no step');
    assert.ok(task.dueAt !== null && task.plan && task.repeat.start, 'a repeating task has a date and a schedule');
    if (task.status === 'done') assert.ok(task.nextRound, 'a finished round has made the next');
  }
}
