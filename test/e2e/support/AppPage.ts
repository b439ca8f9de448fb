import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ReminderRequest } from '@/lib/services/types';
import type { Language } from '@/lib/settings/types';
import { getTranslator } from '@/locales/i18n';

import type { PickedFile } from './files';

type ControlRole = 'button' | 'checkbox' | 'link' | 'radio' | 'searchbox' | 'switch' | 'textbox';

/** Matches an accessible name whose first comma-separated parts are `label`, as in "Store, Target, Policy found". */
function matchLabel(label: string): RegExp {
  return new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(, |$)`);
}

/** Operates the browser preview by role and accessible name, and reads what its stand-ins have stored. */
export class AppPage {
  readonly page: Page;
  readonly language: Language;
  readonly t: TFunction;
  /** The top sheet or dialog if one is open, and otherwise the document body. */
  readonly screen: Locator;

  constructor(page: Page, language: Language) {
    this.page = page;
    this.language = language;
    this.t = getTranslator(language);
    this.screen = page.locator('body, [aria-modal="true"]').last();
  }

  /** `url` can carry the switches that dev/switches.ts declares. */
  async open(url = '/') {
    await this.page.goto(url);
    await expect(this.screen.getByRole('heading').first()).toBeVisible();
  }

  /** Changes the route as a link into the running app does, without the cost of a page load. */
  async navigate(path: string) {
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
  }

  getControl(label: string, role: ControlRole = 'button'): Locator {
    return this.screen.getByRole(role, { name: matchLabel(label) });
  }

  getHeading(name: string): Locator {
    return this.screen.getByRole('heading', { name, exact: true });
  }

  /** Ignores the screens lower in the stack, which stay in the document. */
  getText(text: string): Locator {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** The receipts on Home that have a total in dollars. */
  getReceiptRows(): Locator {
    return this.screen.getByRole('button', { name: /\$\d/ });
  }

  async tapControl(label: string, role: ControlRole = 'button') {
    await this.getControl(label, role).tap();
  }

  async fillField(label: string, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async goBack() {
    await this.tapControl(this.t('common.back'));
  }

  async closeSheet() {
    await this.tapControl(this.t('common.close'));
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async pickFile(buttonLabel: string, file: PickedFile) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapControl(buttonLabel),
    ]);
    await chooser.setFiles(file);
  }

  /** From Home to Review. */
  async scanPhoto(photo: PickedFile) {
    await this.tapControl(this.t('home.scan'));
    await this.pickFile(this.t('scan.chooseFromLibrary'), photo);
    await expect(this.getHeading(this.t('review.title'))).toBeVisible();
  }

  /** From Review or Edit to the receipt's detail screen. */
  async saveReceipt() {
    await this.tapControl(this.t('review.save'));
    await expect(this.getControl(this.t('detail.edit'))).toBeVisible();
  }

  async chooseStore(name: string) {
    await this.tapControl(this.t('receipt.store'));
    const searchField = this.getControl(this.t('review.storeSearch'), 'searchbox');
    await searchField.fill(name);
    await searchField.press('Enter');
    await expect(this.getControl(`${this.t('receipt.store')}, ${name}`)).toBeVisible();
  }

  /** The pending reminders, earliest first, of one receipt or of all. */
  async listReminders(receiptId?: string): Promise<ReminderRequest[]> {
    const json = await this.page.evaluate(() => localStorage.getItem('tillday.pendingReminders'));
    const reminders: ReminderRequest[] = JSON.parse(json ?? '[]');
    return reminders.filter((reminder) => receiptId === undefined || reminder.receiptId === receiptId);
  }

  async readStoredPhotos(): Promise<Buffer[]> {
    const photos = await this.page.evaluate(async () => {
      const responses = await (await caches.open('tillday-photos')).matchAll();
      return Promise.all(responses.map(async (response) => new Uint8Array(await response.arrayBuffer())));
    });
    return photos.map((bytes) => Buffer.from(bytes));
  }
}
