import { minutesAfter, type Fields, type Reminder } from '@couples/domain';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../components/basics/Button';
import { MomentRow } from '../../components/dates/MomentRow';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { KeptTexts } from '../../components/feedback/KeptTexts';
import { Field } from '../../components/forms/Field';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Card, CardRow } from '../../components/layout/Card';
import { FormScroll } from '../../components/layout/FormScroll';
import { StackScreen } from '../../components/layout/Screen';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { ScreenProps } from '../../navigation/routes';
import { showMenu } from '../../stores/dialogs';
import { REMINDER_NAMES } from '../../utils/reminder-wording';

const DEFAULT_START = '18:00';

type EventValues = Pick<Fields<'event'>, 'title' | 'date' | 'startTime' | 'endTime' | 'repeatYearly' | 'reminder'>;

function blankEvent(date: string): EventValues {
  return { title: '', date, startTime: null, endTime: null, repeatYearly: false, reminder: 'none' };
}

export function EventEditorScreen({ route: { params } }: ScreenProps<'EventEditor'>): ReactNode {
  const id = 'id' in params ? params.id : undefined;
  const form = useRecordForm('event', id, blankEvent('date' in params ? params.date : ''));
  const event = form.record;
  const { date, startTime, endTime, repeatYearly, reminder } = form.values;
  if (form.isGone) return <GoneScreen title="Event" />;

  function save(): void {
    form.save({ without: startTime === null ? ['endTime'] : [] });
  }

  function setAllDay(isAllDay: boolean): void {
    form.set({ startTime: isAllDay ? null : (event?.startTime ?? DEFAULT_START) });
    form.revert('endTime');
  }

  function chooseReminder(): void {
    const choices = Object.entries(REMINDER_NAMES) as [Reminder, string][];
    showMenu(
      'Reminder',
      choices.map(([value, label]) => ({
        label,
        isChosen: value === reminder,
        onPress: () => form.set({ reminder: value }),
      })),
    );
  }

  return (
    <StackScreen
      title={event ? 'Event' : 'New event'}
      actions={
        event && (
          <IconButton icon="trash-2" label="Delete event" onPress={() => form.remove(`Deleted “${event.title}”`)} />
        )
      }
      footer={<Button label="Save event" onPress={save} />}
    >
      <FormScroll>
        <Field label="Title" autoFocus={!event} returnKeyType="done" {...form.bind('title')} />
        {event && <KeptTexts entity="event" id={event.id} />}
        <Card>
          <MomentRow title="Date" mode="date" value={date} onChoose={(value) => form.set({ date: value })} />
          <SwitchRow icon="sun" title="All day" isOn={startTime === null} onChange={setAllDay} />
          {startTime !== null && (
            <>
              <MomentRow
                title="Start time"
                mode="time"
                value={startTime}
                onChoose={(value) => form.set({ startTime: value })}
              />
              <MomentRow
                title="End time"
                mode="time"
                value={endTime}
                onChoose={(value) => form.set({ endTime: value })}
                suggestion={minutesAfter(startTime, 60)}
                onClear={() => form.set({ endTime: null })}
              />
            </>
          )}
          <SwitchRow
            icon="repeat"
            title="Repeat every year"
            isOn={repeatYearly}
            onChange={(value) => form.set({ repeatYearly: value })}
          />
          <CardRow
            icon="bell"
            title="Reminder"
            detail={startTime === null && reminder !== 'none' ? 'Counted from 09:00' : undefined}
            value={REMINDER_NAMES[reminder]}
            onPress={chooseReminder}
          />
        </Card>
      </FormScroll>
    </StackScreen>
  );
}
