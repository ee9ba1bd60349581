import { applyDecorators } from '@nestjs/common';
import { ApiHeader, ApiOperation, ApiParam, ApiResponse, ApiTags } from '@nestjs/swagger';
import { z } from 'zod';

const change = z.object({
  type: z.literal('change'),
  entity: z.string(),
  id: z.string(),
  fields: z.looseObject({}).describe('The whole record, or {deleted: true} when it is gone from sight'),
  updatedAt: z.number(),
});
const answer = z.object({ changes: z.array(change) });
const page = answer.extend({
  cursor: z.number(),
  more: z.boolean(),
  now: z.number(),
  generation: z.string(),
  joinedAt: z.number(),
  installation: z.string(),
  head: z.number(),
  prunedUpTo: z.number(),
  lost: z.object({ after: z.number(), until: z.number() }).optional(),
  total: z.number().optional(),
});
const refusal = z.object({ message: z.string() });

export const HouseholdParam = ApiParam({ name: 'h', type: String, description: 'The household’s id' });
export const AnswersWithPage = ApiResponse({ status: 200, standardSchema: page });

export function InHousehold(tag: string): ClassDecorator {
  return applyDecorators(ApiTags(tag), HouseholdParam);
}

export function Repeatable(summary: string): MethodDecorator {
  return applyDecorators(
    ApiOperation({ summary }),
    ApiHeader({ name: 'Idempotency-Key', description: 'A repeat with the same key changes nothing' }),
  );
}

export function SyncedWrite(summary: string): MethodDecorator {
  return applyDecorators(
    Repeatable(summary),
    ApiResponse({ status: '2XX', description: 'Every record that it named or changed', standardSchema: answer }),
    ApiResponse({ status: '4XX', description: 'A refusal, in words fit to show', standardSchema: refusal }),
  );
}
