import { LIMITS } from '@couples/domain';
import type { SyncPorts } from '../ports';
import { readJson } from '../storage-keys';

const WORTH_A_REQUEST = 50;

/** Tells the server, now and then, which writes have left the queue for good, so that it can prune their receipts. */
export class Acknowledgements {
  private readonly storageKey: string;
  private turn: Promise<void> = Promise.resolve();

  constructor(
    private readonly ports: SyncPorts,
    prefix: string,
    private readonly householdId: string,
  ) {
    this.storageKey = `${prefix}answered`;
  }

  /** Resolves once they are stored. A failure only leaves a few receipts unpruned. */
  add(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) this.turn = this.turn.then(() => this.store(keys)).catch(() => undefined);
    return this.turn;
  }

  private async store(fresh: readonly string[]): Promise<void> {
    const { storage, api } = this.ports;
    const keys = [...((await readJson<string[]>(storage, this.storageKey)) ?? []), ...fresh];
    while (keys.length >= WORTH_A_REQUEST) {
      const body = { keys: keys.splice(0, LIMITS.writesPerBatch) };
      void api({ method: 'POST', path: `/households/${this.householdId}/writes/acknowledge`, body });
    }
    await storage.multiSet([[this.storageKey, JSON.stringify(keys)]]);
  }
}
