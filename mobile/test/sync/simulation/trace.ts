import { appendFileSync } from 'node:fs';

/** With TRACE=file, a run writes its story there. */
export function trace(...parts: unknown[]) {
  if (process.env.TRACE) appendFileSync(process.env.TRACE, `${parts.join(' ')}\n`);
}
