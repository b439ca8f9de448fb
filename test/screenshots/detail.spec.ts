import { formatTime } from '@/lib/formatting/formatters';

import { describeVariants, test } from './support/variants';

/** The receipts of dev/samples, each with the state that it shows. */
const SAMPLES = [
  { state: 'last-day', id: 'sample-best-buy', merchant: 'Best Buy' },
  { state: 'open', id: 'sample-nike', merchant: 'Nike' },
  { state: 'unknown', id: 'sample-juniper-books', merchant: 'Juniper Books' },
  { state: 'unknown-with-link', id: 'sample-home-depot', merchant: 'The Home Depot' },
  { state: 'delivery-missing', id: 'sample-amazon', merchant: 'Amazon' },
  { state: 'no-limit', id: 'sample-costco', merchant: 'Costco' },
  { state: 'expired', id: 'sample-expired', merchant: 'Zara' },
  { state: 'returned', id: 'sample-returned', merchant: 'REI' },
  { state: 'kept', id: 'sample-kept', merchant: 'IKEA' },
  { state: 'long-names', id: 'sample-long-names', merchant: 'The Great Northwestern' },
  { state: '40-items', id: 'sample-many-items', merchant: 'Target' },
  { state: 'holiday-rule', id: 'sample-december', merchant: 'Amazon' },
  { state: 'manual', id: 'sample-manual', merchant: 'Corner Cycle Shop' },
  { state: 'printed', id: 'sample-printed', merchant: 'Old Navy' },
  { state: 'membership', id: 'sample-membership', merchant: 'Best Buy' },
];

describeVariants(() => {
  test('Detail of each kind of deadline', async ({ app, captureState }) => {
    await app.open('/?samples=stress');
    for (const { state, id, merchant } of SAMPLES) {
      await app.navigate(`/receipts/${id}`);
      await captureState(`detail-${state}`, app.screen.getByRole('heading', { name: merchant }));
    }
  });

  test('Detail with its sheets, dialog and toast', async ({ app, captureState }) => {
    const { t } = app;
    await app.open('/receipts/sample-target?samples=1');
    const time = formatTime(app.language, Date.parse('2027-01-11T09:00Z'), 'UTC');
    await captureState('detail', app.getText(t('detail.nextReminder.tomorrow', { time })));

    await app.tapControl('AirPods 4');
    await captureState('detail-item-sheet', app.getHeading('AirPods 4'));
    await app.closeSheet();
    await app.tapControl(t('policyTerms.categories.electronics'));
    await captureState('detail-shorter-window-sheet', app.getControl(t('detail.wholeReceipt')));
    await app.closeSheet();
    await app.tapControl(t('detail.delete'));
    await captureState('detail-delete-dialog', app.getHeading(t('detail.deleteTitle')));
    await app.tapControl(t('common.cancel'));
    await app.tapControl(t('receipt.markReturned'));
    await captureState('detail-undo-toast', app.getControl(t('common.undo')));
  });

  test('Detail while offline', async ({ app, captureState }) => {
    const { t } = app;
    await app.page.addInitScript(() => {
      Object.defineProperty(navigator, 'onLine', { value: false });
      window.open = () => null;
    });
    await app.open('/receipts/sample-nike?samples=1');
    await app.screen.getByRole('link', { name: t('policies.openSource') }).click();
    await captureState('detail-offline-toast', app.getText(t('policies.offline')));
  });

  test('Returns desk', async ({ app, captureState }) => {
    const { t } = app;
    await app.open('/receipts/sample-target/photos?samples=1');
    await captureState(
      'desk',
      app.screen.getByRole('img', { name: t('receipt.photo', { number: 1, total: 1 }) }),
    );
    await app.navigate('/receipts/sample-nike/photos');
    await captureState('desk-no-photo', app.getText(t('detail.noPhoto')));

    await app.page.evaluate(() => caches.delete('tillday-photos'));
    await app.navigate('/receipts/sample-target/photos');
    await captureState('desk-photo-missing', app.getText(t('receipt.photoMissing')));

    await app.page.addInitScript(() => {
      caches.open = () => new Promise(() => {});
    });
    await app.open('/receipts/sample-target/photos');
    await captureState('desk-loading', app.screen.getByRole('progressbar'));
  });
});
