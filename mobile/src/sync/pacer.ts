import type { Clock } from './ports';
import { Timer } from './timer';

const WINDOW_MS = 30;
/** Enough for the changes and the answer of one ordinary write. */
const RUNS_PER_WINDOW = 6;
const SHORT_QUEUE = 30;

/**
 * Shows news at once, but gathers a flood of it. Each run replays the queue and renders,
 * so one for every change of a large list, or every answer to a long queue, would cost their square.
 */
export class Pacer {
  private readonly window: Timer;
  private windowMs = WINDOW_MS;
  private runs = 0;
  private isOwed = false;

  constructor(
    clock: Clock,
    private readonly run: () => void,
  ) {
    this.window = new Timer(clock);
  }

  request(queueLength: number): void {
    this.windowMs = Math.max(WINDOW_MS, queueLength / 2);
    if (!this.window.isSet) this.window.set(this.windowMs, () => this.endWindow());
    this.runs += 1;
    this.isOwed = this.runs > RUNS_PER_WINDOW || queueLength > SHORT_QUEUE;
    if (!this.isOwed) this.run();
  }

  stop(): void {
    this.window.clear();
  }

  private endWindow(): void {
    if (!this.isOwed) {
      this.runs = 0;
      return;
    }
    // The flood may go on, so the next window starts with no free runs.
    this.isOwed = false;
    this.window.set(this.windowMs, () => this.endWindow());
    this.run();
  }
}
