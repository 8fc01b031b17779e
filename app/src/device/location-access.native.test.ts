import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { testOnAndroid, testOnIos } from '../../test/native/platform-test';
import { createLocationAccessService } from './location-access';

jest.mock('expo-location');

const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const DENIED_CAN_ASK_AGAIN = { ...DENIED, canAskAgain: true };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const GRANTED_PRECISE = {
  ...GRANTED,
  [Platform.OS]: { accuracy: Platform.select({ ios: 'full', android: 'fine' }) },
};
const GRANTED_APPROXIMATE = {
  ...GRANTED,
  [Platform.OS]: { accuracy: Platform.select({ ios: 'reduced', android: 'coarse' }) },
};

let service;

function setSystemState({ foreground = GRANTED_PRECISE, background = DENIED, isEnabled = true }) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
}

function answerForegroundPrompt(foreground) {
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => {
    setSystemState({ foreground });
    return foreground;
  });
  return service.requestForegroundAccess();
}

beforeEach(() => {
  setSystemState({ foreground: UNDETERMINED });
  service = createLocationAccessService();
});

describe('getAccess', () => {
  test.each([
    ['undetermined', UNDETERMINED, UNDETERMINED],
    ['denied', DENIED, DENIED],
    ['whileUsing', GRANTED_PRECISE, DENIED],
    ['always', GRANTED_PRECISE, GRANTED],
  ])('reports the permission "%s"', async (permission, foreground, background) => {
    setSystemState({ foreground, background });

    expect(await service.getAccess()).toEqual({ permission, isPrecise: true, isEnabled: true });
  });

  test('reports approximate location as not precise', async () => {
    setSystemState({ foreground: GRANTED_APPROXIMATE });

    expect(await service.getAccess()).toMatchObject({ isPrecise: false });
  });

  test('reports location that is switched off', async () => {
    setSystemState({ isEnabled: false });

    expect(await service.getAccess()).toMatchObject({ isEnabled: false });
  });

  testOnAndroid('reports an expired one-time grant as undetermined', async () => {
    setSystemState({ foreground: DENIED_CAN_ASK_AGAIN });

    expect(await service.getAccess()).toMatchObject({ permission: 'undetermined' });
  });
});

describe('prompts', () => {
  test('accepting the foreground prompt gives "whileUsing"', async () => {
    const access = await answerForegroundPrompt(GRANTED_PRECISE);

    expect(access).toMatchObject({ permission: 'whileUsing' });
  });

  testOnAndroid('a first refusal is reported as denied', async () => {
    await answerForegroundPrompt(DENIED_CAN_ASK_AGAIN);

    expect(await service.getAccess()).toMatchObject({ permission: 'denied' });
  });

  test('a refusal that is reset in the settings is undetermined again', async () => {
    await answerForegroundPrompt(DENIED);

    setSystemState({ foreground: UNDETERMINED });

    expect(await service.getAccess()).toMatchObject({ permission: 'undetermined' });
  });

  test('accepting the background prompt gives "always"', async () => {
    Location.requestBackgroundPermissionsAsync.mockImplementation(async () => {
      setSystemState({ background: GRANTED });
      return GRANTED;
    });

    expect(await service.requestBackgroundAccess()).toMatchObject({ permission: 'always' });
  });
});

describe('openSettings', () => {
  test("opens the app's page when permission is denied", async () => {
    setSystemState({ foreground: DENIED });

    await service.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  testOnAndroid('opens the location page when location is switched off', async () => {
    setSystemState({ isEnabled: false });

    await service.openSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  testOnIos("opens the app's page when location is switched off", async () => {
    setSystemState({ isEnabled: false });

    await service.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
