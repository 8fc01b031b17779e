import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient, type Tokens } from '@boat-logging/app/src/api/api-client';
import { sendRequest } from '@boat-logging/app/src/api/send-request';
import { accountRoutes, type Session } from '@boat-logging/core/accounts/routes';
import type { Mutation } from '@boat-logging/core/sync/mutations';
import { syncRoutes } from '@boat-logging/core/sync/routes';
import { retry } from 'es-toolkit';
import { BehaviorSubject, of } from 'rxjs';
import { createFakeNetwork } from '../browser/app-frame/fake-network';
import { DEMO_CREDENTIALS, DEV_PATHS } from '../server/dev-api';
import type { CaughtMail } from '../server/mail-catcher';

export const DEMO_TIME_ZONE = 'Europe/London';
const MAIL_POLLING = { delay: 100, retries: 100 };

/** A signed-in user of the demo, who calls the API with the app's own client. */
export interface Sailor extends ApiClient {
  serverUrl: string;
  userId: string;
  email: string;
}

const createNetwork = (serverUrl: string) => createFakeNetwork(serverUrl, of(true));

function createSailor(serverUrl: string, { user, ...tokens }: Session): Sailor {
  const tokens$ = new BehaviorSubject<Tokens | null>(tokens);
  const client = createApiClient(createNetwork(serverUrl), tokens$);
  return { ...client, serverUrl, userId: user.id, email: user.email };
}

export async function signInSailor(serverUrl: string, email: string): Promise<Sailor> {
  const body = { ...DEMO_CREDENTIALS, email };
  const session = await sendRequest(createNetwork(serverUrl), accountRoutes.signIn, { body });
  return createSailor(serverUrl, session);
}

/** Creates a public account with a confirmed address. Only the demo account gets the nightly email. */
export async function signUpSailor(
  serverUrl: string,
  displayName: string,
  email = `${displayName.toLowerCase().replace(' ', '.')}@demo.example`,
): Promise<Sailor> {
  const body = { ...DEMO_CREDENTIALS, email, displayName, timezone: DEMO_TIME_ZONE };
  const session = await sendRequest(createNetwork(serverUrl), accountRoutes.signUp, { body });
  const sailor = createSailor(serverUrl, session);

  await sailor.sendRequest(accountRoutes.requestEmailConfirmation, { body: { email } });
  const code = await retry(() => fetchMailedCode(sailor), MAIL_POLLING);
  await sailor.sendRequest(accountRoutes.confirmEmail, { body: { code } });

  const { userId } = sailor;
  const fields = { visibility: 'public', nightlyEmail: email === DEMO_CREDENTIALS.email } as const;
  await pushMutations(sailor, [{ name: 'user.update', scopeId: userId, entityId: userId, fields }]);
  return sailor;
}

async function fetchMailedCode({ serverUrl, email }: Sailor): Promise<string> {
  const response = await fetch(serverUrl + DEV_PATHS.mail);
  const messages = (await response.json()) as CaughtMail[];
  const code = messages.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
  if (code === undefined) throw new Error(`No one-time code was mailed to ${email}`);
  return code;
}

/** Throws unless every mutation is applied. */
export async function pushMutations(sailor: Sailor, mutations: Mutation[]): Promise<void> {
  const entries = mutations.map((mutation) => ({
    ...mutation,
    id: randomUUID(),
    fields: { ...mutation.fields },
  }));
  const { outcomes } = await sailor.sendRequest(syncRoutes.push, { body: { entries } });
  const failure = outcomes.find(({ status }) => status !== 'applied');
  if (failure) throw new Error(`A mutation was not applied: ${JSON.stringify(failure)}`);
}
