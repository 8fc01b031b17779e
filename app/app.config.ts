import type { ExpoConfig } from 'expo/config';
import type { BuildSettings } from './src/device/build-settings';

interface AppVariant {
  name: string;
  scheme: string;
  applicationId: string;
  /** The path of `app/assets`, relative to the project. */
  assetDirectory: string;
  /** The URL protocols that SERVER_URL may use. */
  serverProtocols: string[];
}

const BACKGROUND_COLOR = '#0B1F33';

const WHILE_USING_LOCATION_TEXT =
  'Boat Logging uses your location to show your boat on the map, record your trips and share your position when you choose to.';
const ALWAYS_LOCATION_TEXT =
  'Boat Logging uses your location to keep recording a trip, or sharing your position, while the screen is off or you use other apps.';
const CAMERA_TEXT = 'Boat Logging uses the camera to add photos to your trips and posts.';
const PHOTO_LIBRARY_TEXT = 'Boat Logging adds the photos that you choose to your trips and posts.';
const MOTION_TEXT =
  "Boat Logging reads your phone's barometer to log the air pressure during a trip.";

export default function createProductionConfig(): ExpoConfig {
  return createAppConfig({
    name: 'Boat Logging',
    scheme: 'boatlogging',
    applicationId: 'com.boatlogging.app',
    assetDirectory: './assets',
    // Both platforms block cleartext HTTP in release builds.
    serverProtocols: ['https:'],
  });
}

export function createAppConfig(variant: AppVariant): ExpoConfig {
  const googleMapsApiKey = readEnvironmentVariable('GOOGLE_MAPS_API_KEY');
  const buildSettings: BuildSettings = {
    serverUrl: readServerUrl(variant.serverProtocols),
    hasGoogleMapsKey: googleMapsApiKey !== '',
    easProjectId: readEnvironmentVariable('EAS_PROJECT_ID') || undefined,
  };
  const foregroundImage = `${variant.assetDirectory}/foreground-icon.png`;

  return {
    name: variant.name,
    slug: variant.scheme,
    scheme: variant.scheme,
    icon: `${variant.assetDirectory}/icon.png`,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: variant.applicationId,
      // Lets a request for assistance interrupt a Focus mode.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: variant.applicationId,
      adaptiveIcon: {
        foregroundImage,
        monochromeImage: foregroundImage,
        backgroundColor: BACKGROUND_COLOR,
      },
      googleServicesFile: readEnvironmentVariable('GOOGLE_SERVICES_FILE') || undefined,
      permissions: [
        // expo-task-manager schedules persisted jobs, which need this, but does not declare it.
        'android.permission.RECEIVE_BOOT_COMPLETED',
        // Without this, Android 12 and later can delay the float plan's reminder.
        'android.permission.SCHEDULE_EXACT_ALARM',
      ],
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        // expo-sensors declares this for its pedometer.
        'android.permission.ACTIVITY_RECOGNITION',
      ],
    },
    plugins: [
      ['expo-router', { root: 'src/routes' }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: WHILE_USING_LOCATION_TEXT,
          locationAlwaysAndWhenInUsePermission: ALWAYS_LOCATION_TEXT,
          locationAlwaysPermission: ALWAYS_LOCATION_TEXT,
          // The same Info.plist key as expo-sensors' text. False would delete it.
          motionUsagePermission: MOTION_TEXT,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_TEXT,
          photosPermission: PHOTO_LIBRARY_TEXT,
          microphonePermission: false,
        },
      ],
      ['expo-sensors', { motionPermission: MOTION_TEXT }],
      ['expo-notifications', { icon: `${variant.assetDirectory}/notification-icon.png` }],
      [
        'expo-splash-screen',
        { image: foregroundImage, imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ],
    // The EAS CLI, which uploads the push credentials, reads `eas.projectId`.
    extra: { ...buildSettings, eas: { projectId: buildSettings.easProjectId } },
  };
}

function readEnvironmentVariable(name: string): string {
  const environment: Partial<Record<string, string>> = process.env;
  return environment[name]?.trim() ?? '';
}

function readServerUrl(protocols: string[]): string {
  const value = readEnvironmentVariable('SERVER_URL');
  if (value === '') {
    throw new Error(
      'SERVER_URL is not set. Set it in the environment or in a .env file beside app.config.ts, ' +
        'for example SERVER_URL=https://boats.example.com',
    );
  }
  const url = URL.parse(value);
  if (!url || !protocols.includes(url.protocol)) {
    throw new Error(
      `SERVER_URL must be a URL with protocol ${protocols.join(' or ')} but is "${value}".`,
    );
  }
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
}
