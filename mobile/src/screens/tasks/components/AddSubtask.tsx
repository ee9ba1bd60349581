import type { ReactNode } from 'react';
import { QuickAdd } from '../../../components/forms/QuickAdd';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { addTasks, under } from '../task-edits';

export function AddSubtask({
  parentId,
  onAdded,
}: {
  parentId: string;
  onAdded?: (id: string | undefined) => void;
}): ReactNode {
  const workspace = useWorkspace();
  function add(titles: string[]): void {
    const parent = workspace.view.get('task', parentId);
    const ids = parent ? addTasks(workspace, under(parent), titles) : [];
    onAdded?.(ids.at(-1));
  }
  return <QuickAdd label="Add a subtask" draftKey={`${parentId}/subtask`} onAdd={add} />;
}
