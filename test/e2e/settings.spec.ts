import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getTranslator } from '@/locales/i18n';

import type { AppPage } from './support/AppPage';
import { createJsonFile } from './support/files';
import { test } from './support/fixtures';

const SAMPLE_COUNT = 10;

async function listRowLabels(app: AppPage): Promise<(string | null)[]> {
  const rows = app.getReceiptRows();
  await expect(rows).toHaveCount(SAMPLE_COUNT);
  return rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel).sort());
}

// Tall enough for the virtualized list to mount every row.
test.use({ viewport: { width: 390, height: 1400 } });

test.beforeEach(async ({ app }) => {
  await app.open('/?samples=1');
  await expect.poll(() => app.listReminders('sample-target')).not.toEqual([]);
});

test('Spanish applies to labels, dates and reminders, and persists across a reload', async ({ app }) => {
  const t = getTranslator('es');
  await app.tapControl('Settings');
  await app.tapControl('Language');

  await app.tapControl('Español', 'radio');

  await expect(app.getHeading(t('settings.title'))).toBeVisible();
  await expect
    .poll(async () => (await app.listReminders('sample-nike')).at(-1)?.text)
    .toBe(t('notifications.closesToday', { merchant: 'Nike' }));
  await app.open();
  await expect(app.getText('Domingo, 10 de enero')).toBeVisible();
  await app.tapControl('Target');
  await expect(app.getHeading(t('reasoning.title'))).toBeVisible();
  await expect(app.getText('12 de enero')).toBeVisible();
});

test('Delete all data needs the typed word, and leaves no receipt, photo or reminder', async ({ app }) => {
  expect(await app.readStoredPhotos()).toHaveLength(1);
  await app.tapControl('Settings');
  await app.tapControl('Delete all data');
  await expect(app.getControl('Delete everything')).toBeDisabled();

  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.tapControl('Delete everything');

  await expect(app.getHeading('No receipts yet')).toBeVisible();
  expect(await app.readStoredPhotos()).toEqual([]);
  expect(await app.listReminders()).toEqual([]);
  await app.open();
  await expect(app.getHeading('No receipts yet')).toBeVisible();
});

test('an export imported in a new browser profile gives the same receipts and reminders', async ({
  app,
  browser,
  createApp,
}) => {
  const expectedLabels = await listRowLabels(app);
  const expectedReminders = await app.listReminders();
  await app.tapControl('Settings');
  await app.tapControl('Export and import');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tapControl('Export')]);

  const otherApp = await createApp(await browser.newContext());
  await otherApp.open();
  await expect(otherApp.getHeading('No receipts yet')).toBeVisible();
  await otherApp.tapControl('Settings');
  await otherApp.tapControl('Export and import');
  await otherApp.pickFile('Import', createJsonFile(await readFile(await download.path())));

  await expect(otherApp.getText(`Added: ${SAMPLE_COUNT} · Updated: 0 · Already here: 0`)).toBeVisible();
  await otherApp.open();
  expect(await listRowLabels(otherApp)).toEqual(expectedLabels);
  await expect.poll(() => otherApp.listReminders()).toEqual(expectedReminders);
  await otherApp.page.context().close();
});
