import { changedFields, type Gesture, type NotificationMessage, type WriteAnswer } from '@couples/domain';
import { createStore } from 'zustand/vanilla';
import { Cache } from './cache';
import { Editor, type Applied, type SubmitOptions } from './editor';
import type { Glance } from './glance';
import { LocalCopy } from './local-copy';
import { Pacer } from './pacer';
import type { Identity, SyncPorts } from './ports';
import { Outbox } from './queue/outbox';
import { QueueStorage } from './queue/queue-storage';
import type { QueuedWrite, Refused } from './queue/queued-write';
import { Sender } from './queue/sender';
import { Receiver, type Ending } from './receiver';
import { Refusals } from './refusals';
import { Replica } from './replica';
import { removeUnder, workspacePrefix } from './storage-keys';
import { Timer } from './timer';
import type { View } from './view';

export type { Applied };

const SAVE_DELAY_MS = 200;

export interface SyncState {
  /** Rises whenever the view may have changed. */
  revision: number;
  /** False until the first download has finished. */
  isWhole: boolean;
  canReceive: boolean;
  canSend: boolean;
  /** Why not, when the server is there and the reason is known. */
  receiveProblem?: string;
  sendProblem?: string;
  /** False while storage is too full to hold the queue. */
  canSave: boolean;
  waiting: number;
  refused: number;
  ended?: Ending;
}

/** One user's copy of one household: shows writes at once, sends them, and follows the server. */
export class Workspace {
  readonly store = createStore<SyncState>(() => ({
    revision: 0,
    isWhole: false,
    canReceive: true,
    canSend: true,
    canSave: true,
    waiting: 0,
    refused: 0,
  }));
  readonly view: View;
  readonly outbox: Outbox;
  readonly refusals: Refusals;

  private readonly replica: Replica;
  private readonly cache: Cache;
  private readonly copy: LocalCopy;
  private readonly editor: Editor;
  private readonly sender: Sender;
  private readonly receiver: Receiver;
  private readonly saveTimer: Timer;
  private readonly pacer: Pacer;
  private readonly unheard: NotificationMessage[] = [];
  private notify: ((message: NotificationMessage) => void) | undefined;
  private isStopped = false;

  constructor(
    readonly identity: Identity,
    private readonly ports: SyncPorts,
  ) {
    const prefix = workspacePrefix(identity);
    this.saveTimer = new Timer(ports.clock);
    this.pacer = new Pacer(ports.clock, () => this.copy.replay());
    this.replica = new Replica((id) => {
      this.copy.noteChange(id);
      this.cache.noteChange(id);
    });
    this.cache = new Cache(ports, prefix, this.replica);
    this.outbox = new Outbox(
      new QueueStorage(ports.storage, prefix, {
        makeRoom: () => this.cache.drop(),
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
    this.refusals = new Refusals(this.editor, this.copy, this.outbox);
    this.sender = new Sender(ports, identity.householdId, this.outbox, {
      onAnswered: (entry, answer) => this.takeAnswer(entry, answer),
      onRefused: (entry, refused) => this.takeRefusal(entry, refused),
      onReachability: (canSend, sendProblem) => this.report({ canSend, sendProblem }),
      onSignedOut: () => this.end('signedOut'),
    });
    this.receiver = new Receiver(ports, identity.householdId, this.replica, {
      onProgress: () => this.absorb(),
      onNotification: (message) => this.passOn(message),
      onContact: (isInTouch) => this.sender.setInTouch(isInTouch),
      onReachability: (canReceive, receiveProblem) => {
        if (canReceive && !this.store.getState().canReceive) this.sender.nudge();
        this.report({ canReceive, receiveProblem });
      },
      onEnded: (ending) => this.end(ending),
    });
  }

  /** Resolves once the stored copy shows, without waiting for the network. */
  async open(): Promise<void> {
    await Promise.all([this.cache.load(), this.outbox.load()]);
    for (const { id } of this.replica.records.own()) this.copy.noteChange(id);
    this.editor.adoptQueue();
    this.copy.replay();
    this.reconnect();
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

  /** The waiting writes that apply now, and would not without these. */
  dependentsOf(keys: readonly string[]): QueuedWrite[] {
    const [whole, without] = [this.copy.overlayOf([]), this.copy.overlayOf([])];
    const dependents: QueuedWrite[] = [];
    for (const entry of this.outbox.pending()) {
      const applies = whole.replay(entry) !== undefined;
      if (keys.includes(entry.key)) continue;
      const wouldApply = without.replay(entry) !== undefined;
      if (applies && !wouldApply) dependents.push(entry);
    }
    return dependents;
  }

  /** Gives up on waiting writes. */
  discard(keys: readonly string[]): void {
    const wasUnderWay = keys.includes(this.outbox.head?.key ?? '');
    this.editor.discard(keys);
    if (wasUnderWay) this.reconnect();
  }

  save(): Promise<void> {
    this.saveTimer.clear();
    return this.outbox.releaseAnswered(() => this.cache.save());
  }

  /** Stops syncing and leaves the queue and cache for next time. */
  close(): Promise<void> {
    this.isStopped = true;
    this.sender.stop();
    this.receiver.stop();
    this.pacer.stop();
    return this.save();
  }

  /** Stops, and keeps only the queue, for when the same user signs in again. */
  async forgetRecords(): Promise<void> {
    await this.close();
    await this.cache.drop();
  }

  /** Stops, and removes the household from this phone. */
  async forget(): Promise<void> {
    await this.forgetRecords();
    await removeUnder(this.ports.storage, workspacePrefix(this.identity));
  }

  private reconnect(): void {
    if (this.isStopped) return;
    this.receiver.restart();
    this.sender.restart();
  }

  private takeAnswer(entry: QueuedWrite, { changes, refused = [] }: WriteAnswer): void {
    for (const change of changes) this.replica.apply(change);
    this.outbox.markAnswered(entry.key);
    this.refusals.takeParts(entry, refused);
    this.absorb();
  }

  private takeRefusal(entry: QueuedWrite, refused: Refused): void {
    this.refusals.take(entry, refused);
    this.absorb();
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
    if (!this.saveTimer.isSet) this.saveTimer.set(SAVE_DELAY_MS, () => void this.save());
    this.pacer.request(this.outbox.size);
  }

  private reportView(): void {
    this.store.setState(({ revision }) => ({
      revision: revision + 1,
      isWhole: this.replica.isWhole,
      waiting: this.outbox.size,
      refused: this.outbox.refusedCount,
    }));
  }

  private report(news: Partial<SyncState>): void {
    if (changedFields(this.store.getState(), news).length > 0) this.store.setState(news);
  }
}
