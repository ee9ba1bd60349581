import type { GestureResponderEvent, PointerEvent, ScrollViewProps, ViewProps } from 'react-native';
import { create } from 'zustand';

const AFTER_TOUCH_MS = 1000;
/** The end of a touch is lost if its view goes first, which must not hold the screen for good. */
const LONGEST_TOUCH_MS = 20_000;

/** A scroll, a swipe or a drag cancels the plain touch that began it, so each is counted apart. */
type Touch = 'press' | 'scroll' | 'swipe' | 'drag';

/** While a finger is down, and for a second after, the screen is held: only the user's own actions may move things. */
export const useHold = create<{ isHeld: boolean }>(() => ({ isHeld: false }));

const touches = new Set<Touch>();
let timer: ReturnType<typeof setTimeout> | undefined;

function letGo(): void {
  touches.clear();
  useHold.setState({ isHeld: false });
}

export function extendHold(): void {
  clearTimeout(timer);
  timer = setTimeout(letGo, touches.size > 0 ? LONGEST_TOUCH_MS : AFTER_TOUCH_MS);
  if (!useHold.getState().isHeld) useHold.setState({ isHeld: true });
}

export function startTouch(touch: Touch): void {
  touches.add(touch);
  extendHold();
}

export function endTouch(touch: Touch): void {
  if (!touches.has(touch)) return;
  touches.delete(touch);
  extendHold();
}

/** For the view around a screen. Phones report touches, and a mouse reports only pointer events. */
export const HOLD_ON_TOUCH = {
  onTouchStart: () => startTouch('press'),
  onTouchEnd({ nativeEvent }: GestureResponderEvent) {
    if (nativeEvent.touches.length === 0) endTouch('press');
  },
  onTouchCancel: () => endTouch('press'),
  onPointerDown: () => startTouch('press'),
  onPointerUp: () => endTouch('press'),
  onPointerLeave({ nativeEvent }: PointerEvent) {
    if (nativeEvent.pointerType === 'mouse') endTouch('press');
  },
} satisfies ViewProps;

export const HOLD_ON_SCROLL = {
  onScrollBeginDrag: () => startTouch('scroll'),
  onScrollEndDrag: () => endTouch('scroll'),
} satisfies ScrollViewProps;
