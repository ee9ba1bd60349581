import { test as base } from './fixtures.ts';

export const allDay = (date: string) => ({ dueAt: Date.parse(date), allDay: true });
export const numbered = (count: number) => Array.from({ length: count }, (_, at) => ({ title: `Step ${at + 1}` }));

type MakeJob = (steps: object[], fields?: object) => Promise<{ parent: string; steps: string[] }>;

/** Adds `job`, which makes “Move house” in Ana's name. */
export const test = base.extend<{ job: MakeJob }>({
  job: ({ home }, use) =>
    use(async (stepFields, fields) => {
      const parent = await home.a.create('tasks', { listId: home.toDo, title: 'Move house', ...fields });
      const steps = [];
      for (const step of stepFields) steps.push(await home.a.create('tasks', { parentTaskId: parent, ...step }));
      return { parent, steps };
    }),
});
