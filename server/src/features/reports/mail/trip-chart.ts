import { html, type SafeHtml } from '@remix-run/html-template';
import type { UnitSystem } from '@boat-logging/core/accounts/user';
import type { Point } from '@boat-logging/core/chart/geometry';
import { layoutGridChart, type GridChartOptions } from '@boat-logging/core/chart/grid-chart';
import { CHART_FONT_SIZE, type ChartLabel } from '@boat-logging/core/chart/label';
import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import { decodeOutline } from '@boat-logging/core/track/outline';
import type { Trip } from '@boat-logging/core/trips/trip';
import { getTripEndpoints } from '@boat-logging/core/trips/trip-labels';
import { renderPng } from '../../../images/render-png';
import { createImage, type MailBlock } from '../../../mail/mail-blocks';
import { COLORS, MAIL_WIDTH } from '../../../mail/mail-theme';

/** A phone's width, at which the labels have the same size as in the app. */
const CHART_SIZE = { width: 375, height: 250 };
const CHART_PIXEL_WIDTH = 2 * MAIL_WIDTH;

function renderLabel({ x, y, anchor, text }: ChartLabel, color: string): SafeHtml {
  return html`<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${color}">${text}</text>`;
}

function renderDot(point: Point | null, radius: number, color: string): SafeHtml | null {
  return point && html`<circle cx="${point.x}" cy="${point.y}" r="${radius}" fill="${color}" />`;
}

/** The grid chart as the app draws it. It is opaque, so it is legible on any mail background. */
function renderChartSvg(options: GridChartOptions): string {
  const { width, height } = options;
  const { graticule, trackPath, gapPath, places, scaleBar, start, end } = layoutGridChart(options);
  const svg = html`<svg
    xmlns="http://www.w3.org/2000/svg"
    viewBox="0 0 ${width} ${height}"
    fill="none"
    font-size="${CHART_FONT_SIZE}"
  >
    <rect width="${width}" height="${height}" fill="${COLORS.water}" />
    <path d="${graticule.path}" stroke="${COLORS.graticule}" />
    ${graticule.labels.map((label) => renderLabel(label, COLORS.muted))}
    <g stroke="${COLORS.accent}" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round">
      <path d="${trackPath}" />
      <path d="${gapPath}" stroke-dasharray="2.5 6" />
    </g>
    ${places.map(({ dot }) => renderDot(dot, 2.5, COLORS.muted))}
    ${places.map(({ label }) => renderLabel(label, COLORS.text))}
    <path d="${scaleBar?.path}" stroke="${COLORS.text}" stroke-width="1.5" />
    ${scaleBar && renderLabel(scaleBar.label, COLORS.text)}
    <g>${renderDot(start, 7.5, COLORS.accent)}${renderDot(start, 4.5, COLORS.surface)}</g>
    <g>${renderDot(end, 8.5, COLORS.surface)}${renderDot(end, 5.5, COLORS.text)}</g>
  </svg>`;
  return String(svg);
}

export async function createTripChart(trip: Trip, units: UnitSystem): Promise<MailBlock> {
  const segments = decodeOutline(trip.outline);
  const svg = renderChartSvg({ ...CHART_SIZE, segments, units, gazetteer: await loadGazetteer() });
  const png = await renderPng(svg, CHART_PIXEL_WIDTH);
  const { start, end } = getTripEndpoints(trip);
  return createImage(
    { cid: `chart-${trip.id}`, png },
    `Chart of the track from ${start} to ${end}`,
  );
}
