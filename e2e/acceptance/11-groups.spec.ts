import { expect, test } from '../support/fixtures';
import { checkScreen } from '../support/check-screen';

test('a second user joins with the invite code, and both vessels are on the group map', async ({
  simulator,
  phone: owner,
}) => {
  await owner.setUpAccount('Petrel');
  await owner.controls.moveBoat({ lat: 50.775, lon: -1.3 });
  await owner.openTab('Community');
  await owner.getRadio('Groups').click();
  await expect(owner.getHeading('Sail in company')).toBeVisible();
  await checkScreen(owner, 'groups-empty');
  await owner.getButton('New group').click();
  await owner.getField('Name').fill('Solent Rally');
  await owner.getField('Description').fill('Cowes to Yarmouth on Saturday. Listen on channel 72.');
  await expect(owner.getText(/sees where Petrel is, even if you are hidden/)).toBeVisible();
  await checkScreen(owner, 'group-new');
  await owner.getButton('Create group').click();
  const code = await owner.getText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
  await expect(owner.app.getByLabel('Position of Petrel')).toBeVisible();
  await checkScreen(owner, 'group-created');

  const guest = await simulator.addPhone();
  await guest.setUpAccount('Curlew');
  await guest.controls.moveBoat({ lat: 50.76, lon: -1.36 });
  await guest.openTab('Community');
  await guest.getRadio('Groups').click();
  await guest.getButton('Join with code').click();
  await guest.getField('Invite code').fill(code.toLowerCase());
  await checkScreen(guest, 'group-join');
  await guest.getButton('Join group').click();

  for (const phone of [owner, guest]) {
    await expect(phone.app.getByLabel('Position of Petrel')).toBeVisible();
    await expect(phone.app.getByLabel('Position of Curlew')).toBeVisible();
  }
  await checkScreen(owner, 'group-map');

  await test.step('a message in the group chat names its sender', async () => {
    await guest.getButton('Chat').click();
    await guest.getField('Message').fill('Leaving Cowes at ten');
    await guest.getButton('Send').click();
    await owner.getButton('Chat').click();
    await expect(owner.getButton(/^Skipper of Curlew: Leaving Cowes/)).toBeVisible();
    await checkScreen(owner, 'group-chat');
    for (const phone of [owner, guest]) await phone.getButton('Map').click();
  });

  await guest.getRadio('Details').click();
  await guest.app.getByRole('switch', { name: 'Show my position' }).click();
  await expect(owner.app.getByLabel('Position of Curlew')).toBeHidden();
  await checkScreen(guest, 'group-position-off');

  await owner.getButton(/^Curlew.*No position$/).click();
  await checkScreen(owner, 'group-member');
  await owner.getButton('Remove from group').click();
  await checkScreen(owner, 'group-remove');
  await owner.getButton('Remove').click();
  await expect(guest.getText('You are not in this group')).toBeVisible();
  await checkScreen(guest, 'group-removed');
  await owner.getButton('Back').click();
  await expect(owner.getButton(/^Solent Rally.* 1 member/)).toBeVisible();
  await checkScreen(owner, 'groups-list');

  await owner.getButton(/^Solent Rally/).click();
  await owner.getRadio('Details').click();
  await owner.getButton('Leave group').click();
  await owner.getButton('Leave').click();
  await expect(owner.getHeading('Sail in company')).toBeVisible();
});
