import { expect, it } from 'vitest';
import { isSecondTap, noteTap } from '../../src/services/double-tap.ts';

const button = { id: 'button', isRepeatable: false };
const other = { id: 'other', isRepeatable: false };
const stepper = { id: 'stepper', isRepeatable: true };

it.each([
  ['a repeat', button, button, { x: 2, y: 2, time: 150 }, true],
  ['a repeat at the far end of a wide button', button, button, { x: 200, y: 0, time: 150 }, true],
  ['whatever took the place of the first', button, other, { x: 5, y: 9, time: 350 }, true],
  ['a stepper that took the place of the first', button, stepper, { x: 0, y: 0, time: 150 }, true],
  ['whatever took the place of a stepper', stepper, button, { x: 0, y: 0, time: 150 }, true],
  ['a stepper again', stepper, stepper, { x: 0, y: 0, time: 80 }, false],
  ['the next row', button, other, { x: 0, y: 44, time: 80 }, false],
  ['the same spot after a look', button, other, { x: 0, y: 0, time: 450 }, false],
])('judges a tap on %s', (_what, first, second, tap, isIgnored) => {
  noteTap({ x: 0, y: 0, time: 0 }, first);
  expect(isSecondTap(tap, second)).toBe(isIgnored);
});
