import { isEntity, type Stored } from '../records.ts';
import type { Notice, NoticeKind } from '../wire.ts';
import type { RecordEdit } from '../write/draft.ts';

function kindOf(before: Stored | undefined, after: Stored): NoticeKind | undefined {
  if (isEntity(after, 'shoppingItem')) return before ? undefined : 'itemAdded';
  if (isEntity(after, 'task')) {
    // A chore's new round comes with its people, which is news only when they take turns.
    const isCopied = after.fields.choreId !== null && before?.state !== 'live';
    if (after.state !== 'live' || (isCopied && !after.fields.takeTurns)) return;
    const oldAssignee = isEntity(before, 'task') ? before.fields.assigneeId : null;
    return after.fields.assigneeId !== null && after.fields.assigneeId !== oldAssignee ? 'taskAssigned' : undefined;
  }
  if (!isEntity(after, 'wish') || !isEntity(before, 'wish') || before.fields.status === after.fields.status) return;
  if (after.fields.status === 'claimed') return 'wishClaimed';
  return after.fields.status === 'fulfilled' ? 'wishFulfilled' : undefined;
}

/**
 * What the other members are told about an edit. A notice holds ids and no text:
 * each phone words it from the records that it may see when it shows it.
 */
export function noticeFor({ before, after }: RecordEdit, actorId: string): Notice | undefined {
  const kind = kindOf(before, after);
  const listId = 'listId' in after.fields ? after.fields.listId : undefined;
  return kind && { kind, payload: { id: after.id, actorId, listId } };
}
