import {
  idsNamedBy,
  isPrivate,
  nameOf,
  orRefusal,
  Refusal,
  type Gesture,
  type RefusedPart,
  type Write,
} from '@couples/domain';
import type { Editor } from './editor';
import type { Glance } from './glance';
import type { LocalCopy } from './local-copy';
import type { Outbox } from './queue/outbox';
import { losesNothing, narrowed, type QueuedWrite, type Refused } from './queue/queued-write';

/** The writes that were refused: which are worth keeping, and what the user can do about them. */
export class Refusals {
  private readonly listeners = new Set<(entry: QueuedWrite) => void>();

  constructor(
    private readonly editor: Editor,
    private readonly copy: LocalCopy,
    private readonly outbox: Outbox,
  ) {}

  /** Tells of each write that the server refuses whole, if it is kept. Returns a function that stops. */
  onRefused(listener: (entry: QueuedWrite) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** For text whose field may be gone by now: a refusal is kept with the text, like one from the server. */
  submitOrKeep(gesture: Gesture, glance?: Glance): void {
    const entry = this.editor.entryFor(this.editor.writeFor(gesture, glance));
    const result = orRefusal(() => this.editor.enqueue(entry));
    if (!(result instanceof Refusal)) return;
    this.keep(entry, result);
    this.copy.replay();
  }

  take(entry: QueuedWrite, refused: Refused): void {
    const kept = this.keep(entry, refused);
    if (kept) for (const listener of this.listeners) listener(kept);
    else this.outbox.discard(entry.key);
    this.holdWhatFollows(idsNamedBy(entry.write));
  }

  /** Each record that a write on many left alone becomes a refused write of its own. */
  takeParts(entry: QueuedWrite, parts: readonly RefusedPart[]): void {
    for (const { id, ...refused } of parts) {
      const record = this.copy.replica.get(id);
      const part = narrowed(entry, (other) => other === id);
      if (part)
        this.keep({ ...part, key: `${entry.key}.${id}`, subject: record ? nameOf(record) : part.subject }, refused);
    }
    if (parts.length > 0) this.holdWhatFollows(parts.map(({ id }) => id));
  }

  /** Queues them again as they were made. Returns why those that still cannot apply stay refused. */
  retry(entries: readonly QueuedWrite[]): Refusal[] {
    return this.requeue(entries, ({ write }) => write);
  }

  /** Queues them again without what stopped them: on what the phone shows now, or without the private mark. */
  overrule(entries: readonly QueuedWrite[], reason: QueuedWrite['reason']): Refusal[] {
    return this.requeue(entries, ({ write, reason: own }) => {
      if (reason === 'shared') return { ...write, private: undefined };
      return own === reason ? { ...this.editor.writeFor(write), private: write.private } : write;
    });
  }

  /** Returns its Undo. */
  dismiss(entries: readonly QueuedWrite[]): () => void {
    for (const { key } of entries) this.outbox.discard(key);
    this.copy.replay();
    return () => {
      for (const entry of entries) this.outbox.markRefused(entry);
      this.copy.replay();
    };
  }

  private requeue(entries: readonly QueuedWrite[], writeOf: (entry: QueuedWrite) => Write): Refusal[] {
    const stillRefused = new Set(this.outbox.refusals().map(({ key }) => key));
    const failures: Refusal[] = [];
    for (const entry of entries.filter(({ key }) => stillRefused.has(key))) {
      const result = orRefusal(() => this.editor.enqueue(this.editor.entryFor(writeOf(entry), entry.restores)));
      if (result instanceof Refusal) failures.push(result);
      else this.outbox.discard(entry.key);
    }
    this.copy.replay();
    return failures;
  }

  /** The user may have deleted or shared what holds these records only because the refused write had dealt with them. */
  private holdWhatFollows(ids: readonly string[]): void {
    const pending = this.outbox.pending();
    if (!ids.some((id) => this.copy.replica.get(id))) return;
    const overlay = this.copy.overlayOf([]);
    for (const entry of pending) {
      const trial = overlay.tryOut(entry);
      if (trial instanceof Refusal) continue;
      const named = idsNamedBy(entry.write);
      const live = ids.filter((id) => overlay.records.get(id)?.state === 'live');
      const isShared = live.some((id) => isPrivate(overlay.records, id) && !isPrivate(trial.after, id));
      const isDeleted = live.some((id) => !named.includes(id) && trial.after.get(id)?.state !== 'live');
      const message = `An earlier edit in it was not saved, so it was ${isShared ? 'not shared' : 'kept'}`;
      const mustHold = entry.unsent && (isShared || isDeleted);
      if (!mustHold) overlay.commit(trial);
      else if (this.isUndone(entry)) this.outbox.discard(entry.key);
      else this.keep(entry, { status: 409, message, reason: 'changed' });
    }
  }

  private keep(entry: QueuedWrite, refused: Refused): QueuedWrite | undefined {
    if (!this.isWorthKeeping(entry, refused)) return undefined;
    const { key, write, turn, subject, within, restores } = entry;
    // A record that has gone private leaves nothing behind but what this user typed.
    const context = refused.status === 404 ? {} : { subject, within, restores };
    const kept = { key, write, turn, ...context, refusal: refused.message, reason: refused.reason };
    this.outbox.markRefused(kept);
    return kept;
  }

  private isUndone({ key }: QueuedWrite): boolean {
    return this.outbox.pending().some(({ write }) => write.op === 'takeBack' && key.startsWith(write.of));
  }

  private isWorthKeeping(entry: QueuedWrite, refused: Refused): boolean {
    const { write } = entry;
    if (this.isUndone(entry)) return false;
    if (!losesNothing(write, refused)) return true;
    // A tick still belongs with the refused write that would have made its record.
    const ids = idsNamedBy(write);
    return this.outbox.refusals().some((earlier) => earlier.write.op === 'create' && ids.includes(earlier.write.id));
  }
}
