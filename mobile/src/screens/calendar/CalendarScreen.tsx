import { agendaBetween, monthGrid, CALENDAR_TASKS } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Label } from '../../components/basics/Label';
import { MonthGrid } from '../../components/dates/MonthGrid';
import { TabScreen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useToday } from '../../hooks/useNow';
import { useSteadyRecords, useSteadyRows } from '../../hooks/useSteadyRows';
import { formatDate, REGION } from '../../services/region';
import type { RowSource } from '../../stores/steady-rows';
import type { Shown } from '../../sync/view';
import { layout, VIRTUALISED } from '../../theme/layout';
import { AgendaRow, type Entry } from './components/AgendaRow';

function calendarTasks(view: RowSource): Shown<'task'>[] {
  return view.within('task', CALENDAR_TASKS).filter(({ id }) => view.get('task', id));
}

const keyOf = (entry: Entry): string => ('event' in entry ? entry.event : entry.task).id;

export function CalendarScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const [picked, setPicked] = useState<string>();
  const chosen = picked ?? today;
  const month = chosen.slice(0, 7);
  const events = useSteadyRecords('event');
  const tasks = useSteadyRows(calendarTasks).rows;
  const weeks = useMemo(() => monthGrid(month, REGION.weekStartsOn), [month]);
  const days = useMemo(
    () => agendaBetween(events, tasks, weeks[0]?.[0] ?? '', weeks.at(-1)?.at(-1) ?? ''),
    [events, tasks, weeks],
  );

  return (
    <TabScreen
      footer={
        <Button icon="plus" label="Add event" onPress={() => navigation.navigate('EventEditor', { date: chosen })} />
      }
    >
      <FlatList
        {...VIRTUALISED}
        data={days.get(chosen)}
        keyExtractor={keyOf}
        renderItem={({ item }) => <AgendaRow entry={item} />}
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          <>
            <MonthGrid
              shown={chosen}
              chosen={chosen}
              action={chosen !== today && <Button kind="link" label="Today" onPress={() => setPicked(undefined)} />}
              onShow={setPicked}
              countOn={(date) => days.get(date)?.length ?? 0}
              onChoose={setPicked}
            />
            <SectionHeading title={formatDate('full', chosen)} />
          </>
        }
        ListEmptyComponent={
          <Label tone="muted">Nothing on this day. Add an event, or give a task this due date.</Label>
        }
      />
    </TabScreen>
  );
}
