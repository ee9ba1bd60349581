import { openTasksGroup } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/basics/Avatar';
import { Icon } from '../../../components/basics/Icon';
import { Touchable } from '../../../components/basics/Touchable';
import { SyncMarks } from '../../../components/feedback/SyncMarks';
import { UnfinishedNote } from '../../../components/feedback/UnfinishedNote';
import { CardPart } from '../../../components/layout/CardPart';
import { SectionHeading } from '../../../components/lists/SectionHeading';
import { useSteadyValue } from '../../../hooks/useSteadyValue';
import { useRecord, useView } from '../../../hooks/useWorkspace';
import { usePreferences } from '../../../services/preferences';
import { draftKey, useDrafts } from '../../../stores/drafts';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { SIZE, SPACE } from '../../../theme/tokens';
import { ADD_ROW, countDoneTasks, DONE_ROW } from '../task-rows';
import { AddSubtask } from './AddSubtask';
import { StepDivider } from './StepDivider';
import { StepRow } from './StepRow';
import { StepsExpander } from './StepsExpander';
import { TaskShell, TaskText } from './TaskShell';

const styles = StyleSheet.create({
  // The field's text lines up with the titles above it.
  addRow: { paddingLeft: SIZE.field - SPACE.xs - 1, paddingVertical: SPACE.xs / 2 },
});

function TaskRow({ task }: { task: Shown<'task'> }): ReactNode {
  const navigation = useNavigation();
  const isOpen = useSteadyValue(task.status === 'open');
  const isExpanded = usePreferences(({ expandedTaskIds }) => expandedTaskIds.includes(task.id));
  const isTypedIn = useDrafts((drafts) => draftKey(task.id, 'subtask') in drafts);
  const hasRowsInside = isExpanded && (task.total > 0 || isTypedIn);
  return (
    <View style={!hasRowsInside && layout.listRow}>
      <TaskShell
        task={task}
        part={hasRowsInside ? 'top' : 'whole'}
        below={task.total > 0 && <StepsExpander task={task} />}
      >
        <TaskText task={task} onPress={() => navigation.navigate('TaskDetail', { id: task.id })} />
        <View style={layout.row}>
          <View style={layout.syncMark}>
            <SyncMarks of={task} />
          </View>
          {isOpen && task.assigneeId && <Avatar memberId={task.assigneeId} />}
        </View>
      </TaskShell>
    </View>
  );
}

function ListHeading({ list }: { list: Shown<'list'> }): ReactNode {
  const count = useView((view) => view.within('task', openTasksGroup(list.id)).length);
  return (
    <SectionHeading title={list.name} count={count}>
      {!list.shared && <Icon name="lock" size={SIZE.smallIcon} label="Private" />}
    </SectionHeading>
  );
}

function DoneHeading(): ReactNode {
  const showsDone = usePreferences((preferences) => preferences.showsDone);
  const count = useView(countDoneTasks);
  return (
    <Touchable aria-expanded={showsDone} onPress={() => usePreferences.setState({ showsDone: !showsDone })}>
      <SectionHeading title="Done" count={count} tone="done">
        <UnfinishedNote />
        <Icon name={showsDone ? 'chevron-up' : 'chevron-down'} tone="action" />
      </SectionHeading>
    </Touchable>
  );
}

/** Each row follows its own record, so that a tick renders no row but its own and its parent's. */
export const TaskListRow = memo(function TaskListRow({
  row,
  reveal,
}: {
  row: string;
  reveal: (row: string) => void;
}): ReactNode {
  const task = useRecord('task', row);
  const list = useRecord('list', row);
  if (task) return task.parentTaskId ? <StepRow task={task} /> : <TaskRow task={task} />;
  if (list) return <ListHeading list={list} />;
  if (row === DONE_ROW) return <DoneHeading />;
  if (!row.startsWith(ADD_ROW)) return null;
  return (
    <CardPart part="bottom" style={[layout.listRow, styles.addRow]}>
      <StepDivider />
      <AddSubtask parentId={row.slice(ADD_ROW.length)} isBare onAdded={() => reveal(row)} />
    </CardPart>
  );
});
