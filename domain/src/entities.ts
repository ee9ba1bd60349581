import { z } from 'zod';
import { eventRules } from './calendar/event-rules.ts';
import { instantSchema, keptTextsSchema } from './field-schemas.ts';
import { listRules } from './lists/list-rules.ts';
import type { EntityName, Fields, Stored, WritableEntity } from './records.ts';
import { shoppingItemRules } from './shopping/item-rules.ts';
import { checkInRules } from './spending/check-in-rules.ts';
import { taskRules } from './tasks/task-rules.ts';
import { wishRules } from './wishes/wish-rules.ts';
import type { EntityRules } from './write/entity-rules.ts';
import type { RecordSource } from './write/record-layer.ts';
import type { Patch } from './write/write.ts';

export const ENTITY_RULES: { [E in WritableEntity]: EntityRules<E> } = {
  list: listRules,
  task: taskRules,
  shoppingItem: shoppingItemRules,
  checkIn: checkInRules,
  wish: wishRules,
  event: eventRules,
};

export const WRITABLE_ENTITIES = Object.keys(ENTITY_RULES) as WritableEntity[];

interface Content {
  entity: EntityName;
  fields: object;
}

const NO_KEPT_TEXTS = { keptTexts: [] };

/** False for what only the server writes, and for an entity from a later release. */
export function isWritableEntity(entity: string): entity is WritableEntity {
  return Object.hasOwn(ENTITY_RULES, entity);
}

export function isWritable(record: Stored | undefined): record is Stored<WritableEntity> {
  return record !== undefined && isWritableEntity(record.entity);
}

export function rulesOf(entity: WritableEntity): EntityRules<WritableEntity> {
  return ENTITY_RULES[entity];
}

export function findRules(entity: string): EntityRules<WritableEntity> | undefined {
  return isWritableEntity(entity) ? rulesOf(entity) : undefined;
}

export function fieldsSchemas(entity: WritableEntity): Record<'create' | 'patch' | 'putBack', z.ZodType<Patch>> {
  const { createFields, patchFields, copiedFields } = ENTITY_RULES[entity];
  const putBack = z
    .object({ ...createFields.shape, ...copiedFields, createdAt: instantSchema, keptTexts: keptTextsSchema })
    .partial();
  return { create: createFields, patch: patchFields, putBack };
}

export function withDefaults(entity: EntityName, fields: object): Fields<EntityName> {
  const rules = findRules(entity);
  return (rules ? { ...rules.defaults, ...NO_KEPT_TEXTS, ...fields } : fields) as Fields<EntityName>;
}

/** Converts a record's amounts between the wire's decimals and storage's whole hundredths. */
export function convertAmount<T extends object>(entity: EntityName, fields: T, convert: (value: number) => number): T {
  let converted = fields;
  for (const [name, { kind }] of Object.entries(findRules(entity)?.typedFields ?? {})) {
    const value: unknown = Reflect.get(fields, name);
    if (kind === 'money' && typeof value === 'number') converted = { ...converted, [name]: convert(value) };
  }
  return converted;
}

export function nameOf({ entity, fields }: Content): string {
  return findRules(entity)?.nameOf(fields) ?? '';
}

export function holderOf({ entity, fields }: Content): string | undefined {
  return findRules(entity)?.holderOf?.(fields);
}

/** Where a record is filed: in what holds it, or else in the household's pile named after its entity. */
export function containerOf(record: Content): string {
  return holderOf(record) ?? record.entity;
}

/** A record, then what holds it, and so on outwards, as far as the source has them. */
export function withHolders(source: RecordSource, id: string | undefined): Stored[] {
  const chain: Stored[] = [];
  let record = id === undefined ? undefined : source.get(id);
  // Halfway through a catch-up, two records on a phone can each be inside the other.
  while (record && !chain.includes(record)) {
    chain.push(record);
    const holderId = holderOf(record);
    record = holderId === undefined ? undefined : source.get(holderId);
  }
  return chain;
}

export function contentsOf(source: RecordSource, record: Stored<WritableEntity>): Stored<WritableEntity>[] {
  return rulesOf(record.entity).holdsRecords?.(record) ? source.childrenOf(record.id).filter(isWritable) : [];
}

/** A record and everything inside it, at any depth. */
export function withContents(source: RecordSource, record: Stored<WritableEntity>): Stored<WritableEntity>[] {
  return [record, ...contentsOf(source, record).flatMap((child) => withContents(source, child))];
}

/** The one member that this record itself is kept to. What it is inside may keep it to someone as well. */
export function ownAudienceOf(record: Stored): string | null {
  return isWritable(record) ? (rulesOf(record.entity).audienceOf?.(record) ?? null) : null;
}

export function isPrivate(source: RecordSource, id: string): boolean {
  return withHolders(source, id).some((record) => ownAudienceOf(record) !== null);
}

export function isCurrentItself({ entity, fields }: Content): boolean {
  if (!isWritableEntity(entity)) return entity === 'household' || entity === 'member';
  return rulesOf(entity).isCurrent?.(fields as Fields<WritableEntity>) ?? false;
}

/** Whether all that is inside a record is current along with it, as the done steps of an open task are. */
export function isCurrentWithContents(record: Content): boolean {
  return holderOf(record) !== undefined && isCurrentItself(record);
}

/** Whether a phone needs a record for its first screens. */
export function isCurrent(source: RecordSource, record: Stored): boolean {
  const holder = source.get(holderOf(record) ?? '');
  return isCurrentItself(record) || (holder !== undefined && isCurrentWithContents(holder));
}
