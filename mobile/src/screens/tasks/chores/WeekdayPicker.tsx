import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '../../../components/basics/Label';
import { Touchable } from '../../../components/basics/Touchable';
import { themedStyles } from '../../../theme/theme';
import { RADIUS } from '../../../theme/tokens';
import { weekdayName, weekFrom } from '../../../utils/repeat-wording';

interface Props {
  weekdays: readonly number[];
  weekStart: number;
  onChange: (weekdays: number[]) => void;
}

/** Seven columns leave no room to grow without limit. */
const MAX_FONT_SCALE = 1.5;

const useStyles = themedStyles((colors) => ({
  week: { flexDirection: 'row', gap: 2 },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.fill, borderColor: colors.fill },
}));

export function WeekdayPicker({ weekdays, weekStart, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Weekdays" style={styles.week}>
      {weekFrom(weekStart).map((day) => {
        const isChosen = weekdays.includes(day);
        const toggled = isChosen ? weekdays.filter((other) => other !== day) : [...weekdays, day].sort();
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={weekdayName(day)}
            onPress={() => onChange(toggled)}
            style={[styles.day, isChosen && styles.chosen]}
          >
            <Label
              kind={isChosen ? 'tag' : 'meta'}
              tone={isChosen ? 'onFill' : 'muted'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {weekdayName(day).slice(0, 3)}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}
