import { join } from 'node:path';
import type { Phone } from './phone';

/** Saves the phone's screen in both colour schemes if E2E_SCREENSHOT_DIR is set. */
export async function captureScreen({ device }: Phone, name: string) {
  const outputDirectory = process.env.E2E_SCREENSHOT_DIR;
  if (!outputDirectory) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await device.page().emulateMedia({ colorScheme });
    await device.screenshot({
      path: join(outputDirectory, `${name}-${colorScheme}.png`),
      style: '[data-sonner-toaster] { display: none }',
    });
  }
}
