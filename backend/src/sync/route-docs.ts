import { applyDecorators } from '@nestjs/common';
import { ApiHeader, ApiOperation, ApiParam, ApiTags } from '@nestjs/swagger';

export const HouseholdParam = ApiParam({ name: 'h', type: String, description: 'The household’s id' });

export function InHousehold(tag: string): ClassDecorator {
  return applyDecorators(ApiTags(tag), HouseholdParam);
}

export function Repeatable(summary: string): MethodDecorator {
  return applyDecorators(
    ApiOperation({ summary }),
    ApiHeader({ name: 'Idempotency-Key', description: 'A repeat with the same key changes nothing' }),
  );
}
