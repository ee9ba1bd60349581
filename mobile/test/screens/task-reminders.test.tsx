import { dueOn } from '@couples/domain';
import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { ANA, BEN, FakeSocket, launch, press, settle, TO_DO } from './launch';

type Scheduled = { content: { title: string; body: string }; trigger: { date: number } };
const { phone } = Notifications as never as { phone: { permission: string; scheduled: Scheduled[] } };
const titles = () => phone.scheduled.map(({ content }) => content.title);
const tomorrowAt = (time: string) => ({ listId: TO_DO, reminder: 'atTime', ...dueOn('2027-06-11', time) });

beforeEach(() => Object.assign(phone, { permission: 'granted', scheduled: [], shown: [] }));

it('shares the nearest 64 between tasks and events, and each has its own switch', async () => {
  await launch((add) => {
    for (let minute = 10; minute < 50; minute++) {
      add('task', { title: 'Task', ...tomorrowAt(`10:${minute}`) });
      add('event', { title: 'Event', date: '2027-06-11', startTime: `10:${minute}`, reminder: 'atTime' });
    }
  });
  expect(titles()).toEqual(Array(32).fill(['Event', 'Task']).flat());
  await press('Settings');
  await press('Task reminders', 'switch');
  expect(titles()).toEqual(Array(40).fill('Event'));
  await press('Task reminders', 'switch');
  await press('Event reminders', 'switch');
  expect(titles()).toEqual(Array(40).fill('Task'));
});

it('follows a tick, its Undo and a list that goes out of sight, and leaves out a partner’s task', async () => {
  await launch((add) => {
    add('task', { title: 'Bins', ...tomorrowAt('07:00') });
    add('task', { title: 'Tax', assigneeId: BEN, ...tomorrowAt('08:00') });
    const parentTaskId = add('task', { listId: TO_DO, title: 'Move house' });
    add('task', { title: 'Book van', parentTaskId, assigneeId: ANA, ...tomorrowAt('09:00'), reminder: 'hour' });
  });
  expect(phone.scheduled).toMatchObject([
    { content: { title: 'Bins' } },
    {
      content: { title: 'Book van', body: expect.stringMatching(/^Move house · Due Fri/) },
      trigger: { date: new Date(2027, 5, 11, 8).getTime() },
    },
  ]);
  await press('Bins', 'checkbox');
  expect(titles()).toEqual(['Book van']);
  await press('Undo');
  expect(titles()).toEqual(['Bins', 'Book van']);

  await FakeSocket.latest.emit({
    type: 'change',
    entity: 'list',
    id: TO_DO,
    fields: { deleted: true },
    updatedAt: 999,
  });
  await settle();
  expect(titles()).toEqual([]);
});

it('says so when a reminder is set from Today on a phone that will not show it', async () => {
  phone.permission = 'denied';
  await launch((add) => add('task', { title: 'Bins', ...tomorrowAt('07:00'), reminder: 'none' }));
  await press('Today', 'radio');
  await press(/^Bins/);
  await press('Reminder None');
  await press(/^At time/);
  expect(screen.getByText(/^Task reminders are off on this phone/)).toBeOnTheScreen();
});
