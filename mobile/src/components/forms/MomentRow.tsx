import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { SIZE, SPACE } from '../../theme/tokens';
import { IconButton } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { CardRow } from '../layout/Card';
import type { MomentInputProps } from './moment-input';
import { MomentInput } from './MomentInput';

interface Props extends Omit<MomentInputProps, 'value'> {
  value: string | null;
  /** Makes it optional: the value that it starts with when added, and how it is taken away. */
  optional?: { startsAs: string; onClear: () => void };
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.field,
    alignContent: 'center',
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    columnGap: SPACE.md,
  },
  label: { flexGrow: 1 },
  input: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  alone: { paddingRight: SPACE.md },
});

/** A date or time, as a line in a card. */
export function MomentRow({ value, optional, ...input }: Props): ReactNode {
  const icon = input.mode === 'date' ? 'calendar' : 'clock';
  if (value === null) {
    return (
      <CardRow
        icon={icon}
        title={input.label}
        value="None"
        onPress={() => optional && input.onChange(optional.startsAs)}
      />
    );
  }
  return (
    <View style={[layout.wrap, styles.row]}>
      <Icon name={icon} />
      <Label style={styles.label}>{input.label}</Label>
      <View style={[styles.input, !optional && styles.alone]}>
        <MomentInput {...input} value={value} />
        {optional && (
          <IconButton icon="x" tone="muted" label={`Remove ${input.label.toLowerCase()}`} onPress={optional.onClear} />
        )}
      </View>
    </View>
  );
}
