import type { VenueSpend } from '@couples/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '../../../components/basics/Label';
import { formatTotals } from '../../../services/region';
import { themedStyles } from '../../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../../theme/tokens';

const useStyles = themedStyles((colors) => ({
  pin: { alignItems: 'center' },
  flag: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.target,
    maxWidth: SIZE.target * 3,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.onFill,
    backgroundColor: colors.fill,
  },
  stem: { width: 2, height: SPACE.sm, backgroundColor: colors.ink },
}));

/** The map has no streets, so a pin carries its venue's name. */
export function Pin({ venue }: { venue: VenueSpend }): ReactNode {
  const styles = useStyles();
  return (
    <View testID="pin" style={styles.pin}>
      <View style={styles.flag}>
        <Label kind="meta" tone="onFill" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {venue.name}
        </Label>
        <Label kind="tag" tone="onFill" maxFontSizeMultiplier={1.3}>
          {formatTotals(venue.totals)}
        </Label>
      </View>
      <View style={styles.stem} />
    </View>
  );
}
