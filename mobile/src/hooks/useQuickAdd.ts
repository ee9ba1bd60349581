import { checkPasteLength, isBlank, plainLines, readOutline, Refusal, type OutlineLine } from '@couples/domain';
import { useEffect, useRef, useState } from 'react';
import { announce } from '../services/web-quirks';
import type { Added } from '../stores/as-one-edit';
import {
  allDrafts,
  continueDraft,
  dropDraft,
  newDraft,
  putDraft,
  redirectDraft,
  textOf,
  useDrafts,
  type FieldDraft,
} from '../stores/drafts';
import { showToast } from '../stores/toasts';
import type { Glance } from '../sync/glance';
import type { Workspace } from '../sync/workspace';
import { hasLineBreak, readChange, type Selection } from '../utils/pasted-text';
import { readDraft } from './usePhrases';
import { useSyncState, useWorkspace } from './useWorkspace';

/** The list or task that a quick add adds to. */
export interface AddPlace {
  entity: 'list' | 'task';
  id: string;
  name: string;
}

export interface QuickAddOptions {
  draftKey: string;
  place: AddPlace | undefined;
  /** Adds all of the lines to the place, or throws a Refusal. */
  onAdd: (lines: OutlineLine[], glance: Glance | undefined) => Added;
}

interface QuickAddState {
  text: string;
  problem: string | undefined;
  /** Why the text will not go to the place on show until the user says so. */
  warning: string | undefined;
  type(text: string): void;
  select(selection: Selection): void;
  submit(): void;
  submitAnyway(): void;
  leave(): void;
}

function warningFor({ view, store }: Workspace, draft?: FieldDraft, place?: AddPlace): string | undefined {
  if (!draft?.target || textOf(draft) === '') return undefined;
  if (draft.target.id !== place?.id) {
    return store.getState().hasCurrent
      ? 'The list you were adding to was deleted, or made private. Your text is still here.'
      : 'The list you were adding to has not loaded yet.';
  }
  const isSharedNow = draft.isPrivate && !view.isPrivate(place.id);
  return isSharedNow ? `You typed this in private, and “${place.name}” is shared now.` : undefined;
}

function dropIfEmpty(key: string): void {
  if (textOf(allDrafts()[key]) === '') dropDraft(key);
}

/** Text that goes to the place where its typing began. An emptied field keeps its draft until the cursor leaves. */
export function useQuickAdd({ draftKey: key, place, onAdd }: QuickAddOptions): QuickAddState {
  const workspace = useWorkspace();
  const draft = useDrafts((drafts) => drafts[key]);
  const warning = useSyncState(() => warningFor(workspace, draft, place));
  const [problem, setProblem] = useState<string>();
  const selections = useRef<Selection[]>([]);
  useEffect(() => {
    dropIfEmpty(key);
    return () => dropIfEmpty(key);
  }, [key]);

  function beginHere(text: string): void {
    const target = place && { entity: place.entity, id: place.id };
    putDraft(key, newDraft(workspace, { target, saved: '' }, text));
  }

  function keep(text: string): void {
    const before = allDrafts()[key];
    if (before && textOf(before) !== '') putDraft(key, continueDraft(workspace, before, text));
    else beginHere(text);
  }

  /** Says why, and returns false, if nothing could be added. */
  function tryToAdd(add: (glance: Glance | undefined) => void): boolean {
    const current = allDrafts()[key];
    const reason = warningFor(workspace, current, place);
    if (reason) {
      announce(reason);
      return false;
    }
    try {
      add(current?.glance);
      setProblem(undefined);
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setProblem(error.message);
      return false;
    }
  }

  function addList(list: string, glance: Glance | undefined): void {
    const lines = readOutline(list);
    if (lines.length === 0) return;
    checkPasteLength(lines);
    const { summary, undo } = onAdd(lines, glance);
    showToast(`Added ${summary}`, undo);
  }

  function addTyped(text: string, glance: Glance | undefined): void {
    if (text.trim() === '') return;
    const taskFields = readDraft(workspace, allDrafts()[key])?.fields;
    const lines = plainLines([taskFields?.title ?? text]).map((line) => ({ ...line, taskFields }));
    onAdd(lines, glance);
  }

  function submit(): void {
    // From the store, since a fast Return can come before the last letter has rendered.
    const text = textOf(allDrafts()[key]);
    const add = hasLineBreak(text) ? addList : addTyped;
    if (tryToAdd((glance) => add(text, glance))) dropDraft(key);
  }

  function type(changed: string): void {
    const { text, list } = readChange(textOf(allDrafts()[key]), changed, selections.current);
    selections.current = selections.current.slice(0, 1);
    setProblem(undefined);
    keep(text);
    if (list === undefined || tryToAdd((glance) => addList(list, glance))) return;
    // What was typed goes last, so that the pasted lines keep their numbers.
    keep(isBlank(text) ? list : `${list.trimEnd()}\n${text.trimStart()}`);
  }

  return {
    text: textOf(draft),
    problem,
    warning,
    type,
    select(selection) {
      selections.current = [selection, ...selections.current.slice(0, 1)];
    },
    submit,
    submitAnyway() {
      if (place) redirectDraft(workspace, key, { entity: place.entity, id: place.id });
      submit();
    },
    leave: () => dropIfEmpty(key),
  };
}
