import { isWritable, nameOf, rulesOf, withHolders } from './entities.ts';
import { orRefusal, Refusal } from './refusal.ts';
import { isPrivateToOther, type Published, type Viewer } from './visibility.ts';
import type { DeletedRecord } from './wire.ts';
import { isOwnedBy } from './write/commands.ts';
import { Draft } from './write/draft.ts';
import { DELETED } from './write/history.ts';
import type { RecordSource } from './write/record-layer.ts';

/** A deleted record as a member is shown it: only if they could see it when it was deleted, and could now. */
export function deletedRecordFor(source: RecordSource, record: Published, viewer: Viewer): DeletedRecord | undefined {
  const { userId, joinedAt } = viewer;
  const { updatedAt, privateTo } = record;
  const chain = withHolders(source, record.id);
  const couldSeeThen = privateTo === userId || (privateTo === null && updatedAt > joinedAt);
  // A purged holder no longer says which list it was in.
  const couldSeeNow = chain.every((each) => each.state !== 'purged' && !isPrivateToOther(each, userId));
  if (!isWritable(record) || !couldSeeThen || !couldSeeNow) return undefined;

  const deletion = record.history.findLast(({ replaced }) => DELETED in replaced);
  const draft = new Draft(source, { userId, stamp: updatedAt });
  return {
    entity: record.entity,
    id: record.id,
    fields: record.fields,
    deletedBy: deletion?.by ?? null,
    deletedAt: deletion?.stamp ?? updatedAt,
    wasPrivate: privateTo !== null,
    holders: chain.slice(1).map((holder) => ({ entity: holder.entity, id: holder.id, name: nameOf(holder) })),
    mayRestore: !(orRefusal(() => rulesOf(record.entity).permit?.(draft, record)) instanceof Refusal),
    mayErase: isOwnedBy(record, userId),
  };
}
