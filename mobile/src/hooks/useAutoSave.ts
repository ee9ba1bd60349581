import { Refusal, type Gesture, type Patch, type WritableEntity } from '@couples/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { keepDraft, usePreferences } from '../services/preferences';
import { showToast } from '../stores/toasts';
import { useWorkspace } from './useWorkspace';

const PAUSE_MS = 600;

export interface AutoSaveOptions {
  record: { entity: WritableEntity; id: string };
  name: string;
  /** The saved value, as text. */
  value: string;
  /** The value to save for some text, or throws a Refusal. */
  read: (text: string) => unknown;
}

interface Typing {
  text: string;
  isSaved: boolean;
  /** Stays set until the field is left, even if the record turns out to be shared. */
  beganInPrivate: boolean;
}

function problemOf(attempt: () => unknown): string | undefined {
  try {
    attempt();
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}

/**
 * Saves a field as it is typed: after a pause, and on leaving it, its screen or the app. While it has a draft,
 * a partner's edits leave its text and cursor alone. Text that cannot be saved is kept for the next visit.
 */
export function useAutoSave({ record: { entity, id }, name, value, read }: AutoSaveOptions): {
  value: string;
  problem: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
} {
  const workspace = useWorkspace();
  const draftKey = `${id}/${name}`;
  const [draft, setDraft] = useState<string | undefined>(() => usePreferences.getState().drafts[draftKey]);
  const typing = useRef<Typing>(undefined);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** Returns the problem, if the text cannot be saved. */
  function save(): string | undefined {
    clearTimeout(pause.current);
    const current = typing.current;
    if (!current || current.isSaved) return undefined;
    const problem = problemOf(() => {
      const gesture: Gesture = { op: 'patch', entity, id, fields: { [name]: read(current.text) } as Patch };
      workspace.submitOrKeep(gesture, { wasPrivate: current.beganInPrivate });
      current.isSaved = true;
    });
    keepDraft(draftKey, problem && current.text.trim() ? current.text : undefined);
    return problem;
  }

  const saveOnLeaving = useEffectEvent(() => {
    const problem = save();
    if (problem) showToast(`Not saved: ${problem}`);
  });

  useEffect(() => {
    const appState = AppState.addEventListener('change', () => saveOnLeaving());
    return () => {
      appState.remove();
      saveOnLeaving();
    };
  }, []);

  return {
    value: draft ?? value,
    problem: draft === undefined ? undefined : problemOf(() => read(draft)),
    onChangeText(text) {
      const beganInPrivate = typing.current?.beganInPrivate === true || workspace.view.isPrivate(id);
      typing.current = { text, isSaved: false, beganInPrivate };
      setDraft(text);
      clearTimeout(pause.current);
      pause.current = setTimeout(save, PAUSE_MS);
    },
    onBlur() {
      if (!typing.current || save()) return;
      typing.current = undefined;
      setDraft(undefined);
    },
  };
}
