import { expect, type Locator } from '@playwright/test';

/** A playback slows down to the rate at which the app handles fixes. */
const PLAYBACK_TIMEOUT_MS = 150_000;

type Leg = ({ distanceNm: number } | { minutes: number }) & {
  speedKn: number;
  headingDeg?: number;
};
type PlaybackRate = 'Real time' | '10×' | '60×' | '600×';

interface Permissions {
  location?: 'Ask' | 'Never' | 'While using' | 'Always';
  notifications?: 'Ask' | 'Never' | 'Allowed';
  camera?: 'Ask' | 'Never' | 'Allowed';
  library?: 'Ask' | 'Never' | 'Allowed';
  isLocationPrecise?: boolean;
  isLocationEnabled?: boolean;
}

/** Drives the control panel and the system screens for one phone. */
export class PhoneControls {
  private readonly panel: Locator;
  private readonly device: Locator;
  private readonly phoneName: string;

  constructor(panel: Locator, device: Locator, phoneName: string) {
    this.panel = panel;
    this.device = device;
    this.phoneName = phoneName;
  }

  /** Resolves once the app has handled the leg's last fix. The boat then lies still. */
  async sailLeg(leg: Leg) {
    await this.startLeg(leg);
    await this.finishPlayback();
  }

  /** Leaves the leg running in real time. `finishPlayback` runs the rest. */
  async startLeg(leg: Leg) {
    await this.selectPhone();
    await this.setPlaybackRate('Real time');
    const [amount, unit] = 'minutes' in leg ? [leg.minutes, 'min'] : [leg.distanceNm, 'nm'];
    await this.panel.getByLabel('Sail for').fill(String(amount));
    await this.panel.getByRole('combobox', { name: 'Unit' }).selectOption(unit);
    await this.panel.getByLabel('Knots').fill(String(leg.speedKn));
    if (leg.headingDeg !== undefined) {
      await this.panel.getByRole('spinbutton', { name: 'Heading' }).fill(String(leg.headingDeg));
    }
    await this.clickButton('Sail');
  }

  /** Takes a path or an in-memory file. It plays in real time from Start, until `finishPlayback`. */
  async loadFixLog(file: Parameters<Locator['setInputFiles']>[0]) {
    await this.selectPhone();
    await this.setPlaybackRate('Real time');
    await this.panel.getByLabel('Load a fix log').setInputFiles(file);
    await expect(this.getBoatStatus().getByRole('button', { name: 'Cancel' })).toBeVisible();
  }

  async loadVoyage(name: string) {
    await this.selectPhone();
    await this.panel.getByRole('button', { name }).click();
  }

  async setPlaybackRate(rate: PlaybackRate) {
    await this.panel.getByRole('radio', { name: rate, exact: true }).check();
  }

  async finishPlayback() {
    await this.selectPhone();
    await this.setPlaybackRate('600×');
    await expect(this.getBoatStatus()).toContainText('The boat is lying still', {
      timeout: PLAYBACK_TIMEOUT_MS,
    });
  }

  async cancelPlayback() {
    await this.clickButton('Cancel');
  }

  async moveBoat({ lat, lon }: { lat: number; lon: number }) {
    await this.panel.getByLabel('Latitude').fill(String(lat));
    await this.panel.getByLabel('Longitude').fill(String(lon));
    await this.clickButton('Move the boat');
  }

  async setAirplaneMode(isOn: boolean) {
    await this.setSwitch('Airplane mode', isOn);
  }

  async setGpsSignal(isOn: boolean) {
    await this.setSwitch('GPS signal', isOn);
  }

  async setTimeZone(timeZone: string) {
    await this.selectPhone();
    await this.panel.getByRole('combobox', { name: 'Time zone' }).selectOption(timeZone);
  }

  /** Changes the phone's settings, then returns to the app. */
  async setPermissions(permissions: Permissions) {
    await this.clickButton('Permissions');
    const settings = this.device.getByRole('dialog', { name: 'Phone settings' });
    const choices = {
      'Location access': permissions.location,
      Notifications: permissions.notifications,
      Camera: permissions.camera,
      'Photo library': permissions.library,
    };
    for (const [name, choice] of Object.entries(choices)) {
      if (choice) await settings.getByRole('radiogroup', { name }).getByLabel(choice).check();
    }
    const switches = {
      'Precise location': permissions.isLocationPrecise,
      'Location services': permissions.isLocationEnabled,
    };
    for (const [name, isOn] of Object.entries(switches)) {
      if (isOn !== undefined) await settings.getByRole('switch', { name }).setChecked(isOn);
    }
    await settings.getByRole('button', { name: 'Back to Boat Logging' }).click();
  }

  async sendAppToBackground() {
    await this.clickButton('Send to background');
  }

  async killApp() {
    await this.clickButton('Kill the app');
  }

  /** Resumes or relaunches the app from the home screen. */
  async openApp() {
    await this.device.getByRole('button', { name: 'Open Boat Logging' }).click();
  }

  /** The rows of this phone's notifications, until another phone is controlled. A click taps one. */
  async getNotifications() {
    await this.selectPhone();
    return this.panel.getByRole('region', { name: 'Notifications' }).getByRole('button');
  }

  /** The link in the text that this phone shared last. Waits for the first. */
  async getLatestSharedUrl() {
    await this.selectPhone();
    const links = this.panel.getByRole('region', { name: 'Shared links' }).getByRole('link');
    return links.first().evaluate((link: HTMLAnchorElement) => link.href);
  }

  getBoatStatus() {
    return this.panel.getByRole('region', { name: 'Boat status' });
  }

  private async selectPhone() {
    await this.panel.getByLabel('Controlled phone').selectOption({ label: this.phoneName });
  }

  private async clickButton(name: string) {
    await this.selectPhone();
    await this.panel.getByRole('button', { name, exact: true }).click();
  }

  private async setSwitch(name: string, isOn: boolean) {
    await this.selectPhone();
    await this.panel.getByRole('switch', { name }).setChecked(isOn);
  }
}
