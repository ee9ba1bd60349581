import { displayNameSchema, parseOrRefuse } from '@couples/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/basics/Button';
import { Label } from '../../../components/basics/Label';
import { Field } from '../../../components/forms/Field';
import { Card } from '../../../components/layout/Card';
import { useDraftText } from '../../../hooks/useDraftText';
import { useServerAction } from '../../../hooks/useServerAction';
import { useRecord, useWorkspace } from '../../../hooks/useWorkspace';
import { renameUser } from '../../../session/account-actions';
import { useSession } from '../../../session/session-store';
import { allDrafts, dropDraft, textOf } from '../../../stores/drafts';
import { showToast } from '../../../stores/toasts';

const DRAFT_KEY = 'displayName';

export function ProfileCard(): ReactNode {
  const recorded = useRecord('member', useWorkspace().identity.userId)?.displayName ?? '';
  const email = useSession(({ account }) => account?.email);
  // The server's answer can come before the record has changed, and stands for it until then.
  const [answer, setAnswer] = useState<{ name: string; replaces: string }>();
  if (answer && answer.replaces !== recorded) setAnswer(undefined);
  const saved = answer?.name ?? recorded;
  const { text, status, type, leave } = useDraftText({ key: DRAFT_KEY, saved });
  const action = useServerAction();
  const isChanged = text.trim() !== saved;

  function save(): void {
    if (!isChanged) return;
    action.run(async () => {
      const name = parseOrRefuse(displayNameSchema, text);
      await renameUser(name);
      setAnswer({ name, replaces: recorded });
      if (textOf(allDrafts()[DRAFT_KEY]) === text) dropDraft(DRAFT_KEY);
      showToast('Name saved');
    });
  }

  function change(typed: string): void {
    type(typed);
    action.clear();
  }

  return (
    <Card isPadded>
      <Field
        label="Display name"
        value={text}
        problem={isChanged ? action.problem : undefined}
        status={status}
        onChangeText={change}
        onBlur={leave}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      {isChanged && <Button label="Save name" isBusy={action.isBusy} onPress={save} />}
      <Label kind="meta">Signed in as {email}</Label>
    </Card>
  );
}
