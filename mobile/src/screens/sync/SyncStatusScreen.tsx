import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Label } from '../../components/basics/Label';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Frame, StackScreen } from '../../components/layout/Screen';
import { useSyncState, useWorkspace } from '../../hooks/useWorkspace';
import { forgetHousehold } from '../../session/session-lifecycle';
import { layout, VIRTUALISED } from '../../theme/layout';
import { counted } from '../../utils/wording';
import { groupByRecord, type WriteGroup } from '../../utils/write-wording';
import { WriteCard } from './components/WriteCard';
import { retry } from './write-actions';

const keyOf = ([{ key }]: WriteGroup): string => key;

function WriteList({ intro }: { intro?: string }): ReactNode {
  const { outbox } = useWorkspace();
  useSyncState(({ revision }) => revision);
  return (
    <FlatList
      {...VIRTUALISED}
      contentContainerStyle={layout.list}
      data={[...groupByRecord(outbox.refusals()), ...groupByRecord(outbox.pending())]}
      keyExtractor={keyOf}
      renderItem={({ item }) => <WriteCard group={item} />}
      ListHeaderComponent={intro ? <Label style={layout.listRow}>{intro}</Label> : null}
      ListEmptyComponent={
        intro ? null : (
          <EmptyState
            icon="check"
            title="Nothing is waiting"
            hint="Edits wait here while the server cannot be reached."
          />
        )
      }
    />
  );
}

export function SyncStatusScreen(): ReactNode {
  const workspace = useWorkspace();
  const { outbox } = workspace;
  const isWaiting = useSyncState(({ waiting }) => waiting > 0);
  const hasManyRefused = useSyncState(() => groupByRecord(outbox.refusals()).length > 1);
  const setAside = useSyncState(() => outbox.setAsideCount);
  const buttons = (
    <>
      {hasManyRefused && <Button label="Try all again" onPress={() => retry(workspace, outbox.refusals())} />}
      {isWaiting && (
        <Button kind={hasManyRefused ? 'plain' : 'main'} label="Try now" onPress={() => void workspace.wake()} />
      )}
    </>
  );
  const setAsideNote = `This phone keeps ${counted(setAside, 'edit')} that this version of the app cannot read. Update the app to send what a newer one left.`;
  return (
    <StackScreen title="Unsent edits" footer={(hasManyRefused || isWaiting) && buttons}>
      <WriteList intro={setAside > 0 ? setAsideNote : undefined} />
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
