import { expect } from '@playwright/test';

import type { AppPage } from './support/AppPage';
import { readSamplePhoto } from './support/files';
import { test } from './support/fixtures';

/** Target takes Apple products back for 14 days and most others for 90, here from December 29. */
async function expectTargetDeadlines(app: AppPage) {
  await expect(app.getText('Last day to return AIRPODS 4')).toBeVisible();
  await expect(app.getText('Tue, Jan 12')).toBeVisible();
  await expect(app.getText('Other items until Mar 29')).toBeVisible();
}

test.beforeEach(({ app }) => app.open());

test('a picked photo fills in the store, date, total, items and card', async ({ app }) => {
  await app.scanPhoto(readSamplePhoto('target'));

  await expect(app.getControl('Store, Target, Policy found')).toBeVisible();
  await expect(app.getControl('Purchase date, Dec 29, 2026')).toBeVisible();
  await expect(app.getControl('Total', 'textbox')).toHaveValue('217.04');
  await expect(app.getControl('AIRPODS 4, 129.99, Apple · 14 days')).toBeVisible();
  await expect(app.getControl('CREW TEE, 12.00, Most items · 90 days')).toBeVisible();
  await expect(app.getControl('TABLE LAMP, 58.50, Most items · 90 days')).toBeVisible();
  await expect(app.getControl(app.t('review.cardLast4'), 'textbox')).toHaveValue('4821');
});

test('a saved scan has its deadline, reasoning, reminders and photo after a reload', async ({ app }) => {
  await app.scanPhoto(readSamplePhoto('target'));
  await app.saveReceipt();
  await expectTargetDeadlines(app);

  await app.page.reload();

  await expectTargetDeadlines(app);
  await expect(app.getText('Target · Apple, 14 days')).toBeVisible();
  await expect(app.screen.getByLabel('Dec 29, 2026 plus 14 days is Jan 12, 2027')).toBeVisible();
  await expect(app.screen.getByRole('link', { name: 'target.com, Verified on Aug 11, 2026' })).toBeVisible();
  await expect(app.getText('Next reminder tomorrow at 9:00 AM')).toBeVisible();
  await expect
    .poll(() => app.listReminders())
    .toMatchObject([
      {
        fireAt: Date.parse('2027-01-11T09:00-06:00'),
        text: 'Return window for Target closes in 1 day: AIRPODS 4',
      },
      {
        fireAt: Date.parse('2027-01-12T09:00-06:00'),
        text: 'Return window for Target closes today: AIRPODS 4',
      },
      // Daylight saving time begins on March 14.
      { fireAt: Date.parse('2027-03-22T09:00-05:00'), offsetDays: 7 },
      { fireAt: Date.parse('2027-03-26T09:00-05:00'), offsetDays: 3 },
      { fireAt: Date.parse('2027-03-28T09:00-05:00'), offsetDays: 1 },
      { fireAt: Date.parse('2027-03-29T09:00-05:00'), offsetDays: 0 },
    ]);
  await expect(app.getControl('Receipt photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 800);
});

test('neither the page nor its workers request another host during a scan', async ({ app, context }) => {
  const requestUrls: string[] = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  await app.page.reload();

  await app.scanPhoto(readSamplePhoto('target'));
  await app.saveReceipt();

  // Only the OCR worker and the SQLite worker load these files, which shows that their requests are recorded.
  expect(requestUrls).toContainEqual(expect.stringMatching(/eng\.traineddata/));
  expect(requestUrls).toContainEqual(expect.stringMatching(/wa-sqlite.*\.wasm$/));
  const hostnames = requestUrls
    .filter((url) => !/^(blob|data):/.test(url))
    .map((url) => new URL(url).hostname);
  expect(new Set(hostnames)).toEqual(new Set(['localhost']));
});

test('the camera saves a receipt in three taps', async ({ app }) => {
  await app.tapControl('Scan');
  await app.tapControl('Take photo');
  await app.tapControl('Save');

  await expect(app.getControl('Edit')).toBeVisible();
  await expectTargetDeadlines(app);
});

test('an order screenshot counts from its delivery date', async ({ app }) => {
  await app.scanPhoto(readSamplePhoto('amazon-order'));
  await app.saveReceipt();

  await expect(app.getText('Sun, Feb 7')).toBeVisible();
  await expect(app.screen.getByLabel('Jan 8, 2027 plus 30 days is Feb 7, 2027')).toBeVisible();
});

test('the library still scans when the camera is denied', async ({ app, context }) => {
  await context.clearPermissions();
  await app.tapControl('Scan');
  await expect(app.getHeading('Camera access is off')).toBeVisible();

  await app.pickFile('Choose from library', readSamplePhoto('target'));

  await expectTargetDeadlines(app);
});
