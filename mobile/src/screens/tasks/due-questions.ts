import { changedFields, dueOn, dueParts, NO_DUE, type Due } from '@couples/domain';
import type { MomentQuestion } from '../../stores/dialogs';
import { patchRecords } from '../../sync/edits';
import type { Shown } from '../../sync/view';
import type { Workspace } from '../../sync/workspace';
import { setDates, shiftsFor } from './date-edits';
import { offerShifts } from './shift-offer';

type Task = Shown<'task'>;

/** Date and time share a field, so the half that was not asked for is read when the answer comes. */
function dueNow({ view }: Workspace, task: Task): ReturnType<typeof dueParts> {
  return dueParts(view.get('task', task.id) ?? task);
}

function setDue(workspace: Workspace, { id }: Task, due: Due): void {
  const current = workspace.view.get('task', id);
  if (current && changedFields(current, due).length === 0) return;
  patchRecords(workspace, 'task', [id], due);
}

function setDate(workspace: Workspace, asOpened: Task, date: string): void {
  const task = workspace.view.get('task', asOpened.id) ?? asOpened;
  if (dueParts(task)?.date === date) return;
  const shifts = shiftsFor(workspace.view, [task], date);
  const applied = setDates(workspace, [task], date);
  offerShifts(workspace, shifts, { subject: `“${task.title}”`, applied });
}

/** For a `MomentRow`, or for `showMomentChooser`. */
export function dueDateQuestion(workspace: Workspace, task: Task): MomentQuestion {
  return {
    title: task.repeat ? 'Due date, for this round only' : 'Due date',
    mode: 'date',
    value: dueParts(task)?.date ?? null,
    onChoose: (date) => setDate(workspace, task, date),
    onClear: task.repeat ? undefined : () => setDue(workspace, task, NO_DUE),
  };
}

/** `date` serves if the task has lost its own by the time that the answer comes. */
export function dueTimeQuestion(workspace: Workspace, task: Task, date: string): MomentQuestion {
  return {
    title: task.repeat ? 'Time, for this round only' : 'Time',
    mode: 'time',
    value: dueParts(task)?.time ?? null,
    onChoose: (time) => setDue(workspace, task, dueOn(dueNow(workspace, task)?.date ?? date, time)),
    onClear() {
      const due = dueNow(workspace, task);
      if (due) setDue(workspace, task, dueOn(due.date, null));
    },
  };
}
