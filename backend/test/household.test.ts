import { DAY_MS } from '@couples/domain';
import { describe, expect, it } from 'vitest';
import { skipAhead, useServer } from './support/use-server.ts';

const server = useServer();

describe('joining', () => {
  it('takes a code as people type it, and shows the shared lists', async () => {
    const [a, b] = [await server.user('Ana'), await server.user('Ben')];
    const { inviteCode } = await a.startHousehold();
    expect(inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);
    const { body } = await b.join(` ${inviteCode.slice(0, 3)}-${inviteCode.slice(3)} `.toLowerCase());
    expect(body.memberIds).toEqual([a.id, b.id]);
    expect((await b.all('list')).map(({ name }) => name)).toEqual(['To do', 'Groceries']);
    expect(await a.see(b.id)).toEqual({ displayName: 'Ben', active: true });
  });

  it('refuses a code that is expired, replaced or unknown, and a second household', async () => {
    const { a, household } = await server.couple();
    const late = await server.user();
    const { body: renewed } = await a.call('post', `/households/${a.householdId}/invite`);
    expect((await late.join(household.inviteCode)).status).toBe(404);
    expect((await (await server.couple()).b.join(renewed.inviteCode)).status).toBe(409);
    await a.call('post', '/households', { name: 'Second' }).expect(409);
    skipAhead(8 * DAY_MS);
    expect(await late.join(renewed.inviteCode)).toMatchObject({ status: 409, body: { message: 'Invite expired' } });
  });

  it('gives the sixth seat to one of two who ask at once', async () => {
    const { household } = await server.couple();
    for (let seat = 3; seat <= 5; seat++) await (await server.user()).join(household.inviteCode);
    const rivals = [await server.user(), await server.user()];
    const answers = await Promise.all(rivals.map((rival) => rival.join(household.inviteCode)));
    expect(answers.map(({ body }) => body.message ?? body.memberIds.length).sort()).toEqual([6, 'Household is full']);
  });

  it('creates, joins and leaves once for one key', async () => {
    const [a, b] = [await server.user(), await server.user()];
    const create = () => a.call('post', '/households', { name: 'Home' }, 'create');
    const [{ body: first }, { body: second }] = await Promise.all([create(), create()]);
    expect(second).toEqual(first);
    await b.call('post', '/households/join', { code: first.inviteCode }, 'join').expect(200);
    for (let time = 0; time < 2; time++) await b.call('post', `/households/${first.id}/leave`, {}, 'leave').expect(204);
    await b.call('post', '/households/join', { code: first.inviteCode }, 'join').expect(403);
  });
});

describe('leaving', () => {
  it('keeps shared records and the name, and lets go of the rest', async () => {
    const { a, b, toDo, household } = await server.couple();
    const open = await b.create('tasks', { listId: toDo, title: 'Open', assigneeId: b.id });
    const step = await b.create('tasks', { parentTaskId: open, title: 'Step', assigneeId: b.id });
    const done = await b.create('tasks', { listId: toDo, title: 'Done', assigneeId: b.id, status: 'done' });
    await b.create('lists', { kind: 'task', name: 'Secret', shared: false });
    const line = await b.listen();

    await b.leave().expect(204);
    expect(await line.closed).toBe(4403);
    const { inviteCode, memberIds } = await a.see(household.id);
    expect(memberIds).toEqual([a.id]);
    expect(inviteCode).not.toBe(household.inviteCode);
    expect(JSON.stringify(line.messages)).not.toContain(inviteCode);
    expect(await a.see(b.id)).toEqual({ displayName: 'Ben', active: false });
    expect([(await a.see(open)).assigneeId, (await a.see(step)).assigneeId, (await a.see(done)).assigneeId]).toEqual([
      null,
      null,
      b.id,
    ]);
    expect(JSON.stringify(await a.changes())).not.toContain('Secret');
    await b.patch('tasks', open, { title: 'Mine' }).expect(403);
    await a.patch('tasks', open, { assigneeId: b.id }).expect(409);
    await a.patch('tasks', done, { status: 'open' });
    expect((await a.see(done)).assigneeId).toBeNull();
  });

  it('deletes the data when the last member goes', async () => {
    const { a, b, toDo, household } = await server.couple();
    await a.create('tasks', { listId: toDo, title: 'Only ours' });
    await Promise.all([a.leave().expect(204), b.leave().expect(204)]);
    expect(await server.dump()).not.toMatch(new RegExp(`Only ours|"householdId":"${household.id}"`));
  });
});

describe('the account', () => {
  it('shows a new name to the partner', async () => {
    const { a, b } = await server.couple();
    await b.call('patch', '/me', { displayName: ' Benji ' }).expect(200);
    expect((await a.see(b.id)).displayName).toBe('Benji');
  });

  it.each(['still a member', 'gone earlier'])('is erased with its private lists when %s', async (when) => {
    const { a, b, toDo } = await server.couple();
    await b.call('patch', '/me', { displayName: 'Benedikt' });
    await b.call('put', '/me/push-token', { token: 'token-of-ben', device: 'Phone' });
    const shared = await b.create('tasks', { listId: toDo, title: 'Shared work' });
    const diary = await b.create('lists', { kind: 'task', name: 'Diary' });
    await b.create('tasks', { listId: diary, title: 'Dear diary' });
    const { cursor } = await a.page();
    await b.patch('lists', diary, { shared: false });
    if (when === 'gone earlier') await b.leave();
    const line = await b.connect();

    await b.call('delete', '/me').expect(204);
    expect(await line.closed).toBe(4401);
    expect(await server.dump()).not.toMatch(new RegExp(`Benedikt|token-of-ben|iary|${b.id}@`));
    expect(await a.see(b.id)).toEqual({ displayName: 'Former member', active: false });
    expect((await a.see(shared)).title).toBe('Shared work');
    expect(await a.changes(cursor)).toContainEqual(expect.objectContaining({ id: diary, fields: { deleted: true } }));
  });
});
