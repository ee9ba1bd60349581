import { CLOCK_TOLERANCE_MS, type LostStretch } from '@couples/domain';
import { LRUCache } from 'lru-cache';
import { randomInt } from 'node:crypto';
import type { Transaction } from '../../database/database.ts';
import { upsert, type Sql } from '../../database/sql.ts';

const REMEMBERED_HOUSEHOLDS = 10_000;
const LEAP = { min: 1_000_000, max: 10_000_000 };

/**
 * Notes the places in a feed that were skipped each time a server took up the database. However that came to be an
 * older copy, a phone that has seen one of those places has seen changes that are now lost.
 */
export class FeedGaps {
  private readonly lastWritten = new LRUCache<string, number>({ max: REMEMBERED_HOUSEHOLDS });

  /** Places follow the clock, which is what keeps them from being given out twice. */
  placeAfter(householdId: string, cursor: number, now: number): number {
    // A clock that was once ahead has left the feed in the future, so chance has to do the clock's job.
    const mustLeap = cursor > now + CLOCK_TOLERANCE_MS && this.isTakingUp(householdId, cursor);
    return mustLeap ? cursor + randomInt(LEAP.min, LEAP.max) : Math.max(now, cursor + 1);
  }

  /** For a commit that fills the places from `first` to `last`, when the cursor was at `cursor`. */
  async note(
    transaction: Transaction,
    householdId: string,
    cursor: number,
    first: number,
    last: number,
  ): Promise<void> {
    if (this.isTakingUp(householdId, cursor)) {
      await upsert(
        transaction,
        'feed_gaps',
        ['householdId', 'after'],
        [{ householdId, after: cursor, until: first - 1 }],
      );
    }
    transaction.afterCommit(() => this.lastWritten.set(householdId, last));
  }

  private isTakingUp(householdId: string, cursor: number): boolean {
    return cursor < (this.lastWritten.get(householdId) ?? Infinity);
  }
}

export async function lostStretchAround(
  sql: Sql,
  householdId: string,
  place: number,
  head: number,
): Promise<LostStretch | undefined> {
  const [gap] = await sql.query<LostStretch>(
    'SELECT "after", until FROM feed_gaps WHERE "householdId" = ? AND "after" < ? ORDER BY "after" DESC LIMIT 1',
    [householdId, place],
  );
  if (gap && place <= gap.until) return gap;
  return place > head ? { after: head, until: Math.max(place, Date.now() - 1) } : undefined;
}

export async function forgetGaps(sql: Sql, householdId: string): Promise<void> {
  await sql.query('DELETE FROM feed_gaps WHERE "householdId" = ?', [householdId]);
}
