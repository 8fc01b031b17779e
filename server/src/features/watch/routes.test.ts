import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { POSITION, signUpSharer, TIMED_OPTIONS } from '../../../test/sharing-client';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const { clock } = server.services;

async function getPage(token, suffix = '') {
  const response = await fetch(`${server.url}/w/${token}${suffix}`);
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    text: await response.text(),
  };
}

async function startShare() {
  const skipper = await signUpSharer(server);
  const link = await skipper.createLink();
  await skipper.publishPosition();
  return { skipper, link, token: link.fields.token };
}

test('the first response holds the position as text, within 14 KB even uncompressed and with a full trail', async () => {
  const skipper = await signUpSharer(server);
  const link = await skipper.createLink({ ...TIMED_OPTIONS, hours: 48 });
  for (let index = 199; index >= 0; index--) {
    clock.advance(MINUTE_MS);
    await skipper.publishPosition({
      lat: POSITION.lat + Math.sin(index) / 1000,
      lon: POSITION.lon + index / 701,
    });
  }

  const { text } = await getPage(link.fields.token);
  expect(text).toContain('50°46.500&#39;N 001°18.000&#39;W');
  expect(Buffer.byteLength(text)).toBeLessThanOrEqual(14_000);
});

test('an old speed is not shown', async () => {
  const { token } = await startShare();
  expect((await getPage(token, '/panel')).text).toContain('Speed');
  clock.advance(10 * MINUTE_MS);

  const { text } = await getPage(token, '/panel');
  expect(text).toContain('No signal from the boat');
  expect(text).not.toContain('Speed');
});

test('the token stays out of caches, referrers, search engines and the log', async () => {
  const { token } = await startShare();
  expect((await getPage(token)).headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'strict-origin',
    'x-robots-tag': 'noindex, nofollow',
  });
  expect(server.logLines.join()).not.toContain(token);
});

test('revoked, expired and unknown links have the same page', async () => {
  const expired = await startShare();
  clock.advance(HOUR_MS);
  const revoked = await startShare();
  await revoked.skipper.endLink(revoked.link);

  const { status, text } = await getPage('unknown');
  expect({ status, text }).toEqual({
    status: 410,
    text: expect.stringContaining('This share has ended'),
  });
  expect(await getPage(expired.token)).toMatchObject({ status, text });
  expect(await getPage(revoked.token)).toMatchObject({ status, text });
});
