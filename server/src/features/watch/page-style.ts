import { COLORS } from '../../mail/mail-theme';

/**
 * Inlined, so that the first response is readable alone. No web font is linked, since one would
 * add half to the page's weight. The map's own rules are in the `watch` workspace.
 */
export const PAGE_CSS = `
:root {
  color-scheme: light dark;
  --page: ${COLORS.page}; --surface: ${COLORS.surface}; --border: ${COLORS.border};
  --text: ${COLORS.text}; --muted: ${COLORS.muted}; --accent: ${COLORS.accent};
  --panel: ${COLORS.panel}; --on-panel: ${COLORS.onPanel}; --on-panel-muted: ${COLORS.onPanelMuted};
  --panel-border: #2A4762; --water: ${COLORS.water}; --graticule: ${COLORS.graticule};
  --signal: #FF7033; --on-signal: #0B1F33; --alert: #AD3707; --alert-surface: #FFECE2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #050F1A; --surface: #0B1B2B; --border: #1E364D;
    --text: #EAF2F8; --muted: #9DB3C6; --accent: #66BBF7; --panel: #10283F;
    --water: #081A2C; --graticule: #1A3854; --alert: #FFA077; --alert-surface: #371B10;
  }
}
body, h1, h2, p, dl, dd { margin: 0 }
body {
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.4 Barlow, -apple-system, "Segoe UI", Roboto, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
}
h1, h2 { font-size: min(1.5rem, 10vw); line-height: 1.2; font-weight: 600 }
a { color: var(--accent) }
dt { font-size: .75rem; font-weight: 600; letter-spacing: .9px; text-transform: uppercase }
dt, small { color: var(--muted) }
small { display: block; font-size: .875rem; font-weight: 400 }
strong { display: block; font-size: 1.25rem; font-weight: 600 }
header, .status, dl > div, footer { padding: 12px 16px }
header, .readouts { background: var(--panel); color: var(--on-panel); --muted: var(--on-panel-muted) }
.readouts { display: grid; grid-template-columns: 1fr 1fr }
.readouts > :last-child:nth-child(odd) { grid-column: span 2 }
.readouts > div { border: solid var(--panel-border); border-width: 1px 0 0 }
.readouts > :nth-child(even) { border-left-width: 1px }
.readouts dd { font-size: min(1.75rem, 10vw); line-height: 1.2; font-weight: 600 }
.readouts small { display: inline }
.status, .rows > div { background: var(--surface); border-bottom: 1px solid var(--border) }
footer { display: grid; gap: 8px }
.multiline { white-space: pre-line }
.status h2 { display: flex; align-items: center; gap: 8px; margin-bottom: 4px }
.status svg { flex: none; width: 1em; fill: var(--icon, var(--accent)) }
.warning { background: var(--alert-surface); --icon: var(--alert) }
.warning h2 { color: var(--alert) }
.alarm { background: var(--signal); color: var(--on-signal); --icon: var(--on-signal) }
.neutral { --icon: var(--muted) }
.disconnected .if-connected, body:not(.disconnected) .if-disconnected { display: none }
#map { position: relative; height: 36vh; min-height: 220px; background: var(--water) }
#map:empty::before {
  content: "Loading the map. Reload if it does not appear.";
  display: block; padding: 16px; color: var(--muted);
}
@media (min-width: 720px) {
  main { width: 380px }
  main:not(:has(#map:not([hidden]))) { width: 480px; margin: 15vh auto }
  #map { position: fixed; inset: 0 0 0 380px; height: auto }
}
`;
