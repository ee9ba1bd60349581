import { LIMITS, type ChangesPage, type NotificationMessage, type ServerMessage } from '@couples/domain';
import type { Socket } from '../services/socket';
import type { SyncPorts } from './ports';
import type { Replica } from './replica';
import { backoffMs, Timer } from './timer';

const QUIET_MS = 15_000;
const ANSWER_MS = 10_000;
const PAGE_TIMEOUT_MS = 45_000;
const MIN_PAGE = 50;

export type Ending = 'signedOut' | 'notMember';

interface ReceiverEvents {
  /** The replica has changed. */
  onProgress(): void;
  onNotification(message: NotificationMessage): void;
  /** Whether the server has been heard since the network last changed or failed. */
  onContact(isInTouch: boolean): void;
  onReachability(isReachable: boolean, problem?: string): void;
  onEnded(ending: Ending): void;
}

/** One try at being live. Events from any but the current one are ignored. */
interface Connection {
  socket?: Socket;
  /** Live messages wait here until the catch-up has finished. */
  held: ServerMessage[] | undefined;
}

/** Keeps the replica current: subscribe, catch up, then follow the socket. */
export class Receiver {
  private readonly timer: Timer;
  private connection: Connection | undefined;
  private failures = 0;
  private pageSize: number = LIMITS.changesPerPage;

  constructor(
    private readonly ports: SyncPorts,
    private readonly householdId: string,
    private readonly replica: Replica,
    private readonly events: ReceiverEvents,
  ) {
    this.timer = new Timer(ports.clock);
  }

  /** Connects afresh. A socket that looks open may have died while the app was away. */
  restart(): void {
    this.failures = 0;
    this.stop();
    this.connect();
  }

  stop(): void {
    const socket = this.connection?.socket;
    this.connection = undefined;
    this.timer.clear();
    this.events.onContact(false);
    socket?.close();
  }

  private connect(): void {
    const connection: Connection = { held: [] };
    const ifCurrent = (react: () => void): void => {
      if (this.connection === connection) react();
    };
    this.connection = connection;
    this.timer.set(ANSWER_MS, () => this.giveUpOnSilence());
    connection.socket = this.ports.openSocket({
      onOpen: () => ifCurrent(() => connection.socket?.send({ type: 'subscribe', householdId: this.householdId })),
      onMessage: (message) => ifCurrent(() => this.hear(connection, message)),
      onClose: () => ifCurrent(() => void this.fallBack()),
    });
  }

  private hear(connection: Connection, message: ServerMessage): void {
    this.timer.set(QUIET_MS, () => {
      connection.socket?.send({ type: 'ping' });
      this.timer.set(ANSWER_MS, () => this.giveUpOnSilence());
    });
    if (message.type === 'subscribed') void this.goLive(connection);
    else if (connection.held) connection.held.push(message);
    else this.follow(message);
  }

  private follow(message: ServerMessage): void {
    this.events.onContact(true);
    if (message.type === 'notification') this.events.onNotification(message);
    if (message.type !== 'change') return;
    this.replica.apply(message);
    if (!message.more) this.replica.settleAt(message.updatedAt);
    this.events.onProgress();
  }

  private async goLive(connection: Connection): Promise<void> {
    const hasCaughtUp = await this.catchUp(connection);
    if (this.connection !== connection) return;
    if (!hasCaughtUp) {
      this.stop();
      return this.reconnectLater();
    }
    const held = connection.held ?? [];
    connection.held = undefined;
    this.failures = 0;
    for (const message of held) this.follow(message);
  }

  private giveUpOnSilence(): void {
    this.events.onReachability(false);
    void this.fallBack();
  }

  /** Without a socket, a catch-up still brings the news, and tells a lost session from a lost signal. */
  private async fallBack(): Promise<void> {
    this.stop();
    const connection: Connection = { held: undefined };
    this.connection = connection;
    await this.catchUp(connection);
    if (this.connection === connection) this.reconnectLater();
  }

  private reconnectLater(): void {
    this.timer.set(backoffMs(this.failures), () => this.connect());
    this.failures += 1;
  }

  private async catchUp(connection: Connection): Promise<boolean> {
    const { replica, ports, events } = this;
    for (;;) {
      const askedAt = ports.clock.now();
      const path = `/households/${this.householdId}/changes?since=${replica.cursor}&limit=${this.pageSize}`;
      const reply = await ports.api<ChangesPage>({ method: 'GET', path, timeoutMs: PAGE_TIMEOUT_MS });
      if (this.connection !== connection) return false;
      if (reply.kind !== 'ok') {
        const status = reply.kind === 'refused' && reply.status;
        if (status === 401 || status === 403) events.onEnded(status === 401 ? 'signedOut' : 'notMember');
        else events.onReachability(false, reply.kind === 'refused' ? reply.message : reply.problem);
        // A page too large for a weak signal would time out for ever.
        if (ports.clock.now() - askedAt >= PAGE_TIMEOUT_MS) this.pageSize = Math.max(MIN_PAGE, this.pageSize >> 2);
        return false;
      }
      replica.clockOffset = Math.round(reply.body.now - (askedAt + ports.clock.now()) / 2);
      const isDone = this.applyPage(reply.body);
      events.onProgress();
      events.onContact(true);
      events.onReachability(true);
      if (isDone) return true;
    }
  }

  private applyPage({ changes, cursor, more, generation, joinedAt }: ChangesPage): boolean {
    const { replica } = this;
    const history = `${generation}/${joinedAt}`;
    if (replica.history !== history) {
      const wasFromStart = replica.cursor === 0;
      // With no history yet, the replica holds only answers, which are as good as this page.
      if (replica.history === undefined) replica.history = history;
      else replica.startOver(history);
      if (!wasFromStart) return false;
    }
    for (const change of changes) replica.apply(change);
    if (more) replica.cursor = cursor;
    else replica.settleAt(cursor);
    return !more;
  }
}
