import { parseOrRefuse, shoppingItemFields } from '@couples/domain';
import { createRecord, deleteRecords } from '../../sync/edits';
import type { Glance } from '../../sync/glance';
import type { Applied, Workspace } from '../../sync/workspace';

/** Adds all of the lines, in order, or refuses before adding any. */
export function addItems(workspace: Workspace, listId: string, lines: readonly string[], glance?: Glance): string[] {
  const names = lines.map((line) => parseOrRefuse(shoppingItemFields.shape.name, line));
  return names.map((name) => createRecord(workspace, 'shoppingItem', { listId, name }, glance));
}

export function clearBought(workspace: Workspace, listId: string): Applied {
  const bought = workspace.view.within('shoppingItem', listId).filter((item) => item.bought);
  return deleteRecords(
    workspace,
    'shoppingItem',
    bought.map(({ id }) => id),
  );
}
