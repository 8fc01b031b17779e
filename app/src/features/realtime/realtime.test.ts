import { HOUR_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { signUpRealtimeUser } from '../../../../server/test/realtime-user';
import { POSITION } from '../../../../server/test/sharing-client';
import { BOAT_DETAILS, setUpTestPhones } from '../../../test/test-phone';
import { createBoat } from '../boats/actions';

const POLL_OPTIONS = { timeout: 15_000 };

const { server, signUp, signInOnNewPhone } = await setUpTestPhones();

const isConnected = (phone) => firstValueFrom(phone.account.realtime.isConnected$);
const waitUntilConnected = (phone) =>
  expect.poll(() => isConnected(phone), POLL_OPTIONS).toBe(true);

async function connectPhone() {
  const { phone: otherPhone, email } = await signUp();
  const phone = await signInOnNewPhone(email, (device) => (device.canOpenSockets = true));
  await waitUntilConnected(phone);
  return { phone, otherPhone };
}

/** Returns a function that gives the ids in the live list. */
function watchNearby({ account }) {
  let ids;
  account.realtime
    .observeVessels({ channel: 'nearby', centre: POSITION })
    .subscribe((vessels) => (ids = vessels.map(({ id }) => id)));
  return () => ids;
}

test('the socket is open only in the foreground', async () => {
  const { phone } = await connectPhone();
  const [socket] = phone.device.sockets;

  phone.device.isForeground$.next(false);

  expect(await isConnected(phone)).toBe(false);
  await expect.poll(() => socket.readyState, POLL_OPTIONS).toBe(socket.CLOSED);
});

test('the live list catches up on what changed while offline', async () => {
  const { phone } = await connectPhone();
  const [departing, arriving] = await Promise.all([
    signUpRealtimeUser(server),
    signUpRealtimeUser(server),
  ]);
  const getIds = watchNearby(phone);
  await departing.publishPosition();
  await expect.poll(getIds, POLL_OPTIONS).toContain(departing.userId);

  phone.setOnline(false);
  await departing.setVisibility('hidden');
  await arriving.publishPosition();
  phone.setOnline(true);

  await expect.poll(getIds, POLL_OPTIONS).toContain(arriving.userId);
  expect(getIds()).not.toContain(departing.userId);
});

test('a later observer of the same vessels receives a snapshot', async () => {
  const { phone } = await connectPhone();
  const boater = await signUpRealtimeUser(server);
  await boater.publishPosition();
  await expect.poll(watchNearby(phone), POLL_OPTIONS).toContain(boater.userId);

  await expect.poll(watchNearby(phone), POLL_OPTIONS).toContain(boater.userId);
});

test('a dropped socket reconnects and resubscribes', async () => {
  const { phone } = await connectPhone();
  const types = [];
  phone.account.realtime.observeChannel('user').subscribe(({ type }) => types.push(type));
  const countSubscriptions = () => types.filter((type) => type === 'subscribed').length;
  await expect.poll(countSubscriptions, POLL_OPTIONS).toBeGreaterThan(0);

  phone.device.sockets[0].terminate();
  await expect.poll(() => phone.device.sockets, POLL_OPTIONS).toHaveLength(2);

  await expect.poll(countSubscriptions, POLL_OPTIONS).toBeGreaterThan(1);
});

test('an expired access token is refreshed for the socket', async () => {
  const { phone } = await connectPhone();

  server.services.realClock.advance(HOUR_MS);

  await expect.poll(watchNearby(phone), POLL_OPTIONS).toBeDefined();
  expect(phone.getRequests('/auth/refresh')).toHaveLength(1);
});

test("a change on one phone reaches the user's other phone without polling", async () => {
  const { phone, otherPhone } = await connectPhone();
  // The snapshot follows the user channel's `subscribed`, which prompts a pull of its own.
  await expect.poll(watchNearby(phone), POLL_OPTIONS).toBeDefined();
  await phone.runSync();

  await createBoat(otherPhone.account, BOAT_DETAILS);

  await expect.poll(phone.getBoats, POLL_OPTIONS).toHaveLength(1);
});
