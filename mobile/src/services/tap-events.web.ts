import { isSecondTap, type Tap } from './double-tap';

/** A click by keyboard or screen reader has a count of 0. */
export function tapOf({ nativeEvent: event }: { nativeEvent: Event }): Tap | undefined {
  if (!(event instanceof MouseEvent) || event.detail === 0) return undefined;
  return { x: event.pageX, y: event.pageY, time: event.timeStamp };
}

// Left to itself, a browser would move the cursor to whatever a second tap lands on, or select its text.
document.addEventListener('mousedown', (nativeEvent) => {
  const tap = tapOf({ nativeEvent });
  if (tap && isSecondTap(tap)) nativeEvent.preventDefault();
});
