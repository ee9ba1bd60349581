import {
  commandsOf,
  ENTITY_RULES,
  idSchema,
  idsSchema,
  writeEnvelope,
  type Command,
  type Viewer,
  type WritableEntity,
  type Write,
  type WriteAnswer,
} from '@couples/domain';
import { Body, Controller, HttpCode, Param, Post, type Type } from '@nestjs/common';
import { z } from 'zod';
import { IdempotencyKey, Member } from '../../auth/caller.ts';
import { InHousehold, SyncedWrite } from '../../http/route-docs.ts';
import { WritePath } from './write-path.ts';

type CommandBody = Pick<Write, keyof typeof writeEnvelope> & { ids?: string[]; args?: object };

/** A route for each of an entity's commands: with the id in the path, or with many in the body. */
export function commandControllers(entity: WritableEntity): Type[] {
  return Object.entries(commandsOf(entity)).map(([name, command]) => commandController(entity, name, command));
}

function commandController(entity: WritableEntity, name: string, { summary, actsOn, args }: Command): Type {
  const { collection } = ENTITY_RULES[entity];
  const isOnOne = actsOn === 'one';
  const params = z.object(isOnOne ? { id: idSchema } : {});
  const schema = z.strictObject({ ...(!isOnOne && { ids: idsSchema }), ...(args && { args }), ...writeEnvelope });

  @InHousehold(collection)
  @Controller(`households/:h/${collection}`)
  class CommandController {
    constructor(private readonly path: WritePath) {}

    @Post(isOnOne ? `:id/${name}` : name)
    @HttpCode(200)
    @SyncedWrite(summary)
    run(
      @Member() viewer: Viewer,
      @IdempotencyKey() key: string | undefined,
      @Param({ schema: params }) { id }: { id: string },
      @Body({ schema }) { ids = [id], ...body }: CommandBody,
    ): Promise<WriteAnswer> {
      return this.path.submit(viewer, key, { op: 'command', entity, name, ids, ...body });
    }
  }

  // Swagger names operations after their class.
  return Object.defineProperty(CommandController, 'name', { value: `${entity}-${name}` });
}
