import {
  applyWrite,
  changedFields,
  Draft,
  idsNamedBy,
  isPrivate,
  orRefusal,
  RecordLayer,
  Refusal,
  sharedNow,
  valueOf,
  withDefaults,
  type RecordEdit,
  type RecordSource,
  type Stored,
} from '@couples/domain';
import { Masks } from './masks';
import type { QueuedWrite } from './queue/queued-write';

/** What a write would do, before it is committed. */
export interface Trial {
  entry: QueuedWrite;
  edits: RecordEdit[];
  /** All records, as they would be. */
  after: RecordSource;
}

/** The server's records with the queued writes applied on top, by the server's own rules. */
export class Overlay {
  readonly records: RecordLayer;
  readonly pendingIds = new Set<string>();
  /** Records that a queued write makes private. */
  readonly hidingIds = new Set<string>();
  readonly masks = new Masks();

  constructor(
    base: RecordSource,
    private readonly userId: string,
  ) {
    this.records = new RecordLayer(base);
  }

  /** Another overlay on top of this one, for trying writes out. */
  branch(): Overlay {
    return new Overlay(this.records, this.userId);
  }

  /** Changes nothing. The base is left out, since a phone has seen all that it holds. */
  tryOut(entry: QueuedWrite): Trial | Refusal {
    const { key, write, restores = [] } = entry;
    const draft = new Draft(this.records, { userId: this.userId, stamp: write.editedAt, key });
    for (const copy of restores) recall(draft, copy);
    const undoneIds = restores.map(({ id }) => id);
    return orRefusal(() => {
      applyWrite(draft, { ...write, private: false }, undoneIds);
      const isShared = (id: string): boolean => draft.get(id)?.state === 'live' && !isPrivate(draft, id);
      if (write.private && idsNamedBy(write).some(isShared)) throw sharedNow(write);
      return { entry, edits: draft.finish(), after: draft };
    });
  }

  commit({ entry, edits }: Trial): void {
    for (const { before, after } of edits) {
      this.records.put(after);
      this.masks.note(entry.write, { before, after });
      if (!before || changedFields(before.fields, after.fields).length > 0) this.pendingIds.add(after.id);
    }
    for (const id of idsNamedBy(entry.write)) {
      this.pendingIds.add(id);
      if (entry.hides) this.hidingIds.add(id);
    }
  }

  /** Applies a queued write again. One that the server will refuse, or has applied already, falls away. */
  replay(entry: QueuedWrite): Trial | undefined {
    const trial = this.tryOut(entry);
    if (trial instanceof Refusal) return undefined;
    this.commit(trial);
    return trial;
  }
}

/** Gives the rules what only the server keeps: a deleted record, or what an answered write did to a live one. */
function recall(draft: Draft, copy: Stored): void {
  const current = draft.get(copy.id);
  const { entity, fields, history = [] } = copy;
  const [entry] = history;
  if (!current) {
    if (copy.state !== 'live') draft.put({ ...copy, fields: withDefaults(entity, fields), stamps: {}, history });
    return;
  }
  const known = current.history.find(({ key }) => key === entry?.key);
  if (!entry || current.state !== copy.state || Object.keys(known?.replaced ?? {}).length > 0) return;
  const isAsLeft = (name: string): boolean => changedFields(fields, { [name]: valueOf(current, name) }).length === 0;
  const replaced = Object.fromEntries(Object.entries(entry.replaced).filter(([name]) => isAsLeft(name)));
  draft.put({ ...current, history: [{ ...entry, replaced }, ...current.history.filter((other) => other !== known)] });
}
