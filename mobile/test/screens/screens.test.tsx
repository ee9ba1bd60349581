import { fireEvent, render, screen } from '@testing-library/react-native';
import { useAuthRequest } from 'expo-auth-session';
import { App } from '../../src/App';
import { useSession, writeAccount } from '../../src/session/session-store';
import { server } from './fake-server';
import { ANA, FakeSocket, GROCERIES, HOME, launch, openTab, press, settle } from './launch';

const queued = () =>
  useSession
    .getState()
    .workspace!.outbox.pending()
    .map(({ write }) => write);

it('signs in through the app’s own scheme, and says when that fails', async () => {
  render(<App />);
  await settle();
  await press('Sign in');
  expect(useAuthRequest).toHaveBeenCalledWith(
    { clientId: 'app', redirectUri: 'coupleshousehold://auth' },
    expect.anything(),
  );
  expect(screen.getByText('Sign-in failed, try again')).toBeVisible();
});

it('checks a code beside its field in Household setup', async () => {
  await writeAccount({ token: 'secret', userId: ANA, email: 'ana@example.com', householdId: null });
  render(<App />);
  await settle();
  await press('Join', 'radio');
  fireEvent.changeText(screen.getByLabelText('Invite code'), 'abc');
  await press('Join household');
  expect(screen.getByText('An invite code has 6 letters and digits')).toBeVisible();
});

it('sends the token in the socket’s header, and adds a task on Return without losing the cursor', async () => {
  await launch();
  expect(FakeSocket.latest.args).toEqual([
    'ws://localhost:3000/ws',
    null,
    { headers: { Authorization: 'Bearer secret' } },
  ]);
  const field = screen.getByLabelText('Add a task');
  expect(field).toHaveProp('submitBehavior', 'submit');
  fireEvent.changeText(field, 'Paint');
  fireEvent(field, 'submitEditing');
  await settle();
  expect(screen.getByRole('checkbox', { name: 'Paint' })).not.toBeChecked();
  expect(server.calls).toContainEqual(expect.objectContaining({ method: 'POST', path: `/households/${HOME}/tasks` }));
});

it('puts pins on the native map, and saves a check-in when there is no fix', async () => {
  await launch((add) => add('checkIn', { venueName: 'Market', amount: 42.5, currency: 'GBP', lat: 51.5, lon: -0.12 }));
  await openTab('Spending');
  expect(screen.UNSAFE_getByType('Map' as never).props.mapStyle.sources.world.url).toBe(
    'pmtiles://file:///world.pmtiles',
  );
  expect(screen.UNSAFE_getByType('Marker' as never).props.lngLat).toEqual([-0.12, 51.5]);
  expect(screen.getByTestId('pin')).toHaveTextContent('Market£42.50');

  await press('Check in');
  expect(screen.getByText(/^Could not find where you are/)).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Amount (GBP)'), '7,5');
  await press('Save check-in');
  expect(queued()).toMatchObject([{ fields: { amount: 7.5, venueName: 'Unnamed place' } }]);
});

it.each([
  ['Tasks', ['Lists', /^To do/], 'Delete list'],
  ['Tasks', ['Lists', 'New list'], 'Create list'],
  ['Tasks', ['Settings'], 'AB3-K9X'],
  ['Shopping', [/expires in 2 days/], 'Delete item'],
  ['Spending', [/^Market/, /^Today/], 'Save check-in'],
  ['Wishes', [/^Tea/, 'Edit wish'], 'Save wish'],
  ['Calendar', [/^Dentist/], 'Save event'],
])('renders %s, then %s', async (tab, buttons, text) => {
  await launch((add) => {
    add('shoppingItem', { listId: GROCERIES, name: 'Coffee', couponExpires: '2027-06-12' });
    add('checkIn', { venueName: 'Market', amount: 1, currency: 'GBP' });
    add('wish', { title: 'Tea', points: 5 });
    add('event', { title: 'Dentist', date: '2027-06-10', startTime: '10:00' });
  });
  await openTab(tab);
  for (const name of buttons) await press(name);
  expect(screen.getByText(text)).toBeVisible();
});
