import { fastifyCompress } from '@fastify/compress';
import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { sharingRoutes } from '@boat-logging/core/sharing/routes';
import type { RegisterRoute, RouteRequest } from '../../http/register-route';
import { createFieldError, createNotFoundError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { findActiveLink } from '../sharing/queries';
import { getShareView } from '../sharing/share-view';
import { buildLivePage } from './live-page';
import { BUNDLE_PATH, ENDED_PAGE, renderDocument, renderPanel, type WatchPage } from './page';
import { getPageHeaders } from './page-headers';
import { renderTripImage } from './trip-image';
import { buildTripPage } from './trip-page';
import { loadTripView } from './trip-view';

const PAGE_RENDERERS = { '/w/:token': renderDocument, '/w/:token/panel': renderPanel };
const IMAGES_PER_MINUTE = 60;
const IMAGE_HEADERS = { 'content-type': 'image/png', 'cache-control': 'no-store' };

/** Null for a link that has ended or never existed. */
async function loadPage(services: ServerServices, token: string): Promise<WatchPage | null> {
  const { tileSource } = services.settings;
  const shareView = await getShareView(services, token);
  if (shareView) return buildLivePage(shareView, tileSource);

  const link = await findActiveLink(services, token);
  if (link?.options.kind !== 'trip') return null;
  const tripView = await loadTripView(services, { userId: link.userId, ...link.options });
  return tripView && buildTripPage(tripView, tileSource);
}

async function getTripImage(
  services: ServerServices,
  { userId, params, query }: RouteRequest<typeof sharingRoutes.getTripImage>,
): Promise<Buffer<ArrayBuffer>> {
  const view = await loadTripView(services, {
    userId,
    tripId: params.id,
    isWholeTrack: query.isWholeTrack,
  });
  if (!view) throw createNotFoundError('Trip not found');
  if (!view.sharedTrip) {
    throw createFieldError(
      'isWholeTrack',
      'Nothing is left of this trip once its start and end are hidden. Share the whole track instead',
      { statusCode: 422, code: 'empty_track' },
    );
  }
  return renderTripImage(view, view.sharedTrip);
}

export function registerWatchRoutes(
  server: FastifyInstance,
  registerRoute: RegisterRoute,
  services: ServerServices,
): void {
  const { watchDirectory, tileSource } = services.settings;
  const pageHeaders = getPageHeaders(tileSource);

  void server.register(async (scope) => {
    await scope.register(fastifyCompress);
    await scope.register(fastifyStatic, { root: watchDirectory, prefix: BUNDLE_PATH });
    for (const [url, renderPage] of Object.entries(PAGE_RENDERERS)) {
      scope.get<{ Params: { token: string } }>(url, async ({ params }, reply) => {
        const page = await loadPage(services, params.token);
        return reply
          .code(page ? 200 : 410)
          .headers(pageHeaders)
          .send(renderPage(page ?? ENDED_PAGE));
      });
    }
  });

  registerRoute(sharingRoutes.getTripImage, (request) => getTripImage(services, request), {
    maxRequestsPerMinute: IMAGES_PER_MINUTE,
    successHeaders: IMAGE_HEADERS,
  });
}
