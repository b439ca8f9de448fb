import { expect } from '@playwright/test';

import type { AppPage } from './support/AppPage';
import { test } from './support/fixtures';

async function listReminderDates(app: AppPage, receiptId: string): Promise<string[]> {
  const reminders = await app.listReminders(receiptId);
  return reminders.map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 10));
}

test.beforeEach(({ app }) => app.open('/?samples=1'));

test('a new purchase date moves the deadline, the reminders and the row on Home', async ({ app }) => {
  await app.tapControl('Best Buy, $379.99, Last day');
  await app.tapControl('Edit');
  await app.tapControl('Purchase date');
  await app.tapControl('Yesterday');
  await app.saveReceipt();

  // Best Buy counts the purchase date as day 1 of 15.
  await expect(app.getText('Sat, Jan 23')).toBeVisible();
  await expect
    .poll(() => listReminderDates(app, 'sample-best-buy'))
    .toEqual(['2027-01-16', '2027-01-20', '2027-01-22', '2027-01-23']);
  await app.goBack();
  await expect(app.getControl('Best Buy, $379.99, Open, 13 days left')).toBeVisible();
});

test('closing the editor asks before it discards a change', async ({ app }) => {
  await app.tapControl('Best Buy');
  await app.tapControl('Edit');
  await app.fillField('Total', '1.00');

  await app.tapControl('Close');
  await app.tapControl('Keep editing');
  await expect(app.getControl('Total', 'textbox')).toHaveValue('1.00');

  await app.tapControl('Close');
  await app.tapControl('Discard');
  await app.goBack();
  await expect(app.getControl('Best Buy, $379.99')).toBeVisible();
});

test('returning one item moves the deadline and the reminders to the remaining item', async ({ app }) => {
  await app.tapControl('Target, $217.04, Due soon');

  await app.tapControl('Returned: AirPods 4', 'checkbox');

  await expect(app.getControl('Returned: AirPods 4', 'checkbox')).toBeChecked();
  await expect(app.getText('Mon, Mar 29')).toBeVisible();
  await expect
    .poll(() => listReminderDates(app, 'sample-target'))
    .toEqual(['2027-03-22', '2027-03-26', '2027-03-28', '2027-03-29']);
  await app.goBack();
  await expect(app.getControl('Target, $217.04, Open')).toBeVisible();
});

test('deleting a receipt removes its row, photo and reminders', async ({ app }) => {
  await expect.poll(() => app.listReminders('sample-target')).not.toEqual([]);
  expect(await app.readStoredPhotos()).toHaveLength(1);
  await app.tapControl('Target');

  await app.tapControl('Delete receipt');
  await app.tapControl('Delete');

  await expect(app.getControl('Best Buy')).toBeVisible();
  await expect(app.getControl('Target')).toBeHidden();
  await expect.poll(() => app.listReminders('sample-target')).toEqual([]);
  await expect.poll(() => app.readStoredPhotos()).toEqual([]);
});
