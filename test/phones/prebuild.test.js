import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { ROOT } from '../../dev/environment.js';
import { createTempDirectory, readMatchingFiles, runExpo } from './project.js';

/** Each permission that the Android app may request, mapped to the feature that needs it. */
const ANDROID_PERMISSIONS = {
  ACCESS_NETWORK_STATE: 'sync on reconnect',
  ACCESS_WIFI_STATE: 'sync on reconnect',
  CAMERA: 'diary photos',
  INTERNET: 'sync',
  POST_NOTIFICATIONS: 'reminders',
  RECEIVE_BOOT_COMPLETED: 'reminders after a reboot',
  SCHEDULE_EXACT_ALARM: 'exact reminder times',
  VIBRATE: 'haptics',
  WRITE_EXTERNAL_STORAGE: 'diary photos before Android 10',
};

const projectDirectory = await createTempDirectory();

const readProjectFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readInfoPlist = () => readProjectFile('ios/Cradlenote/Info.plist');
const readAppManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');
const readEntitlements = () =>
  readMatchingFiles(path.join(projectDirectory, 'ios'), /\.entitlements$/);

/** Returns the permissions in the manifests of the app and its direct dependencies, less removals. */
const listAndroidPermissions = () => {
  const dependencies = Object.keys(JSON.parse(readProjectFile('package.json')).dependencies);
  const tags = ['android/app', ...dependencies.map((name) => `node_modules/${name}/android`)]
    .map((moduleDirectory) => `${moduleDirectory}/src/main/AndroidManifest.xml`)
    .filter((filePath) => existsSync(path.join(projectDirectory, filePath)))
    .flatMap((filePath) => readProjectFile(filePath).match(/<uses-permission[^>]*>/g) ?? []);
  const parseName = (tag) => tag.match(/permission\.(\w+)"/)[1];
  const removedNames = tags.filter((tag) => tag.includes('"remove"')).map(parseName);
  const requestedNames = tags.map(parseName).filter((name) => !removedNames.includes(name));
  return [...new Set(requestedNames)].sort();
};

describe('expo prebuild', () => {
  before(async () => {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      await cp(path.join(ROOT, name), path.join(projectDirectory, name), { recursive: true });
    }
    await symlink(path.join(ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
    const templatePath = path.join(ROOT, 'node_modules/expo/template.tgz');
    await runExpo(['prebuild', '--no-install', '--template', templatePath], {
      cwd: projectDirectory,
    });
  });

  test('iOS has a widget extension target', () => {
    const project = readProjectFile('ios/Cradlenote.xcodeproj/project.pbxproj');
    assert.match(project, /product-type\.app-extension/);
    assert.match(readProjectFile('ios/ExpoWidgetsTarget/Glance.swift'), /systemMedium/);
  });

  test('the iOS app and widget share an app group', async () => {
    const entitlements = await readEntitlements();
    const groupMembers = entitlements.filter((text) => text.includes('group.app.cradlenote'));
    assert.equal(groupMembers.length, 2);
  });

  test('iOS has no push entitlement', async () => {
    assert.doesNotMatch((await readEntitlements()).join(), /aps-environment/);
  });

  test('iOS declares only the permissions in use', () => {
    const names = readInfoPlist().match(/(?<=<key>NS)\w+(?=UsageDescription)/g);
    // expo-dev-client adds LocalNetwork, and strips it from release builds.
    assert.deepEqual(names.sort(), ['Camera', 'LocalNetwork', 'PhotoLibrary']);
  });

  test('iOS enables background processing', () => {
    assert.match(readInfoPlist(), /<string>processing<\/string>/);
  });

  test('Android declares the widget receiver', () => {
    assert.match(readAppManifest(), /<receiver android:name="\.widget\.Glance"/);
  });

  test('Android declares only the permissions in use', () => {
    assert.deepEqual(listAndroidPermissions(), Object.keys(ANDROID_PERMISSIONS));
  });

  test('both platforms register the deep link scheme', () => {
    assert.match(readInfoPlist(), /<string>cradlenote<\/string>/);
    assert.match(readAppManifest(), /android:scheme="cradlenote"/);
  });
});
