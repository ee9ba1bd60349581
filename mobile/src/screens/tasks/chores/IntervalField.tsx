import { LIMITS, REPEAT_UNITS, type RepeatUnit } from '@couples/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/basics/Button';
import { Label } from '../../../components/basics/Label';
import { Input } from '../../../components/forms/Field';
import { showMenu } from '../../../stores/dialogs';
import { layout } from '../../../theme/layout';
import { SIZE, SPACE } from '../../../theme/tokens';

interface Props {
  /** 0 while the field is empty. */
  every: number;
  unit: RepeatUnit;
  onChange: (changes: { every: number } | { unit: RepeatUnit }) => void;
}

const styles = StyleSheet.create({
  number: { width: SIZE.field + SPACE.md },
  digits: { paddingHorizontal: 0, textAlign: 'center' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  unit: { flexGrow: 1 },
});

export function IntervalField({ every, unit, onChange }: Props): ReactNode {
  const step = (by: number): void => onChange({ every: Math.min(Math.max(every + by, 1), LIMITS.repeatEvery) });
  const nameOf = (each: RepeatUnit): string => (every === 1 ? each : `${each}s`);

  function chooseUnit(): void {
    showMenu(
      every > 1 ? `Every ${every}` : 'Every',
      REPEAT_UNITS.map((each) => ({
        label: nameOf(each),
        isChosen: each === unit,
        onPress: () => onChange({ unit: each }),
      })),
    );
  }

  return (
    <View style={layout.wrap}>
      <Label>Every</Label>
      <View style={styles.stepper}>
        <IconButton isRepeatable icon="minus" label="More often" onPress={() => step(-1)} />
        <View style={styles.number}>
          <Input
            label={`Number of ${unit}s`}
            inputMode="numeric"
            selectTextOnFocus
            maxLength={String(LIMITS.repeatEvery).length}
            value={every > 0 ? String(every) : ''}
            onChangeText={(text) => onChange({ every: Number(text.replace(/\D/g, '')) })}
            style={styles.digits}
          />
        </View>
        <IconButton isRepeatable icon="plus" label="Less often" onPress={() => step(1)} />
      </View>
      <Button kind="plain" icon="chevron-down" label={nameOf(unit)} onPress={chooseUnit} style={styles.unit} />
    </View>
  );
}
