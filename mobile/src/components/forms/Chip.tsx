import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { layout } from '../../theme/layout';
import { themedStyles, type Tone } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';

interface Props {
  icon: IconName;
  /** What it sets. It shows while there is no value, and screen readers hear it before the value. */
  name: string;
  value: string | undefined;
  /** Of the value. */
  tone?: Tone;
  onPress: () => void;
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  // Drawn smaller than its target.
  chip: {
    minHeight: SIZE.target - SPACE.md,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm + 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
  },
  filled: { backgroundColor: colors.page },
}));

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

/** One of a record's settings, as a pill that opens its chooser. */
export function Chip({ icon, name, value, tone, onPress }: Props): ReactNode {
  const styles = useStyles();
  const isSet = value !== undefined;
  return (
    <Touchable aria-label={`${name} ${value ?? 'None'}`} onPress={onPress} style={layout.shrink}>
      <View style={[layout.row, styles.chip, isSet && styles.filled]}>
        <Icon name={icon} tone={isSet ? (tone ?? 'action') : 'muted'} size={SIZE.smallIcon} />
        <Label kind="meta" tone={isSet ? (tone ?? 'ink') : 'muted'} numberOfLines={1} style={layout.shrink}>
          {value ?? name}
        </Label>
      </View>
    </Touchable>
  );
}
