import {
  commandsOf,
  fieldsSetBy,
  idsNamedBy,
  rulesOf,
  WRITABLE_ENTITIES,
  type RefusalReason,
  type RefusedPart,
  type Stored,
  type Write,
} from '@couples/domain';
import { z } from 'zod';

export interface QueuedWrite {
  /** Its Idempotency-Key. */
  key: string;
  write: Write;
  /** The queue is in order of this. */
  turn: number;
  /** Set while it has surely not left this phone. Only then may it be rewritten. */
  unsent?: true;
  /** It makes its records private, which they are not until the server has it. */
  hides?: true;
  /** For telling the user about it: the name of its record, and those of what holds it, outermost first. */
  subject?: string;
  within?: string[];
  /** Its own copies of what it brings back or undoes, since the phone keeps nothing of the past. */
  restores?: Stored[];
  /** Once refused, it is no longer sent, and is kept until the user has dealt with it. */
  refusal?: string;
  reason?: RefusalReason;
  refusedAt?: number;
}

export type Refused = Omit<RefusedPart, 'id'>;

const fields = z.looseObject({});
const ids = z.array(z.string());
const common = z.looseObject({ entity: z.enum(WRITABLE_ENTITIES), editedAt: z.number() });

const storedWrite = z
  .discriminatedUnion('op', [
    common.extend({ op: z.literal(['create', 'patch', 'putBack']), id: z.string(), fields }),
    common.extend({ op: z.literal('patchMany'), ids, fields }),
    common.extend({ op: z.literal('command'), ids, name: z.string() }),
    common.extend({ op: z.literal('takeBack'), ids, of: z.string() }),
    // A command, as release 0.1.0 stored it.
    common
      .extend({ op: z.literal('step'), id: z.string(), step: z.string() })
      .transform(({ id, step, ...rest }) => ({ ...rest, op: 'command' as const, ids: [id], name: step })),
  ])
  .refine((write) => write.op !== 'command' || Object.hasOwn(commandsOf(write.entity), write.name));

const storedEntry = z.looseObject({ key: z.string(), write: storedWrite });

/** Undefined for an entry that this app cannot read, such as one that a later release wrote. */
export function parseEntry(text: string): QueuedWrite | undefined {
  try {
    const entry = storedEntry.parse(JSON.parse(text));
    return { turn: entry.write.editedAt, ...entry };
  } catch {
    return undefined;
  }
}

/** The same write on just some of its records, or undefined if that leaves none. */
export function narrowed(entry: QueuedWrite, keeps: (id: string) => boolean): QueuedWrite | undefined {
  const named = idsNamedBy(entry.write);
  const kept = named.filter(keeps);
  if (kept.length === named.length) return entry;
  return kept.length > 0 && 'ids' in entry.write ? { ...entry, write: { ...entry.write, ids: kept } } : undefined;
}

/** Whether a refusal is not worth telling of: a tick or a deletion of something that is gone anyway. */
export function losesNothing(write: Write, { status, reason }: Refused): boolean {
  if (reason || (status !== 404 && status !== 409)) return false;
  if (write.op === 'command') return commandsOf(write.entity)[write.name]?.isSlight?.(write.args) ?? false;
  if (write.op === 'create' || write.op === 'takeBack') return false;
  // A copy of something that is now another's private record must not be kept.
  if (write.fields.deleted || write.op === 'putBack') return status === 404;
  return Object.entries(fieldsSetBy(write)).every(([name, value]) => rulesOf(write.entity).isSlight?.(name, value));
}
