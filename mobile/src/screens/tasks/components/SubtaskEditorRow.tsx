import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/basics/Avatar';
import { Icon } from '../../../components/basics/Icon';
import { Touchable } from '../../../components/basics/Touchable';
import { SyncMarks } from '../../../components/feedback/SyncMarks';
import { AutoSaveField } from '../../../components/forms/AutoSaveField';
import { useMemberBadge } from '../../../hooks/useMemberBadge';
import { useRecord, useWorkspace } from '../../../hooks/useWorkspace';
import { draftKey, useDrafts } from '../../../stores/drafts';
import { layout } from '../../../theme/layout';
import { SIZE, SPACE } from '../../../theme/tokens';
import { showAssigneeMenu } from '../task-menus';
import { TaskShell, TaskText } from './TaskShell';

const styles = StyleSheet.create({
  renaming: { paddingVertical: SPACE.xs },
  input: { minHeight: SIZE.target, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.sm },
  assignee: { alignItems: 'center' },
});

export const SubtaskEditorRow = memo(function SubtaskEditorRow({ id }: { id: string }): ReactNode {
  const workspace = useWorkspace();
  const task = useRecord('task', id);
  const assignee = useRecord('member', task?.assigneeId)?.displayName;
  const { initials } = useMemberBadge(task?.assigneeId);
  const [isRenaming, setRenaming] = useState(false);
  const hasDraft = useDrafts((drafts) => Object.keys(drafts).some((key) => key.startsWith(draftKey(id, 'title'))));
  if (!task) return null;
  return (
    <View style={layout.listRow}>
      <TaskShell task={task}>
        {isRenaming || hasDraft ? (
          <View style={[layout.grow, styles.renaming]}>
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
          <TaskText task={task} label={`Rename ${task.title}`} onPress={() => setRenaming(true)} />
        )}
        <View style={layout.syncMark}>
          <SyncMarks of={task} />
        </View>
        <Touchable
          aria-label={`Assign ${task.title}${assignee ? `, now ${initials}, ${assignee}` : ''}`}
          onPress={() => showAssigneeMenu(workspace, task)}
          style={styles.assignee}
        >
          {task.assigneeId ? <Avatar memberId={task.assigneeId} /> : <Icon name="user-plus" tone="outline" />}
        </Touchable>
      </TaskShell>
    </View>
  );
});
