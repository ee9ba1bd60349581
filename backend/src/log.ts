import { Injectable } from '@nestjs/common';
import { pino, type Logger } from 'pino';
import { Settings } from './settings.ts';

@Injectable()
export class Log {
  readonly logger: Logger;

  constructor(settings: Settings) {
    this.logger = pino({ level: settings.logLevel, base: undefined });
  }

  /** Leaves out the error's message, since a database's can quote the row that it refused. */
  readonly failure = (error: unknown): void => {
    const { name, code, stack }: Partial<NodeJS.ErrnoException> = error instanceof Error ? error : {};
    const frames = stack?.split('\n').filter((line) => /^\s+at /.test(line));
    this.logger.error({ name, code, frames }, 'failure');
  };
}
