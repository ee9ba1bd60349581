import { expect, it } from 'vitest';
import { readChange } from '../../src/utils/pasted-text';

it.each([
  ['after', 'Call mumTent\nStove'],
  ['before', 'Tent\nStoveCall mum'],
  ['inside', 'Call Tent\nStovemum'],
])('keeps a list apart from the text that it was pasted %s', (_where, after) => {
  expect(readChange('Call mum', after)).toEqual({ text: 'Call mum', list: 'Tent\nStove' });
});

it('goes by the selection where the text alone could be read two ways, in either order of events', () => {
  const [atStart, afterPaste] = [0, 13].map((at) => ({ start: at, end: at }));
  for (const selections of [[atStart], [afterPaste, atStart]]) {
    expect(readChange('Buy', 'Buy milk\nEggsBuy', selections)).toEqual({ text: 'Buy', list: 'Buy milk\nEggs' });
  }
  expect(readChange('Buy', 'Buy milk\nEggs', [{ start: 0, end: 3 }])).toEqual({ text: '', list: 'Buy milk\nEggs' });
});

it('takes the bullet off one line, and adds it at once only if it is ticked or would join typing', () => {
  expect(readChange('', '  - [ ] Tent\r\n')).toEqual({ text: 'Tent' });
  expect(readChange('', '• Tent')).toEqual({ text: 'Tent' });
  expect(readChange('', '[x] Tent')).toEqual({ text: '', list: '[x] Tent' });
  expect(readChange('Call mum', 'Call mum- Tent')).toEqual({ text: 'Call mum', list: '- Tent' });
});

it.each([
  ['', '-'],
  ['3.', '3. '],
  ['3. ', '3. M'],
  ['3. Maii', '3. Mai'],
  ['3. teh', '3. the '],
  ['Call ', 'Call 020 7946 0123'],
  ['Call mum', 'Call mum - urgent'],
  ['Too long\nTent', 'Too lon\nTent'],
])('leaves the edit from %j to %j alone', (before, after) => {
  expect(readChange(before, after)).toEqual({ text: after });
});
