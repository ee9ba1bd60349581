import { useCallback, type ReactElement, type ReactNode } from 'react';
import { IconButton } from '../../components/basics/Button';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { SyncMarks } from '../../components/feedback/SyncMarks';
import { StackScreen } from '../../components/layout/Screen';
import { useReveal } from '../../hooks/useReveal';
import { useSteadyRows } from '../../hooks/useSteadyRows';
import { useView, useWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { usePreferences } from '../../services/preferences';
import { showMenu } from '../../stores/dialogs';
import type { RowSource } from '../../stores/steady-rows';
import type { Glance } from '../../sync/glance';
import type { Shown } from '../../sync/view';
import { skipChoice } from './chores/chore-menus';
import { AddSubtask } from './components/AddSubtask';
import { DragList } from './components/DragList';
import { StepEditorRow } from './components/StepRow';
import { TaskFacts } from './components/TaskFacts';
import { TaskFootnotes } from './components/TaskFootnotes';
import { SelectionContext, useNewSelection } from './selection/selection';
import { SelectionBar } from './selection/SelectionBar';
import { duplicate, move, remove } from './task-actions';
import { placeOf } from './task-edits';
import { levelChoices } from './task-menus';
import { shownSteps } from './task-rows';

const renderSubtask = ({ item }: { item: string }): ReactElement => <StepEditorRow id={item} />;

function TaskPending({ id }: { id: string }): ReactNode {
  return <SyncMarks of={{ pending: useView((view) => view.get('task', id)?.pending ?? false) }} />;
}

/** It follows only the task's level and the order of its subtasks, so that a tick does not render the list. */
export function TaskDetailScreen({ route: { params }, navigation }: ScreenProps<'TaskDetail'>): ReactNode {
  const workspace = useWorkspace();
  const { id } = params;
  const parentTaskId = useView((view) => view.get('task', id)?.parentTaskId);
  const hidingDoneIds = usePreferences((preferences) => preferences.hidingDoneIds);
  const steady = useSteadyRows(
    useCallback((view: RowSource) => shownSteps(view, id, hidingDoneIds).map((step) => step.id), [id, hidingDoneIds]),
  );
  const { listProps, reveal } = useReveal(steady.rows);
  const { selection, isSelecting } = useNewSelection();
  if (parentTaskId === undefined) return <GoneScreen title="Task" canBePrivate />;

  function drop(row: string, [afterId]: string[]): void {
    const subtask = workspace.view.get('task', row);
    if (subtask) move(workspace, subtask, placeOf(subtask), afterId ?? null);
  }

  /** A copy is nearly always renamed or dated next, so it opens. Undo comes back here. */
  function openDuplicate(task: Shown<'task'>, glance: Glance): void {
    const copyId: string | undefined = duplicate(workspace, task, glance, () => {
      const { params: onTop } = navigation.getState().routes.at(-1) ?? {};
      if (onTop && 'id' in onTop && onTop.id === copyId) navigation.navigate('TaskDetail', { id }, { pop: true });
    });
    if (copyId) navigation.push('TaskDetail', { id: copyId });
  }

  function showActions(): void {
    const task = workspace.view.get('task', id);
    if (!task) return;
    const glance = workspace.glance(id);
    const onPress = (): void => remove(workspace, task, { glance, beforeRemoving: () => navigation.goBack() });
    showMenu(task.title, [
      { label: 'Duplicate', icon: 'copy', onPress: () => openDuplicate(task, glance) },
      ...levelChoices(workspace, task),
      skipChoice(workspace, task),
      { label: 'Delete', icon: 'trash-2', isDanger: true, onPress },
    ]);
  }

  return (
    <SelectionContext value={selection}>
      <StackScreen
        title={parentTaskId ? 'Subtask' : 'Task'}
        actions={
          <>
            <TaskPending id={id} />
            <IconButton icon="more-horizontal" label="More actions" onPress={showActions} />
          </>
        }
        footer={
          isSelecting ? (
            <SelectionBar rows={steady.rows} />
          ) : (
            !parentTaskId && <AddSubtask parentId={id} onAdded={reveal} />
          )
        }
      >
        <DragList
          {...steady}
          renderRow={renderSubtask}
          onDrop={drop}
          listProps={listProps}
          header={<TaskFacts id={id} />}
          footer={<TaskFootnotes id={id} />}
        />
      </StackScreen>
    </SelectionContext>
  );
}
