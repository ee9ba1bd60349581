import type { ReactNode } from 'react';
import { Button } from '../../components/basics/Button';
import { MomentRow } from '../../components/dates/MomentRow';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { KeptTexts } from '../../components/feedback/KeptTexts';
import { SyncMarks } from '../../components/feedback/SyncMarks';
import { AutoSaveField } from '../../components/forms/AutoSaveField';
import { Card } from '../../components/layout/Card';
import { FormScroll } from '../../components/layout/FormScroll';
import { StackScreen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useRecord, useWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { shelveDrafts } from '../../stores/draft-watch';
import { attemptWithUndo } from '../../stores/toasts';
import { deleteRecords, patchRecords } from '../../sync/edits';
import { CouponBadge } from './components/CouponBadge';

export function ItemDetailScreen({ route, navigation }: ScreenProps<'ItemDetail'>): ReactNode {
  const workspace = useWorkspace();
  const item = useRecord('shoppingItem', route.params.id);
  if (!item) return <GoneScreen title="Item" canBePrivate />;

  const setExpiry = (couponExpires: string | null): void => {
    if (workspace.view.get('shoppingItem', item.id)?.couponExpires === couponExpires) return;
    patchRecords(workspace, 'shoppingItem', [item.id], { couponExpires });
  };

  const remove = (): void => {
    shelveDrafts(workspace, item.id);
    navigation.goBack();
    attemptWithUndo(`Deleted “${item.name}”`, () => deleteRecords(workspace, 'shoppingItem', [item.id]));
  };

  return (
    <StackScreen title="Item" actions={<SyncMarks of={item} />}>
      <FormScroll>
        <AutoSaveField record={item} name="name" label="Name" isWrappingLine />
        <AutoSaveField record={item} name="quantity" label="Quantity" />
        <AutoSaveField record={item} name="note" label="Note" multiline />
        <KeptTexts entity="shoppingItem" id={item.id} />
        <SectionHeading title="Coupon">
          <CouponBadge item={item} />
        </SectionHeading>
        <AutoSaveField
          record={item}
          name="couponText"
          label="Coupon description"

          isWrappingLine
        />
        <AutoSaveField
          record={item}
          name="couponSaving"
          label="Saving"

          inputMode="decimal"
        />
        <Card>
          <MomentRow
            title="Expiry date"
            mode="date"
            value={item.couponExpires}
            onChoose={setExpiry}
            onClear={() => setExpiry(null)}
          />
        </Card>
        <Button kind="danger" label="Delete item" onPress={remove} />
      </FormScroll>
    </StackScreen>
  );
}
