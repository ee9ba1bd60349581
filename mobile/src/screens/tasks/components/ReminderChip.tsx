import { dueParts, reminderTime, remindsMember, type Reminder } from '@couples/domain';
import type { ReactNode } from 'react';
import { Chip } from '../../../components/forms/Chip';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { usePermission } from '../../../notifications/permission';
import { usePreferences } from '../../../services/preferences';
import { formatInstant } from '../../../services/region';
import { showMenu } from '../../../stores/dialogs';
import { attempt, showToast } from '../../../stores/toasts';
import { patchRecords } from '../../../sync/edits';
import type { Shown } from '../../../sync/view';
import type { Workspace } from '../../../sync/workspace';
import { REMINDER_NAMES } from '../../../utils/reminder-wording';

type Task = Shown<'task'>;

function whoIsReminded({ view, identity }: Workspace, task: Task): string {
  if (task.assigneeId === identity.userId || view.isPrivate(task.id)) return 'me';
  return view.get('member', task.assigneeId)?.displayName ?? 'everyone';
}

function whenItComes(task: Task, reminder: Reminder): string | undefined {
  const due = dueParts(task);
  const at = due && reminderTime(reminder, due);
  if (at === undefined) return undefined;
  return at > Date.now() ? formatInstant(at) : `${formatInstant(at)} · already past`;
}

function setReminder(workspace: Workspace, task: Task, reminder: Reminder): void {
  if (!attempt(() => patchRecords(workspace, 'task', [task.id], { reminder }))) return;
  const current = workspace.view.get('task', task.id);
  const isSilenced =
    usePermission.getState().isAllowed === false || usePreferences.getState().muted.includes('taskReminders');
  if (isSilenced && current && remindsMember(current, workspace.identity.userId)) {
    showToast('Task reminders are off on this phone. Turn them on in Settings.');
  }
}

function showReminderMenu(workspace: Workspace, task: Task): void {
  const names = Object.entries(REMINDER_NAMES) as [Reminder, string][];
  showMenu(
    `Remind ${whoIsReminded(workspace, task)}`,
    names.map(([reminder, label]) => ({
      label,
      detail: whenItComes(task, reminder),
      isChosen: reminder === task.reminder,
      onPress: () => setReminder(workspace, task, reminder),
    })),
  );
}

/** A reminder counts from the due date, so a task without one has no chip. */
export function ReminderChip({ task }: { task: Task }): ReactNode {
  const workspace = useWorkspace();
  if (task.dueAt === null) return null;
  const value = task.reminder === 'none' ? undefined : REMINDER_NAMES[task.reminder];
  return <Chip icon="bell" name="Reminder" value={value} onPress={() => showReminderMenu(workspace, task)} />;
}
