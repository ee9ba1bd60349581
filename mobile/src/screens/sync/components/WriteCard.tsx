import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/basics/Button';
import { Label } from '../../../components/basics/Label';
import { Card } from '../../../components/layout/Card';
import { useSyncState, useWorkspace } from '../../../hooks/useWorkspace';
import { copyText } from '../../../stores/copy-text';
import { confirm } from '../../../stores/dialogs';
import { layout } from '../../../theme/layout';
import { describeWrites, type WriteGroup } from '../../../utils/write-wording';
import { askToDiscard, dismiss, overruling, retry } from '../write-actions';

function SendingButtons({ group }: { group: WriteGroup }): ReactNode {
  const workspace = useWorkspace();
  if (!group[0].refusal) {
    return <Button kind="link" icon="x" label="Discard" onPress={() => askToDiscard(workspace, group)} />;
  }
  const question = overruling(workspace, group);
  return (
    <>
      <Button kind="link" icon="refresh-cw" label="Try again" onPress={() => retry(workspace, group)} />
      {question && <Button kind="link" icon="alert-circle" label={question.action} onPress={() => confirm(question)} />}
      <Button kind="link" icon="x" label="Dismiss" onPress={() => dismiss(workspace, group)} />
    </>
  );
}

export function WriteCard({ group }: { group: WriteGroup }): ReactNode {
  const isMember = useSyncState(({ ended }) => ended === undefined);
  const { action, place, text } = describeWrites(group);
  const { refusal } = group.find(({ reason }) => reason) ?? group[0];
  return (
    <Card testID="unsent-edit" isPadded style={layout.listRow}>
      <View style={layout.tight}>
        <Label kind="strong">{action}</Label>
        {place ? <Label kind="meta">{`In ${place}`}</Label> : null}
        <Label kind="meta" tone={refusal ? 'danger' : 'muted'}>
          {refusal ? `Not saved: ${refusal}` : 'Waiting to be sent'}
        </Label>
        {text && !action.includes(`“${text}”`) ? <Label selectable>{text}</Label> : null}
      </View>
      <View style={layout.wrap}>
        {isMember && <SendingButtons group={group} />}
        {text ? <Button kind="link" icon="copy" label="Copy text" onPress={() => void copyText(text, 'Text')} /> : null}
      </View>
    </Card>
  );
}
