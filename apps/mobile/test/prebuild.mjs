// Generates the Xcode and Gradle projects, which takes no SDK, and checks what a build would read.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const require = createRequire(import.meta.url);
const { default: plist } = require('@expo/plist');
const APP = fileURLToPath(new URL('..', import.meta.url));
const SOURCES = ['app.config.ts', 'package.json', 'react-native.config.js', 'assets'];
const IOS = 'ios/ReceiptSplitting';

const node = (args, cwd, settings) =>
  promisify(execFile)(process.execPath, args, {
    cwd,
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_GIT_STATUS: '1',
      ...settings,
    },
  });
const expo = (args, ...rest) => node([require.resolve('expo/bin/cli'), ...args], ...rest);

/** Works on a copy, since prebuild rewrites package.json and a developer may have projects. */
async function prebuild(t, settings, files = {}) {
  mkdirSync(join(APP, 'dist'), { recursive: true });
  const copy = mkdtempSync(join(APP, 'dist/prebuild-'));
  t.after(() => rmSync(copy, { recursive: true }));
  for (const name of SOURCES) cpSync(join(APP, name), join(copy, name), { recursive: true });
  for (const [name, text] of Object.entries(files)) writeFileSync(join(copy, name), text);
  const template = join(require.resolve('expo/package.json'), '../template.tgz');
  await expo(['prebuild', '--no-install', '--template', template], copy, settings);

  const read = (path) => readFileSync(join(copy, path), 'utf8');
  const autolinking = [require.resolve('expo/bin/autolinking'), 'react-native-config', '--json'];
  const linked = async (platform) => {
    const { stdout } = await node([...autolinking, '--platform', platform], copy, settings);
    return Object.keys(JSON.parse(stdout).dependencies);
  };
  const project = {
    read,
    info: plist.parse(read(`${IOS}/Info.plist`)),
    entitlements: { ...plist.parse(read(`${IOS}/ReceiptSplitting.entitlements`)) },
    pods: JSON.parse(read('ios/Podfile.properties.json')),
    manifest: read('android/app/src/main/AndroidManifest.xml'),
    linked: await Promise.all(['ios', 'android'].map(linked)),
  };
  checkEveryBuild(project);
  return project;
}

function checkEveryBuild({ info, manifest, read, linked }) {
  assert.ok(info.UIApplicationSceneManifest.UISceneConfigurations);
  assert.match(read(`${IOS}/AppDelegate.swift`), /ExpoReactNativeFactoryProvider/);
  assert.match(info.NSCameraUsageDescription, /receipt/);
  assert.ok(info.CFBundleLocalizations.includes('hi'));
  assert.match(read(`${IOS}/Supporting/de.lproj/InfoPlist.strings`), /NSCamera.*Beleg/);
  assert.match(read('android/app/src/main/res/xml/locales_config.xml'), /android:name="fr"/);
  assert.equal(info.NSMicrophoneUsageDescription, undefined);
  assert.ok(schemesOf(info).includes('receipt-splitting'));
  assert.match(manifest, /android:scheme="receipt-splitting"/);
  assert.match(manifest, /SYSTEM_ALERT_WINDOW" tools:node="remove"/);
  assert.doesNotMatch(manifest, /RECORD_AUDIO"(?! tools:node="remove")/);
  for (const modules of linked) assert.ok(modules.includes('react-native-keychain'));
}

const schemesOf = (info) => info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
const hasFirebase = (modules) => modules.includes('@react-native-firebase/crashlytics');

describe('the native projects', { concurrency: 2 }, () => {
  test('with no settings, a free team can sign the app, and Firebase is absent', async (t) => {
    const { entitlements, pods, manifest, linked, read } = await prebuild(t, {});
    assert.deepEqual(entitlements, {});
    assert.equal(pods['ios.useFrameworks'], undefined);
    assert.deepEqual(linked.map(hasFirebase), [false, false]);
    assert.doesNotMatch(manifest, /autoVerify/);
    assert.doesNotMatch(read('android/app/build.gradle'), /google-services|crashlytics/);
  });

  test('with a server, providers and Firebase, each is declared and linked once', async (t) => {
    const { info, entitlements, pods, manifest, linked, read } = await prebuild(
      t,
      {
        API_URL: 'https://bills.example.com',
        APP_ID: 'com.example.bills',
        GOOGLE_IOS_CLIENT_ID: '123.apps.googleusercontent.com',
        GOOGLE_SERVICES_JSON: './firebase.json.txt',
        GOOGLE_SERVICES_PLIST: './firebase.plist',
      },
      { 'firebase.json.txt': '{}', 'firebase.plist': plist.build({ GOOGLE_APP_ID: '1:1:ios:1' }) },
    );
    assert.deepEqual(entitlements, {
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': [
        'applinks:bills.example.com',
        'webcredentials:bills.example.com',
      ],
    });
    assert.ok(schemesOf(info).includes('com.googleusercontent.apps.123'));
    assert.match(read('ios/Podfile'), /^\$RNFirebaseDisableSPM = true$/m);
    assert.equal(pods['ios.useFrameworks'], 'static');
    assert.deepEqual(JSON.parse(pods['ios.forceStaticLinking']), ['RNFBApp', 'RNFBCrashlytics']);
    // Firebase's plugin places this by a line that the scene life cycle removes.
    assert.match(read(`${IOS}/AppDelegate.swift`), /FirebaseApp\.configure\(\)/);
    assert.deepEqual(linked.map(hasFirebase), [true, true]);
    assert.match(
      manifest,
      /autoVerify="true"[^]*host="bills\.example\.com" android:pathPrefix="\/b\/"/,
    );
    assert.match(read('android/app/build.gradle'), /applicationId 'com\.example\.bills'/);
    assert.match(read('android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);
  });

  test('a release does not bundle without its server’s address', async () => {
    const bundling = expo(['export', '--platform', 'ios', '--output-dir', 'dist/refused'], APP);
    await assert.rejects(bundling, ({ stderr }) => stderr.includes('A release needs API_URL'));
  });
});
