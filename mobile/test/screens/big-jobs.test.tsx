import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { launch, press, settle, TO_DO } from './launch';

it('a long press selects a row, and Android’s Back ends the selection', async () => {
  await launch((add) => add('task', { listId: TO_DO, title: 'Job' }));
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent(screen.getByRole('button', { name: 'Job' }), 'longPress');
  await settle();
  expect(screen.getByRole('checkbox', { name: 'Select Job' })).toBeChecked();

  const goBack = listen.mock.lastCall![1] as () => boolean;
  await act(async () => expect(goBack()).toBe(true));
  expect(screen.getByRole('checkbox', { name: 'Job' })).not.toBeChecked();
});

it('a phone number in a note is dialled, and a device that cannot says so', async () => {
  await launch((add) => add('task', { listId: TO_DO, title: 'Job', note: 'Agent: +44 20 7946 0123' }));
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No app'));
  await press(/^Job/);
  await press('Call +44 20 7946 0123', 'link');
  expect(openURL).toHaveBeenCalledWith('tel:+442079460123');
  expect(screen.getByText('Could not open +44 20 7946 0123')).toBeVisible();
});
