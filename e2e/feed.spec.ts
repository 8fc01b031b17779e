import { randomUUID } from 'node:crypto';
import { feedRoutes } from '@boat-logging/core/feed/routes';
import { groupRoutes } from '@boat-logging/core/groups/routes';
import { callRoute } from '@boat-logging/dev/client/call-route.ts';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';
import { createPublicBoat } from './support/public-boat';

const POST_TEXT = 'Dolphins off the Needles, then a flat calm night in Newtown Creek.';

async function openFeed(phone) {
  await phone.openTab('Community');
  await phone.getRadio('Feed').click();
}

test('a post written offline reaches a follower, who shares and reports it, then blocks', async ({
  page,
  simulator,
  phone: author,
}) => {
  await author.setUpAccount('Gannet II');
  // Out of the Nearby range of the other tests, which share the server.
  await author.controls.moveBoat({ lat: 58, lon: -6 });
  await author.openTab('Settings');
  await author.app.getByRole('switch', { name: 'Public profile' }).click();
  await openFeed(author);
  await author.getButton('Write a post').click();
  await author.getField('Your post').fill('Dolphins');
  for (const sampleNumber of [1, 2]) {
    await author.getButton('Add photos').click();
    await author.getButton('Choose from library').click();
    await author.device.getByRole('button', { name: `Sample photo ${sampleNumber}` }).click();
    await expect(author.getButton(`Remove photo ${sampleNumber}`)).toBeVisible();
  }
  await author.getButton(/My followers/).click();
  await checkScreen(author, 'post-audience');
  await author.getRadio(/^My followers/).click();
  await author.controls.setAirplaneMode(true);
  await author.getButton('Post').click();
  await expect(author.getText(/^Not posted yet/)).toBeVisible();
  await checkScreen(author, 'post-offline');
  await author.getButton('Back').click();

  await author.controls.setAirplaneMode(false);
  await checkScreen(author, 'feed-draft');
  await author.getButton('Finish your draft').click();
  await author.getButton('Post').click();
  await author.getButton('More actions').click();
  await author.getButton('Edit').click();
  await author.getField('Your post').fill(POST_TEXT);
  await checkScreen(author, 'post-edit');
  await author.getButton('Save post').click();
  await expect(author.getText(/Edited$/)).toBeVisible();

  const reader = await simulator.addPhone();
  await reader.setUpAccount('Curlew');
  await openFeed(reader);
  const suggestion = reader.app.getByRole('listitem', { name: 'Skipper of Gannet II' });
  await expect(suggestion).toBeVisible();
  await checkScreen(reader, 'feed-empty');
  await suggestion.getByRole('button', { name: 'Follow' }).click();
  await expect(reader.getText(POST_TEXT)).toBeVisible();
  await expect(reader.getButton('Photo 2 of 2').locator('img')).toBeAttached();
  await checkScreen(reader, 'feed');

  await reader.getButton('Share').click();
  await checkScreen(reader, 'post-share');
  await reader.getButton('The text').click();
  await expect(page.getByText(POST_TEXT)).toBeVisible();

  await reader.getButton('More actions').click();
  await reader.getButton('Report').click();
  await reader.getRadio(/^Spam/).click();
  await checkScreen(reader, 'post-report');
  await reader.getButton('Send report').click();
  await expect(reader.getHeading('Report post')).toBeHidden();

  await reader.getButton('People').click();
  await expect(reader.getButton('Unfollow')).toBeVisible();
  await checkScreen(reader, 'people');
  await reader.getButton('Skipper of Gannet II').click();
  await expect(reader.getReadout('Followers')).toHaveAccessibleName('Followers: 1');
  await checkScreen(reader, 'profile');
  await reader.getButton('Report or block').click();
  await reader.getButton('Block').click();
  await reader.getButton('Block them').click();
  await expect(reader.getButton('Unblock')).toBeVisible();
  await expect(reader.getText(POST_TEXT)).toBeHidden();
  await checkScreen(reader, 'profile-blocked');

  await reader.getButton('Back').click();
  await reader.getButton('Back').click();
  await reader.openTab('Settings');
  await reader.getButton(/^Blocked/).click();
  await expect(reader.getText('Skipper of Gannet II')).toBeVisible();
  await checkScreen(reader, 'blocked');
  await reader.getButton('Unblock').click();
  await reader.getButton('Unblock them').click();
  await expect(reader.getHeading('No one is blocked')).toBeVisible();
  await checkScreen(reader, 'blocked-empty');

  await author.getButton('More actions').click();
  await checkScreen(author, 'post-actions');
  await author.getButton('Delete').click();
  await author.getButton('Delete post').click();
  await expect(author.getHeading('No posts yet')).toBeVisible();
});

test("a group post's notification opens the post", async ({ server, phone }) => {
  const author = await createPublicBoat(server, 'Fulmar', { lat: 57, lon: -6 });
  const details = { name: 'Hebrides Cruise', description: '' };
  const group = await callRoute(author, groupRoutes.createGroup, {
    body: { requestId: randomUUID(), ...details, boatId: null, isPositionShared: false },
  });
  await phone.setUpAccount();
  await phone.openTab('Community');
  await phone.getRadio('Groups').click();
  await phone.getButton('Join with code').click();
  await phone.getField('Invite code').fill(group.inviteCode);
  await phone.getButton('Join group').click();
  await expect(phone.getHeading(group.name)).toBeVisible();

  await callRoute(author, feedRoutes.savePost, {
    params: { id: randomUUID() },
    body: { body: POST_TEXT, groupId: group.id, photos: [] },
  });
  await (await phone.controls.getNotifications()).first().click();

  await expect(phone.getText(POST_TEXT)).toBeVisible();
  await checkScreen(phone, 'post');
});

test('Community has no Feed while feedEnabled is off', async ({ context, phone }) => {
  await context.route('/config', (route) => route.fulfill({ json: { feedEnabled: false } }));
  await phone.setUpAccount('Gannet II');

  await phone.openTab('Community');

  await expect(phone.getRadio('Groups')).toBeVisible();
  await expect(phone.getRadio('Feed')).toBeHidden();
});
