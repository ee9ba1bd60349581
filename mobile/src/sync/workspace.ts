import {
  changedFields,
  fieldsSchemas,
  idsNamedBy,
  parseOrRefuse,
  Refusal,
  type Change,
  type Gesture,
  type NotificationMessage,
  type RecordEdit,
  type Stored,
} from '@couples/domain';
import { createStore } from 'zustand/vanilla';
import { Cache } from './cache';
import type { Glance } from './glance';
import { Outbox, type QueuedWrite } from './outbox';
import { Overlay } from './overlay';
import { Pacer } from './pacer';
import type { Identity, SyncPorts } from './ports';
import { Receiver, type Ending } from './receiver';
import { Replica } from './replica';
import { reversalsOf } from './reversal';
import { Sender } from './sender';
import { removeUnder, workspacePrefix } from './storage-keys';
import { Timer } from './timer';
import { View } from './view';
import { nameOf } from './write-wording';

const SAVE_DELAY_MS = 200;

export interface SyncState {
  /** Rises whenever the view may have changed. */
  revision: number;
  /** False until the first download has finished. */
  isWhole: boolean;
  canReceive: boolean;
  canSend: boolean;
  /** False while storage is too full to hold the queue. */
  canSave: boolean;
  waiting: number;
  refused: number;
  ended?: Ending;
}

export interface Applied {
  edits: RecordEdit[];
  undo(): void;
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

  private readonly replica: Replica;
  private readonly cache: Cache;
  private readonly sender: Sender;
  private readonly receiver: Receiver;
  private readonly saveTimer: Timer;
  private readonly pacer: Pacer;
  private readonly staleIds = new Set<string>();
  private readonly unheard: NotificationMessage[] = [];
  private notify: ((message: NotificationMessage) => void) | undefined;
  private overlay: Overlay;
  private isStopped = false;

  constructor(
    readonly identity: Identity,
    private readonly ports: SyncPorts,
  ) {
    const prefix = workspacePrefix(identity);
    this.saveTimer = new Timer(ports.clock);
    this.pacer = new Pacer(ports.clock, () => this.replay());
    this.replica = new Replica((id) => {
      this.staleIds.add(id);
      this.cache.noteChange(id);
    });
    this.cache = new Cache(ports, prefix, this.replica);
    this.overlay = new Overlay(this.replica.records, identity.userId);
    this.view = new View(this.overlay);
    this.outbox = new Outbox(ports.storage, prefix, {
      makeRoom: () => this.cache.drop(),
      onSaved: (canSave) => this.report({ canSave }),
    });
    this.sender = new Sender(ports, identity.householdId, this.outbox, {
      onAnswered: (entry, changes) => this.takeAnswer(entry, changes),
      onRefused: (entry, status, message) => this.takeRefusal(entry, status, message),
      onReachability: (canSend) => this.report({ canSend }),
      onSignedOut: () => this.end('signedOut'),
    });
    this.receiver = new Receiver(ports, identity.householdId, this.replica, {
      onProgress: () => this.absorb(),
      onNotification: (message) => this.passOn(message),
      onReachability: (canReceive) => {
        if (canReceive && !this.store.getState().canReceive) this.sender.nudge();
        this.report({ canReceive });
      },
      onEnded: (ending) => this.end(ending),
    });
  }

  /** Resolves once the stored copy shows, without waiting for the network. */
  async open(): Promise<void> {
    await Promise.all([this.cache.load(), this.outbox.load()]);
    for (const { id } of this.replica.records.own()) this.staleIds.add(id);
    this.replay();
    this.reconnect();
  }

  /** For when the network has changed or the app has returned. */
  async wake(): Promise<void> {
    this.reconnect();
    await this.outbox.load();
    this.replay();
    this.sender.nudge();
  }

  /** The summary of what was missed can come before the screens are up, so it waits for them. */
  onNotification(listener: (message: NotificationMessage) => void): () => void {
    this.notify = listener;
    for (const message of this.unheard.splice(0)) listener(message);
    return () => (this.notify = undefined);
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
    return { wasPrivate: this.view.isPrivate(id) };
  }

  /** Shows a write at once and queues it, or throws a Refusal. */
  submit(unchecked: Gesture, options: { restores?: Stored[]; glance?: Glance } = {}): Applied {
    const gesture = checked(unchecked);
    const editedAt = Math.max(this.now(), this.replica.newestSeen + 1, this.outbox.latestEditedAt + 1);
    const ids = idsNamedBy(gesture);
    const subject = ids.length === 1 ? nameOf(this.overlay.records.get(ids[0] ?? '')?.fields) : undefined;
    const entry: QueuedWrite = {
      key: this.newId(),
      write: { ...gesture, editedAt },
      subject,
      restores: options.restores,
    };

    const { edits, isPrivate } = this.overlay.applyNew(entry);
    if (isPrivate || options.glance?.wasPrivate) entry.write.private = true;
    this.outbox.add(entry);
    this.sender.nudge();
    this.show([...ids, ...edits.map(({ after }) => after.id)]);
    return {
      edits,
      undo: () => {
        for (const reversal of reversalsOf(gesture, edits)) this.submit(reversal.gesture, reversal);
      },
    };
  }

  /** For text whose field may be gone by now: a refusal is kept with the text, like one from the server. */
  submitOrKeep(gesture: Gesture, glance?: Glance): void {
    try {
      this.submit(gesture, { glance });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.takeRefusal({ key: this.newId(), write: { ...gesture, editedAt: this.now() } }, error.status, error.message);
    }
  }

  /** Gives up on a stuck write, or dismisses a refused one. */
  discard(key: string): void {
    const wasHead = this.outbox.head?.key === key;
    this.outbox.discard(key);
    this.replay();
    if (wasHead) this.sender.restart();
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

  private takeAnswer({ key }: QueuedWrite, changes: Change[]): void {
    for (const change of changes) this.replica.apply(change);
    this.outbox.markAnswered(key);
    this.absorb();
  }

  private takeRefusal({ key, write, subject }: QueuedWrite, status: number, refusal: string): void {
    // A record that has gone private leaves nothing behind but what this user typed.
    this.outbox.markRefused({ key, write, refusal, subject: status === 404 ? undefined : subject });
    this.absorb();
  }

  private passOn(message: NotificationMessage): void {
    // It is worded from the view, which may still be gathering the changes that it speaks of.
    if (this.staleIds.size > 0) this.replay();
    if (this.notify) this.notify(message);
    else this.unheard.push(message);
  }

  private end(ending: Ending): void {
    void this.close();
    this.replay();
    this.report({ ended: ending });
  }

  private absorb(): void {
    if (!this.saveTimer.isSet) this.saveTimer.set(SAVE_DELAY_MS, () => void this.save());
    this.pacer.request(this.outbox.size);
  }

  private replay(): void {
    const old = this.overlay;
    this.overlay = new Overlay(this.replica.records, this.identity.userId);
    for (const entry of this.outbox.pending()) this.overlay.replay(entry);
    for (const { records, pendingIds } of [old, this.overlay]) {
      for (const { id } of records.own()) this.staleIds.add(id);
      for (const id of pendingIds) this.staleIds.add(id);
    }
    const ids = [...this.staleIds];
    this.staleIds.clear();
    this.show(ids);
  }

  private show(ids: string[]): void {
    this.view.refresh(this.overlay, ids);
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

function checked(gesture: Gesture): Gesture {
  if (gesture.op === 'step') return gesture;
  const schemas = fieldsSchemas(gesture.entity);
  return {
    ...gesture,
    fields: parseOrRefuse(gesture.op === 'create' ? schemas.create : schemas.patch, gesture.fields),
  };
}
