/** Shorter than anyone needs to see what a tap did and answer it. */
const DOUBLE_TAP_MS = 400;
/** About half a target, so that the middle of a neighbouring one is always outside it. */
const SAME_SPOT_POINTS = 24;

/** Where and when a finger lifted. The time is the event's own, so a slow render cannot stretch a gap. */
export interface Tap {
  x: number;
  y: number;
  time: number;
}

export interface Control {
  id: string;
  isRepeatable: boolean;
}

let last: { tap: Tap; control: Control } | undefined;

/** Whether a tap comes just after one that counted, on the same spot or the same control. */
export function isSecondTap(tap: Tap, control?: Control): boolean {
  if (!last || Math.abs(tap.time - last.tap.time) > DOUBLE_TAP_MS) return false;
  if (control?.isRepeatable && last.control.isRepeatable) return false;
  return control?.id === last.control.id || Math.hypot(tap.x - last.tap.x, tap.y - last.tap.y) <= SAME_SPOT_POINTS;
}

/** Only taps that count are noted, so that tapping on and on never locks anyone out. */
export function noteTap(tap: Tap, control: Control): void {
  last = { tap, control };
}
