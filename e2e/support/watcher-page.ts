import type { Locator, Page } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { saveContactSheet } from './contact-sheet';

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

  /** Runs axe on the page, and saves its contact sheet if E2E_SCREENSHOT_DIR is set. */
  async checkScreen(name: string) {
    await expectAccessible(this.page.mainFrame(), name);
    await saveContactSheet(this.page.mainFrame(), name);
  }
}
