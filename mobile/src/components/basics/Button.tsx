import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../../theme/icons';
import { layout } from '../../theme/layout';
import { themedStyles, useColors, type Tone } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Icon } from './Icon';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = { main: 'onFill', plain: 'action', danger: 'danger', link: 'action' } as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  icon?: IconName;
  isBusy?: boolean;
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

const useStyles = themedStyles((colors) => {
  const box = {
    minHeight: SIZE.field,
    borderRadius: RADIUS.field,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  };
  const outlined = { ...box, backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.line };
  return {
    main: { ...box, backgroundColor: colors.fill },
    plain: outlined,
    danger: outlined,
    link: { paddingHorizontal: SPACE.xs },
    square: { alignItems: 'center' },
  };
});

export function Button({ label, onPress, kind = 'main', icon, isBusy = false, isRepeatable, style }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[kind];
  return (
    <Touchable
      onPress={onPress}
      isRepeatable={isRepeatable}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[layout.row, styles[kind], style]}
    >
      {isBusy ? <ActivityIndicator color={colors[tone]} aria-hidden /> : icon && <Icon name={icon} tone={tone} />}
      <Label kind="strong" tone={tone} style={[layout.shrink, layout.centered]}>
        {label}
      </Label>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone = 'action', style, ...touchable }: IconButtonProps): ReactNode {
  return (
    <Touchable {...touchable} aria-label={label} style={[useStyles().square, style]}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
