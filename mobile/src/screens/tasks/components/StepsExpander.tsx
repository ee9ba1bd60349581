import { workLeftIn, type WorkLeft } from '@couples/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/basics/Icon';
import { Label } from '../../../components/basics/Label';
import { Touchable } from '../../../components/basics/Touchable';
import { useMemberBadge } from '../../../hooks/useMemberBadge';
import { useNow } from '../../../hooks/useNow';
import { useSteadyValue } from '../../../hooks/useSteadyValue';
import { useMemberName, useRecords } from '../../../hooks/useWorkspace';
import { toggleExpanded, usePreferences } from '../../../services/preferences';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { useColors } from '../../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../../theme/tokens';
import { DoneStepsToggle } from './DoneStepsToggle';
import { describeProgress, ProgressBar } from './ProgressBar';

type Share = WorkLeft['shares'][number];

const styles = StyleSheet.create({
  frame: { marginTop: -SPACE.sm, marginLeft: SIZE.field },
  line: { flexDirection: 'row' },
  bar: { paddingRight: SPACE.md },
  arrow: { alignItems: 'center' },
  // With the bar above it, it makes one target.
  summary: {
    minHeight: SIZE.icon + SPACE.md,
    marginTop: -SPACE.sm,
    paddingRight: SPACE.md,
    paddingBottom: SPACE.md,
    justifyContent: 'flex-start',
  },
  next: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  share: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs / 2, borderRadius: RADIUS.pill },
});

/** More room for a thumb. Screen readers and keyboards have the bar for the same job. */
const FOR_THUMBS_ONLY = { role: 'none', accessible: false, tabIndex: -1 } as const;

function ShareBadge({ memberId, count }: Share): ReactNode {
  const name = useMemberName(memberId);
  const { initials, ground, text } = useMemberBadge(memberId);
  return (
    <View
      accessible
      role="img"
      aria-label={`${count} left for ${name}`}
      style={[styles.share, { backgroundColor: useColors()[ground] }]}
    >
      <Label kind="tag" tone={text}>{`${initials} ${count}`}</Label>
    </View>
  );
}

function Summary({ parentId }: { parentId: string }): ReactNode {
  const { next, overdue, shares } = workLeftIn(useRecords('task', parentId), useNow());
  return (
    <Touchable {...FOR_THUMBS_ONLY} onPress={() => toggleExpanded(parentId)} style={[layout.wrap, styles.summary]}>
      <Label kind="meta" numberOfLines={1} style={styles.next}>
        {overdue > 0 && <Label kind="meta" tone="danger">{`${overdue} overdue · `}</Label>}
        {next === undefined ? 'All done' : `Next: ${next}`}
      </Label>
      {shares.map((share) => (
        <ShareBadge key={share.memberId} {...share} />
      ))}
    </Touchable>
  );
}

/** A parent's progress, which folds and unfolds its subtasks. Folded, it says what matters of them. */
export function StepsExpander({ task }: { task: Shown<'task'> }): ReactNode {
  const isExpanded = usePreferences(({ expandedTaskIds }) => expandedTaskIds.includes(task.id));
  const hasSummary = useSteadyValue(task.status === 'open') && !isExpanded;
  const toggle = (): void => toggleExpanded(task.id);
  return (
    <View style={styles.frame}>
      <View style={styles.line}>
        <Touchable
          aria-label={`Subtasks of ${task.title}, ${describeProgress(task)}`}
          aria-expanded={isExpanded}
          onPress={toggle}
          style={[layout.row, layout.grow, styles.bar]}
        >
          <ProgressBar done={task.done} total={task.total} />
          {!isExpanded && <Icon name="chevron-down" tone="action" />}
        </Touchable>
        {isExpanded && <DoneStepsToggle task={task} />}
        {/* The arrow stays where the thumb left it. */}
        {isExpanded && (
          <Touchable {...FOR_THUMBS_ONLY} aria-hidden onPress={toggle} style={styles.arrow}>
            <Icon name="chevron-up" tone="action" />
          </Touchable>
        )}
      </View>
      {hasSummary && <Summary parentId={task.id} />}
    </View>
  );
}
