import * as Burnt from 'burnt';
import { Alert } from 'react-native';
import { testOnAndroid, testOnIos } from '../../test/native/platform-test';
import { showToast } from './toast';

jest.mock('burnt', () => ({ toast: jest.fn(), alert: jest.fn() }));

const LONG_MESSAGE = 'This trip could not be saved. Free some storage on your phone and try again.';

test.each([
  ['success', 'done'],
  ['error', 'error'],
])('a short %s message is a toast with the "%s" icon', (kind, preset) => {
  showToast({ message: 'Short message', kind });

  expect(Burnt.toast).toHaveBeenCalledWith({ title: 'Short message', preset, haptic: kind });
});

testOnIos('a long message is shown in the alert view, which wraps', () => {
  showToast({ message: LONG_MESSAGE, kind: 'error' });

  expect(Burnt.alert).toHaveBeenCalledWith({ title: LONG_MESSAGE, preset: 'error' });
});

testOnAndroid('a long message is shown in a dialog', () => {
  const showDialog = jest.spyOn(Alert, 'alert').mockImplementationOnce(() => {});

  showToast({ message: LONG_MESSAGE, kind: 'error' });

  expect(showDialog).toHaveBeenCalledWith('', LONG_MESSAGE);
});
