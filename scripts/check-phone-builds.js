// Generates the native projects in a temporary copy, which needs no SDK, and checks their settings.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import {
  removeScratchFolders,
  scratchFolder,
} from '../backend/test/support/environment.js';

const root = path.join(import.meta.dirname, '..');
const app = path.join(root, 'mobile');
const copy = path.join(scratchFolder(), 'mobile');
const read = (file) => readFileSync(path.join(copy, file), 'utf8');

const expo = (cwd, ...args) =>
  spawnSync(
    process.execPath,
    [path.join(root, 'node_modules/expo/bin/cli'), ...args],
    {
      cwd,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: '',
      },
    },
  );

function generateProjects() {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(path.join(app, name), path.join(copy, name), { recursive: true });
  symlinkSync(
    path.join(root, 'node_modules'),
    path.join(copy, '../node_modules'),
  );
  const { status, stderr } = expo(copy, 'prebuild', '--no-install');
  assert.equal(status, 0, stderr);
}

function checkIos() {
  const info = read('ios/PeerPeer/Info.plist');
  assert.match(info, /UIApplicationSceneManifest/);
  assert.match(info, /ExpoLocalization_supportsRTL<\/key>\s*<false/);
  assert.match(info, /<string>peerpeer<\/string>/);
  assert.doesNotMatch(info, /NSFaceIDUsageDescription|NSMicrophoneUsage/);
  assert.doesNotMatch(
    read('ios/PeerPeer/PeerPeer.entitlements'),
    /aps-environment/,
  );
}

function checkAndroid() {
  const readMain = (file) => read(`android/app/src/main/${file}`);
  const manifest = readMain('AndroidManifest.xml');
  assert.match(manifest, /SYSTEM_ALERT_WINDOW" tools:node="remove"/);
  assert.match(readMain('res/values/strings.xml'), /supportsRTL[^>]*>false/);
  assert.match(manifest, /android:scheme="peerpeer"/);
  assert.match(readMain('res/values/styles.xml'), /Theme\.SplashScreen/);
  const colours = readMain('res/values/colors.xml');
  assert.match(colours, /splashscreen_background">#332c9e/);
  assert.match(colours, /activityBackground">#0a0a0a/);
}

function checkReleaseNeedsAddress() {
  const { status, stderr } = expo(
    app,
    'export',
    '-p',
    'android',
    '--output-dir',
    'dist-native/refused',
  );
  assert.notEqual(status, 0);
  assert.match(stderr, /A release needs EXPO_PUBLIC_API_URL/);
}

try {
  generateProjects();
  checkIos();
  checkAndroid();
  checkReleaseNeedsAddress();
  console.log('The iOS and Android projects have the right settings.');
} finally {
  removeScratchFolders();
}
