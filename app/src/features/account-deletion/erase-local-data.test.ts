import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { PASSWORD } from '../../../../server/test/api-client';
import { BOAT_DETAILS, loseResponse, setUpTestPhones } from '../../../test/test-phone';
import { NetworkError } from '../../api/errors';
import { getPhotoPath } from '../photos/photo-files';

const { signUpWithBoat, signUpAndStartTrip } = await setUpTestPhones();

function deleteAccount({ phone, email }, password = PASSWORD) {
  return phone.auth.deleteAccount({ userId: phone.account.userId, email, password });
}

/** The names of the phone's files that contain one of `markers`. */
function searchFiles({ directory }, markers) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .filter(({ parentPath, name }) =>
      markers.some((marker) => readFileSync(join(parentPath, name)).includes(marker)),
    )
    .map(({ name }) => name);
}

function writePhoto({ device }, userId, content) {
  const path = getPhotoPath(userId, { photoId: 'sunset', size: 'full' });
  return device.services.files.writeFile(path, Buffer.from(content));
}

test("no file keeps the account's records, photos or tokens", async () => {
  const { phone, email } = await signUpAndStartTrip();
  await writePhoto(phone, phone.account.userId, 'photo bytes');
  const markers = [email, phone.account.userId, BOAT_DETAILS.name, 'photo bytes'];
  expect(searchFiles(phone, markers).length).toBeGreaterThanOrEqual(3);
  await deleteAccount({ phone, email });
  expect(searchFiles(phone, markers)).toEqual([]);
});

test("another account's files stay on the phone", async () => {
  const { phone, email } = await signUpWithBoat();
  await writePhoto(phone, 'other-user', 'other photo');
  await deleteAccount({ phone, email });
  expect(searchFiles(phone, ['other photo'])).toEqual(['sunset-full.jpg']);
});

test('the location updates of a running trip stop', async () => {
  const { phone, email } = await signUpAndStartTrip();
  await vi.waitUntil(() => phone.device.isUpdatingLocation);
  await deleteAccount({ phone, email });
  expect(phone.device.isUpdatingLocation).toBe(false);
});

test('reminders are cancelled', async () => {
  const { phone, email } = await signUpWithBoat();
  phone.device.scheduledNotifications = [{ id: 'float-plan' }];
  await deleteAccount({ phone, email });
  expect(phone.device.scheduledNotifications).toEqual([]);
});

test('a wrong password erases nothing', async () => {
  const { phone, email } = await signUpWithBoat();
  await expect(deleteAccount({ phone, email }, 'wrong')).rejects.toThrow('Wrong');
  expect(await phone.getBoats()).toHaveLength(1);
});

test('a retry after a lost reply erases the phone', async () => {
  const { phone, email } = await signUpWithBoat();
  const stopIntercepting = phone.interceptRequests('/account/deletion', loseResponse);
  await expect(deleteAccount({ phone, email })).rejects.toThrow(NetworkError);
  stopIntercepting();
  await deleteAccount({ phone, email });
  expect(searchFiles(phone, [email])).toEqual([]);
});
