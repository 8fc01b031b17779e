import { html, type SafeHtml } from '@remix-run/html-template';
import { describeBoat } from '@boat-logging/core/boats/boat-labels';
import type { ShareView } from '@boat-logging/core/sharing/share-view';

/** Each status has a shape of its own, so that colour is never the only difference. */
const ICON_PATHS = {
  arrow: 'M22 2 14 22l-3-9-9-3z',
  dot: 'M12 4a8 8 0 1 0 .01 0z',
  clock: 'M12 1a11 11 0 1 0 .01 0zM11 6h2v5h5v2h-7z',
  warning: 'M12 1 0 22h24zM11 9h2v7h-2zM11 17.5h2v2h-2z',
  blocked: 'M12 1a11 11 0 1 0 .01 0zM6 11h12v2H6z',
};

export interface Status {
  tone: 'normal' | 'neutral' | 'warning' | 'alarm';
  icon: keyof typeof ICON_PATHS;
  heading: string;
  text: string;
}

export interface Readout {
  label: string;
  value: string;
  unit?: string;
}

export function renderStatus({ tone, icon, heading, text }: Status): SafeHtml {
  const path = html`<path fill-rule="evenodd" d="${ICON_PATHS[icon]}" />`;
  return html`<div class="status ${tone}">
    <h2><svg viewBox="0 0 24 24" aria-hidden="true">${path}</svg>${heading}</h2>
    <p>${text}</p>
  </div>`;
}

export function renderBoatHeading(boat: ShareView['boat'], skipperName = ''): SafeHtml {
  const parts = [
    describeBoat({ ...boat, homePort: null }),
    skipperName && `Skipper ${skipperName}`,
  ];
  return html`<h1>${boat.name}</h1>
    <small>${parts.filter(Boolean).join(' · ')}</small>`;
}

export function renderRow(label: string, content: SafeHtml | string): SafeHtml {
  return html`<div>
    <dt>${label}</dt>
    <dd>${content}</dd>
  </div>`;
}

export function renderReadouts(readouts: Readout[]): SafeHtml {
  const cells = readouts.map(({ label, value, unit }) =>
    renderRow(label, html`${value} <small>${unit}</small>`),
  );
  return html`<dl class="readouts">${cells}</dl>`;
}

export function renderFooter(text: string): SafeHtml {
  return html`<footer>
    <small>${text}</small>
    <small>
      Place names: <a href="https://www.geonames.org/">GeoNames</a> and
      <a href="https://github.com/openwatersio/tide-database">Neaps</a>, CC BY 4.0.
    </small>
  </footer>`;
}
