// Stand-ins for what needs a phone. Tests read and steer them.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-device', () => ({ deviceName: 'Test phone' }));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true, loadAsync: async () => {} }));
jest.mock('expo-asset', () => ({ useAssets: () => [[{ localUri: 'file:///world.pmtiles' }]] }));
jest.mock('expo-auth-session', () => ({ useAuthRequest: jest.fn(() => [{}, null, async () => ({ type: 'error' })]) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-localization', () => {
  const calendars = [{ firstWeekday: 2, uses24hourClock: true, timeZone: 'Europe/London' }];
  return {
    getLocales: () => [{ languageTag: 'en-GB', currencyCode: 'GBP', decimalSeparator: '.' }],
    getCalendars: () => calendars,
    useCalendars: require('zustand').create(() => calendars),
  };
});

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: () => Promise.reject(new Error('No fix')),
  getLastKnownPositionAsync: async () => null,
}));

jest.mock('expo-notifications', () => {
  const phone = { permission: 'granted', scheduled: [], shown: [], tap: undefined };
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    phone,
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => ({ status: phone.permission, granted: phone.permission === 'granted' }),
    scheduleNotificationAsync: async (request) => (request.trigger.date ? phone.scheduled : phone.shown).push(request),
    cancelAllScheduledNotificationsAsync: async () => void (phone.scheduled = []),
    dismissAllNotificationsAsync: async () => void (phone.shown = []),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
    addNotificationResponseReceivedListener: (listener) => ((phone.tap = listener), { remove() {} }),
  };
});

jest.mock('@maplibre/maplibre-react-native', () => ({ Map: 'Map', Camera: 'Camera', Marker: 'Marker' }));
