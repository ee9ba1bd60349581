import { expect, it } from 'vitest';
import { useServer } from './support/use-server.ts';

const server = useServer();

async function withTask() {
  const couple = await server.couple();
  const task = await couple.a.create('tasks', { listId: couple.toDo, title: 'Trip' });
  return { ...couple, task, base: { phone: 'kitchen', cursor: (await couple.a.page()).cursor } };
}

it('keeps no text and stops no deletion for a call with no base', async () => {
  const { a, b, task } = await withTask();
  await b.patch('tasks', task, { note: 'Theirs' });
  await a.patch('tasks', task, { note: 'Too early' }, { editedAt: 5 });
  await a.patch('tasks', task, { note: 'Mine' });
  expect(await a.see(task)).toMatchObject({ note: 'Mine', keptTexts: [] });
  await b.delete('tasks', task).expect(200);
  expect((await a.write('patch', 'tasks', { ids: [task], fields: { note: 'Late' } })).body.refused).toBeUndefined();
});

it('reports what a write on many left alone, also to its repeat', async () => {
  const { a, b, task, base } = await withTask();
  await b.patch('tasks', task, { note: 'Theirs' });
  const send = () => a.write('patch', 'tasks', { ids: [task], fields: { deleted: true }, base }, 'once').expect(200);
  for (const { body } of [await send(), await send()]) {
    expect(body.refused).toMatchObject([{ id: task, status: 409, reason: 'changed' }]);
  }
});

it('does not count a partner’s write as seen because it names the same phone', async () => {
  const { a, b, task, base } = await withTask();
  await b.patch('tasks', task, { note: 'Theirs' }, { base });
  expect((await a.patch('tasks', task, { deleted: true }, { base }).expect(409)).body.reason).toBe('changed');
});

it('takes back only the caller’s own write, and only once', async () => {
  const { a, b, task } = await withTask();
  await a.write('patch', `tasks/${task}`, { fields: { status: 'done' } }, 'tick');
  const statusAfter = async (client: typeof a) => {
    await client.write('post', 'tasks/take-back', { of: 'tick' }).expect(200);
    return (await a.see(task)).status;
  };
  expect([await statusAfter(b), await statusAfter(a)]).toEqual(['done', 'open']);
  await b.patch('tasks', task, { status: 'done' });
  expect(await statusAfter(a)).toBe('done');
});

it('cannot take back a confirmation, which is final', async () => {
  const { a, b } = await server.couple();
  const wish = await a.create('wishes', { title: 'Tea', points: 5 });
  for (const step of ['claim', 'fulfil']) await b.write('post', `wishes/${wish}/${step}`);
  await a.write('post', `wishes/${wish}/confirm`, {}, 'confirm');
  await a.write('post', 'wishes/take-back', { of: 'confirm' }).expect(409);
  expect(await a.all('pointsEntry')).toHaveLength(1);
});

it('keeps a record’s stored size bounded however often it is edited', async () => {
  const { a, task, base } = await withTask();
  for (let n = 0; n < 50; n++) await a.patch('tasks', task, { note: `Draft-${n}` }, { base });
  expect((await server.dump()).match(/Draft-\d+/g)).toHaveLength(4);
});

it.each([
  { phone: 'x' },
  { phone: '', cursor: 1 },
  { phone: 'x', cursor: -1 },
  { phone: 'x', cursor: 1, ahead: { no: 1 } },
])('refuses the base %j', async (base) => {
  const { a, task } = await withTask();
  expect((await a.patch('tasks', task, { note: 'x' }, { base })).status).toBe(400);
});
