import { html, type SafeHtml } from '@remix-run/html-template';
import { formatBearing, formatCoordinates } from '@boat-logging/core/format/coordinates';
import { formatCount } from '@boat-logging/core/format/count';
import { formatSpeed } from '@boat-logging/core/format/units';
import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import type { TileSource } from '@boat-logging/core/sharing/map-scene';
import type { ShareView } from '@boat-logging/core/sharing/share-view';
import { decodeOutline } from '@boat-logging/core/track/outline';
import {
  describeWeather,
  describeWeatherSource,
  formatWind,
} from '@boat-logging/core/weather/weather-labels';
import { describeNearestPlace } from '../sharing/nearest-place';
import { buildScene } from './build-scene';
import {
  formatAge,
  formatShareTime,
  getBoatStatus,
  getDisconnectedStatus,
  getOverdueStatus,
} from './live-status';
import type { WatchPage } from './page';
import {
  renderBoatHeading,
  renderFooter,
  renderReadouts,
  renderRow,
  renderStatus,
  type Readout,
} from './page-parts';

const SAFETY_NOTICE =
  'Track Me supports normal safety routines and does not replace them. In an emergency, call the coastguard.';

function getPosition({ lat, lon }: ShareView): Coordinates | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

/** The course of a boat that is not moving is noise. */
function getCourseDeg({ status, cogDeg }: ShareView): number | null {
  return status === 'moving' ? (cogDeg ?? null) : null;
}

function getReadouts(view: ShareView): Readout[] {
  const cogDeg = getCourseDeg(view);
  const readouts: Readout[] = [];
  if (typeof view.sogKn === 'number') {
    readouts.push({ label: 'Speed', ...formatSpeed(view.sogKn, view.units) });
  }
  if (cogDeg !== null) readouts.push({ label: 'Heading', value: formatBearing(cogDeg) });
  return readouts;
}

function renderPosition(view: ShareView): SafeHtml | null {
  const position = getPosition(view);
  if (!position || view.updatedAt === undefined) return null;
  const age = html`<span class="if-connected">${formatAge(view.updatedAt, view)},</span>`;
  return renderRow(
    view.status === 'noSignal' ? 'Last known position' : 'Position',
    html`<strong>${formatCoordinates(position)}</strong>
      <p>${describeNearestPlace(view.nearestPlace, view.units)}</p>
      <p>Last update ${age} at ${formatShareTime(view.updatedAt, view)}</p>`,
  );
}

function renderFloatPlan(view: ShareView): SafeHtml | null {
  if (!view.floatPlan) return null;
  const { dueAt, peopleAboard, plan } = view.floatPlan;
  return renderRow(
    'Float plan',
    html`<strong>Due back at ${formatShareTime(dueAt, view)}</strong>
      <p>${formatCount(peopleAboard, 'person', 'people')} aboard</p>
      <p class="multiline">${plan}</p>`,
  );
}

function renderWeather(view: ShareView): SafeHtml | null {
  const { weather, units } = view;
  if (!weather) return null;
  const { label, url } = describeWeatherSource(weather.source);
  return renderRow(
    `Weather at ${formatShareTime(weather.t, view)}`,
    html`<strong>${formatWind(weather, units)}</strong>
      <p>${describeWeather(weather).join(' · ')}</p>
      <small>${url ? html`<a href="${url}">${label}</a>` : label}</small>`,
  );
}

function renderExpiry(view: ShareView): SafeHtml | null {
  if (view.expiresAt === null) return null;
  return renderRow('Shared until', formatShareTime(view.expiresAt, view));
}

export async function buildLivePage(
  view: ShareView,
  tileSource: TileSource | null,
): Promise<WatchPage> {
  const position = getPosition(view);
  const overdueStatus = getOverdueStatus(view);
  return {
    preview: {
      title: `Follow ${view.boat.name}`,
      description: 'See where the boat is. No app or account needed.',
    },
    isLive: true,
    heading: renderBoatHeading(view.boat, view.skipperName),
    status: html`<div class="if-disconnected">${renderStatus(getDisconnectedStatus(view))}</div>
      ${overdueStatus && renderStatus(overdueStatus)}
      <div class="if-connected">${renderStatus(getBoatStatus(view))}</div>`,
    summary: html`<dl class="rows">${renderPosition(view)}</dl>
      <div class="if-connected">${renderReadouts(getReadouts(view))}</div>`,
    details: html`<dl class="rows">
        ${[renderFloatPlan(view), renderWeather(view), renderExpiry(view)]}
      </dl>
      ${renderFooter(SAFETY_NOTICE)}`,
    scene: await buildScene({
      segments: view.trail ? decodeOutline(view.trail) : [],
      boat: position && {
        ...position,
        kind: view.status === 'noSignal' ? 'lastKnown' : 'boat',
        cogDeg: getCourseDeg(view),
      },
      units: view.units,
      tileSource,
    }),
  };
}
