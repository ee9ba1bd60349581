import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '../../../components/basics/Label';
import { SmallLink } from '../../../components/basics/SmallLink';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Card } from '../../../components/layout/Card';
import { CardPart } from '../../../components/layout/CardPart';
import { useSteadyValue } from '../../../hooks/useSteadyValue';
import { useMemberName, useRecord, useWorkspace } from '../../../hooks/useWorkspace';
import { formatInstant } from '../../../services/region';
import { attempt, attemptWithUndo } from '../../../stores/toasts';
import { patchRecords } from '../../../sync/edits';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { RADIUS } from '../../../theme/tokens';
import { EarlierRounds } from '../chores/EarlierRounds';
import { uncheckAll } from '../task-edits';
import { StepDivider } from './StepDivider';

const styles = StyleSheet.create({ cardEnd: { minHeight: RADIUS.row } });

function CardEnd({ task }: { task: Shown<'task'> }): ReactNode {
  const workspace = useWorkspace();
  const hasDoneSteps = useSteadyValue(task.done > 0);

  function reset(): void {
    if (task.done > 0) attemptWithUndo('All subtasks unchecked', () => uncheckAll(workspace, task));
  }

  return (
    <CardPart part="bottom" style={styles.cardEnd}>
      {hasDoneSteps && <StepDivider />}
      {hasDoneSteps && <SmallLink label="Uncheck all" onPress={reset} />}
    </CardPart>
  );
}

function CalendarSwitch({ task }: { task: Shown<'task'> }): ReactNode {
  const workspace = useWorkspace();
  if (task.dueAt === null) return null;
  return (
    <Card>
      <SwitchRow
        icon="eye"
        title="Show on calendar"
        isOn={task.showOnCalendar}
        onChange={(showOnCalendar) => attempt(() => patchRecords(workspace, 'task', [task.id], { showOnCalendar }))}
      />
    </Card>
  );
}

function History({ task }: { task: Shown<'task'> }): ReactNode {
  const [creator, finisher] = [useMemberName(task.createdBy), useMemberName(task.doneBy)];
  const ending = task.doneBy ? `Finished by ${finisher}` : 'Skipped';
  return (
    <View>
      <Label kind="meta">{`Created by ${creator} · ${formatInstant(task.createdAt)}`}</Label>
      {/* Always one line, so that unticking does not shorten a list that is scrolled to its end. */}
      <Label kind="meta" tone={task.doneAt === null ? 'muted' : 'done'} numberOfLines={1} ellipsizeMode="middle">
        {task.doneAt === null ? 'Not finished yet' : `${ending} · ${formatInstant(task.doneAt)}`}
      </Label>
    </View>
  );
}

/** The end of a task's card, and what is seldom needed, under its subtasks. */
export function TaskFootnotes({ id }: { id: string }): ReactNode {
  const task = useRecord('task', id);
  if (!task) return null;
  return (
    <View style={layout.stack}>
      <CardEnd task={task} />
      <CalendarSwitch task={task} />
      <EarlierRounds task={task} />
      <History task={task} />
    </View>
  );
}
