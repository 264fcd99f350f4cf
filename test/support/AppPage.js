import { expect } from '@playwright/test';
import { formatDate } from '@ramplight/domain';

/** Drives the app as a user does: by role and visible name, with touch. A string name must match exactly. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  /** Of several matches the last is on top, because a sheet follows the screen under it. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  /** Screens under the current one stay mounted, hidden from assistive technology. */
  getText(text) {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(exposedElements).filter({ visible: true }).first();
  }

  tapButton(name) {
    return this.getButton(name).tap();
  }

  tapFirstButton(name) {
    return this.page.getByRole('button', { name, exact: true }).first().tap();
  }

  tapTab(name) {
    return this.getControl('tab', name).tap();
  }

  chooseOption(name) {
    return this.getControl('radio', name).tap();
  }

  toggleSwitch(name) {
    return this.getControl('switch', name).tap();
  }

  fillField(label, text) {
    return this.getControl('textbox', label).fill(text);
  }

  /** Gives the page the status bar and the home bar of a 390 by 844 phone. */
  async emulateSafeAreas() {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  }

  async submitSignIn({ email, password }) {
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.tapButton('Sign in');
  }

  async signIn(credentials) {
    await this.page.goto('/');
    await this.submitSignIn(credentials);
    await expect(this.getControl('textbox', 'Password')).toBeHidden();
  }

  /** Opens an e-mailed link as a cold start of the app. */
  openLink(link) {
    return this.page.goto(link.slice(link.indexOf('/open/')));
  }

  async openFromMore(name) {
    await this.tapTab('More');
    await this.tapButton(name);
  }

  pickCsvFile(text) {
    return this.pickFile('export.csv', Buffer.from(text));
  }

  async pickFile(name, buffer) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapButton('Choose a file')]);
    await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
  }

  chooseStripDate(date) {
    return this.chooseOption(formatDate(date, 'EEEE, MMMM d'));
  }

  async chooseStartTime(time) {
    await this.tapButton(/^(Time|Start): /);
    await this.getControl('radiogroup', 'Start').getByRole('radio', { name: time, exact: true }).tap();
    await this.tapButton('Done');
  }
}
