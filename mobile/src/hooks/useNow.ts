import { localDateOf } from '@couples/domain';
import { create } from 'zustand';

/** The time, to the minute, so that "Overdue" and "Today" change by themselves. */
export const useNow = create<number>(() => Date.now());

export function useToday(): string {
  return useNow(localDateOf);
}

export function tickNow(): void {
  useNow.setState(Date.now(), true);
}
