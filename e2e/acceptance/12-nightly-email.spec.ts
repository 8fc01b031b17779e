import { expect, test } from '../support/fixtures';

async function getNightlyMails(simulator, email) {
  const messages = await simulator.getMessages(email);
  // Of all the emails, only the nightly one lists speeds.
  return messages.filter(({ text }) => /\d kn/.test(text));
}

/** Records a 2 nm trip with the nightly email on, and waits until the server has it. */
async function recordDayWithTrip(phone, simulator) {
  // Starts at 00:00 on the 2nd: the trip ends before 21:00, and no monthly email falls due.
  await simulator.skipTo('the 1st');
  for (let hour = 21; hour < 24; hour++) await simulator.skipTime('1 h');
  const { email } = await phone.setUpAccount();
  await phone.openTab('Settings');
  await phone.app.getByRole('switch', { name: 'Nightly email' }).click();
  await phone.openTab('Track');
  await phone.recordTrip({ distanceNm: 2, speedKn: 6 });
  await expect(phone.getText('Synced')).toBeVisible();
  return email;
}

test("a day's trip is mailed at 21:00 with its figures", async ({ phone, simulator }) => {
  const email = await recordDayWithTrip(phone, simulator);
  await simulator.skipTime('1 h');
  expect(await getNightlyMails(simulator, email)).toEqual([]);

  await simulator.skipTo('21:00');

  await expect.poll(() => getNightlyMails(simulator, email)).toHaveLength(1);
  const [{ text, html }] = await getNightlyMails(simulator, email);
  for (const figure of [/Petrel/, /00:\d\d/, /2\.0 nm/, /6\.\d kn/]) expect(text).toMatch(figure);
  expect(html).toContain('src="data:image/png;base64,');
});

test('no email is sent on a day without trips', async ({ phone, simulator }) => {
  const email = await recordDayWithTrip(phone, simulator);
  await simulator.skipTo('21:00');
  await expect.poll(() => getNightlyMails(simulator, email)).toHaveLength(1);
  const messages = await simulator.getMessages(email);

  await simulator.skipTo('21:00');

  expect(await simulator.getMessages(email)).toHaveLength(messages.length);
});
