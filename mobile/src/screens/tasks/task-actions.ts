import { announce } from '../../services/web-quirks';
import { confirm } from '../../stores/dialogs';
import { shelveDrafts } from '../../stores/draft-watch';
import { attempt, showToast } from '../../stores/toasts';
import { deleteRecords } from '../../sync/edits';
import type { Glance } from '../../sync/glance';
import type { Shown } from '../../sync/view';
import type { Applied, Workspace } from '../../sync/workspace';
import { ALL_PRIVATE_ONCE_SENT, othersIn, PRIVATE_ONCE_SENT } from '../../utils/audience-wording';
import { counted } from '../../utils/wording';
import { isCurrentRound } from './chores/chore-edits';
import { askSkipOrStop } from './chores/chore-menus';
import { nextRoundSentence } from './chores/chore-wording';
import { describeProgress } from './components/ProgressBar';
import { duplicateTask } from './task-adds';
import { isAt, moveTask, parentCompletedBy, toggleTask, type Place } from './task-edits';
import { describeMove, namedTasks } from './task-wording';

type Task = Shown<'task'>;

/** Makes an edit and says what came of it. A parent that completes always gets a toast, with the edit's Undo. */
export function perform(workspace: Workspace, edit: () => Applied, message?: string): Applied | undefined {
  const applied = attempt(edit);
  if (!applied) return undefined;
  const parent = parentCompletedBy(workspace, applied);
  const completion = parent && `All subtasks done: “${parent.title}” is complete`;
  const sentences = [message, completion, nextRoundSentence(workspace.view, applied)].filter(Boolean);
  if (sentences.length > 0) showToast(sentences.join('. '), applied.undo);
  return applied;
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

/** Returns the copy's id. A screen that goes on to open the copy passes `closeCopy`, for Undo. */
export function duplicate(
  workspace: Workspace,
  { id, title }: Task,
  glance: Glance,
  closeCopy?: () => void,
): string | undefined {
  const task = workspace.view.get('task', id);
  if (!task) showToast(`“${title}” was deleted meanwhile, or made private`);
  const added = task && attempt(() => duplicateTask(workspace, task, glance));
  if (!task || !added) return undefined;
  const message = `${closeCopy ? 'This is a new copy of' : 'Made a copy of'} “${task.title}”`;
  showToast(task.repeat ? `${message}. It does not repeat` : message, () => {
    closeCopy?.();
    for (const copyId of added.ids) shelveDrafts(workspace, copyId);
    added.undo();
  });
  return added.ids[0];
}

/** Asks first if the move changes who can see any of the tasks. `makeMove` gets an ending for its message. */
export function moveWithConsent(
  workspace: Workspace,
  tasks: readonly Task[],
  place: Place,
  makeMove: (afterword: string) => void,
): void {
  const { view } = workspace;
  const goesPrivate = view.isPrivate(place.parentTaskId ?? place.listId);
  const affected = tasks.filter(({ id }) => view.isPrivate(id) !== goesPrivate);
  if (affected.length === 0) return makeMove('');

  const contents = affected.length === 1 ? 'its note and subtasks' : 'their notes and subtasks';
  const hasRounds = affected.some(({ choreId }) => choreId);
  const otherRounds = hasRounds ? ' Other rounds of the chore stay where they are.' : '';
  confirm({
    title: `Move to a ${goesPrivate ? 'private' : 'shared'} list?`,
    message: `${othersIn(workspace)} will ${goesPrivate ? 'lose sight of' : 'see'} ${namedTasks(affected)}, with ${contents}.${otherRounds}`,
    action: 'Move',
    isSafe: true,
    onConfirm() {
      const { canSend, canReceive } = workspace.store.getState();
      const mustWait = goesPrivate && !(canSend && canReceive);
      makeMove(mustWait ? `. ${affected.length === 1 ? PRIVATE_ONCE_SENT : ALL_PRIVATE_ONCE_SENT}` : '');
    },
  });
}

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

  const moved = describeMove(view, task, place);
  moveWithConsent(workspace, [task], place, (afterword) => perform(workspace, edit, moved + afterword));
}
