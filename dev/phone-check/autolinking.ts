import assert from 'node:assert/strict';
import {
  DEVELOPMENT_PROJECT_DIRECTORY,
  PLATFORMS,
  PRODUCTION_PROJECT_DIRECTORY,
  runExpoTool,
  type Platform,
} from './expo-projects';
import { assertIncludesAll } from './assert-includes-all';

const DEVELOPMENT_CLIENT = 'expo-dev-client';

const SHARED_PACKAGES = [
  '@nozbe/watermelondb',
  '@react-native-community/netinfo',
  'expo-constants',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linear-gradient',
  'expo-localization',
  'expo-location',
  'expo-notifications',
  'expo-print',
  'expo-secure-store',
  'expo-sensors',
  'expo-sharing',
  'expo-task-manager',
  'react-native-compressor',
  'react-native-maps',
  'react-native-svg',
];

const REQUIRED_PACKAGES = {
  // burnt has native code only on iOS, and WatermelonDB's podspec depends on simdjson.
  ios: [...SHARED_PACKAGES, 'burnt', '@nozbe/simdjson'],
  android: SHARED_PACKAGES,
};

export async function checkAutolinking(): Promise<void> {
  for (const platform of PLATFORMS) {
    const production = await listLinkedPackages(PRODUCTION_PROJECT_DIRECTORY, platform);
    const development = await listLinkedPackages(DEVELOPMENT_PROJECT_DIRECTORY, platform);

    assertIncludesAll(production, REQUIRED_PACKAGES[platform], `The ${platform} production build`);
    assertIncludesAll(
      development,
      [...production, DEVELOPMENT_CLIENT],
      `The ${platform} development build`,
    );
    assert(
      !production.includes(DEVELOPMENT_CLIENT),
      `The ${platform} production build links ${DEVELOPMENT_CLIENT}.`,
    );
    console.log(`Autolinking, ${platform}: ${production.length} native packages in both builds.`);
  }
}

async function listLinkedPackages(projectDirectory: string, platform: Platform): Promise<string[]> {
  async function runAutolinking(command: string): Promise<unknown> {
    const args = [command, '--platform', platform, '--json'];
    return JSON.parse(await runExpoTool('autolinking', args, projectDirectory));
  }

  const { modules } = (await runAutolinking('resolve')) as { modules: { packageName: string }[] };
  const { dependencies } = (await runAutolinking('react-native-config')) as {
    dependencies: object;
  };
  const expoPackages = modules.map(({ packageName }) => packageName);
  return [...new Set([...expoPackages, ...Object.keys(dependencies)])];
}
