import { useId, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isSecondTap, noteTap } from '../../services/double-tap';
import { lightHaptic } from '../../services/haptics';
import { tapOf } from '../../services/tap-events';
import { usePressQuirks } from '../../services/web-quirks';
import { SIZE } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** For a stepper or a zoom button, where every quick tap is meant. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});

/** Anything that can be tapped: large enough for a thumb, dimmed while pressed, and deaf to a double tap's second half. */
export function Touchable({
  style,
  role = 'button',
  isRepeatable = false,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const control = { id: useId(), isRepeatable };

  function press(event: GestureResponderEvent): void {
    const tap = tapOf(event);
    if (tap) {
      if (isSecondTap(tap, control)) return;
      noteTap(tap, control);
    }
    if (role === 'checkbox') lightHaptic();
    onPress?.(event);
  }

  const pressable = { ...props, role, onPress: press };
  const quirks = usePressQuirks(pressable);
  return (
    <Pressable
      {...pressable}
      {...quirks}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}
