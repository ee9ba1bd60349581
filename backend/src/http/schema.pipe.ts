import { parseOrRefuse } from '@couples/domain';
import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import type { z } from 'zod';

/** Checks a route's input the way the phone checks its own, so both give the same message. */
export class SchemaPipe implements PipeTransform {
  transform(value: unknown, { schema }: ArgumentMetadata): unknown {
    return schema ? parseOrRefuse(schema as z.ZodType, value) : value;
  }
}
