import type { FastifyInstance } from 'fastify';
import { DeletionCredentials } from '@boat-logging/core/account-deletion/routes';
import { FORM_PAGE_HEADERS } from '../../http/form-page';
import { registerRawBodyScope } from '../../http/raw-body-scope';
import { getIpAddress } from '../../http/request-client';
import { RequestError } from '../../http/request-error';
import { compileJsonValidator } from '../../http/validation';
import type { ServerServices } from '../../services';
import { tryExportRevocations } from '../revocations/revoking-routes';
import { deleteUser } from './delete-user';
import { renderCodePage, renderDeletedPage, renderEmailPage } from './pages';
import { issueDeletionCode, verifyCredentials } from './verify-credentials';

const PAGE_PATH = '/delete-account';
const FORM_MAX_BYTES = 4096;

const validateCredentials = compileJsonValidator(DeletionCredentials);

/** Mails a code if `form` has none, else deletes the account. Returns the next page. */
async function submitForm(services: ServerServices, form: DeletionCredentials, ipAddress: string) {
  const error = validateCredentials(form);
  if (error) throw error;
  if (form.code === undefined) {
    await issueDeletionCode(services, form.email, ipAddress);
    return renderCodePage(form.email);
  }
  await deleteUser(services, await verifyCredentials(services, form, ipAddress));
  await tryExportRevocations(services);
  return renderDeletedPage();
}

export function registerDeletionPageRoutes(server: FastifyInstance, services: ServerServices) {
  registerRawBodyScope(server, (scope) => {
    scope.get(PAGE_PATH, (_request, reply) =>
      reply.headers(FORM_PAGE_HEADERS).send(renderEmailPage('')),
    );
    const options = { bodyLimit: FORM_MAX_BYTES };
    scope.post<{ Body: Buffer | undefined }>(PAGE_PATH, options, async (request, reply) => {
      const fields = new URLSearchParams(request.body?.toString());
      const form = { email: fields.get('email') ?? '', code: fields.get('code') ?? undefined };
      const ipAddress = getIpAddress(request);
      const page = await submitForm(services, form, ipAddress).catch((error: unknown) => {
        if (!(error instanceof RequestError)) throw error;
        reply.code(error.body.statusCode).headers(error.headers);
        const renderPage = form.code === undefined ? renderEmailPage : renderCodePage;
        return renderPage(form.email, error.message);
      });
      return reply.headers(FORM_PAGE_HEADERS).send(page);
    });
  });
}
