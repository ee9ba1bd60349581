import type { InternalAxiosRequestConfig } from 'axios';
import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { WritePath } from '../../../../backend/src/sync/write/write-path.ts';
import type { Client } from '../../../../backend/test/support/client.ts';
import type { TestServer } from '../../../../backend/test/support/server.ts';
import { Network } from './network';
import { SimulatedPhone } from './phone';
import { Referee } from './referee';
import { World } from './world';

export type Sabotage = (request: InternalAxiosRequestConfig) => void;
export type Stage = ReturnType<typeof setStage>;

/** Puts the server on the world's clock and ids, until `strike`. */
export function setStage(server: TestServer, seed: number, sabotage?: Sabotage) {
  const world = new World(seed);
  const real = { now: Date.now, randomUUID: crypto.randomUUID };
  Date.now = () => world.now;
  crypto.randomUUID = () => world.uuid(seed);
  syncBuiltinESMExports();

  const referee = new Referee();
  const watching = server.app.get(WritePath).commits.subscribe((commit) => referee.noteCommit(commit));
  const network = new Network(world, {
    sent: (client, text) => referee.noteSent(client.id, text),
    async request(config, send) {
      const key = (referee.currentKey = config.headers['Idempotency-Key']);
      sabotage?.(config);
      const response = await send();
      assert.ok(response.status < 500, `the server failed on ${config.data}`);
      if (key && response.status < 300) referee.accepted.add(key);
      referee.currentKey = undefined;
      return response;
    },
  });

  const phones: SimulatedPhone[] = [];
  async function addPhone(client: Client, stored = new Map<string, string>()) {
    const phone = new SimulatedPhone(client, world, network, crypto.randomUUID, stored);
    phones.push(phone);
    await phone.launch();
    return phone;
  }

  function strike() {
    network.close();
    watching.unsubscribe();
    Date.now = real.now;
    crypto.randomUUID = real.randomUUID;
    syncBuiltinESMExports();
  }
  return { world, network, referee, phones, addPhone, strike };
}
