import { dueParts, type Obstacle, type ReadLine, type ReadPhrase } from '@couples/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay, formatTime } from '../../services/region';
import type { IconName } from '../../theme/icons';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { repeatWording } from '../../utils/repeat-wording';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';

interface Props {
  line: ReadLine;
  onToggle: (phrase: ReadPhrase) => void;
}

const KINDS: Record<ReadPhrase['kind'], { icon: IconName; name: string }> = {
  day: { icon: 'calendar', name: 'Due' },
  time: { icon: 'clock', name: 'Time' },
  repeat: { icon: 'repeat', name: 'Repeat' },
  name: { icon: 'user', name: 'For' },
};

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  // Drawn smaller than its target.
  chip: {
    minHeight: SIZE.target - SPACE.md,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.notice,
  },
  kept: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: undefined },
}));

/** What a phrase implies shows too: the day of a lone "9am", and the time of "tomorrow morning". */
function meaningOf(phrase: ReadPhrase, { fields, phrases }: ReadLine): string {
  if (phrase.kind === 'name') return phrase.members.map(({ displayName }) => displayName).join(' or ');
  const hasOwnChip = (kind: ReadPhrase['kind']): boolean => phrases.some((each) => each.isUsed && each.kind === kind);
  const { date = '', time = null } = dueParts({ dueAt: null, allDay: false, ...fields }) ?? {};
  const impliedTime = hasOwnChip('time') ? null : time;

  if (phrase.kind === 'day') return formatDay(date, impliedTime);
  if (phrase.kind === 'repeat') {
    return impliedTime ? `${repeatWording(phrase.cadence)}, ${formatTime(impliedTime)}` : repeatWording(phrase.cadence);
  }
  return time && (hasOwnChip('day') || hasOwnChip('repeat')) ? formatTime(time) : formatDay(date, time);
}

function explain(obstacle: Obstacle, phrase: ReadPhrase, line: ReadLine): string {
  if (obstacle === 'subtaskRepeat') return 'A subtask cannot repeat, so that stays in its title.';
  if (obstacle === 'privateList') return 'A private task cannot be assigned to someone else.';
  return `That could be ${meaningOf(phrase, line)}. Type more of the name.`;
}

function PhraseChip({ phrase, line, onToggle }: Props & { phrase: ReadPhrase }): ReactNode {
  const styles = useStyles();
  const { icon, name } = KINDS[phrase.kind];
  const { isUsed } = phrase;
  const text = isUsed ? meaningOf(phrase, line) : `“${phrase.typed}”`;
  const tone = isUsed ? 'onNotice' : 'muted';
  return (
    <Touchable
      testID="phrase"
      aria-label={isUsed ? `${name} ${text}. Keep as text` : `${text} stays as text. Use it`}
      onPress={() => onToggle(phrase)}
      style={layout.shrink}
    >
      <View style={[layout.row, styles.chip, !isUsed && styles.kept]}>
        <Icon name={isUsed ? icon : 'type'} tone={tone} size={SIZE.smallIcon} />
        <Label kind="meta" tone={tone} numberOfLines={1} style={layout.shrink}>
          {text}
        </Label>
        <Icon name={isUsed ? 'x' : 'rotate-ccw'} tone={tone} size={SIZE.smallIcon} />
      </View>
    </Touchable>
  );
}

/** What the end of a new task's line will set. Tapping a chip leaves its words in the title, and tapping again uses them. */
export function PhraseChips({ line, onToggle }: Props): ReactNode {
  const styles = useStyles();
  if (line.phrases.length === 0) return null;
  return (
    <View aria-live="polite" style={styles.row}>
      {line.phrases.map((phrase) =>
        phrase.obstacle ? (
          <Label key={phrase.kind} kind="meta">
            {explain(phrase.obstacle, phrase, line)}
          </Label>
        ) : (
          <PhraseChip key={phrase.kind} phrase={phrase} line={line} onToggle={onToggle} />
        ),
      )}
    </View>
  );
}
