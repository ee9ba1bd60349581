import { LIMITS } from '@couples/domain';
import type { ReactNode } from 'react';
import { Button } from '../../components/basics/Button';
import { Label } from '../../components/basics/Label';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { Field } from '../../components/forms/Field';
import { FormScroll } from '../../components/layout/FormScroll';
import { StackScreen } from '../../components/layout/Screen';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { ScreenProps } from '../../navigation/routes';

export function WishEditorScreen({ route }: ScreenProps<'WishEditor'>): ReactNode {
  const form = useRecordForm('wish', route.params.id, { title: '', note: '', points: '10' });
  const wish = form.record;
  if (form.isGone) return <GoneScreen title="Wish" />;
  const isClaimed = wish !== undefined && wish.status !== 'open';

  function save(): void {
    form.save({ without: isClaimed ? ['points'] : [] });
  }

  return (
    <StackScreen title={wish ? 'Edit wish' : 'New wish'} footer={<Button label="Save wish" onPress={save} />}>
      <FormScroll>
        <Field label="Title" autoFocus={!wish} {...form.bind('title')} />
        <Field label="Note (optional)" multiline {...form.bind('note')} />
        {isClaimed ? (
          <Label kind="meta">{`Its ${wish.points} points cannot change while it is claimed.`}</Label>
        ) : (
          <Field
            label={`Points (1 to ${LIMITS.wishPoints})`}
            inputMode="numeric"
            selectTextOnFocus
            {...form.bind('points')}
          />
        )}
      </FormScroll>
    </StackScreen>
  );
}
