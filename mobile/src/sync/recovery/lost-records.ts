import {
  changedFields,
  isPrivate,
  isWritable,
  Refusal,
  rulesOf,
  valueOf,
  type Edits,
  type LostStretch,
  type RecordEdit,
  type WritableEntity,
  type Write,
} from '@couples/domain';
import type { Overlay } from '../overlay';
import type { Held, Replica } from '../replica';

/** A phone's copy of a record that is newer than the server's, or with no copy, a deletion. */
export interface LostRecord {
  id: string;
  /** When it last changed. */
  at: number;
  copy?: { entity: WritableEntity; fields: Edits<WritableEntity>; isPrivate: boolean };
}

export interface PutBack {
  lost: LostRecord;
  write: Write;
  /** What it would change, as text to compare. */
  effect: string;
}

/** What putting back would come to. Records that are back already are in neither list. */
export interface Plan {
  /** In an order in which they apply. */
  ready: PutBack[];
  /** What only another member's phone can put back, wholly or in part. */
  left: LostRecord[];
}

export function recordsLostIn(replica: Replica, { after, until }: LostStretch): LostRecord[] {
  const records = [...replica.records.own()].filter(isWritable).map((record): LostRecord => {
    const { entity, id, fields } = record;
    return { id, at: (record as Held).updatedAt, copy: { entity, fields, isPrivate: isPrivate(replica.records, id) } };
  });
  const deletions = [...replica.deletions].filter(([id]) => !replica.get(id)).map(([id, at]) => ({ id, at }));
  return [...records, ...deletions].filter(({ at }) => at > after && at <= until);
}

function writeFor({ id, at, copy }: LostRecord, overlay: Overlay, base: Write['base']): Write | undefined {
  const envelope = { id, editedAt: at, base };
  if (copy)
    return {
      ...envelope,
      op: 'putBack',
      entity: copy.entity,
      fields: copy.fields,
      private: copy.isPrivate || undefined,
    };
  const record = overlay.records.get(id);
  if (!isWritable(record) || record.state !== 'live') return undefined;
  return { ...envelope, op: 'patch', entity: record.entity, fields: { deleted: true } };
}

function effectOf({ before, after }: RecordEdit): string {
  const changed = changedFields(before?.fields ?? {}, after.fields);
  if (before?.state === after.state && changed.length === 0) return '';
  return JSON.stringify([after.id, after.state, before && changed.map((name) => [name, valueOf(after, name)])]);
}

/** Whether something that only a command can set still differs, such as a step that is another member's to take. */
function awaitsAnother({ id, copy }: LostRecord, overlay: Overlay): boolean {
  const record = overlay.records.get(id);
  if (!copy || !record) return false;
  const { copiedFields, origin, isSlight } = rulesOf(copy.entity);
  const isSetByCommand = (name: string): boolean =>
    name in copiedFields && !(name in origin({ userId: '', stamp: 0 })) && !isSlight?.(name, null);
  return changedFields(record.fields, copy.fields).some(isSetByCommand);
}

/** Tries them all on a branch of the overlay, over and over, since one may need what another brings. */
export function planFor(records: readonly LostRecord[], shown: Overlay, base: Write['base']): Plan {
  const overlay = shown.branch();
  const plan: Plan = { ready: [], left: [] };

  /** Returns the record if it has to wait. */
  function tryOut(lost: LostRecord): LostRecord[] {
    const write = writeFor(lost, overlay, base);
    if (!write) return [];
    const trial = overlay.tryOut({ key: lost.id, write, turn: 0 });
    if (trial instanceof Refusal) return [lost];
    overlay.commit(trial);
    const effect = trial.edits.map(effectOf).join('');
    if (effect) plan.ready.push({ lost, write, effect });
    if (awaitsAnother(lost, overlay)) plan.left.push(lost);
    return [];
  }

  // Deletions go last, so that what was moved out of a list is not deleted with it.
  for (const group of [records.filter(({ copy }) => copy), records.filter(({ copy }) => !copy)]) {
    let waiting = [...group].sort((a, b) => a.at - b.at);
    let countBefore = Infinity;
    while (waiting.length < countBefore) {
      countBefore = waiting.length;
      waiting = waiting.flatMap(tryOut);
    }
    plan.left = plan.left.concat(waiting);
  }
  return plan;
}
