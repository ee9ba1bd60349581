import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { useColors, type Tone } from '../../theme/theme';
import { SIZE } from '../../theme/tokens';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
  /** For an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({ name, tone = 'muted', size = SIZE.icon, label }: Props): ReactNode {
  const glyph = <Feather name={name} size={size} color={useColors()[tone]} aria-hidden />;
  if (!label) return glyph;
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
}
