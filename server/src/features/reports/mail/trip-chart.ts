import type { UnitSystem } from '@boat-logging/core/accounts/user';
import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import { decodeOutline } from '@boat-logging/core/track/outline';
import type { Trip } from '@boat-logging/core/trips/trip';
import { getTripEndpoints } from '@boat-logging/core/trips/trip-labels';
import { renderChartSvg } from '../../../images/chart-svg';
import { renderPng } from '../../../images/render-png';
import { createImage, type MailBlock } from '../../../mail/mail-blocks';
import { MAIL_WIDTH } from '../../../mail/mail-theme';

/** A phone's width, at which the labels have the same size as in the app. */
const CHART_SIZE = { width: 375, height: 250 };
const CHART_PIXEL_WIDTH = 2 * MAIL_WIDTH;

export async function createTripChart(trip: Trip, units: UnitSystem): Promise<MailBlock> {
  const segments = decodeOutline(trip.outline);
  const svg = renderChartSvg({ ...CHART_SIZE, segments, units, gazetteer: await loadGazetteer() });
  const png = await renderPng(String(svg), CHART_PIXEL_WIDTH);
  const { start, end } = getTripEndpoints(trip);
  return createImage(
    { cid: `chart-${trip.id}`, png },
    `Chart of the track from ${start} to ${end}`,
  );
}
