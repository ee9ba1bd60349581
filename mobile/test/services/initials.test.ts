import fc from 'fast-check';
import { expect, it } from 'vitest';
import { distinctInitials } from '../../src/utils/initials.ts';

it.each([
  [
    ['ana', 'Ben  Maria Lopez'],
    ['A', 'BL'],
  ],
  [
    ['Sam', 'Sue', 'Tom'],
    ['Sa', 'Su', 'T'],
  ],
  [
    ['Sam', 'Sarah'],
    ['Sm', 'Sr'],
  ],
  [
    ['Sam Lee', 'Sue Lee'],
    ['Sa', 'Su'],
  ],
  [
    ['Sam', 'Sue', 'Sid Adams'],
    ['Sm', 'Su', 'SA'],
  ],
  [
    ['Sam', 'sam'],
    ['S1', 'S2'],
  ],
  [
    ['👩🏽‍🍳 chef', '🇫🇷', 'e\u0301mile', 'किरण'],
    ['👩🏽‍🍳C', '🇫🇷', 'É', 'कि'],
  ],
])('gives %j the initials %j', (names, initials) => {
  expect(distinctInitials(names)).toEqual(initials);
});

it('never gives two members the same initials', () => {
  const name = fc.stringMatching(/^[aAb1][ab1 ]{0,3}$/);
  const areDistinct = (names: string[]) => {
    expect(new Set(distinctInitials(names).map((initials) => initials.toLowerCase())).size).toBe(names.length);
  };
  fc.assert(fc.property(fc.array(name, { maxLength: 8 }), areDistinct), { seed: 1, numRuns: 2000 });
});
