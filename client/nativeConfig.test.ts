import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const projectDirectory = mkdtempSync(join(tmpdir(), 'mewtrition-native-'));

function runExpo(...args) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

// Prebuild writes into the project, so both commands run in a copy.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(__dirname, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(join(__dirname, '../node_modules'), join(projectDirectory, 'node_modules'), 'junction');
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('expo config --type introspect', () => {
  let android;
  let ios;

  beforeAll(() => {
    ({ android, ios } = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))._internal.modResults);
  });

  function listAndroidPermissions({ isRemoved }) {
    return android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('Android requests only the camera, the network and vibration', () => {
    expect(listAndroidPermissions({ isRemoved: false })).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  });

  test('Android removes the microphone, storage and overlay permissions that libraries add', () => {
    expect(listAndroidPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android cloud backup is off', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test("Android removes the service that uploads the barcode scanner's metrics", () => {
    expect(android.manifest.manifest.application[0].service).toContainEqual({
      $: { 'android:name': expect.stringMatching(/\.TransportBackendDiscovery$/), 'tools:node': 'remove' },
    });
  });

  test('the Android storage limit is 200 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  test('iOS explains the camera and the photo library, and asks for nothing else', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('barcode'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('stays on this phone'),
    });
  });
});

describe('expo prebuild', () => {
  beforeAll(() => {
    runExpo('prebuild', '--no-install');
  });

  test('the app delegate excludes the document directory from backup during launch', () => {
    const source = readFileSync(join(projectDirectory, 'ios/Mewtrition/AppDelegate.swift'), 'utf8');
    const [, launchBody] = source.split('didFinishLaunchingWithOptions');

    expect(launchBody).toMatch(/\.documentDirectory[^]*isExcludedFromBackup = true[^]*setResourceValues/);
  });

  test.each([
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'android/app/src/main/res/drawable-night-xxxhdpi/splashscreen_logo.png',
    'ios/Mewtrition/Supporting/ja.lproj/InfoPlist.strings',
  ])('%s is generated', (path) => {
    expect(existsSync(join(projectDirectory, path))).toBe(true);
  });
});
