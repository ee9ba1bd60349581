import { fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform, View } from 'react-native';
import { Banner } from '../../src/components/feedback/Banner';
import { HOLD_ON_TOUCH } from '../../src/stores/hold';
import { launch, settle, TO_DO } from './launch';

const tapAt = (timestamp: number) => ({ nativeEvent: { pageX: 40, pageY: 200, timestamp } });
const LAST_FINGER = { nativeEvent: { touches: [] } };
const paint = () => screen.getByRole('checkbox', { name: 'Paint' });

it('ticks once, with one light haptic, at a double tap, and still obeys a screen reader', async () => {
  await launch((add) => add('task', { listId: TO_DO, title: 'Paint' }));
  fireEvent.press(paint(), tapAt(1000));
  fireEvent.press(paint(), tapAt(1150));
  expect(paint()).toBeChecked();
  const [haptic, kind] = Platform.OS === 'ios' ? [impactAsync, 'light'] : [performAndroidHapticsAsync, 'context-click'];
  expect(jest.mocked(haptic).mock.calls).toEqual([[kind]]);

  fireEvent.press(paint(), { nativeEvent: {} });
  expect(paint()).not.toBeChecked();
  await settle(2000);
});

it('keeps a ticked row for as long as a finger is down', async () => {
  await launch((add) => add('task', { listId: TO_DO, title: 'Paint' }));
  fireEvent.press(paint());
  fireEvent(screen.getByText('Our place'), 'touchStart');
  await settle(5000);
  expect(paint()).toBeChecked();
  fireEvent(screen.getByText('Our place'), 'touchEnd', LAST_FINGER);
  await settle(1500);
  expect(screen.queryByRole('checkbox', { name: 'Paint' })).toBeNull();
});

it('shows the first three messages in the banner, once the finger has left', async () => {
  const messages = ['A', 'B', 'C', 'D'].map((text) => ({ icon: 'info' as const, text, onPress: jest.fn() }));
  const withBanner = (count: number) => (
    <View testID="screen" {...HOLD_ON_TOUCH}>
      <Banner messages={messages.slice(0, count)} />
    </View>
  );
  render(withBanner(1));
  fireEvent(screen.getByTestId('screen'), 'touchStart');
  screen.rerender(withBanner(4));
  expect(screen.getAllByRole('button')).toHaveLength(1);
  fireEvent(screen.getByTestId('screen'), 'touchEnd', LAST_FINGER);
  await settle();
  expect(screen.getAllByRole('button')).toHaveLength(3);
  fireEvent.press(screen.getByText('C'));
  expect(messages[2].onPress).toHaveBeenCalledTimes(1);
});
