import type { Shown } from '../../sync/view';

export function statusOf({ status }: Shown<'wish'>, claimer: string): string {
  return {
    open: 'Open',
    claimed: `Claimed by ${claimer}`,
    fulfilled: `Fulfilled by ${claimer}, to be confirmed`,
    confirmed: `Confirmed: points went to ${claimer}`,
  }[status];
}
