import { UNNAMED_PLACE } from '@couples/domain';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../components/basics/Button';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { KeptTexts } from '../../components/feedback/KeptTexts';
import { Field } from '../../components/forms/Field';
import { FormScroll } from '../../components/layout/FormScroll';
import { StackScreen } from '../../components/layout/Screen';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { ScreenProps } from '../../navigation/routes';

export function CheckInEditorScreen({ route }: ScreenProps<'CheckInEditor'>): ReactNode {
  const form = useRecordForm('checkIn', route.params.id, { venueName: '', amount: '', note: '' });
  if (!form.record) return <GoneScreen title="Check-in" />;

  function save(): void {
    // Under another name it is the household's own place, and no longer the listed venue.
    form.save({ along: ({ venueName }) => (venueName === undefined ? {} : { venueId: null }) });
  }

  return (
    <StackScreen
      title="Check-in"
      actions={<IconButton icon="trash-2" label="Delete check-in" onPress={() => form.remove('Check-in deleted')} />}
      footer={<Button label="Save check-in" onPress={save} />}
    >
      <FormScroll>
        <Field label="Place name" placeholder={UNNAMED_PLACE} autoCapitalize="words" {...form.bind('venueName')} />
        <Field label={`Amount (${form.record.currency})`} inputMode="decimal" {...form.bind('amount')} />
        <Field label="Note (optional)" multiline {...form.bind('note')} />
        <KeptTexts entity="checkIn" id={form.record.id} />
      </FormScroll>
    </StackScreen>
  );
}
