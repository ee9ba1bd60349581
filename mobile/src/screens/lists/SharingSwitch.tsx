import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { PRIVATE_ONCE_SENT } from '../../utils/audience-wording';

interface Props {
  isShared: boolean;
  /** It was made private, and the server has yet to hear. */
  isPending?: boolean;
  onChange: (isShared: boolean) => void;
}

export function SharingSwitch({ isShared, isPending = false, onChange }: Props): ReactNode {
  const whenPrivate = isPending ? PRIVATE_ONCE_SENT : 'Only you can see it';
  const detail = isShared ? 'Everyone can see and edit it' : whenPrivate;
  return (
    <SwitchRow
      icon={isShared ? 'users' : 'lock'}
      title="Shared with the household"
      detail={detail}
      isOn={isShared}
      onChange={onChange}
    />
  );
}
