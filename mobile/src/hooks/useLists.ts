import type { ListKind } from '@couples/domain';
import { useCallback } from 'react';
import { usePreferences } from '../services/preferences';
import type { Shown, View } from '../sync/view';
import { useViewList } from './useWorkspace';

export function useLists(kind: ListKind): { lists: Shown<'list'>[]; chosen: Shown<'list'> | undefined } {
  const lists = useViewList(useCallback((view: View) => view.lists(kind), [kind]));
  const chosenId = usePreferences(({ chosenLists }) => chosenLists[kind]);
  return { lists, chosen: lists.find(({ id }) => id === chosenId) ?? lists[0] };
}
