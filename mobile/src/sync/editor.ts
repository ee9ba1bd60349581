import {
  changedFields,
  CLOCK_TOLERANCE_MS,
  fieldsSetBy,
  idsNamedBy,
  isPrivate,
  isWritable,
  LIMITS,
  nameOf,
  parseWrite,
  Refusal,
  rulesOf,
  valueOf,
  withHolders,
  type Gesture,
  type RecordEdit,
  type RecordSource,
  type Stored,
  type Write,
} from '@couples/domain';
import type { Glance } from './glance';
import type { LocalCopy } from './local-copy';
import type { Trial } from './overlay';
import { placeOf } from './queue/fold-moves';
import { hiddenBy, keptPrivate, markedIfPrivate } from './queue/keep-private';
import type { Outbox } from './queue/outbox';
import type { QueuedWrite } from './queue/queued-write';
import { madeAndDeleted, withdrawal } from './queue/withdraw';

export interface Applied {
  edits: RecordEdit[];
  undo(): void;
}

export interface SubmitOptions {
  /** What the user had in view, if the edit began before now. */
  glance?: Glance;
  restores?: Stored[];
}

interface Surroundings {
  now(): number;
  newId(): string;
  onQueued(): void;
}

/** Turns what the user does into queued writes, and shows each at once. */
export class Editor {
  editCount = 0;
  /** The name that this phone's writes carry. It is shared by all in one unbroken queue. */
  private name: string | undefined;

  constructor(
    private readonly copy: LocalCopy,
    private readonly outbox: Outbox,
    private readonly outside: Surroundings,
  ) {}

  /** Carries on under the name in the stored queue, whose writes this phone now shows as its own. */
  adoptQueue(): void {
    this.name = this.outbox.pending().at(-1)?.write.base?.phone ?? this.name;
  }

  phoneName(): string {
    // A refused write may be tried again, and must not count what is written from now on as seen.
    const isSpent =
      this.outbox.size === 0 && this.outbox.refusals().some(({ write }) => write.base?.phone === this.name);
    if (!this.name || isSpent) this.name = this.outside.newId().slice(0, 8);
    return this.name;
  }

  /** The time has turned out to be earlier by this much, so unsent writes that are now in the future move back with it. */
  setClockBack(byMs: number): void {
    const unsent: QueuedWrite[] = [];
    let previous = this.sent().at(-1)?.write.editedAt ?? 0;
    for (const entry of this.unsent()) {
      const { editedAt } = entry.write;
      const isInFuture = editedAt > this.outside.now() + CLOCK_TOLERANCE_MS;
      const corrected = isInFuture ? Math.max(editedAt - byMs, previous + 1) : editedAt;
      unsent.push(isInFuture ? { ...entry, write: { ...entry.write, editedAt: corrected } } : entry);
      previous = Math.max(previous, corrected);
    }
    this.replaceUnsent(unsent);
  }

  /** Throws a Refusal, and then changes nothing. */
  submit(gesture: Gesture, options: SubmitOptions = {}): Applied {
    return this.enqueue(this.entryFor(this.writeFor(gesture, options.glance), options.restores));
  }

  writeFor(gesture: Gesture, glance?: Glance): Write {
    const { wasPrivate: _wasPrivate, ...seen } =
      glance ?? this.copy.glance(gesture.op === 'create' ? [] : idsNamedBy(gesture));
    return {
      ...gesture,
      editedAt: Math.max(this.outside.now(), this.outbox.latest.editedAt + 1),
      base: { phone: this.phoneName(), ...seen },
      private: (glance?.wasPrivate && isTyping(gesture)) || undefined,
    };
  }

  entryFor(write: Write, restores?: Stored[]): QueuedWrite {
    const turn = Math.max(this.outside.now(), this.outbox.latest.turn + 1);
    return { key: this.outside.newId(), write, turn, unsent: true, restores };
  }

  /** Puts a write at the end of the queue, or wherever privacy needs it. Throws a Refusal. */
  enqueue(unchecked: QueuedWrite): Applied {
    const { records } = this.copy.overlay;
    const trial = this.copy.overlay.tryOut({ ...unchecked, write: parseWrite(unchecked.write) });
    if (trial instanceof Refusal) throw trial;
    this.editCount += 1;
    const entry = { ...markedIfPrivate(trial, records), ...namesFor(trial) };
    const isDeletion = trial.edits.some(({ after }) => after.state !== 'live');

    const isAllPrivate = idsNamedBy(entry.write).every((id) => isPrivate(trial.after, id));

    let undo = (): void => this.takeBack(entry, trial.edits, isAllPrivate);
    if (isDeletion && madeAndDeleted(this.unsent(), trial.after).size > 0) undo = this.withdraw({ ...trial, entry });
    else if (hiddenBy(trial, records).length > 0) undo = this.hide({ ...trial, entry: { ...entry, hides: true } });
    else {
      this.outbox.add(entry);
      this.copy.commit({ ...trial, entry });
    }
    this.outside.onQueued();
    return { edits: trial.edits, undo };
  }

  /** Takes writes out of the queue. If one of them shared something, what followed it stays private. */
  discard(keys: readonly string[]): void {
    const rest = this.outbox.pending().filter(({ key }) => !keys.includes(key));
    const sent = rest.filter(({ unsent }) => !unsent);
    const unsent = rest.filter((entry) => entry.unsent);
    const { records: end } = this.copy.overlayOf(rest);
    this.outbox.rewrite([...sent, ...keptPrivate(unsent, this.copy.overlayOf(sent), end)]);
    this.copy.replay();
  }

  private sent(): QueuedWrite[] {
    return this.outbox.pending().filter(({ unsent }) => !unsent);
  }

  private unsent(): QueuedWrite[] {
    return this.outbox.pending().filter(({ unsent }) => unsent);
  }

  private replaceUnsent(entries: readonly QueuedWrite[]): void {
    this.outbox.rewrite([...this.sent(), ...entries]);
    this.copy.replay();
  }

  /** Queues a write that makes something private. Returns its Undo. */
  private hide({ entry, edits, after }: Trial): () => void {
    const asMade = [...this.unsent(), entry];
    const covered = keptPrivate(asMade, this.copy.overlayOf(this.sent()), after);
    this.replaceUnsent(covered);
    const fieldsByKey = new Map(covered.map(({ key, write }) => [key, JSON.stringify(fieldsSetBy(write))]));
    const isAsMade = asMade.every(({ key, write }) => fieldsByKey.get(key) === JSON.stringify(fieldsSetBy(write)));
    if (isAsMade) return () => this.takeBack(entry, edits);
    // The server will never hold what the user saw before, so it cannot go back to that by itself.
    return () => {
      for (const gesture of patchesBack(entry, edits)) this.submit(gesture);
    };
  }

  /** Queues a deletion of something that has not been sent. Returns its Undo. */
  private withdraw({ entry, edits, after }: Trial): () => void {
    const { staying, deletions, withdrawn } = withdrawal(this.unsent(), entry, this.copy.overlayOf(this.sent()), after);
    this.replaceUnsent([...staying, ...deletions]);
    return () => {
      for (const deletion of [...deletions].reverse()) this.takeBack(deletion, edits);
      for (const { key, write, restores } of withdrawn) this.enqueue({ ...this.entryFor(write, restores), key });
    };
  }

  /** What was done in private is undone only in private. */
  private takeBack({ key, write }: QueuedWrite, edits: readonly RecordEdit[], wasInPrivate = false): void {
    this.editCount += 1;
    const refusals = this.outbox.refusals().filter((refused) => refused.key.startsWith(key));
    for (const refused of refusals) this.outbox.discard(refused.key);
    const last = this.outbox.pending().at(-1);
    const isLastUnsent = last?.key === key && last.unsent && last.write === write;
    if (isLastUnsent || refusals.some((refused) => refused.key === key)) {
      this.outbox.discard(key);
      return this.copy.replaySoon();
    }
    const gesture: Gesture = { op: 'takeBack', entity: write.entity, ids: idsNamedBy(write), of: key };
    const undo = { ...this.writeFor(gesture), private: wasInPrivate || undefined };
    this.enqueue(this.entryFor(undo, copiesFor(key, edits)));
  }
}

function isTyping(gesture: Gesture): boolean {
  return Object.keys(fieldsSetBy(gesture)).some((name) => name in rulesOf(gesture.entity).typedFields);
}

function namesFor({ entry, after }: { entry: QueuedWrite; after: RecordSource }): Partial<QueuedWrite> {
  const ids = idsNamedBy(entry.write);
  const [name, ...holderNames] = withHolders(after, ids[0]).map(nameOf);
  return { subject: ids.length === 1 ? name : undefined, within: holderNames.reverse() };
}

/** Enough to show an Undo before the server has answered it. What a very large list held comes with the answer. */
function copiesFor(key: string, edits: readonly RecordEdit[]): Stored[] {
  return edits
    .slice(0, LIMITS.idsPerWrite)
    .map(({ after }) => ({ ...after, stamps: {}, history: after.history.filter((entry) => entry.key === key) }));
}

/** Ordinary edits that give the records the values from before a write. */
function patchesBack({ write }: QueuedWrite, edits: readonly RecordEdit[]): Gesture[] {
  return edits.flatMap(({ before, after }): Gesture[] => {
    if (!isWritable(before)) return [];
    const { entity, id } = before;
    const place = placeOf(before);
    const names = changedFields(before.fields, after.fields).filter(
      (name) => name in rulesOf(entity).patchFields.shape && !(name in place),
    );
    const values = Object.fromEntries(names.map((name) => [name, valueOf(before, name)]));
    const fields = idsNamedBy(write).includes(id) ? { ...values, ...place } : values;
    return Object.keys(fields).length > 0 ? [{ op: 'patch', entity, id, fields }] : [];
  });
}
