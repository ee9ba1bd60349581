import { holderOf, rulesOf } from '../entities.ts';
import type { WritableEntity } from '../records.ts';
import { orRefusal, Refusal } from '../refusal.ts';
import { isSeenByAll } from '../visibility.ts';
import type { RefusedPart } from '../wire.ts';
import { latest, requireLive, requireVisible, wasDeleted, type Editable } from './access.ts';
import { commandsOf } from './commands.ts';
import type { Draft } from './draft.ts';
import { create, patch } from './merge.ts';
import { putBack } from './put-back.ts';
import { takeBack } from './take-back.ts';
import { staleDeletionRefusal, staleSharingRefusal } from './unseen-work.ts';
import { idsNamedBy, type Gesture, type Patch, type Write } from './write.ts';

/**
 * The one write path. The server runs it in a transaction, and the phone to show a write before it is sent.
 * An Undo also needs `undoneIds`, all that its write changed. Returns what a write on many records left alone.
 */
export function applyWrite(draft: Draft, write: Write, undoneIds: readonly string[] = []): RefusedPart[] {
  const gestures = rulesOf(write.entity).redirect?.(draft, write) ?? [write];
  const refusedParts = gestures.flatMap((gesture) => run(draft, gesture, undoneIds));
  const ids = idsNamedBy(write);
  if (write.private && ids.some((id) => isSeenByAll(draft.get(id)))) throw sharedNow(write);
  const refusal = staleSharingRefusal(draft, write.entity, ids);
  if (refusal) throw refusal;
  return write.base ? refusedParts : [];
}

export function sharedNow({ entity, base }: Write): Refusal {
  const message = `This ${rulesOf(entity).label} is shared now, so your private edit was not saved`;
  return new Refusal(409, message, base && 'shared');
}

function run(draft: Draft, write: Gesture, undoneIds: readonly string[]): RefusedPart[] {
  if (write.op === 'patchMany') return patchEach(draft, write.entity, write.ids, () => write.fields);
  if (write.op === 'command') return runCommand(draft, write);
  if (write.op === 'create') create(draft, write.entity, write.id, write.fields);
  else if (write.op === 'patch') patch(draft, requireVisible(draft, write.entity, write.id), write.fields);
  else if (write.op === 'putBack') putBack(draft, write.entity, write.id, write.fields);
  else takeBack(draft, [...write.ids, ...undoneIds], write.of);
  return [];
}

function runCommand(draft: Draft, { entity, ids, name, args }: Extract<Gesture, { op: 'command' }>): RefusedPart[] {
  const command = commandsOf(entity)[name];
  if (!command) throw new Refusal(400, `There is no command called ${name}`);
  if (command.actsOn === 'many') return patchEach(draft, entity, ids, (record) => command.run(draft, record, args));
  for (const id of ids) {
    const record = requireLive(requireVisible(draft, entity, id));
    const fields = command.run(draft, record, args);
    if (fields) patch(draft, latest(draft, record), fields);
  }
  return [];
}

/** Passes over the records that are gone, or have changed too much. Any other refusal is the whole write's. */
function patchEach(
  draft: Draft,
  entity: WritableEntity,
  ids: readonly string[],
  patchFor: (record: Editable) => Patch | undefined,
): RefusedPart[] {
  const refusedParts: RefusedPart[] = [];
  for (const id of outermostFirst(draft, ids)) {
    const record = orRefusal(() => requireVisible(draft, entity, id));
    const refusal = record instanceof Refusal ? record : patchIfFit(draft, record, patchFor(record));
    if (refusal) refusedParts.push({ id, status: refusal.status, message: refusal.message, reason: refusal.reason });
  }
  return refusedParts;
}

function patchIfFit(draft: Draft, record: Editable, fields: Patch | undefined): Refusal | undefined {
  if (!fields) return undefined;
  const isRestoring = fields.deleted === false && record.state !== 'purged';
  // Deleting what is deleted goes on record, so that it stays so if the first deletion is undone.
  const isSeconding = fields.deleted === true && draft.context.base !== undefined;
  if (record.state === 'live') {
    const refusal = fields.deleted ? staleDeletionRefusal(draft, record) : undefined;
    if (refusal) return refusal;
  } else if (!isRestoring && !isSeconding) return wasDeleted(record);
  patch(draft, record, fields);
  return undefined;
}

/** So that one write can restore a record together with what is inside it. */
function outermostFirst(draft: Draft, ids: readonly string[]): string[] {
  const named = new Set(ids);
  function isInsideAnother(id: string): boolean {
    const record = draft.get(id);
    return record !== undefined && named.has(holderOf(record) ?? '');
  }
  return [...ids.filter((id) => !isInsideAnother(id)), ...ids.filter(isInsideAnother)];
}
