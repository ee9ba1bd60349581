import { dueParts } from '@couples/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/basics/Avatar';
import { Icon } from '../../../components/basics/Icon';
import { Label } from '../../../components/basics/Label';
import { Touchable } from '../../../components/basics/Touchable';
import { SyncMarks } from '../../../components/feedback/SyncMarks';
import { useMemberBadge } from '../../../hooks/useMemberBadge';
import { useToday } from '../../../hooks/useNow';
import { useSteadyValue } from '../../../hooks/useSteadyValue';
import { useRecord, useWorkspace } from '../../../hooks/useWorkspace';
import { formatDay, formatShortDay } from '../../../services/region';
import { showMomentChooser } from '../../../stores/dialogs';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../../theme/tokens';
import { dueDateQuestion } from '../due-questions';
import { useIsOverdue } from '../hooks/useIsOverdue';
import { showAssigneeMenu } from '../task-menus';

interface Props {
  task: Shown<'task'>;
}

const QUIET_ICON = SIZE.icon - SPACE.xs;

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center' },
  badge: {
    paddingHorizontal: SPACE.sm - 2,
    paddingVertical: SPACE.xs - 1,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
  },
  late: { borderColor: colors.danger },
}));

function DateButton({ task }: Props): ReactNode {
  const styles = useStyles();
  const workspace = useWorkspace();
  const isLate = useIsOverdue(task);
  useToday();
  const due = dueParts(task);
  return (
    <Touchable
      aria-label={`Set the date of ${task.title}${due ? `, now ${formatDay(due.date)}` : ''}`}
      onPress={() => showMomentChooser(dueDateQuestion(workspace, task))}
      style={styles.button}
    >
      {due ? (
        <View style={[styles.badge, isLate && styles.late]}>
          <Label kind="tag" tone={isLate ? 'danger' : 'muted'}>
            {formatShortDay(due.date)}
          </Label>
        </View>
      ) : (
        <Icon name="calendar" tone="outline" size={QUIET_ICON} />
      )}
    </Touchable>
  );
}

function AssigneeButton({ task }: Props): ReactNode {
  const workspace = useWorkspace();
  const assignee = useRecord('member', task.assigneeId)?.displayName;
  const { initials } = useMemberBadge(task.assigneeId);
  return (
    <Touchable
      aria-label={`Assign ${task.title}${assignee ? `, now ${initials}, ${assignee}` : ''}`}
      onPress={() => showAssigneeMenu(workspace, task)}
      style={useStyles().button}
    >
      {task.assigneeId ? (
        <Avatar memberId={task.assigneeId} />
      ) : (
        <Icon name="user-plus" tone="outline" size={QUIET_ICON} />
      )}
    </Touchable>
  );
}

/** The end of a subtask's row. A done one gives the buttons' room to who finished it. */
export function StepButtons({ task }: Props): ReactNode {
  const isOpen = useSteadyValue(task.status === 'open');
  return (
    <>
      <View style={layout.syncMark}>
        <SyncMarks of={task} />
      </View>
      {isOpen && <DateButton task={task} />}
      {isOpen && <AssigneeButton task={task} />}
    </>
  );
}
