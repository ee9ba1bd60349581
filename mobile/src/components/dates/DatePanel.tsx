import { daysAhead } from '@couples/domain';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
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

/** On a shorter screen the shortcuts share one row, which leaves room for the whole month. */
const TALL_SCREEN = 740;

const useStyles = themedStyles((colors) => ({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  large: { flexBasis: '40%', padding: SPACE.sm },
}));

export function DatePanel({ chosen, suggestion, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  const [shown, setShown] = useState(chosen ?? suggestion ?? today);
  const { tomorrow, weekend, nextWeek } = daysAhead(today);
  const shortcuts = { Today: today, Tomorrow: tomorrow, 'This weekend': weekend, 'Next week': nextWeek };
  return (
    <>
      <View style={styles.shortcuts}>
        {Object.entries(shortcuts).map(([name, date]) => (
          <Touchable key={name} onPress={() => onChoose(date)} style={[styles.shortcut, isTall && styles.large]}>
            <Label kind={isTall ? 'strong' : 'tag'} tone="action">
              {name}
            </Label>
            <Label kind="meta">{formatDate(isTall ? 'day' : 'weekday', date)}</Label>
          </Touchable>
        ))}
      </View>
      <MonthGrid keepsHeight shown={shown} chosen={chosen} onShow={setShown} onChoose={onChoose} />
    </>
  );
}
