import {
  ENTITY_RULES,
  fieldsSchemas,
  idSchema,
  idsSchema,
  instantSchema,
  writeEnvelope,
  writeKeySchema,
  type Viewer,
  type WritableEntity,
  type WriteAnswer,
} from '@couples/domain';
import { Body, Controller, Delete, HttpCode, Param, Patch, Post, Query, type Type } from '@nestjs/common';
import { z } from 'zod';
import { IdempotencyKey, Member } from '../../auth/caller.ts';
import { InHousehold, SyncedWrite } from '../../http/route-docs.ts';
import { WritePath } from './write-path.ts';

export const idParams = z.object({ id: idSchema });

const deleteQuery = z.object({
  editedAt: z.string().regex(/^\d+$/, 'must be milliseconds since 1970').transform(Number).pipe(instantSchema),
});

/** The routes that every synced entity has. */
export function collectionController(entity: WritableEntity): Type {
  const { collection, label } = ENTITY_RULES[entity];
  const fields = fieldsSchemas(entity);
  const createBody = z.strictObject({ id: idSchema, fields: fields.create, ...writeEnvelope });
  const patchBody = z.strictObject({ fields: fields.patch, ...writeEnvelope });
  const patchManyBody = patchBody.extend({ ids: idsSchema });
  const takeBackBody = z.strictObject({ of: writeKeySchema, ids: idsSchema.default([]), ...writeEnvelope });

  @InHousehold(collection)
  @Controller(`households/:h/${collection}`)
  class CollectionController {
    constructor(private readonly path: WritePath) {}

    @Post()
    @SyncedWrite(`Creates one ${label}`)
    create(
      @Member() viewer: Viewer,
      @IdempotencyKey() key: string | undefined,
      @Body({ schema: createBody }) body: z.infer<typeof createBody>,
    ): Promise<WriteAnswer> {
      return this.path.submit(viewer, key, { op: 'create', entity, ...body });
    }

    @Patch(':id')
    @SyncedWrite(`Edits one ${label}; {deleted: false} restores it`)
    patch(
      @Member() viewer: Viewer,
      @IdempotencyKey() key: string | undefined,
      @Param({ schema: idParams }) { id }: z.infer<typeof idParams>,
      @Body({ schema: patchBody }) body: z.infer<typeof patchBody>,
    ): Promise<WriteAnswer> {
      return this.path.submit(viewer, key, { op: 'patch', entity, id, ...body });
    }

    @Patch()
    @SyncedWrite('Makes one edit to many records, skipping unknown ones')
    patchMany(
      @Member() viewer: Viewer,
      @IdempotencyKey() key: string | undefined,
      @Body({ schema: patchManyBody }) body: z.infer<typeof patchManyBody>,
    ): Promise<WriteAnswer> {
      return this.path.submit(viewer, key, { op: 'patchMany', entity, ...body });
    }

    @Delete(':id')
    @SyncedWrite(`Deletes one ${label}, with whatever is under it`)
    delete(
      @Member() viewer: Viewer,
      @IdempotencyKey() key: string | undefined,
      @Param({ schema: idParams }) { id }: z.infer<typeof idParams>,
      @Query({ schema: deleteQuery }) { editedAt }: z.infer<typeof deleteQuery>,
    ): Promise<WriteAnswer> {
      return this.path.submit(viewer, key, { op: 'patch', entity, id, fields: { deleted: true }, editedAt });
    }

    @Post('take-back')
    @HttpCode(200)
    @SyncedWrite('Undoes the caller’s earlier write, named by its Idempotency-Key')
    takeBack(
      @Member() viewer: Viewer,
      @IdempotencyKey() key: string | undefined,
      @Body({ schema: takeBackBody }) body: z.infer<typeof takeBackBody>,
    ): Promise<WriteAnswer> {
      return this.path.submit(viewer, key, { op: 'takeBack', entity, ...body });
    }
  }

  // Swagger names operations after their class.
  return Object.defineProperty(CollectionController, 'name', { value: entity });
}
