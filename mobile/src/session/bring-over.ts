import type { Edits, WritableEntity } from '@couples/domain';
import type { LostRecord } from '../sync/recovery/lost-records';
import type { View, WritableShown } from '../sync/view';
import type { Workspace } from '../sync/workspace';

/** Lists, open tasks with their steps, items to buy, events and this person's check-ins. */
function worthBringing({ view, identity }: Workspace): WritableShown[] {
  const lists = view.within('list');
  const inListsOf = <E extends 'task' | 'shoppingItem'>(entity: E, kind: string): ReturnType<typeof view.within<E>> =>
    lists.flatMap((list) => (list.kind === kind ? view.within(entity, list.id) : []));
  const tasks = inListsOf('task', 'task').filter(({ status }) => status === 'open');
  return [
    ...lists,
    ...tasks.flatMap((task) => [task, ...view.within('task', task.id)]),
    ...inListsOf('shoppingItem', 'shopping').filter(({ bought }) => !bought),
    ...view.within('event'),
    ...view.within('checkIn').filter(({ userId }) => userId === identity.userId),
  ];
}

/** A new household starts with lists of the same names, which take the old ones' contents. */
function twinLists(old: View, fresh: View): [oldId: string, newId: string][] {
  const newLists = fresh.within('list').filter(({ id, shared }) => shared && !old.get('list', id));
  return old.within('list').flatMap(({ id, kind, name, shared }): [string, string][] => {
    const twin = newLists.find((list) => list.kind === kind && list.name === name);
    return shared && twin && !fresh.get('list', id) ? [[id, twin.id]] : [];
  });
}

function recordsToBring(old: Workspace, fresh: Workspace): LostRecord[] {
  const twins = new Map(twinLists(old.view, fresh.view));
  const newIds = new Map<unknown, string>([...twins, [old.identity.userId, fresh.identity.userId]]);
  // The others have new accounts too, which only their own phones can match with the old ones.
  const isStranger = (value: unknown): boolean =>
    typeof value === 'string' && old.view.get('member', value) !== undefined && !fresh.view.get('member', value);

  return worthBringing(old).flatMap(({ id, entity, pending: _pending, ...own }) => {
    if (twins.has(id)) return [];
    const renamed = Object.entries<unknown>(own).map(([name, value]) => [name, newIds.get(value) ?? value] as const);
    const fields: Edits<WritableEntity> = Object.fromEntries(renamed.filter(([, value]) => !isStranger(value)));
    return [{ id, at: own.createdAt, copy: { entity, fields, isPrivate: old.view.isPrivate(id) } }];
  });
}

/** Offers a copy that no server knows any more to a new household, and calls back once that has been dealt with. */
export async function offerToBringOver(old: Workspace, fresh: Workspace, onDone: () => void): Promise<void> {
  await old.read();
  const stop = fresh.recovery.store.subscribe(({ closed }, before) => {
    if (closed === before.closed) return;
    stop();
    for (const refused of old.outbox.refusals()) fresh.outbox.markRefused(refused);
    onDone();
  });
  await fresh.recovery.begin({
    cause: 'newServer',
    until: 0,
    noticedAt: fresh.now(),
    records: recordsToBring(old, fresh),
  });
  fresh.recovery.noteChange();
}
