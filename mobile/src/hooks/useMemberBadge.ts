import { useMemo } from 'react';
import { memberBadge, type MemberBadge } from '../utils/members';
import { useHousehold, useRecords } from './useWorkspace';

export function useMemberBadge(memberId: string | null | undefined): MemberBadge {
  const members = useRecords('member');
  const memberIds = useHousehold()?.memberIds;
  return useMemo(() => memberBadge(memberId ?? '', members, memberIds ?? []), [memberId, members, memberIds]);
}
