import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';

export interface Cell {
  text: string;
  /** What a screen reader says, if more than the text. */
  label?: string;
  isChosen: boolean;
  /** Today, this month or this year. */
  isCurrent?: boolean;
  isFaint?: boolean;
  hasDot?: boolean;
  onPress: () => void;
}

/** Seven columns leave no room to grow without limit. */
const MAX_FONT_SCALE = 1.5;

const useStyles = themedStyles((colors) => ({
  grid: { flexGrow: 1 },
  row: { flexDirection: 'row', flexGrow: 1 },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  current: { borderColor: colors.outline },
  chosen: { backgroundColor: colors.fill, borderColor: colors.fill },
  dot: {
    position: 'absolute',
    bottom: SPACE.xs,
    width: 6,
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
  },
  chosenDot: { backgroundColor: colors.onFill },
}));

function GridCell({ text, label, isChosen, isCurrent, isFaint, hasDot, onPress }: Cell): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={label}
      onPress={onPress}
      style={[styles.cell, isCurrent && styles.current, isChosen && styles.chosen]}
    >
      <Label
        kind={isFaint ? 'meta' : 'strong'}
        tone={isChosen ? 'onFill' : undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </Label>
      {hasDot && <View style={[styles.dot, isChosen && styles.chosenDot]} />}
    </Touchable>
  );
}

/** Days, months, years, hours or minutes, of which one can be chosen. */
export function ChoiceGrid({ label, columns, cells }: { label: string; columns: number; cells: Cell[] }): ReactNode {
  const styles = useStyles();
  const rows = Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) =>
    cells.slice(row * columns, (row + 1) * columns),
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((cell) => (
            <GridCell key={cell.label ?? cell.text} {...cell} />
          ))}
        </View>
      ))}
    </View>
  );
}
