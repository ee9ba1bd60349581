import { createContext, use, useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { IconButton } from '../../../components/basics/Button';
import type { Reveal } from '../../../hooks/useReveal';
import { DRAG_HANDLE_STYLE, isFromPointer, useMeasuredRows } from '../../../services/web-quirks';
import { layout, VIRTUALISED } from '../../../theme/layout';

interface Props {
  rows: string[];
  renderRow: (info: { item: string }) => ReactElement;
  /** `above` is the rows that are over the dropped one, nearest first. */
  onDrop: (row: string, above: string[]) => void;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  listProps: Reveal<string>['listProps'];
}

const DragStartContext = createContext<((drag: () => void) => () => void) | undefined>(undefined);
const keyOf = (row: string): string => row;

/** A virtual list of keys whose rows can be dragged by their handles. */
export function DragList({ rows, renderRow, onDrop, header, footer, empty, listProps }: Props): ReactNode {
  // Only an up or down movement is the list's, so that rows can still be swiped.
  const pan = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]), []);
  const { style, whenMeasured } = useMeasuredRows();
  // A partner's edit can shift the rows during a drag, whose indexes refer to the rows as it began.
  const seen = useRef({ latest: rows, atDragStart: rows });
  useEffect(() => void (seen.current.latest = rows), [rows]);
  const startDrag = useCallback(
    (drag: () => void) => {
      seen.current.atDragStart = seen.current.latest;
      return whenMeasured(drag);
    },
    [whenMeasured],
  );

  function drop({ from, to }: { from: number; to: number }): void {
    const others = [...seen.current.atDragStart];
    const [row] = others.splice(from, 1);
    if (row) onDrop(row, others.slice(0, to).reverse());
  }

  return (
    <DragStartContext value={startDrag}>
      <ReorderableList
        {...VIRTUALISED}
        {...listProps}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        onReorder={drop}
        panGesture={pan}
        contentContainerStyle={[layout.list, style]}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={empty}
      />
    </DragStartContext>
  );
}

/** Dragging it moves the row. Pressing it opens a menu that does what drags and swipes do. */
export function DragHandle({ label, onMenu }: { label: string; onMenu: () => void }): ReactNode {
  const drag = useReorderableDrag();
  const startDrag = use(DragStartContext);
  const cancel = useRef<() => void>(undefined);
  return (
    <IconButton
      icon="menu"
      label={label}
      tone="outline"
      style={DRAG_HANDLE_STYLE}
      onPress={onMenu}
      onPressIn={(event) => void (cancel.current = isFromPointer(event) ? startDrag?.(drag) : undefined)}
      onPressOut={() => cancel.current?.()}
    />
  );
}
