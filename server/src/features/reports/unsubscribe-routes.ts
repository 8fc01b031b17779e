import type { FastifyInstance } from 'fastify';
import { FORM_PAGE_HEADERS } from '../../http/form-page';
import { registerRawBodyScope } from '../../http/raw-body-scope';
import type { ServerServices } from '../../services';
import { loadUsers, lockUser, updateUser } from '../accounts/users';
import {
  renderConfirmationPage,
  renderInvalidLinkPage,
  renderUnsubscribedPage,
} from './mail/unsubscribe-page';
import { UNSUBSCRIBE_PATH, verifyUnsubscribeToken } from './unsubscribe-token';

interface UnsubscribeRoute {
  Params: { token: string };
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
  // Mail providers post URL-encoded or multipart forms. The body carries nothing that is needed.
  registerRawBodyScope(server, (scope) => {
    scope.route<UnsubscribeRoute>({
      method: ['GET', 'POST'],
      url: `${UNSUBSCRIBE_PATH}/:token`,
      async handler({ method, params }, reply) {
        reply.headers(FORM_PAGE_HEADERS);
        const userId = verifyUnsubscribeToken(services, params.token);
        if (userId === null) return reply.code(404).send(renderInvalidLinkPage());
        // Mail scanners follow links, so only a POST unsubscribes.
        if (method !== 'POST') return reply.send(renderConfirmationPage());
        await unsubscribeUser(services, userId);
        return reply.send(renderUnsubscribedPage());
      },
    });
  });
}
