import type { KeptText } from '@couples/domain';
import type { ReactNode } from 'react';
import { SIZE } from '../../theme/tokens';
import { Icon } from '../basics/Icon';

export function SyncMarks({ of }: { of: { pending: boolean; keptTexts?: readonly KeptText[] } }): ReactNode {
  const { pending, keptTexts = [] } = of;
  return (
    <>
      {keptTexts.length > 0 && <Icon name="copy" tone="action" size={SIZE.smallIcon} label="Has another version" />}
      {pending && <Icon name="clock" size={SIZE.smallIcon} label="Waiting to sync" />}
    </>
  );
}
