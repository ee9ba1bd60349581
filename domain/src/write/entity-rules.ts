import type { z } from 'zod';
import type { EntityName, Fields, Stored } from '../records.ts';
import type { Draft, WriteContext } from './draft.ts';

export type Edits<E extends EntityName> = Partial<Fields<E>>;

/** All that the write path needs to know about an entity that people edit. */
export interface EntityRules<E extends EntityName> {
  /** Its name in messages. */
  label: string;
  /** Its name in routes. */
  collection: string;
  createFields: z.ZodObject;
  patchFields: z.ZodObject;
  /** The values of fields left out of a create, and of those that the server owns. */
  defaults(context: WriteContext): Edits<E>;
  /** Whether other records can be under this one, and so go and return with it. */
  holdsRecords?(record: Stored<E>): boolean;
  /** Refuses someone who may not edit, delete or restore this record. */
  permit?(draft: Draft, record: Stored<E>): void;
  /** Refuses edits, or names those to ignore. `winners` are the ones in `sent` that are newer than the record's. */
  review?(draft: Draft, record: Stored<E>, winners: Edits<E>, sent: Edits<E>): string[];
  /** Checks a record that has just changed and derives what follows. `before` is absent for a create or an Undo. */
  settle?(draft: Draft, record: Stored<E>, before: Stored<E> | undefined, written: Edits<E>): void;
  /** Derives what follows from a deletion. */
  afterDelete?(draft: Draft, record: Stored<E>): void;
}
