import { localDateOf, localMoment } from '@couples/domain';
import { addMonths } from 'date-fns/addMonths';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/basics/Button';
import { Label } from '../../../components/basics/Label';
import { Touchable } from '../../../components/basics/Touchable';
import { Card } from '../../../components/layout/Card';
import { useToday } from '../../../hooks/useNow';
import { formatDate } from '../../../services/region';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { counted } from '../../../utils/wording';

interface Props {
  weeks: string[][];
  chosen: string;
  countOn: (date: string) => number;
  onChoose: (date: string) => void;
}

/** Seven columns leave no room to grow without limit. */
const MAX_FONT_SCALE = 1.5;

const useStyles = themedStyles((colors) => ({
  card: { padding: SPACE.xs },
  month: { paddingLeft: SPACE.md },
  week: { flexDirection: 'row' },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  today: { borderColor: colors.outline },
  chosen: { backgroundColor: colors.fill, borderColor: colors.fill },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
  marked: { backgroundColor: colors.action },
  markedChosen: { backgroundColor: colors.onFill },
}));

export function MonthGrid({ weeks, chosen, countOn, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const turn = (months: number): void => onChoose(localDateOf(addMonths(localMoment(chosen, '12:00'), months)));

  function renderDay(date: string): ReactNode {
    const count = countOn(date);
    const isChosen = date === chosen;
    const isInMonth = date.slice(0, 7) === chosen.slice(0, 7);
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isChosen}
        aria-label={`${formatDate('full', date)}${count > 0 ? `, ${counted(count, 'item')}` : ''}`}
        onPress={() => onChoose(date)}
        style={[styles.day, date === today && styles.today, isChosen && styles.chosen]}
      >
        <Label
          kind={isInMonth ? 'strong' : 'meta'}
          tone={isChosen ? 'onFill' : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </Label>
        <View style={[styles.dot, count > 0 && (isChosen ? styles.markedChosen : styles.marked)]} />
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.week}>
        <View style={[layout.row, layout.grow, styles.month]}>
          <Label kind="title" role="heading" style={layout.grow}>
            {formatDate('month', chosen)}
          </Label>
          {chosen !== today && <Button kind="link" label="Today" onPress={() => onChoose(today)} />}
        </View>
        <IconButton isRepeatable icon="chevron-left" label="Previous month" onPress={() => turn(-1)} />
        <IconButton isRepeatable icon="chevron-right" label="Next month" onPress={() => turn(1)} />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Label
            key={date}
            kind="tag"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={[layout.grow, layout.centered]}
          >
            {formatDate('weekday', date)}
          </Label>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day">
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </Card>
  );
}
