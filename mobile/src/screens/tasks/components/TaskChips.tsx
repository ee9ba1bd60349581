import { dueParts } from '@couples/domain';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../../../components/forms/Chip';
import { useToday } from '../../../hooks/useNow';
import { useRecord, useWorkspace } from '../../../hooks/useWorkspace';
import { formatDay, formatTime } from '../../../services/region';
import { showMomentChooser } from '../../../stores/dialogs';
import type { Shown } from '../../../sync/view';
import { RepeatChip } from '../chores/RepeatChip';
import { dueDateQuestion, dueTimeQuestion } from '../due-questions';
import { useIsOverdue } from '../hooks/useIsOverdue';
import { showAssigneeMenu, showListMenu } from '../task-menus';
import { ReminderChip } from './ReminderChip';

interface Props {
  task: Shown<'task'>;
}

function AssigneeChip({ task }: Props): ReactNode {
  const workspace = useWorkspace();
  const name = useRecord('member', task.assigneeId)?.displayName;
  return <Chip icon="user" name="Assignee" value={name} onPress={() => showAssigneeMenu(workspace, task)} />;
}

function DateChip({ task }: Props): ReactNode {
  const workspace = useWorkspace();
  const isLate = useIsOverdue(task);
  useToday();
  const due = dueParts(task);
  return (
    <Chip
      icon={isLate ? 'alert-circle' : 'calendar'}
      name="Due date"
      value={due && formatDay(due.date)}
      tone={isLate ? 'danger' : undefined}
      onPress={() => showMomentChooser(dueDateQuestion(workspace, task))}
    />
  );
}

function TimeChip({ task }: Props): ReactNode {
  const workspace = useWorkspace();
  const due = dueParts(task);
  if (!due) return null;
  return (
    <Chip
      icon="clock"
      name="Time"
      value={due.time ? formatTime(due.time) : undefined}
      onPress={() => showMomentChooser(dueTimeQuestion(workspace, task, due.date))}
    />
  );
}

/** A subtask has none, since it goes where its parent goes. */
function ListChip({ task }: Props): ReactNode {
  const workspace = useWorkspace();
  const list = useRecord('list', task.listId);
  if (!list || task.parentTaskId) return null;
  const icon = list.shared ? 'layers' : 'lock';
  return <Chip icon={icon} name="List" value={list.name} onPress={() => showListMenu(workspace, task)} />;
}

/** A task's settings, under its title. A chip that does not apply to the task renders nothing. */
export function TaskChips({ task }: Props): ReactNode {
  return (
    <ChipRow>
      <AssigneeChip task={task} />
      <DateChip task={task} />
      <TimeChip task={task} />
      <RepeatChip task={task} />
      <ReminderChip task={task} />
      <ListChip task={task} />
    </ChipRow>
  );
}
