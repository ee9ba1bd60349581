// What can be checked of the phone builds with no platform SDK: that they bundle, and what they ask for.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { install, ROOT, run } from './workspace.js';

install();
process.env.EXPO_PUBLIC_SERVER_URL = 'https://household.example.com';
process.env.EXPO_NO_TELEMETRY = '1';
// Hermes's compiler is published for x64 only on Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
run(`expo export --platform android --platform ios --output-dir .expo/bundles ${bytecode}`, 'mobile');

const config = execSync('npx expo config --type introspect --json', { cwd: join(ROOT, 'mobile'), maxBuffer: 1e8 });
const { android, ios } = JSON.parse(config)._internal.modResults;
const asked = android.manifest.manifest['uses-permission']
  .map(({ $ }) => $)
  .filter((entry) => entry['tools:node'] !== 'remove');
assert.deepEqual(asked.map((entry) => entry['android:name'].replace('android.permission.', '')).sort(), [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
]);
assert.deepEqual(
  Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
  ['NSLocationWhenInUseUsageDescription'],
);
assert.deepEqual(ios.entitlements, {});
console.log('Both phones bundle, and ask only for what the app uses.');
