import configPlugins from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import plist from 'plist';
import { assertIncludesAll } from './assert-includes-all';
import {
  DEVELOPMENT_PROJECT_DIRECTORY,
  PRODUCTION_PROJECT_DIRECTORY,
  REPOSITORY_DIRECTORY,
  runExpoTool,
} from './expo-projects';

const { AndroidConfig, IOSConfig } = configPlugins;

// CAMERA and POST_NOTIFICATIONS are absent here: Gradle merges them from the libraries' manifests.
const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
];

/** Libraries ask for these, and the app does not use them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.RECORD_AUDIO',
];

const IOS_USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const PLUGIN_DEFAULT_TEXT_PREFIX = 'Allow $(PRODUCT_NAME)';

// One build has a Maps key and the other has none, which covers both cases.
const BUILDS = [
  { name: 'production', directory: PRODUCTION_PROJECT_DIRECTORY, mapsKey: 'example-key' },
  { name: 'development', directory: DEVELOPMENT_PROJECT_DIRECTORY, mapsKey: null },
];

export async function checkNativeConfig(temporaryDirectory: string): Promise<void> {
  for (const { name, directory, mapsKey } of BUILDS) {
    const copyDirectory = await copyProjectConfig(directory, temporaryDirectory);
    await runExpoTool('cli', ['prebuild', '--no-install'], copyDirectory, {
      GOOGLE_MAPS_API_KEY: mapsKey ?? '',
    });
    await checkAndroidManifest(copyDirectory, `The ${name} AndroidManifest.xml`, mapsKey);
    await checkInfoPlist(copyDirectory, `The ${name} Info.plist`);
    console.log(`Native config, ${name}: permissions and background modes are declared.`);
  }
}

/** Prebuild rewrites package.json and the native directories, so it runs on a copy. */
async function copyProjectConfig(
  projectDirectory: string,
  temporaryDirectory: string,
): Promise<string> {
  const rootDirectory = await mkdtemp(path.join(temporaryDirectory, 'prebuild-'));
  // The copy keeps the repository's layout, because a config names its assets by relative path.
  const getCopyPath = (sourcePath: string) =>
    path.join(rootDirectory, path.relative(REPOSITORY_DIRECTORY, sourcePath));
  for (const sourcePath of [
    path.join(projectDirectory, 'package.json'),
    path.join(projectDirectory, 'app.config.ts'),
    path.join(PRODUCTION_PROJECT_DIRECTORY, 'assets'),
  ]) {
    await cp(sourcePath, getCopyPath(sourcePath), { recursive: true });
  }
  const copyDirectory = getCopyPath(projectDirectory);
  await symlink(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
  );
  return copyDirectory;
}

async function checkAndroidManifest(
  projectDirectory: string,
  subject: string,
  expectedMapsKey: string | null,
): Promise<void> {
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory);
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);

  const permissionElements = document.manifest['uses-permission'] ?? [];
  const permissions = permissionElements
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']);
  assertIncludesAll(permissions, ANDROID_PERMISSIONS, subject);
  const blockedPermissions = permissionElements
    .filter((element) => element.$['tools:node'] === 'remove')
    .map((element) => element.$['android:name']);
  assertIncludesAll(
    blockedPermissions,
    BLOCKED_ANDROID_PERMISSIONS,
    `${subject}'s list of blocked permissions`,
  );

  const mapsKey = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
    document,
    'com.google.android.geo.API_KEY',
  );
  assert(
    mapsKey === expectedMapsKey,
    `${subject} has the Maps key ${String(mapsKey)}; expected ${String(expectedMapsKey)}.`,
  );
}

async function checkInfoPlist(projectDirectory: string, subject: string): Promise<void> {
  const xml = await readFile(IOSConfig.Paths.getInfoPlistPath(projectDirectory), 'utf8');
  const infoPlist = plist.parse(xml) as { UIBackgroundModes?: string[] };

  assertIncludesAll(
    infoPlist.UIBackgroundModes ?? [],
    ['location'],
    `${subject}'s UIBackgroundModes`,
  );
  assertIncludesAll(Object.keys(infoPlist), IOS_USAGE_DESCRIPTION_KEYS, subject);
  assert(
    !xml.includes(PLUGIN_DEFAULT_TEXT_PREFIX),
    `${subject} has a plugin's default permission text, starting "${PLUGIN_DEFAULT_TEXT_PREFIX}".`,
  );
}
