import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Shown } from '../../../sync/view';
import { themedStyles } from '../../../theme/theme';
import { RADIUS } from '../../../theme/tokens';
import { useIsOverdue } from '../hooks/useIsOverdue';

const useStyles = themedStyles((colors) => ({
  // It stops short of the card's corners, where a border would bend.
  stripe: {
    position: 'absolute',
    top: RADIUS.row,
    bottom: RADIUS.row,
    left: 0,
    width: 3,
    backgroundColor: colors.danger,
  },
}));

export function OverdueStripe({ task }: { task: Shown<'task'> }): ReactNode {
  const styles = useStyles();
  return useIsOverdue(task) && <View testID="overdue-stripe" style={styles.stripe} />;
}
