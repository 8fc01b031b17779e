import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Frame } from '@playwright/test';
import sharp from 'sharp';
import { stressText } from './stress-text';

const LARGE_PHONE = { width: 430, height: 860 };
const SMALL_PHONE = { width: 360, height: 660 };
/** Covers the layout passes of maps and charts after a resize. */
const LAYOUT_DELAY_MS = 200;
const OVERLAYS_HIDDEN = '[data-sonner-toaster] { display: none }';

/** The tests' usual names, at about the longest that the forms accept. */
const longNames = {
  Petrel: 'The Unsinkable Molly Brown of Lymington',
  Curlew: 'Wandering Star of the Western Approaches',
  Fulmar: 'Donaudampfschifffahrtsgesellschaft II',
  Gannet: 'Nuestra Señora de la Buena Esperanza',
  Ada: 'Adelaide Featherstonehaugh-Cholmondeley',
  Ben: 'Benedikt Wolfeschlegelsteinhausen',
};

const VARIANTS = [
  { viewport: LARGE_PHONE, colorScheme: 'light', fontScale: 1, longNames: {}, showsEnd: true },
  { viewport: SMALL_PHONE, colorScheme: 'dark', fontScale: 1, longNames, showsEnd: false },
  { viewport: LARGE_PHONE, colorScheme: 'dark', fontScale: 1.35, longNames, showsEnd: false },
  { viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 2, longNames, showsEnd: true },
] as const;

/** Runs in the page. Returns the function that scrolls back, or null if nothing scrolls. */
function scrollToEnd() {
  const lists = [...document.querySelectorAll('html, div:not([aria-hidden="true"] *)')]
    .filter((element) => element.scrollHeight > element.clientHeight + 1)
    .filter((element) => element.matches('html') || getComputedStyle(element).overflowY === 'auto')
    .map((element) => ({ element, top: element.scrollTop }));
  for (const { element } of lists) element.scrollTop = element.scrollHeight;
  if (lists.length === 0) return null;
  return () => lists.forEach(({ element, top }) => (element.scrollTop = top));
}

/** Runs in the page. Makes the app's frame cover the simulator, and returns the undo function. */
function fillViewport() {
  const style = 'position: fixed; inset: 0; z-index: 1000';
  window.frameElement?.setAttribute('style', style);
  return () => window.frameElement?.removeAttribute('style');
}

async function captureVariant(frame: Frame, variant: (typeof VARIANTS)[number]) {
  const page = frame.page();
  async function captureImage() {
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    return page.screenshot({ style: OVERLAYS_HIDDEN });
  }

  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const textUndo = await frame.evaluateHandle(stressText, variant);
  const images = [await captureImage()];
  if (variant.showsEnd) {
    const scrollUndo = await frame.evaluateHandle(scrollToEnd);
    if (await scrollUndo.evaluate((undo) => undo !== null)) images.push(await captureImage());
    await scrollUndo.evaluate((undo) => undo?.());
  }
  await textUndo.evaluate((undo) => undo());
  return images;
}

/** Saves the frame's content in each variant, side by side, if E2E_SCREENSHOT_DIR is set. */
export async function saveContactSheet(frame: Frame, name: string) {
  const outputDirectory = process.env.E2E_SCREENSHOT_DIR;
  if (!outputDirectory) return;
  const page = frame.page();
  const viewport = page.viewportSize();

  const frameUndo = await frame.evaluateHandle(fillViewport);
  const images = [];
  for (const variant of VARIANTS) images.push(...(await captureVariant(frame, variant)));
  await frameUndo.evaluate((undo) => undo());
  await page.setViewportSize(viewport);

  await mkdir(outputDirectory, { recursive: true });
  const layout = { across: images.length, shim: 8, background: '#808080' };
  await sharp(images, { join: layout }).toFile(join(outputDirectory, `${name}.png`));
}
