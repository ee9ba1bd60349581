import { UNNAMED_PLACE, type Edits, type Place } from '@couples/domain';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Field } from '../../components/forms/Field';
import { FormScroll } from '../../components/layout/FormScroll';
import { StackScreen } from '../../components/layout/Screen';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { REGION } from '../../services/region';
import { attempt } from '../../stores/toasts';
import { patchRecords } from '../../sync/edits';
import { TYPE } from '../../theme/tokens';
import { NearbyPlaces } from './components/NearbyPlaces';
import { useSurroundings } from './hooks/useSurroundings';

export function CheckInScreen(): ReactNode {
  const workspace = useWorkspace();
  const form = useRecordForm('checkIn', undefined, { amount: '', note: '', venueName: '' });
  const surroundings = useSurroundings();
  const [lastPicked, setPicked] = useState<Place>();
  const picked = lastPicked?.name === form.values.venueName ? lastPicked : undefined;
  const amountField = useRef<TextInput>(null);
  const nameField = useRef<TextInput>(null);
  const hasStartedTyping = useRef(false);

  const hasNothingToPick = surroundings.venueSearch !== 'running' && surroundings.places.length === 0;
  useEffect(() => {
    if (hasNothingToPick && !hasStartedTyping.current) nameField.current?.focus();
  }, [hasNothingToPick]);

  function pick(place: Place): void {
    setPicked(place);
    form.set({ venueName: place.name });
    if (form.values.amount === '') amountField.current?.focus();
  }

  function position(): Edits<'checkIn'> {
    if (picked) return { venueId: picked.venueId, lat: picked.lat, lon: picked.lon };
    return typeof surroundings.here === 'object' ? surroundings.here : {};
  }

  async function addPinWhenFound(id: string): Promise<void> {
    const found = await surroundings.locating;
    const isStillThere = workspace.view.get('checkIn', id) !== undefined;
    if (typeof found === 'object' && isStillThere) attempt(() => patchRecords(workspace, 'checkIn', [id], found));
  }

  function save(): void {
    if (form.values.amount.trim() === '') amountField.current?.focus();
    const id = form.save({ along: () => ({ ...position(), currency: REGION.currency }) });
    // Saving never waits for a fix.
    if (id && !surroundings.here) void addPinWhenFound(id);
  }

  function onFocus(): void {
    hasStartedTyping.current = true;
  }

  return (
    <StackScreen title="Check in" footer={<Button label="Save check-in" onPress={save} />}>
      <FormScroll>
        <Field
          ref={amountField}
          label={`Amount (${REGION.currency})`}
          inputMode="decimal"
          style={TYPE.title}
          onFocus={onFocus}
          {...form.bind('amount')}
        />
        <Field label="Note (optional)" multiline onFocus={onFocus} {...form.bind('note')} />
        <Field
          ref={nameField}
          label="Place name"
          placeholder={UNNAMED_PLACE}
          autoCapitalize="words"
          {...form.bind('venueName')}
        />
        <NearbyPlaces {...surroundings} picked={picked} onPick={pick} />
      </FormScroll>
    </StackScreen>
  );
}
