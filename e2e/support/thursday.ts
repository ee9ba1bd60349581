import { test as base } from './fixtures.ts';

export { expect } from './fixtures.ts';

const THURSDAY_MORNING = new Date('2027-01-07T10:00Z');

/** Ana's and Ben's phones start at 10:00 on Thursday 7 January 2027. */
export const test = base.extend({
  phoneOf: ({ newPhone }, use) =>
    use(async (account, options) => {
      const phone = await newPhone(account, options);
      await phone.page.clock.install({ time: THURSDAY_MORNING });
      return phone.open();
    }),
});

/** A due date in that January. */
export function dueOnThe(day: number, time?: string) {
  const date = `2027-01-${String(day).padStart(2, '0')}`;
  return { dueAt: Date.parse(`${date}T${time ?? '00:00'}Z`), allDay: time === undefined };
}
