import { amountSchema, parseOrRefuse } from '../field-schemas.ts';
import { Refusal } from '../refusal.ts';

export type DecimalMark = '.' | ',';

const SIGN = String.raw`(?:[A-Za-z]{0,3}[$£¤¥֏؋৳฿៛₠-⃀]|[A-Z]{3}|eur|usd|gbp|chf|[Kk]r\.?|Fr\.?|zł|Kč|Ft|lei|円|元)`;
const CURRENCY_SIGN = new RegExp(String.raw`^${SIGN}\s*|\s*${SIGN}$`);
// Thousands in threes, or in India's twos before the last three.
const WHOLE_PART = /^(?:\d*|[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3})$/;

export function toHundredths(amount: number): number {
  return Math.round(amount * 100);
}

export function fromHundredths(hundredths: number): number {
  return hundredths / 100;
}

/** Phone keypads type the digits and marks of their language. */
export function toPlainDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[’٬]/g, "'");
}

/** Reads an amount as people type it, or refuses with the reason. Only `1,234` and `1.234` depend on the region. */
export function parseAmount(typed: string, regionMark: DecimalMark, label = 'Amount'): number {
  const text = toPlainDigits(typed).trim().replace(CURRENCY_SIGN, '');
  if (text === '') throw new Refusal(400, `Enter the ${label.toLowerCase()}`);
  if (/^[-−]/.test(text)) throw new Refusal(400, `${label} must be more than 0`);

  const [, head = text, mark, tail = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const groupsThousands = tail.length === 3 && mark !== undefined && (mark !== regionMark || head.includes(mark));
  const [whole, decimals] = groupsThousands && WHOLE_PART.test(text) ? [text, ''] : [head, tail];
  const isClear = /\d/.test(text) && WHOLE_PART.test(whole) && !(whole === head && mark && head.includes(mark));

  if (!isClear) throw new Refusal(400, `${label} is unclear. Type it like 1234${regionMark}50`);
  if (decimals.length > 2) throw new Refusal(400, `${label} can have at most two decimals`);
  return parseOrRefuse(amountSchema(label), Number(`0${whole.replace(/\D/g, '')}.${decimals}`));
}
