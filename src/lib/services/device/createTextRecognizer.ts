import { buildRows } from '@/lib/parsing/rows';

import type { TextRecognizer } from '../types';

export function createTextRecognizer(recognizeLines: TextRecognizer['recognizeLines']): TextRecognizer {
  return {
    recognizeLines,
    recognize: async (uri) => buildRows(await recognizeLines(uri)).join('\n'),
  };
}
