import { changesFor, WISH_STEPS, writeEnvelope, type Change, type Viewer, type WriteAnswer } from '@couples/domain';
import { Body, Controller, Get, HttpCode, Param, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { IdempotencyKey, Member } from '../auth/caller.ts';
import { Database } from '../database/database.ts';
import { InHousehold, SyncedWrite } from '../http/route-docs.ts';
import { readRecords } from '../sync/record-table.ts';
import { idParams } from '../sync/write/collection.controller.ts';
import { WritePath } from '../sync/write/write-path.ts';

const stepParams = idParams.extend({ step: z.enum(WISH_STEPS) });
const stepBody = z.strictObject({ editedAt: writeEnvelope.editedAt });

@InHousehold('wishes')
@Controller('households/:h')
export class WishesController {
  constructor(
    private readonly path: WritePath,
    private readonly database: Database,
  ) {}

  @Post('wishes/:id/:step')
  @HttpCode(200)
  @SyncedWrite('Moves a wish along: claim, fulfil, confirm or reopen')
  step(
    @Member() viewer: Viewer,
    @IdempotencyKey() key: string | undefined,
    @Param({ schema: stepParams }) params: z.infer<typeof stepParams>,
    @Body({ schema: stepBody }) body: z.infer<typeof stepBody>,
  ): Promise<WriteAnswer> {
    return this.path.submit(viewer, key, { op: 'step', entity: 'wish', ...params, ...body });
  }

  @Get('points')
  @ApiOperation({ summary: 'The points ledger, oldest first' })
  async ledger(@Member() viewer: Viewer): Promise<Change['fields'][]> {
    const entries = await this.database.run((sql) => readRecords(sql, viewer.householdId, [], ['pointsEntry']));
    return changesFor(entries, viewer).map(({ fields }) => fields);
  }
}
