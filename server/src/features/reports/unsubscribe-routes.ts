import type { FastifyInstance } from 'fastify';
import { FORM_PAGE_HEADERS } from '../../http/form-page';
import { registerRawBodyScope } from '../../http/raw-body-scope';
import { createNotFoundError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { loadUsers, lockUser, updateUser } from '../accounts/users';
import { renderUnsubscribePage } from './mail/unsubscribe-page';
import { UNSUBSCRIBE_PATH, verifyUnsubscribeToken } from './unsubscribe-token';

interface UnsubscribeRoute {
  Params: { token: string };
}

function requireUserId(services: ServerServices, token: string): string {
  const userId = verifyUnsubscribeToken(services, token);
  if (userId !== null) return userId;
  throw createNotFoundError("This link doesn't work. Turn the email off in the app's Settings");
}

async function unsubscribeUser({ database, clock }: ServerServices, userId: string): Promise<void> {
  // A link outlives its account.
  const [user] = await loadUsers(database, [userId]);
  if (!user) return;
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await updateUser(transaction, userId, { nightlyEmail: false }, clock.now());
  });
}

export function registerUnsubscribeRoutes(server: FastifyInstance, services: ServerServices): void {
  const url = `${UNSUBSCRIBE_PATH}/:token`;
  // Mail providers post URL-encoded or multipart forms. The body carries nothing that is needed.
  registerRawBodyScope(server, (scope) => {
    // Mail scanners follow links, so a GET only asks for confirmation.
    scope.get<UnsubscribeRoute>(url, ({ params }, reply) => {
      requireUserId(services, params.token);
      return reply.headers(FORM_PAGE_HEADERS).send(renderUnsubscribePage({ isDone: false }));
    });
    scope.post<UnsubscribeRoute>(url, async ({ params }, reply) => {
      await unsubscribeUser(services, requireUserId(services, params.token));
      return reply.headers(FORM_PAGE_HEADERS).send(renderUnsubscribePage({ isDone: true }));
    });
  });
}
