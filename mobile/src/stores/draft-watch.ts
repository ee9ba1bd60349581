import {
  holderOf,
  isBlank,
  readOutline,
  Refusal,
  WRITABLE_ENTITIES,
  type Gesture,
  type Patch,
  type WritableEntity,
} from '@couples/domain';
import type { DraftTarget } from '../services/stored-drafts';
import type { Shown } from '../sync/view';
import type { Workspace } from '../sync/workspace';
import { parseField, shownValue } from '../utils/field-text';
import { saveDraft } from './draft-saving';
import { allDrafts, dropDraft, newDraft, putDraft, textOf, type FieldDraft } from './drafts';

/** The drafts of records that this user deleted, for as long as the app runs and an Undo can bring them back. */
const shelved = new Map<string, FieldDraft>();

function findRecord({ view }: Workspace, id: string | undefined): Shown<WritableEntity> | undefined {
  return WRITABLE_ENTITIES.map((entity) => view.get(entity, id)).find(Boolean);
}

function isWithin(workspace: Workspace, id: string | undefined, outerId: string): boolean {
  const record = findRecord(workspace, id);
  if (!record) return false;
  return id === outerId || isWithin(workspace, holderOf({ entity: record.entity, fields: record }), outerId);
}

/** Call it before deleting a record. Otherwise what is typed into it would be reported as not saved. */
export function shelveDrafts(workspace: Workspace, id: string): void {
  for (const [key, draft] of Object.entries(allDrafts())) {
    const isListQuickAdd = draft.target?.entity === 'list' && !draft.target.field;
    if (isListQuickAdd || !isWithin(workspace, draft.target?.id, id)) continue;
    if (!draft.isSetAside) saveDraft(workspace, key);
    if (key in allDrafts()) shelved.set(key, draft);
    dropDraft(key);
  }
}

function hasLostItsPlace({ view }: Workspace, { entity, id, field }: DraftTarget): boolean {
  if (field) return !view.get(entity, id);
  // Text for a list that has gone stays in its quick add, which offers the other lists.
  if (entity === 'list') return false;
  const parent = view.get('task', id);
  return !parent || parent.parentTaskId !== null;
}

/** The writes that a draft stands for. An emptied field and an unreadable number hold nothing to keep. */
function writesOf(workspace: Workspace, { entity, id, field }: DraftTarget, draft: FieldDraft): Gesture[] {
  if (typeof draft.value === 'string' && isBlank(draft.value)) return [];
  if (!field) {
    return readOutline(textOf(draft)).map(({ text: title }) => ({
      op: 'create',
      entity: 'task',
      id: workspace.newId(),
      fields: { parentTaskId: id, title },
    }));
  }
  try {
    return [{ op: 'patch', entity, id, fields: { [field]: parseField(entity, field, draft.value) } as Patch }];
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}

/** A draft from release 0.1.0 has only its text, and takes the rest from its record as that is first found. */
function completeOldDraft(workspace: Workspace, key: string, { id, field }: DraftTarget, draft: FieldDraft): void {
  const record = findRecord(workspace, id);
  if (!record) return;
  const slot = { target: { entity: record.entity, id, field }, saved: field ? shownValue(record, field) : '' };
  putDraft(key, newDraft(workspace, slot, draft.value));
}

function review(workspace: Workspace): void {
  for (const [key, draft] of shelved) {
    if (!draft.target || hasLostItsPlace(workspace, draft.target)) continue;
    shelved.delete(key);
    putDraft(key, draft);
  }
  for (const [key, draft] of Object.entries(allDrafts())) {
    if (draft.target && !draft.glance) completeOldDraft(workspace, key, draft.target, draft);
  }
  // Until the first download has finished, a record that is missing may only be late.
  if (!workspace.store.getState().isWhole) return;
  for (const [key, draft] of Object.entries(allDrafts())) {
    if (!draft.target || !hasLostItsPlace(workspace, draft.target)) continue;
    for (const write of writesOf(workspace, draft.target, draft)) workspace.submitOrKeep(write, draft.glance);
    dropDraft(key);
  }
}

/**
 * Moves a draft whose record has gone to Unsent edits, which says why and keeps the text, whatever screen is open.
 * Returns a function that stops.
 */
export function watchDrafts(workspace: Workspace): () => void {
  review(workspace);
  // The workspace reports in the middle of its work, so the review waits until that is over.
  const stop = workspace.store.subscribe(() => void Promise.resolve(workspace).then(review));
  return () => {
    stop();
    shelved.clear();
  };
}
