import { createWorker, OEM, PSM, type Line, type Worker } from 'tesseract.js';

import type { OcrLine } from '@/lib/parsing/types';

// Tesseract misreads the digits of a receipt that is narrower than this. Enlarging a wider one only takes longer.
const MIN_WIDTH_PIXELS = 500;

let workerPromise: Promise<Worker> | undefined;

async function startWorker(): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: '/ocr/worker.min.js',
    corePath: '/ocr',
    langPath: '/ocr',
    workerBlobURL: false,
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK, preserve_interword_spaces: '1' });
  return worker;
}

async function loadImage(uri: string): Promise<{ canvas: OffscreenCanvas; scale: number }> {
  const blob = await (await fetch(uri)).blob();
  const { width } = await createImageBitmap(blob);
  const scale = width < MIN_WIDTH_PIXELS ? 2 : 1;
  const bitmap = await createImageBitmap(blob, {
    resizeWidth: width * scale,
    resizeQuality: 'high',
  });
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return { canvas, scale };
}

/** Tesseract reports an axis-aligned box. The slope of the baseline turns it into the corners of skewed text. */
function convertLine({ text, bbox: { x0, y0, x1, y1 }, baseline }: Line, scale: number): OcrLine {
  const fall = Math.max(0, baseline.y1 - baseline.y0);
  const rise = Math.max(0, baseline.y0 - baseline.y1);
  return {
    text: text.trim(),
    cornerPoints: [
      { x: x0, y: y0 + rise },
      { x: x1, y: y0 + fall },
      { x: x1, y: y1 - rise },
      { x: x0, y: y1 - fall },
    ].map(({ x, y }) => ({ x: x / scale, y: y / scale })),
  };
}

export async function recognizeLines(uri: string): Promise<OcrLine[]> {
  workerPromise ??= startWorker();
  const [worker, { canvas, scale }] = await Promise.all([workerPromise, loadImage(uri)]);
  const { data } = await worker.recognize(canvas, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap(({ lines }) => lines.map((line) => convertLine(line, scale)));
}
