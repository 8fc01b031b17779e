import Constants from 'expo-constants';

/** The values that app.config.ts embeds in the build as `extra`. */
export interface BuildSettings {
  serverUrl: string;
  hasGoogleMapsKey: boolean;
  /** Without it, the app receives no push notifications. */
  easProjectId?: string;
}

export function getBuildSettings(): BuildSettings {
  const extra: Record<string, unknown> = Constants.expoConfig?.extra ?? {};
  if (typeof extra.serverUrl !== 'string') {
    throw new Error('The app config has no extra.serverUrl. Set SERVER_URL and rebuild the app.');
  }
  return {
    serverUrl: extra.serverUrl,
    hasGoogleMapsKey: extra.hasGoogleMapsKey === true,
    easProjectId: typeof extra.easProjectId === 'string' ? extra.easProjectId : undefined,
  };
}
