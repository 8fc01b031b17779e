// Expo transpiles only this file; the loader lets it import other TypeScript files.
import 'tsx/cjs';
import { createAppConfig } from '@boat-logging/app/app.config';
import type { ExpoConfig } from 'expo/config';

/** Has its own identifiers, so that it installs beside the production app. */
export default function createDevelopmentConfig(): ExpoConfig {
  return createAppConfig({
    name: 'Boat Logging Dev',
    scheme: 'boatlogging-dev',
    applicationId: 'com.boatlogging.app.dev',
    assetDirectory: '../../app/assets',
    serverProtocols: ['http:', 'https:'],
  });
}
