import { announce } from '../../services/web-quirks';
import { confirm } from '../../stores/dialogs';
import { shelveDrafts } from '../../stores/draft-watch';
import { attempt, showToast } from '../../stores/toasts';
import { deleteRecords } from '../../sync/edits';
import type { Glance } from '../../sync/glance';
import type { Shown } from '../../sync/view';
import type { Applied, Workspace } from '../../sync/workspace';
import { othersIn, PRIVATE_ONCE_SENT } from '../../utils/audience-wording';
import { counted } from '../../utils/wording';
import { askSkipOrStop, isCurrentRound } from './chores/chore-menus';
import { nextRoundSentence } from './chores/chore-wording';
import { describeProgress } from './components/ProgressBar';
import { isAt, moveTask, parentCompletedBy, toggleTask, type Place } from './task-edits';

type Task = Shown<'task'>;

/** Makes an edit and says what came of it. A parent that completes always gets a toast, with the edit's Undo. */
function perform(workspace: Workspace, edit: () => Applied, message?: string): void {
  const applied = attempt(edit);
  if (!applied) return;
  const parent = parentCompletedBy(workspace, applied);
  const completion = parent && `All subtasks done: “${parent.title}” is complete`;
  const sentences = [message, completion, nextRoundSentence(workspace.view, applied)].filter(Boolean);
  if (sentences.length > 0) showToast(sentences.join('. '), applied.undo);
}

/** `isOwnRow` is for a task that does not lie inside its parent's card: its row will go, so the tick gets an Undo. */
export function tick(workspace: Workspace, task: Task, isOwnRow = !task.parentTaskId): void {
  const finishesAlone = task.status === 'open' && task.total === 0 && isOwnRow;
  perform(workspace, () => toggleTask(workspace, task), finishesAlone ? `Done: “${task.title}”` : undefined);
  const parent = workspace.view.get('task', task.parentTaskId ?? task.id);
  if (parent?.total && parent.status === 'open') announce(describeProgress(parent));
}

interface Removal {
  /** What the user had in view of the task, if they chose it from a menu that has been open since. */
  glance?: Glance;
  beforeRemoving?: () => void;
}

export function remove(workspace: Workspace, task: Task, options: Removal = {}): void {
  const { glance = workspace.glance(task.id), beforeRemoving } = options;
  if (isCurrentRound(task)) return askSkipOrStop(workspace, task, glance, beforeRemoving);
  function onConfirm(): void {
    beforeRemoving?.();
    shelveDrafts(workspace, task.id);
    perform(workspace, () => deleteRecords(workspace, 'task', [task.id], glance), `Deleted “${task.title}”`);
  }
  if (task.total === 0) return onConfirm();
  const message = `Its ${counted(task.total, 'subtask')} will be deleted with it.`;
  confirm({ title: `Delete “${task.title}”?`, message, action: 'Delete', onConfirm });
}

/** Asks first when the move changes who can see the task. */
export function move(workspace: Workspace, task: Task, place: Place, afterId?: string | null): void {
  const { view } = workspace;
  const glance = workspace.glance(task.id);
  const edit = (): Applied => moveTask(workspace, task.id, place, afterId, glance);
  if (isAt(task, place)) {
    const current = view.get('task', task.id);
    if (current && !isAt(current, place)) showToast(`“${task.title}” was moved meanwhile`);
    else perform(workspace, edit);
    return;
  }

  const moved = `Moved to “${view.get('task', place.parentTaskId)?.title ?? view.get('list', place.listId)?.name}”`;
  const goesPrivate = view.isPrivate(place.parentTaskId ?? place.listId);
  if (goesPrivate === view.isPrivate(task.id)) return perform(workspace, edit, moved);
  const otherRounds = task.choreId ? ' Other rounds of the chore stay where they are.' : '';
  confirm({
    title: `Move to a ${goesPrivate ? 'private' : 'shared'} list?`,
    message: `${othersIn(workspace)} will ${goesPrivate ? 'lose sight of' : 'see'} “${task.title}”, with its note and subtasks.${otherRounds}`,
    action: 'Move',
    isSafe: true,
    onConfirm() {
      const { canSend, canReceive } = workspace.store.getState();
      const mustWait = goesPrivate && !(canSend && canReceive);
      perform(workspace, edit, mustWait ? `${moved}. ${PRIVATE_ONCE_SENT}` : moved);
    },
  });
}
