import { monthNamed, weekdayNamed } from './words.ts';

// What tells an ordinary title from one that ends with a phrase.

function wordSet(...lines: string[]): ReadonlySet<string> {
  return new Set(lines.join(' ').split(' '));
}

/** A title cannot end with one of these, so what follows is part of it: "Book a table for Friday". */
const UNFINISHED = wordSet(
  'a an the my our your his their this next last every each other first second third fourth',
  'about after and at before between except for from not of or re since than till to until with & /',
);

const NAMES = new Set([
  'cyber monday',
  'easter monday',
  'shrove tuesday',
  'pancake tuesday',
  'taco tuesday',
  'ash wednesday',
  'black friday',
  'good friday',
  'easter sunday',
  'palm sunday',
  'mothering sunday',
  'high noon',
  'usa today',
]);

const PAYING = wordSet('pay paid repay owe owes send transfer give lend refund tip charge cost costs price');
const SETTING = /\b(?:set|keep|leave) (?:the )?(?:thermostat|heating|boiler|fridge|freezer|oven|volume)\s*$/i;

/** Short for a weekday, but more often a word of its own. */
export function isEverydayWord(word: string): boolean {
  return word === 'sat' || word === 'sun' || word === 'wed';
}

/** Whether a number after this title is likely money or a setting: "Pay Sam 12.50", "Keep the fridge at 4". */
export function mentionsAmount(title: string, number: string): boolean {
  if (!/^\d/.test(number)) return SETTING.test(title);
  const words = title.toLowerCase().split(/\s+/);
  return words.some((word) => PAYING.has(word));
}

/** Then a time alone, as in "Dentist 15/1 9am", would be given the wrong day. */
export function mentionsDay(title: string): boolean {
  const words = title.toLowerCase().split(/[\s,:]+/);
  const hasNumber = /\d/.test(title);
  return words.some(
    (word) =>
      /^(?:tomorrow|\d\d?\/\d\d?(?:\/\d+)?)$/.test(word) ||
      (weekdayNamed(word) !== undefined && !isEverydayWord(word)) ||
      (monthNamed(word) !== undefined && hasNumber),
  );
}

/** Whether a title needs the words after it to be whole. Both are as typed. */
export function leadsOnTo(title: string, following: string): boolean {
  const words = title.trim().split(/\s+/);
  const last = words.at(-1) ?? '';
  // "Vitamin A" and "plan A" end with no article.
  if (last !== 'A' && UNFINISHED.has(last.toLowerCase())) return true;
  const pair = `${last} ${following}`.toLowerCase();
  if (NAMES.has(pair)) return true;
  // A paper's name, as in "Cancel Guardian Weekly".
  return words.length > 1 && /^[A-Z]/.test(last) && /^[A-Z][a-z]+ly$/.test(following);
}
