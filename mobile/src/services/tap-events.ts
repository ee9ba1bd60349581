import type { GestureResponderEvent } from 'react-native';
import type { Tap } from './double-tap';

/** A press by keyboard or screen reader has no place, and is not a tap. */
export function tapOf(event: GestureResponderEvent | undefined): Tap | undefined {
  const touch = event?.nativeEvent;
  if (touch?.pageX === undefined) return undefined;
  return { x: touch.pageX, y: touch.pageY, time: touch.timestamp };
}
