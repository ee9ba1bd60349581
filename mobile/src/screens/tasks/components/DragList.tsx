import { createContext, use, useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { IconButton } from '../../../components/basics/Button';
import { RowSlot } from '../../../components/lists/RowSlot';
import type { Reveal } from '../../../hooks/useReveal';
import { DRAG_HANDLE_STYLE, isFromPointer, useMeasuredRows } from '../../../services/web-quirks';
import { endTouch, HOLD_ON_SCROLL } from '../../../stores/hold';
import type { SteadyState } from '../../../stores/steady-rows';
import { layout, VIRTUALISED } from '../../../theme/layout';
import { useDrops, type OnDrop } from '../hooks/useDrops';

interface Props extends SteadyState<string> {
  renderRow: (info: { item: string }) => ReactElement;
  onDrop: OnDrop;
  /** The row that takes this one along when it slides away. */
  parentOf?: (row: string) => string | undefined;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  listProps: Reveal<string>['listProps'];
}

const DragStartContext = createContext<((drag: () => void) => () => void) | undefined>(undefined);

/** A virtual list of keys whose rows can be dragged by their handles. */
export function DragList(props: Props): ReactNode {
  const { rows, gone, leaving, renderRow, onDrop, parentOf, header, footer, empty, listProps } = props;
  // Only an up or down movement is the list's, so that rows can still be swiped.
  const pan = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]), []);
  const { style, whenMeasured } = useMeasuredRows();
  const dropProps = useDrops(rows, onDrop);
  const renderItem = useCallback(
    ({ item }: { item: string }) => (
      <RowSlot isGone={gone.has(item)} isLeaving={leaving.has(item) || leaving.has(parentOf?.(item) ?? item)}>
        {renderRow({ item })}
      </RowSlot>
    ),
    [gone, leaving, parentOf, renderRow],
  );

  return (
    <DragStartContext value={whenMeasured}>
      <ReorderableList
        {...VIRTUALISED}
        {...HOLD_ON_SCROLL}
        {...listProps}
        {...dropProps}
        data={rows as string[]}
        renderItem={renderItem}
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

  function pickUp(event: GestureResponderEvent): void {
    cancel.current = isFromPointer(event) ? startDrag?.(drag) : undefined;
  }

  function openMenu(): void {
    endTouch('drag');
    onMenu();
  }

  return (
    <IconButton
      icon="menu"
      label={label}
      tone="outline"
      style={DRAG_HANDLE_STYLE}
      onPress={openMenu}
      onPressIn={pickUp}
      onPressOut={() => cancel.current?.()}
    />
  );
}
