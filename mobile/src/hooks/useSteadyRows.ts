import type { EntityName } from '@couples/domain';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { SteadyRows, type RowSource, type SteadyState } from '../stores/steady-rows';
import type { AnyShown, Shown } from '../sync/view';
import { useWorkspace } from './useWorkspace';

const NO_IDS: readonly string[] = [];

/**
 * Rows that do not move under a finger. A ticked row also stays for as long as it is among `pinnedIds`.
 * The arguments must be memoised, and a new one takes effect at once.
 */
export function useSteadyRows<Row>(
  build: (source: RowSource) => readonly Row[],
  pinnedIds = NO_IDS,
  hidesDoneSteps = false,
): SteadyState<Row> {
  const workspace = useWorkspace();
  // Outlasts `build`, so that expanding one row does not send off another that was just ticked.
  const [beforeTick] = useState(() => new Map<string, AnyShown>());
  const steady = useMemo(
    () => new SteadyRows(workspace, build, beforeTick, pinnedIds, hidesDoneSteps),
    [workspace, build, beforeTick, pinnedIds, hidesDoneSteps],
  );
  useEffect(() => steady.follow(), [steady]);
  return useStore(steady.store);
}

/** Like `useRecords`, for a screen that makes its rows from whole records. */
export function useSteadyRecords<E extends EntityName>(entity: E): readonly Shown<E>[] {
  return useSteadyRows(useCallback((source: RowSource) => source.within(entity), [entity])).rows;
}
