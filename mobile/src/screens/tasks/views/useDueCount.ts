import { dueThrough, OPEN_DATED_TASKS, responsibleFor } from '@couples/domain';
import { useCallback } from 'react';
import { useToday } from '../../../hooks/useNow';
import { useViewList, useWorkspace } from '../../../hooks/useWorkspace';
import type { View } from '../../../sync/view';

function idsDueFor(view: View, userId: string, today: string): string[] {
  return dueThrough(view.within('task', OPEN_DATED_TASKS), today)
    .filter(({ id }) => view.get('task', id))
    .filter((task) => (responsibleFor(task, view.get('task', task.parentTaskId)) ?? userId) === userId)
    .map(({ id }) => id);
}

/** How many tasks and subtasks are due today or overdue, and not someone else's. */
export function useDueCount(): number {
  const { userId } = useWorkspace().identity;
  const today = useToday();
  return useViewList(useCallback((view: View) => idsDueFor(view, userId, today), [userId, today])).length;
}
