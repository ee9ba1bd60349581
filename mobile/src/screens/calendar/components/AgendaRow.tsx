import type { AgendaEntry } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SyncMarks } from '../../../components/feedback/SyncMarks';
import { ListCard } from '../../../components/layout/Card';
import { useRecord } from '../../../hooks/useWorkspace';
import { formatTime } from '../../../services/region';
import type { Shown } from '../../../sync/view';
import { eventHours } from '../../../utils/event-wording';

export type Entry = AgendaEntry<Shown<'event'>, Shown<'task'>>;

export function AgendaRow({ entry }: { entry: Entry }): ReactNode {
  const navigation = useNavigation();
  const parent = useRecord('task', 'task' in entry ? entry.task.parentTaskId : null);

  if ('event' in entry) {
    const { event } = entry;
    const detail = `${eventHours(event)}${event.repeatYearly ? ' · every year' : ''}`;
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
  const when = entry.time ? formatTime(entry.time) : 'All day';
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
