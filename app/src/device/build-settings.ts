import Constants from 'expo-constants';

/** The values that app.config.ts embeds in the build as `extra`. */
export interface BuildSettings {
  serverUrl: string;
  hasGoogleMapsKey: boolean;
}

export function getBuildSettings(): BuildSettings {
  const extra: Record<string, unknown> = Constants.expoConfig?.extra ?? {};
  if (typeof extra.serverUrl !== 'string') {
    throw new Error('The app config has no extra.serverUrl. Set SERVER_URL and rebuild the app.');
  }
  return { serverUrl: extra.serverUrl, hasGoogleMapsKey: extra.hasGoogleMapsKey === true };
}
