import { displayNameSchema, parseOrRefuse } from '@couples/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { Label } from '../../../components/Label';
import { showToast } from '../../../components/toasts';
import { useServerAction } from '../../../components/useServerAction';
import { keepDraft, usePreferences } from '../../../services/preferences';
import { renameUser } from '../../../session/account-actions';
import { useSession } from '../../../session/session-store';
import { useRecord, useWorkspace } from '../../../sync/hooks';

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
