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

/** The coupons that are about to expire, the soonest first. */
export function expiringCoupons<T extends Coupon>(items: readonly T[], today: string): T[] {
  const daysLeft = (item: T): number => couponStatus(item, today)?.daysLeft ?? 0;
  return items
    .filter((item) => couponStatus(item, today)?.state === 'expiring')
    .sort((a, b) => daysLeft(a) - daysLeft(b));
}
