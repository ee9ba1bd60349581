import { useEffect } from 'react';
import { useWorkspace } from '../../hooks/useWorkspace';
import { confirm, useDialog } from '../../stores/dialogs';
import { hideToast, SHOWN_MS } from '../../stores/toasts';
import { overruling } from './write-actions';

/** When the server refuses what the user has only just done, its toast is no longer true, and they are asked at once. */
export function useRefusalQuestions(): void {
  const workspace = useWorkspace();
  useEffect(
    () =>
      workspace.refusals.onRefused((entry) => {
        // Once the toast has gone, the user has moved on, and the banner is enough.
        const isFresh = workspace.now() - entry.write.editedAt < SHOWN_MS.withUndo;
        if (entry.reason !== 'changed' || !isFresh || workspace.outbox.size > 0) return;
        hideToast();
        const question = overruling(workspace, [entry]);
        if (question && !useDialog.getState().dialog) confirm(question);
      }),
    [workspace],
  );
}
