import { pick } from 'es-toolkit/object';
import { PUBLISH_INTERVAL_MS } from '@boat-logging/core/positions/position';
import type { ShareView } from '@boat-logging/core/sharing/share-view';
import type { ServerServices } from '../../services';
import { getFloatPlan } from '../float-plans/float-plan';
import { getLinkWeather } from './link-weather';
import { findLiveLink } from './live-link';
import { getPositionSummary } from './position-summary';

/** Tolerates one lost upload and a slow one. */
const NO_SIGNAL_AGE_MS = 3 * PUBLISH_INTERVAL_MS;

/** Null for a link that has ended, never existed, or shows a finished trip. */
export async function getShareView(
  services: ServerServices,
  token: string,
): Promise<ShareView | null> {
  const link = await findLiveLink(services, token);
  if (!link || link.options.kind === 'trip') return null;

  const { options, expiresAt, skipperName, units, timezone, name, type, lengthM } = link;
  const now = services.clock.now();
  const boat = { name, type, lengthM };
  const view: ShareView = { status: 'waiting', now, expiresAt, boat, skipperName, units, timezone };
  if (options.kind === 'floatPlan') {
    view.floatPlan = pick(getFloatPlan(link), ['dueAt', 'alertAt', 'peopleAboard', 'plan']);
  }
  if (link.updatedAt === null) return view;

  const summary = await getPositionSummary(services.database, token, link);
  view.lat = link.lat;
  view.lon = link.lon;
  view.updatedAt = link.updatedAt;
  view.nearestPlace = summary.nearestPlace;
  if (now - link.updatedAt <= NO_SIGNAL_AGE_MS) {
    view.status = summary.isMoving ? 'moving' : 'stopped';
    view.cogDeg = link.cogDeg;
    if (options.showSpeed) view.sogKn = link.sogKn;
  } else {
    view.status = 'noSignal';
  }
  // The trail has no times, but its points are a minute apart, so their spacing is the speed.
  if (options.showSpeed) view.trail = summary.trail;
  if (options.showWeather) view.weather = await getLinkWeather(services, token, link);
  return view;
}
