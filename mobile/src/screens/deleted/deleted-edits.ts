import { ERASE_COMMAND, type DeletedRecord, type Stored } from '@couples/domain';
import { runCommand } from '../../sync/edits';
import type { Applied, Workspace } from '../../sync/workspace';

export function restoreRecord(workspace: Workspace, { entity, id, fields }: DeletedRecord): Applied {
  const copy: Stored = { entity, id, fields, stamps: {}, history: [], state: 'deleted', privateTo: null };
  return workspace.submit({ op: 'patch', entity, id, fields: { deleted: false } }, { restores: [copy] });
}

export function eraseRecord(workspace: Workspace, { entity, id }: DeletedRecord): void {
  runCommand(workspace, entity, [id], ERASE_COMMAND);
}

/** False once this phone has restored or erased it, even if the server has yet to hear. */
export function isStillDeleted({ view, outbox }: Workspace, { entity, id }: DeletedRecord): boolean {
  const isErased = outbox
    .pending()
    .some(({ write }) => write.op === 'command' && write.name === ERASE_COMMAND && write.ids.includes(id));
  return !isErased && !view.get(entity, id);
}
