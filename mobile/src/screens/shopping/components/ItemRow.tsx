import { hasCoupon } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/basics/Button';
import { Label, NotePreview } from '../../../components/basics/Label';
import { Touchable } from '../../../components/basics/Touchable';
import { SyncMarks } from '../../../components/feedback/SyncMarks';
import { TickMark } from '../../../components/forms/Checkbox';
import { Card } from '../../../components/layout/Card';
import { useRecord, useWorkspace } from '../../../hooks/useWorkspace';
import { attempt } from '../../../stores/toasts';
import { patchRecords } from '../../../sync/edits';
import { layout } from '../../../theme/layout';
import { SIZE, SPACE } from '../../../theme/tokens';
import { CouponBadge } from './CouponBadge';

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  toggle: { minHeight: SIZE.field, gap: SPACE.md, paddingLeft: SPACE.lg, paddingVertical: SPACE.sm },
  syncMark: { ...layout.syncMark, marginHorizontal: -SPACE.sm },
  coupon: { alignSelf: 'flex-start', marginTop: -SPACE.sm, marginLeft: SIZE.field, marginRight: SPACE.lg },
});

export const ItemRow = memo(function ItemRow({ id }: { id: string }): ReactNode {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const item = useRecord('shoppingItem', id);
  if (!item) return null;

  const open = (): void => navigation.navigate('ItemDetail', { id });
  const toggle = (): unknown => attempt(() => patchRecords(workspace, 'shoppingItem', [id], { bought: !item.bought }));
  return (
    <Card testID="item" style={layout.listRow}>
      <View style={styles.line}>
        <Touchable
          role="checkbox"
          aria-checked={item.bought}
          onPress={toggle}
          style={[layout.row, layout.grow, styles.toggle]}
        >
          <TickMark isTicked={item.bought} />
          <View style={layout.pair}>
            <View style={layout.shrink}>
              <Label isStruck={item.bought}>{item.name}</Label>
              <NotePreview note={item.note} />
            </View>
            {item.quantity !== '' && (
              <Label kind="meta" style={layout.shrink}>
                {item.quantity}
              </Label>
            )}
          </View>
          <View style={styles.syncMark}>
            <SyncMarks of={item} />
          </View>
        </Touchable>
        <IconButton icon="chevron-right" tone="muted" label={`Details of ${item.name}`} onPress={open} />
      </View>
      {hasCoupon(item) && (
        <Touchable onPress={open} style={styles.coupon}>
          <CouponBadge item={item} />
        </Touchable>
      )}
    </Card>
  );
});
