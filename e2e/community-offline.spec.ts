import { chatRoutes } from '@boat-logging/core/chat/routes';
import { callRoute } from '@boat-logging/dev/client/call-route.ts';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { createPublicBoat } from './support/public-boat';

/** Each test has its own latitude, because the tests share a server. */
async function openNearbyWithGannet(server, phone, lat) {
  const skipper = await createPublicBoat(server, 'Gannet', { lat, lon: -6.02 });
  await phone.setUpAccount();
  await phone.controls.moveBoat({ lat, lon: -6 });
  await phone.openTab('Community');
  await expect(phone.getButton(/^Gannet/)).toBeVisible();
  return skipper;
}

async function getUnreadCount(skipper) {
  return (await callRoute(skipper, chatRoutes.getUnreadCount, {})).unreadCount;
}

test('assistance can be requested offline from a boat that was never messaged', async ({
  server,
  phone,
}) => {
  const skipper = await openNearbyWithGannet(server, phone, 55);
  await phone.getRadio('Inbox').click();
  await expect(phone.getHeading('No messages yet')).toBeVisible();
  await checkScreen(phone, 'inbox-empty');

  await phone.controls.setAirplaneMode(true);
  await phone.getRadio('Nearby').click();
  await phone.getButton(/^Gannet/).click();
  await expect(phone.getHeading('Ben · Gannet')).toBeVisible();
  await checkScreen(phone, 'chat-offline');
  await phone.getButton('Request assistance').click();
  await phone.getButton('Send with my position').click();
  await expect(phone.getText('Not sent')).toBeVisible();
  await expect(phone.getText(/^If anyone.*VHF channel 16/)).toBeInViewport();
  await checkScreen(phone, 'chat-offline-not-sent');

  await phone.controls.setAirplaneMode(false);
  await expect(phone.getButton('More actions')).toBeVisible();
  expect(await getUnreadCount(skipper)).toBe(0);
  await phone.getButton('Send again').click();
  await phone.getButton('Send with my position').click();
  await expect(phone.getButton(/^You: Assistance request/i)).toBeVisible();
  await expect(phone.getText('Not sent')).toBeHidden();
  expect(await getUnreadCount(skipper)).toBe(1);
});

test('a chat that the server failed to load recovers when a message gets through', async ({
  context,
  server,
  phone,
}) => {
  await openNearbyWithGannet(server, phone, 56);
  const json = { statusCode: 500, code: 'internal_error', message: 'Something went wrong' };
  await context.route('/users/*/thread', (route) => route.fulfill({ status: 500, json }));
  await phone.getButton(/^Gannet/).click();
  await phone.getField('Message').fill('Which mark is next?');
  await phone.getButton('Send').click();
  await expect(phone.getText('Not sent')).toBeVisible();
  await phone.getHeading("Couldn't load this").waitFor();
  await checkScreen(phone, 'chat-error');

  await context.unroute('/users/*/thread');
  await phone.getButton('Send again').click();
  await expect(phone.getButton(/^You: Which mark is next/)).toBeVisible();
});

test('a blocked boat leaves the list that Nearby keeps offline', async ({ server, phone }) => {
  await openNearbyWithGannet(server, phone, 54);
  await phone.getButton(/^Gannet/).click();
  await phone.getButton('More actions').click();
  await phone.getButton('Block').click();
  await phone.getButton('Block them').click();
  await expect(phone.getHeading('You blocked this boater')).toBeVisible();

  await phone.controls.setAirplaneMode(true);
  await phone.getButton('Back').click();

  await expect(phone.getHeading('You are offline')).toBeVisible();
  await expect(phone.getButton(/^Gannet/)).toBeHidden();
});

test('text typed before the thread has loaded does not overwrite its draft', async ({
  server,
  phone,
}) => {
  await openNearbyWithGannet(server, phone, 53);
  await phone.getButton(/^Gannet/).click();
  await expect(phone.getHeading('Say hello')).toBeVisible();
  await phone.getField('Message').fill('Anchored');
  await phone.getButton('Back').click();
  await phone.getButton(/^Gannet/).click();
  await expect(phone.getField('Message')).toHaveValue('Anchored');
  // A relaunch clears the cached thread id.
  await phone.controls.killApp();
  await phone.controls.openApp();
  await phone.openTab('Community');
  await expect(phone.getButton(/^Gannet/)).toBeVisible();

  await phone.controls.setAirplaneMode(true);
  await phone.getButton(/^Gannet/).click();
  await phone.getField('Message').fill('Tea');
  await phone.controls.setAirplaneMode(false);
  await expect(phone.getHeading('Say hello')).toBeVisible();
  await phone.getField('Message').fill('Tea at four?');
  await phone.getButton('Back').click();
  await phone.getButton(/^Gannet/).click();

  await expect(phone.getField('Message')).toHaveValue('Anchored\nTea at four?');
});

test('each view of Community says that it is offline when it has nothing loaded', async ({
  phone,
}) => {
  await phone.setUpAccount();
  await phone.controls.setAirplaneMode(true);
  await phone.openTab('Community');
  for (const viewName of ['Nearby', 'Inbox', 'Groups', 'Feed']) {
    await phone.getRadio(viewName).click();
    await expect(phone.getHeading('You are offline')).toBeVisible();
    await checkScreen(phone, `${viewName.toLowerCase()}-unloaded`);
  }
});
