import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/basics/Avatar';
import { Icon } from '../../../components/basics/Icon';
import { Label, NotePreview } from '../../../components/basics/Label';
import { Touchable } from '../../../components/basics/Touchable';
import { SyncMarks } from '../../../components/feedback/SyncMarks';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { SIZE, SPACE } from '../../../theme/tokens';
import { DateBadge } from '../components/DateBadge';
import { TaskMeta } from '../components/TaskMeta';
import { useSelection, useSelectionState } from './selection';

const useStyles = themedStyles((colors) => ({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  lead: { width: SIZE.field, alignItems: 'center' },
  // Square and amber, so that nobody takes it for the round green tick of a task that is done.
  box: {
    width: SIZE.icon + 2,
    height: SIZE.icon + 2,
    borderRadius: SPACE.xs + 2,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { backgroundColor: colors.fill, borderColor: colors.fill },
  taskText: { paddingVertical: SPACE.sm },
  stepText: { paddingVertical: SPACE.xs / 2 },
  end: { paddingLeft: SPACE.xs, paddingRight: SPACE.md },
}));

interface Props {
  task: Shown<'task'>;
  /** Under the title. */
  children?: ReactNode;
}

/** A row while selecting: one target, which still shows the date and person that a bulk edit gives it. */
export function SelectableLine({ task, children }: Props): ReactNode {
  const styles = useStyles();
  const selection = useSelection();
  const isChosen = useSelectionState(({ chosen }) => chosen.has(task.id));
  const isStep = task.parentTaskId !== null;
  const isOpen = task.status === 'open';
  return (
    <Touchable
      role="checkbox"
      aria-label={`Select ${task.title}${isOpen ? '' : ', done'}`}
      aria-checked={isChosen}
      onPress={() => selection.toggle(task.id)}
      style={styles.line}
    >
      <View style={styles.lead}>
        <View style={[styles.box, isChosen && styles.chosen]}>
          {isChosen && <Icon name="check" tone="onFill" size={SIZE.smallIcon} />}
        </View>
      </View>
      <View style={[layout.grow, isStep ? styles.stepText : styles.taskText]}>
        <Label isStruck={!isOpen} numberOfLines={4}>
          {task.title}
        </Label>
        {children}
        <TaskMeta task={task} hasDateBadge={isStep} />
        <NotePreview note={task.note} />
      </View>
      <View style={[layout.row, styles.end]}>
        <View style={layout.syncMark}>
          <SyncMarks of={task} />
        </View>
        {isOpen && isStep && <DateBadge task={task} />}
        {isOpen && task.assigneeId && <Avatar memberId={task.assigneeId} />}
      </View>
    </Touchable>
  );
}
