import { html, type SafeHtml } from '@remix-run/html-template';
import type { Point } from '@boat-logging/core/chart/geometry';
import { layoutGridChart, type GridChartOptions } from '@boat-logging/core/chart/grid-chart';
import { CHART_FONT_SIZE, type ChartLabel } from '@boat-logging/core/chart/label';
import { COLORS } from '../mail/mail-theme';

function renderLabel({ x, y, anchor, text }: ChartLabel, color: string): SafeHtml {
  return html`<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${color}">${text}</text>`;
}

function renderDot(point: Point | null, radius: number, color: string): SafeHtml | null {
  return point && html`<circle cx="${point.x}" cy="${point.y}" r="${radius}" fill="${color}" />`;
}

/** The grid chart as the app draws it. It is opaque, so it is legible on any background. */
export function renderChartSvg(options: GridChartOptions): SafeHtml {
  const { width, height } = options;
  const { graticule, trackPath, gapPath, places, scaleBar, start, end } = layoutGridChart(options);
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    width="${width}"
    height="${height}"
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
}
