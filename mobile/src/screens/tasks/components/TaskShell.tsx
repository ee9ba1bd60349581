import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/basics/Button';
import { Label, NotePreview } from '../../../components/basics/Label';
import { Touchable } from '../../../components/basics/Touchable';
import { Checkbox } from '../../../components/forms/Checkbox';
import { CardPart, type Part } from '../../../components/layout/CardPart';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { lightHaptic } from '../../../services/haptics';
import { endTouch } from '../../../stores/hold';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { SIZE, SPACE } from '../../../theme/tokens';
import { SelectableLine } from '../selection/SelectableLine';
import { useSelection, useSelectionState } from '../selection/selection';
import { remove, tick } from '../task-actions';
import { showRowMenu } from '../task-menus';
import { DragHandle } from './DragList';
import { OverdueStripe } from './OverdueStripe';
import { StepDivider } from './StepDivider';
import { SwipeToDelete } from './SwipeToDelete';
import { TaskMeta, type MetaProps } from './TaskMeta';

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  chosen: { backgroundColor: colors.notice },
  tall: { minHeight: SIZE.field },
  text: { alignSelf: 'stretch', paddingVertical: SPACE.sm, paddingRight: SPACE.xs },
  // Two lines fit in the height of one target.
  lightText: { paddingVertical: SPACE.xs / 2, paddingRight: 0 },
}));

interface TextProps extends MetaProps {
  /** What a tap does, which screen readers hear before the row's own words. */
  verb?: string;
  /** For a subtask inside its parent's card. */
  isLight?: boolean;
  onPress: () => void;
}

export function TaskText({ verb, isLight, onPress, ...meta }: TextProps): ReactNode {
  const styles = useStyles();
  const selection = useSelection();
  const { task } = meta;

  function select(): void {
    // This view is about to go, and the end of its touch with it.
    endTouch('press');
    lightHaptic();
    selection.add([task.id]);
  }

  return (
    <Touchable onPress={onPress} onLongPress={select} style={[layout.grow, styles.text, isLight && styles.lightText]}>
      {verb && <View role="img" aria-label={verb} />}
      <Label isStruck={task.status === 'done'} numberOfLines={4}>
        {task.title}
      </Label>
      <TaskMeta {...meta} />
      <NotePreview note={task.note} />
    </Touchable>
  );
}

interface Props {
  task: Shown<'task'>;
  /** `top` for a parent whose subtasks follow, and `middle` for each of those. */
  part?: Part;
  /** Between the checkbox and the handle. */
  children: ReactNode;
  below?: ReactNode;
}

/** What every row of a task or subtask has: a checkbox, a swipe to delete, and a handle with a menu. */
export function TaskShell({ task, part = 'whole', children, below }: Props): ReactNode {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const styles = useStyles();
  const selection = useSelection();
  const isSelecting = useSelectionState(({ isOn }) => isOn);
  const isChosen = useSelectionState(({ chosen }) => chosen.has(task.id));
  const menu = {
    label: `Move or delete ${task.title}`,
    open: () =>
      showRowMenu(workspace, task, {
        openDetails: () => navigation.navigate('TaskDetail', { id: task.id }),
        select: () => selection.add([task.id]),
      }),
  };
  const hasOrder = task.status === 'open' || task.parentTaskId !== null;
  const controls = (
    <>
      <Checkbox label={task.title} isTicked={task.status === 'done'} onToggle={() => tick(workspace, task)} />
      {children}
      {hasOrder ? (
        <DragHandle label={menu.label} onMenu={menu.open} />
      ) : (
        <IconButton icon="more-horizontal" tone="outline" label={menu.label} onPress={menu.open} />
      )}
    </>
  );
  return (
    <SwipeToDelete isEnabled={!isSelecting} onDelete={() => remove(workspace, task)}>
      <CardPart part={part} testID={task.parentTaskId ? 'subtask' : 'task'} style={isChosen && styles.chosen}>
        {part === 'middle' && <StepDivider />}
        <OverdueStripe task={task} />
        <View style={[styles.line, part !== 'middle' && styles.tall]}>
          {isSelecting ? <SelectableLine task={task} /> : controls}
        </View>
        {below}
      </CardPart>
    </SwipeToDelete>
  );
}
