import { openTasksGroup, whyNotASubtask } from '@couples/domain';
import { usePreferences } from '../../services/preferences';
import { showMenu, type Choice } from '../../stores/dialogs';
import { attempt } from '../../stores/toasts';
import { patchRecords } from '../../sync/edits';
import type { Shown } from '../../sync/view';
import type { Workspace } from '../../sync/workspace';
import { listsOf } from '../../utils/lists';
import { activeMembers } from '../../utils/members';
import { skipChoice } from './chores/chore-menus';
import { duplicate, move, remove } from './task-actions';
import { placeOf, tasksAt, under, type Place } from './task-places';
import { doneTasks, shownSteps } from './task-rows';

type Task = Shown<'task'>;

function sharedBy<T>(tasks: readonly Task[], valueOf: (task: Task) => T): T | undefined {
  const [value, ...others] = new Set(tasks.map(valueOf));
  return others.length === 0 ? value : undefined;
}

/** If any of the tasks is private, only its owner is offered. */
export function askForAssignee(
  workspace: Workspace,
  tasks: readonly Task[],
  onChoose: (assigneeId: string | null) => void,
): void {
  const { view, identity } = workspace;
  const isPrivate = tasks.some(({ id }) => view.isPrivate(id));
  const members = activeMembers(view).filter(({ id }) => !isPrivate || id === identity.userId);
  const currentId = sharedBy(tasks, (task) => task.assigneeId);
  const choice = (assigneeId: string | null, label: string): Choice => ({
    label,
    detail: assigneeId === identity.userId ? 'You' : undefined,
    icon: assigneeId ? 'user' : 'user-x',
    isChosen: assigneeId === currentId,
    onPress: () => onChoose(assigneeId),
  });
  const privateTitle = tasks.length === 1 ? 'Assign this private task' : 'Private tasks can only be yours';
  showMenu(isPrivate ? privateTitle : 'Assign to', [
    ...members.map(({ id, displayName }) => choice(id, displayName)),
    choice(null, 'Nobody'),
  ]);
}

export function showAssigneeMenu(workspace: Workspace, task: Task): void {
  askForAssignee(workspace, [task], (assigneeId) => {
    if (assigneeId === workspace.view.get('task', task.id)?.assigneeId) return;
    attempt(() => patchRecords(workspace, 'task', [task.id], { assigneeId }));
  });
}

export function listChoices({ view }: Workspace, tasks: readonly Task[], onChoose: (place: Place) => void): Choice[] {
  const holderId = sharedBy(tasks, (task) => task.parentTaskId ?? task.listId);
  return listsOf(view, 'task').map(({ id, name, shared }) => ({
    label: name,
    icon: shared ? 'users' : 'lock',
    isChosen: id === holderId,
    onPress() {
      if (id !== holderId) onChoose({ listId: id, parentTaskId: null });
    },
  }));
}

/** The tasks that these could all go under. Done ones are offered only while Done is unfolded. */
export function parentChoices({ view }: Workspace, tasks: readonly Task[], onChoose: (place: Place) => void): Choice[] {
  if (tasks.some(whyNotASubtask)) return [];
  const leftOut = new Set([...tasks.map(({ id }) => id), sharedBy(tasks, (task) => task.parentTaskId)]);
  const open = listsOf(view, 'task').flatMap((list) => view.within('task', openTasksGroup(list.id)));
  const done = usePreferences.getState().showsDone ? doneTasks(view) : [];
  return [...open, ...done]
    .filter(({ id }) => !leftOut.has(id))
    .map((parent) => ({
      label: parent.title,
      icon: 'corner-down-right',
      detail: `${view.get('list', parent.listId)?.name}${parent.status === 'done' ? ' · done' : ''}`,
      onPress: () => onChoose(under(parent)),
    }));
}

export function showListMenu(workspace: Workspace, task: Task): void {
  const choices = listChoices(workspace, [task], (place) => move(workspace, task, place));
  showMenu('Move to list', choices);
}

function showParentMenu(workspace: Workspace, task: Task): void {
  const choices = parentChoices(workspace, [task], (place) => move(workspace, task, place));
  showMenu('Make it a subtask of', choices);
}

/** The moves between levels that the rules allow for this task. */
export function levelChoices(workspace: Workspace, task: Task): Choice[] {
  const { listId, parentTaskId } = task;
  const nest: Choice = {
    label: parentTaskId ? 'Move under another task' : 'Make it a subtask',
    icon: 'corner-down-right',
    onPress: () => showParentMenu(workspace, task),
  };
  const promote: Choice = {
    label: 'Make it a task of its own',
    icon: 'corner-left-up',
    onPress: () => move(workspace, task, { listId, parentTaskId: null }, parentTaskId),
  };
  if (parentTaskId) return [promote, nest];
  return whyNotASubtask(task) ? [] : [nest];
}

function reorderChoices(workspace: Workspace, task: Task): (Choice | undefined)[] {
  const shown = task.parentTaskId
    ? shownSteps(workspace.view, task.parentTaskId, usePreferences.getState().hidingDoneIds)
    : tasksAt(workspace, placeOf(task));
  const index = shown.findIndex(({ id }) => id === task.id);
  if (index < 0) return [];
  const putAfter = (other: Task | undefined) => () => move(workspace, task, placeOf(task), other?.id ?? null);
  return [
    shown[index - 1] && { label: 'Move up', icon: 'arrow-up', onPress: putAfter(shown[index - 2]) },
    shown[index + 1] && { label: 'Move down', icon: 'arrow-down', onPress: putAfter(shown[index + 1]) },
  ];
}

interface RowActions {
  openDetails: () => void;
  select: () => void;
}

/** All that a drag or a swipe can do, for keyboards and screen readers too. */
export function showRowMenu(workspace: Workspace, task: Task, { openDetails, select }: RowActions): void {
  const hasOtherLists = !task.parentTaskId && listsOf(workspace.view, 'task').length > 1;
  const glance = workspace.glance(task.id);
  showMenu(task.title, [
    { label: 'Open details', icon: 'edit-3', onPress: openDetails },
    { label: 'Select', icon: 'check-square', onPress: select },
    { label: 'Duplicate', icon: 'copy', onPress: () => duplicate(workspace, task, glance) },
    ...reorderChoices(workspace, task),
    hasOtherLists && { label: 'Move to another list', icon: 'layers', onPress: () => showListMenu(workspace, task) },
    ...levelChoices(workspace, task),
    skipChoice(workspace, task),
    { label: 'Delete', icon: 'trash-2', isDanger: true, onPress: () => remove(workspace, task, { glance }) },
  ]);
}
