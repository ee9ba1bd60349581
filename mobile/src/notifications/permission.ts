import { create } from 'zustand';
import { notifier } from '../services/notifier';

/** `checks` rises each time the app opens, which is also when reminders are topped up. */
export const usePermission = create<{ isAllowed?: boolean; checks: number }>(() => ({ checks: 0 }));

export async function checkPermission(ask: boolean): Promise<void> {
  const isAllowed = await notifier.isAllowed(ask).catch(() => false);
  usePermission.setState(({ checks }) => ({ isAllowed, checks: checks + 1 }));
}
