import type { ListKind } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLists } from '../../hooks/useLists';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Button } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';
import { EmptyState } from '../feedback/EmptyState';

const useStyles = themedStyles((colors) => ({
  chips: { gap: SPACE.sm },
  // Drawn smaller than its target.
  chip: {
    minHeight: SIZE.target - SPACE.sm,
    maxWidth: SIZE.target * 4,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.fill, borderColor: colors.fill },
  line: { marginVertical: -SPACE.xs },
}));

/** Says which list the quick add under it adds to. The way to the lists manager stays in view as the chips scroll. */
export function ListChooser({ kind }: { kind: ListKind }): ReactNode {
  const styles = useStyles();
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
        {lists.map((list) => {
          const tone = list === chosen ? 'onFill' : 'muted';
          return (
            <Touchable key={list.id} role="radio" aria-checked={list === chosen} onPress={() => choose(list.id)}>
              <View style={[layout.row, styles.chip, list === chosen && styles.chosen]}>
                {!list.shared && <Icon name="lock" tone={tone} size={SIZE.smallIcon} label="Private" />}
                <Label kind="strong" tone={tone} numberOfLines={1} style={layout.shrink}>
                  {list.name}
                </Label>
              </View>
            </Touchable>
          );
        })}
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
