import { parseOrRefuse } from '../field-schemas.ts';
import { toPlainDigits } from '../money/amounts.ts';
import { wishFields } from './wish-rules.ts';

/** Reads points as people type them. `Number` alone would also take "0x10" and "1e1". */
export function parsePoints(typed: string): number {
  const text = toPlainDigits(typed).trim();
  // Anything else counts as 0, so that it gets the same message as a number out of range.
  return parseOrRefuse(wishFields.shape.points, /^\d{1,9}$/.test(text) ? Number(text) : 0);
}
