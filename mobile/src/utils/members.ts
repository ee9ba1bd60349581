import { MEMBER_TONES } from '@couples/domain';
import type { Shown, View } from '../sync/view';
import type { Tone } from '../theme/theme';
import { distinctInitials } from './initials';

export function activeMembers(view: View): Shown<'member'>[] {
  return view
    .within('member')
    .filter(({ active }) => active)
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}

export interface MemberBadge {
  initials: string;
  ground: Tone;
  text: Tone;
}

/** Colours go by the order of joining, so they are the same on every phone. Someone who has left is grey. */
export function memberBadge(
  id: string,
  members: readonly Shown<'member'>[],
  memberIds: readonly string[],
): MemberBadge {
  const everyone = distinctInitials(members.map(({ displayName }) => displayName));
  const initials = everyone[members.findIndex((member) => member.id === id)] || '?';
  const ground = MEMBER_TONES[memberIds.indexOf(id)];
  return ground ? { initials, ground, text: 'onFill' } : { initials, ground: 'faded', text: 'onFaded' };
}
