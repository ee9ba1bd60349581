import { expect, it } from 'vitest';
import { checkLines, checkPasteLength, readOutline, taskFields } from '../src/index.ts';

const shapeOf = (text: string) =>
  readOutline(text).map((line) => `${line.isNested ? '>' : ''}${line.isDone ? '✓' : ''}${line.text}`);

it.each([
  ['two spaces', 'Camp\n  Tent\n  Stove\nBins'],
  ['tabs and CRLF', 'Camp\r\n\tTent\r\n\tStove\r\nBins\r\n'],
  ['tabs beside spaces', 'Camp\n\tTent\n    Stove\nBins'],
  ['blank lines and a ruler', '\n\nCamp\n\n  Tent\n \t\n  Stove\n\n---\nBins\n\n'],
  ['mixed bullets', '1. Camp\n   - Tent\n   b) Stove\n* Bins'],
  ['deeper nesting', '- Camp\n    - Tent\n        - Stove\n- Bins'],
  ['uneven steps', 'Camp\n      Tent\n  Stove\nBins'],
  ['everything indented', '    Camp\n      Tent\n      Stove\n    Bins'],
  ['a first line indented more than a later task', '  Camp\n    Tent\n    Stove\nBins'],
  ['a byte-order mark and no-break spaces', '\ufeffCamp\n\u00a0Tent\n\u00a0Stove\nBins'],
  ['a chat app’s joiners', '•\u2060  \u2060Camp\n  •\u2060  \u2060Tent\n  •\u2060  \u2060Stove\n•\u2060  \u2060Bins'],
  ['Word’s bullets', '•\tCamp\r\no\tTent\r\n\uf0a7\tStove\r\n•\tBins'],
  ['two columns of a spreadsheet', 'Camp\t\n\tTent\n\tStove\nBins\t'],
  ['a colon', 'Camp:\n- Tent\n- Stove\nBins'],
  ['headings', '## Camp\n- [ ] Tent\n- [ ] Stove\n## Bins'],
])('reads an outline with %s', (_name, text) => {
  expect(shapeOf(text)).toEqual(['Camp', '>Tent', '>Stove', 'Bins']);
});

it('makes tasks of steps whose own task was not copied', () => {
  expect(shapeOf('  Pegs\n  Mallet\nBins\n  Glass')).toEqual(['Pegs', 'Mallet', 'Bins', '>Glass']);
});

it('reads ticks, and passes one on to the steps that have no box', () => {
  expect(shapeOf('- [x] A\n  a\n  [ ] b\n[ ] B\n  [X] c\n  ✅ d\n  ✔️ e\n  ☐ f')).toEqual(
    '✓A >✓a >b B >✓c >✓d >✓e >f'.split(' '),
  );
});

it.each([
  'A. Smith',
  '#3 bus',
  'o ring',
  'e.g. this',
  '[urgent] call',
  '*bold*',
  '+44 20 7946 0123',
  'Note:',
  '10.30 dentist',
])('keeps %j whole', (text) => {
  expect(shapeOf(text)).toEqual([text]);
});

it('names each line that is too long by its number in the paste', () => {
  const lines = readOutline(`Camp\r\n\r\n  - ${'tent '.repeat(50)}\r\n- ${'x'.repeat(200)}\r\n${'😀'.repeat(201)}`);
  expect(() => checkLines(lines, taskFields.shape.title)).toThrow(
    `Title can be at most 200 characters. Nothing was added: fix line 3 (“tent tent tent tent tent…”), line 5 (“${'😀'.repeat(24)}…”).`,
  );
});

it('takes 5000 lines and no more', () => {
  expect(() => checkPasteLength(readOutline('a\n'.repeat(5000)))).not.toThrow();
  expect(() => checkPasteLength(readOutline('a\n'.repeat(5001)))).toThrow('at most 5000 lines, and this has 5001');
});
