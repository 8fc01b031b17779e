import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { setUpTestPhones } from '../../../test/test-phone';
import { updateSettings } from '../accounts/actions';
import { observeVisibilityStatus } from './visibility-status';

const { signUp } = await setUpTestPhones();

const getStatus = (phone) => firstValueFrom(observeVisibilityStatus(phone.account));

async function createOfflinePhone(visibility) {
  const { phone } = await signUp();
  await updateSettings(phone.account, { visibility });
  await phone.runSync();
  phone.setOnline(false);
  return phone;
}

test('hiding is pending until the server confirms it', async () => {
  const phone = await createOfflinePhone('public');

  await updateSettings(phone.account, { visibility: 'hidden' });
  expect(await getStatus(phone)).toBe('hiding');

  await phone.runSync();
  expect(await getStatus(phone)).toBe('hidden');
});

test('another unsent setting leaves a hidden user hidden', async () => {
  const phone = await createOfflinePhone('hidden');

  await updateSettings(phone.account, { units: 'metric' });

  expect(await getStatus(phone)).toBe('hidden');
});
