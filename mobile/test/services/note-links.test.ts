import { expect, it } from 'vitest';
import { linksIn } from '../../src/utils/note-links';

const urlsIn = (note: string) => linksIn(note).map(({ url }) => url);

it.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(Http://example.com/Vans)', 'http://example.com/Vans'],
  ['www.example.co.uk/vans, twice: www.example.co.uk/vans', 'https://www.example.co.uk/vans'],
  ['https://example.com/order/02079460123', 'https://example.com/order/02079460123'],
  ['Ask jo@example.com', 'mailto:jo@example.com'],
  ['Agent: 020 7946 0123.', 'tel:02079460123'],
  ['Jo (020 7946 0123) 3 times', 'tel:02079460123'],
  ['+44 (0)20 7946 0123', 'tel:+442079460123'],
  ['(415) 555-0132', 'tel:4155550132'],
  ['415.555.0132', 'tel:4155550132'],
  ['06.12.34.56.78', 'tel:0612345678'],
  ['030/123456', 'tel:030123456'],
  ['tel:111', 'tel:111'],
])('finds the link in %j', (note, url) => {
  expect(urlsIn(note)).toEqual([url]);
});

it.each([
  'javascript:alert(1)',
  'file:///notes.txt',
  'ftp://example.com/plan',
  'data:text/html,hello',
  'intent://example.com/#Intent;end',
  '2027-01-15 10:30',
  '15.01.2027 and 15/01/2027',
  '2026-2027, open 0900-1700 or 9.00-17.30',
  '£1250000 or 12345.67 or 1 000 000',
  'Order #12345678, ref AB12345678',
  'Gate code 4821',
])('finds none in %j', (note) => {
  expect(urlsIn(note)).toEqual([]);
});

it('keeps the order of the note', () => {
  expect(linksIn('020 7946 0123\nexample.com\n07700 900123').map(({ text }) => text)).toEqual([
    '020 7946 0123',
    'example.com',
    '07700 900123',
  ]);
});
