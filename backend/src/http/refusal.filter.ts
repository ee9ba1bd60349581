import { LIMITS, Refusal } from '@couples/domain';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { storageFaultOf } from '../database/storage-fault.ts';
import { Log } from '../log.ts';
import { TooManyRequests } from './rate-limits.ts';

export const MAX_BODY_KB = 64;

export function describeFailure(error: unknown): { status: number; message: string } {
  if (error instanceof Refusal) return { status: error.status, message: error.message };
  const fault = storageFaultOf(error);
  if (fault) return { status: fault.status, message: fault.message };
  // Express's own middleware marks bad input with a status.
  const { status = 500 } =
    error instanceof HttpException ? { status: error.getStatus() } : (Object(error) as { status?: number });
  if (status === 404) return { status, message: 'There is nothing at this address' };
  if (status === 413)
    return { status, message: `A request can be at most ${MAX_BODY_KB} KB, and a batch ${LIMITS.batchKilobytes} KB` };
  if (status < 500) return { status: 400, message: 'The request could not be read. Send well-formed JSON in UTF-8.' };
  return { status: 500, message: 'The server had a problem. Try again.' };
}

@Catch()
export class RefusalFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { status, message } = describeFailure(error);
    if (status === 500) this.log.failure(error);
    if (error instanceof TooManyRequests) response.setHeader('Retry-After', error.retryAfterSeconds);
    response.status(status).json({ message, reason: error instanceof Refusal ? error.reason : undefined });
  }
}
