const { withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');
const { version } = require('./package.json');

const PAGE = { light: '#FBF5EC', dark: '#1B1611' };
const APP_ID = process.env.APP_ID ?? 'app.coupleshousehold';
const isPlainHttp = !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https:');

/** Android caps AsyncStorage at 6 MB, which a large household would fill. */
function withRoomyStorage(config) {
  return withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== key),
      { type: 'property', key, value: '200' },
    ];
    return gradle;
  });
}

/** expo-notifications asks for remote push by itself, and ours are all local. */
function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

module.exports = () => ({
  name: 'Couples Household',
  slug: 'couples-household',
  version,
  scheme: 'coupleshousehold',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: isPlainHttp
      ? { NSLocalNetworkUsageDescription: 'Your household’s server is on your home network.' }
      : {},
  },
  android: {
    package: APP_ID,
    // The cache holds private lists, and a restored queue would replay stale edits.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#F0AC3C' },
    // Without it Android may hold a reminder back to save battery.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    withRoomyStorage,
    withoutRemotePush,
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: PAGE.light,
        dark: { backgroundColor: PAGE.dark },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location finds nearby shops and puts a check-in on your household’s map.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: isPlainHttp } }],
    '@maplibre/maplibre-react-native',
    'expo-localization',
  ],
});
