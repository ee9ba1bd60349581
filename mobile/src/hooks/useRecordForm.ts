import { changedFields, type Edits, type WritableEntity } from '@couples/domain';
import { useState } from 'react';
import { attempt, attemptWithUndo } from '../stores/toasts';
import { createRecord, deleteRecords } from '../sync/edits';
import type { Shown } from '../sync/view';
import { useWorkspace } from './useWorkspace';

interface RecordForm<E extends WritableEntity> {
  /** The record as it was when the form opened. It outlasts a deletion, so that what is being typed does too. */
  opened: Shown<E> | undefined;
  /** Creates the record, or writes just the fields that differ from `opened`. Says whether the form can close. */
  save(fields: Edits<E>, together?: (keyof Edits<E> & string)[]): boolean;
  remove(message: string): void;
}

export function useRecordForm<E extends WritableEntity>(entity: E, id: string | undefined): RecordForm<E> {
  const workspace = useWorkspace();
  const [opened] = useState(() => workspace.view.get(entity, id));
  return {
    opened,
    save(fields, together = []) {
      if (!id || !opened) return attempt(() => createRecord(workspace, entity, fields)) !== undefined;
      const changed = changedFields(opened, fields);
      if (together.some((name) => changed.includes(name))) changed.push(...together);
      const edits = Object.fromEntries(Object.entries(fields).filter(([name]) => changed.includes(name)));
      if (changed.length > 0) workspace.submitOrKeep({ op: 'patch', entity, id, fields: edits });
      return true;
    },
    remove: (message) => attemptWithUndo(message, () => deleteRecords(workspace, entity, id ? [id] : [])),
  };
}
