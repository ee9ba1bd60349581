import {
  changedFields,
  CLOCK_TOLERANCE_MS,
  type BatchAnswer,
  type Gesture,
  type LostStretch,
  type NotificationMessage,
} from '@couples/domain';
import { createStore } from 'zustand/vanilla';
import { Cache } from './cache/cache';
import type { Ending } from './catch-up';
import { Editor, type Applied, type SubmitOptions } from './editor';
import type { Glance } from './glance';
import { LocalCopy } from './local-copy';
import { Pacer } from './pacer';
import type { Identity, SyncPorts } from './ports';
import { Acknowledgements } from './queue/acknowledgements';
import { Outbox } from './queue/outbox';
import { QueueStorage } from './queue/queue-storage';
import type { QueuedWrite } from './queue/queued-write';
import { Sender } from './queue/sender';
import { Receiver } from './receiver';
import { recordsLostIn } from './recovery/lost-records';
import { Recovery } from './recovery/recovery';
import { Refusals } from './refusals';
import { Replica } from './replica';
import { removeWorkspace, workspacePrefix } from './storage-keys';
import { AT_START, type SyncState } from './sync-state';
import { Timer } from './timer';
import type { View } from './view';

export type { Applied, SyncState };

const SAVE_DELAY_MS = 200;

/** One user's copy of one household: shows writes at once, sends them, and follows the server. */
export class Workspace {
  readonly store = createStore<SyncState>(() => AT_START);
  readonly view: View;
  readonly outbox: Outbox;
  readonly refusals: Refusals;
  readonly recovery: Recovery;

  private readonly replica: Replica;
  private readonly cache: Cache;
  private readonly copy: LocalCopy;
  private readonly editor: Editor;
  private readonly sender: Sender;
  private readonly receiver: Receiver;
  private readonly acknowledgements: Acknowledgements;
  private readonly saveTimer: Timer;
  private readonly pacer: Pacer;
  private readonly unheard: NotificationMessage[] = [];
  private notify: ((message: NotificationMessage) => void) | undefined;
  private isStopped = true;
  private savedCount = 0;

  constructor(
    readonly identity: Identity,
    private readonly ports: SyncPorts,
  ) {
    const prefix = workspacePrefix(identity);
    this.saveTimer = new Timer(ports.clock);
    this.pacer = new Pacer(ports.clock, () => this.copy.replay());
    this.acknowledgements = new Acknowledgements(ports, prefix, identity.householdId);
    this.replica = new Replica((id, isNews) => {
      this.copy.noteChange(id);
      if (isNews) this.cache.noteChange(id);
    });
    this.cache = new Cache(ports, prefix, this.replica, {
      onProgress: () => this.copy.replay(),
      onLoaded: (isBehind) => {
        this.absorb();
        if (isBehind) this.reconnect();
      },
    });
    this.outbox = new Outbox(
      new QueueStorage(ports.storage, prefix, {
        makeRoom: () => (ports.bulkStorage ? Promise.resolve() : this.cache.drop()),
        onSaved: (canSave) => this.report({ canSave }),
      }),
    );
    this.copy = new LocalCopy(this.replica, this.outbox, identity.userId, () => this.reportView());
    this.view = this.copy.view;
    this.editor = new Editor(this.copy, this.outbox, {
      now: () => this.now(),
      newId: () => this.newId(),
      onQueued: () => this.sender.nudge(),
    });
    this.refusals = new Refusals(this.editor, this.copy, this.outbox, () => this.now());
    const { editor, copy, outbox, refusals } = this;
    this.recovery = new Recovery(ports, prefix, { editor, copy, outbox, refusals });
    this.sender = new Sender(ports, identity.householdId, this.outbox, {
      onAnswered: (batch, answer) => this.takeAnswer(batch, answer),
      onReachability: (canSend, sendProblem) => this.report({ canSend, sendProblem }),
      onTurnedAway: () => this.receiver.restart(),
    });
    this.receiver = new Receiver(ports, identity.householdId, this.replica, {
      onProgress: () => this.absorb(),
      onNotification: (message) => this.passOn(message),
      onContact: (isInTouch) => this.sender.setInTouch(isInTouch && !this.recovery.isHoldingQueue),
      onReachability: (canReceive, receiveProblem) =>
        this.report({ canReceive, receiveProblem, ...(canReceive && { stranded: undefined }) }),
      startOver: (lost) => this.startOver(lost),
      onClockOffset: (offset) => this.correctClock(offset),
      onStranded: (stranded) => this.report({ stranded, canReceive: false }),
      onEnded: (ending) => this.end(ending),
    });
  }

  /** Resolves once the stored copy shows, without waiting for the network or for a long history. */
  async open(): Promise<void> {
    await this.load();
    this.isStopped = false;
    this.recovery.noteChange();
    this.reconnect();
  }

  /** Shows all of the stored copy, and syncs nothing. */
  async read(): Promise<void> {
    await this.load();
    await this.cache.finishLoading();
    this.copy.replay();
  }

  /** For when the network has changed or the app has returned. */
  async wake(): Promise<void> {
    this.reconnect();
    await this.outbox.load();
    this.editor.adoptQueue();
    this.copy.replay();
    this.sender.nudge();
  }

  /** The summary of what was missed can come before the screens are up, so it waits for them. */
  onNotification(listener: (message: NotificationMessage) => void): () => void {
    this.notify = listener;
    for (const message of this.unheard.splice(0)) listener(message);
    return () => {
      this.notify = undefined;
    };
  }

  /** The server's time, as nearly as this phone knows it. */
  now(): number {
    return this.ports.clock.now() + this.replica.clockOffset;
  }

  newId(): string {
    return this.ports.newId();
  }

  /** For an edit that begins now and is submitted later: of this record, or of something to go inside it. */
  glance(id: string): Glance {
    return this.copy.glance([id]);
  }

  /** Shows a write at once and queues it, or throws a Refusal. */
  submit(gesture: Gesture, options?: SubmitOptions): Applied {
    return this.editor.submit(gesture, options);
  }

  /** For a gesture of many writes: the screens hear of them once. */
  inOneGo<T>(work: () => T): T {
    return this.copy.gather(work);
  }

  /** For text whose field may be gone by now: a refusal is kept with the text, like one from the server. */
  submitOrKeep(gesture: Gesture, glance?: Glance): void {
    this.refusals.submitOrKeep(gesture, glance);
  }

  dependentsOf(keys: readonly string[]): QueuedWrite[] {
    return this.copy.dependentsOf(keys);
  }

  /** Gives up on waiting writes. */
  discard(keys: readonly string[]): void {
    const wasUnderWay = keys.includes(this.outbox.head?.key ?? '');
    this.editor.discard(keys);
    if (wasUnderWay) this.reconnect();
  }

  async save(): Promise<void> {
    this.saveTimer.clear();
    this.savedCount = this.replica.records.size;
    await this.acknowledgements.add(await this.outbox.releaseAnswered(() => this.cache.save()));
  }

  /** Stops syncing and leaves the queue and cache for next time. */
  close(): Promise<void> {
    this.isStopped = true;
    for (const part of [this.sender, this.receiver, this.pacer, this.recovery]) part.stop();
    return this.cache.finishLoading().then(() => this.save());
  }

  /** Stops, and keeps only the queue, for when the same user signs in again. */
  async forgetRecords(): Promise<void> {
    await this.close();
    await this.cache.drop();
  }

  /** Stops, and removes the household from this phone. */
  async forget(): Promise<void> {
    await this.forgetRecords();
    await removeWorkspace(this.ports, this.identity);
  }

  private async load(): Promise<void> {
    await Promise.all([this.outbox.load(), this.recovery.load(), this.cache.load()]);
    this.editor.adoptQueue();
    this.copy.replay();
  }

  private reconnect(): void {
    if (this.isStopped) return;
    this.receiver.restart();
    this.sender.restart();
  }

  private takeAnswer(batch: QueuedWrite[], { changes, results }: BatchAnswer): void {
    for (const change of changes) this.replica.apply(change);
    this.refusals.take(batch, results);
    this.absorb();
  }

  private async startOver(lost: LostStretch | undefined): Promise<void> {
    await this.cache.finishLoading();
    const { feed } = this.replica;
    const records = lost ? recordsLostIn(this.replica, lost) : [];
    if (lost && records.length > 0) {
      await this.recovery.begin({ cause: 'wentBack', until: lost.until, noticedAt: this.now(), records });
    }
    // A newer connection may have done this while the records were being stored.
    if (this.replica.feed !== feed) return;
    // An answer still on its way would bring back what the server no longer has.
    this.sender.restart();
    this.cache.startOver();
    this.savedCount = 0;
    this.copy.replay();
  }

  private correctClock(offset: number): void {
    const setBack = this.replica.clockOffset - offset;
    this.replica.clockOffset = offset;
    if (setBack > CLOCK_TOLERANCE_MS) this.editor.setClockBack(setBack);
  }

  private passOn(message: NotificationMessage): void {
    // It is worded from the view, which may still be gathering the changes that it speaks of.
    if (this.copy.isStale) this.copy.replay();
    if (this.notify) this.notify(message);
    else this.unheard.push(message);
  }

  private end(ending: Ending): void {
    void this.close();
    this.copy.replay();
    this.report({ ended: ending });
  }

  private absorb(): void {
    if (this.isStopped) return;
    // Each save of a download rewrites nearly all of it, so it waits until there is twice as much.
    const isWorthSaving = this.replica.feed.isWhole || this.replica.records.size >= 2 * this.savedCount;
    if (isWorthSaving && !this.saveTimer.isSet) this.saveTimer.set(SAVE_DELAY_MS, () => void this.save());
    this.pacer.request(this.outbox.size);
    this.recovery.noteChange();
  }

  private reportView(): void {
    const { feed, isLoading, hasCaughtUp, records } = this.replica;
    const isWhole = feed.isWhole && !isLoading;
    const total = feed.isWhole ? this.cache.count : feed.total;
    this.store.setState(({ revision, hasSynced }) => ({
      revision: revision + 1,
      ownEdits: this.editor.editCount,
      hasCurrent: feed.hasCurrent,
      isWhole,
      hasSynced: hasSynced || (isWhole && hasCaughtUp),
      progress: total && !isWhole ? Math.min(1, records.size / total) : undefined,
      waiting: this.outbox.size,
      refused: this.outbox.refusedCount,
    }));
  }

  private report(news: Partial<SyncState>): void {
    if (changedFields(this.store.getState(), news).length > 0) this.store.setState(news);
  }
}
