import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ROOT } from './run.js';

/* The native projects as text, which is as far as they go without Xcode and the Android SDK. */

const MOBILE = join(ROOT, 'mobile');
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
let copy: string;

async function npx(cwd: string, command: string) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const options = { cwd, env: { ...env, GOOGLE_MAPS_API_KEY: 'test-maps-key' } };
  return (await promisify(execFile)('npx', ['--no', ...command.split(' ')], options)).stdout;
}

const read = (path: string) => readFile(join(copy, path), 'utf8');
const allOf = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((hit) => hit[1]);

beforeAll(async () => {
  copy = await mkdtemp(join(tmpdir(), 'running-routes-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    await cp(join(MOBILE, name), join(copy, name), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  await npx(copy, 'expo prebuild --no-install');
});
afterAll(() => rm(copy, { recursive: true, force: true }));

describe('iOS', () => {
  const USAGE_KEYS = [
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ];

  test('is entitled to HealthKit and nothing else', async () => {
    const entitlements = await read('ios/RunningRoutes/RunningRoutes.entitlements');
    expect(allOf(entitlements, /<key>(.*?)<\/key>/g)).toEqual([
      'com.apple.developer.healthkit',
      'com.apple.developer.healthkit.access',
    ]);
    expect(entitlements).not.toContain('health-records');
  });

  test('asks only for what the app uses', async () => {
    const info = await read('ios/RunningRoutes/Info.plist');
    const keys = allOf(info, /<key>(\w+UsageDescription)</g);
    expect(keys.sort()).toEqual([...USAGE_KEYS, 'NSLocalNetworkUsageDescription'].sort());
    expect(info).not.toMatch(/UIBackgroundModes|Allow \$\(PRODUCT_NAME\)/);
    // The local network is the development launcher's, and a release build drops its string.
    const project = await read('ios/RunningRoutes.xcodeproj/project.pbxproj');
    expect(project).toContain('Delete :NSLocalNetworkUsageDescription');
  });

  test.each([
    ['en', 'reads your runs'],
    ['de', 'liest deine Läufe'],
  ])('has every usage string in %s', async (language, words) => {
    const strings = await read(`ios/RunningRoutes/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(allOf(strings, /^(\w+) = ".+";$/gm)).toEqual(USAGE_KEYS);
    expect(strings).toContain(words);
  });

  test('compiles react-native-health with our patch', async () => {
    const source = 'node_modules/react-native-health/RCTAppleHealthKit/RCTAppleHealthKit';
    expect(await read(`${source}.m`)).not.toContain('setBridge:');
    expect(await read(`${source}+Queries.m`)).toContain('--unfinished == 0');
    expect(await read(`${source}+Utils.m`)).toContain('static NSDateFormatter');
  });
});

describe('Android', () => {
  test('asks only for what the app uses', async () => {
    const kept = /<uses-permission android:name="android\.permission\.([\w.]+)"\/>/g;
    expect(allOf(await read(MANIFEST), kept)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'health.READ_DISTANCE',
      'health.READ_EXERCISE',
      'health.READ_EXERCISE_ROUTES',
      'health.READ_HEALTH_DATA_HISTORY',
    ]);
  });

  test('is not backed up, and has what Health Connect and the map need', async () => {
    const manifest = await read(MANIFEST);
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');
    expect(manifest).toContain('android.intent.action.VIEW_PERMISSION_USAGE');
    expect(manifest).toContain('geo.API_KEY" android:value="test-maps-key"');
    expect(await read('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });
});

test.each([
  ['apple', ['StoreBillingModule', 'BackupExclusion']],
  [
    'android',
    [
      'app.runningroutes.billing.StoreBillingModule',
      'expo.modules.healthconnect.HealthConnectPackage',
    ],
  ],
])('Expo links the native modules for %s', async (platform, classes) => {
  const linked = await npx(
    MOBILE,
    `expo-modules-autolinking resolve --platform ${platform} --json`,
  );
  for (const name of classes) expect(linked).toContain(`"${name}"`);
});
