import { dueParts } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/basics/Button';
import { Label } from '../../../components/basics/Label';
import { MomentRow } from '../../../components/dates/MomentRow';
import { KeptTexts } from '../../../components/feedback/KeptTexts';
import { AutoSaveField } from '../../../components/forms/AutoSaveField';
import { Checkbox } from '../../../components/forms/Checkbox';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Card, CardRow } from '../../../components/layout/Card';
import { SectionHeading } from '../../../components/lists/SectionHeading';
import { useMemberName, useRecord, useView, useWorkspace } from '../../../hooks/useWorkspace';
import { formatInstant } from '../../../services/region';
import { attempt, attemptWithUndo } from '../../../stores/toasts';
import { patchRecords } from '../../../sync/edits';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { TYPE } from '../../../theme/tokens';
import { PRIVATE_ONCE_SENT } from '../../../utils/audience-wording';
import { dueDateQuestion, dueTimeQuestion } from '../due-questions';
import { tick } from '../task-actions';
import { uncheckAll } from '../task-edits';
import { showAssigneeMenu, showListMenu } from '../task-menus';
import { ProgressBar } from './ProgressBar';

function DueRows({ task }: { task: Shown<'task'> }): ReactNode {
  const workspace = useWorkspace();
  const due = dueParts(task);
  return (
    <>
      <MomentRow {...dueDateQuestion(workspace, task)} />
      {due && (
        <>
          <MomentRow {...dueTimeQuestion(workspace, task, due.date)} />
          <SwitchRow
            icon="eye"
            title="Show on calendar"
            isOn={task.showOnCalendar}
            onChange={(showOnCalendar) => attempt(() => patchRecords(workspace, 'task', [task.id], { showOnCalendar }))}
          />
        </>
      )}
    </>
  );
}

function History({ task }: { task: Shown<'task'> }): ReactNode {
  const [creator, finisher] = [useMemberName(task.createdBy), useMemberName(task.doneBy)];
  return (
    <View>
      <Label kind="meta">{`Created by ${creator} · ${formatInstant(task.createdAt)}`}</Label>
      {/* Always one line, so that the last tick does not move the subtasks below. */}
      <Label kind="meta" tone={task.doneAt === null ? 'muted' : 'done'} numberOfLines={1} ellipsizeMode="middle">
        {task.doneAt === null ? 'Not finished yet' : `Finished by ${finisher} · ${formatInstant(task.doneAt)}`}
      </Label>
    </View>
  );
}

function SubtasksHeading({ task }: { task: Shown<'task'> }): ReactNode {
  const workspace = useWorkspace();
  const reset = (): void => attemptWithUndo('All subtasks unchecked', () => uncheckAll(workspace, task));
  return (
    <View style={layout.listRow}>
      <SectionHeading title="Subtasks">
        {task.done > 0 && <Button kind="link" label="Uncheck all" onPress={reset} />}
      </SectionHeading>
      <View style={layout.row}>
        {task.total > 0 ? (
          <ProgressBar done={task.done} total={task.total} />
        ) : (
          <Label kind="meta" style={layout.grow}>
            Split a big job into steps. Paste a list to add one for each line.
          </Label>
        )}
      </View>
    </View>
  );
}

/** Everything about a task that stands above its subtasks. */
export function TaskFacts({ id }: { id: string }): ReactNode {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const task = useRecord('task', id);
  const parent = useRecord('task', task?.parentTaskId);
  const list = useRecord('list', task?.listId);
  const assignee = useRecord('member', task?.assigneeId);
  const isHiding = useView((view) => view.isPrivateOnceSent(id));
  if (!task) return null;

  return (
    <View style={layout.stack}>
      {parent && (
        <Card>
          <CardRow
            icon="corner-left-up"
            title={parent.title}
            detail="Parent task"
            onPress={() => navigation.navigate('TaskDetail', { id: parent.id }, { pop: true })}
          />
        </Card>
      )}
      <View style={layout.row}>
        <Checkbox label="Done" isTicked={task.status === 'done'} onToggle={() => tick(workspace, task)} />
        <View style={layout.grow}>
          <AutoSaveField
            record={task}
            name="title"
            label="Title"

            hidesLabel
            isWrappingLine
            style={TYPE.title}
          />
        </View>
      </View>
      <AutoSaveField
        record={task}
        name="note"
        label="Note"
        placeholder="Add a note"

        hidesLabel
        multiline
      />
      <KeptTexts entity="task" id={id} />
      <Card>
        <CardRow
          icon="user"
          title="Assignee"
          value={assignee?.displayName ?? 'Nobody'}
          onPress={() => showAssigneeMenu(workspace, task)}
        />
        <DueRows task={task} />
        <CardRow
          icon={list?.shared ? 'layers' : 'lock'}
          title="List"
          detail={isHiding ? PRIVATE_ONCE_SENT : undefined}
          value={list?.name}
          onPress={parent ? undefined : () => showListMenu(workspace, task)}
        />
      </Card>
      <View>
        <History task={task} />
        {!parent && <SubtasksHeading task={task} />}
      </View>
    </View>
  );
}
