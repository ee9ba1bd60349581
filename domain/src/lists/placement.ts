import { isEntity, type ListKind, type Stored } from '../records.ts';
import { Refusal } from '../refusal.ts';
import { isPrivateToOther } from '../visibility.ts';
import type { Draft } from '../write/draft.ts';

/** The list or parent that a write puts a record under. */
export function requireContainer<E extends 'list' | 'task'>(draft: Draft, entity: E, id: string): Stored<E> {
  const label = entity === 'list' ? 'list' : 'parent task';
  const container = draft.find(entity, id);
  if (!container || isPrivateToOther(container, draft.context.userId)) {
    throw new Refusal(404, `The ${label} is no longer available`);
  }
  if (container.state !== 'live') throw new Refusal(409, `The ${label} was deleted`);
  return container;
}

export function requireList(draft: Draft, id: string, kind: ListKind): Stored<'list'> {
  const list = requireContainer(draft, 'list', id);
  if (list.fields.kind !== kind) throw new Refusal(400, `That list is not a ${kind} list`);
  return list;
}

export function audienceOf(list: Stored<'list'>): string | null {
  return list.fields.shared ? null : list.fields.ownerId;
}

/** Brings a record and its subtasks in line with their list: who sees them, and so who can be their assignee. */
export function followList(draft: Draft, record: Stored<'task' | 'shoppingItem'>, list: Stored<'list'>): void {
  const privateTo = audienceOf(list);
  const shown = record.privateTo === privateTo ? record : draft.put({ ...record, privateTo });
  const placed = draft.derive(shown, { listId: list.id });
  if (!isEntity(placed, 'task')) return;
  if (privateTo !== null && placed.fields.assigneeId !== privateTo) draft.derive(placed, { assigneeId: null });
  if (placed.fields.parentTaskId !== null) return;
  for (const subtask of draft.live('task', placed.id)) followList(draft, subtask, list);
}
