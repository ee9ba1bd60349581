import { LIMITS, type Edits, type Patch, type WishStep, type WritableEntity } from '@couples/domain';
import type { Glance } from './glance';
import { patchOn } from './reversal';
import type { Applied, Workspace } from './workspace';

/** Returns the new record's id. */
export function createRecord<E extends WritableEntity>(
  workspace: Workspace,
  entity: E,
  fields: Edits<E>,
  glance?: Glance,
): string {
  const id = workspace.newId();
  workspace.submit({ op: 'create', entity, id, fields }, { glance });
  return id;
}

/** One gesture on any number of records, in as few writes as the server allows. */
export function patchRecords<E extends WritableEntity>(
  workspace: Workspace,
  entity: E,
  ids: readonly string[],
  fields: Patch<E>,
): Applied {
  const parts: Applied[] = [];
  for (let start = 0; start < ids.length; start += LIMITS.idsPerWrite) {
    parts.push(workspace.submit(patchOn(entity, ids.slice(start, start + LIMITS.idsPerWrite), fields)));
  }
  return together(parts);
}

export function together(parts: readonly Applied[]): Applied {
  return { edits: parts.flatMap(({ edits }) => edits), undo: () => parts.forEach((part) => part.undo()) };
}

export function deleteRecords(workspace: Workspace, entity: WritableEntity, ids: readonly string[]): Applied {
  return patchRecords(workspace, entity, ids, { deleted: true });
}

export function stepWish(workspace: Workspace, id: string, step: WishStep): Applied {
  return workspace.submit({ op: 'step', entity: 'wish', id, step });
}
