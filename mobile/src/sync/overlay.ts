import {
  applyWrite,
  audienceOf,
  changedFields,
  Draft,
  idsNamedBy,
  isEntity,
  RecordLayer,
  Refusal,
  type Gesture,
  type RecordEdit,
  type RecordSource,
} from '@couples/domain';
import type { QueuedWrite } from './outbox';

/** Fields that give nothing away if they land on a shared record. */
const HARMLESS = ['status', 'bought', 'shared'];
const PLACEMENT = ['listId', 'parentTaskId', 'order', 'deleted'];

export function isPrivate(source: RecordSource, id: string): boolean {
  const record = source.get(id);
  if (isEntity(record, 'list')) return audienceOf(record) !== null;
  if (isEntity(record, 'task') && record.fields.parentTaskId) {
    const parent = source.get(record.fields.parentTaskId);
    return isEntity(parent, 'task') && isPrivate(source, parent.fields.listId);
  }
  return record !== undefined && 'listId' in record.fields && isPrivate(source, record.fields.listId);
}

/** The server's records with the queued writes applied on top, by the server's own rules. */
export class Overlay {
  readonly records: RecordLayer;
  readonly pendingIds = new Set<string>();

  constructor(
    base: RecordSource,
    private readonly userId: string,
  ) {
    this.records = new RecordLayer(base);
  }

  /** Applies a write as it is made, or throws its refusal. Says whether it must be sent as private. */
  applyNew(entry: QueuedWrite): { edits: RecordEdit[]; isPrivate: boolean } {
    const draft = this.draftOf(entry);
    const ids = idsNamedBy(entry.write);
    const wasPrivate = ids.some((id) => isPrivate(this.records, id)) || entry.restores !== undefined;
    const staysPrivate = ids.every((id) => isPrivate(draft, id));
    return { edits: this.commit(draft, ids), isPrivate: staysPrivate && couldGiveAway(entry.write, wasPrivate) };
  }

  /** Applies a queued write again. One that the server will refuse, or has applied already, falls away. */
  replay(entry: QueuedWrite): void {
    const ids = idsNamedBy(entry.write);
    try {
      const draft = this.draftOf(entry);
      if (!entry.write.private || ids.every((id) => !draft.get(id) || isPrivate(draft, id))) this.commit(draft, ids);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }

  private draftOf({ key, write, restores = [] }: QueuedWrite): Draft {
    const draft = new Draft(this.records, { userId: this.userId, stamp: write.editedAt, spareId: key });
    for (const copy of restores) if (!draft.get(copy.id)) draft.put({ ...copy, stamps: {} });
    applyWrite(draft, { ...write, private: false });
    return draft;
  }

  private commit(draft: Draft, namedIds: string[]): RecordEdit[] {
    const edits = draft.finish();
    for (const { before, after } of edits) {
      this.records.put(after);
      if (!before || changedFields(before.fields, after.fields).length > 0) this.pendingIds.add(after.id);
    }
    for (const id of namedIds) this.pendingIds.add(id);
    return edits;
  }
}

/** Text could, and so could moving or restoring something private into a place that turns out to be shared. */
function couldGiveAway(gesture: Gesture, wasPrivate: boolean): boolean {
  if (gesture.op === 'step' || (gesture.op !== 'create' && gesture.fields.deleted)) return false;
  return Object.keys(gesture.fields).some((name) => (PLACEMENT.includes(name) ? wasPrivate : !HARMLESS.includes(name)));
}
