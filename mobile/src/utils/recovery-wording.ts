import type { Stranding } from '../sync/catch-up';
import type { Offer } from '../sync/recovery/recovery';
import { counted } from './wording';

export const STRANDINGS: Record<Stranding, string> = {
  otherServer: 'This server has a new database, without your household.',
  sessionLost: 'The server went back to a backup from before you signed in.',
  membershipLost: 'The server went back to a backup from before you were in this household.',
};

export function describeOffer({ cause, ready, left }: Offer): string {
  if (cause === 'newServer')
    return `This phone has ${counted(ready.length || left.length, 'thing')} from your old household.`;
  if (ready.length > 0)
    return `The server went back to a backup. This phone has ${counted(ready.length, 'newer change')}.`;
  return `The server went back to a backup. Your partner’s phone has yet to put back ${counted(left.length, 'change')}.`;
}
