import { useLayoutEffect, useRef, useState, type KeyboardEvent, type RefObject } from 'react';
import type { GestureResponderEvent, PressableProps, TextInputProps, ViewStyle } from 'react-native';
import { SPACE } from '../theme/tokens';

const SLIP_PIXELS = 12;

/** A mouse that swipes or drags a row also clicks it, and Space presses nothing but buttons. */
export function usePressQuirks({ onPress, onPressIn, role }: PressableProps): object {
  const start = useRef<{ pageX: number; pageY: number }>(undefined);
  return {
    delayPressIn: 0,
    onPressIn(event: GestureResponderEvent) {
      start.current = { pageX: event.nativeEvent.pageX, pageY: event.nativeEvent.pageY };
      onPressIn?.(event);
    },
    onPress(event: GestureResponderEvent) {
      const { pageX, pageY } = event.nativeEvent ?? {};
      const slip = start.current ? Math.hypot(pageX - start.current.pageX, pageY - start.current.pageY) : 0;
      start.current = undefined;
      if (!(slip > SLIP_PIXELS)) onPress?.(event);
    },
    onKeyDown(event: KeyboardEvent & GestureResponderEvent) {
      if (event.key !== ' ' || role === 'button') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

export function useSubmitOnReturn(submit: () => void): TextInputProps {
  return {
    onKeyPress(event) {
      const { key, isComposing } = event.nativeEvent as globalThis.KeyboardEvent;
      if (key !== 'Enter' || isComposing) return;
      event.preventDefault();
      submit();
    },
  };
}

/** A text area does not grow with its text. */
export function useAutoHeight(input: RefObject<HTMLElement | null>, text: string): { rows: number } {
  useLayoutEffect(() => {
    const field = input.current;
    if (field?.tagName !== 'TEXTAREA') return;
    field.style.removeProperty('height');
    if (text === '' || field.scrollHeight <= field.clientHeight) return;
    field.style.setProperty('height', `${field.scrollHeight + field.offsetHeight - field.clientHeight}px`);
  }, [input, text]);
  return { rows: 1 };
}

export function isFromPointer(event: GestureResponderEvent): boolean {
  return event.type !== 'keydown';
}

export const DRAG_HANDLE_STYLE = { touchAction: 'none', cursor: 'grab' };

/** A browser reports a row's layout only when its size changes, so rows that moved are made a hair narrower. */
export function useRowRemeasuring(rows: readonly string[]): {
  style: ViewStyle;
  onContentSizeChange: (width: number, height: number) => void;
} {
  const [state, setState] = useState({ rows, height: 0, turn: 0 });
  if (state.rows !== rows) setState({ ...state, rows, turn: state.turn + 1 });
  return {
    style: { paddingRight: SPACE.lg + (state.turn % 8) / 32 },
    onContentSizeChange: (_width, height) =>
      setState((old) => (old.height === height ? old : { ...old, height, turn: old.turn + 1 })),
  };
}

const liveRegion = document.body.appendChild(Object.assign(document.createElement('div'), { ariaLive: 'polite' }));
liveRegion.style.cssText = 'position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%)';

export function announce(text: string): void {
  liveRegion.textContent = text;
}
