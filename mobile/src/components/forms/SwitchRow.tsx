import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Touchable } from '../basics/Touchable';
import { CardRow } from '../layout/Card';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const useStyles = themedStyles((colors) => ({
  track: { width: SIZE.target, padding: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  on: { backgroundColor: colors.done, alignItems: 'flex-end' },
  thumb: { width: SIZE.icon, height: SIZE.icon, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
}));

/** The whole row is the switch, so that a thumb need not find its corner. */
export function SwitchRow({ isOn, onChange, ...row }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <CardRow {...row}>
        <View style={[styles.track, isOn && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </CardRow>
    </Touchable>
  );
}
