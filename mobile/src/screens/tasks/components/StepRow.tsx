import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AutoSaveField } from '../../../components/forms/AutoSaveField';
import { useRecord } from '../../../hooks/useWorkspace';
import { draftKey, useDrafts } from '../../../stores/drafts';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { SIZE, SPACE } from '../../../theme/tokens';
import { StepButtons } from './StepButtons';
import { TaskShell, TaskText } from './TaskShell';

const styles = StyleSheet.create({
  input: { minHeight: SIZE.target, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.md - 1 },
});

/** A subtask on the Tasks tab, where its title opens it. */
export function StepRow({ task }: { task: Shown<'task'> }): ReactNode {
  const navigation = useNavigation();
  return (
    <TaskShell task={task} part="middle">
      <TaskText task={task} isLight hasDateBadge onPress={() => navigation.navigate('TaskDetail', { id: task.id })} />
      <StepButtons task={task} />
    </TaskShell>
  );
}

/** A subtask in Task detail, where its title renames it. */
export const StepEditorRow = memo(function StepEditorRow({ id }: { id: string }): ReactNode {
  const task = useRecord('task', id);
  const [isRenaming, setRenaming] = useState(false);
  const hasDraft = useDrafts((drafts) => Object.keys(drafts).some((key) => key.startsWith(draftKey(id, 'title'))));
  if (!task) return null;
  return (
    <TaskShell task={task} part="middle">
      {isRenaming || hasDraft ? (
        <View style={layout.grow}>
          <AutoSaveField
            record={task}
            name="title"
            label="Subtask title"
            hidesLabel
            isWrappingLine
            autoFocus={isRenaming}
            onFocus={() => setRenaming(true)}
            style={styles.input}
            onDone={() => setRenaming(false)}
          />
        </View>
      ) : (
        <TaskText task={task} verb="Rename" isLight hasDateBadge onPress={() => setRenaming(true)} />
      )}
      <StepButtons task={task} />
    </TaskShell>
  );
});
