import type { InternalAxiosRequestConfig } from 'axios';
import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { WritePath } from '../../../../backend/src/sync/write/write-path.ts';
import type { Client } from '../../../../backend/test/support/client.ts';
import type { TestServer } from '../../../../backend/test/support/server.ts';
import { IntentReferee } from './intent-referee';
import { Network } from './network';
import { SimulatedPhone } from './phone';
import { Referee } from './referee';
import { trace } from './trace';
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
  const intent = new IntentReferee();
  /** By member: every byte that the server has sent them. */
  const heardBy = new Map<string, string>();
  const watching = server.app.get(WritePath).commits.subscribe((commit) => referee.noteCommit(commit));
  const network = new Network(world, {
    left(client, { method, url, data }) {
      if (method === 'get') return;
      referee.noteOwnWords(client.id, `${url} ${data}`);
      intent.noteLeft(client, `${url} ${data}`);
    },
    sent(client, text) {
      heardBy.set(client.id, (heardBy.get(client.id) ?? '') + text);
      referee.noteSent(client.id, text);
      intent.noteSent(client.id, text);
    },
    async request(config, send) {
      referee.strippedKey = config.headers['Idempotency-Key'];
      sabotage?.(config);
      const response = await send();
      assert.ok(response.status < 500, `the server failed on ${config.data}`);
      trace('server', config.method, config.url, config.data, response.status, response.data);
      referee.strippedKey = undefined;
      return response;
    },
  });

  const phones: SimulatedPhone[] = [];
  async function addPhone(client: Client, stored = new Map<string, string>()) {
    const phone = new SimulatedPhone(client, world, network, crypto.randomUUID, stored);
    phone.onKilled = () => intent.noteKilled(client);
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
  return { world, network, referee, intent, heardBy, phones, addPhone, strike };
}
