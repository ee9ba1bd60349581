const TRANSFORMED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@maplibre|uuid';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/*.test.tsx'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/screens/native-modules.js',
    '<rootDir>/test/screens/fake-server.ts',
  ],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED}))`],
  moduleNameMapper: {
    '^@couples/domain$': '<rootDir>/../domain/src/index.ts',
    '^axios$': require.resolve('axios'),
    '\\.pmtiles$': '<rootDir>/assets/icon.png',
  },
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
