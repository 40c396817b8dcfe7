import { once } from 'node:events';

import { expect, type Page } from '@playwright/test';

import type { Backend } from '../../dev/backend/backend';
import { extractSignInCode } from '../../dev/backend/signInClient';

/** Operates the app as a user does: by visible text and accessibility labels. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly backend: Backend,
    private readonly previewUrl: string,
  ) {}

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getBoothCard(name: string) {
    return this.page.getByRole('button').filter({ has: this.getText(name) });
  }

  async open(path = '/') {
    await this.page.goto(this.previewUrl + path);
  }

  /** Looks only in the topmost modal while one is open, since its buttons appear after a delay. */
  async tapButton(name: string | RegExp) {
    const scope = this.page.locator('body, [aria-modal]').last();
    await scope.getByRole('button', { name, exact: true }).last().tap();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).tap();
  }

  async chooseOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).tap();
  }

  async setSwitch(name: string, isOn: boolean) {
    const control = this.page.getByRole('switch', { name, exact: true });
    await control.tap();
    await expect(control).toBeChecked({ checked: isOn });
  }

  /** Taps `buttonName` and answers the file dialog that it opens. */
  async pickFile(
    buttonName: string,
    file: string | { name: string; mimeType: string; buffer: Buffer },
  ) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonName);
    await (await fileChooser).setFiles(file);
  }

  async goBack() {
    await this.page.getByLabel(/back$/).filter({ visible: true }).last().tap();
  }

  /** Returns the code that arrives by mail. */
  async requestCode(email: string) {
    await this.getField('Email').fill(email);
    await this.tapButton('Email me a code');
    await expect(this.getText('Check your email')).toBeVisible();
    return extractSignInCode(this.backend.inbox.getEmails(email.trim().toLowerCase()));
  }

  async signIn(email: string) {
    await this.open();
    await this.getField('Sign-in code').fill(await this.requestCode(email));
    await expect(this.page.getByRole('heading', { name: 'Fleet' })).toBeVisible();
  }

  async openBooth(name: string) {
    await this.getBoothCard(name).tap();
    await expect(this.getButton('Shutdown')).toBeVisible();
  }

  async openEvent(name: string) {
    await this.openTab('Calendar');
    await this.chooseOption('List');
    await this.tapButton(new RegExp(name));
    await expect(this.page.getByRole('heading', { name })).toBeVisible();
  }

  /** Drags one finger horizontally by `distance` points, which is negative for the left. */
  async swipe(distance: number) {
    const session = await this.page.context().newCDPSession(this.page);
    const start = { x: distance < 0 ? 340 : 50, y: 420 };
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    for (let step = 1; step <= 10; step += 1) {
      const touchPoints = [{ ...start, x: start.x + (distance * step) / 10 }];
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async readPairingCode() {
    const tiles = this.page.getByRole('img', { name: /^Pairing code \w/ });
    await expect(this.getText(/^Expires in/)).toBeVisible();
    return (await tiles.innerText()).replace(/\s/g, '');
  }

  /** Fails each new request to the backend, while the phone still reports a network. */
  async blockBackend() {
    await this.page.route(
      (url) => url.origin !== this.previewUrl,
      (route) => route.abort(),
    );
  }

  /** Holds the matching requests until the returned function is called. */
  async stallRequests(url: RegExp) {
    const stall = new AbortController();
    await this.page.route(url, async (route) => {
      if (!stall.signal.aborted) await once(stall.signal, 'abort');
      await route.continue();
    });
    return () => stall.abort();
  }
}
