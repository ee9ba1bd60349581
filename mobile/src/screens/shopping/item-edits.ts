import { parseOrRefuse, shoppingItemFields } from '@couples/domain';
import { createRecord, ordersAfter, runCommand } from '../../sync/edits';
import type { Glance } from '../../sync/glance';
import type { Applied, Workspace } from '../../sync/workspace';

/** Adds all of the lines, in order, or refuses before adding any. */
export function addItems(workspace: Workspace, listId: string, lines: readonly string[], glance?: Glance): string[] {
  const names = lines.map((line) => parseOrRefuse(shoppingItemFields.shape.name, line));
  const orders = ordersAfter(workspace, workspace.view.within('shoppingItem', listId), names.length);
  return workspace.inOneGo(() =>
    names.map((name, at) => createRecord(workspace, 'shoppingItem', { listId, order: orders[at], name }, glance)),
  );
}

export function clearBought(workspace: Workspace, listId: string): Applied {
  const items = workspace.view.within('shoppingItem', listId);
  const boughtIds = items.filter(({ bought }) => bought).map(({ id }) => id);
  return runCommand(workspace, 'shoppingItem', boughtIds, 'clear-bought');
}
