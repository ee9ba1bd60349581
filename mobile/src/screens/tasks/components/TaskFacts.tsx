import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/basics/Icon';
import { Label } from '../../../components/basics/Label';
import { KeptTexts } from '../../../components/feedback/KeptTexts';
import { AutoSaveField } from '../../../components/forms/AutoSaveField';
import { Checkbox } from '../../../components/forms/Checkbox';
import { Card, CardRow } from '../../../components/layout/Card';
import { CardPart } from '../../../components/layout/CardPart';
import { useRecord, useView, useWorkspace } from '../../../hooks/useWorkspace';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { SIZE, SPACE, TYPE } from '../../../theme/tokens';
import { PRIVATE_ONCE_SENT } from '../../../utils/audience-wording';
import { tick } from '../task-actions';
import { StepsHeading } from './StepsHeading';
import { TaskChips } from './TaskChips';

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', paddingTop: SPACE.xs, paddingRight: SPACE.md },
  inset: { paddingHorizontal: SPACE.md },
});

function ParentLink({ parent }: { parent: Shown<'task'> }): ReactNode {
  const navigation = useNavigation();
  const isPrivate = useView((view) => view.isPrivate(parent.id));
  return (
    <Card>
      <CardRow
        icon="corner-left-up"
        title={parent.title}
        detail="Parent task"
        onPress={() => navigation.navigate('TaskDetail', { id: parent.id }, { pop: true })}
      >
        {isPrivate && <Icon name="lock" size={SIZE.smallIcon} label="Private" />}
      </CardRow>
    </Card>
  );
}

/** The top of a task's card: everything that stands above its subtasks. */
export function TaskFacts({ id }: { id: string }): ReactNode {
  const workspace = useWorkspace();
  const task = useRecord('task', id);
  const parent = useRecord('task', task?.parentTaskId);
  const isHiding = useView((view) => view.isPrivateOnceSent(id));
  if (!task) return null;

  return (
    <View style={layout.stack}>
      {parent && <ParentLink parent={parent} />}
      <KeptTexts entity="task" id={id} />
      <CardPart part="top">
        <View style={styles.titleLine}>
          <Checkbox label="Done" isTicked={task.status === 'done'} onToggle={() => tick(workspace, task)} />
          <View style={layout.grow}>
            <AutoSaveField
              record={task}
              name="title"
              label="Title"
              hidesLabel
              isBare
              isWrappingLine
              style={TYPE.title}
            />
          </View>
        </View>
        <View style={styles.inset}>
          <TaskChips task={task} />
          {isHiding && <Label kind="meta">{PRIVATE_ONCE_SENT}</Label>}
          <AutoSaveField record={task} name="note" label="Note" placeholder="Add a note" hidesLabel isBare multiline />
        </View>
        {!parent && <StepsHeading task={task} />}
      </CardPart>
    </View>
  );
}
