import { dueParts, orRefusal, Refusal } from '@couples/domain';
import { formatDay } from '../../../services/region';
import { confirm, showMenu, showMomentChooser } from '../../../stores/dialogs';
import { shelveDrafts } from '../../../stores/draft-watch';
import { showToast } from '../../../stores/toasts';
import type { Shown } from '../../../sync/view';
import type { Applied, Workspace } from '../../../sync/workspace';
import { counted } from '../../../utils/wording';
import { isCurrentRound } from '../chores/chore-edits';
import { setDates, shiftsFor } from '../date-edits';
import { offerShifts } from '../shift-offer';
import { moveWithConsent, perform } from '../task-actions';
import { askForAssignee, listChoices, parentChoices } from '../task-menus';
import type { Place } from '../task-places';
import { nameOfPlace, namedTasks } from '../task-wording';
import {
  assignAll,
  checkMove,
  chosenTasks,
  deleteAll,
  moveAll,
  outermostTasks,
  tasksToMove,
  tickAll,
  type Chosen,
} from './bulk-edits';

type Task = Shown<'task'>;

// A sheet can stay open while a partner works, so each answer reads the tasks again, and counts those that it finds.

export interface BulkTarget {
  workspace: Workspace;
  chosen: Chosen;
  /** Ends the selection. Assigning and dating do not, since one often follows the other. */
  finish: () => void;
}

function performOn(
  workspace: Workspace,
  tasks: readonly Task[],
  edit: () => Applied,
  message: string,
): Applied | undefined {
  if (tasks.length > 0) return perform(workspace, edit, message);
  showToast('What you selected was deleted meanwhile, or made private');
  return undefined;
}

export function assignChosen({ workspace, chosen }: BulkTarget): void {
  const { view } = workspace;
  askForAssignee(workspace, chosenTasks(view, chosen), (assigneeId) => {
    const tasks = chosenTasks(view, chosen);
    const message = `Assigned ${namedTasks(tasks)} to ${view.get('member', assigneeId)?.displayName ?? 'nobody'}`;
    performOn(workspace, tasks, () => assignAll(workspace, chosen, assigneeId), message);
  });
}

export function dateChosen({ workspace, chosen }: BulkTarget): void {
  const { view } = workspace;
  function setAll(date: string | null): void {
    const tasks = chosenTasks(view, chosen);
    const subject = namedTasks(tasks);
    const shifts = date === null ? [] : shiftsFor(view, tasks, date);
    const message = date === null ? `Took the date off ${subject}` : `Set ${subject} for ${formatDay(date)}`;
    const applied = performOn(workspace, tasks, () => setDates(workspace, tasks, date), message);
    if (applied) offerShifts(workspace, shifts, { subject, applied });
  }

  const tasks = chosenTasks(view, chosen);
  const [date = null, ...otherDates] = new Set(tasks.map((task) => dueParts(task)?.date));
  showMomentChooser({
    title: `Due date for ${namedTasks(tasks)}`,
    mode: 'date',
    value: otherDates.length === 0 ? date : null,
    onChoose: setAll,
    onClear: tasks.some(({ repeat }) => repeat) ? undefined : () => setAll(null),
  });
}

export function tickChosen({ workspace, chosen, finish }: BulkTarget, status: Task['status']): void {
  const tasks = chosenTasks(workspace.view, chosen).filter((task) => task.status !== status);
  const message = `${status === 'done' ? 'Done:' : 'Reopened'} ${namedTasks(tasks)}`;
  if (tasks.length === 0 || perform(workspace, () => tickAll(workspace, chosen, status), message)) finish();
}

function moveChosenTo({ workspace, chosen, finish }: BulkTarget, place: Place): void {
  const { view } = workspace;
  const tasks = tasksToMove(view, chosen, place);
  const destination = nameOfPlace(view, place);
  if (tasks.length === 0 && chosenTasks(view, chosen).length > 0) return showToast(`Already in ${destination}`);
  const refusal = orRefusal(() => checkMove(workspace, tasks, place));
  if (refusal instanceof Refusal) return showToast(refusal.message);

  moveWithConsent(workspace, tasks, place, (afterword) => {
    const moving = tasksToMove(view, chosen, place);
    const message = `Moved ${namedTasks(moving)} to ${destination}${afterword}`;
    if (performOn(workspace, moving, () => moveAll(workspace, chosen, place), message)) finish();
  });
}

export function moveChosen(target: BulkTarget): void {
  const { workspace, chosen } = target;
  const tasks = outermostTasks(workspace.view, chosen);
  const onChoose = (place: Place): void => moveChosenTo(target, place);
  const detail = tasks.some(({ parentTaskId }) => parentTaskId) ? 'List · subtasks become tasks' : 'List';
  showMenu(`Move ${namedTasks(tasks)} to`, [
    ...listChoices(workspace, tasks, onChoose).map((choice) => ({ ...choice, detail })),
    ...parentChoices(workspace, tasks, onChoose),
  ]);
}

export function deleteChosen({ workspace, chosen, finish }: BulkTarget): void {
  const { view } = workspace;
  function run(chores: 'skip' | 'stop'): void {
    const tasks = outermostTasks(view, chosen);
    const [rounds, plain] = [tasks.filter(isCurrentRound), tasks.filter((task) => !isCurrentRound(task))];
    const sentences = [
      plain.length > 0 && `Deleted ${namedTasks(plain)}`,
      rounds.length > 0 && `${chores === 'skip' ? 'Skipped' : 'Stopped'} ${namedTasks(rounds)}`,
    ];
    for (const { id } of chores === 'skip' ? plain : tasks) shelveDrafts(workspace, id);
    const edit = (): Applied => deleteAll(workspace, chosen, chores);
    if (performOn(workspace, tasks, edit, sentences.filter(Boolean).join('. '))) finish();
  }

  const tasks = outermostTasks(view, chosen);
  const [rounds, plain] = [tasks.filter(isCurrentRound), tasks.filter((task) => !isCurrentRound(task))];
  const stepCount = plain.reduce((sum, { total }) => sum + total, 0);
  const steps = counted(stepCount, 'subtask');
  if (rounds.length > 0) {
    const detail =
      plain.length > 0 ? `And delete ${namedTasks(plain)}${stepCount > 0 ? `, with ${steps}` : ''}` : undefined;
    showMenu(`Skip or stop ${namedTasks(rounds)}?`, [
      { label: 'Skip this time', detail, icon: 'skip-forward', onPress: () => run('skip') },
      { label: 'Stop repeating', detail, icon: 'trash-2', isDanger: true, onPress: () => run('stop') },
    ]);
  } else if (stepCount > 0) {
    const message = `${steps} inside will be deleted too.`;
    confirm({ title: `Delete ${namedTasks(tasks)}?`, message, action: 'Delete', onConfirm: () => run('stop') });
  } else run('stop');
}
