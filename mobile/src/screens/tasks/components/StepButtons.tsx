import { dueParts } from '@couples/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/basics/Avatar';
import { Icon } from '../../../components/basics/Icon';
import { Touchable } from '../../../components/basics/Touchable';
import { SyncMarks } from '../../../components/feedback/SyncMarks';
import { useMemberBadge } from '../../../hooks/useMemberBadge';
import { useToday } from '../../../hooks/useNow';
import { useSteadyValue } from '../../../hooks/useSteadyValue';
import { useRecord, useWorkspace } from '../../../hooks/useWorkspace';
import { formatDay } from '../../../services/region';
import { showMomentChooser } from '../../../stores/dialogs';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { SIZE, SPACE } from '../../../theme/tokens';
import { dueDateQuestion } from '../due-questions';
import { showAssigneeMenu } from '../task-menus';
import { DateBadge } from './DateBadge';

interface Props {
  task: Shown<'task'>;
}

const QUIET_ICON = SIZE.icon - SPACE.xs;

const styles = StyleSheet.create({ button: { alignItems: 'center' } });

function DateButton({ task }: Props): ReactNode {
  const workspace = useWorkspace();
  useToday();
  const due = dueParts(task);
  return (
    <Touchable
      aria-label={`Set the date of ${task.title}${due ? `, now ${formatDay(due.date)}` : ''}`}
      onPress={() => showMomentChooser(dueDateQuestion(workspace, task))}
      style={styles.button}
    >
      {due ? <DateBadge task={task} /> : <Icon name="calendar" tone="outline" size={QUIET_ICON} />}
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
      style={styles.button}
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
