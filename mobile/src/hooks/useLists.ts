import type { ListKind } from '@couples/domain';
import { useCallback } from 'react';
import { usePreferences } from '../services/preferences';
import type { Shown, View } from '../sync/view';
import { listsOf } from '../utils/lists';
import { useViewList } from './useWorkspace';

export function useLists(kind: ListKind): { lists: Shown<'list'>[]; chosen: Shown<'list'> | undefined } {
  const lists = useViewList(useCallback((view: View) => listsOf(view, kind), [kind]));
  const chosenId = usePreferences(({ chosenLists }) => chosenLists[kind]);
  return { lists, chosen: lists.find(({ id }) => id === chosenId) ?? lists[0] };
}
