import type { Progress } from '@couples/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '../../../components/basics/Label';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { RADIUS, SPACE } from '../../../theme/tokens';

const useStyles = themedStyles((colors) => ({
  track: { flex: 1, height: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: colors.line, overflow: 'hidden' },
  bar: { height: '100%', backgroundColor: colors.done },
}));

export function describeProgress({ done, total }: Progress): string {
  return `${done} of ${total} done`;
}

export function ProgressBar({ done, total }: Progress): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={describeProgress({ done, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={[layout.row, layout.grow]}
    >
      <Label kind="tag" tone="muted">{`${done}/${total}`}</Label>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * done) / total}%` }]} />
      </View>
    </View>
  );
}
