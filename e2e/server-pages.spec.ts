import { randomUUID } from 'node:crypto';
import { getUnsubscribeUrl } from '@boat-logging/server/features/reports/unsubscribe-token';
import { expect, test } from './support/fixtures';

test('an account is deleted on the web with a mailed code', async ({
  phone,
  simulator,
  server,
  watcher,
}) => {
  const { email } = await phone.signUp();
  const { page } = watcher;
  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel('Email').fill(email);
  await watcher.checkScreen('web-deletion-email');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Code').fill('123');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await watcher.checkScreen('web-deletion-wrong-code');

  await page.getByLabel('Code').fill(await simulator.getLatestCode(email));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(watcher.getHeading('Your account is deleted')).toBeVisible();
  await watcher.checkScreen('web-deletion-done');
});

test('an unsubscribe link asks before it stops the emails', async ({ server, watcher }) => {
  await watcher.page.goto(getUnsubscribeUrl(server.services, randomUUID()));
  await watcher.checkScreen('web-unsubscribe');

  await watcher.page.getByRole('button', { name: 'Unsubscribe' }).click();

  await expect(watcher.getHeading('You are unsubscribed')).toBeVisible();
  await watcher.checkScreen('web-unsubscribed');
});

test('a truncated unsubscribe link opens a page that says so', async ({ server, watcher }) => {
  await watcher.page.goto(getUnsubscribeUrl(server.services, randomUUID()).slice(0, -5));

  await expect(watcher.getHeading('This link doesn’t work')).toBeVisible();
  await watcher.checkScreen('web-unsubscribe-invalid');
});
