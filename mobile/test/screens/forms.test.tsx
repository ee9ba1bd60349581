import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Modal, type AppStateStatus } from 'react-native';
import { dueDateQuestion } from '../../src/screens/tasks/due-questions';
import { useSession } from '../../src/session/session-store';
import { showMenu, showMomentChooser } from '../../src/stores/dialogs';
import { launch, press, settle, TO_DO } from './launch';

const workspace = () => useSession.getState().workspace!;
const task = () => workspace().view.within('task', TO_DO)[0];

async function openTask() {
  jest.mocked(AppState.addEventListener).mockClear();
  await launch((add) => add('task', { listId: TO_DO, title: 'Paint' }));
  await press(/^Paint/);
}

async function setAppState(state: AppStateStatus) {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
}

it('opens the chooser from a menu in the modal that is already up, and sets a date and time', async () => {
  await openTask();
  const onPress = () => showMomentChooser(dueDateQuestion(workspace(), task()));
  await act(async () => showMenu('Paint', [{ label: 'Set a date', onPress }]));
  await settle();
  const modal = screen.UNSAFE_getByType(Modal);
  await press('Set a date');
  expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);

  await press(/20 June 2027/, 'radio');
  await press(/^Time/);
  await press('14', 'radio');
  await press('30 minutes', 'radio');
  await press('Set time');
  expect(task()).toMatchObject({ dueAt: new Date(2027, 5, 20, 14, 30).getTime(), allDay: false });
});

it('saves a line when the app goes to the background, and not when it is only inactive', async () => {
  await openTask();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Paint the hall');
  await setAppState('inactive');
  expect(task().title).toBe('Paint');
  await setAppState('background');
  expect(task().title).toBe('Paint the hall');
});

it('takes one glance at the first keystroke, saves with it, and takes another after the save', async () => {
  await openTask();
  const glance = jest.spyOn(workspace(), 'glance');
  const submit = jest.spyOn(workspace(), 'submitOrKeep');
  for (const keystrokes of [
    ['B', 'Bl', 'Blue'],
    ['Blue,', 'Blue, matt'],
  ]) {
    glance.mockClear();
    for (const text of keystrokes) fireEvent.changeText(screen.getByLabelText('Note'), text);
    expect(glance.mock.calls).toEqual([[task().id]]);
    await settle();
    expect(submit.mock.lastCall![1]).toBe(glance.mock.results[0].value);
  }
  expect(task().note).toBe('Blue, matt');
});
