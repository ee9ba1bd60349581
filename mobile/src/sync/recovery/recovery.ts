import { holderOf, isPrivate, orRefusal } from '@couples/domain';
import { createStore } from 'zustand/vanilla';
import type { Editor } from '../editor';
import type { LocalCopy } from '../local-copy';
import type { KeyValueStorage, SyncPorts } from '../ports';
import type { Outbox } from '../queue/outbox';
import type { Refusals } from '../refusals';
import { Timer } from '../timer';
import { readLoss, writeLoss, type Loss } from './loss-storage';
import { planFor, type LostRecord, type Plan, type PutBack } from './lost-records';

const REVIEW_DELAY_MS = 300;

export interface Offer extends Plan, Pick<Loss, 'cause' | 'isAccepted'> {}

interface Parts {
  editor: Editor;
  copy: LocalCopy;
  outbox: Outbox;
  refusals: Refusals;
}

/** Keeps what the server has lost until it is back or the user lets it go. */
export class Recovery {
  /** `closed` counts the losses that have been dealt with. */
  readonly store = createStore<{ offer?: Offer; closed: number }>(() => ({ closed: 0 }));
  private loss: Loss | undefined;
  private readonly prefix: string;
  private readonly storage: KeyValueStorage;
  private readonly timer: Timer;
  private readonly sentEffects = new Set<string>();
  private saved: Loss | undefined;

  constructor(
    private readonly ports: SyncPorts,
    prefix: string,
    private readonly parts: Parts,
  ) {
    this.prefix = `${prefix}lost/`;
    this.storage = ports.bulkStorage ?? ports.storage;
    this.timer = new Timer(ports.clock);
  }

  /** Until then the queue waits, so that nothing goes ahead of the privacy changes. */
  get isHoldingQueue(): boolean {
    return this.loss?.cause === 'wentBack' && !this.loss.hasHidden;
  }

  async load(): Promise<void> {
    this.saved = await readLoss(this.storage, this.prefix).catch(() => undefined);
    this.setLoss(this.saved);
  }

  /** Resolves once the records are stored, or cannot be. Those of an earlier loss stay too. */
  async begin(loss: Loss): Promise<void> {
    const byId = new Map([...(this.loss?.records ?? []), ...loss.records].map((record) => [record.id, record]));
    this.setLoss({ ...loss, records: [...byId.values()] });
    this.sentEffects.clear();
    await this.save();
  }

  /** For whenever the records or the queue have changed. */
  noteChange(): void {
    const { feed, isLoading } = this.parts.copy.replica;
    if (!this.loss || !feed.isWhole || isLoading) return;
    if (!this.loss.hasHidden) this.review();
    else if (!this.timer.isSet) this.timer.set(REVIEW_DELAY_MS, () => this.review());
  }

  accept(): void {
    if (this.loss) this.setLoss({ ...this.loss, isAccepted: true });
    this.review();
  }

  dismiss(): void {
    this.setLoss(undefined);
    void this.save();
    this.store.setState(({ closed }) => ({ offer: undefined, closed: closed + 1 }));
  }

  stop(): void {
    this.timer.clear();
  }

  private review(): void {
    const { copy, outbox, refusals } = this.parts;
    if (!this.loss || !copy.replica.feed.isWhole) return;
    if (copy.isStale) copy.replay();
    if (!this.loss.hasHidden) {
      this.setLoss({ ...this.loss, hasHidden: true });
      refusals.holdWhatFollows(this.loss.records.map(({ id }) => id));
      this.send(this.plan(this.exposed(this.loss.records)).ready);
    }
    const { cause, isAccepted, noticedAt, records } = this.loss;
    let plan = this.plan(records);
    if (isAccepted && plan.ready.length > 0) {
      this.send(plan.ready);
      refusals.retry(outbox.refusals().filter(({ refusedAt = 0 }) => refusedAt >= noticedAt));
      plan = { ready: [], left: plan.left };
    }
    const open = [...new Set([...plan.ready.map(({ lost }) => lost), ...plan.left])];
    if (open.length < records.length) this.setLoss({ ...this.loss, records: open });
    this.store.setState({ offer: open.length > 0 ? { ...plan, cause, isAccepted } : undefined });

    // The stored copy outlasts the queue, which may be too long for its own storage.
    if (outbox.size > 0) return;
    if (open.length === 0) this.dismiss();
    else void this.save();
  }

  private plan(records: readonly LostRecord[]): Plan {
    const { copy, editor } = this.parts;
    const { ready, left } = planFor(records, copy.overlay, {
      phone: editor.phoneName(),
      cursor: this.loss?.until ?? 0,
    });
    // What was sent and is still to do has lost to something later, which only the server could tell.
    const beaten = new Set(ready.filter(({ effect }) => this.sentEffects.has(effect)).map(({ lost }) => lost));
    return { ready: ready.filter(({ lost }) => !beaten.has(lost)), left: left.filter((lost) => !beaten.has(lost)) };
  }

  /** The private records that the server now shares, with the lost records that are to hold them. */
  private exposed(records: readonly LostRecord[]): LostRecord[] {
    const shown = this.parts.copy.overlay.records;
    const byId = new Map(records.map((record) => [record.id, record]));
    const needed = new Set(records.filter(({ id, copy }) => copy?.isPrivate && shown.get(id) && !isPrivate(shown, id)));
    for (const { copy } of needed) {
      const holder = copy && byId.get(holderOf(copy) ?? '');
      if (holder) needed.add(holder);
    }
    return [...needed];
  }

  private send(ready: readonly PutBack[]): void {
    const { copy, editor } = this.parts;
    for (const { effect } of ready) this.sentEffects.add(effect);
    copy.gather(() => {
      for (const { write } of ready) orRefusal(() => editor.enqueue(editor.entryFor(write)));
    });
  }

  private setLoss(loss: Loss | undefined): void {
    this.loss = loss;
    this.parts.refusals.keepsAll = loss !== undefined && !loss.isAccepted;
  }

  private async save(): Promise<void> {
    if (this.saved === this.loss) return;
    this.saved = this.loss;
    await writeLoss(this.storage, this.prefix, this.loss, this.ports.newId().slice(0, 8)).catch(() => undefined);
  }
}
