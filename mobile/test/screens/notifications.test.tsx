import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { StoreApi } from 'zustand';
import { server } from './fake-server';
import { ANA, BEN, FakeSocket, launch, press, settle, TO_DO } from './launch';

const { phone } = Notifications as never as {
  phone: { permission: string; scheduled: Scheduled[]; shown: Scheduled[]; tap(response: object): void };
};
type Scheduled = { content: { title: string; body: string }; trigger: { date: number } };

beforeEach(() => Object.assign(phone, { permission: 'granted', scheduled: [], shown: [] }));

async function launchWithNews() {
  let [task, event] = ['', ''];
  await launch((add) => {
    task = add('task', { listId: TO_DO, title: 'Bins', assigneeId: ANA });
    event = add('event', { title: 'Dentist', date: '2027-06-10', startTime: '10:00', reminder: 'hour' });
    for (let day = 10; day < 30; day++) {
      for (const month of ['07', '08'])
        add('event', { title: 'Birthday', date: `2020-${month}-${day}`, repeatYearly: true, reminder: 'day' });
    }
  });
  await FakeSocket.latest.emit({ type: 'notification', kind: 'taskAssigned', payload: { id: task, actorId: BEN } });
  return { event };
}

it('registers the device, raises a notification, and opens its record on a tap', async () => {
  await launchWithNews();
  expect(server.calls).toContainEqual(
    expect.objectContaining({ path: '/me/push-token', body: expect.objectContaining({ device: 'Test phone' }) }),
  );
  expect(phone.shown).toMatchObject([{ content: { title: 'Ben assigned a task to you', body: 'Bins' } }]);
  await act(async () => phone.tap({ notification: { request: phone.shown[0] } }));
  await settle();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bins');
});

it('keeps the nearest 64 reminders scheduled through a deletion, a zone change, the toggle and sign-out', async () => {
  const { event } = await launchWithNews();
  expect([phone.scheduled.length, phone.scheduled[0].trigger.date]).toEqual([64, new Date(2027, 5, 10, 9).getTime()]);

  await FakeSocket.latest.emit({
    type: 'change',
    entity: 'event',
    id: event,
    fields: { deleted: true },
    updatedAt: 999,
  });
  await settle();
  expect([phone.scheduled.length, phone.scheduled[0].content.title]).toEqual([64, 'Birthday']);

  phone.scheduled = [];
  await act(async () => (useCalendars as never as StoreApi<object>).setState([{ timeZone: 'Asia/Tokyo' }], true));
  await press('Settings');
  expect(phone.scheduled).toHaveLength(64);

  await press('Event reminders', 'switch');
  expect(phone.scheduled).toEqual([]);
  await press('Event reminders', 'switch');
  expect(phone.scheduled).toHaveLength(64);

  await press('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await settle();
  expect([phone.scheduled, phone.shown]).toEqual([[], []]);
});

it('works silently when permission is denied, and Settings shows how to enable it', async () => {
  phone.permission = 'denied';
  await launchWithNews();
  expect([phone.shown, phone.scheduled]).toEqual([[], []]);
  await press('Settings');
  await press(/^Notifications are off on this phone/);
  expect(Linking.openSettings).toHaveBeenCalled();
});
