import { randomUUID } from 'node:crypto';
import pg from 'pg';

const CHANNEL = 'couples_household';
const RECONNECT_MS = 500;
const MAX_UNSENT = 10_000;

interface Handlers<Message> {
  onMessage(message: Message): void;
  onReconnect(): void;
  onError(error: unknown): void;
}

/** LISTEN/NOTIFY on a connection of its own. NOTIFY inside the writes would make all their commits queue on one lock. */
export class PostgresChannel<Message> {
  private readonly sender = randomUUID();
  private client: pg.Client | undefined;
  private unsent: string[] = [];
  private sending: Promise<void> | undefined;
  private retry: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly url: string,
    private readonly handlers: Handlers<Message>,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.url,
      keepAlive: true,
      application_name: `${CHANNEL}_listener`,
    });
    client.on('error', (error) => this.handlers.onError(error));
    client.on('end', () => this.reconnectSoon());
    client.on('notification', ({ payload }) => {
      if (!payload || payload.startsWith(this.sender)) return;
      this.handlers.onMessage(JSON.parse(payload.slice(this.sender.length)) as Message);
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    if (this.isClosed) await client.end();
    else this.client = client;
  }

  send(message: Message): void {
    if (this.unsent.length < MAX_UNSENT) this.unsent.push(this.sender + JSON.stringify(message));
    this.sending ??= this.flush();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.retry);
    await this.sending;
    await this.client?.end();
  }

  private async flush(): Promise<void> {
    // The write's own answer goes first, and whatever it signals goes in one batch.
    await new Promise(setImmediate);
    while (this.client && this.unsent.length > 0) {
      const values = [this.unsent.splice(0)];
      const text = `SELECT pg_notify('${CHANNEL}', payload) FROM unnest($1::text[]) AS payload`;
      await this.client.query({ name: 'notify', text, values }).catch((error) => this.handlers.onError(error));
    }
    this.sending = undefined;
  }

  private reconnectSoon(): void {
    this.client = undefined;
    clearTimeout(this.retry);
    if (this.isClosed) return;
    this.retry = setTimeout(() => {
      this.connect().then(
        () => this.handlers.onReconnect(),
        () => this.reconnectSoon(),
      );
    }, RECONNECT_MS);
  }
}
