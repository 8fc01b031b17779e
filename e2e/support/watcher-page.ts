import { join } from 'node:path';
import type { Locator, Page } from '@playwright/test';

/** The page behind a share link. */
export class WatcherPage {
  readonly map: Locator;

  constructor(readonly page: Page) {
    this.map = page.getByRole('region', { name: 'Map' });
  }

  getHeading(name: string) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** The value under a label such as "Position" or "Speed". */
  getValue(label: string | RegExp) {
    return this.page.locator('dt').getByText(label, { exact: true }).locator('+ dd');
  }

  getMarker(name: string | RegExp) {
    return this.map.getByRole('img', { name });
  }

  /** Saves the page in both colour schemes if E2E_SCREENSHOT_DIR is set. */
  async captureScreen(name: string) {
    const outputDirectory = process.env.E2E_SCREENSHOT_DIR;
    if (!outputDirectory) return;
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.screenshot({ path: join(outputDirectory, `${name}-${colorScheme}.png`) });
    }
  }
}
