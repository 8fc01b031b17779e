export const MAIL_WIDTH = 480;

/** The values of LOOK.md. */
export const COLORS = {
  page: '#EEF3F7',
  surface: '#FFFFFF',
  border: '#D3DEE7',
  text: '#0B1F33',
  muted: '#475D72',
  accent: '#08609F',
  panel: '#0B1F33',
  onPanel: '#FFFFFF',
  onPanelMuted: '#A9C0D4',
  water: '#DAEAF5',
  graticule: '#B4CFE2',
};

// No web font is linked: fetching it would tell a third party that the mail was opened.
const FONT_FAMILY = 'Barlow,-apple-system,Segoe UI,Roboto,Arial,sans-serif';

export function getTextStyle(size: number, color: keyof typeof COLORS, weight = 400): string {
  return `font:${weight} ${size}px/1.35 ${FONT_FAMILY};color:${COLORS[color]}`;
}

export const LABEL_STYLE = 'letter-spacing:0.9px;text-transform:uppercase';
export const HAIRLINE = `1px solid ${COLORS.border}`;

/** Overrides the inline styles, which are all that a client without `<style>` support applies. */
export const DARK_MODE_CSS = `@media (prefers-color-scheme: dark) {
  td { border-color: #1E364D !important }
  .page { background: #050F1A !important }
  .surface { background: #0B1B2B !important }
  .panel { background: #10283F !important }
  .text { color: #EAF2F8 !important }
  .muted { color: #9DB3C6 !important }
  .link { color: #66BBF7 !important }
  .accent { background: #66BBF7 !important; color: #050F1A !important }
}`;
