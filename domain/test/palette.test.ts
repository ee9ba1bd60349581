import { expect, it } from 'vitest';
import { LIMITS, MEMBER_TONES, PALETTES } from '../src/index.ts';

const luminance = (colour: string) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const value = parseInt(colour.slice(1 + channel * 2, 3 + channel * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0.05);
const contrast = (a: string, b: string) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

it.each(Object.entries(PALETTES))('keeps text readable in the %s palette', (_name, palette) => {
  for (const ground of [palette.page, palette.surface, palette.notice]) {
    for (const text of ['ink', 'muted', 'action', 'done', 'danger'] as const)
      expect(contrast(palette[text], ground)).toBeGreaterThan(4.5);
    expect(contrast(palette.outline, ground)).toBeGreaterThan(3);
  }
  const pairs = [
    ['fill', 'onFill'],
    ['warning', 'onWarning'],
    ['notice', 'onNotice'],
    ['toast', 'onToast'],
    ['faded', 'onFaded'],
    ...MEMBER_TONES.map((tone) => [tone, 'onFill'] as const),
  ] as const;
  for (const [ground, text] of pairs) expect(contrast(palette[ground], palette[text]), ground).toBeGreaterThan(4.5);
});

it.each(Object.entries(PALETTES))('has a colour for every member in the %s palette', (_name, palette) => {
  expect(new Set(MEMBER_TONES.map((tone) => palette[tone])).size).toBe(LIMITS.members);
});

it('keeps banners and toasts quiet in the dark', () => {
  const { page, notice, toast } = PALETTES.dark;
  expect(contrast(notice, page)).toBeLessThan(1.4);
  expect(contrast(toast, page)).toBeLessThan(2);
});
