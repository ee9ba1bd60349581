import { isActiveMember } from '../household/members.ts';
import { audienceOf } from '../lists/placement.ts';
import type { Stored } from '../records.ts';
import { Refusal } from '../refusal.ts';
import type { Draft } from '../write/draft.ts';

export function checkAssignee(draft: Draft, assigneeId: string, list: Stored<'list'>): void {
  if (!isActiveMember(draft, assigneeId)) {
    throw new Refusal(409, 'The assignee is not a member of this household');
  }
  if ((audienceOf(list) ?? assigneeId) !== assigneeId) {
    throw new Refusal(409, 'A private task cannot be assigned to someone else');
  }
}

/** An open task is never left with someone who is gone. */
export function releaseLeaver(draft: Draft, task: Stored<'task'>): Stored<'task'> {
  const { assigneeId, status } = task.fields;
  const isLeft = assigneeId && status === 'open' && draft.find('member', assigneeId)?.fields.active === false;
  return isLeft ? draft.derive(task, { assigneeId: null }) : task;
}
