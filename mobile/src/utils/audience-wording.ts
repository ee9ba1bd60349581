import type { Workspace } from '../sync/workspace';
import { activeMembers } from './members';
import { listed } from './wording';

/** Who gains or loses sight of something that is shared or made private. */
export function othersIn({ view, identity }: Workspace): string {
  const others = activeMembers(view).filter(({ id }) => id !== identity.userId);
  return listed(others.map(({ displayName }) => displayName)) || 'Anyone who joins';
}

export const PRIVATE_ONCE_SENT = 'It will be private once sent';
export const ALL_PRIVATE_ONCE_SENT = 'They will be private once sent';
