import { nextRoundId } from '@couples/domain';
import type { Client } from './client.ts';
import type { TestServer } from './server.ts';

export const WEEKLY = { every: 1, unit: 'week', from: 'due', zone: 'Europe/Berlin' };
export const day = (date: string) => ({ dueAt: Date.parse(`2027-${date}`), allDay: true });
export const instant = (time: string) => ({ dueAt: Date.parse(`2027-${time}Z`), allDay: false });

let writes = 0;
export const on = (date = '01-01') => ({ editedAt: Date.parse(`2027-${date}T12:00Z`) + ++writes });
export const tick = (who: Client, id: string, date?: string) => who.patch('tasks', id, { status: 'done' }, on(date));
export const edit = (who: Client, id: string, fields: object) => who.patch('tasks', id, fields, on());
export const run = (who: Client, id: string, name: string, date?: string) =>
  who.write('post', `tasks/${id}/${name}`, on(date));

export async function startChore(server: TestServer, fields: object = {}, ...stepFields: object[]) {
  const couple = await server.couple();
  const { a, b, toDo } = couple;
  const id = await a.create('tasks', { listId: toDo, title: 'Bins', repeat: WEEKLY, ...day('01-11'), ...fields }, on());
  const steps: string[] = [];
  for (const step of stepFields) {
    steps.push(await a.create('tasks', { parentTaskId: id, title: `Step ${steps.length}`, ...step }, on()));
  }
  const open = async () => (await a.all('task')).filter((task) => task.status === 'open' && !task.parentTaskId);
  const stepsOf = async (roundId: string) =>
    (await b.all('task')).filter((task) => task.parentTaskId === roundId).sort((x, y) => x.order - y.order);
  const deleted = async () => (await a.call('get', `/households/${a.householdId}/deleted`)).body.records;
  async function finish(count: number, date?: string) {
    const rounds = [];
    while (rounds.length < count) {
      await tick(a, (await open())[0].id, date).expect(200);
      rounds.push(...(await open()));
    }
    return rounds;
  }
  return { ...couple, id, next: nextRoundId(id), steps, open, stepsOf, deleted, finish };
}
