import { clockParts, clockTime, minutesAfter } from '@couples/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime, REGION } from '../../services/region';
import { layout } from '../../theme/layout';
import { SPACE } from '../../theme/tokens';
import { counted } from '../../utils/wording';
import { IconButton } from '../basics/Button';
import { Label } from '../basics/Label';
import { Segments } from '../forms/Segments';
import { Card } from '../layout/Card';
import { ChoiceGrid, type Cell } from './ChoiceGrid';

const MINUTE_STEP = 5;

const styles = StyleSheet.create({
  card: { padding: SPACE.xs },
  caption: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});

const twoDigits = (count: number): string => String(count).padStart(2, '0');

function NumberCard({ label, cells }: { label: string; cells: Cell[] }): ReactNode {
  return (
    <Card style={styles.card}>
      <Label kind="meta" aria-hidden style={styles.caption}>
        {label}
      </Label>
      <ChoiceGrid label={label} columns={6} cells={cells} />
    </Card>
  );
}

/** Two taps reach any five minutes, and the steppers reach those between. */
export function TimePanel({ time, onChange }: { time: string; onChange: (time: string) => void }): ReactNode {
  const { hour, minute } = clockParts(time);
  const { uses24HourClock } = REGION;
  const firstHour = uses24HourClock || hour < 12 ? 0 : 12;

  const hours = Array.from({ length: uses24HourClock ? 24 : 12 }, (_, index): Cell => ({
    text: uses24HourClock ? twoDigits(index) : String(index === 0 ? 12 : index),
    isChosen: firstHour + index === hour,
    onPress: () => onChange(clockTime(firstHour + index, minute)),
  }));
  const minutes = Array.from({ length: 60 / MINUTE_STEP }, (_, index): Cell => ({
    text: `:${twoDigits(index * MINUTE_STEP)}`,
    label: counted(index * MINUTE_STEP, 'minute'),
    isChosen: index * MINUTE_STEP === minute,
    onPress: () => onChange(clockTime(hour, index * MINUTE_STEP)),
  }));

  return (
    <>
      <View style={layout.row}>
        <IconButton
          isRepeatable
          icon="minus"
          label="A minute earlier"
          onPress={() => onChange(minutesAfter(time, -1))}
        />
        <Label kind="display" aria-live="polite" style={[layout.grow, layout.centered]}>
          {formatTime(time)}
        </Label>
        <IconButton isRepeatable icon="plus" label="A minute later" onPress={() => onChange(minutesAfter(time, 1))} />
      </View>
      {!uses24HourClock && (
        <Segments
          label="Half of the day"
          options={{ am: 'AM', pm: 'PM' }}
          value={hour < 12 ? 'am' : 'pm'}
          onChange={(half) => onChange(clockTime((hour % 12) + (half === 'pm' ? 12 : 0), minute))}
        />
      )}
      <NumberCard label="Hour" cells={hours} />
      <NumberCard label="Minutes" cells={minutes} />
    </>
  );
}
