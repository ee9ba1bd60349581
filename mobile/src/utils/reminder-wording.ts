import type { Reminder } from '@couples/domain';

export const REMINDER_NAMES: Record<Reminder, string> = {
  none: 'None',
  atTime: 'At time',
  hour: '1 hour before',
  day: '1 day before',
};
