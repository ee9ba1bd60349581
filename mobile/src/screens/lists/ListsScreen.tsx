import type { ListKind } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/basics/Button';
import { SyncMarks } from '../../components/feedback/SyncMarks';
import { ListCard } from '../../components/layout/Card';
import { StackScreen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useLists } from '../../hooks/useLists';
import { useView } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import type { Shown } from '../../sync/view';
import { layout } from '../../theme/layout';
import { PRIVATE_ONCE_SENT } from '../../utils/audience-wording';
import { RecentlyDeletedLink } from '../deleted/components/RecentlyDeletedLink';

function ListRow({ list }: { list: Shown<'list'> }): ReactNode {
  const navigation = useNavigation();
  const whenPrivate = useView((view) => (view.isPrivateOnceSent(list.id) ? PRIVATE_ONCE_SENT : 'Private'));
  return (
    <ListCard
      icon={list.shared ? 'users' : 'lock'}
      title={list.name}
      detail={list.shared ? 'Shared' : whenPrivate}
      onPress={() => navigation.navigate('ListDetail', { id: list.id })}
    >
      <SyncMarks of={list} />
    </ListCard>
  );
}

function ListsOfKind({ kind, title }: { kind: ListKind; title: string }): ReactNode {
  const { lists } = useLists(kind);
  return (
    <>
      <SectionHeading title={title} count={lists.length} />
      {lists.map((list) => (
        <ListRow key={list.id} list={list} />
      ))}
    </>
  );
}

export function ListsScreen({ navigation, route }: ScreenProps<'Lists'>): ReactNode {
  return (
    <StackScreen
      title="Lists"
      footer={<Button icon="plus" label="New list" onPress={() => navigation.navigate('NewList', route.params)} />}
    >
      <ScrollView contentContainerStyle={layout.list}>
        <ListsOfKind kind="task" title="Task lists" />
        <ListsOfKind kind="shopping" title="Shopping lists" />
        <RecentlyDeletedLink />
      </ScrollView>
    </StackScreen>
  );
}
