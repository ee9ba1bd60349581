import { API_HEADER, idSchema, Refusal, SOCKET_PROTOCOL, SOCKET_TOKEN_PREFIX } from '@couples/domain';
import { Injectable, type BeforeApplicationShutdown, type OnApplicationBootstrap } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { IncomingMessage, Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import { z } from 'zod';
import { signedOut, type Caller } from '../../auth/caller.ts';
import { bearerTokenOf, SessionsService } from '../../auth/sessions.service.ts';
import { RateLimits } from '../../http/rate-limits.ts';
import { describeFailure } from '../../http/refusal.filter.ts';
import { Log } from '../../log.ts';
import { LiveFeed } from './live-feed.ts';
import { Peer } from './peer.ts';

const SOCKET_LIMITS = { perUser: 20, messageBytes: 1024, messagesPerBeat: 300, beatMs: 20_000 } as const;
const CLOSE = { goingAway: 1001, badMessage: 1008 } as const;
const GOODBYE_MS = 1000;

const clientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribe'), householdId: idSchema }),
  z.object({ type: z.literal('ping') }),
]);

/** Browsers cannot set a header on a socket, so they offer the token as a subprotocol. */
function tokenOf(request: IncomingMessage): string | undefined {
  const offered = request.headers['sec-websocket-protocol']?.split(/\s*,\s*/);
  const protocol = offered?.find((name) => name.startsWith(SOCKET_TOKEN_PREFIX));
  return bearerTokenOf(request) ?? protocol?.slice(SOCKET_TOKEN_PREFIX.length);
}

/** `/ws`: the handshake, the limits and the heartbeat. */
@Injectable()
export class SocketServer implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly callers = new WeakMap<IncomingMessage, Caller>();
  private readonly messagesThisBeat = new Map<Peer, number>();
  private server: WebSocketServer | undefined;
  private heartbeat: NodeJS.Timeout | undefined;

  constructor(
    private readonly http: HttpAdapterHost,
    private readonly sessions: SessionsService,
    private readonly live: LiveFeed,
    private readonly rates: RateLimits,
    private readonly log: Log,
  ) {}

  onApplicationBootstrap(): void {
    this.server = new WebSocketServer({
      server: this.http.httpAdapter.getHttpServer() as Server,
      path: '/ws',
      maxPayload: SOCKET_LIMITS.messageBytes,
      handleProtocols: (offered) => (offered.has(SOCKET_PROTOCOL) ? SOCKET_PROTOCOL : false),
      verifyClient: ({ req }, answer) => {
        this.verify(req, () => answer(true)).catch((error: unknown) => {
          const { status, message } = describeFailure(error);
          if (status === 500) this.log.failure(error);
          const headers = { [API_HEADER.name]: API_HEADER.value, 'Content-Type': 'application/json' };
          answer(false, status, JSON.stringify({ message }), headers);
        });
      },
    });
    this.server.on('connection', (socket, request) => this.accept(socket, request));
    // It repeats the HTTP server's errors, which starting the server reports.
    this.server.on('error', () => undefined);
    this.heartbeat = setInterval(() => this.beat(), SOCKET_LIMITS.beatMs);
  }

  beforeApplicationShutdown(): void {
    clearInterval(this.heartbeat);
    this.server?.close();
    for (const { socket } of this.live.peers.values()) {
      socket.close(CLOSE.goingAway);
      setTimeout(() => socket.terminate(), GOODBYE_MS).unref();
    }
  }

  beat(): void {
    this.messagesThisBeat.clear();
    for (const peer of this.live.peers.values()) peer.beat();
    this.live.sweep().catch(this.log.failure);
  }

  /** Admits in the same tick as it counts, so that handshakes that overlap cannot pass the limit together. */
  private async verify(request: IncomingMessage, admit: () => void): Promise<void> {
    const caller = await this.sessions.byToken(tokenOf(request));
    if (!caller) throw signedOut();
    await this.rates.spend('requestsPerUser', caller.userId);
    if (this.live.peers.get(caller.userId).length >= SOCKET_LIMITS.perUser) {
      throw new Refusal(429, `One person can have at most ${SOCKET_LIMITS.perUser} live connections`);
    }
    this.callers.set(request, caller);
    admit();
  }

  private accept(socket: WebSocket, request: IncomingMessage): void {
    const caller = this.callers.get(request);
    if (!caller) return socket.terminate();
    const peer = new Peer(socket, caller);
    this.live.admit(peer);
    socket.on('message', (data: Buffer) => this.hear(peer, data.toString()));
  }

  private hear(peer: Peer, text: string): void {
    const count = (this.messagesThisBeat.get(peer) ?? 0) + 1;
    this.messagesThisBeat.set(peer, count);
    if (count > SOCKET_LIMITS.messagesPerBeat) return peer.socket.close(CLOSE.badMessage, 'Too many messages');
    let message: z.infer<typeof clientMessage>;
    try {
      message = clientMessage.parse(JSON.parse(text));
    } catch {
      return peer.socket.close(CLOSE.badMessage, 'Send {"type":"subscribe","householdId"} or {"type":"ping"}');
    }
    if (message.type === 'ping') peer.send({ type: 'pong' });
    else this.live.subscribe(peer, message.householdId);
  }
}
