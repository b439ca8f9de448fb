import { readSamplePhoto } from '../e2e/support/files';
import { describeVariants, test } from './support/variants';

describeVariants(() => {
  test('Camera and processing', async ({ app, captureState }) => {
    const { t } = app;
    await app.open('/?ocr=pending');
    await app.tapControl(t('home.scan'));
    const shutter = app.getControl(t('scan.takePhoto'));
    await captureState('scan-camera', shutter.and(app.page.locator(':enabled')));
    await shutter.tap();
    await captureState('scan-processing', app.getHeading(t('scan.processingTitle')));
  });

  test('Denied camera and photo library', async ({ app, context, captureState }) => {
    const { t } = app;
    await context.clearPermissions();
    await app.open('/?library=denied');
    await app.tapControl(t('home.scan'));
    await captureState('scan-camera-denied', app.getHeading(t('scan.cameraDeniedTitle')));
    await app.tapControl(t('scan.chooseFromLibrary'));
    await captureState('scan-library-denied', app.getHeading(t('scan.libraryDeniedTitle')));
  });

  test('Unreadable photo', async ({ app, captureState }) => {
    const { t } = app;
    await app.open('/?ocr=error');
    await app.tapControl(t('home.scan'));
    await app.pickFile(t('scan.chooseFromLibrary'), readSamplePhoto('target'));
    await captureState('scan-unreadable', app.getHeading(t('scan.unreadableTitle')));
    await app.tapControl(t('scan.enterManually'));
    await captureState('review-photo-withheld', app.getText(t('review.photoWithheldTitle')));
  });
});
