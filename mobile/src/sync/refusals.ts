import {
  idsNamedBy,
  nameOf,
  orRefusal,
  Refusal,
  refusalAfterRefused,
  type BatchResult,
  type Gesture,
  type Write,
} from '@couples/domain';
import type { Editor } from './editor';
import type { Glance } from './glance';
import type { LocalCopy } from './local-copy';
import type { Outbox } from './queue/outbox';
import { losesNothing, narrowed, type QueuedWrite, type Refused } from './queue/queued-write';

/** The writes that were refused: which are worth keeping, and what the user can do about them. */
export class Refusals {
  /** For while a missing record may yet be put back, so that even a tick on it is worth trying again. */
  keepsAll = false;
  private readonly listeners = new Set<(entry: QueuedWrite) => void>();

  constructor(
    private readonly editor: Editor,
    private readonly copy: LocalCopy,
    private readonly outbox: Outbox,
    private readonly now: () => number,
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

  /** Takes the server's result for each write of a batch out of the queue. */
  take(batch: readonly QueuedWrite[], results: readonly BatchResult[]): void {
    const refusedIds: string[] = [];
    for (const [index, entry] of batch.entries()) {
      const result = results[index];
      if (!result || !this.outbox.has(entry.key)) continue;
      if ('status' in result) {
        refusedIds.push(...idsNamedBy(entry.write));
        this.takeWhole(entry, result);
        continue;
      }
      this.outbox.markAnswered(entry.key);
      for (const { id, ...refused } of result.refused ?? []) {
        refusedIds.push(id);
        this.takePart(entry, id, refused);
      }
    }
    this.holdWhatFollows(refusedIds.filter((id) => this.copy.replica.get(id)));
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

  private takeWhole(entry: QueuedWrite, refused: Refused): void {
    const kept = this.keep(entry, refused);
    if (kept) for (const listener of this.listeners) listener(kept);
    else this.outbox.discard(entry.key);
  }

  /** A record that a write on many left alone becomes a refused write of its own. */
  private takePart(entry: QueuedWrite, id: string, refused: Refused): void {
    const record = this.copy.replica.get(id);
    const part = narrowed(entry, (other) => other === id);
    if (part)
      this.keep({ ...part, key: `${entry.key}.${id}`, subject: record ? nameOf(record) : part.subject }, refused);
  }

  /** For records whose edits came to nothing. It does for the unsent writes what the server does within a batch. */
  holdWhatFollows(ids: readonly string[]): void {
    if (ids.length === 0) return;
    const overlay = this.copy.overlayOf([]);
    for (const entry of this.outbox.pending()) {
      const trial = overlay.tryOut(entry);
      if (trial instanceof Refusal) continue;
      const refusal = entry.unsent && refusalAfterRefused(entry.write, ids, overlay.records, trial.after);
      if (!refusal) overlay.commit(trial);
      else if (this.isUndone(entry)) this.outbox.discard(entry.key);
      else this.keep(entry, refusal);
    }
  }

  private keep(entry: QueuedWrite, refused: Refused): QueuedWrite | undefined {
    if (!this.isWorthKeeping(entry, refused)) return undefined;
    const { key, write, turn, subject, within, restores } = entry;
    // A record that has gone private leaves nothing behind but what this user typed.
    const context = refused.status === 404 ? {} : { subject, within, restores };
    const kept = {
      key,
      write,
      turn,
      ...context,
      refusal: refused.message,
      reason: refused.reason,
      refusedAt: this.now(),
    };
    this.outbox.markRefused(kept);
    return kept;
  }

  private isUndone({ key }: QueuedWrite): boolean {
    return this.outbox.pending().some(({ write }) => write.op === 'takeBack' && key.startsWith(write.of));
  }

  private isWorthKeeping(entry: QueuedWrite, refused: Refused): boolean {
    const { write } = entry;
    if (this.isUndone(entry)) return false;
    if (!losesNothing(write, refused) || (this.keepsAll && write.op !== 'putBack')) return true;
    // A tick still belongs with the refused write that would have made its record.
    const ids = idsNamedBy(write);
    return this.outbox.refusals().some((earlier) => earlier.write.op === 'create' && ids.includes(earlier.write.id));
  }
}
