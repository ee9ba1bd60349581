import { daysAhead } from '@couples/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/useNow';
import { formatDate } from '../../services/region';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';
import { MonthGrid } from './MonthGrid';

interface Props {
  chosen: string | null;
  suggestion?: string;
  onChoose: (date: string) => void;
}

const useStyles = themedStyles((colors) => ({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  shortcut: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));

export function DatePanel({ chosen, suggestion, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const [shown, setShown] = useState(chosen ?? suggestion ?? today);
  const { tomorrow, weekend, nextWeek } = daysAhead(today);
  const shortcuts = { Today: today, Tomorrow: tomorrow, 'This weekend': weekend, 'Next week': nextWeek };
  return (
    <>
      <View style={styles.shortcuts}>
        {Object.entries(shortcuts).map(([name, date]) => (
          <Touchable key={name} onPress={() => onChoose(date)} style={styles.shortcut}>
            <Label kind="strong" tone="action">
              {name}
            </Label>
            <Label kind="meta">{formatDate('day', date)}</Label>
          </Touchable>
        ))}
      </View>
      <MonthGrid keepsHeight shown={shown} chosen={chosen} onShow={setShown} onChoose={onChoose} />
    </>
  );
}
