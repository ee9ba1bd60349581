import type { Client } from '../../../../backend/test/support/client.ts';
import { createApiClient } from '../../../src/services/api-client';
import type { Socket } from '../../../src/services/socket';
import { Workspace } from '../../../src/sync/workspace';
import { MemoryStorage } from '../support/memory-storage';
import type { Network } from './network';
import type { World } from './world';

const NEVER = new Promise<never>(() => undefined);

/** The app's own sync code, on a phone whose clock may be wrong and whose app may be killed at any write. */
export class SimulatedPhone {
  workspace: Workspace | undefined;
  onKilled = () => {};
  clockError = 0;
  private writesUntilKill = Infinity;
  private kill = () => {};

  constructor(
    readonly client: Client,
    private readonly world: World,
    private readonly network: Network,
    private readonly newId: () => string,
    readonly stored: Map<string, string>,
  ) {}

  get identity() {
    return { userId: this.client.id, householdId: this.client.householdId };
  }

  /** Whether a kill is due, and may come before the next edit is stored. */
  get isDoomed() {
    return this.writesUntilKill < Infinity;
  }

  killAfter(storageWrites: number) {
    this.writesUntilKill = storageWrites;
  }

  /** Closes the app with no warning and opens it again. */
  async relaunch() {
    await new Promise(setImmediate);
    this.kill();
    await this.launch();
  }

  async launch() {
    const { world, network, client } = this;
    const sockets: Socket[] = [];
    let isAlive = true;
    this.kill = () => {
      [isAlive, this.workspace, this.writesUntilKill] = [false, undefined, Infinity];
      for (const socket of sockets) socket.close();
      this.onKilled();
    };

    const storage = new MemoryStorage(this.stored);
    storage.beforeWrite = () => {
      if (isAlive && world.isFaulty && this.writesUntilKill-- <= 0) {
        this.kill();
        world.after(world.below(3000), () => this.launch());
      }
      if (!isAlive) return NEVER;
    };

    const api = createApiClient(
      client.url,
      client.token,
      network.adapterFor(client, world.isFaulty ? world.pick([2, 5, 1000])! : 1000),
    );
    const workspace = new Workspace(this.identity, {
      storage,
      api: (call) => (isAlive ? api(call).then((reply) => (isAlive ? reply : NEVER)) : NEVER) as never,
      openSocket: (events) => sockets[sockets.push(network.openSocket(client, events)) - 1],
      clock: { now: () => world.now + this.clockError, after: (ms, run) => world.after(ms, () => isAlive && run()) },
      newId: this.newId,
    });
    // Opening can write, and so be killed, and then it never finishes.
    await Promise.race([workspace.open(), new Promise(setImmediate)]);
    if (isAlive) this.workspace = workspace;
  }
}
