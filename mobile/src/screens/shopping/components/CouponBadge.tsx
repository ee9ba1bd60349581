import { couponStatus, type CouponStatus } from '@couples/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/basics/Icon';
import { Label } from '../../../components/basics/Label';
import { useToday } from '../../../hooks/useNow';
import { formatMoney, REGION } from '../../../services/region';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { themedStyles } from '../../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../../theme/tokens';

const TONES = { valid: 'done', expiring: 'onWarning', expired: 'onFaded' } as const;

const useStyles = themedStyles((colors) => ({
  badge: {
    flexShrink: 1,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.row,
    borderWidth: 1,
  },
  valid: { borderColor: colors.done },
  expiring: { borderColor: colors.warning, backgroundColor: colors.warning },
  expired: { borderColor: colors.faded, backgroundColor: colors.faded },
}));

function wordsFor({ state, daysLeft = 0 }: CouponStatus, saving: number | null): string {
  const coupon = saving ? `${formatMoney({ amount: saving, currency: REGION.currency })} off` : 'Coupon';
  if (state === 'expired') return 'Coupon expired';
  if (state === 'valid') return coupon;
  return `${coupon} · expires ${['today', 'tomorrow'][daysLeft] ?? `in ${daysLeft} days`}`;
}

export function CouponBadge({ item }: { item: Shown<'shoppingItem'> }): ReactNode {
  const styles = useStyles();
  const status = couponStatus(item, useToday());
  if (!status) return null;
  return (
    <View testID="coupon" style={[layout.row, styles.badge, styles[status.state]]}>
      <Icon name="tag" tone={TONES[status.state]} size={SIZE.smallIcon} />
      <Label kind="tag" tone={TONES[status.state]} style={layout.shrink}>
        {wordsFor(status, item.couponSaving)}
      </Label>
    </View>
  );
}
