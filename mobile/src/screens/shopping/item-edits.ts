import { checkLines, plainLines, shoppingItemFields, type OutlineLine } from '@couples/domain';
import { createAll, type Added } from '../../stores/as-one-edit';
import { ordersAfter, runCommand } from '../../sync/edits';
import type { Glance } from '../../sync/glance';
import type { Applied, Workspace } from '../../sync/workspace';
import { counted } from '../../utils/wording';

/** Adds all of the lines, in order, or refuses before adding any. A ticked line goes in the cart. */
export function addItemLines(
  workspace: Workspace,
  listId: string,
  lines: readonly OutlineLine[],
  glance?: Glance,
): Added {
  checkLines(lines, shoppingItemFields.shape.name);
  const orders = ordersAfter(workspace, workspace.view.within('shoppingItem', listId), lines.length);
  const items = lines.map(({ text, isDone }, at) => ({
    id: workspace.newId(),
    fields: { listId, order: orders[at], name: text, ...(isDone && { bought: true }) },
  }));
  const applied = createAll(workspace, 'shoppingItem', { outer: items }, glance);
  return { ...applied, ids: items.map(({ id }) => id), summary: counted(items.length, 'item') };
}

export function addItems(workspace: Workspace, listId: string, names: readonly string[]): string[] {
  return addItemLines(workspace, listId, plainLines(names)).ids;
}

export function clearBought(workspace: Workspace, listId: string): Applied {
  const items = workspace.view.within('shoppingItem', listId);
  const boughtIds = items.filter(({ bought }) => bought).map(({ id }) => id);
  return runCommand(workspace, 'shoppingItem', boughtIds, 'clear-bought');
}
