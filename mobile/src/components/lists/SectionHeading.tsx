import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { useColors, type Tone } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Label } from '../basics/Label';

interface Props {
  title: string;
  count?: number;
  tone?: Tone;
  /** Goes on the right. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  heading: { minHeight: SIZE.target },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.pill },
  title: { flexGrow: 1, flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.6 },
});

export function SectionHeading({ title, count, tone = 'fill', children }: Props): ReactNode {
  return (
    <View style={[layout.row, styles.heading]}>
      <View style={[styles.dot, { backgroundColor: useColors()[tone] }]} />
      <Label kind="tag" tone="muted" role="heading" style={styles.title}>
        {count === undefined ? title : `${title} (${count})`}
      </Label>
      {children}
    </View>
  );
}
