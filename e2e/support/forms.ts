import type { Phone } from './phone.ts';

const cell = (phone: Phone, group: string, name: string | RegExp) =>
  phone.dialog.getByRole('radiogroup', { name: group, exact: true }).getByRole('radio', { name, exact: true });

/** Opens a row's chooser, and goes by year and month to the day. */
export async function pickDate(phone: Phone, row: string, date: string) {
  const [year, , day] = date.split('-').map(Number);
  const month = new Date(date).toLocaleDateString('en-GB', { month: 'long', year: 'numeric', timeZone: 'UTC' });
  await phone.tap(new RegExp(`^${row} `));
  await phone.choose(/choose a month$/);
  await phone.choose(/choose a year$/);
  const firstYear = Number(await cell(phone, 'Year', /./).first().textContent());
  const pages = Math.floor((year - firstYear) / 20);
  for (let turn = 0; turn < Math.abs(pages); turn++) await phone.choose(`${pages < 0 ? 'Previous' : 'Next'} 20 years`);
  await cell(phone, 'Year', String(year)).click();
  await cell(phone, 'Month', month).click();
  await cell(phone, 'Day', new RegExp(` ${day} ${month}$`)).click();
}

/** For a 24-hour clock, and a multiple of five minutes. */
export async function pickTime(phone: Phone, row: string, time: string) {
  await phone.tap(new RegExp(`^${row} `));
  await cell(phone, 'Hour', time.slice(0, 2)).click();
  await cell(phone, 'Minutes', `${Number(time.slice(3))} minutes`).click();
  await phone.choose('Set time');
}

/** Restarts the app without letting it know that it is going. */
export async function kill({ page }: Phone) {
  await page.evaluate(() => {
    for (const type of ['visibilitychange', 'focusout', 'blur']) {
      addEventListener(type, (event) => event.stopImmediatePropagation(), true);
    }
  });
  await page.reload();
}

export function leaveApp({ page }: Phone) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}
