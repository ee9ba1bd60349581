import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/forms/SwitchRow';

export function SharingSwitch({
  isShared,
  onChange,
}: {
  isShared: boolean;
  onChange: (isShared: boolean) => void;
}): ReactNode {
  const detail = isShared ? 'Everyone can see and edit it' : 'Only you can see it';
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
