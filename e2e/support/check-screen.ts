import { test } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { saveContactSheet } from './contact-sheet';
import type { Phone } from './phone';
import { CHECKED_PATH_ANNOTATION } from './screen-coverage-reporter';

/** Runs axe on the phone's screen, and saves its contact sheet if E2E_SCREENSHOT_DIR is set. */
export async function checkScreen(phone: Phone, name: string) {
  const frameElement = await phone.app.owner().elementHandle();
  const frame = await frameElement.contentFrame();
  const description = new URL(frame.url()).pathname;
  test.info().annotations.push({ type: CHECKED_PATH_ANNOTATION, description });
  await expectAccessible(frame, name);
  await saveContactSheet(frame, name);
}
