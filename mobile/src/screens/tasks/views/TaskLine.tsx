import { responsibleFor } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/basics/Icon';
import { Label } from '../../../components/basics/Label';
import { Touchable } from '../../../components/basics/Touchable';
import { Checkbox } from '../../../components/forms/Checkbox';
import { useRecord, useWorkspace } from '../../../hooks/useWorkspace';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { SIZE } from '../../../theme/tokens';
import { OverdueStripe } from '../components/OverdueStripe';
import { describeProgress } from '../components/ProgressBar';
import { StepButtons } from '../components/StepButtons';
import { TaskMeta } from '../components/TaskMeta';
import { SelectableLine } from '../selection/SelectableLine';
import { useSelectionState } from '../selection/selection';
import { tick } from '../task-actions';
import { lineStyles } from './line-styles';

interface Props {
  task: Shown<'task'>;
}

/** What All shows by a row's place: a subtask's parent, a parent's progress, and a private list. */
function Belonging({ task }: Props): ReactNode {
  const parent = useRecord('task', task.parentTaskId);
  const list = useRecord('list', task.listId);
  const responsible = useRecord('member', responsibleFor(task, parent));
  const isPrivate = list?.shared === false;
  const phrases = [
    isPrivate && list.name,
    parent?.title,
    task.assigneeId === null && responsible?.displayName,
    task.total > 0 && describeProgress(task),
  ].filter(Boolean);
  if (phrases.length === 0) return null;
  return (
    <View style={lineStyles.meta}>
      {isPrivate && <Icon name="lock" size={SIZE.smallIcon} label="Private" />}
      {parent && !isPrivate && <Icon name="corner-down-right" size={SIZE.smallIcon} label="Subtask of" />}
      <Label kind="meta" numberOfLines={1} style={layout.shrink}>
        {phrases.join(' · ')}
      </Label>
    </View>
  );
}

export function TaskLine({ task }: Props): ReactNode {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const isSelecting = useSelectionState(({ isOn }) => isOn);
  if (isSelecting) {
    return (
      <SelectableLine task={task}>
        <Belonging task={task} />
      </SelectableLine>
    );
  }
  const isDone = task.status === 'done';
  return (
    <>
      <OverdueStripe task={task} />
      <Checkbox label={task.title} isTicked={isDone} onToggle={() => tick(workspace, task, true)} />
      <Touchable onPress={() => navigation.navigate('TaskDetail', { id: task.id })} style={lineStyles.text}>
        <Label isStruck={isDone} numberOfLines={3}>
          {task.title}
        </Label>
        <View style={lineStyles.details}>
          <TaskMeta task={task} hasDateBadge />
          <Belonging task={task} />
        </View>
      </Touchable>
      <StepButtons task={task} />
    </>
  );
}
