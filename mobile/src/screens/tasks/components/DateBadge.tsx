import { dueParts } from '@couples/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '../../../components/basics/Label';
import { useToday } from '../../../hooks/useNow';
import { formatShortDay } from '../../../services/region';
import type { Shown } from '../../../sync/view';
import { themedStyles } from '../../../theme/theme';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { useIsOverdue } from '../hooks/useIsOverdue';

const useStyles = themedStyles((colors) => ({
  badge: {
    paddingHorizontal: SPACE.sm - 2,
    paddingVertical: SPACE.xs - 1,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
  },
  late: { borderColor: colors.danger },
}));

export function DateBadge({ task }: { task: Shown<'task'> }): ReactNode {
  const styles = useStyles();
  const isLate = useIsOverdue(task);
  useToday();
  const due = dueParts(task);
  if (!due) return null;
  return (
    <View style={[styles.badge, isLate && styles.late]}>
      <Label kind="tag" tone={isLate ? 'danger' : 'muted'}>
        {formatShortDay(due.date)}
      </Label>
    </View>
  );
}
