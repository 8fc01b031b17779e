import { html, type SafeHtml } from '@remix-run/html-template';
import type { MapScene } from '@boat-logging/core/sharing/map-scene';
import { renderStatus } from './page-parts';
import { PAGE_CSS } from './page-style';

export const BUNDLE_PATH = '/watch/';

export interface WatchPage {
  /** Messaging apps fetch and keep the title and description, so they name no position or place. */
  preview: { title: string; description: string };
  /** A live page polls for its panel. */
  isLive: boolean;
  heading: SafeHtml;
  status: SafeHtml;
  /** Above the map on a phone. */
  summary?: SafeHtml;
  details?: SafeHtml;
  scene?: MapScene;
}

export const ENDED_PAGE: WatchPage = {
  preview: { title: 'Boat Logging', description: 'This share has ended' },
  isLive: false,
  heading: html`<h1>Boat Logging</h1>`,
  status: renderStatus({
    tone: 'neutral',
    icon: 'blocked',
    heading: 'This share has ended',
    text: "A link ends when its time is up, the trip is over, or the skipper checks in or turns it off. If you have only just been sent this one, the skipper's phone may be offline: try it again later.",
  }),
};

/** The page's script updates each of these elements, except the map, by its id. */
function renderSections({ heading, status, summary, details, scene }: WatchPage): SafeHtml {
  const hidden = scene?.markers.length === 0 ? 'hidden' : null;
  const map = scene && html`<div id="map" role="region" aria-label="Map" ${hidden}></div>`;
  // Without "<", no text can close the script element.
  const sceneJson = JSON.stringify(scene ?? null).replaceAll('<', '\\u003c');
  return html`<header id="heading">${heading}</header>
    <div id="status" role="status">${status}</div>
    <div id="summary">${summary}</div>
    ${map}
    <div id="details">${details}</div>
    ${html.raw`<script id="scene" type="application/json">${sceneJson}</script>`}`;
}

export function renderPanel(page: WatchPage): string {
  return String(renderSections(page));
}

export function renderDocument(page: WatchPage): string {
  const { title, description } = page.preview;
  const refresh = html`<noscript><meta http-equiv="refresh" content="60" /></noscript>`;
  // The script's URL is relative because PUBLIC_URL can have a path.
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <meta property="og:site_name" content="Boat Logging" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <link rel="icon" href="data:," />
        ${html.raw`<style>${PAGE_CSS}</style>`} ${page.isLive ? refresh : null}
        <script type="module" src="..${BUNDLE_PATH}main.js"></script>
      </head>
      <body data-live="${String(page.isLive)}">
        <main>${renderSections(page)}</main>
      </body>
    </html>`;
  return String(document);
}
