import * as Burnt from 'burnt';
import { Alert, Platform } from 'react-native';
import type { Toast } from '../services/services';

// Android shows at most two lines, for about 2 s. iOS truncates to one line of about 180 points.
const MAX_TOAST_LENGTH = Platform.OS === 'android' ? 48 : 26;

export function showToast({ message, kind }: Toast): void {
  const preset = kind === 'success' ? 'done' : 'error';
  if (message.length <= MAX_TOAST_LENGTH) {
    Burnt.toast({ title: message, preset, haptic: kind });
  } else if (Platform.OS === 'android') {
    // Burnt.alert wraps its title on iOS, but is only another toast on Android.
    Alert.alert('', message);
  } else {
    Burnt.alert({ title: message, preset });
  }
}
