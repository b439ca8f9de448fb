import { screen } from '@testing-library/react-native';

import { fakeCamera } from '@test/setup/fakeCamera';
import {
  advanceTime,
  getButton,
  openReview,
  pressButton,
  queryButton,
  returnToForeground,
  scanReceipt,
} from '@test/support/actions';
import { buildReceiptText } from '@test/support/receipts';
import { createServices, openList, renderApp } from '@test/support/renderApp';

const UNREADABLE_TITLE = 'Couldn’t read this receipt';

async function openCapture() {
  const services = await openList();
  await pressButton('Scan');
  return services;
}

async function startSlowScan(delayMilliseconds) {
  const services = await openList();
  services.textRecognizer.delayMilliseconds = delayMilliseconds;
  await scanReceipt(services);
  return services;
}

describe('Capture', () => {
  test('the flashlight button turns the torch on', async () => {
    await openCapture();
    await pressButton('Turn the flashlight on');

    expect(fakeCamera.isTorchOn).toBe(true);
  });

  test('a failed capture is reported and the shutter is enabled again', async () => {
    fakeCamera.captureError = new Error('Camera is busy');
    await openCapture();
    await pressButton('Take photo');

    expect(screen.getByText('Couldn’t take the photo. Try again.')).toBeOnTheScreen();
    expect(getButton('Take photo')).toBeEnabled();
  });

  test('a camera that was allowed in the system settings opens on return', async () => {
    fakeCamera.isGranted = false;
    await openCapture();
    fakeCamera.isGranted = true;
    await returnToForeground();

    expect(getButton('Take photo')).toBeEnabled();
  });

  test('a denied library is explained, with a button that opens the system settings', async () => {
    const { photoPicker, openSystemSettings } = await openCapture();
    photoPicker.outcome = 'denied';
    await pressButton('Choose from library');
    await pressButton('Open settings');

    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('a photo picked before the activity was destroyed opens in Review at launch', async () => {
    const services = await createServices();
    services.photoPicker.pendingPhotoUri = services.temporaryFiles.createFile();
    services.textRecognizer.setText(buildReceiptText());
    await renderApp(services);

    expect(getButton('Store, Store A, Policy found')).toBeOnTheScreen();
  });
});

describe('Processing', () => {
  test('recognition times out after 20 seconds', async () => {
    const services = await startSlowScan(60_000);
    await advanceTime(services, 19_500);
    expect(screen.getByText('Reading your receipt')).toBeOnTheScreen();

    await advanceTime(services, 500);
    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['a recognizer error', ({ textRecognizer }) => textRecognizer.setError(new Error('Recognizer failed'))],
    ['an empty result', ({ textRecognizer }) => textRecognizer.setText('')],
    ['an unreadable image', ({ imageProcessor }) => (imageProcessor.error = new Error('Corrupt JPEG'))],
  ])('%s shows the failure message', async (_, injectFault) => {
    const services = await openCapture();
    services.textRecognizer.setText(buildReceiptText());
    injectFault(services);
    await pressButton('Take photo');

    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
  });

  test('Cancel returns to the camera and discards the late result', async () => {
    const services = await startSlowScan(5000);
    await pressButton('Cancel');
    await advanceTime(services, 5000);

    expect(getButton('Take photo')).toBeEnabled();
    expect(queryButton('Save')).toBeNull();
  });

  test('Retry allows another photo', async () => {
    const { textRecognizer } = await openReview('');
    textRecognizer.setText(buildReceiptText());
    await pressButton('Retry');
    await pressButton('Take photo');

    expect(getButton('Store, Store A, Policy found')).toBeOnTheScreen();
  });

  test('Enter manually opens an empty form that keeps the photo', async () => {
    await openReview('');
    await pressButton('Enter manually');

    expect(getButton('Store, Choose a store')).toBeOnTheScreen();
    expect(getButton('Purchase date, Choose date')).toBeOnTheScreen();
    expect(getButton('Remove photo 1')).toBeOnTheScreen();
  });
});
