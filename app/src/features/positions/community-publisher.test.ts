import { randomUUID } from 'node:crypto';
import { groupRoutes } from '@boat-logging/core/groups/routes';
import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { BOAT_DETAILS, setUpTestPhones } from '../../../test/test-phone';
import { getSentPositions } from '../../../test/test-sharing';
import { createFixes } from '../../../test/test-voyages';
import { updateSettings } from '../accounts/actions';
import { createBoat } from '../boats/actions';
import { observeSelectedBoat } from '../boats/queries';
import { updateVisibility } from '../nearby/actions';
import { getAudiences } from './audiences';
import { groupShares } from './group-sharing';

const POLL_OPTIONS = { timeout: 15_000 };

const { signUpWithBoat, signUpAndStartTrip } = await setUpTestPhones();

const isPublishing = async (phone) =>
  (await firstValueFrom(phone.account.publisher.status$)).isPublishing;

async function setVisibility(phone, visibility) {
  await updateSettings(phone.account, { visibility });
  await phone.account.sync.requestSync();
}

function createGroup({ account }, boatId) {
  const body = {
    requestId: randomUUID(),
    name: 'Rally',
    description: '',
    boatId,
    isPositionShared: true,
  };
  return account.api.sendRequest(groupRoutes.createGroup, { body });
}

async function relaunchAndLoadGroups(previousPhone) {
  const phone = previousPhone.relaunchApp();
  await phone.waitUntilLoaded();
  await expect.poll(() => groupShares.getValue(phone.account.store), POLL_OPTIONS).toHaveLength(1);
  return phone;
}

async function deliverForegroundFix({ device, account }) {
  device.foregroundFix$.next(createFixes(device.now)[0]);
  await account.publisher.updatePosition();
}

test("a public user's trip is published", async () => {
  const { phone, boatId, startedAt } = await signUpAndStartTrip();
  await setVisibility(phone, 'public');

  await phone.deliverFixes(createFixes(startedAt));

  await expect.poll(() => getSentPositions(phone), POLL_OPTIONS).toMatchObject([{ boatId }]);
});

test('hiding stops the publishing before the server confirms it', async () => {
  const { phone, startedAt } = await signUpAndStartTrip();
  await setVisibility(phone, 'public');
  phone.setOnline(false);

  await setVisibility(phone, 'hidden');
  await phone.deliverFixes(createFixes(startedAt));

  expect(await isPublishing(phone)).toBe(false);
});

test('a background launch publishes a trip to a group without requesting the groups', async () => {
  const { phone: firstPhone, boatId, startedAt } = await signUpAndStartTrip();
  await createGroup(firstPhone, boatId);
  const foregroundPhone = await relaunchAndLoadGroups(firstPhone);
  const phone = foregroundPhone.relaunchApp((device) => device.isForeground$.next(false));

  await phone.deliverFixes(createFixes(startedAt));

  await expect.poll(() => getSentPositions(phone), POLL_OPTIONS).toMatchObject([{ boatId }]);
  expect(phone.getRequests('/groups')).toEqual([]);
});

test('a trip on a boat that no group follows is not published', async () => {
  const { phone: firstPhone, startedAt } = await signUpAndStartTrip();
  const otherBoatId = await createBoat(firstPhone.account, BOAT_DETAILS);
  await firstPhone.runSync();
  await createGroup(firstPhone, otherBoatId);
  const phone = await relaunchAndLoadGroups(firstPhone);

  await phone.deliverFixes(createFixes(startedAt));

  expect(await isPublishing(phone)).toBe(false);
});

test("publishWhileActive publishes a public user's foreground fixes until it is released", async () => {
  const { phone, boatId } = await signUpWithBoat();
  await setVisibility(phone, 'public');

  const stopPublishing = phone.account.publisher.publishWhileActive();
  await deliverForegroundFix(phone);
  await expect.poll(() => getSentPositions(phone), POLL_OPTIONS).toMatchObject([{ boatId }]);

  stopPublishing();
  await expect.poll(() => isPublishing(phone), POLL_OPTIONS).toBe(false);
});

test('the time of the last sent position survives a pause in the publishing', async () => {
  const { phone } = await signUpWithBoat();
  const { publisher } = phone.account;
  const getStatus = () => firstValueFrom(publisher.status$);
  await setVisibility(phone, 'public');
  const sentStatus = { isPublishing: true, lastSentAt: phone.device.now };
  const stopPublishing = publisher.publishWhileActive();
  await deliverForegroundFix(phone);
  await expect.poll(getStatus, POLL_OPTIONS).toMatchObject(sentStatus);
  stopPublishing();
  await expect.poll(() => isPublishing(phone), POLL_OPTIONS).toBe(false);

  publisher.publishWhileActive();
  await publisher.updatePosition();

  expect(await getStatus()).toMatchObject(sentStatus);
});

test('publishWhileActive publishes nothing for a hidden user without a group', async () => {
  const { phone } = await signUpWithBoat();

  phone.account.publisher.publishWhileActive();
  await deliverForegroundFix(phone);

  expect(await isPublishing(phone)).toBe(false);
  expect(getSentPositions(phone)).toEqual([]);
});

test('publishOnce shows the boat to a new group, and then releases the receiver', async () => {
  const { phone, boatId } = await signUpWithBoat();
  await createGroup(phone, boatId);

  phone.account.publisher.publishOnce();
  await expect.poll(() => isPublishing(phone), POLL_OPTIONS).toBe(true);
  await deliverForegroundFix(phone);

  await expect.poll(() => phone.device.foregroundFix$.observed, POLL_OPTIONS).toBe(false);
  expect(getSentPositions(phone)).toMatchObject([{ boatId }]);
});

async function setUpGroupForUnselectedBoat() {
  const { phone, boatId } = await signUpWithBoat();
  const boatIds = [boatId, await createBoat(phone.account, BOAT_DETAILS)];
  await phone.runSync();
  const { id: selectedBoatId } = await firstValueFrom(observeSelectedBoat(phone.account));
  const groupBoatId = boatIds.find((id) => id !== selectedBoatId);
  await createGroup(phone, groupBoatId);
  return { phone: await relaunchAndLoadGroups(phone), selectedBoatId, groupBoatId };
}

test('publishWhileActive publishes only the selected boat', async () => {
  const { phone, selectedBoatId } = await setUpGroupForUnselectedBoat();
  await setVisibility(phone, 'public');

  phone.account.publisher.publishWhileActive();
  await deliverForegroundFix(phone);

  await expect
    .poll(() => getSentPositions(phone), POLL_OPTIONS)
    .toMatchObject([{ boatId: selectedBoatId }]);
  expect(await getAudiences(phone.account, phone.device.now, undefined)).toMatchObject([
    { boatId: selectedBoatId },
  ]);
});

test("publishOnce publishes the group's boat although another is selected", async () => {
  const { phone, groupBoatId } = await setUpGroupForUnselectedBoat();

  phone.account.publisher.publishOnce(groupBoatId);
  await expect.poll(() => isPublishing(phone), POLL_OPTIONS).toBe(true);
  await deliverForegroundFix(phone);

  await expect.poll(() => phone.device.foregroundFix$.observed, POLL_OPTIONS).toBe(false);
  expect(getSentPositions(phone)).toMatchObject([{ boatId: groupBoatId }]);
});

test('going public publishes one fix without Community on screen', async () => {
  const { phone, boatId } = await signUpWithBoat();

  await updateVisibility(phone.account, 'public');
  await expect.poll(() => isPublishing(phone), POLL_OPTIONS).toBe(true);
  await deliverForegroundFix(phone);

  await expect.poll(() => getSentPositions(phone), POLL_OPTIONS).toMatchObject([{ boatId }]);
});
