import { z } from 'zod';
import { LIMITS, TEXT_LIMITS } from './limits.ts';
import { MAX_ORDER } from './lists/ordering.ts';
import { Refusal } from './refusal.ts';

export const LAST_INSTANT = Date.UTC(9999, 11, 31);
const CLOCK_TIME = z.regexes.time({ precision: -1 });

const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/g;
/** White space, and the joiners, direction marks, fillers and selectors that draw nothing by themselves. */
const NOTHING_VISIBLE =
  // eslint-disable-next-line no-misleading-character-class -- each is meant alone
  /^[\s\u0085\u00ad\u034f\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0]*$/;

export function isBlank(text: string): boolean {
  return NOTHING_VISIBLE.test(text);
}

export function asOneLine(text: string): string {
  return text.replace(LINE_BREAKS, ' ');
}

function characterCount(text: string): number {
  return [...text].length;
}

function limited(schema: z.ZodString, label: string, max: number): z.ZodString {
  return schema
    .refine((text) => characterCount(text) <= max, `${label} can be at most ${max} characters`)
    .refine((text) => !text.includes('\0'), `${label} cannot contain a NUL character`)
    .meta({ maxLength: max });
}

/** One line. A line break becomes a space, and text that shows nothing becomes empty. */
export function optionalText(label: string, max: number): z.ZodString {
  const line = z.string().overwrite((text) => (isBlank(text) ? '' : asOneLine(text).trim()));
  return limited(line, label, max);
}

export function requiredText(label: string, max: number): z.ZodString {
  return optionalText(label, max).refine((text) => text !== '', `${label} cannot be blank`);
}

export function amountSchema(label: string): z.ZodNumber {
  return z
    .number()
    .refine((amount) => amount > 0, `${label} must be more than 0`)
    .refine((amount) => amount <= LIMITS.amount, `${label} can be at most 100,000`)
    .refine((amount) => Number(amount.toFixed(2)) === amount, `${label} can have at most two decimals`);
}

/** Notes keep their outer white space: they save while someone is still typing. */
export const noteSchema = limited(z.string(), 'Note', TEXT_LIMITS.note);
export const idSchema = z.uuid().toLowerCase();
export const instantSchema = z
  .int()
  .refine((instant) => instant >= 0 && instant <= LAST_INSTANT, 'The date must be between 1970 and 9999')
  .meta({ minimum: 0, maximum: LAST_INSTANT });
export const dateSchema = z
  .string()
  .refine((date) => z.regexes.date.test(date), 'The date must be a real day, written like 2027-06-10')
  .meta({ format: 'date' });
export const timeSchema = z
  .string()
  .refine((time) => CLOCK_TIME.test(time), 'The time must be between 00:00 and 23:59, written like 09:30')
  .meta({ pattern: CLOCK_TIME.source });
export const reminderSchema = z.enum(['none', 'atTime', 'hour', 'day']);
export const orderSchema = z.number().min(-MAX_ORDER).max(MAX_ORDER);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const phoneNameSchema = z.string().regex(/^[\w-]{1,40}$/);

export const keptTextsSchema = z
  .array(
    z.object({
      field: z.string(),
      value: z.union([z.string(), z.number()]),
      by: idSchema,
      phone: phoneNameSchema.optional(),
      typedAt: instantSchema,
      keptAt: instantSchema,
    }),
  )
  .max(LIMITS.keptTextsPerRecord);

/** Any of the fields, or `deleted`: true deletes, and false is Undo. */
export function patchOf(fields: z.ZodObject): z.ZodObject {
  return fields.extend({ deleted: z.boolean() }).partial();
}

export function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom') return issue.message;
  if (issue.code === 'unrecognized_keys') return `"${issue.keys[0]?.slice(0, 60)}" is not a field that you can set`;
  return `${String(issue.path.at(-1) ?? 'Request')}: ${issue.message}`;
}

export function parseOrRefuse<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new Refusal(400, result.error.issues.slice(0, 1).map(describeIssue).join());
}
