import { Injectable } from '@nestjs/common';
import { hash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { Database } from '../database/database.ts';
import { Signals } from '../sync/socket/signals.ts';
import type { Caller } from './caller.ts';
import { endSessions } from './endings.ts';
import { SessionEntity } from './session.entity.ts';

/** Tokens and codes are random, so a fast hash is enough to keep a copy of the database from signing anyone in. */
export function secretId(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export function bearerTokenOf(request: IncomingMessage): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

const CALLERS = `SELECT s.id AS "sessionId", s."userId", u."householdId", u."joinedAt"
  FROM sessions s JOIN users u ON u.id = s."userId"`;

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly signals: Signals,
  ) {}

  async start(userId: string, token: string): Promise<void> {
    const session = { id: secretId(token), userId, createdAt: Date.now() };
    await this.database.run(({ manager }) => manager.insert(SessionEntity, session));
  }

  async byToken(token: string | undefined): Promise<Caller | undefined> {
    return token ? this.byId(secretId(token)) : undefined;
  }

  async byId(sessionId: string): Promise<Caller | undefined> {
    const [caller] = await this.database.run((sql) => sql.query<Caller>(`${CALLERS} WHERE s.id = ?`, [sessionId]));
    return caller;
  }

  byIds(sessionIds: string[]): Promise<Caller[]> {
    return this.database.run((sql) => sql.query<Caller>(`${CALLERS} WHERE s.id IN (?)`, [sessionIds]));
  }

  async end({ sessionId, userId }: Caller): Promise<void> {
    await this.database.transaction((transaction) => endSessions(transaction, 'id', sessionId));
    this.signals.emit({ type: 'accessChanged', userId });
  }
}
