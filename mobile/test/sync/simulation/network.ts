import axios, { type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { Client } from '../../../../backend/test/support/client.ts';
import type { Socket, SocketEvents } from '../../../src/services/socket';
import type { World } from './world';

export interface Taps {
  /** Wraps the real request, to watch or spoil it. */
  request(config: InternalAxiosRequestConfig, send: () => Promise<AxiosResponse>): Promise<AxiosResponse>;
  /** Sees every request as it leaves a phone, whether or not it arrives. */
  left(client: Client, config: InternalAxiosRequestConfig): void;
  /** Sees every byte that the server sends to a member. */
  sent(client: Client, text: string): void;
}

const realHttp = axios.getAdapter('http');

/** Real requests and sockets to the real server, delivered late, twice or never as the world decides. */
export class Network {
  /** A number is the status of a page that something else answers every request with. An object is the whole answer. */
  readonly conditions = new Map<Client, 'offline' | 'hanging' | 'losingReplies' | number | Partial<AxiosResponse>>();
  readonly writePaths: string[] = [];
  private readonly sockets = new Set<WebSocket>();

  constructor(
    private readonly world: World,
    private readonly taps: Taps,
  ) {}

  adapterFor(client: Client, pageSize: number): AxiosAdapter {
    const { world } = this;
    return (config) =>
      new Promise((resolve, reject) => {
        this.taps.left(client, config);
        if (config.method !== 'get') this.writePaths.push(config.url!);
        const impostor = (status: number) => ({
          status,
          data: '<html>Log in to the Wi-Fi</html>',
          headers: {},
          config,
          statusText: '',
        });
        const cancelTimeout = world.after(config.timeout!, () => reject(new Error('timeout')));
        const reply = (response: AxiosResponse) =>
          world.after(world.latency(), () => (cancelTimeout(), resolve(response)));
        const deliver = async () => {
          const real = {
            ...config,
            url: config.url!.replace(/limit=\d+/, `limit=${pageSize}`),
            timeout: 0,
            proxy: false as const,
          };
          const response = await this.taps.request(real, () => realHttp(real));
          this.taps.sent(client, response.data);
          if (config.method !== 'get') await this.drainSockets();
          return response;
        };

        const condition = this.conditions.get(client);
        if (condition === 'offline') return void world.after(1, () => reject(new Error('offline')));
        if (condition === 'hanging' || world.fault(0.03)) return;
        if (typeof condition === 'number') return void reply(impostor(condition));
        if (typeof condition === 'object') return void reply({ ...impostor(0), ...condition });
        if (world.fault(0.04)) return void reply(impostor(world.pick([200, 401, 403, 404, 503])!));
        const delay = world.latency();
        if (world.fault(0.08)) world.after(delay + world.below(20_000), deliver);
        world.after(delay, async () => {
          const response = await deliver();
          if (condition !== 'losingReplies' && !world.fault(0.05)) reply(response);
        });
      });
  }

  openSocket(client: Client, events: SocketEvents): Socket {
    const { world } = this;
    let real: WebSocket | undefined;
    let state: 'open' | 'silent' | 'closed' = 'open';
    let lastArrival = 0;
    let onNews = (_event: string) => {};
    const close = () => {
      state = 'closed';
      if (real) this.sockets.delete(real);
      real?.close();
    };
    const arrive = (deliver: () => void) => {
      lastArrival = Math.max(lastArrival, world.now + world.latency());
      world.after(lastArrival - world.now, () => {
        if (state === 'open' && (world.fault(0.01) || this.conditions.has(client))) state = 'silent';
        if (state !== 'open') return;
        if (!world.fault(0.01)) return deliver();
        close();
        events.onClose();
      });
    };

    world.after(world.latency(), async () => {
      if (state === 'closed' || this.conditions.get(client) === 'hanging') return;
      if (this.conditions.has(client) || world.fault(0.1)) return events.onClose();
      real = new WebSocket(`${client.url.replace('http', 'ws')}/ws`, {
        headers: { Authorization: `Bearer ${client.token}` },
      });
      const inbox: string[] = [];
      real.on('message', (data) => inbox.push(String(data)));
      for (const event of ['message', 'close']) real.on(event, () => onNews(event));
      real.on('drained', () => {
        for (const text of inbox.splice(0)) {
          this.taps.sent(client, text);
          arrive(() => events.onMessage(JSON.parse(text)));
        }
        if (!this.sockets.has(real!)) arrive(() => events.onClose());
      });
      if (!(await once(real, 'open').catch(() => false))) return events.onClose();
      this.sockets.add(real);
      real.on('close', () => {
        if (!this.sockets.has(real!)) return;
        this.sockets.delete(real!);
        real!.emit('pong');
      });
      arrive(() => events.onOpen());
    });

    const send = (message: object) =>
      world.after(world.latency(), async () => {
        if (state !== 'open' || !this.sockets.has(real!)) return;
        real!.send(JSON.stringify(message));
        await new Promise((resolve) => (onNews = resolve));
        await this.drainSockets();
      });
    return { send, close };
  }

  /** The server has sent all it had by the time it answers a ping. */
  async drainSockets() {
    const sockets = [...this.sockets];
    await Promise.all(sockets.map((socket) => (socket.ping(), once(socket, 'pong'))));
    for (const socket of sockets) socket.emit('drained');
  }

  close() {
    for (const socket of this.sockets) socket.close();
  }
}
