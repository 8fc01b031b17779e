import { describe, expect, test } from 'vitest';
import { requestSignInCode, sendRequest, signUp } from '../../../test/api-client';
import { deleteAccount } from '../../../test/full-account';
import { signUpConfirmed } from '../../../test/syndicate';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

describe('the API', () => {
  test.each([
    ['a wrong password', { password: 'not the password' }, 401],
    ['a wrong code', { code: '000000' }, 400],
    ['no credentials', {}, 401],
  ])('%s deletes nothing', async (_name, proof, expectedStatus) => {
    const user = await signUp(server);
    expect((await deleteAccount(server, user, proof)).status).toBe(expectedStatus);
    expect(await user.isAuthenticated()).toBe(true);
  });

  test('a sign-in code is not a deletion code', async () => {
    const user = await signUp(server);
    const code = await requestSignInCode(server, user.email);
    expect((await deleteAccount(server, user, { code })).body.code).toBe('invalid_code');
  });

  test("a user's credentials are refused for another user's id", async () => {
    const [user, other] = await Promise.all([signUp(server), signUp(server)]);
    expect((await deleteAccount(server, { ...user, userId: other.userId })).status).toBe(403);
  });

  test('a mailed code deletes an account that has no password', async () => {
    const user = await signUpConfirmed(server);
    await sendRequest(server, '/account/deletion/code', { email: user.email });
    await deleteAccount(server, user, { code: server.getLatestCode(user.email) });
    expect(await user.isAuthenticated()).toBe(false);
  });

  test('two requests at once both succeed', async () => {
    const user = await signUp(server);
    await user.createBoat();
    const responses = await Promise.all([deleteAccount(server, user), deleteAccount(server, user)]);
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });
});

describe('the web page', () => {
  async function submitForm(fields) {
    const init = { method: 'POST', body: new URLSearchParams(fields) };
    const response = await fetch(`${server.url}/delete-account`, init);
    return { status: response.status, html: await response.text() };
  }

  test('accepts an address and a code as people type them', async () => {
    const user = await signUp(server);
    const email = ` ${user.email.toUpperCase()} `;
    await submitForm({ email });
    await submitForm({ email, code: server.getLatestCode(user.email).replace(/^\d{3}/, '$& ') });
    expect(await user.isAuthenticated()).toBe(false);
  });

  test('shows the code form again after a wrong code', async () => {
    const { email } = await signUp(server);
    const { html } = await submitForm({ email, code: '000000' });
    expect(html).toMatch(/name="code".*That code is wrong or has expired/s);
  });

  test('returns a malformed address as text', async () => {
    const { status, html } = await submitForm({ email: '"><b>bold' });
    expect(status).toBe(400);
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;bold"');
  });
});
