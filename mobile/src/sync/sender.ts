import { ENTITY_RULES, type Change, type WriteAnswer } from '@couples/domain';
import type { ApiCall } from '../services/api-client';
import type { Outbox, QueuedWrite } from './outbox';
import type { SyncPorts } from './ports';
import { backoffMs, Timer } from './timer';

const FINAL_REFUSALS = [400, 403, 404, 409, 413];

export function callFor(householdId: string, { key, write }: Pick<QueuedWrite, 'key' | 'write'>): ApiCall {
  const collection = `/households/${householdId}/${ENTITY_RULES[write.entity].collection}`;
  const call = (method: ApiCall['method'], path: string, body: object): ApiCall => ({
    method,
    path: collection + path,
    body: { ...body, editedAt: write.editedAt, private: write.private },
    idempotencyKey: key,
  });
  if (write.op === 'create') return call('POST', '', { id: write.id, fields: write.fields });
  if (write.op === 'patch') return call('PATCH', `/${write.id}`, { fields: write.fields });
  if (write.op === 'patchMany') return call('PATCH', '', { ids: write.ids, fields: write.fields });
  return call('POST', `/${write.id}/${write.step}`, {});
}

interface SenderEvents {
  onAnswered(entry: QueuedWrite, changes: Change[]): void;
  onRefused(entry: QueuedWrite, status: number, message: string): void;
  onReachability(isReachable: boolean): void;
  onSignedOut(): void;
}

/** Sends the queue in order, one write at a time. */
export class Sender {
  private readonly retry: Timer;
  /** Stands for the request under way. The reply to any other is ignored. */
  private attempt: object | undefined;
  private failures = 0;
  private isStopped = false;

  constructor(
    private readonly ports: SyncPorts,
    private readonly householdId: string,
    private readonly outbox: Outbox,
    private readonly events: SenderEvents,
  ) {
    this.retry = new Timer(ports.clock);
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

  stop(): void {
    this.isStopped = true;
    this.attempt = undefined;
    this.retry.clear();
  }

  private async sendHead(): Promise<void> {
    this.retry.clear();
    this.attempt = undefined;
    const entry = this.outbox.head;
    if (this.isStopped) return;
    if (!entry) return this.events.onReachability(true);

    const attempt = (this.attempt = {});
    const reply = await this.ports.api<WriteAnswer>(callFor(this.householdId, entry));
    if (this.attempt !== attempt) return;
    this.attempt = undefined;

    if (reply.kind === 'refused' && reply.status === 401) return this.events.onSignedOut();
    if (reply.kind === 'ok') this.events.onAnswered(entry, reply.body.changes);
    else if (reply.kind === 'refused' && FINAL_REFUSALS.includes(reply.status)) {
      this.events.onRefused(entry, reply.status, reply.message);
    } else {
      this.events.onReachability(reply.kind === 'refused');
      return this.retry.set(backoffMs(++this.failures), () => this.nudge());
    }
    this.failures = 0;
    this.events.onReachability(true);
    this.nudge();
  }
}
