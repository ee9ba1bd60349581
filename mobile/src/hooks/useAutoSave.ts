import { isBlank, type WritableEntity } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { saveDraft } from '../stores/draft-saving';
import { allDrafts, draftKey, dropDraft, textOf } from '../stores/drafts';
import { showToast } from '../stores/toasts';
import { readField, shownValue } from '../utils/field-text';
import { useDraftText, type DraftText } from './useDraftText';
import { useWorkspace } from './useWorkspace';

const PAUSE_MS = 600;

/**
 * A record's field that saves on leaving it, its screen or the app. A note also saves at each pause. A single line
 * does not, since half of a name or a number is another name or number.
 */
export function useAutoSave(
  record: { entity: WritableEntity; id: string },
  field: string,
  isNote: boolean,
): DraftText & { problem: string | undefined } {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { entity, id } = record;
  const key = draftKey(id, field);
  const input = useDraftText({ key, target: { entity, id, field }, saved: String(shownValue(record, field)) });
  const { text, hasDraft } = input;

  useEffect(() => {
    if (!isNote || !hasDraft) return undefined;
    const pause = setTimeout(() => saveDraft(workspace, key), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [workspace, key, isNote, hasDraft, text]);

  const leaveScreen = useEffectEvent(() => {
    input.leave();
    const problem = saveDraft(workspace, key);
    if (!problem) return;
    showToast(`Not saved: ${problem}`);
    if (isBlank(textOf(allDrafts()[key]))) dropDraft(key);
  });

  // iOS also reports "inactive" for a glance at its notifications, which is not leaving.
  const leaveApp = useEffectEvent((state: string) => {
    if (state === 'background') saveDraft(workspace, key);
  });

  useEffect(() => navigation.addListener('blur', () => leaveScreen()), [navigation]);
  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => leaveApp(state));
    return () => {
      appState.remove();
      leaveScreen();
    };
  }, []);

  return {
    ...input,
    problem: hasDraft ? readField(entity, field, text).problem : undefined,
    leave() {
      saveDraft(workspace, key);
      input.leave();
    },
  };
}
