import type { ReactNode } from 'react';
import type { Shown } from '../sync/view';
import { ListChooser } from './ListChooser';
import { QuickAdd } from './QuickAdd';
import { showToast } from './toasts';
import type { Reveal } from './useReveal';

interface Props {
  list: Shown<'list'>;
  label: string;
  /** Adds all of the lines and returns their ids, or throws a Refusal. */
  add: (listId: string, lines: string[]) => string[];
  reveal: Reveal<string>['reveal'];
}

/** A tab's footer: which list to add to, and the field that adds to it. */
export function ListQuickAdd({ list, label, add, reveal }: Props): ReactNode {
  const onAdd = (lines: string[]): void =>
    reveal(add(list.id, lines).at(-1), () => showToast(`Added to “${list.name}”`));
  return (
    <>
      <ListChooser kind={list.kind} />
      <QuickAdd label={label} draftKey={list.kind} onAdd={onAdd} />
    </>
  );
}
