import type { ServerMessage } from '@couples/domain';
import type { WebSocket } from 'ws';
import type { Caller } from '../../auth/caller.ts';

const MAX_UNREAD_BYTES = 4 * 1024 * 1024;
const NO_CLOSE_FRAME = 1006;

/** One phone's socket. */
export class Peer {
  private readonly awaitingPong = new Map<string, () => void>();
  private pings = 0;
  private wasHeard = true;

  constructor(
    readonly socket: WebSocket,
    readonly caller: Caller,
  ) {
    socket.on('message', () => {
      this.wasHeard = true;
    });
    socket.on('pong', (data) => {
      this.wasHeard = true;
      this.awaitingPong.get(data.toString())?.();
      this.awaitingPong.delete(data.toString());
    });
    socket.on('close', (code) => {
      if (code === NO_CLOSE_FRAME) return;
      for (const confirm of this.awaitingPong.values()) confirm();
    });
    // ws has closed the socket by then, with the code that fits.
    socket.on('error', () => undefined);
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** A phone that stops reading is dropped. It catches up in pages when it returns. */
  send(message: ServerMessage): void {
    if (!this.isOpen) return;
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(message));
  }

  /** Calls back once the phone has shown that it got everything sent so far. */
  whenReceived(confirm: () => void): void {
    this.pings += 1;
    const mark = String(this.pings);
    this.awaitingPong.set(mark, confirm);
    this.socket.ping(mark);
  }

  /** Drops a phone that has been silent since the last beat. */
  beat(): void {
    if (!this.wasHeard) return this.socket.terminate();
    this.wasHeard = false;
    this.socket.ping();
  }
}
