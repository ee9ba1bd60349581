import { useCallback, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { Part } from '../../../components/layout/CardPart';
import { RowSlot } from '../../../components/lists/RowSlot';
import type { Reveal } from '../../../hooks/useReveal';
import { HOLD_ON_SCROLL } from '../../../stores/hold';
import type { SteadyState } from '../../../stores/steady-rows';
import { layout, VIRTUALISED } from '../../../theme/layout';
import { OverviewHeading } from './OverviewHeading';
import { OverviewRow } from './OverviewRow';
import { HEADING_ROW } from './view-rows';

interface Props extends SteadyState<string> {
  view: 'mine' | 'today';
  listProps: Reveal<string>['listProps'];
}

const EMPTY = {
  mine: { icon: 'user', title: 'Nothing is assigned to you', hint: 'Add a task below, or take one on from All.' },
  today: {
    icon: 'sun',
    title: 'Nothing due today',
    hint: 'The next 7 days are clear too. Add a task for today below.',
  },
} as const;

const keyOf = (row: string): string => row;

function isInCard(row: string | undefined): boolean {
  return row !== undefined && !row.startsWith(HEADING_ROW);
}

function partAt(rows: readonly string[], index: number): Part {
  if (isInCard(rows[index - 1])) return isInCard(rows[index + 1]) ? 'middle' : 'bottom';
  return isInCard(rows[index + 1]) ? 'top' : 'whole';
}

function countUnder(rows: readonly string[], index: number): number {
  let count = 0;
  while (isInCard(rows[index + count + 1])) count++;
  return count;
}

/** Today or Mine: under each heading, one card of light rows. */
export function OverviewList({ view, rows, gone, leaving, listProps }: Props): ReactNode {
  const renderRow = useCallback(
    ({ item: row, index }: { item: string; index: number }): ReactElement => (
      <RowSlot isGone={gone.has(row)} isLeaving={leaving.has(row)}>
        {isInCard(row) ? (
          <OverviewRow row={row} part={partAt(rows, index)} />
        ) : (
          <OverviewHeading of={row.slice(HEADING_ROW.length)} count={countUnder(rows, index)} />
        )}
      </RowSlot>
    ),
    [rows, gone, leaving],
  );

  return (
    <FlatList
      {...VIRTUALISED}
      {...HOLD_ON_SCROLL}
      {...listProps}
      key={view}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      contentContainerStyle={layout.list}
      ListEmptyComponent={<EmptyState {...EMPTY[view]} />}
    />
  );
}
