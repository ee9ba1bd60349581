import { asOneLine, isBlank, Refusal, stepsFromText } from '@couples/domain';
import { useEffect, useState } from 'react';
import { announce } from '../services/web-quirks';
import {
  allDrafts,
  continueDraft,
  dropDraft,
  newDraft,
  putDraft,
  textOf,
  useDrafts,
  type FieldDraft,
} from '../stores/drafts';
import type { Glance } from '../sync/glance';
import type { Workspace } from '../sync/workspace';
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
  onAdd: (lines: string[], glance: Glance | undefined) => void;
}

interface QuickAddState {
  text: string;
  problem: string | undefined;
  /** Why the text will not go to the place on show until the user says so. */
  warning: string | undefined;
  type(text: string): void;
  submit(): void;
  submitAnyway(): void;
  leave(): void;
}

function warningFor({ view, store }: Workspace, draft?: FieldDraft, place?: AddPlace): string | undefined {
  if (!draft?.target || textOf(draft) === '') return undefined;
  if (draft.target.id !== place?.id) {
    return store.getState().isWhole
      ? 'The list you were adding to was deleted, or made private. Your text is still here.'
      : 'The list you were adding to has not loaded yet.';
  }
  const isSharedNow = draft.isPrivate && !view.isPrivate(place.id);
  return isSharedNow ? `You typed this in private, and “${place.name}” is shared now.` : undefined;
}

function linesOf(text: string): string[] {
  if (text.trim() === '') return [];
  return asOneLine(text) === text ? [text] : stepsFromText(text).filter((line) => !isBlank(line));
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
  useEffect(() => {
    dropIfEmpty(key);
    return () => dropIfEmpty(key);
  }, [key]);

  function beginHere(text: string): void {
    const target = place && { entity: place.entity, id: place.id };
    putDraft(key, newDraft(workspace, { target, saved: '' }, text));
  }

  function submit(): void {
    // From the store, since a fast Return can come before the last letter has rendered.
    const current = allDrafts()[key];
    const reason = warningFor(workspace, current, place);
    if (reason) {
      announce(reason);
      return;
    }
    const lines = linesOf(textOf(current));
    try {
      if (lines.length > 0) onAdd(lines, current?.glance);
      dropDraft(key);
      setProblem(undefined);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setProblem(error.message);
    }
  }

  return {
    text: textOf(draft),
    problem,
    warning,
    type(text) {
      const before = allDrafts()[key];
      setProblem(undefined);
      if (before && textOf(before) !== '') putDraft(key, continueDraft(workspace, before, text));
      else beginHere(text);
      // A paste that was refused stays put while it is being corrected.
      const isNewPaste = stepsFromText(text).length > 1 && stepsFromText(textOf(before)).length <= 1;
      if (isNewPaste) submit();
    },
    submit,
    submitAnyway() {
      beginHere(textOf(allDrafts()[key]));
      submit();
    },
    leave: () => dropIfEmpty(key),
  };
}
