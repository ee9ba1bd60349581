import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/basics/Avatar';
import { Icon } from '../../../components/basics/Icon';
import { Touchable } from '../../../components/basics/Touchable';
import { SyncMarks } from '../../../components/feedback/SyncMarks';
import { SectionHeading } from '../../../components/lists/SectionHeading';
import { useRecord, useView } from '../../../hooks/useWorkspace';
import { toggleExpanded, usePreferences } from '../../../services/preferences';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { SIZE, SPACE } from '../../../theme/tokens';
import { ADD_ROW, countTasks, DONE_ROW } from '../task-rows';
import { AddSubtask } from './AddSubtask';
import { describeProgress, ProgressBar } from './ProgressBar';
import { TaskShell, TaskText } from './TaskShell';

const styles = StyleSheet.create({
  nested: { marginLeft: SPACE.xl, marginBottom: SPACE.xs },
  addRow: { marginLeft: SPACE.xl, marginBottom: SPACE.md },
  expander: { marginTop: -SPACE.sm, marginLeft: SIZE.field, paddingRight: SPACE.md },
});

function Expander({ task }: { task: Shown<'task'> }): ReactNode {
  const isExpanded = usePreferences(({ expandedTaskIds }) => expandedTaskIds.includes(task.id));
  return (
    <Touchable
      aria-label={`Subtasks of ${task.title}, ${describeProgress(task)}`}
      aria-expanded={isExpanded}
      onPress={() => toggleExpanded(task.id)}
      style={[layout.row, styles.expander]}
    >
      <ProgressBar done={task.done} total={task.total} />
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="action" />
    </Touchable>
  );
}

function TaskRow({ task }: { task: Shown<'task'> }): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={task.parentTaskId ? styles.nested : layout.listRow}>
      <TaskShell task={task} below={task.total > 0 && <Expander task={task} />}>
        <TaskText task={task} onPress={() => navigation.navigate('TaskDetail', { id: task.id })} />
        <View style={layout.row}>
          <View style={layout.syncMark}>
            <SyncMarks of={task} />
          </View>
          {task.assigneeId && <Avatar memberId={task.assigneeId} />}
        </View>
      </TaskShell>
    </View>
  );
}

function ListHeading({ list }: { list: Shown<'list'> }): ReactNode {
  const count = useView((view) => countTasks(view, list.id, 'open'));
  return (
    <SectionHeading title={list.name} count={count}>
      {!list.shared && <Icon name="lock" size={SIZE.smallIcon} label="Private" />}
    </SectionHeading>
  );
}

function DoneHeading(): ReactNode {
  const showsDone = usePreferences((preferences) => preferences.showsDone);
  const count = useView((view) => view.within('list').reduce((sum, { id }) => sum + countTasks(view, id, 'done'), 0));
  return (
    <Touchable aria-expanded={showsDone} onPress={() => usePreferences.setState({ showsDone: !showsDone })}>
      <SectionHeading title="Done" count={count} tone="done">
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
  if (task) return <TaskRow task={task} />;
  if (list) return <ListHeading list={list} />;
  if (row === DONE_ROW) return <DoneHeading />;
  if (!row.startsWith(ADD_ROW)) return null;
  return (
    <View style={styles.addRow}>
      <AddSubtask parentId={row.slice(ADD_ROW.length)} onAdded={() => reveal(row)} />
    </View>
  );
});
