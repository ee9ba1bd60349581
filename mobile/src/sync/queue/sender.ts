import { commandsOf, ENTITY_RULES, type RefusalStatus, type WriteAnswer } from '@couples/domain';
import type { ApiCall, Reply } from '../../services/api-client';
import type { SyncPorts } from '../ports';
import { backoffMs, Timer } from '../timer';
import type { Outbox } from './outbox';
import type { QueuedWrite, Refused } from './queued-write';

const FINAL_REFUSALS = [400, 403, 404, 409, 413];
/** How long a write can go unanswered before the user is told. */
const PATIENCE_MS = 5000;

export function callFor(householdId: string, { key, write }: Pick<QueuedWrite, 'key' | 'write'>): ApiCall {
  const collection = `/households/${householdId}/${ENTITY_RULES[write.entity].collection}`;
  const call = (method: ApiCall['method'], path: string, body: object): ApiCall => ({
    method,
    path: collection + path,
    body: { ...body, editedAt: write.editedAt, base: write.base, private: write.private },
    idempotencyKey: key,
  });
  if (write.op === 'create') return call('POST', '', { id: write.id, fields: write.fields });
  if (write.op === 'patch') return call('PATCH', `/${write.id}`, { fields: write.fields });
  if (write.op === 'patchMany') return call('PATCH', '', { ids: write.ids, fields: write.fields });
  if (write.op === 'takeBack') return call('POST', '/take-back', { ids: write.ids, of: write.of });
  const { entity, name, ids, args } = write;
  if (commandsOf(entity)[name]?.actsOn === 'one') return call('POST', `/${ids[0]}/${name}`, { args });
  return call('POST', `/${name}`, { ids, args });
}

interface SenderEvents {
  onAnswered(entry: QueuedWrite, answer: WriteAnswer): void;
  onRefused(entry: QueuedWrite, refused: Refused): void;
  /** `problem` is the reason, when the server is there and has given one. */
  onReachability(isReachable: boolean, problem?: string): void;
  onSignedOut(): void;
}

/**
 * Sends the queue in order, one write at a time. A write leaves for the first time only while the server is known
 * to be answering, since one that has surely not left can still be made private or withdrawn.
 */
export class Sender {
  private readonly retry: Timer;
  private readonly patience: Timer;
  /** Stands for the request under way. The reply to any other is ignored. */
  private attempt: object | undefined;
  private failures = 0;
  private isInTouch = false;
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
    this.isInTouch = isInTouch;
    if (isInTouch && this.outbox.head?.unsent) this.nudge();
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
    if (this.outbox.head.unsent && !this.isInTouch) return;

    const attempt = {};
    this.attempt = attempt;
    const entry = await this.outbox.takeHead();
    if (this.attempt !== attempt) return;
    if (!entry) return this.restart();
    const reply = await this.ports.api<WriteAnswer>(callFor(this.householdId, entry));
    if (this.attempt !== attempt) return;
    this.attempt = undefined;
    this.take(entry, reply);
  }

  private take(entry: QueuedWrite, reply: Reply<WriteAnswer>): void {
    if (reply.kind === 'unreachable') return this.retryLater(reply.problem);
    if (reply.kind === 'ok') this.events.onAnswered(entry, reply.body);
    else if (reply.status === 401) return this.events.onSignedOut();
    else if (!FINAL_REFUSALS.includes(reply.status)) return this.retryLater(reply.message);
    else this.events.onRefused(entry, { ...reply, status: reply.status as RefusalStatus });
    this.isInTouch = true;
    this.noteProgress();
    this.nudge();
  }

  private noteProgress(): void {
    this.failures = 0;
    this.patience.clear();
    this.events.onReachability(true);
  }

  private retryLater(problem: string | undefined): void {
    this.isInTouch = false;
    this.failures += 1;
    this.patience.clear();
    this.events.onReachability(false, problem);
    this.retry.set(backoffMs(this.failures), () => this.nudge());
  }
}
