import type { Page } from '@playwright/test';
import path from 'node:path';
import { createWorker, OEM, PSM } from 'tesseract.js';

const START_MARKER_LENGTH = 2;

/** An APP1 segment with one EXIF tag: Orientation (0x0112) = 6, which rotates the image clockwise for display. */
const EXIF_SEGMENT = Buffer.from(
  ['ffe10022', '457869660000', '4d4d002a00000008', '0001', '011200030000000100060000', '00000000'].join(''),
  'hex',
);

/** Stores `jpeg` as a phone camera does: large, lying on its side, and with the rotation in its EXIF data. */
export async function convertToCameraJpeg(page: Page, jpeg: Buffer, heightPixels: number): Promise<Buffer> {
  const bytes = await page.evaluate(
    async ({ source, resizeHeight }) => {
      const bitmap = await createImageBitmap(new Blob([source]), { resizeHeight, resizeQuality: 'high' });
      const canvas = new OffscreenCanvas(bitmap.height, bitmap.width);
      const context = canvas.getContext('2d')!;
      context.rotate(-Math.PI / 2);
      context.drawImage(bitmap, -bitmap.width, 0);
      return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/jpeg' })).arrayBuffer());
    },
    { source: new Uint8Array(jpeg), resizeHeight: heightPixels },
  );
  return Buffer.concat([
    bytes.subarray(0, START_MARKER_LENGTH),
    EXIF_SEGMENT,
    bytes.subarray(START_MARKER_LENGTH),
  ]);
}

export function measureJpeg(page: Page, jpeg: Buffer): Promise<{ width: number; height: number }> {
  return page.evaluate(async (source) => {
    const { width, height } = await createImageBitmap(new Blob([source]));
    return { width, height };
  }, new Uint8Array(jpeg));
}

/** Recognizes in Node with the installed language data, independently of the app's own OCR. */
export async function recognizeText(jpeg: Buffer): Promise<string> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: path.dirname(require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz')),
    cacheMethod: 'none',
  });
  try {
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK });
    return (await worker.recognize(jpeg)).data.text;
  } finally {
    await worker.terminate();
  }
}
