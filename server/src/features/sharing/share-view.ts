import { pick } from 'es-toolkit/object';
import { PUBLISH_INTERVAL_MS } from '@boat-logging/core/positions/position';
import type { ShareView } from '@boat-logging/core/sharing/share-view';
import type { ServerServices } from '../../services';
import { getFloatPlan } from '../float-plans/float-plan';
import { getLinkWeather } from './link-weather';
import { getPositionSummary } from './position-summary';
import { findActiveLink } from './queries';

/** Tolerates one lost upload and a slow one. */
const NO_SIGNAL_AGE_MS = 3 * PUBLISH_INTERVAL_MS;

/** Null for a link that has ended, never existed, or shows a finished trip. */
export async function getShareView(
  services: ServerServices,
  token: string,
): Promise<ShareView | null> {
  const link = await findActiveLink(services, token);
  if (!link || link.options.kind === 'trip') return null;

  const { position, options } = link;
  const now = services.clock.now();
  const view: ShareView = {
    expiresAt: link.expiresAt,
    skipperName: link.skipperName,
    units: link.units,
    timezone: link.timezone,
    status: 'waiting',
    now,
    boat: pick(link.boat, ['name', 'type', 'lengthM']),
    ...(options.kind === 'floatPlan' && {
      floatPlan: pick(getFloatPlan(link), ['dueAt', 'alertAt', 'peopleAboard', 'plan']),
    }),
  };
  if (!position) return view;

  const { isMoving, trail, nearestPlace } = await getPositionSummary({
    database: services.database,
    link,
    position,
  });
  const hasSignal = now - position.updatedAt <= NO_SIGNAL_AGE_MS;
  const motion = isMoving ? 'moving' : 'stopped';
  const positionFields: Partial<ShareView> = {
    lat: position.lat,
    lon: position.lon,
    updatedAt: position.updatedAt,
    status: hasSignal ? motion : 'noSignal',
    nearestPlace,
    ...(hasSignal && { cogDeg: position.cogDeg }),
    ...(hasSignal && options.showSpeed && { sogKn: position.sogKn }),
    // The trail has no times, but its points are a minute apart, so their spacing is the speed.
    ...(options.showSpeed && { trail }),
    ...(options.showWeather && { weather: await getLinkWeather(services, link.id, position) }),
  };
  return Object.assign(view, positionFields);
}
