import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Label } from '../../components/basics/Label';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { Frame, StackScreen } from '../../components/layout/Screen';
import { useSyncState, useWorkspace } from '../../hooks/useWorkspace';
import { forgetHousehold } from '../../session/session-lifecycle';
import { copyText } from '../../stores/copy-text';
import { confirm } from '../../stores/dialogs';
import type { QueuedWrite } from '../../sync/outbox';
import { describeWrite } from '../../sync/write-wording';
import { layout, VIRTUALISED } from '../../theme/layout';

function WriteCard({ entry }: { entry: QueuedWrite }): ReactNode {
  const workspace = useWorkspace();
  const { action, text } = describeWrite(entry);
  const discard = (): void => workspace.discard(entry.key);
  const askToDiscard = (): void =>
    confirm({ title: 'Discard this edit?', message: 'It will not be sent.', action: 'Discard', onConfirm: discard });
  return (
    <Card isPadded style={layout.listRow}>
      <View style={layout.tight}>
        <Label kind="strong">{action}</Label>
        <Label kind="meta" tone={entry.refusal ? 'danger' : 'muted'}>
          {entry.refusal ? `Not saved: ${entry.refusal}` : 'Waiting to be sent'}
        </Label>
        {text ? <Label selectable>{text}</Label> : null}
      </View>
      <View style={layout.wrap}>
        {text ? <Button kind="link" icon="copy" label="Copy text" onPress={() => void copyText(text, 'Text')} /> : null}
        <Button
          kind="link"
          icon="x"
          label={entry.refusal ? 'Dismiss' : 'Discard'}
          onPress={entry.refusal ? discard : askToDiscard}
        />
      </View>
    </Card>
  );
}

function WriteList({ intro }: { intro?: string }): ReactNode {
  const { outbox } = useWorkspace();
  useSyncState(({ revision }) => revision);
  return (
    <FlatList
      {...VIRTUALISED}
      contentContainerStyle={layout.list}
      data={[...outbox.refusals(), ...outbox.pending()]}
      renderItem={({ item }) => <WriteCard entry={item} />}
      ListHeaderComponent={intro ? <Label style={layout.listRow}>{intro}</Label> : null}
      ListEmptyComponent={
        <EmptyState icon="check" title="Nothing is waiting" hint="Every edit made on this phone has been sent." />
      }
    />
  );
}

export function SyncStatusScreen(): ReactNode {
  const workspace = useWorkspace();
  const isWaiting = useSyncState(({ waiting }) => waiting > 0);
  return (
    <StackScreen
      title="Unsent edits"
      footer={isWaiting && <Button label="Try now" onPress={() => void workspace.wake()} />}
    >
      <WriteList />
    </StackScreen>
  );
}

export function NoLongerMemberScreen(): ReactNode {
  return (
    <Frame
      title="You left this household"
      footer={<Button label="Discard and continue" onPress={() => void forgetHousehold()} />}
    >
      <WriteList intro="These edits can no longer be sent. Copy anything that you want to keep." />
    </Frame>
  );
}
