import { balanceOf } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/basics/Avatar';
import { Button } from '../../components/basics/Button';
import { Label } from '../../components/basics/Label';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncMarks } from '../../components/feedback/SyncMarks';
import { UnfinishedNote } from '../../components/feedback/UnfinishedNote';
import { Segments } from '../../components/forms/Segments';
import { Card, ListCard } from '../../components/layout/Card';
import { TabScreen } from '../../components/layout/Screen';
import { useSteadyRecords } from '../../hooks/useSteadyRows';
import { useMemberName, useRecords, useViewList, useWorkspace } from '../../hooks/useWorkspace';
import { HOLD_ON_SCROLL } from '../../stores/hold';
import type { Shown } from '../../sync/view';
import { layout, VIRTUALISED } from '../../theme/layout';
import { SPACE } from '../../theme/tokens';
import { activeMembers } from '../../utils/members';
import { counted } from '../../utils/wording';
import { statusOf } from './wish-wording';

const EMPTY = {
  mine: {
    title: 'No wishes yet',
    hint: 'Wish for something and give it points. Your partner earns them by making it happen.',
  },
  theirs: { title: 'Nothing to fulfil yet', hint: 'Your partner’s wishes will show here.' },
};

const styles = StyleSheet.create({
  balances: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  balance: { flexGrow: 1, flexBasis: '40%', padding: SPACE.md },
});

function Balances(): ReactNode {
  const ledger = useRecords('pointsEntry');
  return (
    <View style={styles.balances}>
      {useViewList(activeMembers).map(({ id, displayName }) => (
        <Card key={id} accessible style={[layout.row, styles.balance]}>
          <View aria-hidden>
            <Avatar memberId={id} />
          </View>
          <View testID="balance" style={layout.grow}>
            <Label kind="meta" numberOfLines={1}>
              {displayName}
            </Label>
            <Label kind="title">{counted(balanceOf(id, ledger), 'point')}</Label>
          </View>
        </Card>
      ))}
    </View>
  );
}

const WishRow = memo(function WishRow({ wish }: { wish: Shown<'wish'> }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListCard
      title={wish.title}
      detail={statusOf(wish, useMemberName(wish.claimedBy))}
      value={counted(wish.points, 'pt')}
      isStruck={wish.status === 'confirmed'}
      onPress={() => navigation.navigate('WishDetail', { id: wish.id })}
    >
      <SyncMarks of={wish} />
    </ListCard>
  );
});

export function WishesScreen(): ReactNode {
  const navigation = useNavigation();
  const { userId } = useWorkspace().identity;
  const [whose, setWhose] = useState<keyof typeof EMPTY>('mine');
  const all = useSteadyRecords('wish');
  const wishes = useMemo(() => {
    const newestFirst = all.filter(({ wisherId }) => (wisherId === userId) === (whose === 'mine')).reverse();
    const confirmed = newestFirst.filter(({ status }) => status === 'confirmed');
    return [...newestFirst.filter(({ status }) => status !== 'confirmed'), ...confirmed];
  }, [all, userId, whose]);

  function makeWish(): void {
    setWhose('mine');
    navigation.navigate('WishEditor', {});
  }

  return (
    <TabScreen footer={<Button icon="plus" label="New wish" onPress={makeWish} />}>
      <FlatList
        {...VIRTUALISED}
        {...HOLD_ON_SCROLL}
        data={wishes}
        renderItem={({ item }) => <WishRow wish={item} />}
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          <View style={[layout.stack, layout.listRow]}>
            <Balances />
            <UnfinishedNote />
            <Segments
              label="Whose wishes"
              options={{ mine: 'My wishes', theirs: "Partner's wishes" }}
              value={whose}
              onChange={setWhose}
            />
          </View>
        }
        ListEmptyComponent={<EmptyState needsHistory icon="gift" {...EMPTY[whose]} />}
      />
    </TabScreen>
  );
}
