import { createTokenClient } from '@flagfall/dev/apiClient.js';
import { CITY_ID, LOGINS } from '@flagfall/dev/seed/network.js';
import { getPickup } from '@flagfall/rules/geo.js';
import { DEFAULT_LANGUAGE } from '@flagfall/rules/i18n/languages.js';
import { renderInLanguage, t } from '@flagfall/rules/i18n/translate.js';
import { expect } from '@playwright/test';
import { bookTrip } from '../../support/trips.js';

/** Runs in the page. Stores what the app keeps of a sign-in. */
function storeSession({ token, driver }) {
  localStorage.setItem('sessionToken', token);
  localStorage.setItem('v1/driverId', JSON.stringify(driver.id));
}

/** Operates the app as a driver does. Locators skip the screens that a navigator keeps hidden. */
export class DriverApp {
  constructor(page, stack, language = DEFAULT_LANGUAGE) {
    this.page = page;
    this.stack = stack;
    // The server runs in this process, so the process's own language must stay the default.
    this.t = (key, values) => renderInLanguage(language, () => t(key, values));
    this.onlineSwitch = page.getByRole('switch', { name: this.t('home.availability.toggle') });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** Taps the button that the catalogue's text of `key` names. */
  async tap(key, values) {
    await this.getButton(this.t(key, values)).click();
  }

  /** Taps the first button whose name contains the catalogue's text of `key`. */
  async tapRow(key) {
    await this.page
      .getByRole('button', { name: this.t(key) })
      .first()
      .click();
  }

  async open() {
    // Small phones have no notch.
    const query = this.page.viewportSize().height > 700 ? '?notch' : '';
    await this.page.goto(`${this.stack.gateway.url}/${query}`);
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Opens the app with a session from the API, and waits for its first screen. */
  async signIn({ email, password } = LOGINS.newcomer) {
    const credentials = { identifier: email, password };
    const session = await createTokenClient(this.stack.apiUrl).post('/sessions', credentials);
    const initScript = await this.page.addInitScript(storeSession, session);
    await Promise.all([this.page.waitForResponse('**/api/me'), this.open()]);
    await initScript.dispose();
    await expect(this.page.getByRole('button').first()).toBeVisible();
  }

  async signInOnScreen({ email, password } = LOGINS.newcomer) {
    await this.open();
    await this.getButton('Sign in').click();
    await this.getField('Phone or email').fill(email);
    await this.getField('Password').fill(password);
    await this.getButton('Sign in').click();
    await expect(this.getField('Password')).toBeHidden();
  }

  async goOnline() {
    await this.onlineSwitch.click();
    await expect(this.onlineSwitch).toBeChecked();
  }

  // Each method below starts from Home while online, and resolves to the trip as booked.

  async receiveOffer(booking) {
    const trip = await bookTrip(this.stack, { city: CITY_ID, ...booking });
    await expect(this.getButton('Accept')).toBeVisible();
    return trip;
  }

  async acceptRide(booking) {
    const trip = await this.receiveOffer(booking);
    await this.getButton('Accept').click();
    await expect(this.getButton('Arrived')).toBeVisible();
    return trip;
  }

  async arriveAtPickup(booking) {
    const trip = await this.acceptRide(booking);
    this.stack.car.setPosition(getPickup(trip));
    await this.getButton('Arrived').click();
    return trip;
  }

  async startRide(booking) {
    const trip = await this.arriveAtPickup(booking);
    await this.submitPin(trip.pin);
    await expect(this.getButton('Complete')).toBeVisible();
    return trip;
  }

  /** Completes the started trip where the car stands, far from the drop-off. */
  async completeEarly() {
    await this.getButton('Complete').click();
    await this.getButton(/end trip here/i).click();
    await expect(this.getText('Trip complete')).toBeVisible();
  }

  async submitPin(pin) {
    await this.getField(this.t('ride.pin.label')).fill(pin);
    await this.tap('ride.start.submit');
  }

  /** Moves the phone's and the server's clocks forward. Needs `page.clock.install()` before `open`. */
  advanceTime(durationMs) {
    // A response between the two steps would set the app's clock back.
    return this.stack.gateway.holdRequestsDuring(async () => {
      await this.page.clock.fastForward(durationMs);
      this.stack.clock.advance(durationMs);
    });
  }
}
