import { monthsAfter } from '@couples/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../services/region';
import { layout } from '../../theme/layout';
import { SIZE, SPACE } from '../../theme/tokens';
import { IconButton } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';
import { Card } from '../layout/Card';
import { DaysPage, firstYearOnPage, MonthsPage, YEARS_PER_PAGE, YearsPage } from './MonthPages';

interface Props {
  /** Any date in the month on show. */
  shown: string;
  chosen: string | null;
  /** Puts a dot on the days that have something. */
  countOn?: (date: string) => number;
  /** Goes before the arrows. */
  action?: ReactNode;
  /** For a bottom sheet, where a month of six weeks would otherwise lift the arrows from under the finger. */
  keepsHeight?: boolean;
  onShow: (date: string) => void;
  onChoose: (date: string) => void;
}

const [EARLIEST, LATEST] = ['1000-01-01', '9979-12-31'];

/** How far each page's arrows go, and where a tap on its title leads. */
const PAGES = {
  days: { step: 'month', months: 1, next: 'months', hint: 'choose a month' },
  months: { step: 'year', months: 12, next: 'years', hint: 'choose a year' },
  years: { step: `${YEARS_PER_PAGE} years`, months: YEARS_PER_PAGE * 12, next: 'days', hint: 'back to the days' },
} as const;

type Page = keyof typeof PAGES;

const styles = StyleSheet.create({
  card: { padding: SPACE.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { justifyContent: 'flex-start', gap: SPACE.xs, paddingLeft: SPACE.md },
  sixWeeks: { minHeight: SIZE.target * 6 + SPACE.xl },
});

/** Keeps every date on a page to a year of four digits. */
function withinRange(date: string): string {
  if (date > LATEST) return LATEST;
  return date < EARLIEST ? EARLIEST : date;
}

function titleOf(page: Page, shown: string): string {
  if (page === 'days') return formatDate('month', shown);
  if (page === 'months') return shown.slice(0, 4);
  return `${firstYearOnPage(shown)}–${firstYearOnPage(shown) + YEARS_PER_PAGE - 1}`;
}

/** A month's days. Its title leads to the year's months, and from there to the years. */
export function MonthGrid({ chosen, countOn, action, keepsHeight, onShow, onChoose, ...props }: Props): ReactNode {
  const [page, setPage] = useState<Page>('days');
  const { step, months, next, hint } = PAGES[page];
  const shown = withinRange(props.shown);
  const title = titleOf(page, shown);

  function turn(direction: 1 | -1): void {
    onShow(withinRange(monthsAfter(shown, direction * months)));
  }

  function jump(date: string, to: Page): void {
    onShow(date);
    setPage(to);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${title}, ${hint}`}
          onPress={() => setPage(next)}
          style={[layout.row, layout.grow, styles.title]}
        >
          <Label
            kind="title"
            numberOfLines={keepsHeight ? 1 : 2}
            adjustsFontSizeToFit
            aria-live="polite"
            style={layout.shrink}
          >
            {title}
          </Label>
          <Icon name={page === 'years' ? 'chevron-up' : 'chevron-down'} tone="action" />
        </Touchable>
        {page === 'days' && action}
        <IconButton isRepeatable icon="chevron-left" label={`Previous ${step}`} onPress={() => turn(-1)} />
        <IconButton isRepeatable icon="chevron-right" label={`Next ${step}`} onPress={() => turn(1)} />
      </View>
      <View style={keepsHeight && styles.sixWeeks}>
        {page === 'days' && <DaysPage shown={shown} chosen={chosen} countOn={countOn} onPick={onChoose} />}
        {page === 'months' && <MonthsPage shown={shown} onPick={(date) => jump(date, 'days')} />}
        {page === 'years' && <YearsPage shown={shown} onPick={(date) => jump(date, 'months')} />}
      </View>
    </Card>
  );
}
