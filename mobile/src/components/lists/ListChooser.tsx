import type { ListKind } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLists } from '../../hooks/useLists';
import { layout } from '../../theme/layout';
import { SPACE } from '../../theme/tokens';
import { Button } from '../basics/Button';
import { EmptyState } from '../feedback/EmptyState';
import { RadioPill } from '../forms/RadioPill';

const styles = StyleSheet.create({ chips: { gap: SPACE.sm }, line: { marginVertical: -SPACE.xs } });

/** Says which list the quick add under it adds to. The way to the lists manager stays in view as the chips scroll. */
export function ListChooser({ kind }: { kind: ListKind }): ReactNode {
  const navigation = useNavigation();
  const { lists, chosen, choose } = useLists(kind);
  return (
    <View style={[layout.row, styles.line]}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="List"
        keyboardShouldPersistTaps="always"
        style={layout.grow}
        contentContainerStyle={styles.chips}
      >
        {lists.map((list) => (
          <RadioPill
            key={list.id}
            label={list.name}
            isPrivate={!list.shared}
            isChosen={list === chosen}
            onChoose={() => choose(list.id)}
          />
        ))}
      </ScrollView>
      <Button kind="link" icon="layers" label="Lists" onPress={() => navigation.navigate('Lists', { kind })} />
    </View>
  );
}

export function NoLists({ kind }: { kind: ListKind }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState icon="layers" title={`No ${kind} list`} hint="Make one to start adding.">
      <Button label="New list" onPress={() => navigation.navigate('NewList', { kind })} />
    </EmptyState>
  );
}
