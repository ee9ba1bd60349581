import { holderOf, idsNamedBy, isWritable, type EntityName, type RecordSource } from '@couples/domain';
import type { Overlay } from '../overlay';
import { foldMoves, movesByRecord, withReplacements } from './fold-moves';
import { narrowed, type QueuedWrite } from './queued-write';

export interface Withdrawal {
  /** The unsent writes that are still to be sent. */
  staying: QueuedWrite[];
  /** What is left of the deletion: all of it that concerns records which the server has. */
  deletions: QueuedWrite[];
  /** The writes that an Undo has to queue again. */
  withdrawn: QueuedWrite[];
}

/** The records that unsent writes make, and that are gone again in `end`. */
export function madeAndDeleted(unsent: readonly QueuedWrite[], end: RecordSource): Set<string> {
  const made = unsent.flatMap(({ write }) => (write.op === 'create' ? (end.get(write.id) ?? []) : []));
  return new Set(made.filter(({ state }) => state !== 'live').map(({ id }) => id));
}

/**
 * Takes what was made and deleted before it was sent out of the queue, so that it never reaches anyone.
 * `start` has the records before the unsent writes, and `end` after those and the deletion.
 */
export function withdrawal(
  unsent: readonly QueuedWrite[],
  deletion: QueuedWrite,
  start: Overlay,
  end: RecordSource,
): Withdrawal {
  const made = madeAndDeleted(unsent, end);
  const isInMade = (record: { entity: EntityName; fields: object }): boolean => made.has(holderOf(record) ?? '');
  const named = [...new Set(unsent.flatMap(({ write }) => idsNamedBy(write)))].map((id) => end.get(id));
  // These were moved into something that will now never exist, so they are deleted where the server has them.
  const strays = named.filter(isWritable).filter((record) => !made.has(record.id) && isInMade(record));
  const gone = new Set([...made, ...strays.map(({ id }) => id)]);

  const replacements = new Map<QueuedWrite, QueuedWrite | undefined>();
  for (const [id, moves] of movesByRecord(unsent, start)) {
    const record = end.get(id);
    const passesThrough = moves.some(({ write }) => 'fields' in write && isInMade(write));
    if (!record || gone.has(id) || !passesThrough) continue;
    for (const [old, fresh] of foldMoves(moves, record)) replacements.set(old, fresh);
  }

  const { editedAt, base } = deletion.write;
  const strayDeletions = strays.map(({ entity, id }): QueuedWrite => ({
    ...deletion,
    key: `${deletion.key}.${id}`,
    subject: undefined,
    restores: undefined,
    write: { op: 'patch', entity, id, fields: { deleted: true }, editedAt, base },
  }));
  const withoutGone = (entry: QueuedWrite): QueuedWrite | never[] => narrowed(entry, (id) => !gone.has(id)) ?? [];
  return {
    staying: withReplacements(unsent, replacements).flatMap(withoutGone),
    deletions: [...[deletion].flatMap(withoutGone), ...strayDeletions],
    withdrawn: unsent.flatMap((entry) => splitOff(entry, gone, deletion.key.slice(0, 8))),
  };
}

/** The part of a write that is on these records. If the rest stays in the queue, the part needs a key of its own. */
function splitOff(entry: QueuedWrite, ids: ReadonlySet<string>, suffix: string): QueuedWrite[] {
  const part = narrowed(entry, (id) => ids.has(id));
  if (!part) return [];
  if (part === entry) return [entry];
  const write = part.write.op === 'takeBack' ? { ...part.write, of: `${part.write.of}-${suffix}` } : part.write;
  return [{ ...part, key: `${part.key}-${suffix}`, write }];
}
