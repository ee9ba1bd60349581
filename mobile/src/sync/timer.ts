import type { Clock } from './ports';

/** At most one callback waiting. */
export class Timer {
  private cancel: (() => void) | undefined;

  constructor(private readonly clock: Clock) {}

  get isSet(): boolean {
    return this.cancel !== undefined;
  }

  set(ms: number, callback: () => void): void {
    this.clear();
    this.cancel = this.clock.after(ms, () => {
      this.cancel = undefined;
      callback();
    });
  }

  clear(): void {
    this.cancel?.();
    this.cancel = undefined;
  }
}

export function backoffMs(failures: number): number {
  return Math.min(250 * 2 ** failures, 15_000);
}
