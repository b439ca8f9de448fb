import { expect, type Locator } from '@playwright/test';

import { test } from './support/fixtures';

async function swipeRow(row: Locator, distancePixels: number) {
  const { mouse } = row.page();
  await row.hover();
  const box = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distancePixels, box.y + box.height / 2, { steps: 10 });
  await mouse.up();
}

// Tall enough for the virtualized list to mount every row.
test.use({ viewport: { width: 390, height: 1400 } });

test.beforeEach(async ({ app }) => {
  await app.open('/?samples=1');
  await expect.poll(() => app.listReminders('sample-nike')).toHaveLength(4);
});

test('swiping a row to the right marks it returned and cancels its reminders', async ({ app }) => {
  await swipeRow(app.getControl('Nike'), 160);

  await expect(app.getControl('Nike, $124.00, Returned')).toBeVisible();
  await expect.poll(() => app.listReminders('sample-nike')).toEqual([]);
});

test('swiping a row to the left marks it kept', async ({ app }) => {
  await swipeRow(app.getControl('Nike'), -160);

  await expect(app.getControl('Nike, $124.00, Kept')).toBeVisible();
});

test('Undo after a swipe reopens the receipt and restores its reminders', async ({ app }) => {
  const reminders = await app.listReminders('sample-nike');
  await swipeRow(app.getControl('Nike'), 160);

  await app.tapControl('Undo');

  await expect(app.getControl('Nike, $124.00, Open')).toBeVisible();
  await expect.poll(() => app.listReminders('sample-nike')).toEqual(reminders);
});

test('a row opens its receipt after a swipe and Undo', async ({ app }) => {
  await swipeRow(app.getControl('Nike'), 160);
  await app.tapControl('Undo');

  await app.tapControl('Nike, $124.00, Open');

  await expect(app.getHeading('Nike')).toBeVisible();
});

test('search finds a receipt by the name of an item', async ({ app }) => {
  await app.tapControl(app.t('home.search'));

  await app.getControl(app.t('home.search'), 'searchbox').fill('  THROW blanket');

  await expect(app.getReceiptRows()).toHaveAccessibleName(/^Walmart, /);
});

test('closing the search shows every receipt again', async ({ app }) => {
  await app.tapControl(app.t('home.search'));
  await app.getControl(app.t('home.search'), 'searchbox').fill('trampoline');
  await expect(app.getHeading('No matches')).toBeVisible();

  await app.tapControl('Close search');

  await expect(app.getReceiptRows()).toHaveCount(10);
});

test('the calendar lists the receipts that close on the selected day', async ({ app }) => {
  await app.tapControl('Calendar', 'radio');

  await app.tapControl('Tuesday, January 12, 2027, 1 deadline');

  await expect(app.getReceiptRows()).toHaveAccessibleName(/^Target, /);
});
