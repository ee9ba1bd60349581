import { StyleSheet } from 'react-native';
import { layout } from '../../../theme/layout';
import { SIZE, SPACE } from '../../../theme/tokens';

/** What the rows of Today and Mine share, so that their titles line up. */
export const lineStyles = StyleSheet.create({
  text: { ...layout.grow, alignSelf: 'stretch', alignItems: 'flex-start', paddingVertical: SPACE.sm },
  /** As wide as a checkbox. */
  icon: { width: SIZE.field, alignItems: 'center' },
  across: { flexDirection: 'row', alignItems: 'center' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, alignSelf: 'stretch' },
  meta: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
});
