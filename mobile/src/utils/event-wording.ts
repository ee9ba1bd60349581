import type { Fields } from '@couples/domain';
import { formatTime } from '../services/region';

export function eventHours({ startTime, endTime }: Fields<'event'>): string {
  if (!startTime) return 'All day';
  if (!endTime) return formatTime(startTime);
  return `${formatTime(startTime)} – ${formatTime(endTime)}${endTime < startTime ? ' next day' : ''}`;
}
