import {
  applyWrite,
  changesFor,
  fieldsSetBy,
  ID_IN_USE,
  idsNamedBy,
  Refusal,
  type Published,
  type RefusedPart,
  type Viewer,
  type Write,
  type WriteAnswer,
} from '@couples/domain';
import { Injectable } from '@nestjs/common';
import { Subject } from 'rxjs';
import { notMember, viewerOf } from '../../auth/caller.ts';
import { Database, type Transaction } from '../../database/database.ts';
import { isIdInOtherHousehold, readRecords } from '../record-table.ts';
import { LockedHousehold, type Commit } from './locked-household.ts';
import { idsWrittenBy, onceOnly, readWriter, unlessRefused } from './receipts.ts';

function idsMentionedIn(write: Write): string[] {
  const fields = Object.entries(fieldsSetBy(write));
  return fields.flatMap(([name, value]) => (name.endsWith('Id') && typeof value === 'string' ? [value] : []));
}

@Injectable()
export class WritePath {
  /** This process's commits, each as soon as it is durable. */
  readonly commits = new Subject<Commit>();

  constructor(private readonly database: Database) {}

  /** SQLite has no FOR UPDATE, but updating the row takes the lock on both engines. */
  async lock(transaction: Transaction, householdId: string): Promise<LockedHousehold | undefined> {
    const [row] = await transaction.query<{ cursor: number }>(
      'UPDATE households SET cursor = cursor WHERE id = ? RETURNING cursor',
      [householdId],
    );
    return row && new LockedHousehold(transaction, householdId, row.cursor, (commit) => this.commits.next(commit));
  }

  /** One transaction: membership, repeat check, access, merge, rules. */
  async submit({ userId, householdId }: Viewer, key: string | undefined, write: Write): Promise<WriteAnswer> {
    const result = await this.database.transaction(async (transaction) => {
      // Sent together and run in this order, so the membership is read with the lock held.
      const [household, writer] = await Promise.all([
        this.lock(transaction, householdId),
        readWriter(transaction, userId, key),
      ]);
      if (!household || !writer) throw notMember();
      const viewer = viewerOf(writer, householdId);

      let records: Published[] | undefined;
      const outcome = await onceOnly(transaction, writer, key, async () => {
        if (write.op === 'create' && (await isIdInOtherHousehold(transaction, householdId, write.id))) {
          throw new Refusal(409, ID_IN_USE);
        }
        const undoneIds = write.op === 'takeBack' ? await idsWrittenBy(transaction, userId, write.of) : [];
        let refused: RefusedPart[] = [];
        records = await household.revise({
          userId,
          editedAt: write.editedAt,
          key,
          base: write.base,
          ids: idsNamedBy(write),
          relatedIds: [...idsMentionedIn(write), ...undoneIds],
          rules(draft) {
            refused = applyWrite(draft, write, undoneIds);
          },
        });
        return { ids: records.map(({ id }) => id), refused: refused.length > 0 ? refused : undefined };
      });
      if (outcome instanceof Refusal) return outcome;
      records ??= await readRecords(transaction, householdId, outcome.ids);
      return { changes: changesFor(records, viewer), refused: outcome.refused };
    });
    return unlessRefused(result);
  }
}
