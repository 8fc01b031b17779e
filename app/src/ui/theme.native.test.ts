import { hex as getContrastRatio } from 'wcag-contrast';
import { palettes } from './theme';

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'accentSurface', 'alertSurface', 'water'],
  textMuted: ['background', 'surface', 'accentSurface', 'water'],
  accent: ['background', 'surface', 'accentSurface'],
  alert: ['background', 'surface', 'alertSurface'],
  onAccent: ['accent'],
  onSignal: ['signal'],
  onPanel: ['panel', 'panelBorder'],
  onPanelMuted: ['panel'],
  onPanelAccent: ['panel'],
  signal: ['panel'],
};

const cases = Object.keys(palettes).flatMap((scheme) =>
  Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => ({ scheme, text, background })),
  ),
);

test.each(cases)(
  '$text on $background meets WCAG AA in the $scheme scheme',
  ({ scheme, text, background }) => {
    const colors = palettes[scheme];

    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  },
);
