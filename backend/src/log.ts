import { Injectable } from '@nestjs/common';
import { pino, type Logger } from 'pino';
import { storageFaultOf } from './database/storage-fault.ts';
import { Settings } from './settings.ts';

@Injectable()
export class Log {
  readonly logger: Logger;

  constructor(settings: Settings) {
    this.logger = pino({ level: settings.logLevel, base: undefined });
  }

  /** Something that whoever runs the server has to act on, as plain lines on stderr. */
  tell(message: string): void {
    if (this.logger.isLevelEnabled('error')) console.error(message);
  }

  /** Leaves out the error's message, since a database's can quote the row that it refused. */
  readonly failure = (error: unknown): void => {
    // It was told once, in plain words, when it began.
    if (storageFaultOf(error)) return;
    const { name, code, stack }: Partial<NodeJS.ErrnoException> = error instanceof Error ? error : {};
    const frames = stack?.split('\n').filter((line) => /^\s+at /.test(line));
    this.logger.error({ name, code, frames }, 'failure');
  };
}
