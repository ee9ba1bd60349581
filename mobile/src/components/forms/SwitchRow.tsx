import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Icon } from '../basics/Icon';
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
  track: {
    width: SIZE.target + SPACE.xs,
    height: SIZE.checkbox + SPACE.xs,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  trackOff: { paddingLeft: SPACE.xs + 1, borderColor: colors.outline },
  trackOn: { alignItems: 'flex-end', paddingRight: 2, borderColor: colors.done, backgroundColor: colors.done },
  thumb: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  thumbOff: { width: SIZE.smallIcon, height: SIZE.smallIcon, backgroundColor: colors.outline },
  thumbOn: { width: SIZE.icon, height: SIZE.icon, backgroundColor: colors.surface },
}));

/** The whole row is the switch, so that a thumb need not find its corner. */
export function SwitchRow({ isOn, onChange, ...row }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <CardRow {...row}>
        <View testID="track" style={[styles.track, isOn ? styles.trackOn : styles.trackOff]}>
          <View style={[styles.thumb, isOn ? styles.thumbOn : styles.thumbOff]}>
            {isOn && <Icon name="check" tone="done" size={SIZE.smallIcon} />}
          </View>
        </View>
      </CardRow>
    </Touchable>
  );
}
