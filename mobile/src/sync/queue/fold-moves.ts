import { changedFields, fieldsSetBy, findRules, idsNamedBy, valueOf, type Stored, type Write } from '@couples/domain';
import type { Overlay } from '../overlay';
import type { QueuedWrite } from './queued-write';

export function placeOf(record: Stored): Record<string, unknown> {
  const names = findRules(record.entity)?.placeFields ?? [];
  return Object.fromEntries(names.map((name) => [name, valueOf(record, name)]));
}

/** The writes that put each record somewhere, in order, its create included. */
export function movesByRecord(entries: readonly QueuedWrite[], start: Overlay): Map<string, QueuedWrite[]> {
  const overlay = start.branch();
  const moves = new Map<string, QueuedWrite[]>();
  for (const entry of entries) {
    const [id, ...otherIds] = idsNamedBy(entry.write);
    const edit = overlay.replay(entry)?.edits.find(({ after }) => after.id === id);
    if (!id || !edit || otherIds.length > 0) continue;
    const place = placeOf(edit.after);
    const setsPlace =
      entry.write.op === 'create' || Object.keys(place).some((name) => name in fieldsSetBy(entry.write));
    const changesPlace = edit.before !== undefined && changedFields(edit.before.fields, place).length > 0;
    if (setsPlace || changesPlace) moves.set(id, [...(moves.get(id) ?? []), entry]);
  }
  return moves;
}

/**
 * Sends a record straight to where it ends up, so that it passes through no place on the way.
 * Returns what replaces each of its moves, which is nothing for all but a create and the last.
 */
export function foldMoves(moves: readonly QueuedWrite[], record: Stored): Map<QueuedWrite, QueuedWrite | undefined> {
  const place = placeOf(record);
  const replacements = new Map<QueuedWrite, QueuedWrite | undefined>();
  let patched = {};
  for (const entry of moves) {
    const { write } = entry;
    if (write.op === 'create' || write.op === 'putBack') {
      replacements.set(entry, { ...entry, write: { ...write, fields: { ...write.fields, ...place } } });
      continue;
    }
    patched = { ...patched, ...fieldsSetBy(write), ...place };
    const { entity, editedAt, base } = write;
    const direct: Write = { op: 'patch', entity, id: record.id, fields: patched, editedAt, base };
    replacements.set(entry, entry === moves.at(-1) ? { ...entry, write: direct, restores: undefined } : undefined);
  }
  return replacements;
}

export function withReplacements(
  entries: readonly QueuedWrite[],
  replacements: ReadonlyMap<QueuedWrite, QueuedWrite | undefined>,
): QueuedWrite[] {
  return entries.flatMap((entry) => (replacements.has(entry) ? (replacements.get(entry) ?? []) : entry));
}
