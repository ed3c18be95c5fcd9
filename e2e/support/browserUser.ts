import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Acts on a page by role and label. The app and the participant page use the same labels. */
export class BrowserUser {
  readonly page: Page;
  private readonly origin: string;

  constructor(page: Page, origin: string) {
    this.page = page;
    this.origin = origin;
  }

  async openPath(path: string) {
    // The sign-in callback navigates to the app before its load event.
    await this.page.goto(this.origin + path, { waitUntil: 'commit' });
  }

  getControl(name: string | RegExp, role: Role = 'button') {
    // A dialog comes last in the document, and its button is the one that can be pressed.
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  async pressControl(name: string | RegExp, role?: Role) {
    await this.getControl(name, role).click();
  }

  async fillField(label: string, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async expectText(text: string | RegExp) {
    await expect(this.getText(text)).toBeVisible();
  }

  async downloadFile(buttonName: string) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.pressControl(buttonName)]);
    return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
  }

  async chooseFile(buttonName: string, file: { name: string; mimeType: string; buffer: Buffer }) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressControl(buttonName),
    ]);
    await chooser.setFiles(file);
  }

  async startQuiz(shareCode: string, name = 'Mateo') {
    await this.openPath(`/q/${shareCode}`);
    await this.startAttempt(name);
  }

  async startAttempt(name: string) {
    await this.fillField('Your name', name);
    await this.pressControl('Start');
    await this.expectText(/^Question 1 of/);
  }

  /** Chooses one option for each question in turn, and stays on the last of them. */
  async chooseOptions(...optionTexts: string[]) {
    for (const [index, text] of optionTexts.entries()) {
      if (index > 0) await this.pressControl('Next');
      await this.pressControl(text, 'radio');
    }
  }

  async submitQuiz() {
    await this.pressControl('Submit');
    await this.expectText('Submit your answers?');
    await this.pressControl('Submit');
  }
}
