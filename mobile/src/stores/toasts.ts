import { Refusal } from '@couples/domain';
import { create } from 'zustand';
import { announce } from '../services/web-quirks';

export const SHOWN_MS = { plain: 4000, withUndo: 8000 };

interface Toast {
  message: string;
  undo?: () => void;
}

export const useToast = create<{ toast?: Toast }>(() => ({}));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: undefined });
}

export function showToast(message: string, undo?: () => void): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, undo ? SHOWN_MS.withUndo : SHOWN_MS.plain);
  useToast.setState({ toast: { message, undo } });
  announce(message);
}

/** Runs an edit that has no field of its own, and shows a refusal as a toast. */
export function attempt<T>(edit: () => T): T | undefined {
  try {
    return edit();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    showToast(error.message);
    return undefined;
  }
}

export function attemptWithUndo(message: string, edit: () => { undo: () => void }): void {
  const applied = attempt(edit);
  if (applied) showToast(message, applied.undo);
}
