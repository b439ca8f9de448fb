import { formatDate } from '@/lib/formatting/formatters';

import { readSamplePhoto, renderReceiptPhoto } from '../e2e/support/files';
import { describeVariants, test } from './support/variants';

describeVariants(() => {
  test('Review of a covered store, with its sheets and dialogs', async ({ app, captureState }) => {
    const { t } = app;
    await app.open('/?samples=1');
    await app.scanPhoto(readSamplePhoto('target'));
    await captureState('review', app.getText(t('review.policyFound')));

    await app.tapControl(t('receipt.purchaseDate'));
    await captureState('review-date-sheet', app.getControl(t('calendar.yesterday')));
    await app.closeSheet();
    await app.tapControl(t('review.currency'));
    await captureState('review-currency-sheet', app.getHeading(t('review.currency')));
    await app.closeSheet();
    await app.tapControl('AIRPODS 4');
    await captureState('review-item-sheet', app.getHeading(t('review.item')));
    await app.closeSheet();

    await app.tapControl(t('review.save'));
    await captureState('review-duplicate-dialog', app.getHeading(t('review.confirmTitle')));
    await app.tapControl(t('review.keepEditing'));
    await app.tapControl(t('common.close'));
    await captureState('review-discard-dialog', app.getHeading(t('review.discardTitle')));
  });

  test('Review of an uncovered store with a full card number and two photos', async ({
    app,
    captureState,
  }) => {
    const { t } = app;
    await app.open();
    await app.scanPhoto(readSamplePhoto('boutique'));
    await captureState('review-card-covered', app.getText(t('review.photoRedacted')));
    await app.tapControl(t('printed.apply'));
    await captureState('review-printed-date', app.getControl(t('printed.ignore')));

    await app.tapControl(t('review.addPhoto'));
    await captureState('scan-next-part', app.getText(t('scan.nextPartHint')));
    await app.pickFile(t('scan.chooseFromLibrary'), await renderReceiptPhoto(app.page, ['See you soon']));
    await captureState('review-two-photos', app.getControl(t('review.removePhoto', { number: 2 })));
    await app.saveReceipt();
    await app.tapControl(t('detail.returnsDesk'));
    await app.getText(t('review.saved')).waitFor({ state: 'hidden' });
    await captureState(
      'desk-two-photos',
      app.getControl(t('receipt.photo', { number: 2, total: 2 }), 'radio'),
    );
  });

  test('Review of an incomplete scan, and a failed save', async ({ app, captureState }) => {
    const { t } = app;
    await app.open();
    await app.scanPhoto(await renderReceiptPhoto(app.page, ['SIGNET JEWELERS', 'Thank you for shopping']));
    await captureState('review-incomplete', app.getText(t('review.severalStoresTitle')));

    await app.tapControl('Zales');
    await app.tapControl(t('receipt.purchaseDate'));
    await app.tapControl(formatDate(app.language, '2027-01-20', 'full'));
    await captureState('review-future-date', app.getText(t('review.dateFlags.future')));
    await app.tapControl(t('review.save'));
    await captureState('review-future-date-dialog', app.getHeading(t('review.confirmTitle')));

    await app.page.evaluate(() => {
      Cache.prototype.put = () => Promise.reject(new Error('Simulated storage failure'));
    });
    await app.tapControl(t('review.saveAnyway'));
    await captureState('review-save-failed-toast', app.getText(t('review.saveFailed')));
  });

  test('Manual entry', async ({ app, captureState }) => {
    const { t } = app;
    await app.open();
    await app.tapControl(t('home.scan'));
    await app.tapControl(t('scan.enterManually'));
    await captureState('review-blank', app.getText(t('review.chooseStore')));

    await app.tapControl(t('receipt.store'));
    await captureState('review-store-sheet', app.getHeading(t('review.coveredStores')));
    await app.getControl(t('review.storeSearch'), 'searchbox').fill('home');
    await captureState('review-store-sheet-search', app.getHeading(t('review.otherStores')));
    await app.closeSheet();

    await app.chooseStore('Amazon');
    await app.tapControl(t('receipt.purchaseDate'));
    await app.tapControl(t('calendar.yesterday'));
    await captureState('review-delivery-missing', app.getControl(t('deadline.missing.deliveryDate')));
    await app.tapControl(t('deadline.returnWindow'));
    await captureState('review-window-sheet', app.getHeading(t('deadline.returnWindow')));
    await app.closeSheet();

    await app.chooseStore('The Home Depot');
    await app.tapControl(t('review.setDeadline'), 'radio');
    await app.fillField(t('review.manualDays'), '30');
    await captureState('review-manual-days', app.getText(t('review.manualDaysRemembered')));
  });

  test('Editing with validation errors', async ({ app, captureState }) => {
    const { t } = app;
    await app.open('/receipts/sample-best-buy/edit?samples=1');
    await captureState('edit', app.getHeading(t('review.editTitle')));

    await app.tapControl(t('review.addItem'));
    await app.fillField(t('review.itemPrice'), 'ten');
    await app.tapControl(t('common.done'));
    await captureState('edit-item-errors', app.getText(t('review.errors.nameRequired')));
    await app.tapControl(t('review.removeItem'));

    await app.fillField(t('receipt.total'), '-5');
    await app.fillField(t('review.cardLast4'), '48');
    await app.tapControl(t('review.setDeadline'), 'checkbox');
    await app.tapControl(t('review.manualModeDate'), 'radio');
    await app.tapControl(t('review.save'));
    await captureState('edit-errors', app.getText(t('review.errors.cardInvalid')));
  });
});
