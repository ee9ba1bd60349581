import type { ListKind } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLists } from '../../hooks/useLists';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Button, IconButton } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';
import { EmptyState } from '../feedback/EmptyState';

const useStyles = themedStyles((colors) => ({
  chip: {
    maxWidth: SIZE.target * 5,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.fill, borderColor: colors.fill },
}));

/** Says which list the quick add under it adds to, when there is more than one. */
export function ListChooser({ kind }: { kind: ListKind }): ReactNode {
  const styles = useStyles();
  const { lists, chosen, choose } = useLists(kind);
  if (lists.length < 2) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="List"
      keyboardShouldPersistTaps="always"
      contentContainerStyle={layout.row}
    >
      {lists.map((list) => {
        const tone = list === chosen ? 'onFill' : 'muted';
        return (
          <Touchable
            key={list.id}
            role="radio"
            aria-checked={list === chosen}
            onPress={() => choose(list.id)}
            style={[layout.row, styles.chip, list === chosen && styles.chosen]}
          >
            {!list.shared && <Icon name="lock" tone={tone} size={SIZE.smallIcon} label="Private" />}
            <Label kind="strong" tone={tone} numberOfLines={1} style={layout.shrink}>
              {list.name}
            </Label>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export function ListsButton({ kind }: { kind: ListKind }): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon="layers" label="Lists" onPress={() => navigation.navigate('Lists', { kind })} />;
}

export function NoLists({ kind }: { kind: ListKind }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState icon="layers" title={`No ${kind} list`} hint="Make one to start adding.">
      <Button label="New list" onPress={() => navigation.navigate('NewList', { kind })} />
    </EmptyState>
  );
}
