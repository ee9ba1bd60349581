import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE } from '../../theme/tokens';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

const useStyles = themedStyles((colors) => ({
  target: { alignItems: 'center', alignSelf: 'stretch', minWidth: SIZE.field },
  ring: {
    width: SIZE.checkbox,
    height: SIZE.checkbox,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: colors.done, borderColor: colors.done },
}));

export function TickMark({ isTicked }: { isTicked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isTicked && styles.ticked]}>
      {isTicked && <Icon name="check" tone="surface" size={SIZE.smallIcon} />}
    </View>
  );
}

interface Props {
  label: string;
  isTicked: boolean;
  onToggle: () => void;
}

export function Checkbox({ label, isTicked, onToggle }: Props): ReactNode {
  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={isTicked} onPress={onToggle} style={useStyles().target}>
      <TickMark isTicked={isTicked} />
    </Touchable>
  );
}
