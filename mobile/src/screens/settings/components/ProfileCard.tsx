import { displayNameSchema, parseOrRefuse } from '@couples/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/basics/Button';
import { Label } from '../../../components/basics/Label';
import { Field } from '../../../components/forms/Field';
import { Card } from '../../../components/layout/Card';
import { useServerAction } from '../../../hooks/useServerAction';
import { useRecord, useWorkspace } from '../../../hooks/useWorkspace';
import { keepDraft, usePreferences } from '../../../services/preferences';
import { renameUser } from '../../../session/account-actions';
import { useSession } from '../../../session/session-store';
import { showToast } from '../../../stores/toasts';

const DRAFT_KEY = 'displayName';

export function ProfileCard(): ReactNode {
  const saved = useRecord('member', useWorkspace().identity.userId)?.displayName ?? '';
  const email = useSession(({ account }) => account?.email);
  const [draft, setDraft] = useState(() => usePreferences.getState().drafts[DRAFT_KEY]);
  const action = useServerAction();
  const name = draft ?? saved;

  const save = (): void =>
    action.run(async () => {
      await renameUser(parseOrRefuse(displayNameSchema, name));
      keepDraft(DRAFT_KEY, undefined);
      showToast('Name saved');
    });

  function change(text: string): void {
    setDraft(text);
    keepDraft(DRAFT_KEY, text);
    action.clear();
  }

  return (
    <Card isPadded>
      <Field
        label="Display name"
        value={name}
        problem={action.problem}
        onChangeText={change}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      {name.trim() !== saved && <Button label="Save name" isBusy={action.isBusy} onPress={save} />}
      <Label kind="meta">Signed in as {email}</Label>
    </Card>
  );
}
