import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { usePressQuirks } from '../../services/web-quirks';
import { SIZE } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactNode {
  const quirks = usePressQuirks({ ...props, role });
  return (
    <Pressable
      {...props}
      {...quirks}
      role={role}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}
