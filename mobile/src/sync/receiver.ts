import type { NotificationMessage, ServerMessage } from '@couples/domain';
import type { Socket } from '../services/socket';
import { CatchUp, type CatchUpEvents } from './catch-up';
import type { SyncPorts } from './ports';
import type { Replica } from './replica';
import { backoffMs, Timer } from './timer';

const QUIET_MS = 15_000;
const ANSWER_MS = 10_000;

interface ReceiverEvents extends CatchUpEvents {
  onNotification(message: NotificationMessage): void;
  /** Whether the server has been heard, and found to be the one that the records came from, on this connection. */
  onContact(isInTouch: boolean): void;
}

/** One try at being live. Events from any but the current one are ignored. */
interface Connection {
  socket?: Socket;
  /** Live messages wait here until the catch-up has finished. */
  held: ServerMessage[] | undefined;
  hasHadPage?: boolean;
}

/** Keeps the replica current: subscribe, catch up, then follow the socket. */
export class Receiver {
  private readonly timer: Timer;
  private readonly pages: CatchUp;
  private connection: Connection | undefined;
  private failures = 0;

  constructor(
    private readonly ports: SyncPorts,
    private readonly householdId: string,
    private readonly replica: Replica,
    private readonly events: ReceiverEvents,
  ) {
    this.timer = new Timer(ports.clock);
    this.pages = new CatchUp(ports, householdId, replica, events);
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
    else if (connection.held) this.hold(connection, message);
    else this.follow(message);
  }

  /** A long download does not keep a partner's edit off the screen. Only the cursor has to wait for it. */
  private hold(connection: Connection, message: ServerMessage): void {
    connection.held?.push(message);
    if (message.type !== 'change' || !connection.hasHadPage) return;
    this.replica.apply(message);
    this.events.onProgress();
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

  private catchUp(connection: Connection): Promise<boolean> {
    return this.pages.run(
      () => this.connection === connection,
      () => {
        connection.hasHadPage = true;
        this.events.onContact(true);
      },
    );
  }
}
