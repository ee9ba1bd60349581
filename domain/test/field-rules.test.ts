import { expect, it } from 'vitest';
import {
  daysAhead,
  displayNameSchema,
  dueOn,
  eventFields,
  minutesAfter,
  monthsAfter,
  parseOrRefuse,
  parsePoints,
  shoppingItemFields,
  taskFields,
} from '../src/index.ts';

const { title, note, dueAt } = taskFields.shape;

it.each(['\u200b', ' \u200d\ufeff\n', '\u2060\u200e', '\u3164', '\u00ad'])('takes %j for blank', (text) => {
  expect(() => parseOrRefuse(title, text)).toThrow('Title cannot be blank');
  expect(() => parseOrRefuse(displayNameSchema, text)).toThrow('Name cannot be blank');
  expect(parseOrRefuse(shoppingItemFields.shape.quantity, text)).toBe('');
});

it.each(['👩‍👩‍👧', '❤️', 'می\u200cخواهم'])('keeps the joiners that %s needs', (text) => {
  expect(parseOrRefuse(title, text)).toBe(text);
});

it('puts a title on one line, and leaves a note alone', () => {
  expect(parseOrRefuse(title, '\nPaint\r\n\r\nthe\u2028hall\n')).toBe('Paint the hall');
  expect(parseOrRefuse(note, 'Paint\nthe hall\n')).toBe('Paint\nthe hall\n');
});

it('refuses a date or time out of range in plain words, and lets an event be in 1969', () => {
  const { date, startTime } = eventFields.shape;
  expect(() => parseOrRefuse(dueAt, dueOn('1969-07-20', null).dueAt)).toThrow(/^The date must be between 1970/);
  expect(() => parseOrRefuse(date, '2027-02-29')).toThrow(/^The date must be a real day/);
  for (const time of ['24:00', '09:30:00']) expect(() => parseOrRefuse(startTime, time)).toThrow(/^The time must be/);
  expect(parseOrRefuse(date, '1969-07-20')).toBe('1969-07-20');
});

it.each(['0x10', '1e1', '0b11', '1.5', '-3', '', '0', '101', '9'.repeat(400)])('refuses %j as points', (text) => {
  expect(() => parsePoints(text)).toThrow('Points must be a whole number from 1 to 100');
});

it('reads points as keypads type them', () => {
  expect([' 16 ', '٢٠', '１００'].map(parsePoints)).toEqual([16, 20, 100]);
});

it.each([
  ['2027-03-08', '2027-03-09', '2027-03-13', '2027-03-15'],
  ['2027-03-13', '2027-03-14', '2027-03-13', '2027-03-15'],
  ['2027-03-14', '2027-03-15', '2027-03-14', '2027-03-15'],
  ['2027-12-31', '2028-01-01', '2028-01-01', '2028-01-03'],
])('finds the days ahead of %s', (today, tomorrow, weekend, nextWeek) => {
  expect(daysAhead(today)).toEqual({ tomorrow, weekend, nextWeek });
});

it('stops at the end of a shorter month, and wraps the clock at midnight', () => {
  expect([monthsAfter('2027-01-31', 1), monthsAfter('2028-02-29', -12)]).toEqual(['2027-02-28', '2027-02-28']);
  expect([minutesAfter('23:30', 60), minutesAfter('00:00', -1)]).toEqual(['00:30', '23:59']);
});
