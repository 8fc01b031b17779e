import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationAccess } from '../services/location';

export function createLocationAccessService() {
  let wasPromptRefused = false;

  async function getPermission(
    foreground: Location.LocationPermissionResponse,
  ): Promise<LocationAccess['permission']> {
    if (foreground.granted) {
      const background = await Location.getBackgroundPermissionsAsync();
      return background.granted ? 'always' : 'whileUsing';
    }
    // `status` is not used: Android also reports an expired "Only this time" grant as denied.
    return foreground.canAskAgain && !wasPromptRefused ? 'undetermined' : 'denied';
  }

  async function getAccess(): Promise<LocationAccess> {
    const foreground = await Location.getForegroundPermissionsAsync();
    return {
      permission: await getPermission(foreground),
      isPrecise:
        foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      isEnabled: await Location.hasServicesEnabledAsync(),
    };
  }

  async function requestForegroundAccess(): Promise<LocationAccess> {
    const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
    // The system reports a final refusal by itself, and the user can reset that in the settings.
    wasPromptRefused = !granted && canAskAgain;
    return getAccess();
  }

  async function requestBackgroundAccess(): Promise<LocationAccess> {
    await Location.requestBackgroundPermissionsAsync();
    return getAccess();
  }

  return { getAccess, requestForegroundAccess, requestBackgroundAccess, openSettings };
}

async function openSettings(): Promise<void> {
  // iOS has no public link to the phone-wide switch, only to the app's own page.
  if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    await Linking.openSettings();
  }
}
