import { dueParts, isOverdue } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/basics/Button';
import { Label, NotePreview } from '../../../components/basics/Label';
import { Touchable } from '../../../components/basics/Touchable';
import { Checkbox } from '../../../components/forms/Checkbox';
import { Card } from '../../../components/layout/Card';
import { useNow, useToday } from '../../../hooks/useNow';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { formatDay } from '../../../services/region';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../../theme/tokens';
import { remove, tick } from '../task-actions';
import { showRowMenu } from '../task-menus';
import { DragHandle } from './DragList';
import { SwipeToDelete } from './SwipeToDelete';

type Task = Shown<'task'>;

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', minHeight: SIZE.field },
  // It stops short of the card's corners, where a border would bend.
  stripe: {
    position: 'absolute',
    top: RADIUS.row,
    bottom: RADIUS.row,
    left: 0,
    width: 3,
    backgroundColor: colors.danger,
  },
  text: { alignSelf: 'stretch', paddingVertical: SPACE.sm, paddingRight: SPACE.xs },
}));

function useIsOverdue(task: Task): boolean {
  return useNow((now) => isOverdue(task, now));
}

export function TaskText({ task, label, onPress }: { task: Task; label?: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const isLate = useIsOverdue(task);
  useToday();
  const due = dueParts(task);
  return (
    <Touchable aria-label={label} onPress={onPress} style={[layout.grow, styles.text]}>
      <Label isStruck={task.status === 'done'} numberOfLines={4}>
        {task.title}
      </Label>
      {due && (
        <Label kind="meta" tone={isLate ? 'danger' : 'muted'}>
          {`${isLate ? 'Overdue · ' : ''}${formatDay(due.date, due.time)}`}
        </Label>
      )}
      <NotePreview note={task.note} />
    </Touchable>
  );
}

interface Props {
  task: Task;
  /** Between the checkbox and the handle. */
  children: ReactNode;
  below?: ReactNode;
}

/** What every row of a task or subtask has: a checkbox, a swipe to delete, and a handle with a menu. */
export function TaskShell({ task, children, below }: Props): ReactNode {
  const styles = useStyles();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const isLate = useIsOverdue(task);
  const menu = {
    label: `Move or delete ${task.title}`,
    open: () => showRowMenu(workspace, task, () => navigation.navigate('TaskDetail', { id: task.id })),
  };
  const hasOrder = task.status === 'open' || task.parentTaskId !== null;
  return (
    <SwipeToDelete onDelete={() => remove(workspace, task)}>
      <Card testID={task.parentTaskId ? 'subtask' : 'task'}>
        {isLate && <View testID="overdue-stripe" style={styles.stripe} />}
        <View style={styles.line}>
          <Checkbox label={task.title} isTicked={task.status === 'done'} onToggle={() => tick(workspace, task)} />
          {children}
          {hasOrder ? (
            <DragHandle label={menu.label} onMenu={menu.open} />
          ) : (
            <IconButton icon="more-horizontal" tone="outline" label={menu.label} onPress={menu.open} />
          )}
        </View>
        {below}
      </Card>
    </SwipeToDelete>
  );
}
