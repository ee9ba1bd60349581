import { z } from 'zod';
import { eventRules } from '../calendar/event-rules.ts';
import { idSchema, instantSchema } from '../field-schemas.ts';
import { LIMITS } from '../limits.ts';
import { listRules } from '../lists/list-rules.ts';
import { shoppingItemRules } from '../shopping/item-rules.ts';
import { checkInRules } from '../spending/check-in-rules.ts';
import { taskRules } from '../tasks/task-rules.ts';
import { wishRules, type WishStep } from '../wishes/wish-rules.ts';
import type { Edits, EntityRules } from './entity-rules.ts';

export type WritableEntity = 'list' | 'task' | 'shoppingItem' | 'checkIn' | 'wish' | 'event';

export const ENTITY_RULES: { [E in WritableEntity]: EntityRules<E> } = {
  list: listRules,
  task: taskRules,
  shoppingItem: shoppingItemRules,
  checkIn: checkInRules,
  wish: wishRules,
  event: eventRules,
};

export const WRITABLE_ENTITIES = Object.keys(ENTITY_RULES) as WritableEntity[];

export type Patch<E extends WritableEntity = WritableEntity> = Edits<E> & { deleted?: boolean };

/** What someone did, before it has a time. */
export type Gesture<E extends WritableEntity = WritableEntity> =
  | { op: 'create'; entity: E; id: string; fields: Edits<E> }
  | { op: 'patch'; entity: E; id: string; fields: Patch<E> }
  | { op: 'patchMany'; entity: E; ids: string[]; fields: Patch<E> }
  | { op: 'step'; entity: 'wish'; id: string; step: WishStep };

export type Write = Gesture & {
  editedAt: number;
  /** The writer believed the record private, so the write must not land on a shared one. */
  private?: boolean;
};

export function idsNamedBy(gesture: Gesture): string[] {
  return gesture.op === 'patchMany' ? gesture.ids : [gesture.id];
}

export function fieldsSchemas(entity: WritableEntity): { create: z.ZodType<Patch>; patch: z.ZodType<Patch> } {
  const { createFields, patchFields } = ENTITY_RULES[entity];
  return { create: createFields, patch: patchFields };
}

export const writeEnvelope = { editedAt: instantSchema, private: z.boolean().optional() };

export const idsSchema = z
  .array(idSchema)
  .refine((ids) => ids.length <= LIMITS.idsPerWrite, `One write can name at most ${LIMITS.idsPerWrite} records`);
