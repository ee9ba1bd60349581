import type { Draft } from '../write/draft.ts';

export function memberName(draft: Draft, id: string): string {
  return draft.find('member', id)?.fields.displayName ?? 'Someone';
}

export function isActiveMember(draft: Draft, id: string): boolean {
  return draft.find('member', id)?.fields.active ?? false;
}
