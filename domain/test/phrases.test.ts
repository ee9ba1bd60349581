import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { dueParts, localMoment, readLine, taskFields, type LineContext } from '../src/index.ts';

const NAMES = ['Ana Lee', 'Sam', 'Samantha Roy', 'Zoë', 'Mary Jane Hill', 'Mary Ann', 'Søren', 'Jean-Luc', '美咲'];

beforeEach(() => void vi.stubEnv('TZ', 'Europe/Berlin'));
afterEach(() => void vi.unstubAllEnvs());

/** Ana types it on Thursday 7 January 2027. */
function read(line: string, { at = '10:00', ...context }: Partial<LineContext> & { at?: string } = {}) {
  const { fields, phrases } = readLine(line, {
    now: localMoment('2027-01-07', at).getTime(),
    members: NAMES.map((name) => ({ id: name, displayName: name })),
    userId: 'Ana Lee',
    weekStart: 1,
    isSubtask: false,
    isPrivate: false,
    keptAsText: [],
    ...context,
  });
  const parts = dueParts({ dueAt: null, allDay: false, ...fields });
  return { ...fields, fields, phrases, due: parts && [parts.date, parts.time].filter(Boolean).join(' ') };
}

const cases = (table: Record<string, string>) =>
  Object.entries(table).flatMap(([result, phrases]) => phrases.split('|').map((phrase) => [phrase, result]));

it.each(
  cases({
    '2027-01-07': 'today|TODAY!|this thursday|7 jan|on the 7th',
    '2027-01-08': 'tomorrow|Tomorrow.|tmrw|tommorow|by tomorrow|friday|Fri|on Friday|due Friday|this fri|in a day',
    '2027-01-09': 'Saturday|on sat|this weekend|the day after tomorrow|in 2 days|in two days',
    '2027-01-11': 'next week|Mon|next monday',
    '2027-01-14': 'thursday|in a week',
    '2027-01-15': 'next Friday|friday next week|15 jan|15Jan|Jan 15th|on the 15th|Fri 15 Jan|2027-01-15',
    '2027-02-01': 'next month|on the 1st|the 1st of February|February 1, 2027',
    '2027-11-03': '3 Nov',
    '2028-02-29': '29 feb',
    '2027-01-07 12:00': 'noon|at 12|12pm',
    '2027-01-07 17:00': 'at 5|5pm|5 P.M.|17:00|@5|5 o’clock|by 5pm',
    '2027-01-07 20:00': 'tonight|tonight at 8|at 8 tonight|8 in the evening',
    '2027-01-07 21:00': 'at 9|today at 9',
    '2027-01-07 23:59': 'by midnight',
    '2027-01-08 00:00': '12am',
    '2027-01-08 06:00': 'tomorrow morning at 6|at 6 tomorrow morning|06:00',
    '2027-01-08 09:00':
      '9am|tomorrow 9 AM|at 9 tomorrow|tomorrow at 9|tomorrow morning|tomorrow,  9am|tomorrow @ 9|fri - 9am',
    '2027-01-08 09:30': 'tomorrow 9.30|9.30 tomorrow|9.30am|tomorrow at 9:30|friday 9h30',
    '2027-01-08 19:00': 'tomorrow at 19|Friday evening at 7|fri 7pm',
    '2027-01-09 10:00': 'sat 10am|10.00 Sat',
  }),
)('reads “%s” as %s', (phrase, due) => {
  expect(read(`Call the plumber ${phrase}`)).toMatchObject({ title: 'Call the plumber', due });
});

it.each([
  ['every Tuesday|every tues|on Tuesdays|weekly on tuesday|EACH  TUESDAY', 1, 'week', [2], '2027-01-12'],
  ['every Thursday', 1, 'week', [4], '2027-01-07'],
  ['every Thursday at 7|7am every thu', 1, 'week', [4], '2027-01-14 07:00'],
  ['every Tuesday evening', 1, 'week', [2], '2027-01-12 18:00'],
  ['every Tuesday from 1 Feb|starting next month every tue', 1, 'week', [2], '2027-02-02'],
  ['every mon, wed and fri|every Fri/Mon/Wed|every mon,wed & fri', 1, 'week', [1, 3, 5], '2027-01-08'],
  ['every weekday|on weekdays', 1, 'week', [1, 2, 3, 4, 5], '2027-01-07'],
  ['every other sat|every other weekend', 2, 'week', [6], '2027-01-09'],
  ['every 2 weeks on Sunday and Tuesday', 2, 'week', [2, 7], '2027-01-10'],
  ['every other week|fortnightly|every fortnight|every two weeks', 2, 'week', undefined, '2027-01-07'],
  ['daily|every day|Daily', 1, 'day', undefined, '2027-01-07'],
  ['every morning', 1, 'day', undefined, '2027-01-08 09:00'],
  ['every 30 days', 30, 'day', undefined, '2027-01-07'],
  ['monthly on the 31st|on the 31st every month', 1, 'month', undefined, '2027-01-31'],
  ['every year on 3 March', 1, 'year', undefined, '2027-03-03'],
])('reads the repeat in %s', (phrases, every, unit, weekdays, due) => {
  for (const phrase of phrases.split('|')) {
    const line = read(`Bins ${phrase}`, { weekStart: 7 });
    const repeat = { every, unit, weekdays, weekStart: weekdays && 7, from: 'due', zone: 'Europe/Berlin' };
    expect([line.title, line.due, line.repeat], phrase).toEqual(['Bins', due, repeat]);
  }
});

it('takes a day, a time, a name and a repeat in any order', () => {
  const parts = ['tomorrow', 'at 9.30', '@mary jane', 'every 2 weeks'];
  const check = (order: string[]) =>
    void expect(read(`Water plants - ${order.join('  ')} `)).toMatchObject({
      title: 'Water plants',
      due: '2027-01-08 09:30',
      assigneeId: 'Mary Jane Hill',
      repeat: { every: 2, unit: 'week' },
    });
  fc.assert(fc.property(fc.shuffledSubarray(parts, { minLength: 4 }), check), { seed: 1, numRuns: 200 });
});

const ORDINARY = `Buy sun cream|Fix the sat nav|Pay rent 1/2|Wait a second|Buy rope 5 m|Do it now|Sit in the sun|Get some sun
Revise for SAT|Get wed|Call May|Visit April|Email Jan|Plan the march|Buy 2|Room 101|Pay Sam 12.50|Window cleaner 9.30
Update to iOS 17.10|Read John 3:16|Mix bleach 1:10|Bake at 180|Set thermostat at 19|Keep the fridge at 4|Timber 2 by 4
Book a table for Friday|Book a table for Friday 7pm|Move dentist to Monday|Notes from Tuesday|Photos from last Sunday
Deals on Black Friday|Plan Easter Sunday|Cancel Guardian Weekly|Buy the Sunday paper|Plan the weekend|Watch High Noon
Email sam@example.com|Follow @plumbers|Work @home|Dinner with @Sam|Meet @|Plan Mum's 60th|Clean the 3rd|Office on 5th
Tomorrow|Every Tuesday|tomorrow 9am|@Sam|Next week|Date night|Coffee morning|Weekly shop|Check every window|Try every other
Gym Monday Friday|Gym Monday and Friday|Shop is open 9am to 5pm|Pay invoice 3 Jan|Receipt 28 Dec|Taxes April 2027|Meet 31 Feb
File letter 5 March 2020|Call 0800 123 456|Call 25:00|Call 13am|Bins every 0 days|Bins every second Tuesday|Is it Friday?
Buy 9 V battery|Fuse 13 amp|Tomorrow's lunch|Pack for the weekend|Print "Friday"|Run 1h30|Fix constructor|Swim 15/1|買い物
Dentist 15/1 9am|Friday dentist at 5|Tomorrow call Mum 6pm|Invoice 3 Jan 9am|Open 9am - 5pm|Parking Mon - Fri`;

it.each(ORDINARY.split(/[|\n]/))('leaves “%s” as typed', (title) => {
  const { fields, phrases } = read(title);
  expect([fields, phrases]).toEqual([{ title }, []]);
});

it.each([
  ['Pay Sam 12.50 tomorrow', 'Pay Sam 12.50'],
  ['Buy sun cream tomorrow', 'Buy sun cream'],
  ['Get some sun tomorrow', 'Get some sun'],
  ['Buy vitamin A tomorrow', 'Buy vitamin A'],
  ['Put the heating on tomorrow', 'Put the heating on'],
  ['Dinner with @Sam tomorrow', 'Dinner with @Sam'],
  ['Book a table for Saturday tomorrow', 'Book a table for Saturday'],
  ['Plan Easter Sunday tomorrow', 'Plan Easter Sunday'],
  ['Call Jan, tomorrow', 'Call Jan'],
])('takes only the day from “%s”', (line, title) => {
  expect(read(line).fields).toEqual({ title, dueAt: Date.parse('2027-01-08'), allDay: true });
});

describe('names', () => {
  it.each(
    cases({
      Sam: '@Sam|@SAM|@ sam|@sam.',
      'Samantha Roy': '@sama|@Samantha|@samantha roy|@SamanthaRoy|@roy',
      'Ana Lee': '@me|@a',
      Zoë: '@zoe|@Zoë|@Zoe\u0308',
      'Mary Ann': '@Mary Ann|@mary a',
      Søren: '@soren',
      'Jean-Luc': '@jean luc|@Jean-Luc|@jean',
      美咲: '@美咲',
    }),
  )('%s is %s', (phrase, assigneeId) => {
    expect(read(`Bins ${phrase}`).fields).toEqual({ title: 'Bins', assigneeId });
  });

  it.each(['@Sa', '@Mary'])('does not guess whom %s means', (name) => {
    const { title, assigneeId, due, phrases } = read(`Bins tomorrow ${name}`);
    expect([title, assigneeId, due]).toEqual([`Bins ${name}`, undefined, '2027-01-08']);
    expect(phrases[1].obstacle).toBe('severalMembers');
  });

  it('gives a private task to its owner only', () => {
    expect(read('Gift @Sam', { isPrivate: true }).fields).toEqual({ title: 'Gift @Sam' });
    expect(read('Gift @me', { isPrivate: true }).fields).toEqual({ title: 'Gift', assigneeId: 'Ana Lee' });
  });
});

it('leaves a repeat in the title of a subtask, and takes no date from it', () => {
  const { fields } = read('Bins every Tuesday @Sam', { isSubtask: true });
  expect(fields).toEqual({ title: 'Bins every Tuesday', assigneeId: 'Sam' });
});

it('keeps one phrase as it was typed, and still uses the others', () => {
  expect(read('Watch  TV Tomorrow 9pm @Sam', { keptAsText: ['tomorrow', '@sam'] })).toMatchObject({
    title: 'Watch  TV Tomorrow @Sam',
    due: '2027-01-07 21:00',
  });
});

it('makes nothing overdue that could mean later', () => {
  const dues = ['tonight', 'at 9', 'at 5'].map((phrase) => read(`Bins ${phrase}`, { at: '22:00' }).due);
  expect(dues).toEqual(['2027-01-07', '2027-01-08 09:00', '2027-01-08 17:00']);
});

it('loses no word and makes a valid task, whatever is typed', () => {
  const vocabulary = `Bins for on at in the every other next this 2 9 31 999 1st 9.30 9am pm tomorrow sat Friday feb
    weeks years morning tonight daily and @Sam @sa @ from`.split(/\s+/);
  const check = (words: string[]) => {
    const line = words.join(' ');
    const { fields, phrases } = read(line);
    const used = phrases.filter(({ isUsed }) => isUsed).map(({ typed }) => typed);
    expect([fields.title, ...used].join(' ').split(' ').sort()).toEqual([...words].sort());
    expect(taskFields.partial().safeParse({ ...fields, assigneeId: null }).error).toBeUndefined();
  };
  const lines = fc.array(fc.constantFrom(...vocabulary), { minLength: 1, maxLength: 8 });
  fc.assert(fc.property(lines, check), { seed: 1, numRuns: 3000 });
});
