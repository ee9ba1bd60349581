import type { ListKind } from '@couples/domain';
import { useCallback } from 'react';
import { chooseList, usePreferences } from '../services/preferences';
import { redirectDraft, textOf, useDrafts } from '../stores/drafts';
import type { Shown, View } from '../sync/view';
import { listsOf } from '../utils/lists';
import { useViewList, useWorkspace } from './useWorkspace';

interface Lists {
  lists: Shown<'list'>[];
  /** While there is text in the tab's quick add, the list in which that began. */
  chosen: Shown<'list'> | undefined;
  /** For the user's own pick, which takes that text along. */
  choose: (id: string) => void;
}

export function useLists(kind: ListKind): Lists {
  const workspace = useWorkspace();
  const lists = useViewList(useCallback((view: View) => listsOf(view, kind), [kind]));
  const chosenId = usePreferences(({ chosenLists }) => chosenLists[kind]);
  const typedInId = useDrafts((drafts) => (textOf(drafts[kind]) === '' ? undefined : drafts[kind]?.target?.id));

  const choose = useCallback(
    (id: string): void => {
      redirectDraft(workspace, kind, { entity: 'list', id });
      chooseList(kind, id);
    },
    [workspace, kind],
  );

  const chosen = lists.find(({ id }) => id === typedInId) ?? lists.find(({ id }) => id === chosenId) ?? lists[0];
  return { lists, chosen, choose };
}
