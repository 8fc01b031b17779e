import { expect, test } from './support/fixtures';
import { createCredentials } from './support/phone';
import { checkScreen } from './support/check-screen';
import { setUpSyndicate } from './support/syndicate';

test('a newcomer who was invited offline joins by code, reads a trip and leaves', async ({
  simulator,
  phone: owner,
}) => {
  const credentials = createCredentials();
  await owner.controls.setPermissions({ location: 'Always', notifications: 'Allowed' });
  await owner.signUp();
  await owner.controls.setAirplaneMode(true);
  await owner.getField(/^Co-owner's email/).fill(credentials.email);
  await owner.getButton('Save boat').scrollIntoViewIfNeeded();
  await checkScreen(owner, 'add-boat-invitees');
  await owner.saveBoat('Petrel');
  await expect(owner.getText(credentials.email)).toBeVisible();
  await expect(owner.getText(/^Not invited yet/)).toBeVisible();
  await checkScreen(owner, 'unsent-invitation');

  await owner.controls.setAirplaneMode(false);
  await owner.getButton('Send invitation').click();
  await owner.openTab('Track');
  await owner.recordTrip({ distanceNm: 0.5, speedKn: 6 });
  await expect(owner.getText('Synced')).toBeVisible();

  const newcomer = await simulator.addPhone();
  await newcomer.signUp(credentials);
  await expect(newcomer.getHeading('Join Petrel?')).toBeVisible();
  await checkScreen(newcomer, 'received-invitation');
  await newcomer.getButton('Accept').click();
  await newcomer.getField('Code').fill(await simulator.getLatestCode(credentials.email));
  await checkScreen(newcomer, 'invitation-code');
  await newcomer.getButton('Join boat').click();
  await expect(newcomer.getButton(/^Petrel/)).toBeVisible();

  await newcomer.openTab('Logbook');
  await newcomer.getRadio('Month').click();
  await expect(newcomer.getText(/^Member 1$/)).toBeVisible();
  await checkScreen(newcomer, 'month-skippers');

  await newcomer.openTab('Boats');
  await newcomer.getButton(/^Petrel/).click();
  await newcomer.getButton(/Member 1.*\d nm/).click();
  await expect(newcomer.getText('Skipper: Member 1')).toBeVisible();
  await expect(newcomer.getButton(/^(Edit|Share|Delete) trip$/)).toHaveCount(0);
  await checkScreen(newcomer, 'co-owner-trip');

  await newcomer.getButton('Back').click();
  await newcomer.getButton('Leave boat').click();
  await newcomer.getButton('Leave').click();
  await expect(newcomer.getHeading('Add your first boat')).toBeVisible();
});

test('a co-owner who is removed while offline moves their trip to another boat', async ({
  simulator,
}) => {
  const { ada, ben } = await setUpSyndicate(simulator);
  await ben.controls.setPermissions({ location: 'Always', notifications: 'Allowed' });
  await ben.controls.setAirplaneMode(true);
  await ben.openTab('Track');
  await ben.recordTrip({ distanceNm: 0.5, speedKn: 6 });

  await ada.getButton(/^Petrel/).click();
  await ada.getButton(/^Invite a co-owner/).click();
  await ada.getField('Email').fill(createCredentials().email);
  await checkScreen(ada, 'invite');
  await ada.getButton('Send invitation').click();
  await expect(ada.getButton(/Invited, waiting for an answer$/)).toBeVisible();
  await ada.getButton(/^Ben.*Co-owner$/).click();
  await ada.getButton('Delete boat').scrollIntoViewIfNeeded();
  await checkScreen(ada, 'co-owners');
  await ada.getButton('Remove from boat').click();
  await checkScreen(ada, 'remove-co-owner');
  await ada.getButton('Remove').click();
  await expect(ada.getText('Ben')).toBeHidden();

  await ben.controls.setAirplaneMode(false);
  await expect(ben.getText(/^You are no longer a co-owner/)).toBeVisible();
  await checkScreen(ben, 'rejected-trip');
  await ben.getButton('Move to another boat').click();
  await ben.getButton('Add a boat').click();
  await ben.getField('Name').fill('Tern');
  await ben.getButton('Save boat').click();
  await ben.getButton('Move to another boat').click();
  await checkScreen(ben, 'move-trip');
  await ben.getButton(/^Tern/).click();

  await expect(ben.getText(/ · Tern$/)).toBeVisible();
  await expect(ben.getText('Synced')).toBeVisible();
});

test('an invitation is resent, withdrawn, declined and accepted in one tap', async ({
  simulator,
  phone: owner,
}) => {
  const { email } = createCredentials();
  await owner.signUp();
  await owner.saveBoat('Petrel');
  await owner.getButton(/^Petrel/).click();
  const invitationRow = owner.getButton(/Invited, waiting for an answer$/);
  async function inviteFromEditBoat() {
    await owner.getButton('Edit boat').click();
    await owner.getField(/^Co-owner's email/).fill(email);
    await owner.getButton('Save boat').click();
    await expect(invitationRow).toBeVisible();
  }

  await inviteFromEditBoat();
  await invitationRow.click();
  await owner.getButton('Resend invitation').click();
  await owner.getButton('Resend').click();
  await expect(simulator.getMailRows(email)).toHaveCount(2);
  await owner.getButton('Withdraw invitation').click();
  await owner.getButton('Withdraw').click();
  await expect(invitationRow).toBeHidden();

  await inviteFromEditBoat();
  const invitee = await simulator.addPhone();
  await invitee.getField('Email').fill(email);
  await invitee.getButton('Email me a code').click();
  await invitee.getButton('Send code').click();
  await expect(simulator.getMailRows(email)).toHaveCount(4);
  await invitee.getField('Code').fill(await simulator.getLatestCode(email));
  await invitee.getButton('Sign in').click();
  await invitee.getButton('Decline').click();
  await invitee.getButton('Decline invitation').click();
  await expect(invitationRow).toBeHidden();

  await inviteFromEditBoat();
  await invitee.getButton('Back').click();
  await invitee.getButton('Accept').click();
  await expect(invitee.getButton(/^Petrel/)).toBeVisible();
});

test('the new owner of a handed-over boat deletes it for every co-owner', async ({ simulator }) => {
  const { ada, ben, cy } = await setUpSyndicate(simulator);
  await ada.getButton(/^Petrel/).click();
  await ada.getButton(/^Ben.*Co-owner$/).click();
  await ada.getButton('Hand over ownership').click();
  await ada.getButton('Hand over').click();
  await expect(ada.getButton('Leave boat')).toBeVisible();

  await ben.getButton(/^Petrel/).click();
  await ben.getButton('Delete boat').click();
  await expect(ben.app.getByRole('dialog')).toContainText('co-owners');
  await checkScreen(ben, 'delete-shared-boat');
  await ben.getButton('Delete').click();

  await expect(cy.getHeading('Add your first boat')).toBeVisible();
});
