import {
  applyWrite,
  fieldsSetBy,
  ID_IN_USE,
  idsNamedBy,
  Refusal,
  refusalAfterRefused,
  type Published,
  type RefusedPart,
  type Write,
} from '@couples/domain';
import type { Transaction } from '../../database/database.ts';
import { upsert } from '../../database/sql.ts';
import { isIdInOtherHousehold, readRecords } from '../record-table.ts';
import type { LockedHousehold } from './locked-household.ts';
import { idsWrittenBy, onceOnly, type Writer } from './receipts.ts';

export interface KeyedWrite {
  key: string | undefined;
  write: Write;
}

export interface Written {
  /** Every record that the write named or changed. */
  records: Published[];
  refused?: RefusedPart[];
}

/** A member's turn at a household that is locked for them. */
export interface WriteTurn {
  transaction: Transaction;
  household: LockedHousehold;
  /** Lets other households in, and keeps this one's other writers out. */
  pause(): Promise<void>;
}

function idsMentionedIn(write: Write): string[] {
  const fields = Object.entries(fieldsSetBy(write));
  return fields.flatMap(([name, value]) => (name.endsWith('Id') && typeof value === 'string' ? [value] : []));
}

/** Applies a write unless it is a repeat. `refusedIds` are the records of writes refused earlier in its batch. */
export async function writeOnce(
  turn: WriteTurn,
  writer: Writer,
  keyed: KeyedWrite,
  refusedIds: readonly string[] = [],
): Promise<Written | Refusal> {
  let records: Published[] | undefined;
  const outcome = await onceOnly(turn.transaction, writer, keyed.key, async () => {
    const written = await apply(turn, writer.userId, keyed, refusedIds);
    records = written.records;
    return { ids: records.map(({ id }) => id), refused: written.refused };
  });
  if (outcome instanceof Refusal) return outcome;
  records ??= await readRecords(turn.transaction, turn.household.id, outcome.ids);
  return { records, refused: outcome.refused };
}

async function apply(
  { transaction, household, pause }: WriteTurn,
  userId: string,
  { key, write }: KeyedWrite,
  refusedIds: readonly string[],
): Promise<Written> {
  if (write.op === 'create' && (await isIdInOtherHousehold(transaction, household.id, write.id))) {
    throw new Refusal(409, ID_IN_USE);
  }
  const undoneIds = write.op === 'takeBack' ? await idsWrittenBy(transaction, userId, write.of) : [];
  let refused: RefusedPart[] = [];
  let wasInParts = false;

  async function beforeStoring(): Promise<void> {
    wasInParts = true;
    const row = { householdId: household.id, userId, key: key ?? '', write: JSON.stringify(write) };
    await upsert(transaction, 'unfinished_writes', ['householdId'], [row]);
  }

  const records = await household.revise({
    userId,
    editedAt: write.editedAt,
    key,
    base: write.base,
    isSilent: write.op === 'putBack',
    ids: idsNamedBy(write),
    relatedIds: [...idsMentionedIn(write), ...undoneIds],
    inParts: { pause, beforeStoring },
    rules(draft) {
      refused = applyWrite(draft, write, undoneIds);
      if (refusedIds.length === 0) return;
      const touchedIds = new Set(draft.edits().map(({ after }) => after.id));
      const refusal = refusalAfterRefused(
        write,
        refusedIds.filter((id) => touchedIds.has(id)),
        draft.source,
        draft,
      );
      if (refusal) throw refusal;
    },
  });
  if (wasInParts) await transaction.send('DELETE FROM unfinished_writes WHERE "householdId" = ?', [household.id]);
  return { records, refused: refused.length > 0 ? refused : undefined };
}
