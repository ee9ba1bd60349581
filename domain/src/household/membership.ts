import { LIMITS } from '../limits.ts';
import type { Fields, Stored } from '../records.ts';
import { Refusal } from '../refusal.ts';
import { releaseLeaver } from '../tasks/assignees.ts';
import { DAY_MS } from '../time/dates.ts';
import { reopenIfClaimerLeft } from '../wishes/wish-rules.ts';
import type { Draft } from '../write/draft.ts';

export const STARTER_LISTS = [
  { kind: 'task', name: 'To do' },
  { kind: 'shopping', name: 'Groceries' },
] as const;

export function freshInvite(code: string, now: number): Pick<Fields<'household'>, 'inviteCode' | 'inviteExpiresAt'> {
  return { inviteCode: code, inviteExpiresAt: now + LIMITS.inviteDays * DAY_MS };
}

export function requireHousehold(draft: Draft, householdId: string): Stored<'household'> {
  const household = draft.find('household', householdId);
  if (!household) throw new Refusal(404, 'This household no longer exists');
  return household;
}

export function admitMember(draft: Draft, household: Stored<'household'>, displayName: string, now: number): void {
  const { memberIds, inviteExpiresAt } = household.fields;
  if (now >= inviteExpiresAt) throw new Refusal(409, 'Invite expired');
  if (memberIds.length >= LIMITS.members) throw new Refusal(409, 'Household is full');
  draft.insert('member', draft.context.userId, { displayName, active: true });
  draft.derive(household, { memberIds: [...memberIds, draft.context.userId] });
}

export function renameMember(draft: Draft, displayName: string): void {
  const member = draft.find('member', draft.context.userId);
  if (member) draft.derive(member, { displayName });
}

/** The leaver's name and shared records stay; whatever was waiting on them is let go. */
export function releaseMember(draft: Draft, household: Stored<'household'>): void {
  const { userId } = draft.context;
  const member = draft.find('member', userId);
  if (member) draft.derive(member, { active: false });
  draft.derive(household, { memberIds: household.fields.memberIds.filter((id) => id !== userId) });

  for (const task of draft.live('list').flatMap((list) => draft.live('task', list.id))) {
    for (const each of [task, ...draft.live('task', task.id)]) releaseLeaver(draft, each);
  }
  for (const wish of draft.live('wish')) {
    if (wish.fields.wisherId === userId && wish.fields.status !== 'confirmed') draft.put({ ...wish, state: 'deleted' });
    else reopenIfClaimerLeft(draft, wish);
  }
}
