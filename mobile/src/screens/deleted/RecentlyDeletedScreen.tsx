import { LIMITS } from '@couples/domain';
import type { ReactNode } from 'react';
import { ActivityIndicator, FlatList } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Label } from '../../components/basics/Label';
import { EmptyState } from '../../components/feedback/EmptyState';
import { StackScreen } from '../../components/layout/Screen';
import { useWorkspace } from '../../hooks/useWorkspace';
import { layout, VIRTUALISED } from '../../theme/layout';
import { useColors } from '../../theme/theme';
import { DeletedCard } from './components/DeletedCard';
import { isStillDeleted } from './deleted-edits';
import { useDeletedRecords } from './hooks/useDeletedRecords';

const HOW_LONG = `Whatever is deleted or cleared stays here for ${LIMITS.undoDays} days.`;

export function RecentlyDeletedScreen(): ReactNode {
  const workspace = useWorkspace();
  const colors = useColors();
  const { records, hasMore, problem, loadMore, reload } = useDeletedRecords();
  const shown = records?.filter((record) => isStillDeleted(workspace, record)) ?? [];

  function renderEmpty(): ReactNode {
    if (records) return <EmptyState icon="trash-2" title="Nothing to restore" hint={HOW_LONG} />;
    if (!problem) return <ActivityIndicator aria-label="Loading" color={colors.action} style={layout.fill} />;
    return (
      <EmptyState icon="cloud-off" title="Deleted things are kept on the server" hint={problem}>
        <Button label="Try again" onPress={reload} />
      </EmptyState>
    );
  }

  return (
    <StackScreen title="Recently deleted">
      {shown.length === 0 ? (
        renderEmpty()
      ) : (
        <FlatList
          {...VIRTUALISED}
          contentContainerStyle={layout.list}
          data={shown}
          renderItem={({ item }) => <DeletedCard record={item} />}
          ListHeaderComponent={
            <Label kind="meta" style={layout.listRow}>
              {HOW_LONG}
            </Label>
          }
          ListFooterComponent={hasMore ? <Button kind="plain" label="Show earlier" onPress={loadMore} /> : null}
        />
      )}
    </StackScreen>
  );
}
