import type { Fields } from '../records.ts';
import { daysBetween } from '../time/dates.ts';

const WARNING_DAYS = 3;

export interface CouponStatus {
  state: 'valid' | 'expiring' | 'expired';
  /** Calendar days until the expiry day, when there is one. */
  daysLeft?: number;
}

type Coupon = Pick<Fields<'shoppingItem'>, 'couponText' | 'couponSaving' | 'couponExpires'>;

export function hasCoupon(item: Coupon): boolean {
  return Boolean(item.couponText || item.couponSaving || item.couponExpires);
}

export function couponStatus(item: Coupon, today: string): CouponStatus | undefined {
  if (item.couponExpires === null) return hasCoupon(item) ? { state: 'valid' } : undefined;
  const daysLeft = daysBetween(today, item.couponExpires);
  if (daysLeft < 0) return { state: 'expired', daysLeft };
  return { state: daysLeft <= WARNING_DAYS ? 'expiring' : 'valid', daysLeft };
}
