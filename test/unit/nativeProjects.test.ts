import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Generates both native projects from Expo's own template, in a folder of their own. Nothing is compiled.
const root = path.join(__dirname, '../..');
const project = fs.mkdtempSync(path.join(tmpdir(), 'backsight-'));
const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts'])
    fs.copyFileSync(path.join(root, name), path.join(project, name));
  for (const name of ['node_modules', 'assets', 'plugins', 'src'])
    fs.symlinkSync(path.join(root, name), path.join(project, name));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});
afterAll(() => fs.rmSync(project, { recursive: true }));

test('iOS has scenes, and starts JavaScript without one only for a background fix', () => {
  expect(read('ios/Backsight/Info.plist')).toContain('UIApplicationSceneManifest');
  expect(read('ios/Backsight/AppDelegate.swift').match(/.*\n.*startReactNative.*/g)).toEqual([
    expect.stringMatching(/\[\.location\] != nil[^]*in: nil/),
  ]);
});

test('Android drops an old "Open with" before anything reads it', () => {
  expect(read('android/app/src/main/java/app/backsight/MainActivity.kt')).toMatch(
    /fun onCreate[^}]*intent\.data = null[^}]*super\.onCreate/,
  );
});

test('the oldest systems are Android 8 and iOS 16.4, and neither mirrors the layout', () => {
  expect(read('android/gradle.properties')).toContain('android.minSdkVersion=26');
  expect(read('ios/Podfile.properties.json')).toContain('"ios.deploymentTarget": "16.4"');
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(/supportsRTL[^>]*>false/);
  expect(read('ios/Backsight/Info.plist')).toMatch(/supportsRTL<\/key>\s*<false/);
});
