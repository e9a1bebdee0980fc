// Generates both native projects in a scratch folder and checks what they ask for.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync
} from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE'
];
const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription'
];
const IOS_NAME = 'ShootingSportTraining';

const app = dirname(dirname(fileURLToPath(import.meta.url)));
const scratch = join(app, '.cache', 'prebuild');
const read = (...path) => readFileSync(join(scratch, ...path), 'utf8');

function prebuild() {
  mkdirSync(scratch, { recursive: true });

  for (const name of ['app.config.ts', 'package.json', 'assets', 'src']) {
    cpSync(join(app, name), join(scratch, name), { recursive: true });
  }

  symlinkSync(
    join(app, 'node_modules'),
    join(scratch, 'node_modules'),
    'junction'
  );
  execSync('expo prebuild --no-install', {
    cwd: scratch,
    stdio: 'inherit',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  });
}

function checkAndroid() {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  // Gradle merges in the manifest of each native module.
  const ofModules = Object.keys(JSON.parse(read('package.json')).dependencies)
    .map(name =>
      join('node_modules', name, 'android/src/main/AndroidManifest.xml')
    )
    .filter(path => existsSync(join(scratch, path)))
    .map(path => read(path));
  const tags = [manifest, ...ofModules]
    .join('')
    .match(/<uses-permission[^>]*>/g);
  const nameOf = tag => /name="[^"]*\.(\w+)"/.exec(tag)[1];
  const blocked = tags
    .filter(tag => tag.includes('tools:node="remove"'))
    .map(nameOf);
  const asked = new Set(
    tags.map(nameOf).filter(name => !blocked.includes(name))
  );

  assert.deepEqual([...asked].sort(), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);

  const debugSigned = read('android/app/build.gradle').matchAll(
    /(\w+) \{[^{}]*signingConfig signingConfigs\.debug/g
  );

  assert.deepEqual(
    [...debugSigned].map(([, buildType]) => buildType),
    ['debug']
  );
}

function checkIos() {
  const plist = read('ios', IOS_NAME, 'Info.plist');

  assert.deepEqual(
    plist.match(/NS\w+UsageDescription/g).sort(),
    IOS_PERMISSIONS
  );
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  assert.doesNotMatch(
    read('ios', IOS_NAME, `${IOS_NAME}.entitlements`),
    /<key>/
  );
}

/** A notification whose sound is missing falls back to the system's chime. */
function checkSounds() {
  const project = read('ios', `${IOS_NAME}.xcodeproj`, 'project.pbxproj');

  for (const name of readdirSync(join(app, 'assets/tones'))) {
    assert.ok(project.includes(`${name} in Resources`), `iOS lacks ${name}`);
    assert.ok(
      existsSync(join(scratch, 'android/app/src/main/res/raw', name)),
      `Android lacks ${name}`
    );
  }
}

const clean = () => rmSync(scratch, { recursive: true, force: true });

try {
  clean();
  prebuild();
  checkAndroid();
  checkIos();
  checkSounds();
  console.log('Both projects ask only for the permissions in use.');
} finally {
  clean();
}
