import { useCallback } from 'react';
import { useToday } from '../../../hooks/useNow';
import { useSteadyRows } from '../../../hooks/useSteadyRows';
import { useWorkspace } from '../../../hooks/useWorkspace';
import type { TaskView } from '../../../services/preferences';
import type { RowSource, SteadyState } from '../../../stores/steady-rows';
import { buildMineRows, buildTodayRows } from './view-rows';

/** The steady rows of the chosen view. The other arguments are those of All. */
export function useViewRows(
  taskView: TaskView,
  all: (source: RowSource) => string[],
  pinnedIds: readonly string[],
): SteadyState<string> {
  const { userId } = useWorkspace().identity;
  const date = useToday();
  const mine = useCallback((source: RowSource) => buildMineRows(source, userId), [userId]);
  const today = useCallback((source: RowSource) => buildTodayRows(source, date), [date]);
  const isAll = taskView === 'all';
  return useSteadyRows({ all, mine, today }[taskView], isAll ? pinnedIds : undefined, !isAll);
}
