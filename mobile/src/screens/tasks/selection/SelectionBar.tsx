import { useCallback, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/basics/Button';
import { Icon } from '../../../components/basics/Icon';
import { Label } from '../../../components/basics/Label';
import { SmallLink } from '../../../components/basics/SmallLink';
import { Touchable } from '../../../components/basics/Touchable';
import { useViewList, useWorkspace } from '../../../hooks/useWorkspace';
import type { View as WorkspaceView } from '../../../sync/view';
import type { IconName } from '../../../theme/icons';
import { layout } from '../../../theme/layout';
import { themedStyles, type Tone } from '../../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../../theme/tokens';
import { DONE_ROW } from '../task-rows';
import { assignChosen, dateChosen, deleteChosen, moveChosen, tickChosen, type BulkTarget } from './bulk-actions';
import { chosenTasks, type Chosen } from './bulk-edits';
import { useSelection, useSelectionState } from './selection';

/** Five in a row leave no room to grow without limit. */
const MAX_FONT_SCALE = 1.4;

interface Action {
  label: string;
  icon: IconName;
  tone?: Tone;
  run: (target: BulkTarget) => void;
}

const ASSIGN: Action = { label: 'Assign', icon: 'user', run: assignChosen };
const DATE: Action = { label: 'Date', icon: 'calendar', run: dateChosen };
const TICK: Action = { label: 'Tick', icon: 'check-circle', run: (target) => tickChosen(target, 'done') };
const UNTICK: Action = { label: 'Untick', icon: 'circle', run: (target) => tickChosen(target, 'open') };
const MOVE: Action = { label: 'Move', icon: 'corner-up-right', run: moveChosen };
const DELETE: Action = { label: 'Delete', icon: 'trash-2', tone: 'danger', run: deleteChosen };

const useStyles = themedStyles((colors) => ({
  heading: { marginVertical: -SPACE.xs },
  actions: {
    flexDirection: 'row',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  action: { flex: 1, alignItems: 'center', minHeight: SIZE.field, gap: SPACE.xs / 2, paddingVertical: SPACE.xs },
}));

/** A chosen row that has left the screen, by folding or by a partner's edit, is not acted on. */
function amongRows(chosen: Chosen, rows: readonly string[]): Chosen {
  const entries = rows.flatMap((row) => {
    const glance = chosen.get(row);
    return glance ? [[row, glance] as const] : [];
  });
  return new Map(entries);
}

/** Takes the quick add's place while rows are being selected. */
export function SelectionBar({ rows }: { rows: readonly string[] }): ReactNode {
  const styles = useStyles();
  const workspace = useWorkspace();
  const selection = useSelection();
  const everChosen = useSelectionState((state) => state.chosen);
  const chosen = useMemo(() => amongRows(everChosen, rows), [everChosen, rows]);
  const tasks = useViewList(useCallback((view: WorkspaceView) => chosenTasks(view, chosen), [chosen]));
  const isEmpty = tasks.length === 0;
  const isAllDone = !isEmpty && tasks.every(({ status }) => status === 'done');
  const actions = [ASSIGN, DATE, isAllDone ? UNTICK : TICK, MOVE, DELETE];
  const allIds = useMemo(() => {
    const aboveDone = rows.includes(DONE_ROW) ? rows.slice(0, rows.indexOf(DONE_ROW)) : rows;
    return aboveDone.filter((row) => workspace.view.get('task', row));
  }, [workspace, rows]);

  return (
    <>
      <View style={[layout.row, styles.heading]}>
        <Label kind="strong" aria-live="polite" style={layout.grow}>
          {isEmpty ? 'Tap rows to select' : `${tasks.length} selected`}
        </Label>
        {!isEmpty && allIds.every((id) => chosen.has(id)) ? (
          <SmallLink label="Select none" onPress={() => selection.clear()} />
        ) : (
          <SmallLink label="Select all" onPress={() => selection.add(allIds)} />
        )}
        <IconButton icon="x" label="Stop selecting" onPress={() => selection.end()} />
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, icon, tone = 'action', run }) => (
          <Touchable
            key={label}
            disabled={isEmpty}
            onPress={() => run({ workspace, chosen, finish: () => selection.end() })}
            style={styles.action}
          >
            <Icon name={icon} tone={tone} />
            <Label kind="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {label}
            </Label>
          </Touchable>
        ))}
      </View>
    </>
  );
}
