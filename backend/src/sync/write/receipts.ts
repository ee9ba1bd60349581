import { Refusal, type RefusalReason, type RefusalStatus, type RefusedPart } from '@couples/domain';
import type { Sql } from '../../database/sql.ts';

/** What a write came to: the ids of its records, and never their content. */
export interface Success {
  ids: string[];
  refused?: RefusedPart[];
}

type Outcome = Success | { status: RefusalStatus; message: string; reason?: RefusalReason };

export interface Writer {
  userId: string;
  displayName: string;
  householdId: string | null;
  joinedAt: number;
  /** Present when the key has been used, so that this write is a repeat. */
  earlier?: Outcome;
}

export async function readWriter(sql: Sql, userId: string, key: string | undefined): Promise<Writer | undefined> {
  const [row] = await sql.query<Writer & { outcome: string | null }>(
    `SELECT u.id AS "userId", u."displayName", u."householdId", u."joinedAt", r.outcome
      FROM users u LEFT JOIN receipts r ON r."userId" = u.id AND r.key = ? WHERE u.id = ?`,
    [key ?? null, userId],
  );
  return row?.outcome ? { ...row, earlier: JSON.parse(row.outcome) as Outcome } : row;
}

/** The records that an earlier write named or changed. */
export async function idsWrittenBy(sql: Sql, userId: string, key: string): Promise<string[]> {
  const outcome = (await readWriter(sql, userId, key))?.earlier;
  return outcome && 'ids' in outcome ? outcome.ids : [];
}

/**
 * Does the work unless this is a repeat. A refusal is returned and not thrown, so that its receipt commits;
 * the work must therefore refuse before it stores anything.
 */
export async function onceOnly(
  sql: Sql,
  writer: Writer,
  key: string | undefined,
  work: () => Promise<Success>,
): Promise<Success | Refusal> {
  let outcome = writer.earlier;
  if (!outcome) {
    try {
      outcome = await work();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcome = { status: error.status, message: error.message, reason: error.reason };
    }
    const receipt = [writer.userId, key ?? null, JSON.stringify(outcome)];
    if (key) await sql.send('INSERT INTO receipts ("userId", key, outcome) VALUES (?, ?, ?)', receipt);
  }
  return 'ids' in outcome ? outcome : new Refusal(outcome.status, outcome.message, outcome.reason);
}

export function unlessRefused<T>(result: T | Refusal): T {
  if (result instanceof Refusal) throw result;
  return result;
}

/** The phone has these writes' answers, and will not send them again. */
export async function acknowledge(sql: Sql, userId: string, keys: readonly string[]): Promise<void> {
  await sql.query(
    `UPDATE receipts SET "acknowledgedAtAge" = (SELECT age FROM installation) WHERE "userId" = ? AND key IN (?)`,
    [userId, keys],
  );
}
