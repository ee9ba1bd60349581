import { useCallback, useRef, useState, type KeyboardEvent } from 'react';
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

/** A text area does not grow with its text by itself. */
export const GROWING_INPUT_STYLE = { fieldSizing: 'content' };

export function isFromPointer(event: GestureResponderEvent): boolean {
  return event.type !== 'keydown';
}

export const DRAG_HANDLE_STYLE = { touchAction: 'none', cursor: 'grab' };

/** A browser reports a row's place only when its size changes, so before a drag the rows change width by a hair. */
export function useMeasuredRows(): { style: ViewStyle; whenMeasured: (start: () => void) => () => void } {
  const [isNarrow, setNarrow] = useState(false);
  const whenMeasured = useCallback((start: () => void) => {
    setNarrow((was) => !was);
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(start);
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return { style: { paddingRight: SPACE.lg + Number(isNarrow) / 32 }, whenMeasured };
}

const liveRegion = document.body.appendChild(Object.assign(document.createElement('div'), { ariaLive: 'polite' }));
liveRegion.style.cssText = 'position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%)';

export function announce(text: string): void {
  liveRegion.textContent = text;
}
