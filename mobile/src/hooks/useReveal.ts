import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useMotion } from '../services/motion';

const LAYOUT_MS = 80;
/** A virtual list reaches a row only by rendering those before it. */
const FARTHEST_ROWS = 100;

export interface Reveal<Row> {
  listProps: {
    ref: RefObject<FlatList<Row> | null>;
    onScrollToIndexFailed: FlatListProps<Row>['onScrollToIndexFailed'];
  };
  /** Scrolls a row that has just been added into view, or calls `onTooFar` if it is far off or not among the rows. */
  reveal: (row: Row | undefined, onTooFar?: () => void) => void;
}

export function useReveal<Row>(rows: readonly Row[]): Reveal<Row> {
  const ref = useRef<FlatList<Row>>(null);
  const latestRows = useRef(rows);
  const wanted = useRef<{ row: Row; onTooFar?: () => void; timer: ReturnType<typeof setTimeout> }>(undefined);
  useEffect(() => {
    latestRows.current = rows;
  }, [rows]);
  useEffect(() => () => clearTimeout(wanted.current?.timer), []);

  const reveal = useCallback((row: Row | undefined, onTooFar?: () => void): void => {
    clearTimeout(wanted.current?.timer);
    if (row === undefined) return;
    const timer = setTimeout(() => {
      const index = latestRows.current.indexOf(row);
      if (index < 0) onTooFar?.();
      else ref.current?.scrollToIndex({ index, viewPosition: 0.7, animated: !useMotion.getState().isReduced });
    }, LAYOUT_MS);
    wanted.current = { row, onTooFar, timer };
  }, []);

  const onScrollToIndexFailed = useCallback(
    ({ index, highestMeasuredFrameIndex }: { index: number; highestMeasuredFrameIndex: number }): void => {
      const { row, onTooFar } = wanted.current ?? {};
      if (index - highestMeasuredFrameIndex > FARTHEST_ROWS) return onTooFar?.();
      ref.current?.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
      reveal(row, onTooFar);
    },
    [reveal],
  );

  return { listProps: { ref, onScrollToIndexFailed }, reveal };
}
