import { useEffect } from 'react';
import { useWorkspace } from '../../hooks/useWorkspace';
import { confirm, useDialog } from '../../stores/dialogs';
import { hideToast } from '../../stores/toasts';
import { overruling } from './write-actions';

/** After this long, the user has moved on, and the banner is enough. */
const STILL_LOOKING_MS = 1000;

/** When the server refuses what the user has only just done, its toast is no longer true, and they are asked at once. */
export function useRefusalQuestions(): void {
  const workspace = useWorkspace();
  useEffect(
    () =>
      workspace.refusals.onRefused((entry) => {
        if (entry.reason !== 'changed' || workspace.outbox.size > 0) return;
        hideToast();
        const question = overruling(workspace, [entry]);
        const isFresh = workspace.now() - entry.write.editedAt < STILL_LOOKING_MS;
        if (question && isFresh && !useDialog.getState().dialog) confirm(question);
      }),
    [workspace],
  );
}
