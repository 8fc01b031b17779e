import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { renderAsync } from '@resvg/resvg-js';
import { create as parseFont, type Font } from 'fontkit';
import sharp from 'sharp';

const require = createRequire(import.meta.url);
const FONT_FILES = [
  require.resolve('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf'),
  require.resolve('@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf'),
  // The fallback for Greek and Cyrillic.
  require.resolve('@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf'),
];
const DRAWABLE_CHARACTERS = new Set(
  FONT_FILES.flatMap((file) => (parseFont(readFileSync(file)) as Font).characterSet).map(
    (codePoint) => String.fromCodePoint(codePoint),
  ),
);

/** Removes control characters, which XML forbids, and characters that no bundled font has. */
export function removeUndrawableCharacters(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s/g, ' ')
    .replace(/\p{C}/gu, '')
    .replace(/\P{ASCII}/gu, (character) => (DRAWABLE_CHARACTERS.has(character) ? character : ''));
}

/** Barlow has no glyphs for the diacritics of transliterated names such as "Ḩadīd". */
function removeUnsupportedDiacritics(text: string): string {
  return text
    .replace(/[\u1E00-\u1E9F]/g, (letter) => letter.normalize('NFD'))
    .replace(/\p{Mark}/gu, '');
}

/** Renders on the thread pool. All text is set in bundled fonts, since a server may have none. */
export async function renderPng(svg: string, pixelWidth: number): Promise<Buffer<ArrayBuffer>> {
  const drawableSvg = removeUnsupportedDiacritics(removeUndrawableCharacters(svg));
  const { pixels, width, height } = await renderAsync(drawableSvg, {
    fitTo: { mode: 'width', value: pixelWidth },
    font: { loadSystemFonts: false, fontFiles: FONT_FILES, defaultFontFamily: 'Barlow' },
  });
  // resvg's own PNG encoder is synchronous and would block the event loop.
  return sharp(pixels, { raw: { width, height, channels: 4, premultiplied: true } })
    .png()
    .toBuffer();
}
