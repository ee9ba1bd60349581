import { hash } from 'node:crypto';
import type { Sql } from '../database/sql.ts';

// The server remembers each session and membership that was ended, as a hash. A phone erases its copy only for one of
// those: a token that is merely unknown means that the server has lost something.

export function membershipId(userId: string, householdId: string, joinedAt: number): string {
  return hash('sha256', [userId, householdId, joinedAt].join(), 'base64url');
}

/** The one way to end sessions: the one with this id, or all of this user's. */
export async function endSessions(sql: Sql, by: 'id' | 'userId', value: string): Promise<void> {
  await sql.query(`INSERT INTO endings SELECT id FROM sessions WHERE "${by}" = ? ON CONFLICT DO NOTHING`, [value]);
  await sql.query(`DELETE FROM sessions WHERE "${by}" = ?`, [value]);
}

export async function noteEnded(sql: Sql, id: string): Promise<void> {
  await sql.query('INSERT INTO endings VALUES (?) ON CONFLICT DO NOTHING', [id]);
}

export async function wasEnded(sql: Sql, id: string): Promise<boolean> {
  return (await sql.query('SELECT 1 FROM endings WHERE id = ?', [id])).length > 0;
}
