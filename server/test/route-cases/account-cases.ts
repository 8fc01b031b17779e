import { getUnsubscribeUrl } from '../../src/features/reports/unsubscribe-token';
import { MARKERS } from '../access-fixture';
import { generateEmail, PASSWORD, requestSignInCode, sendRequest, signUp } from '../api-client';
import { getUniformStatuses, PUBLIC, SIGNED_IN } from './statuses';

export function getAccountCases(server, { owner }) {
  const getRefreshBody = async () => ({ refreshToken: (await signUp(server)).refreshToken });
  // Each caller puts the owner's id into the token from their own email.
  const unsubscribeCase = {
    statuses: getUniformStatuses(404),
    prepare({ userId }) {
      const token = getUnsubscribeUrl(server.services, userId).split('/').at(-1);
      return { params: { token: token.replace(userId, owner.userId) } };
    },
  };

  async function requestDeletionCode(email) {
    await sendRequest(server, '/account/deletion/code', { email });
    return server.getLatestCode(email);
  }

  return {
    'POST /auth/signup': {
      statuses: PUBLIC,
      prepare: () => ({ body: { email: generateEmail(), password: PASSWORD } }),
    },
    'POST /auth/login': {
      statuses: PUBLIC,
      prepare: async () => ({ body: { email: (await signUp(server)).email, password: PASSWORD } }),
    },
    'POST /auth/otp': { statuses: PUBLIC, prepare: () => ({ body: { email: generateEmail() } }) },
    'POST /auth/otp/verify': {
      statuses: PUBLIC,
      async prepare() {
        const email = generateEmail();
        return { body: { email, code: await requestSignInCode(server, email) } };
      },
    },
    'POST /auth/refresh': {
      statuses: PUBLIC,
      prepare: async () => ({ body: await getRefreshBody() }),
    },
    'POST /auth/logout': {
      statuses: PUBLIC,
      prepare: async () => ({ body: await getRefreshBody() }),
    },
    'POST /account/email': {
      statuses: SIGNED_IN,
      prepare: (caller) => ({ body: { email: caller.email } }),
    },
    'POST /account/email/confirm': {
      statuses: SIGNED_IN,
      async prepare({ email, request }) {
        await request('/account/email', { email });
        return { body: { code: server.getLatestCode(email) } };
      },
    },
    'GET /account/export': { statuses: SIGNED_IN, rightfulReply: MARKERS.tripNotes },
    'POST /account/deletion/code': {
      statuses: PUBLIC,
      prepare: () => ({ body: { email: generateEmail() } }),
    },
    'POST /account/deletion': {
      statuses: getUniformStatuses(403),
      async prepare(caller, isRightful) {
        const { userId, email } = isRightful
          ? await signUp(server)
          : { ...owner, email: caller.email };
        return { body: { userId, email, password: PASSWORD } };
      },
    },
    'GET /delete-account': { statuses: PUBLIC },
    'POST /delete-account': {
      statuses: getUniformStatuses(400),
      // The page repeats the typed address, so the target is not the owner.
      async prepare(caller, isRightful) {
        const { email } = await signUp(server);
        const targetCode = await requestDeletionCode(email);
        const code = isRightful ? targetCode : await requestDeletionCode(caller.email);
        return { body: Buffer.from(new URLSearchParams({ email, code }).toString()) };
      },
    },
    'PUT /push-token': { statuses: SIGNED_IN, body: { token: 'ExponentPushToken[access]' } },
    'GET /unsubscribe/:token': unsubscribeCase,
    'POST /unsubscribe/:token': unsubscribeCase,
  };
}
