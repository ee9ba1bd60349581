import { announce } from '../../services/web-quirks';
import { confirm } from '../../stores/dialogs';
import { attempt, showToast } from '../../stores/toasts';
import { deleteRecords } from '../../sync/edits';
import type { Shown } from '../../sync/view';
import type { Applied, Workspace } from '../../sync/workspace';
import { othersIn } from '../../utils/audience-wording';
import { counted } from '../../utils/wording';
import { describeProgress } from './components/ProgressBar';
import { moveTask, parentCompletedBy, toggleTask, type Place } from './task-edits';

type Task = Shown<'task'>;

/** Makes an edit and says what came of it. A parent that completes always gets a toast, with the edit's Undo. */
function perform(workspace: Workspace, edit: () => Applied, message?: string): void {
  const applied = attempt(edit);
  if (!applied) return;
  const parent = parentCompletedBy(workspace, applied);
  const sentences = [message, parent && `All subtasks done: “${parent.title}” is complete`].filter(Boolean);
  if (sentences.length > 0) showToast(sentences.join('. '), applied.undo);
}

export function tick(workspace: Workspace, task: Task): void {
  const finishesAlone = task.status === 'open' && task.total === 0 && !task.parentTaskId;
  perform(workspace, () => toggleTask(workspace, task), finishesAlone ? `Done: “${task.title}”` : undefined);
  const parent = workspace.view.get('task', task.parentTaskId ?? task.id);
  if (parent?.total && parent.status === 'open') announce(describeProgress(parent));
}

export function remove(workspace: Workspace, task: Task, beforeRemoving?: () => void): void {
  function onConfirm(): void {
    beforeRemoving?.();
    perform(workspace, () => deleteRecords(workspace, 'task', [task.id]), `Deleted “${task.title}”`);
  }
  if (task.total === 0) return onConfirm();
  const message = `Its ${counted(task.total, 'subtask')} will be deleted with it.`;
  confirm({ title: `Delete “${task.title}”?`, message, action: 'Delete', onConfirm });
}

/** Asks first when the move changes who can see the task. */
export function move(workspace: Workspace, task: Task, place: Place, afterId?: string | null): void {
  const { view } = workspace;
  const staysPut = place.listId === task.listId && place.parentTaskId === task.parentTaskId;
  const destination = view.get('task', place.parentTaskId)?.title ?? view.get('list', place.listId)?.name;
  const onConfirm = (): void =>
    perform(
      workspace,
      () => moveTask(workspace, task.id, place, afterId),
      staysPut ? undefined : `Moved to “${destination}”`,
    );

  const goesPrivate = view.isPrivate(place.listId);
  if (goesPrivate === view.isPrivate(task.id)) return onConfirm();
  confirm({
    title: `Move to a ${goesPrivate ? 'private' : 'shared'} list?`,
    message: `${othersIn(workspace)} will ${goesPrivate ? 'lose sight of' : 'see'} “${task.title}”, with its note and subtasks.`,
    action: 'Move',
    isSafe: true,
    onConfirm,
  });
}
