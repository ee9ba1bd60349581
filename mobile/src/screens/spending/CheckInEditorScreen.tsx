import { UNNAMED_PLACE } from '@couples/domain';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../components/basics/Button';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { Field } from '../../components/forms/Field';
import { FormScroll } from '../../components/layout/FormScroll';
import { StackScreen } from '../../components/layout/Screen';
import { useForm } from '../../hooks/useForm';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { ScreenProps } from '../../navigation/routes';
import { amountText } from '../../services/region';
import { readCheckIn } from './check-in-form';

export function CheckInEditorScreen({ route }: ScreenProps<'CheckInEditor'>): ReactNode {
  const { opened, ...record } = useRecordForm('checkIn', route.params.id);
  const venueName = opened && opened.venueName !== UNNAMED_PLACE ? opened.venueName : '';
  const form = useForm({ amount: amountText(opened?.amount ?? null), venueName, note: opened?.note ?? '' });
  if (!opened) return <GoneScreen title="Check-in" />;

  const save = (): void => {
    const typed = readCheckIn(form);
    // Under another name it is the household's own place, and no longer the listed venue.
    const venueId = typed?.venueName === opened.venueName ? opened.venueId : null;
    if (typed && record.save({ ...typed, venueId })) form.close();
  };

  function remove(): void {
    form.close();
    record.remove('Check-in deleted');
  }

  return (
    <StackScreen
      title="Check-in"
      actions={<IconButton icon="trash-2" label="Delete check-in" onPress={remove} />}
      footer={<Button label="Save check-in" onPress={save} />}
    >
      <FormScroll>
        <Field label="Place name" placeholder={UNNAMED_PLACE} autoCapitalize="words" {...form.bind('venueName')} />
        <Field label={`Amount (${opened.currency})`} inputMode="decimal" {...form.bind('amount')} />
        <Field label="Note (optional)" multiline {...form.bind('note')} />
      </FormScroll>
    </StackScreen>
  );
}
