import { useCallback, type ReactNode } from 'react';
import { IconButton } from '../../components/basics/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TabScreen } from '../../components/layout/Screen';
import { NoLists } from '../../components/lists/ListChooser';
import { useLists } from '../../hooks/useLists';
import { useReveal } from '../../hooks/useReveal';
import { useHousehold, useWorkspace } from '../../hooks/useWorkspace';
import { usePreferences } from '../../services/preferences';
import { draftKey, useDrafts } from '../../stores/drafts';
import type { RowSource } from '../../stores/steady-rows';
import { InviteCard } from '../household/components/InviteCard';
import { DragList } from './components/DragList';
import { TaskListRow } from './components/TaskListRow';
import { SelectionContext, useNewSelection } from './selection/selection';
import { SelectionBar } from './selection/SelectionBar';
import { move } from './task-actions';
import { buildTaskRows, landingOf, parentOfRow } from './task-rows';
import { AddTask } from './views/AddTask';
import { OverviewList } from './views/OverviewList';
import { useViewRows } from './views/useViewRows';
import { ViewChooser } from './views/ViewChooser';

export function TasksScreen(): ReactNode {
  const workspace = useWorkspace();
  const { chosen } = useLists('task');
  const isAlone = useHousehold()?.memberIds.length === 1;
  const expandedIds = usePreferences((preferences) => preferences.expandedTaskIds);
  const hidingDoneIds = usePreferences((preferences) => preferences.hidingDoneIds);
  const showsDone = usePreferences((preferences) => preferences.showsDone);
  const typedInIds = useDrafts((drafts) => expandedIds.filter((id) => draftKey(id, 'subtask') in drafts));
  const taskView = usePreferences((preferences) => preferences.taskView);
  const steady = useViewRows(
    taskView,
    useCallback(
      (source: RowSource) => buildTaskRows(source, { expandedIds, hidingDoneIds, typedInIds, showsDone }),
      [expandedIds, hidingDoneIds, typedInIds, showsDone],
    ),
    typedInIds,
  );
  const { listProps, reveal } = useReveal(steady.rows);
  const { selection, isSelecting } = useNewSelection();
  const canSelect = steady.rows.length > 0 && !isSelecting;
  const parentOf = useCallback((row: string) => parentOfRow(workspace.view, row), [workspace]);
  const renderRow = useCallback(({ item }: { item: string }) => <TaskListRow row={item} reveal={reveal} />, [reveal]);

  function drop(row: string, above: string[]): void {
    const task = workspace.view.get('task', row);
    const landing = task && landingOf(workspace.view, task, above, expandedIds);
    if (task && landing) move(workspace, task, landing.place, landing.afterId);
  }

  return (
    <SelectionContext value={selection}>
      <TabScreen
        actions={canSelect && <IconButton icon="check-square" label="Select tasks" onPress={() => selection.add()} />}
        footer={isSelecting ? <SelectionBar rows={steady.rows} /> : <AddTask reveal={reveal} />}
      >
        <ViewChooser />
        {taskView === 'all' ? (
          <DragList
            {...steady}
            parentOf={parentOf}
            renderRow={renderRow}
            onDrop={drop}
            listProps={listProps}
            header={isAlone ? <InviteCard heading="Invite your partner with this code" /> : undefined}
            empty={
              chosen ? (
                <EmptyState
                  icon="check-circle"
                  title="No tasks yet — add the first one"
                  hint="Type it below. Open it later to split it into subtasks."
                />
              ) : (
                <NoLists kind="task" />
              )
            }
          />
        ) : (
          <OverviewList {...steady} view={taskView} listProps={listProps} />
        )}
      </TabScreen>
    </SelectionContext>
  );
}
