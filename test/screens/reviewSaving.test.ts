import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDraft } from '@test/factories/drafts';
import {
  enterText,
  getButton,
  openReview,
  pressButton,
  queryButton,
  scanReceipt,
} from '@test/support/actions';
import { buildReceiptText } from '@test/support/receipts';
import { flushUpdates, openDetail, openList } from '@test/support/renderApp';
import { readStoredReceipts } from '@test/support/storedState';

describe('saving', () => {
  test('the list shows the receipt after going back from its detail screen', async () => {
    await openReview();
    await pressButton('Save');
    await pressButton('Back');

    expect(getButton('Store A, $25.00, Open, 30 days left, last day Mar 31, 2025')).toBeOnTheScreen();
  });

  test('a duplicate is saved only after confirmation', async () => {
    const services = await openList(buildDraft({ id: 'earlier' }));
    await scanReceipt(services);
    await pressButton('Save');
    expect(screen.getByText(/^You already saved a receipt with the same store/)).toBeOnTheScreen();
    expect(await readStoredReceipts(services)).toHaveLength(1);

    await pressButton('Save anyway');
    expect(await readStoredReceipts(services)).toHaveLength(2);
  });

  test('a failed save keeps the form, which can be saved again', async () => {
    const services = await openReview();
    jest.spyOn(services.photoStorage, 'storePhoto').mockRejectedValueOnce(new Error('Disk full'));
    await enterText('Total', '31.40');
    await pressButton('Save');
    expect(screen.getByText(/^Couldn’t save\. Your entries are still here/)).toBeOnTheScreen();

    await pressButton('Save');
    expect(await readStoredReceipts(services)).toMatchObject([
      { totalCents: 3140, photoFileNames: [expect.any(String)] },
    ]);
  });

  test('a scheduler error is logged and the receipt is still saved', async () => {
    const services = await openReview();
    const error = new Error('The OS refused the request');
    jest.spyOn(services.reminderScheduler, 'schedule').mockRejectedValue(error);
    await pressButton('Save');

    expect(screen.getByText('Receipt saved')).toBeOnTheScreen();
    expect(await readStoredReceipts(services)).toHaveLength(1);
    expect(services.errorLog.entries).toContainEqual(expect.objectContaining({ error }));
  });

  test('a double tap saves one receipt with one photo', async () => {
    const services = await openReview();
    const saveButton = getButton('Save');
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushUpdates();

    expect(screen).toHavePathname(`/receipts/${(await readStoredReceipts(services))[0].id}`);
    expect(await readStoredReceipts(services)).toHaveLength(1);
    expect(services.photoStorage.files.size).toBe(1);
  });
});

describe('discard guard', () => {
  test('Keep editing returns to the form with its entries', async () => {
    await openReview();
    await enterText('Total', '31.40');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Total')).toHaveDisplayValue('31.40');
  });

  test('Discard returns to the list and deletes the temporary photos', async () => {
    const { temporaryFiles } = await openReview();
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('No receipts yet')).toBeOnTheScreen();
    expect(temporaryFiles.uris.size).toBe(0);
  });

  test('closing a changed saved receipt asks first', async () => {
    await openDetail(buildDraft());
    await pressButton('Edit');
    await enterText('Total', '31.40');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closing an unchanged saved receipt does not ask', async () => {
    await openDetail(buildDraft({ id: 'saved' }));
    await pressButton('Edit');
    await pressButton('Close');

    expect(screen).toHavePathname('/receipts/saved');
  });
});

describe('photos', () => {
  test('a further photo adds its items and keeps the edits', async () => {
    const services = await openReview('STORE A\n03/01/2025 10:15 AM\nBATH TOWEL  15.00\nSOAP DISH  4.00');
    await enterText('Total', '31.40');
    services.textRecognizer.setText('BATH TOWEL  15.00\nSOAP DISH  4.00\nDOOR MAT  6.00\nTOTAL  25.00');
    await pressButton(/^Add photo/);
    await pressButton('Take photo');
    await pressButton('Save');

    expect(await readStoredReceipts(services)).toMatchObject([
      {
        totalCents: 3140,
        items: [{ priceCents: 1500 }, { priceCents: 400 }, { priceCents: 600 }],
        photoFileNames: [expect.any(String), expect.any(String)],
      },
    ]);
  });

  test('removing a stored photo in Edit deletes its file', async () => {
    const { photoStorage } = await openReview();
    await pressButton('Save');
    await pressButton('Edit');
    await pressButton('Remove photo 1');
    await pressButton('Save');

    expect(photoStorage.files.size).toBe(0);
  });

  test('a further photo keeps a typed total that is not a valid amount yet', async () => {
    const services = await openReview('STORE A\n03/01/2025 10:15 AM\nBATH TOWEL  15.00');
    await enterText('Total', '1.249');
    services.textRecognizer.setText('BATH TOWEL  15.00\nTOTAL  15.00');
    await pressButton(/^Add photo/);
    await pressButton('Take photo');

    expect(screen.getByLabelText('Total')).toHaveDisplayValue('1.249');
  });

  test('a photo whose card number cannot be covered is reported and not stored', async () => {
    const { photoStorage } = await openReview(buildReceiptText({ footerRows: ['VISA 4012888888881881'] }));
    expect(screen.getByText('The photo won’t be saved')).toBeOnTheScreen();
    expect(queryButton('Remove photo 1')).toBeNull();

    await pressButton('Save');
    expect(screen.getByText('Receipt saved')).toBeOnTheScreen();
    expect(photoStorage.files.size).toBe(0);
  });
});
