import { createRequire } from 'node:module';
import { renderAsync } from '@resvg/resvg-js';

const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf',
);

/** Renders on the thread pool. All text is set in the bundled font, since a server may have none. */
export async function renderPng(svg: string, pixelWidth: number): Promise<Buffer> {
  const image = await renderAsync(svg, {
    fitTo: { mode: 'width', value: pixelWidth },
    font: { loadSystemFonts: false, fontFiles: [FONT_FILE], defaultFontFamily: 'Barlow' },
  });
  return image.asPng();
}
