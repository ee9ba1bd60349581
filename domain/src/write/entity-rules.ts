import type { z } from 'zod';
import type { Derived, Edits, Fields, Stored, WritableEntity } from '../records.ts';
import type { Draft, WriteContext } from './draft.ts';
import type { RecordSource } from './record-layer.ts';
import type { Gesture, Patch } from './write.ts';

export interface TypedField {
  label: string;
  kind: 'line' | 'note' | 'money' | 'number';
}

/** A gesture with a meaning, whose condition is checked against the record as it stands. */
export interface Command<E extends WritableEntity = WritableEntity> {
  summary: string;
  /** `one` needs a live record. `many` also reaches deleted ones, and passes over those that are gone. */
  actsOn: 'one' | 'many';
  args?: z.ZodType<object>;
  /** Whether nothing is lost when its record turns out to be gone. */
  isSlight?(args: object | undefined): boolean;
  /** Refuses, changes the draft itself, or returns a patch for the write path to apply. */
  run(draft: Draft, record: Stored<E>, args: object | undefined): Patch<E> | undefined;
}

/** All that the write path and the phone's sync need to know about an entity that people edit. */
export interface EntityRules<E extends WritableEntity> {
  /** Its name in messages. */
  label: string;
  /** Its name in routes. */
  collection: string;
  createFields: z.ZodObject;
  patchFields: z.ZodObject;
  /** The fields that only the server sets, but takes from a phone's copy when it has lost its own. */
  copiedFields: z.ZodRawShape;
  commands?: Record<string, Command<E>>;

  /** For a field that a create leaves out, or that did not exist when a record was stored. */
  defaults: Edits<E>;
  /** The fields that say who made a record, and when. */
  origin(context: WriteContext): Edits<E>;
  nameOf(fields: Edits<E>): string | undefined;
  authorOf(fields: Fields<E>): string;
  /** What people type. When two edits of one cross, the one that loses is kept. */
  typedFields: Record<string, TypedField>;
  /** Fields that make sense only together, so that Undo restores all of a group or none. */
  linkedFields?: string[][];
  /** Whether setting this value is too little work to be missed: a tick or a reorder. */
  isSlight?(name: string, value: unknown): boolean;

  /** The fields that decide where a record is, and so who sees it. */
  placeFields?: string[];
  /** The id of the record that this one is inside. */
  holderOf?(fields: Edits<E>): string | undefined;
  /** Whether other records can be inside this one, and so go and return with it. */
  holdsRecords?(record: Stored<E>): boolean;
  /** The one member who sees this record and all inside it, if not everyone does. */
  audienceOf?(record: Stored<E>): string | null;

  /** Sees a gesture first, and returns those to run in its place, for when another record has taken over from its own. */
  redirect?(draft: Draft, gesture: Gesture<E>): Gesture<E>[];
  /** Refuses someone who may not edit, delete or restore this record. */
  permit?(draft: Draft, record: Stored<E>): void;
  /** Refuses edits, or names those to ignore. `winners` are the ones in `sent` that are newer than the record's. */
  review?(draft: Draft, record: Stored<E>, winners: Edits<E>, sent: Edits<E>): string[];
  /**
   * Checks a record that has just changed and derives what follows. `before` is absent for a create or a restore.
   * `written` is empty for a restore or an Undo, which only put old values back.
   */
  settle?(draft: Draft, record: Stored<E>, before: Stored<E> | undefined, written: Edits<E>): void;
  /** Derives what follows from a deletion. */
  afterDelete?(draft: Draft, record: Stored<E>): void;
  /** Names the fields of a copy that cannot be put back. */
  unfitInCopy?(draft: Draft, copy: Edits<E>): string[];
  /** Puts back what no patch can. `before` is absent if the server had lost the whole record. */
  afterPutBack?(draft: Draft, record: Stored<E>, before: Stored<E> | undefined, copy: Edits<E>): void;

  /** Whether a phone needs this record for its first screens. The rest is history, which follows. */
  isCurrent?(fields: Fields<E>): boolean;
  /** What a phone works out for a record from the ones around it. */
  present?(source: RecordSource, record: Stored<E>): Edits<E> & Derived<E>;
  /** The groups that a phone files a record in, besides its container. A buried record may be in fewer. */
  groupsOf?(fields: Fields<E>, isBuried?: boolean): string[];
  /** In a stack all but the highest are buried: a phone leaves them out of their container, so many cost as one. */
  stackOf?(fields: Fields<E>): { name: string; rank: number } | undefined;
}
