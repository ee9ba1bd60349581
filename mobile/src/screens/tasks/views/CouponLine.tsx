import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '../../../components/basics/Label';
import { Touchable } from '../../../components/basics/Touchable';
import { SyncMarks } from '../../../components/feedback/SyncMarks';
import { Checkbox } from '../../../components/forms/Checkbox';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { attempt, showToast } from '../../../stores/toasts';
import { patchRecords } from '../../../sync/edits';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { CouponBadge } from '../../shopping/components/CouponBadge';
import { lineStyles } from './line-styles';

/** An item whose coupon is about to expire. Ticking it puts it in the cart. */
export function CouponLine({ item }: { item: Shown<'shoppingItem'> }): ReactNode {
  const workspace = useWorkspace();
  const navigation = useNavigation();

  function toggle(): void {
    const bought = !item.bought;
    const applied = attempt(() => patchRecords(workspace, 'shoppingItem', [item.id], { bought }));
    if (applied && bought) showToast(`In cart: “${item.name}”`, applied.undo);
  }

  return (
    <>
      <Checkbox label={item.name} isTicked={item.bought} onToggle={toggle} />
      <Touchable
        onPress={() => navigation.navigate('ItemDetail', { id: item.id })}
        style={[lineStyles.text, layout.tight]}
      >
        <Label isStruck={item.bought}>{item.name}</Label>
        <CouponBadge item={item} />
      </Touchable>
      <View style={layout.syncMark}>
        <SyncMarks of={item} />
      </View>
    </>
  );
}
