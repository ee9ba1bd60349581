import { isBlank } from '@couples/domain';
import { useLayoutEffect, useState } from 'react';
import {
  allDrafts,
  dropDraft,
  editDraft,
  fingerprintOf,
  isOvertaken,
  putDraft,
  textOf,
  useDrafts,
  type DraftSlot,
} from '../stores/drafts';
import { useWorkspace } from './useWorkspace';

/** What a field says about its draft, under its box. */
export interface DraftStatus {
  /** The saved text, if that has changed since the typing began. */
  changedTo?: string;
  /** Goes back to the saved text. */
  revert?: () => void;
  setAside?: { text: string; recover: () => void; discard: () => void }[];
}

export interface DraftText {
  text: string;
  hasDraft: boolean;
  status: DraftStatus;
  type(text: string): void;
  /** The cursor has left the field. */
  leave(): void;
}

const asidePrefix = (key: string): string => `${key}/aside/`;

function setAside(key: string, saved: string): void {
  const draft = allDrafts()[key];
  if (draft && textOf(draft).trim() !== saved.trim() && !isBlank(textOf(draft))) {
    putDraft(asidePrefix(key) + fingerprintOf(draft.value), { ...draft, isSetAside: true });
  }
  dropDraft(key);
}

/**
 * One field's text. While someone is typing, a partner's change leaves their text and cursor alone. A draft that they
 * have left gives way to it, and is set aside where they can recover it.
 */
export function useDraftText(slot: DraftSlot & { saved: string }): DraftText {
  const workspace = useWorkspace();
  const { key, saved } = slot;
  const draft = useDrafts((drafts) => drafts[key]);
  const aside = useDrafts((drafts) =>
    Object.fromEntries(Object.entries(drafts).filter(([other]) => other.startsWith(asidePrefix(key)))),
  );
  const [isTyping, setTyping] = useState(false);
  const hasChanged = isOvertaken(draft, saved);

  useLayoutEffect(() => {
    if (hasChanged && !isTyping) setAside(key, saved);
  }, [hasChanged, isTyping, key, saved]);

  function recover(asideKey: string, text: string): void {
    setAside(key, saved);
    editDraft(workspace, slot, text);
    dropDraft(asideKey);
  }

  return {
    text: draft ? textOf(draft) : saved,
    hasDraft: draft !== undefined,
    status: {
      changedTo: hasChanged && textOf(draft).trim() !== saved ? saved : undefined,
      revert: draft && (() => dropDraft(key)),
      setAside: Object.entries(aside).map(([asideKey, each]) => ({
        text: textOf(each),
        recover: () => recover(asideKey, textOf(each)),
        discard: () => dropDraft(asideKey),
      })),
    },
    type(text) {
      setTyping(true);
      editDraft(workspace, slot, text);
    },
    leave: () => setTyping(false),
  };
}
