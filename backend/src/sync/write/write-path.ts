import {
  changesFor,
  idsNamedBy,
  Refusal,
  type BatchAnswer,
  type BatchResult,
  type Change,
  type Viewer,
  type Write,
  type WriteAnswer,
} from '@couples/domain';
import { Injectable } from '@nestjs/common';
import { Mutex } from 'async-mutex';
import { setImmediate } from 'node:timers/promises';
import { Subject } from 'rxjs';
import { notMember, viewerOf } from '../../auth/caller.ts';
import { Database, type Transaction } from '../../database/database.ts';
import { FeedGaps } from '../feed/feed-gaps.ts';
import { LockedHousehold, type Commit } from './locked-household.ts';
import { readWriter, unlessRefused, type Writer } from './receipts.ts';
import { slicesOf } from './slices.ts';
import { writeOnce, type KeyedWrite, type WriteTurn } from './write-turn.ts';

/** Enough to spread the cost of a commit, and few enough that nobody waits long for one. */
const WRITES_PER_TRANSACTION = 100;

type Member = Pick<Viewer, 'userId' | 'householdId'>;

@Injectable()
export class WritePath {
  /** This process's commits, each as soon as it is durable. */
  readonly commits = new Subject<Commit>();
  private readonly gaps = new FeedGaps();
  /** Households whose writer has paused halfway, which on SQLite leaves their row unlocked. */
  private readonly paused = new Map<string, Mutex>();

  constructor(private readonly database: Database) {}

  async lock(transaction: Transaction, householdId: string): Promise<LockedHousehold | undefined> {
    await this.waitWhilePaused(transaction, householdId);
    return this.lockRow(transaction, householdId);
  }

  async submit(member: Member, key: string | undefined, write: Write): Promise<WriteAnswer> {
    const result = await this.inTurn(member, key, async (turn, writer, viewer) => {
      const written = await writeOnce(turn, writer, { key, write });
      return written instanceof Refusal
        ? written
        : { changes: changesFor(written.records, viewer), refused: written.refused };
    });
    return unlessRefused(result);
  }

  /** Applies each write as `submit` would, in order. One that has been refused already is passed as its refusal. */
  async submitAll(member: Member, writes: readonly (KeyedWrite | Refusal)[]): Promise<BatchAnswer> {
    const results: BatchResult[] = [];
    const changes = new Map<string, Change>();
    const refusedIds: string[] = [];

    async function applyOne(turn: WriteTurn, viewer: Viewer, keyed: KeyedWrite): Promise<BatchResult> {
      const writer = await readWriter(turn.transaction, member.userId, keyed.key);
      if (!writer) throw notMember();
      const written = await writeOnce(turn, writer, keyed, refusedIds);
      if (written instanceof Refusal) {
        refusedIds.push(...idsNamedBy(keyed.write));
        return resultOf(written);
      }
      for (const change of changesFor(written.records, viewer)) changes.set(change.id, change);
      for (const { id } of written.refused ?? []) refusedIds.push(id);
      return { refused: written.refused };
    }

    for (const group of slicesOf(writes, WRITES_PER_TRANSACTION)) {
      await this.inTurn(member, undefined, async (turn, _writer, viewer) => {
        for (const each of group)
          results.push(each instanceof Refusal ? resultOf(each) : await applyOne(turn, viewer, each));
      });
      await setImmediate();
    }
    return { results, changes: [...changes.values()].sort((a, b) => a.updatedAt - b.updatedAt) };
  }

  /** Runs again any large write that a crash or a full disk stopped between its parts. */
  async finishInterrupted(): Promise<void> {
    const rows = await this.database.run((sql) =>
      sql.query<Member & { key: string; write: string }>('SELECT * FROM unfinished_writes'),
    );
    for (const { key, write, ...member } of rows.filter(({ householdId }) => !this.paused.has(householdId))) {
      await this.submit(member, key || undefined, JSON.parse(write) as Write).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      });
      await this.database.run((sql) => sql.query('DELETE FROM unfinished_writes WHERE write = ?', [write]));
    }
  }

  /** One transaction, with the household locked and the membership checked. */
  private async inTurn<T>(
    { userId, householdId }: Member,
    key: string | undefined,
    work: (turn: WriteTurn, writer: Writer, viewer: Viewer) => Promise<T>,
  ): Promise<T> {
    let hold: Mutex | undefined;
    try {
      return await this.database.transaction(async (transaction) => {
        await this.waitWhilePaused(transaction, householdId);
        // Sent together and run in this order, so the membership is read with the lock held.
        const [household, writer] = await Promise.all([
          this.lockRow(transaction, householdId),
          readWriter(transaction, userId, key),
        ]);
        if (!household || !writer) throw notMember();
        const pause = async (): Promise<void> => {
          if (!hold) {
            hold = new Mutex();
            await hold.acquire();
            this.paused.set(householdId, hold);
          }
          await transaction.pause();
        };
        return work({ transaction, household, pause }, writer, viewerOf(writer, householdId));
      });
    } finally {
      if (hold && this.paused.get(householdId) === hold) this.paused.delete(householdId);
      hold?.release();
    }
  }

  private async waitWhilePaused(transaction: Transaction, householdId: string): Promise<void> {
    while (this.paused.has(householdId)) await transaction.pause(this.paused.get(householdId)?.waitForUnlock());
  }

  /** SQLite has no FOR UPDATE, but updating the row takes the lock on both engines. */
  private async lockRow(transaction: Transaction, householdId: string): Promise<LockedHousehold | undefined> {
    const [row] = await transaction.query<{ cursor: number }>(
      'UPDATE households SET cursor = cursor WHERE id = ? RETURNING cursor',
      [householdId],
    );
    return (
      row && new LockedHousehold(transaction, householdId, row.cursor, this.gaps, (commit) => this.commits.next(commit))
    );
  }
}

function resultOf({ status, message, reason }: Refusal): BatchResult {
  return { status, message, reason };
}
