import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { Label } from './Label';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({ link: { alignItems: 'center', paddingHorizontal: SPACE.sm } });

/** A quiet action beside a heading or a progress bar. */
export function SmallLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Label kind="tag" tone="action">
        {label}
      </Label>
    </Touchable>
  );
}
