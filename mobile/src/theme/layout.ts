import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from './tokens';

/** Arrangements that many screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes the rest of a row, and lets its text wrap. */
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.xs },
  /** A name and its value, which drops under the name when both do not fit on a line. */
  pair: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  /** Keeps room for the clock of an unsent edit, so that text does not wrap anew as it comes and goes. */
  syncMark: { width: SIZE.smallIcon },
  stack: { gap: SPACE.md },
  tight: { gap: SPACE.xs },
  centered: { textAlign: 'center' },
  /** Its last row can scroll clear of a toast. */
  list: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SIZE.field + SPACE.lg, flexGrow: 1 },
  /** The space under each row of a list. */
  listRow: { marginBottom: SPACE.sm },
});

/** Keeps a few screens of rows mounted, however long the list is. */
export const VIRTUALISED = {
  windowSize: 5,
  initialNumToRender: 12,
  maxToRenderPerBatch: 8,
  keyboardShouldPersistTaps: 'handled',
} as const;
