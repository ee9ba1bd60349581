import { z } from 'zod';
import { idSchema, instantSchema, phoneNameSchema } from '../field-schemas.ts';
import { LIMITS } from '../limits.ts';
import type { Edits, WritableEntity } from '../records.ts';

export type Patch<E extends WritableEntity = WritableEntity> = Edits<E> & { deleted?: boolean };

/** What someone did, before it has a time. */
export type Gesture<E extends WritableEntity = WritableEntity> =
  | { op: 'create'; entity: E; id: string; fields: Edits<E> }
  | { op: 'patch'; entity: E; id: string; fields: Patch<E> }
  /** A phone's copy of a record whose changes the server has lost. */
  | { op: 'putBack'; entity: E; id: string; fields: Patch<E> }
  | { op: 'patchMany'; entity: E; ids: string[]; fields: Patch<E> }
  | { op: 'command'; entity: E; ids: string[]; name: string; args?: object }
  /** Undoes the same user's write that had the key `of`, and named these ids. */
  | { op: 'takeBack'; entity: E; ids: string[]; of: string };

/** What the author of a write had seen. */
export interface Base {
  /** Writes that carry the same name here count as seen, whether or not they had been answered. */
  phone: string;
  /** Every change up to this place in the feed. */
  cursor: number;
  /** The `updatedAt` of records seen beyond the cursor, as an answer brings them. */
  ahead?: Record<string, number>;
  /** By id and field: how far it had been seen when a queued write of this phone's began to show in its place. */
  masked?: Record<string, Record<string, number>>;
}

export type Write = Gesture & {
  editedAt: number;
  base?: Base;
  /** The writer believed the record private, so the write must not land on a shared one. */
  private?: boolean;
};

export function idsNamedBy(gesture: Gesture): string[] {
  return 'ids' in gesture ? gesture.ids : [gesture.id];
}

/** The fields that a gesture sets outright. */
export function fieldsSetBy(gesture: Gesture): Record<string, unknown> {
  return 'fields' in gesture ? gesture.fields : {};
}

const TOO_MANY_IDS = `One write can name at most ${LIMITS.idsPerWrite} records`;
const positionSchema = z.int().min(0);

function byId<Value>(value: z.ZodType<Value>): z.ZodType<Record<string, Value>> {
  return z.record(idSchema, value).refine((all) => Object.keys(all).length <= LIMITS.idsPerWrite, TOO_MANY_IDS);
}

const baseSchema = z.strictObject({
  phone: phoneNameSchema,
  cursor: positionSchema,
  ahead: byId(positionSchema).optional(),
  masked: byId(z.record(z.string(), positionSchema)).optional(),
});

export const writeEnvelope = { editedAt: instantSchema, base: baseSchema.optional(), private: z.boolean().optional() };

export const idsSchema = z.array(idSchema).refine((ids) => ids.length <= LIMITS.idsPerWrite, TOO_MANY_IDS);

export const writeKeySchema = z
  .string()
  .refine((key) => /^[^\0]{1,200}$/.test(key), 'Idempotency-Key must have 1 to 200 characters');
