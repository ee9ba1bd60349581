import { useCallback, useEffect, useRef, useState } from 'react';
import type { ReorderableListProps } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { lightHaptic } from '../../../services/haptics';
import { useMotion } from '../../../services/motion';
import { endTouch, startTouch } from '../../../stores/hold';

/** How long after a row has landed the list may take to say so. */
const REPORT_MS = 150;

/** `above` is the rows that are over the dropped one, nearest first. */
export type OnDrop = (row: string, above: string[]) => void;

interface Drop {
  from: number;
  to: number;
}

type DropProps = Pick<
  ReorderableListProps<string>,
  'keyExtractor' | 'animationDuration' | 'onDragStart' | 'onIndexChange' | 'onDragEnd' | 'onReorder'
>;

function onIndexChange(): void {
  'worklet';
  scheduleOnRN(lightHaptic);
}

/** Follows a drag from pick-up to drop. Afterwards every row is where `rows` says, whether or not the drop changed it. */
export function useDrops(rows: readonly string[], onDrop: OnDrop): DropProps {
  const { duration } = useMotion();
  const latest = useRef({ rows, onDrop });
  useEffect(() => {
    latest.current = { rows, onDrop };
  });
  // A drop's indexes refer to these.
  const rowsAtPickUp = useRef<readonly string[]>([]);
  const lateDrop = useRef<ReturnType<typeof setTimeout>>(undefined);
  // The list leaves the rows that a drag has pushed aside where they are, until they get new keys.
  const [versions, setVersions] = useState<Record<string, number>>({});
  const keyExtractor = useCallback((row: string) => `${row}/${versions[row] ?? 0}`, [versions]);

  const pickUp = useCallback(() => {
    clearTimeout(lateDrop.current);
    rowsAtPickUp.current = latest.current.rows;
    startTouch('drag');
    lightHaptic();
  }, []);

  const onReorder = useCallback(({ from, to }: Drop) => {
    const before = rowsAtPickUp.current;
    rowsAtPickUp.current = [];
    const row = before[from];
    if (row === undefined) return;
    const pushed = before.slice(Math.min(from, to), Math.max(from, to) + 1);
    setVersions((old) => ({ ...old, ...Object.fromEntries(pushed.map((each) => [each, (old[each] ?? 0) + 1])) }));
    const others = before.filter((other) => other !== row);
    latest.current.onDrop(row, others.slice(0, to).reverse());
  }, []);

  const letGo = useCallback(
    (drop: Drop) => {
      endTouch('drag');
      // The list never reports a row that is let go exactly on its new place.
      if (drop.from !== drop.to) lateDrop.current = setTimeout(() => onReorder(drop), duration + REPORT_MS);
    },
    [duration, onReorder],
  );

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(pickUp);
  }, [pickUp]);

  const onDragEnd = useCallback(
    (drop: Drop) => {
      'worklet';
      scheduleOnRN(letGo, drop);
    },
    [letGo],
  );

  return { keyExtractor, animationDuration: duration, onDragStart, onIndexChange, onDragEnd, onReorder };
}
