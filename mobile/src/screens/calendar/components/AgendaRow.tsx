import type { AgendaEntry } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SyncMarks } from '../../../components/feedback/SyncMarks';
import { ListCard } from '../../../components/layout/Card';
import { useRecord } from '../../../hooks/useWorkspace';
import { formatTime } from '../../../services/region';
import type { Shown } from '../../../sync/view';

export type Entry = AgendaEntry<Shown<'event'>, Shown<'task'>>;

function endOf({ startTime, endTime }: Shown<'event'>): string {
  if (!startTime || !endTime) return '';
  return ` – ${formatTime(endTime)}${endTime < startTime ? ' next day' : ''}`;
}

export function AgendaRow({ entry }: { entry: Entry }): ReactNode {
  const navigation = useNavigation();
  const parent = useRecord('task', 'task' in entry ? entry.task.parentTaskId : null);
  const when = entry.time ? formatTime(entry.time) : 'All day';

  if ('event' in entry) {
    const { event } = entry;
    const detail = `${when}${endOf(event)}${event.repeatYearly ? ' · every year' : ''}`;
    return (
      <ListCard
        icon="calendar"
        title={event.title}
        detail={detail}
        onPress={() => navigation.navigate('EventEditor', { id: event.id })}
      >
        <SyncMarks of={event} />
      </ListCard>
    );
  }
  const { task } = entry;
  return (
    <ListCard
      icon={task.status === 'done' ? 'check-circle' : 'circle'}
      title={task.title}
      isStruck={task.status === 'done'}
      detail={`${when} · ${parent ? `subtask of ${parent.title}` : 'task'}`}
      onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
    >
      <SyncMarks of={task} />
    </ListCard>
  );
}
