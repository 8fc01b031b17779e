import { accountRoutes } from '@boat-logging/core/accounts/routes';
import { remove } from 'es-toolkit';
import { callRoute } from '../client/call-route';
import { waitForMailedCode } from '../client/mailed-codes';
import { pushMutations } from '../client/push';
import { signUpUser, type ApiUser } from '../client/users';
import { DEMO_CREDENTIALS } from '../server/dev-api';
import type { DevServer } from '../server/dev-server';
import { DEMO_TIME_ZONE } from './season';

const EMAIL_DOMAIN = 'demo.example';

/** Creates a public account with a confirmed address. Only the demo account gets the nightly email. */
export async function signUpDemoUser(
  server: DevServer,
  displayName: string,
  email = `${displayName.toLowerCase().replace(' ', '.')}@${EMAIL_DOMAIN}`,
): Promise<ApiUser> {
  const body = { ...DEMO_CREDENTIALS, email, displayName, timezone: DEMO_TIME_ZONE };
  const user = await signUpUser(server.url, body);

  await callRoute(user, accountRoutes.requestEmailConfirmation, { body: { email } });
  const code = await waitForMailedCode(server.mails, email);
  await callRoute(user, accountRoutes.confirmEmail, { body: { code } });

  const { userId } = user;
  const fields = { visibility: 'public', nightlyEmail: email === DEMO_CREDENTIALS.email } as const;
  await pushMutations(user, [{ name: 'user.update', scopeId: userId, entityId: userId, fields }]);
  return user;
}

/** The used codes and invitations would otherwise fill a newcomer's Mail list. */
export function discardDemoMail({ mails }: DevServer): void {
  remove(mails, ({ to }) => to.endsWith(`@${EMAIL_DOMAIN}`));
}
