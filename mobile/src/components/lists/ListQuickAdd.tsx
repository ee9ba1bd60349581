import { Refusal, type ListKind, type OutlineLine } from '@couples/domain';
import { useEffect, type ReactNode } from 'react';
import { useLists } from '../../hooks/useLists';
import type { Reveal } from '../../hooks/useReveal';
import { useSyncState, useWorkspace } from '../../hooks/useWorkspace';
import { chooseList } from '../../services/preferences';
import type { Added } from '../../stores/as-one-edit';
import { allDrafts, textOf, useDrafts } from '../../stores/drafts';
import { showToast } from '../../stores/toasts';
import type { Glance } from '../../sync/glance';
import type { Workspace } from '../../sync/workspace';
import { QuickAdd } from '../forms/QuickAdd';
import { ListChooser } from './ListChooser';

interface Props {
  kind: ListKind;
  label: string;
  prompt?: string;
  /** Adds all of the lines, or throws a Refusal. */
  add: (workspace: Workspace, listId: string, lines: OutlineLine[], glance?: Glance) => Added;
  reveal: Reveal<string>['reveal'];
}

/** A tab's footer: which list to add to, and the field that adds to it. */
export function ListQuickAdd({ kind, label, prompt, add, reveal }: Props): ReactNode {
  const workspace = useWorkspace();
  const { chosen: list, choose } = useLists(kind);
  const hasCurrent = useSyncState((state) => state.hasCurrent);
  const hasText = useDrafts((drafts) => textOf(drafts[kind]) !== '');

  // The list on show becomes the choice, so that one which arrives or returns later cannot take its place.
  const shownId = hasCurrent ? list?.id : undefined;
  useEffect(() => {
    if (!shownId) return;
    // Text from release 0.1.0 may have no list yet, and takes this one.
    if (allDrafts()[kind]?.target) chooseList(kind, shownId);
    else choose(shownId);
  }, [kind, shownId, choose]);

  function onAdd(lines: OutlineLine[], glance: Glance | undefined): Added {
    if (!list) throw new Refusal(409, 'Make a list first');
    const added = add(workspace, list.id, lines, glance);
    const message = `${lines.length > 1 ? `Added ${added.summary}` : 'Added'} to “${list.name}”`;
    reveal(added.ids.at(-1), () => showToast(message, added.undo));
    return added;
  }

  return (
    <>
      <ListChooser kind={kind} />
      {(list || hasText) && <QuickAdd label={label} prompt={prompt} draftKey={kind} place={list} onAdd={onAdd} />}
    </>
  );
}
