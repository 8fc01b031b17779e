import { html, type SafeHtml } from '@remix-run/html-template';
import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import type { SharedTrip } from '@boat-logging/core/sharing/shared-trip';
import { CHART_FONT_SIZE, estimateTextWidth } from '@boat-logging/core/chart/label';
import { renderChartSvg } from '../../images/chart-svg';
import { removeUndrawableCharacters, renderPng } from '../../images/render-png';
import { COLORS } from '../../mail/mail-theme';
import type { Readout } from './page-parts';
import { getTripReadouts, type TripView } from './trip-view';

const PIXEL_WIDTH = 1080;
/** 4:5, the tallest shape that social feeds show uncropped. */
const WIDTH = 432;
const HEIGHT = 540;
const MARGIN = 20;
const HEADER_HEIGHT = 100;
const CELL_HEIGHT = 58;
const READOUTS_TOP = HEIGHT - 2 * CELL_HEIGHT;
const DISPLAY_FONT = html`font-family="Barlow Semi Condensed" font-weight="600"`;

/** Reduces the font size until the text fits between the margins. */
function renderFittedText(text: string, y: number, maxFontSize: number): SafeHtml {
  const drawableText = removeUndrawableCharacters(text);
  const fittedSize = (CHART_FONT_SIZE * (WIDTH - 2 * MARGIN)) / estimateTextWidth(drawableText);
  const fontSize = Math.min(maxFontSize, fittedSize);
  return html`<text x="${MARGIN}" y="${y}" font-size="${fontSize}">${drawableText}</text>`;
}

function renderLabel(text: string, x: number, y: number, anchor = 'start'): SafeHtml {
  return html`<g font-size="10" letter-spacing="0.9" fill="${COLORS.onPanelMuted}">
    <text x="${x}" y="${y}" text-anchor="${anchor}">${text.toUpperCase()}</text>
  </g>`;
}

function renderReadout({ label, value, unit }: Readout, index: number): SafeHtml {
  const left = (index % 2) * (WIDTH / 2);
  const top = READOUTS_TOP + Math.floor(index / 2) * CELL_HEIGHT;
  const unitText = html`<tspan dx="4" font-size="14" fill="${COLORS.onPanelMuted}">${unit}</tspan>`;
  return html`<g transform="translate(${left} ${top})">
    ${renderLabel(label, MARGIN, 19)}
    <text x="${MARGIN}" y="46" font-size="27" ${DISPLAY_FONT}>${value}${unitText}</text>
  </g>`;
}

export async function renderTripImage(
  { boat, date, units }: TripView,
  trip: SharedTrip,
): Promise<Buffer<ArrayBuffer>> {
  const chart = renderChartSvg({
    width: WIDTH,
    height: READOUTS_TOP - HEADER_HEIGHT,
    segments: trip.segments,
    units,
    gazetteer: await loadGazetteer(),
  });
  const dividers = `M${WIDTH / 2} ${READOUTS_TOP}V${HEIGHT}M0 ${HEIGHT - CELL_HEIGHT}H${WIDTH}`;
  const svg = html`<svg
    xmlns="http://www.w3.org/2000/svg"
    viewBox="0 0 ${WIDTH} ${HEIGHT}"
    fill="${COLORS.onPanel}"
  >
    <rect width="${WIDTH}" height="${HEIGHT}" fill="${COLORS.panel}" />
    ${renderLabel(date, MARGIN, 26)} ${renderLabel('Boat Logging', WIDTH - MARGIN, 26, 'end')}
    <g ${DISPLAY_FONT}>${renderFittedText(boat.name, 61, 34)}</g>
    ${renderFittedText(trip.title, 85, 16)}
    <g transform="translate(0 ${HEADER_HEIGHT})">${chart}</g>
    <path d="${dividers}" stroke="${COLORS.onPanelMuted}" stroke-opacity="0.25" />
    ${getTripReadouts(trip, units).map(renderReadout)}
  </svg>`;
  return renderPng(String(svg), PIXEL_WIDTH);
}
