import {
  ENTITY_RULES,
  isBlank,
  parseAmount,
  parseOrRefuse,
  parsePoints,
  Refusal,
  UNNAMED_PLACE,
  type WritableEntity,
} from '@couples/domain';
import type { z } from 'zod';
import { amountText, REGION } from '../services/region';
import type { DraftValue } from '../services/stored-drafts';

interface TextFormat {
  show(value: unknown): string;
  parse(text: string): unknown;
}

/** The typed fields whose text is not simply their value. */
const FORMATS: Partial<Record<WritableEntity, Record<string, TextFormat>>> = {
  shoppingItem: {
    couponText: { show: (text: string | null) => text ?? '', parse: (text) => (isBlank(text) ? null : text) },
    couponSaving: {
      show: amountText,
      parse: (text) => (isBlank(text) ? null : parseAmount(text, REGION.decimalMark, 'Saving')),
    },
  },
  checkIn: {
    amount: { show: amountText, parse: (text) => parseAmount(text, REGION.decimalMark) },
    venueName: {
      show: (name: string) => (name === UNNAMED_PLACE ? '' : name),
      parse: (text) => (isBlank(text) ? UNNAMED_PLACE : text),
    },
  },
  wish: { points: { show: String, parse: parsePoints } },
};

/** A record's field as its input shows it. */
export function shownValue(record: { entity: WritableEntity }, field: string): DraftValue {
  const value: unknown = Reflect.get(record, field);
  const format = FORMATS[record.entity]?.[field];
  return format ? format.show(value) : (value as DraftValue);
}

/** What to save for what an input holds, by the record's own schema, or why it cannot be saved. */
export function readField(
  entity: WritableEntity,
  field: string,
  input: DraftValue,
): { value?: unknown; problem?: string } {
  const schema = ENTITY_RULES[entity].patchFields.shape[field] as z.ZodType | undefined;
  try {
    const value = parseField(entity, field, input);
    return { value: schema ? parseOrRefuse(schema, value) : value };
  } catch (error) {
    if (error instanceof Refusal) return { problem: error.message };
    throw error;
  }
}

/** As `readField`, but without the schema's limits. Throws a Refusal for a number that cannot be read. */
export function parseField(entity: WritableEntity, field: string, input: DraftValue): unknown {
  const format = FORMATS[entity]?.[field];
  return format && typeof input === 'string' ? format.parse(input) : input;
}
