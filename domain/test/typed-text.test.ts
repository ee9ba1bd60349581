import { expect, it } from 'vitest';
import { inviteCodeSchema, readOutline } from '../src/index.ts';

it.each([
  ['- sand\r\n\r\n* prime\n1. paint\n[ ] tidy', ['sand', 'prime', 'paint', 'tidy']],
  ['2 coats\n1.5 litres\n-5 degrees\n2027. A year', ['2 coats', '1.5 litres', '-5 degrees', '2027. A year']],
  ['  •sand \r\t- [x] prime\n-\n12) paint', ['sand', 'prime', 'paint']],
])('finds the steps in %j', (text, steps) => {
  expect(readOutline(text).map((line) => line.text)).toEqual(steps);
});

it('reads an invite code as typed', () => {
  expect(inviteCodeSchema.parse(' ab3-k9x ')).toBe('AB3K9X');
  expect(inviteCodeSchema.safeParse('AB3K9').success).toBe(false);
});
