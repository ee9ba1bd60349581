import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardPart, type Part } from '../../../components/layout/CardPart';
import { useRecord } from '../../../hooks/useWorkspace';
import { layout } from '../../../theme/layout';
import { SIZE, SPACE } from '../../../theme/tokens';
import { StepDivider } from '../components/StepDivider';
import { CouponLine } from './CouponLine';
import { EventLine } from './EventLine';
import { TaskLine } from './TaskLine';
import { eventOfRow } from './view-rows';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', minHeight: SIZE.field, paddingRight: SPACE.sm },
});

/** Each row follows its own record, and shows nothing once that is out of sight. */
export const OverviewRow = memo(function OverviewRow({ row, part }: { row: string; part: Part }): ReactNode {
  const occurrence = eventOfRow(row);
  const task = useRecord('task', row);
  const item = useRecord('shoppingItem', row);
  const event = useRecord('event', occurrence?.id);
  if (!task && !item && !event) return null;

  const isFirst = part === 'top' || part === 'whole';
  const isLast = part === 'bottom' || part === 'whole';
  return (
    <CardPart part={part} testID="overview" style={[styles.line, isLast && layout.listRow]}>
      {!isFirst && <StepDivider />}
      {task && <TaskLine task={task} />}
      {item && <CouponLine item={item} />}
      {event && occurrence && <EventLine event={event} date={occurrence.date} />}
    </CardPart>
  );
});
