export const START = Date.UTC(2027, 0, 6);

interface Event {
  at: number;
  run: () => unknown;
}

/** One seeded source of chance and one virtual clock. Events run one at a time, so a seed replays exactly. */
export class World {
  now = START;
  /** While false, the network and the phones behave. */
  isFaulty = true;
  lag = 0;
  private events: Event[] = [];
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed, 0x9e3779b9) >>> 0 || 1;
  }

  random() {
    // xorshift32
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return (this.state >>> 0) / 2 ** 32;
  }

  below(limit: number) {
    return Math.floor(this.random() * limit);
  }

  pick<T>(options: readonly T[]): T | undefined {
    return options[this.below(options.length)];
  }

  fault(chance: number) {
    return this.isFaulty && this.random() < chance;
  }

  latency() {
    return this.lag + 1 + this.below(this.fault(0.15) ? 5000 : 80);
  }

  /** The last group holds the seed's own mark, so that seeds sharing a server never share an id. */
  uuid(mark: number) {
    const hex = (digits: number) => Array.from({ length: digits }, () => this.below(16).toString(16)).join('');
    return `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${mark.toString(16).padStart(10, '0')}${hex(2)}` as const;
  }

  after(ms: number, run: () => unknown) {
    const event = { at: this.now + Math.ceil(ms), run };
    this.events.splice(this.events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
    return () => void (this.events = this.events.filter((other) => other !== event));
  }

  async runFor(ms: number) {
    const end = this.now + ms;
    await new Promise(setImmediate);
    while (this.events[0]?.at <= end) {
      const event = this.events.shift()!;
      this.now = event.at;
      await event.run();
      await new Promise(setImmediate);
    }
    this.now = end;
  }
}
