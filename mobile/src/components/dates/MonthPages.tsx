import { monthGrid, monthsAfter } from '@couples/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useNow';
import { formatDate, REGION } from '../../services/region';
import { layout } from '../../theme/layout';
import { counted } from '../../utils/wording';
import { Label } from '../basics/Label';
import { ChoiceGrid, type Cell } from './ChoiceGrid';

export const YEARS_PER_PAGE = 20;

interface PageProps {
  /** Any date on the page. */
  shown: string;
  onPick: (date: string) => void;
}

interface DaysProps extends PageProps {
  chosen: string | null;
  countOn?: (date: string) => number;
}

const styles = StyleSheet.create({ weekdays: { flexDirection: 'row' } });

const yearOf = (date: string): number => Number(date.slice(0, 4));
const isSameMonth = (date: string, other: string): boolean => date.slice(0, 7) === other.slice(0, 7);

export function firstYearOnPage(shown: string): number {
  return yearOf(shown) - (yearOf(shown) % YEARS_PER_PAGE);
}

export function DaysPage({ shown, chosen, countOn, onPick }: DaysProps): ReactNode {
  const today = useToday();
  const dates = monthGrid(shown.slice(0, 7), REGION.weekStartsOn).flat();
  const cells = dates.map((date): Cell => {
    const count = countOn?.(date) ?? 0;
    return {
      text: String(Number(date.slice(8))),
      label: `${formatDate('full', date)}${count > 0 ? `, ${counted(count, 'item')}` : ''}`,
      isChosen: date === chosen,
      isCurrent: date === today,
      isFaint: !isSameMonth(date, shown),
      hasDot: count > 0,
      onPress: () => onPick(date),
    };
  });
  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {dates.slice(0, 7).map((date) => (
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
      <ChoiceGrid label="Day" columns={7} cells={cells} />
    </>
  );
}

export function MonthsPage({ shown, onPick }: PageProps): ReactNode {
  const today = useToday();
  const shownMonth = Number(shown.slice(5, 7));
  const cells = Array.from({ length: 12 }, (_, index): Cell => {
    const date = monthsAfter(shown, index + 1 - shownMonth);
    return {
      text: formatDate('monthName', date),
      label: formatDate('month', date),
      isChosen: isSameMonth(date, shown),
      isCurrent: isSameMonth(date, today),
      onPress: () => onPick(date),
    };
  });
  return <ChoiceGrid label="Month" columns={3} cells={cells} />;
}

export function YearsPage({ shown, onPick }: PageProps): ReactNode {
  const today = useToday();
  const cells = Array.from({ length: YEARS_PER_PAGE }, (_, index): Cell => {
    const year = firstYearOnPage(shown) + index;
    return {
      text: String(year),
      isChosen: year === yearOf(shown),
      isCurrent: year === yearOf(today),
      onPress: () => onPick(monthsAfter(shown, (year - yearOf(shown)) * 12)),
    };
  });
  return <ChoiceGrid label="Year" columns={4} cells={cells} />;
}
