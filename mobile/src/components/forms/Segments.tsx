import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';

interface Props<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

const useStyles = themedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  segment: { flex: 1, borderRadius: RADIUS.sheet, paddingHorizontal: SPACE.sm },
  chosen: { backgroundColor: colors.fill },
}));

export function Segments<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Label kind="strong" tone={option === value ? 'onFill' : 'muted'} style={layout.centered}>
            {options[option]}
          </Label>
        </Touchable>
      ))}
    </View>
  );
}
