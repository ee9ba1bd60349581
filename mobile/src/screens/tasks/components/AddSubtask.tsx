import type { OutlineLine } from '@couples/domain';
import type { ReactNode } from 'react';
import { QuickAdd } from '../../../components/forms/QuickAdd';
import { useRecord, useWorkspace } from '../../../hooks/useWorkspace';
import type { Added } from '../../../stores/as-one-edit';
import { draftKey } from '../../../stores/drafts';
import type { Glance } from '../../../sync/glance';
import { addLines } from '../task-adds';
import { under } from '../task-places';

interface Props {
  parentId: string;
  isBare?: boolean;
  onAdded?: (id: string | undefined) => void;
}

export function AddSubtask({ parentId, isBare, onAdded }: Props): ReactNode {
  const workspace = useWorkspace();
  const parent = useRecord('task', parentId);
  if (!parent) return null;

  const add = (lines: OutlineLine[], glance: Glance | undefined): Added => {
    const added = addLines(workspace, under(parent), lines, glance);
    onAdded?.(added.ids.at(-1));
    return added;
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
