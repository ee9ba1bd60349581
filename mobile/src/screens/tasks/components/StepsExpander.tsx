import { workLeftIn, type WorkLeft } from '@couples/domain';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/basics/Icon';
import { Label } from '../../../components/basics/Label';
import { Touchable } from '../../../components/basics/Touchable';
import { useMemberBadge } from '../../../hooks/useMemberBadge';
import { useNow } from '../../../hooks/useNow';
import { useSteadyValue } from '../../../hooks/useSteadyValue';
import { useRecords } from '../../../hooks/useWorkspace';
import { toggleExpanded, usePreferences } from '../../../services/preferences';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { useColors } from '../../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../../theme/tokens';
import { DoneStepsToggle } from './DoneStepsToggle';
import { describeProgress, ProgressBar } from './ProgressBar';

type Share = WorkLeft['shares'][number];

const styles = StyleSheet.create({
  line: { flexDirection: 'row', marginTop: -SPACE.sm, marginLeft: SIZE.field },
  expander: { gap: SPACE.xs, paddingVertical: SPACE.md, paddingRight: SPACE.md },
  arrow: { alignItems: 'center' },
  summary: { minHeight: SIZE.icon },
  next: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  share: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs / 2, borderRadius: RADIUS.pill },
});

function describeShare({ memberId, count }: Share, members: readonly Shown<'member'>[]): string {
  return `${count} left for ${members.find(({ id }) => id === memberId)?.displayName ?? 'someone'}`;
}

function ShareBadge({ share, label }: { share: Share; label: string }): ReactNode {
  const { initials, ground, text } = useMemberBadge(share.memberId);
  return (
    <View role="img" aria-label={label} style={[styles.share, { backgroundColor: useColors()[ground] }]}>
      <Label kind="tag" tone={text}>{`${initials} ${share.count}`}</Label>
    </View>
  );
}

/** A parent's progress, which folds and unfolds its subtasks. Folded, it says what matters of them. */
export function StepsExpander({ task }: { task: Shown<'task'> }): ReactNode {
  const summaryId = useId();
  const isExpanded = usePreferences(({ expandedTaskIds }) => expandedTaskIds.includes(task.id));
  const members = useRecords('member');
  const { next, overdue, shares } = workLeftIn(useRecords('task', task.id), useNow());
  const hasSummary = useSteadyValue(task.status === 'open') && !isExpanded;
  const nextStep = next === undefined ? 'All done' : `Next: ${next}`;
  const late = overdue > 0 ? `${overdue} overdue · ` : '';
  const spoken = [late + nextStep, ...shares.map((share) => describeShare(share, members))].join('. ');

  return (
    <View style={styles.line}>
      <Touchable
        aria-label={`Subtasks of ${task.title}, ${describeProgress(task)}`}
        aria-expanded={isExpanded}
        // Phones read the hint, and browsers the description.
        accessibilityHint={hasSummary ? spoken : undefined}
        aria-describedby={hasSummary ? summaryId : undefined}
        onPress={() => toggleExpanded(task.id)}
        style={[layout.grow, styles.expander]}
      >
        <View style={layout.row}>
          <ProgressBar done={task.done} total={task.total} />
          {!isExpanded && <Icon name="chevron-down" tone="action" />}
        </View>
        {hasSummary && (
          <View id={summaryId} style={[layout.wrap, styles.summary]}>
            <Label kind="meta" numberOfLines={1} style={styles.next}>
              <Label kind="meta" tone="danger">
                {late}
              </Label>
              {nextStep}
            </Label>
            {shares.map((share) => (
              <ShareBadge key={share.memberId} share={share} label={describeShare(share, members)} />
            ))}
          </View>
        )}
      </Touchable>
      {isExpanded && <DoneStepsToggle task={task} />}
      {/* The arrow stays where the thumb left it. Screen readers and keyboards have the bar for the same job. */}
      {isExpanded && (
        <Touchable
          role="none"
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={() => toggleExpanded(task.id)}
          style={styles.arrow}
        >
          <Icon name="chevron-up" tone="action" />
        </Touchable>
      )}
    </View>
  );
}
