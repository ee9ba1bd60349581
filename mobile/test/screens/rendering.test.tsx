import { launch, press, TO_DO } from './launch';

const mockRendered: string[] = [];
jest.mock('../../src/components/forms/Checkbox', () => {
  const real = jest.requireActual('../../src/components/forms/Checkbox');
  return { ...real, Checkbox: (props: { label: string }) => (mockRendered.push(props.label), real.Checkbox(props)) };
});

it.each([
  ['the Tasks list', /^Subtasks of Job/, ['Job', 'Step 3']],
  ['Task detail', 'Job', ['Done', 'Job', 'Step 3']],
])('a tick among 200 subtasks in %s renders only its row and its parent’s', async (_screen, opener, expected) => {
  await launch((add) => {
    add('task', { listId: TO_DO, title: 'Other' });
    const parentTaskId = add('task', { listId: TO_DO, title: 'Job' });
    for (let n = 0; n < 200; n++) add('task', { parentTaskId, title: `Step ${n}` });
  });
  await press(opener);
  expect(new Set(mockRendered).size).toBeLessThan(30);
  mockRendered.length = 0;
  await press('Step 3', 'checkbox');
  expect([...new Set(mockRendered)].sort()).toEqual(expected);
});
