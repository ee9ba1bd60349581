import { useCallback, type ReactNode } from 'react';
import { DragList } from '../../components/DragList';
import { EmptyState } from '../../components/EmptyState';
import { InviteCard } from '../../components/InviteCard';
import { ListChooser, ListsButton, NoLists } from '../../components/ListChooser';
import { QuickAdd } from '../../components/QuickAdd';
import { TabScreen } from '../../components/Screen';
import { showToast } from '../../components/toasts';
import { useLists } from '../../components/useLists';
import { useReveal } from '../../components/useReveal';
import { usePreferences } from '../../services/preferences';
import { useHousehold, useViewList, useWorkspace } from '../../sync/hooks';
import { addTasks } from '../../sync/task-edits';
import type { Shown, View } from '../../sync/view';
import { TaskListRow } from './components/TaskListRow';
import { useLingering } from './hooks/useLingering';
import { move } from './task-actions';
import { buildTaskRows, landingOf } from './task-rows';

export function TasksScreen(): ReactNode {
  const workspace = useWorkspace();
  const { chosen } = useLists('task');
  const isAlone = useHousehold()?.memberIds.length === 1;
  const expandedIds = usePreferences((preferences) => preferences.expandedTaskIds);
  const showsDone = usePreferences((preferences) => preferences.showsDone);
  const lingeringIds = useLingering();
  const rows = useViewList(
    useCallback(
      (view: View) => buildTaskRows(view, { expandedIds, lingeringIds, showsDone }),
      [expandedIds, lingeringIds, showsDone],
    ),
  );
  const { listProps, reveal } = useReveal(rows);
  const renderRow = useCallback(({ item }: { item: string }) => <TaskListRow row={item} reveal={reveal} />, [reveal]);

  function drop(row: string, above: string[]): void {
    const task = workspace.view.get('task', row);
    const landing = task && landingOf(workspace.view, task, above, expandedIds);
    if (task && landing) move(workspace, task, landing.place, landing.afterId);
  }

  function add(list: Shown<'list'>, titles: string[]): void {
    const ids = addTasks(workspace, { listId: list.id, parentTaskId: null }, titles);
    reveal(ids.at(-1), () => showToast(`Added to “${list.name}”`));
  }

  return (
    <TabScreen
      actions={<ListsButton kind="task" />}
      footer={
        chosen && (
          <>
            <ListChooser kind="task" />
            <QuickAdd label="Add a task" draftKey="task" onAdd={(titles) => add(chosen, titles)} />
          </>
        )
      }
    >
      <DragList
        rows={rows}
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
    </TabScreen>
  );
}
