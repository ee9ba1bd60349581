import type { ListKind } from '@couples/domain';
import type { ReactNode } from 'react';
import { useLists } from '../../hooks/useLists';
import type { Reveal } from '../../hooks/useReveal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showToast } from '../../stores/toasts';
import type { Glance } from '../../sync/glance';
import type { Workspace } from '../../sync/workspace';
import { QuickAdd } from '../forms/QuickAdd';
import { ListChooser } from './ListChooser';

interface Props {
  kind: ListKind;
  label: string;
  /** Adds all of the lines and returns their ids, or throws a Refusal. */
  add: (workspace: Workspace, listId: string, lines: string[], glance?: Glance) => string[];
  reveal: Reveal<string>['reveal'];
}

/** A tab's footer: which list to add to, and the field that adds to it. */
export function ListQuickAdd({ kind, label, add, reveal }: Props): ReactNode {
  const workspace = useWorkspace();
  const { chosen: list } = useLists(kind);
  if (!list) return <ListChooser kind={kind} />;
  const onAdd = (lines: string[]): void =>
    reveal(add(workspace, list.id, lines).at(-1), () => showToast(`Added to “${list.name}”`));
  return (
    <>
      <ListChooser kind={kind} />
      <QuickAdd label={label} draftKey={kind} onAdd={onAdd} />
    </>
  );
}
