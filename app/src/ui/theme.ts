import { useColorScheme, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 6, sheet: 14 } as const;
export const TOUCH_TARGET = 48;
/** The limit of the system's text size in bars that do not scroll. */
export const MAX_CHROME_FONT_SCALE = 1.3;
/** The same on the instrument panel, whose figures are several times the body size already. */
export const MAX_FIGURE_SCALE = 1.2;

export const fonts = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  bold: 'Barlow_600SemiBold',
  display: 'BarlowSemiCondensed_600SemiBold',
} as const;

const figure: TextStyle = { fontFamily: fonts.display, fontVariant: ['tabular-nums'] };

export const typography = {
  figureLarge: { ...figure, fontSize: 56, lineHeight: 62 },
  figure: { ...figure, fontSize: 32, lineHeight: 38 },
  figureSmall: { ...figure, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.display, fontSize: 21, lineHeight: 26 },
  strong: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  caption: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** As in the system's own type scale, the larger a style is, the less it grows. */
export const maxFontScales: Record<keyof typeof typography, number> = {
  figureLarge: MAX_FIGURE_SCALE,
  figure: MAX_FIGURE_SCALE,
  figureSmall: 1.5,
  title: 1.3,
  heading: 1.7,
  strong: 2,
  body: 2,
  caption: 2,
  label: 2,
};

const light = {
  background: '#EEF3F7',
  surface: '#FFFFFF',
  border: '#D3DEE7',
  controlBorder: '#71879A',
  text: '#0B1F33',
  textMuted: '#475D72',
  accent: '#08609F',
  accentSurface: '#E0EFFA',
  onAccent: '#FFFFFF',
  signal: '#FF7033',
  onSignal: '#0B1F33',
  alert: '#AD3707',
  alertSurface: '#FFECE2',
  panel: '#0B1F33',
  panelBorder: '#2A4762',
  onPanel: '#FFFFFF',
  onPanelMuted: '#A9C0D4',
  onPanelAccent: '#7CC7FA',
  water: '#DAEAF5',
  graticule: '#B4CFE2',
  speedSlowest: '#8460E8',
  speedSlow: '#2FAAE8',
  speedFast: '#52E08C',
  speedFastest: '#FFFA70',
  backdrop: '#030A12A6',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  background: '#050F1A',
  surface: '#0B1B2B',
  border: '#1E364D',
  controlBorder: '#5F7B94',
  text: '#EAF2F8',
  textMuted: '#9DB3C6',
  accent: '#66BBF7',
  accentSurface: '#0F2E49',
  onAccent: '#050F1A',
  alert: '#FFA077',
  alertSurface: '#371B10',
  panel: '#10283F',
  water: '#081A2C',
  graticule: '#1A3854',
};

export const palettes = { light, dark };

/** Brightness rises with speed, so the order does not depend on seeing hue. */
const SPEED_BAND_COLORS: ColorName[] = ['speedSlowest', 'speedSlow', 'speedFast', 'speedFastest'];

export function getSpeedBandColor(colors: Colors, speedBand: number): string {
  return colors[SPEED_BAND_COLORS[speedBand] ?? 'speedFastest'];
}

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
