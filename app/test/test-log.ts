import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { difference } from 'es-toolkit/array';
import { firstValueFrom } from 'rxjs';
import sharp from 'sharp';
import { vi } from 'vitest';
import { observeTripEntries } from '../src/features/log-entries/queries';
import { addPhotos } from '../src/features/photos/actions';
import { observePhotoUri } from '../src/features/photos/queries';
import { pendingObservations } from '../src/features/weather/pending-observations';
import type { TestPhone } from './test-phone';

const WAIT_OPTIONS = { timeout: 10_000, interval: 10 };

export async function getEntries(phone: TestPhone, tripId: string, kind?: string) {
  const entries = await firstValueFrom(observeTripEntries(phone.account, tripId));
  return entries.filter(({ content }) => kind === undefined || content.kind === kind);
}

/** Stops the running trip, and waits for its last weather observation. */
export async function stopTrip(phone: TestPhone) {
  const trip = await phone.account.recorder.stopTrip();
  await waitForWeather(phone);
  return trip;
}

export function waitForWeather({ account }: TestPhone) {
  const isIdle = async () => (await pendingObservations.getValue(account.store)).length === 0;
  return vi.waitUntil(isIdle, WAIT_OPTIONS);
}

export function waitForUploads({ account }: TestPhone) {
  const isIdle = async () => (await account.store.countRows('photo_upload')) === 0;
  return vi.waitUntil(isIdle, WAIT_OPTIONS);
}

export async function createPickedPhoto(overrides = {}) {
  const size = { width: 64, height: 48 };
  const bytes = await sharp({ create: { ...size, channels: 3, background: 'navy' } })
    .jpeg()
    .toBuffer();
  return { bytes, ...size, takenAt: null, ...overrides };
}

/** The photo id of each file on the phone. */
export function getStoredPhotoIds(phone: TestPhone): string[] {
  const paths = readdirSync(join(phone.directory, 'files'), { recursive: true });
  return paths.flatMap((path) => /([\w-]{36})-\w+\.jpg$/.exec(path)?.[1] ?? []);
}

/** Returns the id of the new photo. */
export async function addPhoto(
  phone: TestPhone,
  tripId: string,
  { source = 'camera', ...overrides } = {},
) {
  const previousIds = getStoredPhotoIds(phone);
  phone.device.pickResult = [await createPickedPhoto(overrides)];
  await addPhotos(phone.account, { tripId, source });
  return difference(getStoredPhotoIds(phone), previousIds)[0];
}

export function getPhotoUri(phone: TestPhone, photoId: string, size = 'full') {
  return firstValueFrom(observePhotoUri(phone.account, { photoId, size }));
}
