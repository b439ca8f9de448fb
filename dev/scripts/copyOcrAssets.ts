// tesseract.js loads these files from a CDN by default. Serving them from public/ keeps the preview offline.
import { cpSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../public/ocr');

const ASSETS = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

for (const asset of ASSETS) {
  cpSync(require.resolve(asset), path.join(OUTPUT_DIRECTORY, path.basename(asset)));
}
