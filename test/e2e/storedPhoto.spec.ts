import { expect } from '@playwright/test';

import type { AppPage } from './support/AppPage';
import { createJpegFile, readSamplePhoto } from './support/files';
import { test } from './support/fixtures';
import { convertToCameraJpeg, measureJpeg, recognizeText } from './support/jpeg';

async function saveAndReadPhoto(app: AppPage): Promise<Buffer> {
  await app.saveReceipt();
  const photos = await app.readStoredPhotos();
  expect(photos).toHaveLength(1);
  return photos[0]!;
}

test.beforeEach(({ app }) => app.open());

test('the stored photo hides a full card number and keeps the rest readable', async ({ app }) => {
  const { buffer } = readSamplePhoto('boutique');
  expect(await recognizeText(buffer)).toContain('4242 4242 4242 4242');

  // Larger than the stored copy, so the covered region has to be scaled with the image.
  await app.scanPhoto(createJpegFile(await convertToCameraJpeg(app.page, buffer, 3000)));
  await expect(app.getText(app.t('review.photoRedacted'))).toBeVisible();
  const storedText = await recognizeText(await saveAndReadPhoto(app));

  expect(storedText).not.toMatch(/4242\D*42/);
  for (const expectedText of [
    'WILLOW & WREN',
    '01/05/2027',
    'LINEN DRESS',
    '132.07',
    'APPROVED',
    '14 days',
  ]) {
    expect(storedText).toContain(expectedText);
  }
});

for (const sampleName of ['boutique', 'target'] as const) {
  test(`the stored copy of a 3000 px ${sampleName} photo is upright, 2000 px and without EXIF`, async ({
    app,
  }) => {
    const cameraJpeg = await convertToCameraJpeg(app.page, readSamplePhoto(sampleName).buffer, 3000);
    expect(cameraJpeg.includes('Exif')).toBe(true);

    await app.scanPhoto(createJpegFile(cameraJpeg));
    const storedJpeg = await saveAndReadPhoto(app);

    const { width, height } = await measureJpeg(app.page, storedJpeg);
    expect(height).toBe(2000);
    expect(width).toBeLessThan(height);
    expect(storedJpeg.includes('Exif')).toBe(false);
  });
}
