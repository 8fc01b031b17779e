import { randomUUID } from 'node:crypto';
import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';
import { PhoneControls } from './phone-controls';

type Name = string | RegExp;

interface Credentials {
  email: string;
  password: string;
}

export function createCredentials(): Credentials {
  return { email: `skipper-${randomUUID().slice(0, 8)}@example.com`, password: 'correct-horse-42' };
}

/** Drives the app on one simulated phone. Names given as strings match exactly. */
export class Phone {
  /** The whole phone: status bar, permission prompts, home screen and system settings. */
  readonly device: Locator;
  /** The app's screens. */
  readonly app: FrameLocator;
  readonly controls: PhoneControls;

  constructor(page: Page, panel: Locator, name: string) {
    this.device = page.getByRole('region', { name, exact: true });
    this.app = this.device.getByTitle(`App on ${name}`).contentFrame();
    this.controls = new PhoneControls(panel, this.device, name);
  }

  getButton(name: Name) {
    return this.app.getByRole('button', { name, exact: true });
  }

  getHeading(name: Name) {
    return this.app.getByRole('heading', { name, exact: true });
  }

  getField(name: Name) {
    return this.app.getByRole('textbox', { name, exact: true });
  }

  getRadio(name: Name) {
    return this.app.getByRole('radio', { name, exact: true });
  }

  /** Skips the screens that stay mounted under the current one. */
  getText(text: Name) {
    return this.app
      .getByText(text, { exact: true })
      .and(this.app.locator(':visible:not([aria-hidden="true"] *)'));
  }

  /** Its accessible name has the form "Distance: 2.0 nm". */
  getReadout(label: string) {
    return this.app.getByRole('group', { name: new RegExp(`^${label}: `) });
  }

  getTimelineRows(kind: 'Weather' | 'Photo' | 'Note') {
    return this.app.getByRole('group', { name: new RegExp(`^${kind} at `) });
  }

  async openTab(name: 'Track' | 'Logbook' | 'Boats' | 'Community' | 'Settings') {
    await this.app.getByRole('tab', { name }).click();
  }

  /** Answers the system's permission prompt. */
  async answerPrompt(answer: string) {
    await this.device.getByRole('alertdialog').getByRole('button', { name: answer }).click();
  }

  /** Goes from Sign in to Add Boat. */
  async signUp(credentials = createCredentials()) {
    await this.getButton('Create an account').click();
    await expect(this.getButton('Sign up')).toBeVisible();
    await this.fillCredentials(credentials);
    await this.getButton('Sign up').click();
    await expect(this.getHeading('Add Boat')).toBeVisible();
    return credentials;
  }

  /** Goes from Sign in to Boats, or to Add Boat if the account has no boat. */
  async signIn(credentials: Credentials) {
    await this.fillCredentials(credentials);
    await this.getButton('Sign in').click();
    await expect(this.getHeading(/^(Boats|Add Boat)$/)).toBeVisible();
  }

  /** Goes from Add Boat to Boats. */
  async saveBoat(name: string) {
    await this.getField('Name').fill(name);
    await this.getButton('Save boat').click();
    await expect(this.getHeading('Boats')).toBeVisible();
  }

  /** Grants every permission, signs up, adds a boat and opens Track. */
  async setUpAccount(boatName = 'Petrel') {
    await this.controls.setPermissions({
      location: 'Always',
      notifications: 'Allowed',
      camera: 'Allowed',
      library: 'Allowed',
    });
    const credentials = await this.signUp();
    await this.saveBoat(boatName);
    await this.openTab('Track');
    return credentials;
  }

  async startTrip() {
    await this.getButton('Start').click();
    await expect(this.getButton('Stop')).toBeVisible();
  }

  /** Goes from Track to Trip Detail. */
  async stopTrip() {
    await this.getButton('Stop').click();
    await this.getButton('Finish trip').click();
    await expect(this.getHeading('Trip')).toBeVisible();
  }

  /** Goes from Track to Trip Detail. */
  async recordTrip(leg: Parameters<PhoneControls['sailLeg']>[0]) {
    await this.startTrip();
    await this.controls.sailLeg(leg);
    await this.stopTrip();
  }

  /** Goes from Track to New Float Plan. */
  async openFloatPlanForm() {
    await this.getButton('Track Me').click();
    await this.getRadio(/^Until I check in/).click();
    await this.getButton('Write float plan').click();
  }

  /** Starts and ends on Track, during a trip. */
  async takePhoto() {
    await this.getButton('Photo').click();
    await this.getButton('Take a photo').click();
    await this.device.getByRole('button', { name: 'Use photo' }).click();
    await expect(this.getHeading('Add photos')).toBeHidden();
  }

  /** Starts on the "Add photos" sheet. Takes paths or in-memory files. */
  async chooseLibraryFiles(files: Parameters<Locator['setInputFiles']>[0]) {
    await this.getButton('Choose from library').click();
    await this.device.getByLabel('Choose files').setInputFiles(files);
  }

  private async fillCredentials({ email, password }: Credentials) {
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
  }
}
