import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { checkScreen } from '../support/check-screen';

async function setPublicVisibility(phone: Phone, boatName: string, lon: number) {
  await phone.setUpAccount(boatName);
  await phone.controls.moveBoat({ lat: 50.77, lon });
  await phone.openTab('Community');
  await phone.getButton('Go public').click();
  await expect(phone.getText('Sharing your position, last sent just now')).toBeVisible();
}

async function sendText(phone: Phone, text: string) {
  await phone.getField('Message').fill(text);
  await phone.getButton('Send').click();
}

test('a message to a public boat nearby is pushed, and appears live in the open chat', async ({
  simulator,
  phone: sender,
}) => {
  await setPublicVisibility(sender, 'Fulmar', -1.3);
  const recipient = await simulator.addPhone();
  await setPublicVisibility(recipient, 'Gannet', -1.36);
  await recipient.getButton(/^Fulmar/).click();
  await expect(recipient.getHeading('Say hello')).toBeVisible();
  await checkScreen(recipient, 'chat-empty');

  await sender.getButton(/^Gannet/).click();
  await sendText(sender, 'Is there room to anchor in Newtown Creek?');

  await expect(recipient.getText('Is there room to anchor in Newtown Creek?')).toBeVisible();
  await expect(await recipient.controls.getNotifications()).toContainText(['room to anchor']);

  await sender.getButton('Back').click();
  await sender.getRadio('Inbox').click();
  await sendText(recipient, 'Plenty, in 3 m');
  await recipient.getButton(/^You: Plenty/).click();
  await checkScreen(recipient, 'chat-actions');
  await recipient.getButton('Edit').click();
  await recipient.getField('Your message').fill('Plenty, in 4 m');
  await recipient.getButton('Close').click();
  await checkScreen(recipient, 'chat-discard');
  await recipient.getButton('Keep editing').click();
  await recipient.getButton('Save message').click();
  await recipient.getButton('Invite aboard').click();
  await checkScreen(recipient, 'chat-invite');
  await recipient.getButton('Send invitation').click();
  await expect(sender.getButton(/Gannet.* 2 unread/)).toBeVisible();
  await checkScreen(sender, 'inbox');

  await (await sender.controls.getNotifications()).first().click();
  await expect(sender.getText('Plenty, in 4 m')).toBeVisible();
  await checkScreen(sender, 'chat');
  await sender.getButton('Back').click();
  await expect(sender.getButton(/Gannet.*Invitation aboard/)).toBeVisible();

  await test.step('a user who is blocked can still report the blocker', async () => {
    await sender.getButton(/Gannet.*Invitation aboard/).click();
    await recipient.getButton('More actions').click();
    await checkScreen(recipient, 'chat-menu');
    await recipient.getButton('Block').click();
    await checkScreen(recipient, 'block-dialog');
    await recipient.getButton('Block them').click();
    await expect(recipient.getHeading('You blocked this boater')).toBeVisible();
    await checkScreen(recipient, 'chat-blocked');
    await expect(sender.getHeading("This chat isn't available")).toBeVisible();
    await expect(sender.getButton('Block')).toBeVisible();
    await checkScreen(sender, 'chat-unavailable');
    await sender.getButton('Report').click();
    await sender.getRadio(/Threats/).click();
    await sender.getButton('Send report').click();
    await expect(sender.getText('Report sent. Thank you')).toBeVisible();
  });
});

test('a request for assistance made offline goes out only when it is sent again', async ({
  simulator,
  phone: sender,
}) => {
  await setPublicVisibility(sender, 'Petrel II', -1.3);
  const recipient = await simulator.addPhone();
  await setPublicVisibility(recipient, 'Curlew II', -1.36);
  await recipient.getButton(/^Petrel II/).click();
  await sender.getButton(/^Curlew II/).click();
  await sendText(sender, 'Our engine is running hot');
  await expect(sender.getButton(/^You: Our engine/)).toBeVisible();

  await sender.controls.setAirplaneMode(true);
  await expect(sender.getText(/^Offline, last sent /)).toBeVisible();
  await sender.getButton('Request assistance').click();
  await expect(sender.getText('This is not an emergency service')).toBeVisible();
  await expect(sender.getButton('Send with my position')).toBeVisible();
  await checkScreen(sender, 'assist-sheet');
  await sender.getButton('Send with my position').click();
  await expect(sender.getText('Not sent')).toBeVisible();
  await expect(sender.getText(/VHF channel 16/)).toBeInViewport();
  await checkScreen(sender, 'assist-not-sent');

  await sendText(recipient, 'Check the strainer');
  await sender.controls.setAirplaneMode(false);
  await expect(sender.getText('Check the strainer')).toBeVisible();
  await expect(recipient.getText('Assistance request')).toBeHidden();

  await sender.getButton('Send again').click();
  await sender.getButton('Send with my position').click();
  await expect(recipient.getText(/^50°46\.\d+'N 001°1[78]\.\d+'W$/)).toBeVisible();
  await checkScreen(recipient, 'assist-received');
  await recipient.getButton('Show on chart').click();
  await expect(recipient.getReadout('From you')).toHaveAccessibleName('From you: 2.3 nm');
  await checkScreen(recipient, 'assist-chart');
});
