import { sharingRoutes } from '@boat-logging/core/sharing/routes';
import type { RegisterRoute } from '../../http/register-route';
import { RequestError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { getShareView } from './share-view';

const PRIVATE_HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};

function createShareEndedError(): RequestError {
  const body = { statusCode: 410, code: 'share_ended', message: 'This share has ended' };
  return new RequestError(body, PRIVATE_HEADERS);
}

/** The error for a share URL that the router refuses: too long or badly encoded. Else null. */
export function getShareUrlError(url: string): RequestError | null {
  return url.startsWith('/share/') ? createShareEndedError() : null;
}

export function registerSharingRoutes(
  registerRoute: RegisterRoute,
  services: ServerServices,
): void {
  registerRoute(
    sharingRoutes.getShare,
    async ({ params }) => {
      const view = await getShareView(services, params.token);
      if (!view) throw createShareEndedError();
      return view;
    },
    { successHeaders: PRIVATE_HEADERS, createValidationError: createShareEndedError },
  );
}
