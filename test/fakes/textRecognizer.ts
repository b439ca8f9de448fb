import type { OcrLine } from '@/lib/parsing/types';
import type { TextRecognizer } from '@/lib/services/types';

/** Returns the same canned result for every image, until it is given another. */
export class FakeTextRecognizer implements TextRecognizer {
  readonly recognizedUris: string[] = [];
  /** Waits on `setTimeout`, so a test that sets it advances the timers. */
  delayMilliseconds = 0;
  private result: OcrLine[] | Error = [];

  /** One line without geometry for each line of `text`. */
  setText(text: string) {
    this.result = text
      .split('\n')
      .filter((line) => line.trim() !== '')
      .map((line) => ({ text: line }));
  }

  setLines(lines: OcrLine[]) {
    this.result = lines;
  }

  setError(error: Error) {
    this.result = error;
  }

  async recognizeLines(uri: string) {
    this.recognizedUris.push(uri);
    const { result, delayMilliseconds } = this;
    if (delayMilliseconds > 0) await new Promise((resolve) => setTimeout(resolve, delayMilliseconds));
    if (result instanceof Error) throw result;
    return result;
  }

  async recognize(uri: string) {
    const lines = await this.recognizeLines(uri);
    return lines.map(({ text }) => text).join('\n');
  }
}
