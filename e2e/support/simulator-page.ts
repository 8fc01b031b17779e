import { expect, type Locator, type Page } from '@playwright/test';
import { Phone } from './phone';

/** The parts of the simulator that all phones share. */
export class SimulatorPage {
  readonly page: Page;
  readonly panel: Locator;

  constructor(page: Page) {
    this.page = page;
    this.panel = page.getByRole('complementary', { name: 'Helm' });
  }

  getPhone(name: string) {
    return new Phone(this.page, this.panel, name);
  }

  /** Returns another fresh install, with its own storage and boat. */
  async addPhone() {
    await this.panel.getByRole('button', { name: 'Add phone' }).click();
    const options = this.panel.getByLabel('Controlled phone').getByRole('option');
    return this.getPhone(await options.last().textContent());
  }

  /** The simulated time in epoch milliseconds, rounded down to a second. */
  async getTime() {
    return Date.parse(await this.panel.getByRole('time').getAttribute('datetime'));
  }

  async skipTime(duration: '5 min' | '15 min' | '1 h' | '24 h') {
    const shortestSkipEnd = (await this.getTime()) + 5 * 60_000;
    await this.panel.getByRole('button', { name: `+${duration}` }).click();
    await expect.poll(() => this.getTime()).toBeGreaterThanOrEqual(shortestSkipEnd);
  }

  /** The panel's rows for the messages to `email`, newest first. A click opens the message. */
  getMailRows(email: string) {
    return this.panel
      .getByRole('region', { name: 'Mail' })
      .getByRole('button', { name: `To ${email}` });
  }

  /** The one-time code in the newest message to `email`. */
  async getLatestCode(email: string) {
    const rowText = await this.getMailRows(email).first().innerText();
    return rowText.match(/\d{6}/)[0];
  }
}
