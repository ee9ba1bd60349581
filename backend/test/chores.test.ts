import { DAY_MS, LIMITS, nextRoundId } from '@couples/domain';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { day, edit, instant, on, run, startChore, tick, WEEKLY } from './support/chores.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();
const withChore = (fields?: object, ...steps: object[]) => startChore(server, fields, ...steps);

// The server caps a write's time at its own, so its clock is put after every date below.
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: Date.UTC(2028, 0, 1), shouldAdvanceTime: true }));

describe('the next round', () => {
  it.each(['ticking', 'deleting'])(
    'comes from %s the last step, with the steps unticked and moved along',
    async (how) => {
      const { a, b, id, next, steps, open, stepsOf } = await withChore({ note: 'Blue lid' }, day('01-09'), {});
      await tick(a, steps[0]);
      await edit(b, steps[1], how === 'ticking' ? { status: 'done' } : { deleted: true });
      expect(await b.see(id)).toMatchObject({ status: 'done', ...day('01-11') });
      expect(await open()).toMatchObject([{ id: next, title: 'Bins', note: 'Blue lid', ...day('01-18') }]);
      const both = [
        { title: 'Step 0', status: 'open', ...day('01-16') },
        { title: 'Step 1', status: 'open', dueAt: null },
      ];
      expect(await stepsOf(next)).toMatchObject(how === 'ticking' ? both : both.slice(0, 1));
    },
  );

  it.each<[object, string, string, string[]]>([
    [{ weekdays: [1] }, '01-04', '01-20', ['01-25', '02-01']],
    [{ every: 30, unit: 'day' }, '01-10', '01-20', ['02-09']],
    [{ every: 30, unit: 'day', from: 'done' }, '01-10', '01-20', ['02-19', '03-21']],
    [{ unit: 'day', from: 'done' }, '01-10', '01-09', ['01-11', '01-12']],
    [{ unit: 'month' }, '01-31', '01-31', ['02-28', '03-31', '04-30']],
    [{ every: 2, weekdays: [7, 2], weekStart: 7 }, '01-03', '01-03', ['01-05', '01-17', '01-19']],
    [{ every: 2, weekdays: [2, 7] }, '01-03', '01-03', ['01-05', '01-17', '01-19']],
  ])('of %j, due %s and done %s, falls on %j', async (rule, due, done, dates) => {
    const { finish } = await withChore({ repeat: { ...WEEKLY, ...rule }, ...day(due) });
    expect(await finish(dates.length, done)).toMatchObject(dates.map(day));
  });

  it.each([
    ['07:00', '03-27T06:00', ['03-28T05:00', '03-29T05:00']],
    ['02:30', '03-27T01:30', ['03-28T01:30', '03-29T00:30']],
  ])('stays at %s in Berlin when the clocks change, and so does a step', async (_time, first, later) => {
    const { a, open, stepsOf } = await withChore(
      { repeat: { ...WEEKLY, unit: 'day' }, ...instant(first) },
      instant(first),
    );
    for (const time of later) {
      await tick(a, (await stepsOf((await open())[0].id))[0].id);
      const [round] = await open();
      expect([round, ...(await stepsOf(round.id))]).toMatchObject([instant(time), instant(time)]);
    }
  });

  it.each([
    ['earlier', day('01-08'), undefined],
    ['later, to a time', instant('01-13T09:00'), undefined],
    ['with its step', day('01-13'), day('01-11')],
  ])('keeps to the schedule when this one was moved %s', async (_how, due, stepDue) => {
    const { a, id, next, steps, open, stepsOf } = await withChore({}, day('01-09'));
    await edit(a, id, due);
    if (stepDue) await edit(a, steps[0], stepDue);
    await tick(a, steps[0]);
    expect([...(await open()), ...(await stepsOf(next))]).toMatchObject([day('01-18'), day('01-16')]);
  });

  it('comes at once when a done task is made to repeat', async () => {
    const { a, id, open } = await withChore({ repeat: null, status: 'done' });
    await edit(a, id, { repeat: WEEKLY });
    expect(await open()).toMatchObject([day('01-18')]);
  });
});

describe('reopening a round', () => {
  it('withdraws the next without a trace, and finishing again makes it afresh', async () => {
    const { a, id, next, steps, open, stepsOf, deleted } = await withChore({}, {}, {});
    for (const step of steps) await tick(a, step);
    await edit(a, steps[1], { status: 'open' });
    expect([await open(), await deleted()]).toMatchObject([[{ id }], []]);
    await edit(a, id, { title: 'Recycling' });
    await a.delete('tasks', steps[1]);
    expect([await open(), await stepsOf(next)]).toMatchObject([
      [{ id: next, title: 'Recycling' }],
      [{ title: 'Step 0' }],
    ]);
  });

  it('leaves a next one that someone has touched, and never makes a second', async () => {
    const { a, b, id, next, open } = await withChore();
    await tick(a, id);
    await edit(b, next, { note: 'Glass too' });
    await edit(a, id, { status: 'open' });
    expect(await open()).toHaveLength(2);
    await tick(a, id);
    expect(await open()).toMatchObject([{ id: next, note: 'Glass too' }]);
  });

  it.each(['a note', 'a tick of a step', 'a new step'])('lets %s that comes late bring it back', async (late) => {
    const { a, b, next, steps, open, stepsOf } = await withChore({}, {}, {});
    for (const step of steps) await tick(a, step);
    const [copy] = await stepsOf(next);
    await edit(a, steps[0], { status: 'open' });
    if (late === 'a note') await edit(b, next, { note: 'Glass too' }).expect(200);
    else if (late === 'a new step') await b.create('tasks', { parentTaskId: next, title: 'Glass too' });
    else await tick(b, copy.id).expect(200);
    const broughtBack = [await b.see(next), await stepsOf(next)];
    expect(JSON.stringify(broughtBack)).toMatch(/Glass too|"status":"done"/);
    await tick(a, steps[0]);
    expect([...(await open()), await stepsOf(next)]).toEqual(broughtBack);
  });

  it('lets no late write bring it back once the chore is stopped', async () => {
    const { a, b, id, next } = await withChore();
    await tick(a, id);
    await edit(a, id, { status: 'open' });
    await run(a, id, 'stop').expect(200);
    await tick(b, next).expect(409);
    expect(await b.all('task')).toEqual([]);
  });
});

describe('taking turns', () => {
  it('goes round the members, and passes over one who left', async () => {
    const { a, b, id, household, finish } = await withChore({ takeTurns: true });
    const cy = await server.user('Cy');
    await cy.join(household.inviteCode);
    await edit(a, id, { assigneeId: a.id });
    const turns = async (count: number) => (await finish(count)).map(({ assigneeId }) => assigneeId);
    expect(await turns(3)).toEqual([b.id, cy.id, a.id]);
    await b.leave();
    expect(await turns(2)).toEqual([cy.id, a.id]);
  });

  it('does not happen in a private list', async () => {
    const { a, b, id, next, finish } = await withChore({ takeTurns: true });
    const listId = await a.create('lists', { kind: 'task', name: 'Mine', shared: false });
    await edit(a, id, { listId, assigneeId: a.id });
    expect(await finish(1)).toMatchObject([{ listId, assigneeId: a.id }]);
    expect(JSON.stringify(await b.changes())).not.toContain(next);
  });

  it.each([true, false])('being %s decides whether a new round is announced', async (takeTurns) => {
    const { a, b, id, next, steps } = await withChore({ takeTurns }, {});
    for (const each of [id, ...steps]) await edit(b, each, { assigneeId: a.id });
    const line = await b.listen();
    await tick(a, steps[0]);
    await line.drain();
    expect(line.of('notification')).toMatchObject(takeTurns ? [{ payload: { id: next } }] : []);
  });
});

describe('a skip', () => {
  it('closes the open steps for nobody, keeps the turn, and happens once', async () => {
    const { a, b, id, steps, open, stepsOf } = await withChore({ takeTurns: true }, {}, {});
    await edit(a, id, { assigneeId: a.id });
    await tick(a, steps[0], '01-03');
    for (const who of [b, a]) await run(who, id, 'skip', '01-02').expect(200);
    expect([await a.see(id), ...(await stepsOf(id))]).toMatchObject(
      [null, a.id, null].map((doneBy) => ({ status: 'done', doneBy })),
    );
    expect(await open()).toMatchObject([{ ...day('01-18'), assigneeId: a.id }]);
  });

  it.each([
    ['before', []],
    ['after', []],
    ['after', [{}, {}]],
  ])('leaves the credit with an earlier finish that arrives %s it (steps: %j)', async (order, stepFields) => {
    const { a, b, id, steps, open } = await withChore({ takeTurns: true }, ...stepFields);
    await edit(a, id, { assigneeId: a.id });
    if (order === 'after') await run(b, id, 'skip', '01-03');
    for (const each of steps.length > 0 ? steps : [id]) await tick(a, each, '01-02');
    if (order === 'before') await run(b, id, 'skip', '01-03');
    expect([await b.see(id), await open()]).toMatchObject([{ doneBy: a.id }, [{ ...day('01-18'), assigneeId: b.id }]]);
  });
});

describe('sent to a round that is finished by now', () => {
  it('a stop deletes the open round, and finishing again does not revive it', async () => {
    const { a, b, id, next, open, finish } = await withChore();
    await finish(2);
    for (const who of [b, a]) await run(who, id, 'stop').expect(200);
    await edit(a, next, { status: 'open' });
    await tick(a, next);
    expect([await open(), (await b.all('task')).length]).toEqual([[], 2]);
  });

  it('a new rule reaches the open round alone, unless that has a later one', async () => {
    const { a, b, id, open, finish } = await withChore();
    const early = on();
    await finish(2);
    await edit(b, id, { repeat: { ...WEEKLY, weekdays: [5] }, ...day('01-15'), takeTurns: true }).expect(200);
    expect(await a.see(id)).toMatchObject({ ...day('01-11'), takeTurns: false });
    expect([...(await open()), ...(await finish(1))]).toMatchObject([day('01-29'), day('02-05')]);
    await a.patch('tasks', id, { repeat: null }, early).expect(200);
    expect(await open()).toMatchObject([{ repeat: { weekdays: [5] }, takeTurns: true }]);
  });

  it('taking the repeat away makes the open round the last', async () => {
    const { a, b, id, next, open, finish } = await withChore();
    await finish(1);
    await edit(b, id, { repeat: null });
    expect(await open()).toMatchObject([{ id: next, repeat: null }]);
    await tick(a, next);
    expect(await open()).toEqual([]);
  });

  it('neither reaches a round that someone else has made private', async () => {
    const { a, b, id, next, open, finish } = await withChore();
    await finish(1);
    await edit(a, next, { listId: await a.create('lists', { kind: 'task', name: 'Mine', shared: false }) });
    await run(b, id, 'stop').expect(404);
    await edit(b, id, { repeat: null }).expect(404);
    await edit(b, id, { status: 'open' }).expect(200);
    expect((await open()).find((round) => round.id === next)).toMatchObject({ repeat: WEEKLY });
  });

  it('both are refused when it is too far back', async () => {
    const { a, id, next, open } = await withChore({ repeat: { ...WEEKLY, unit: 'day' } });
    for (let count = 0, each = id; count <= LIMITS.roundsBehind; count++, each = nextRoundId(each)) await tick(a, each);
    expect(await open()).toMatchObject([{ dueAt: day('01-11').dueAt + 101 * DAY_MS }]);
    expect((await run(a, id, 'stop').expect(400)).body.message).toContain('more than 100 rounds old');
    await run(a, next, 'stop').expect(200);
    expect(await open()).toEqual([]);
  });
});

describe('a repeating task', () => {
  it('always has a date', async () => {
    const { a, id } = await withChore({ repeat: { ...WEEKLY, weekdays: [2] }, dueAt: null, allDay: false });
    expect(await a.see(id)).toMatchObject({ ...day('01-05'), repeat: { start: '2027-01-05', time: null } });
    expect((await edit(a, id, { dueAt: null }).expect(409)).body.message).toBe('A repeating task needs a date');
  });

  it('is never a step, and nothing else can be skipped or stopped', async () => {
    const { a, id, toDo, steps } = await withChore({}, day('01-09'));
    const plain = await a.create('tasks', { listId: toDo, title: 'Plain' });
    const answers = [
      await edit(a, id, { repeat: { ...WEEKLY, zone: 'Nowhere' } }).expect(400),
      await edit(a, steps[0], { repeat: WEEKLY }).expect(409),
      await run(a, plain, 'skip').expect(409),
      await run(a, steps[0], 'stop').expect(409),
      await a.delete('tasks', steps[0]).then(() => edit(a, id, { parentTaskId: plain }).expect(409)),
    ];
    expect(answers.map(({ body }) => body.message)).toEqual([
      'The time zone must be an IANA name, such as Europe/Berlin',
      'A subtask cannot repeat',
      'This task does not repeat',
      'This task does not repeat',
      'A repeating task cannot become a subtask',
    ]);
  });

  it('shows nothing of its private rounds when a later one is shared', async () => {
    const { a, b, toDo } = await server.couple();
    const listId = await a.create('lists', { kind: 'task', name: 'Mine', shared: false });
    const id = await a.create('tasks', { listId, title: 'Secret', repeat: WEEKLY }, on());
    await tick(a, id);
    await edit(a, nextRoundId(id), { title: 'Flowers', listId: toDo }).expect(200);
    const heard = JSON.stringify(await b.changes());
    expect([id, listId, 'Secret', 'Flowers'].filter((word) => heard.includes(word))).toEqual(['Flowers']);
  });

  it('does not bring a round that was withdrawn in private back into a list that is shared by now', async () => {
    const { a, b } = await server.couple();
    const listId = await a.create('lists', { kind: 'task', name: 'Mine', shared: false });
    const id = await a.create('tasks', { listId, title: 'Secret', repeat: WEEKLY }, on());
    await tick(a, id);
    await edit(a, id, { status: 'open', title: 'Flowers' });
    await a.patch('lists', listId, { shared: true });
    await tick(a, nextRoundId(id)).expect(409);
    await tick(b, nextRoundId(id)).expect(404);
    await edit(a, nextRoundId(id), { deleted: false }).expect(409);
    await tick(b, id).expect(200);
    expect((await b.all('task')).map(({ title }) => title)).toEqual(['Flowers', 'Flowers']);
  });
});
