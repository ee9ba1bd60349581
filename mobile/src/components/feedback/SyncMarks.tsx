import type { ReactNode } from 'react';
import { SIZE } from '../../theme/tokens';
import { Icon } from '../basics/Icon';

export function SyncMarks({ of }: { of: { pending: boolean } }): ReactNode {
  return of.pending && <Icon name="clock" size={SIZE.smallIcon} label="Waiting to sync" />;
}
