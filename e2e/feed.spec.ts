import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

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
  await author.setUpAccount('Shearwater');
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
  await author.controls.setAirplaneMode(true);
  await author.getButton('Post').click();
  await expect(author.getText(/^Not posted yet/)).toBeVisible();
  await checkScreen(author, 'post-offline');
  await author.getButton('Back').click();

  await author.controls.setAirplaneMode(false);
  await author.getButton('Finish your draft').click();
  await author.getButton('Post').click();
  await author.getButton('More actions').click();
  await author.getButton('Edit').click();
  await author.getField('Your post').fill(POST_TEXT);
  await author.getButton('Save post').click();
  await expect(author.getText(/Edited$/)).toBeVisible();
  await checkScreen(author, 'feed-own');

  const reader = await simulator.addPhone();
  await reader.setUpAccount('Curlew');
  await openFeed(reader);
  const suggestion = reader.app.getByRole('listitem', { name: 'Skipper of Shearwater' });
  await expect(suggestion).toBeVisible();
  await checkScreen(reader, 'feed-empty');
  await suggestion.getByRole('button', { name: 'Follow' }).click();
  await expect(reader.getText(POST_TEXT)).toBeVisible();
  await expect(reader.getButton('Photo 2 of 2').locator('img')).toBeAttached();
  await checkScreen(reader, 'feed');

  await reader.getButton('Share post').click();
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
  await reader.getButton('Skipper of Shearwater').click();
  await expect(reader.getReadout('Followers')).toHaveAccessibleName('Followers: 1');
  await checkScreen(reader, 'profile');
  await reader.getButton('Report or block').click();
  await reader.getButton('Block').click();
  await reader.getButton('Block Skipper of Shearwater').click();
  await expect(reader.getButton('Unblock')).toBeVisible();
  await expect(reader.getText(POST_TEXT)).toBeHidden();
  await checkScreen(reader, 'profile-blocked');

  await author.getButton('Delete').click();
  await author.getButton('Delete post').click();
  await expect(author.getHeading('No posts yet')).toBeVisible();
});

test('Community has no Feed while feedEnabled is off', async ({ context, phone }) => {
  await context.route('/config', (route) => route.fulfill({ json: { feedEnabled: false } }));
  await phone.setUpAccount('Shearwater');

  await phone.openTab('Community');

  await expect(phone.getRadio('Groups')).toBeVisible();
  await expect(phone.getRadio('Feed')).toBeHidden();
});
