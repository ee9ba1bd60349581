import { dueParts } from '@couples/domain';
import type { ReactNode } from 'react';
import { Label } from '../../../components/basics/Label';
import { useToday } from '../../../hooks/useNow';
import { useSteadyValue } from '../../../hooks/useSteadyValue';
import { useRecord, useView } from '../../../hooks/useWorkspace';
import { formatDay, formatInstant, formatTime } from '../../../services/region';
import type { Shown } from '../../../sync/view';
import { chorePhrase } from '../chores/chore-wording';
import { useIsOverdue } from '../hooks/useIsOverdue';

type Task = Shown<'task'>;

export interface MetaProps {
  task: Task;
  /** The row has a badge with the day, so the line gives only the time. */
  hasDateBadge?: boolean;
}

function duePhrase({ task, hasDateBadge }: MetaProps): string | undefined {
  const due = dueParts(task);
  if (!hasDateBadge) return due && formatDay(due.date, due.time);
  return due?.time ? formatTime(due.time) : undefined;
}

function useDonePhrase({ doneBy, doneAt }: Task): string | undefined {
  const name = useRecord('member', doneBy)?.displayName;
  if (doneAt === null) return undefined;
  if (doneBy === null) return `Skipped · ${formatInstant(doneAt)}`;
  return `${name ? `Done by ${name}` : 'Done'} · ${formatInstant(doneAt)}`;
}

/** The line under a row's title. After a tick it changes once the finger has left, since the row's height may. */
export function TaskMeta(props: MetaProps): ReactNode {
  const { task } = props;
  useToday();
  const done = useSteadyValue(useDonePhrase(task));
  const isLate = useIsOverdue({ ...task, status: 'open' });
  const chore = useView((view) => chorePhrase(view, task));
  const phrases = [isLate && 'Overdue', duePhrase(props), chore];

  const line = done ?? phrases.filter(Boolean).join(' · ');
  if (line === '') return null;
  return (
    <Label kind="meta" tone={isLate && !done ? 'danger' : 'muted'}>
      {line}
    </Label>
  );
}
