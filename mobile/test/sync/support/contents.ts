import type { View } from '../../../src/sync/view';

const PILES = ['household', 'member', 'list', 'checkIn', 'wish', 'pointsEntry', 'event'] as const;

/** Every record that the screens can reach, in their order. */
export function contentsOf(view: View) {
  const inLists = view
    .within('list')
    .flatMap((list) => view.within(list.kind === 'task' ? 'task' : 'shoppingItem', list.id));
  const earlierRounds = inLists.flatMap((top) =>
    'choreId' in top && top.choreId && top.status === 'done' ? view.below('task', top.choreId, top.id, Infinity) : [],
  );
  const subtasks = [...inLists, ...earlierRounds].flatMap(({ id }) => view.within('task', id));
  return [...PILES.flatMap((entity) => view.within(entity)), ...inLists, ...earlierRounds, ...subtasks];
}

export function tasksOf(view: View) {
  return contentsOf(view).filter((record) => record.entity === 'task') as ReturnType<typeof view.within<'task'>>;
}
