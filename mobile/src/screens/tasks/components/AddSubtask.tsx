import type { ReactNode } from 'react';
import { QuickAdd } from '../../../components/forms/QuickAdd';
import { useRecord, useWorkspace } from '../../../hooks/useWorkspace';
import { draftKey } from '../../../stores/drafts';
import type { Glance } from '../../../sync/glance';
import { addTasks, under } from '../task-edits';

interface Props {
  parentId: string;
  isBare?: boolean;
  onAdded?: (id: string | undefined) => void;
}

export function AddSubtask({ parentId, isBare, onAdded }: Props): ReactNode {
  const workspace = useWorkspace();
  const parent = useRecord('task', parentId);
  if (!parent) return null;

  const add = (titles: string[], glance: Glance | undefined): void => {
    const ids = addTasks(workspace, under(parent), titles, glance);
    onAdded?.(ids.at(-1));
  };

  return (
    <QuickAdd
      label="Add a subtask"
      draftKey={draftKey(parentId, 'subtask')}
      place={{ entity: 'task', id: parentId, name: parent.title }}
      hint={parent.status === 'done' ? 'This task is done. Adding a subtask reopens it.' : undefined}
      isBare={isBare}
      onAdd={add}
    />
  );
}
