import { findCardNumberRegions } from '@/lib/parsing/cardRegions';
import { exceedsLineLimit } from '@/lib/parsing/parseReceipt';
import { buildRows } from '@/lib/parsing/rows';
import type { OcrLine, Region } from '@/lib/parsing/types';
import { MAX_PHOTO_EDGE_PIXELS } from '@/lib/receipts/limits';
import type { ImageFile, Services } from '@/lib/services/types';
import { withTimeout } from '@/lib/utilities/withTimeout';

const SCAN_TIMEOUT_MS = 20_000;

export type ScannedPhoto =
  | { kind: 'ready'; uri: string; isRedacted: boolean }
  | { kind: 'withheld'; reason: 'redactionFailed' | 'notChecked' };

/** `rows` are not masked yet; `parseReceipt` and `mergeScan` mask what they return. */
export type ScanResult =
  { kind: 'recognized'; rows: string[]; photo: ScannedPhoto } | { kind: 'unreadable'; photo: ScannedPhoto };

type ScanServices = Pick<Services, 'imageProcessor' | 'textRecognizer' | 'photoRedactor' | 'errorLog'>;

interface Recognition {
  image: ImageFile;
  rows: string[];
  cardRegions: Region[] | null;
}

function hasText(lines: OcrLine[]): boolean {
  return lines.some(({ text }) => text.trim() !== '');
}

async function recognizeLines(services: ScanServices, image: ImageFile): Promise<OcrLine[]> {
  const lines = await services.textRecognizer.recognizeLines(image.uri);
  if (exceedsLineLimit(lines)) throw new RangeError(`lines.length=${lines.length} exceeds the line limit`);
  return lines;
}

/** Recognition runs at full resolution: at 2000 px, the print of a long receipt is too small to read. */
async function recognizePhoto(services: ScanServices, uri: string): Promise<Recognition> {
  const image = await services.imageProcessor.createUprightJpeg(uri);
  const lines = await recognizeLines(services, image);
  return { image, rows: hasText(lines) ? buildRows(lines) : [], cardRegions: findCardNumberRegions(lines) };
}

function scaleRegion({ x, y, width, height }: Region, source: ImageFile, target: ImageFile): Region {
  const scaleX = target.width / source.width;
  const scaleY = target.height / source.height;
  return { x: x * scaleX, y: y * scaleY, width: width * scaleX, height: height * scaleY };
}

/** Rejects unless the returned file is known to show no full card number. */
async function createStorableCopy(
  services: ScanServices,
  { image, cardRegions }: Recognition,
): Promise<ImageFile> {
  if (cardRegions === null) throw new Error('The line with the card number has no cornerPoints');
  const compressed = await services.imageProcessor.compressImage(image, MAX_PHOTO_EDGE_PIXELS);
  if (cardRegions.length === 0) return compressed;

  const regions = cardRegions.map((region) => scaleRegion(region, image, compressed));
  const painted = await services.photoRedactor.paintOver(compressed, regions);
  const lines = await recognizeLines(services, painted);
  // A capture taken before the image was drawn is blank, and would otherwise pass the next check.
  if (!hasText(lines)) throw new Error('The painted copy has no text');
  if (findCardNumberRegions(lines)?.length !== 0)
    throw new Error('The painted copy still shows a card number');
  return painted;
}

async function preparePhoto(services: ScanServices, recognition: Recognition): Promise<ScannedPhoto> {
  const hasCardNumber = recognition.cardRegions?.length !== 0;
  try {
    const { uri } = await withTimeout(createStorableCopy(services, recognition), SCAN_TIMEOUT_MS);
    return { kind: 'ready', uri, isRedacted: hasCardNumber };
  } catch (error) {
    services.errorLog.recordError('preparePhoto', error);
    return { kind: 'withheld', reason: hasCardNumber ? 'redactionFailed' : 'notChecked' };
  }
}

/** Reads the photo at `uri`, and prepares the copy that may be stored. Never rejects. */
export async function scanPhoto(services: ScanServices, uri: string): Promise<ScanResult> {
  try {
    const recognition = await withTimeout(recognizePhoto(services, uri), SCAN_TIMEOUT_MS);
    const photo = await preparePhoto(services, recognition);
    const { rows } = recognition;
    return rows.length > 0 ? { kind: 'recognized', rows, photo } : { kind: 'unreadable', photo };
  } catch (error) {
    services.errorLog.recordError('recognizePhoto', error);
    return { kind: 'unreadable', photo: { kind: 'withheld', reason: 'notChecked' } };
  }
}
