import { createWorker, OEM, PSM, type Line, type Worker } from 'tesseract.js';

import type { OcrLine } from '@/lib/parsing/types';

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

/** Tesseract reports an axis-aligned box. The slope of the baseline turns it into the corners of skewed text. */
function convertLine({ text, bbox: { x0, y0, x1, y1 }, baseline }: Line): OcrLine {
  const fall = Math.max(0, baseline.y1 - baseline.y0);
  const rise = Math.max(0, baseline.y0 - baseline.y1);
  return {
    text: text.trim(),
    cornerPoints: [
      { x: x0, y: y0 + rise },
      { x: x1, y: y0 + fall },
      { x: x1, y: y1 - rise },
      { x: x0, y: y1 - fall },
    ],
  };
}

export async function recognizeLines(uri: string): Promise<OcrLine[]> {
  const worker = await (workerPromise ??= startWorker());
  const { data } = await worker.recognize(uri, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap(({ lines }) => lines.map(convertLine));
}
