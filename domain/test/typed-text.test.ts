import { expect, it } from 'vitest';
import { initialsOf, inviteCodeSchema, PALETTES, stepsFromText } from '../src/index.ts';

it.each([
  ['- sand\r\n\r\n* prime\n1. paint\n[ ] tidy', ['sand', 'prime', 'paint', 'tidy']],
  ['2 coats\n1.5 litres\n-5 degrees\n2027. A year', ['2 coats', '1.5 litres', '-5 degrees', '2027. A year']],
  ['  •sand \r\t- [x] prime\n-\n12) paint', ['sand', 'prime', 'paint']],
])('finds the steps in %j', (text, steps) => {
  expect(stepsFromText(text)).toEqual(steps);
});

it('reads an invite code as typed', () => {
  expect(inviteCodeSchema.parse(' ab3-k9x ')).toBe('AB3K9X');
  expect(inviteCodeSchema.safeParse('AB3K9').success).toBe(false);
});

it('takes initials without splitting a character', () => {
  expect(['ana', 'Ana  Maria Lopez', '🦊 fox'].map(initialsOf)).toEqual(['A', 'AL', '🦊F']);
});

it.each(Object.entries(PALETTES))('keeps text readable in the %s palette', (_name, palette) => {
  const luminance = (colour: string) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
      const value = parseInt(colour.slice(1 + channel * 2, 3 + channel * 2), 16) / 255;
      return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
    }, 0.05);
  const contrast = (a: string, b: string) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));
  for (const ground of [palette.page, palette.surface]) {
    for (const text of ['ink', 'muted', 'action', 'done', 'danger'] as const)
      expect(contrast(palette[text], ground)).toBeGreaterThan(4.5);
    expect(contrast(palette.outline, ground)).toBeGreaterThan(3);
  }
  expect(
    Math.min(contrast(palette.fill, palette.onFill), contrast(palette.warning, palette.onWarning)),
  ).toBeGreaterThan(4.5);
});
