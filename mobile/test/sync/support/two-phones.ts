import { afterAll, onTestFinished } from 'vitest';
import type { Client } from '../../../../backend/test/support/client.ts';
import { startTestServer } from '../../../../backend/test/support/server.ts';
import { addTasks, toggleTask } from '../../../src/screens/tasks/task-edits';
import { describeWrites, groupByRecord } from '../../../src/utils/write-wording';
import { setStage } from '../simulation/stage';
import { tasksOf } from './contents';

export const server = await startTestServer({}, null);
afterAll(server.stop);
let seed = 0;

/** Two partners' phones on the real server, with a network that does only what the test says. */
export async function twoPhones() {
  const { world, network, addPhone, heardBy, strike } = setStage(server, ++seed);
  onTestFinished(strike);
  world.isFaulty = false;
  const couple = await server.couple();
  const wait = (ms = 5000) => world.runFor(ms);

  async function hold(client: Client, stored?: Map<string, string>) {
    const phone = await addPhone(client, stored);
    const task = (title: string) => tasksOf(phone.workspace!.view).find((each) => each.title === title)!;
    return {
      phone,
      client,
      task,
      get workspace() {
        return phone.workspace!;
      },
      state: () => phone.workspace!.store.getState(),
      titles: (parent?: string) =>
        phone.workspace!.view.within('task', parent ? task(parent).id : couple.toDo).map(({ title }) => title),
      add: (...titles: string[]) => addTasks(phone.workspace!, { listId: couple.toDo, parentTaskId: null }, titles),
      addSteps: (parent: string, ...titles: string[]) =>
        addTasks(phone.workspace!, { listId: couple.toDo, parentTaskId: task(parent).id }, titles),
      toggle: (title: string) => toggleTask(phone.workspace!, task(title)),
      told: () =>
        groupByRecord(phone.workspace!.outbox.refusals()).map((group) => ({
          ...describeWrites(group),
          reason: group[0].refusal,
        })),
      items: () => phone.workspace!.view.within('shoppingItem', couple.groceries).map(({ name }) => name),
      heard: () => heardBy.get(client.id) ?? '',
      storedText: () => JSON.stringify([...phone.stored]),
      cut: (condition: Parameters<typeof network.conditions.set>[1] = 'offline') =>
        network.conditions.set(client, condition),
      /** Unlike a cut, the phone notices. */
      goOffline() {
        network.conditions.set(client, 'offline');
        return phone.workspace!.wake();
      },
      async reconnect(ms?: number) {
        network.conditions.delete(client);
        await phone.workspace!.wake();
        await wait(ms);
      },
    };
  }

  async function secondPhone({ client }: { client: Client }) {
    const phone = await hold(Object.assign(await server.session(client.id), { householdId: client.householdId }));
    await wait();
    return phone;
  }

  const [a, b] = [await hold(couple.a), await hold(couple.b)];
  await wait();
  return { ...couple, a, b, hold, secondPhone, wait, world, network };
}
