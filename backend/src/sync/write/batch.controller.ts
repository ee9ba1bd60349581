import { LIMITS, orRefusal, parseWrite, writeKeySchema, type BatchAnswer, type Viewer } from '@couples/domain';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { Member } from '../../auth/caller.ts';
import { Database } from '../../database/database.ts';
import { InHousehold } from '../../http/route-docs.ts';
import { acknowledge } from './receipts.ts';
import { WritePath } from './write-path.ts';

function batchOf<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  const message = `A batch can have at most ${LIMITS.writesPerBatch} writes`;
  return z.array(item).refine((items) => items.length <= LIMITS.writesPerBatch, message);
}

const batchBody = z.strictObject({
  writes: batchOf(z.strictObject({ key: writeKeySchema, write: z.looseObject({}) })),
});
const keysBody = z.strictObject({ keys: batchOf(writeKeySchema) });

@InHousehold('sync')
@Controller('households/:h/writes')
export class BatchController {
  constructor(
    private readonly path: WritePath,
    private readonly database: Database,
  ) {}

  @Post()
  @HttpCode(200)
  @ApiOperation({ summary: 'Applies many writes in order, each once by its key and each with its own result' })
  submit(@Member() viewer: Viewer, @Body({ schema: batchBody }) body: z.infer<typeof batchBody>): Promise<BatchAnswer> {
    const writes = body.writes.map(({ key, write }) => orRefusal(() => ({ key, write: parseWrite(write) })));
    return this.path.submitAll(viewer, writes);
  }

  @Post('acknowledge')
  @HttpCode(204)
  @ApiOperation({ summary: 'Says that these keys will not be sent again, so that their receipts can be pruned' })
  acknowledge(
    @Member() { userId }: Viewer,
    @Body({ schema: keysBody }) { keys }: z.infer<typeof keysBody>,
  ): Promise<void> {
    return this.database.run((sql) => acknowledge(sql, userId, keys));
  }
}
