import { hex as getContrastRatio } from 'wcag-contrast';
import { getSpeedBandColor, palettes } from './theme';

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

describe.each(Object.keys(palettes))('speed bands in the %s scheme', (scheme) => {
  const colors = palettes[scheme];
  const getPanelContrast = (band) =>
    getContrastRatio(getSpeedBandColor(colors, band), colors.panel);

  test('the slowest band meets WCAG AA for graphics', () => {
    expect(getPanelContrast(0)).toBeGreaterThanOrEqual(3);
  });

  test.each([1, 2, 3])('band %i differs from the previous one in luminance', (band) => {
    expect(getPanelContrast(band) / getPanelContrast(band - 1)).toBeGreaterThanOrEqual(1.5);
  });
});
