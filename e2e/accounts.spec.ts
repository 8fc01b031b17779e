import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

async function signOut(phone) {
  await phone.openTab('Settings');
  await phone.getButton('Sign out').click();
  await phone.app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.getButton('Create an account')).toBeVisible();
}

async function enterMailedCode(simulator, phone, email) {
  await phone.getButton('Send code').click();
  await phone.getField('Code').fill(await simulator.getLatestCode(email));
}

test('a password is shown on request', async ({ phone }) => {
  await expect(phone.getField('Password')).toHaveJSProperty('type', 'password');
  await checkScreen(phone, 'sign-in');

  await phone.getButton('Show password').click();

  await expect(phone.getField('Password')).toHaveJSProperty('type', 'text');
});

test('the return key moves from Email to Password', async ({ phone }) => {
  await phone.getField('Email').press('Enter');

  await expect(phone.getField('Password')).toBeFocused();
});

test('sign-up names each invalid field and keeps what was typed', async ({ phone }) => {
  await phone.getButton('Create an account').click();
  await phone.getField('Name (optional)').fill('Ada');
  await phone.getField('Email').fill('ada@example');
  await phone.getField('Password').fill('short');

  await phone.getButton('Sign up').click();

  await expect(phone.getText('Email must look like name@example.com')).toBeVisible();
  await expect(phone.getText('Password must have at least 8 characters')).toBeVisible();
  await expect(phone.getField('Email')).toHaveValue('ada@example');
  await checkScreen(phone, 'sign-up-errors');
});

test('an address in other case and with outer spaces is the same account', async ({
  simulator,
  phone,
}) => {
  const { email, password } = await phone.setUpAccount();
  const secondPhone = await simulator.addPhone();

  await secondPhone.signIn({ email: ` ${email.toUpperCase()} `, password });

  await expect(secondPhone.getButton(/^Petrel/)).toBeVisible();
});

test('a new sign-in without a connection says that sign-in cannot be reached', async ({
  phone,
}) => {
  await phone.controls.setAirplaneMode(true);
  await phone.getField('Email').fill('ada@example.com');
  await phone.getField('Password').fill('correct-horse-42');

  await phone.getButton('Sign in').click();

  await expect(phone.getText("Can't reach sign-in, try again")).toBeVisible();
  await expect(phone.getField('Password')).toHaveValue('correct-horse-42');
  await checkScreen(phone, 'sign-in-offline');
});

test('a slow first sync can be skipped', async ({ page, simulator, phone }) => {
  const { email, password } = await phone.signUp();
  const secondPhone = await simulator.addPhone();
  // The request is never answered.
  await page.route('**/sync/pull', () => undefined);
  await secondPhone.getField('Email').fill(email);
  await secondPhone.getField('Password').fill(password);
  await secondPhone.getButton('Sign in').click();
  await expect(secondPhone.getText('Fetching your boats and trips')).toBeVisible();
  await checkScreen(secondPhone, 'first-sync');

  await secondPhone.getButton('Continue without waiting').click();

  await expect(secondPhone.getHeading('Boats')).toBeVisible();
});

test('a session opens after a relaunch without a connection', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.controls.setAirplaneMode(true);

  await phone.controls.killApp();
  await phone.controls.openApp();

  await expect(phone.getButton('Start')).toBeVisible();
});

test('a mailed code signs in, and leads to Add Boat when there is no boat', async ({
  simulator,
  phone,
}) => {
  const { email } = await phone.signUp();
  const secondPhone = await simulator.addPhone();
  await secondPhone.getField('Email').fill(email);
  await secondPhone.getButton('Email me a code').click();
  await expect(secondPhone.getButton('Send code')).toBeVisible();
  await checkScreen(secondPhone, 'sign-in-code');

  await enterMailedCode(simulator, secondPhone, email);
  await secondPhone.getButton('Sign in').click();

  await expect(secondPhone.getHeading('Add Boat')).toBeVisible();
});

test('a phone whose session a password reset ended signs in with the new password', async ({
  simulator,
  phone,
}) => {
  const { email } = await phone.setUpAccount();
  const secondPhone = await simulator.addPhone();
  await secondPhone.getField('Email').fill(email);
  await secondPhone.getButton('Forgot password').click();
  await enterMailedCode(simulator, secondPhone, email);
  await secondPhone.getField('New password').fill('a-new-password');
  await checkScreen(secondPhone, 'forgot-password');
  await secondPhone.getButton('Set password and sign in').click();
  await expect(secondPhone.getHeading('Boats')).toBeVisible();
  await phone.controls.sendAppToBackground();
  await phone.controls.openApp();
  await phone.openTab('Logbook');
  await expect(phone.getText('Sign in again to sync')).toBeVisible();
  await checkScreen(phone, 'session-expired');

  await phone.getButton('Sign in').click();
  await phone.signIn({ email, password: 'a-new-password' });

  await expect(phone.getButton(/^Petrel/)).toBeVisible();
  await expect(phone.getText('Sign in again to sync')).toBeHidden();
});

test('a password set in Settings signs in', async ({ simulator, phone }) => {
  const { email } = await phone.setUpAccount();
  await phone.openTab('Settings');
  await phone.getButton('Set a new password').click();
  await expect(phone.getButton('Send code')).toBeVisible();
  await checkScreen(phone, 'new-password');
  await enterMailedCode(simulator, phone, email);
  await phone.getField('New password').fill('a-new-password');
  await phone.getButton('Set password').click();
  await signOut(phone);

  await phone.signIn({ email, password: 'a-new-password' });

  await expect(phone.getButton(/^Petrel/)).toBeVisible();
});

test('a mistyped address is corrected and confirmed with its code', async ({
  simulator,
  phone,
}) => {
  const { email } = await phone.setUpAccount();
  const correctedEmail = `corrected-${email}`;
  await phone.openTab('Settings');
  await phone.getButton(/^Confirm your email/).click();
  await phone.getField('Email').fill(correctedEmail);
  await checkScreen(phone, 'confirm-email');

  await enterMailedCode(simulator, phone, correctedEmail);
  await phone.getButton('Confirm').click();

  await expect(phone.getHeading('Settings')).toBeVisible();
  await expect(phone.getText(correctedEmail)).toBeVisible();
  await expect(phone.getButton(/^Confirm your email/)).toBeHidden();
  await checkScreen(phone, 'settings-confirmed');
});

test("another account on the same phone sees none of the first one's boats", async ({ phone }) => {
  await phone.setUpAccount();
  await signOut(phone);

  await phone.signUp();
  await phone.getButton('Back').click();

  await expect(phone.getHeading('Add your first boat')).toBeVisible();
  await checkScreen(phone, 'boats-empty');
});
