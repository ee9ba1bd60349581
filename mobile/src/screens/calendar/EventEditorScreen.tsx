import { eventFields, minutesAfter, parseOrRefuse, type Reminder } from '@couples/domain';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../components/basics/Button';
import { MomentRow } from '../../components/dates/MomentRow';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { Field } from '../../components/forms/Field';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Card, CardRow } from '../../components/layout/Card';
import { FormScroll } from '../../components/layout/FormScroll';
import { StackScreen } from '../../components/layout/Screen';
import { useForm } from '../../hooks/useForm';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { ScreenProps } from '../../navigation/routes';
import { showMenu } from '../../stores/dialogs';

const DEFAULT_START = '18:00';
const REMINDERS: Record<Reminder, string> = {
  none: 'None',
  atTime: 'At time',
  hour: '1 hour before',
  day: '1 day before',
};

export function EventEditorScreen({ route: { params } }: ScreenProps<'EventEditor'>): ReactNode {
  const { opened, ...record } = useRecordForm('event', 'id' in params ? params.id : undefined);
  const form = useForm({
    title: opened?.title ?? '',
    date: opened?.date ?? ('date' in params ? params.date : ''),
    startTime: opened?.startTime ?? null,
    endTime: opened?.endTime ?? null,
    repeatYearly: opened?.repeatYearly ?? false,
    reminder: opened?.reminder ?? 'none',
  });
  const { title, date, startTime, endTime, repeatYearly, reminder } = form.values;
  if ('id' in params && !opened) return <GoneScreen title="Event" />;

  function save(): void {
    const typed = form.read({ title: () => parseOrRefuse(eventFields.shape.title, title) });
    if (typed && record.save({ ...form.values, ...typed }, ['startTime', 'endTime'])) form.close();
  }

  function remove(): void {
    form.close();
    record.remove(`Deleted “${opened?.title}”`);
  }

  function chooseReminder(): void {
    const choices = Object.entries(REMINDERS) as [Reminder, string][];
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
      title={opened ? 'Event' : 'New event'}
      actions={opened && <IconButton icon="trash-2" label="Delete event" onPress={remove} />}
      footer={<Button label="Save event" onPress={save} />}
    >
      <FormScroll>
        <Field label="Title" autoFocus={!opened} returnKeyType="done" {...form.bind('title')} />
        <Card>
          <MomentRow title="Date" mode="date" value={date} onChoose={(value) => form.set({ date: value })} />
          <SwitchRow
            icon="sun"
            title="All day"
            isOn={startTime === null}
            onChange={(isAllDay) => form.set({ startTime: isAllDay ? null : DEFAULT_START, endTime: null })}
          />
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
            value={REMINDERS[reminder]}
            onPress={chooseReminder}
          />
        </Card>
      </FormScroll>
    </StackScreen>
  );
}
