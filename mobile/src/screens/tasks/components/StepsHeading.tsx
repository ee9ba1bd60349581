import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '../../../components/basics/Label';
import { SmallLink } from '../../../components/basics/SmallLink';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { SIZE, SPACE } from '../../../theme/tokens';
import { useSelection, useSelectionState } from '../selection/selection';
import { DoneStepsToggle } from './DoneStepsToggle';
import { ProgressBar } from './ProgressBar';

const useStyles = themedStyles((colors) => ({
  heading: {
    minHeight: SIZE.target + 1,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  hint: { paddingTop: SPACE.md },
}));

/** The line between a task's facts and its subtasks. */
export function StepsHeading({ task }: { task: Shown<'task'> }): ReactNode {
  const styles = useStyles();
  const selection = useSelection();
  const isSelecting = useSelectionState(({ isOn }) => isOn);
  if (task.total === 0) {
    return (
      <View style={[styles.heading, styles.hint]}>
        <Label kind="meta">Split a big job into steps. Paste a list to add one for each line.</Label>
      </View>
    );
  }
  return (
    <View style={[layout.row, styles.heading]}>
      <ProgressBar done={task.done} total={task.total} />
      <DoneStepsToggle task={task} />
      {isSelecting ? (
        <SmallLink label="Close" onPress={() => selection.end()} />
      ) : (
        <SmallLink label="Select" onPress={() => selection.add()} />
      )}
    </View>
  );
}
