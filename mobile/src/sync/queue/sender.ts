import { NOT_A_MEMBER, type BatchAnswer, type RefusalStatus, type WriteAnswer } from '@couples/domain';
import type { Reply } from '../../services/api-client';
import type { SyncPorts } from '../ports';
import { backoffMs, Timer } from '../timer';
import { callFor } from './calls';
import type { Outbox } from './outbox';
import type { QueuedWrite } from './queued-write';

const FINAL_REFUSALS = [400, 403, 404, 409, 413];
/** How long a write can go unanswered before the user is told. */
const PATIENCE_MS = 5000;

interface SenderEvents {
  onAnswered(batch: QueuedWrite[], answer: BatchAnswer): void;
  /** `problem` is the reason, when the server is there and has given one. */
  onReachability(isReachable: boolean, problem?: string): void;
  /** The server does not know the session or the membership. */
  onTurnedAway(): void;
}

/**
 * Sends the queue in order, one request at a time. A write leaves for the first time only while the server is known
 * to be answering, since one that has surely not left can still be made private or withdrawn.
 */
export class Sender {
  private readonly retry: Timer;
  private readonly patience: Timer;
  /** Stands for the request under way. The reply to any other is ignored. */
  private attempt: object | undefined;
  private failures = 0;
  private isInTouch = false;
  /** The last request failed, and nothing has been heard since. */
  private hasJustFailed = false;
  private isStopped = false;

  constructor(
    private readonly ports: SyncPorts,
    private readonly householdId: string,
    private readonly outbox: Outbox,
    private readonly events: SenderEvents,
  ) {
    this.retry = new Timer(ports.clock);
    this.patience = new Timer(ports.clock);
  }

  /** Sends now, unless a request is under way. */
  nudge(): void {
    if (!this.attempt) void this.sendHead();
  }

  /** Gives up on the request under way, which may hang on a network that is gone, and sends now. */
  restart(): void {
    this.failures = 0;
    void this.sendHead();
  }

  setInTouch(isInTouch: boolean): void {
    const isNews = !this.isInTouch || this.outbox.head?.unsent;
    this.isInTouch = isInTouch;
    this.hasJustFailed = false;
    if (isInTouch && isNews) this.nudge();
  }

  stop(): void {
    this.isStopped = true;
    this.attempt = undefined;
    this.retry.clear();
    this.patience.clear();
  }

  private async sendHead(): Promise<void> {
    this.retry.clear();
    this.attempt = undefined;
    if (this.isStopped) return;
    if (!this.outbox.head) return this.noteProgress();
    if (this.failures === 0 && !this.patience.isSet) {
      this.patience.set(PATIENCE_MS, () => this.events.onReachability(false));
    }
    if (!this.isInTouch || (this.outbox.head.unsent && this.hasJustFailed)) return;

    const attempt = {};
    this.attempt = attempt;
    const batch = await this.outbox.takeBatch();
    if (this.attempt !== attempt) return;
    if (batch.length === 0) return this.restart();
    const reply = await this.ports.api<WriteAnswer | BatchAnswer>(callFor(this.householdId, ...batch));
    if (this.attempt !== attempt) return;
    this.attempt = undefined;
    this.take(batch, reply);
  }

  private take(batch: QueuedWrite[], reply: Reply<WriteAnswer | BatchAnswer>): void {
    if (reply.kind === 'unreachable') return this.retryLater(reply.problem);
    if (reply.kind === 'ok') {
      const { body } = reply;
      this.events.onAnswered(batch, 'results' in body ? body : { changes: body.changes, results: [body] });
    } else if (reply.status === 401 || reply.message === NOT_A_MEMBER) {
      this.retryLater(undefined);
      return this.events.onTurnedAway();
    } else if (batch.length === 1 && FINAL_REFUSALS.includes(reply.status)) {
      this.events.onAnswered(batch, { changes: [], results: [{ ...reply, status: reply.status as RefusalStatus }] });
    } else return this.retryLater(reply.message);
    this.hasJustFailed = false;
    this.noteProgress();
    this.nudge();
  }

  private noteProgress(): void {
    this.failures = 0;
    this.patience.clear();
    this.events.onReachability(true);
  }

  private retryLater(problem: string | undefined): void {
    this.hasJustFailed = true;
    this.failures += 1;
    this.patience.clear();
    this.events.onReachability(false, problem);
    this.retry.set(backoffMs(this.failures), () => this.nudge());
  }
}
