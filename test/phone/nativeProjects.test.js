import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { APP } from '../../scripts/run.js';

// What `expo prebuild` generates is as near to a phone as a test gets without Apple's or Google's SDK.

const fromApp = createRequire(join(APP, 'package.json'));
const { AndroidConfig, IOSConfig } = fromApp('expo/config-plugins');
const plist = createRequire(fromApp.resolve('expo/config-plugins'))('@expo/plist').default;

const TONES = ['critical.wav', 'routine.wav'];
const root = await mkdtemp(join(tmpdir(), 'vmm-prebuild-'));
const read = (path) => readFile(path, 'utf8');
const readPlist = async (path) => plist.parse(await read(path));
const names = (elements = []) => elements.map(({ $ }) => $['android:name']);

before(async () => {
  for (const name of ['app.json', 'package.json', 'assets']) {
    await cp(join(APP, name), join(root, name), { recursive: true });
  }
  await symlink(join(APP, 'node_modules'), join(root, 'node_modules'), 'junction');
  const args = [fromApp.resolve('expo/bin/cli'), 'prebuild', '--no-install'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await promisify(execFile)(process.execPath, args, { cwd: root, env });
});
after(() => rm(root, { recursive: true, force: true }));

const info = () => readPlist(IOSConfig.Paths.getInfoPlistPath(root));

test('iOS: the app has a scene, without which it crashes at launch on iOS 27', async () => {
  const { UISceneConfigurations } = (await info()).UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});

test('iOS: it may sync in the background, opens its links, and asks for nothing private', async () => {
  const settings = await info();
  assert.ok(settings.UIBackgroundModes.includes('processing'));
  assert.deepEqual(settings.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
  assert.ok(settings.CFBundleURLTypes[0].CFBundleURLSchemes.includes('vmm'));
  assert.equal(settings.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.deepEqual(
    Object.keys(settings).filter((key) => key.endsWith('UsageDescription')),
    [],
  );
});

test('iOS: it may post time-sensitive notifications, and has both tones', async () => {
  const entitlements = await readPlist(IOSConfig.Entitlements.getEntitlementsPath(root));
  assert.equal(entitlements['com.apple.developer.usernotifications.time-sensitive'], true);
  const project = await read(IOSConfig.Paths.getPBXProjectPath(root));
  for (const tone of TONES) assert.ok(project.includes(`${tone} in Resources`), tone);
});

const manifestIn = async (path) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(join(path, 'AndroidManifest.xml')))
    .manifest;
const MAIN = join(root, 'android/app/src/main');

test('Android: it may use the network, notify and vibrate, and no more', async () => {
  // Gradle adds each library's own manifest to the app's.
  const library = await manifestIn(join(APP, 'node_modules/expo-notifications/android/src/main'));
  const permissions = [await manifestIn(MAIN), library]
    .flatMap((manifest) => manifest['uses-permission'])
    .filter(({ $ }) => $['tools:node'] !== 'remove');
  const wanted = ['INTERNET', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE'];
  assert.deepEqual(
    names(permissions).sort(),
    wanted.map((name) => `android.permission.${name}`),
  );
});

test('Android: it opens its links, refuses plain HTTP, and keeps the token out of backups', async () => {
  const [{ $: settings, activity }] = (await manifestIn(MAIN)).application;
  const links = activity[0]['intent-filter'].find(({ data }) => data);
  assert.equal(links.data[0].$['android:scheme'], 'vmm');
  assert.ok(names(links.category).includes('android.intent.category.BROWSABLE'));
  assert.equal(activity[0].$['android:launchMode'], 'singleTask');
  assert.notEqual(settings['android:usesCleartextTraffic'], 'true');
  assert.match(settings['android:dataExtractionRules'], /secure_store/);
  assert.match(settings['android:fullBackupContent'], /secure_store/);
});

test('Android: it has both tones and the notification icon', async () => {
  assert.deepEqual(await readdir(join(MAIN, 'res/raw')), TONES);
  assert.ok((await readdir(join(MAIN, 'res/drawable-xxhdpi'))).includes('notification_icon.png'));
});
