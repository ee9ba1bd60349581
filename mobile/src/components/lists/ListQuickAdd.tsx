import type { ReactNode } from 'react';
import type { Reveal } from '../../hooks/useReveal';
import { showToast } from '../../stores/toasts';
import type { Shown } from '../../sync/view';
import { QuickAdd } from '../forms/QuickAdd';
import { ListChooser } from './ListChooser';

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
