import { usePreferences } from '../../services/preferences';
import { showMenu, type Choice } from '../../stores/dialogs';
import { attempt } from '../../stores/toasts';
import { patchRecords } from '../../sync/edits';
import type { Shown } from '../../sync/view';
import type { Workspace } from '../../sync/workspace';
import { listsOf } from '../../utils/lists';
import { activeMembers } from '../../utils/members';
import { skipChoice } from './chores/chore-menus';
import { move, remove } from './task-actions';
import { placeOf, tasksAt, under } from './task-edits';
import { shownSteps } from './task-rows';

type Task = Shown<'task'>;

export function showAssigneeMenu(workspace: Workspace, task: Task): void {
  const { view, identity } = workspace;
  const isPrivate = view.isPrivate(task.id);
  const members = activeMembers(view).filter(({ id }) => !isPrivate || id === identity.userId);
  const choice = (assigneeId: string | null, label: string): Choice => ({
    label,
    detail: assigneeId === identity.userId ? 'You' : undefined,
    icon: assigneeId ? 'user' : 'user-x',
    isChosen: assigneeId === task.assigneeId,
    onPress() {
      if (assigneeId !== task.assigneeId) attempt(() => patchRecords(workspace, 'task', [task.id], { assigneeId }));
    },
  });
  showMenu(isPrivate ? 'Assign this private task' : 'Assign to', [
    ...members.map(({ id, displayName }) => choice(id, displayName)),
    choice(null, 'Nobody'),
  ]);
}

export function showListMenu(workspace: Workspace, task: Task): void {
  showMenu(
    'Move to list',
    listsOf(workspace.view, 'task').map(({ id, name, shared }) => ({
      label: name,
      icon: shared ? 'users' : 'lock',
      isChosen: id === task.listId,
      onPress() {
        if (id !== task.listId) move(workspace, task, { listId: id, parentTaskId: null });
      },
    })),
  );
}

function showParentMenu(workspace: Workspace, task: Task): void {
  const { view } = workspace;
  const parents = listsOf(view, 'task')
    .flatMap((list) => view.within('task', list.id))
    .filter(({ id }) => id !== task.id && id !== task.parentTaskId);
  const openFirst = ['open', 'done'].flatMap((status) => parents.filter((parent) => parent.status === status));
  showMenu(
    'Make it a subtask of',
    openFirst.map((parent) => ({
      label: parent.title,
      detail: `${view.get('list', parent.listId)?.name}${parent.status === 'done' ? ' · done' : ''}`,
      onPress: () => move(workspace, task, under(parent)),
    })),
  );
}

/** The moves between levels that the rules allow for this task. */
export function levelChoices(workspace: Workspace, task: Task): Choice[] {
  const { listId, parentTaskId, total } = task;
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
  return total === 0 && !task.repeat ? [nest] : [];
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

/** All that a drag or a swipe can do, for keyboards and screen readers too. */
export function showRowMenu(workspace: Workspace, task: Task, openDetails: () => void): void {
  const hasOtherLists = !task.parentTaskId && listsOf(workspace.view, 'task').length > 1;
  const glance = workspace.glance(task.id);
  showMenu(task.title, [
    { label: 'Open details', icon: 'edit-3', onPress: openDetails },
    ...reorderChoices(workspace, task),
    hasOtherLists && { label: 'Move to another list', icon: 'layers', onPress: () => showListMenu(workspace, task) },
    ...levelChoices(workspace, task),
    skipChoice(workspace, task),
    { label: 'Delete', icon: 'trash-2', isDanger: true, onPress: () => remove(workspace, task, { glance }) },
  ]);
}
