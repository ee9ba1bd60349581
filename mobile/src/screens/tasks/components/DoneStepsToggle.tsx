import type { ReactNode } from 'react';
import { SmallLink } from '../../../components/basics/SmallLink';
import { toggleHidingDone, usePreferences } from '../../../services/preferences';
import type { Shown } from '../../../sync/view';

export function DoneStepsToggle({ task }: { task: Shown<'task'> }): ReactNode {
  const isHiding = usePreferences(({ hidingDoneIds }) => hidingDoneIds.includes(task.id));
  if (task.done === 0 && !isHiding) return null;
  return <SmallLink label={isHiding ? 'Show done' : 'Hide done'} onPress={() => toggleHidingDone(task.id)} />;
}
