import { dateSchema, timeSchema } from '@couples/domain';
import { useState, type ReactNode } from 'react';
import { useColors } from '../../theme/theme';
import { SIZE, TYPE } from '../../theme/tokens';
import type { MomentInputProps } from './moment-input';

export function MomentInput({ label, mode, value, onChange }: MomentInputProps): ReactNode {
  // Half-typed values, such as the year 0002, stay in the field.
  const [typed, setTyped] = useState<string>();
  const style = {
    ...TYPE.strong,
    fontFamily: 'system-ui',
    minHeight: SIZE.target,
    minWidth: 0,
    border: 0,
    background: 'none',
  };
  return (
    <input
      type={mode}
      aria-label={label}
      max={mode === 'date' ? '9998-12-31' : undefined}
      value={typed ?? value}
      style={{ ...style, color: useColors().action, colorScheme: 'light dark' }}
      onBlur={() => setTyped(undefined)}
      onChange={({ target }) => {
        const isWhole = (mode === 'date' ? dateSchema.refine((date) => date >= '1000') : timeSchema).safeParse(
          target.value,
        ).success;
        setTyped(isWhole ? undefined : target.value);
        if (isWhole) onChange(target.value);
      }}
    />
  );
}
