import { nextRoundId } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Chip } from '../../../components/forms/Chip';
import { useRecord, useWorkspace } from '../../../hooks/useWorkspace';
import type { Shown } from '../../../sync/view';
import { repeatWording } from '../../../utils/repeat-wording';
import { showRepeatMenu } from './chore-menus';
import { roundDay } from './chore-wording';

function NextRoundChip({ id }: { id: string }): ReactNode {
  const navigation = useNavigation();
  const next = useRecord('task', id);
  if (!next) return null;
  return (
    <Chip
      icon="arrow-right"
      name="Repeat"
      value={`Next: ${roundDay(next)}`}
      onPress={() => navigation.navigate('TaskDetail', { id }, { pop: true })}
    />
  );
}

/** The rule is changed on a chore's last round, so an earlier one leads on to the next. */
export function RepeatChip({ task }: { task: Shown<'task'> }): ReactNode {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  if (task.parentTaskId) return null;
  if (task.nextRound) return <NextRoundChip id={nextRoundId(task.id)} />;
  const openEditor = (): void => navigation.navigate('RepeatEditor', { id: task.id });
  return (
    <Chip
      icon="repeat"
      name="Repeat"
      value={task.repeat ? repeatWording(task.repeat) : undefined}
      onPress={() => showRepeatMenu(workspace, task, openEditor)}
    />
  );
}
