import { z } from 'zod';
import { fieldsSchemas, WRITABLE_ENTITIES } from '../entities.ts';
import { idSchema, parseOrRefuse } from '../field-schemas.ts';
import type { WritableEntity } from '../records.ts';
import { commandsOf } from './commands.ts';
import { idsSchema, writeEnvelope, writeKeySchema, type Write } from './write.ts';

function writeSchemaOf(entity: WritableEntity): z.ZodType {
  const fields = fieldsSchemas(entity);
  const write = (op: Write['op'], shape: z.ZodRawShape): z.ZodObject =>
    z.strictObject({ op: z.literal(op), entity: z.literal(entity), ...writeEnvelope, ...shape });
  return z.discriminatedUnion('op', [
    write('create', { id: idSchema, fields: fields.create }),
    write('patch', { id: idSchema, fields: fields.patch }),
    write('putBack', { id: idSchema, fields: fields.putBack }),
    write('patchMany', { ids: idsSchema, fields: fields.patch }),
    write('takeBack', { ids: idsSchema, of: writeKeySchema }),
    write('command', {
      ids: idsSchema,
      name: z.enum(Object.keys(commandsOf(entity))),
      args: z.looseObject({}).optional(),
    }),
  ]);
}

const namedEntity = z.object({ entity: z.enum(WRITABLE_ENTITIES) });
const schemas = new Map<WritableEntity, z.ZodType>();

/** Checks a whole write, as the phone queues it and a batch carries it, or throws a Refusal. */
export function parseWrite(unchecked: unknown): Write {
  const { entity } = parseOrRefuse(namedEntity, unchecked);
  const schema = schemas.get(entity) ?? writeSchemaOf(entity);
  schemas.set(entity, schema);
  const write = parseOrRefuse(schema, unchecked) as Write;
  const args = write.op === 'command' ? commandsOf(entity)[write.name]?.args : undefined;
  return write.op === 'command' && args ? { ...write, args: parseOrRefuse(args, write.args) } : write;
}
