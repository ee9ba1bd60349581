import { changedFields, type Patch } from '@couples/domain';
import type { Workspace } from '../sync/workspace';
import { readField } from '../utils/field-text';
import { allDrafts, dropDraft, fingerprintOf } from './drafts';

/** Saves the draft of one field, if it has one. A draft that cannot be saved stays, and the reason is returned. */
export function saveDraft(workspace: Workspace, key: string): string | undefined {
  const draft = allDrafts()[key];
  if (!draft?.target?.field) return undefined;
  const { entity, id, field } = draft.target;
  const record = workspace.view.get(entity, id);
  // The drafts of a record that has gone are left to `watchDrafts`.
  if (!record) return undefined;

  const { value, problem } = readField(entity, field, draft.value);
  if (problem) return problem;
  const fields = { [field]: value } as Patch;
  // Typing that ends where it began must not undo what a partner wrote meanwhile.
  const isBackAtStart = draft.replaces === fingerprintOf(draft.value);
  if (!isBackAtStart && changedFields(record, fields).length > 0) {
    workspace.submitOrKeep({ op: 'patch', entity, id, fields }, draft.glance);
  }
  dropDraft(key);
  return undefined;
}
