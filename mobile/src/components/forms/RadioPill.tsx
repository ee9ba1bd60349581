import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';

interface Props {
  label: string;
  isChosen: boolean;
  isPrivate?: boolean;
  onChoose: () => void;
}

const useStyles = themedStyles((colors) => ({
  // Drawn smaller than its target.
  pill: {
    minHeight: SIZE.target - SPACE.sm,
    maxWidth: SIZE.target * 4,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.fill, borderColor: colors.fill },
}));

/** One choice in a row of them. */
export function RadioPill({ label, isChosen, isPrivate = false, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const tone = isChosen ? 'onFill' : 'muted';
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={onChoose}>
      <View style={[layout.row, styles.pill, isChosen && styles.chosen]}>
        {isPrivate && <Icon name="lock" tone={tone} size={SIZE.smallIcon} label="Private" />}
        <Label kind="strong" tone={tone} numberOfLines={1} style={layout.shrink}>
          {label}
        </Label>
      </View>
    </Touchable>
  );
}
