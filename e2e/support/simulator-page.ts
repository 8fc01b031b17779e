import { readFile } from 'node:fs/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { expect, type Locator, type Page } from '@playwright/test';
import { DEV_PATHS } from '@boat-logging/dev/server/dev-api.ts';
import { Phone } from './phone';

const SKIP_DURATIONS_MS = {
  '5 min': 5 * MINUTE_MS,
  '15 min': 15 * MINUTE_MS,
  '1 h': HOUR_MS,
  '24 h': DAY_MS,
};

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

  async skipTime(duration: keyof typeof SKIP_DURATIONS_MS) {
    const expectedTime = (await this.getTime()) + SKIP_DURATIONS_MS[duration];
    await this.panel.getByRole('button', { name: `+${duration}` }).click();
    await expect.poll(() => this.getTime()).toBeGreaterThanOrEqual(expectedTime);
  }

  /** Resolves once the server has run the tasks that are due at the new time. */
  async skipTo(target: '21:00' | 'the 1st') {
    const clockResponse = this.page.waitForResponse(`**${DEV_PATHS.clock}`);
    await this.panel.getByRole('button', { name: `Skip to ${target}` }).click();
    await clockResponse;
  }

  /** Downloads a file that the app sent to the share sheet, and returns it as text. */
  async readSharedFile(name: RegExp) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.panel.getByRole('link', { name }).click(),
    ]);
    return readFile(await download.path(), 'utf8');
  }

  /** The messages that the SMTP server accepted for `email`, oldest first. */
  async getMessages(email: string) {
    const response = await this.page.request.get(DEV_PATHS.mail);
    const messages = await response.json();
    return messages.filter(({ to }) => to === email);
  }

  /** The panel's rows for the messages to `email`, newest first. A click opens the message. */
  getMailRows(email: string) {
    return this.panel
      .getByRole('region', { name: 'Mail' })
      .getByRole('button', { name: `To ${email}` });
  }

  /** The one-time code in the newest message to `email`. */
  async getLatestCode(email: string) {
    await expect.poll(() => this.getMessages(email)).not.toEqual([]);
    const messages = await this.getMessages(email);
    return messages.at(-1).text.match(/\d{6}/)[0];
  }
}
